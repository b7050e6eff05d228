import { Injectable } from '@nestjs/common'
import { and, eq, gt, inArray, type SQL, sql, sum } from 'drizzle-orm'
import { Database } from '@/database/database'
import type { NoteKey, NoteRecord } from './note-record'
import { deletedNotes, nextChange, notes } from './notes.table'

export type Change = { id: string; change: number; isDeletion: boolean }

const ownerLock = (userId: unknown): SQL =>
  sql`pg_advisory_xact_lock(hashtextextended('notes of ' || ${userId}, 0))`

@Injectable()
export class NotesRepository {
  constructor(private readonly database: Database) {}

  async lockOwner(userId: string): Promise<void> {
    await this.database.orm.execute(sql`select ${ownerLock(userId)}`)
  }

  async lockOwnerOf(id: string): Promise<void> {
    await this.database.orm
      .select({ lock: ownerLock(notes.userId) })
      .from(notes)
      .where(eq(notes.id, id))
  }

  async find(id: string): Promise<NoteRecord | undefined> {
    const [record] = await this.findAll([id])
    return record
  }

  findAll(ids: string[]): Promise<NoteRecord[]> {
    return this.database.orm
      .select()
      .from(notes)
      .where(inArray(notes.id, ids))
      .orderBy(notes.change)
  }

  /** Live audio that still waits for its chunk counts as 16-bit samples. */
  async audioBytesOf(userId: string): Promise<number> {
    const bytes = sql`${notes.bytesSeen} + 2 * (${notes.samplesHeard} - ${notes.samplesPlaced})`
    const [row] = await this.database.orm
      .select({ total: sum(bytes) })
      .from(notes)
      .where(eq(notes.userId, userId))
    return Number(row!.total)
  }

  /** Gives undefined where the id is taken. */
  async insert(note: typeof notes.$inferInsert): Promise<NoteRecord | undefined> {
    const [record] = await this.database.orm
      .insert(notes)
      .values(note)
      .onConflictDoNothing()
      .returning()
    return record
  }

  async update(id: string, changes: Partial<NoteRecord>, isSynced: boolean): Promise<NoteRecord> {
    const [record] = await this.database.orm
      .update(notes)
      .set(isSynced ? { ...changes, change: nextChange, updatedAt: new Date() } : changes)
      .where(eq(notes.id, id))
      .returning()
    return record!
  }

  /** Leaves a tombstone in any case, and tells whether there was a note. */
  async remove({ userId, id }: NoteKey): Promise<boolean> {
    const { orm } = this.database
    await orm.insert(deletedNotes).values({ userId, id }).onConflictDoNothing()
    const { rowCount } = await orm
      .delete(notes)
      .where(and(eq(notes.id, id), eq(notes.userId, userId)))
    return rowCount === 1
  }

  async wasDeleted({ userId, id }: NoteKey): Promise<boolean> {
    const isTombstone = and(eq(deletedNotes.userId, userId), eq(deletedNotes.id, id))
    return (await this.database.orm.$count(deletedNotes, isTombstone)) > 0
  }

  /** One statement reads both tables, so that nothing can commit between them. */
  changesSince(userId: string, since: number, limit: number): Promise<Change[]> {
    const changesIn = (table: typeof notes | typeof deletedNotes) =>
      this.database.orm
        .select({
          id: table.id,
          change: table.change,
          isDeletion: sql<boolean>`${table === deletedNotes}::boolean`,
        })
        .from(table)
        .where(and(eq(table.userId, userId), gt(table.change, since)))
    return changesIn(notes)
      .unionAll(changesIn(deletedNotes))
      .orderBy(sql`change`)
      .limit(limit)
  }
}
