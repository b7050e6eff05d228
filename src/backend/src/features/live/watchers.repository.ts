import { Injectable } from '@nestjs/common'
import { and, count, eq, gt, inArray, lt, type SQL, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { watchers } from './watchers.table'

@Injectable()
export class WatchersRepository {
  constructor(private readonly database: Database) {}

  async add(noteId: string, shareId: string | null): Promise<string> {
    const [row] = await this.database.orm.insert(watchers).values({ noteId, shareId }).returning()
    return row!.id
  }

  /** The watchers of a server that died stop counting after three missed heartbeats. */
  async count(noteId: string): Promise<{ all: number; viewers: number }> {
    const [counts] = await this.database.orm
      .select({ all: count(), viewers: count(watchers.shareId) })
      .from(watchers)
      .where(
        and(eq(watchers.noteId, noteId), gt(watchers.seenAt, sql`now() - interval '15 seconds'`))
      )
    return counts!
  }

  async keepAlive(ids: string[]): Promise<void> {
    await this.database.orm
      .update(watchers)
      .set({ seenAt: sql`now()` })
      .where(this.unlocked(inArray(watchers.id, ids)))
  }

  async remove(id: string): Promise<void> {
    await this.database.orm.delete(watchers).where(eq(watchers.id, id))
  }

  async removeAbandoned(): Promise<void> {
    await this.database.orm
      .delete(watchers)
      .where(this.unlocked(lt(watchers.seenAt, sql`now() - interval '1 hour'`)))
  }

  /** Waiting for rows that a Delete is removing could deadlock with it. */
  private unlocked(condition: SQL): SQL {
    const ids = this.database.orm.select({ id: watchers.id }).from(watchers).where(condition)
    return inArray(watchers.id, ids.for('update', { skipLocked: true }))
  }
}
