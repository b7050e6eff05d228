import type { Gap } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, eq, lte, not } from 'drizzle-orm'
import { Database } from '@/database/database'
import { gaps } from './transcript.table'

export type PlacedGap = Gap & { atMs: number }

const isAheadIn = (noteId: string) => and(eq(gaps.noteId, noteId), not(gaps.isPassed))

@Injectable()
export class GapsRepository {
  constructor(private readonly database: Database) {}

  /** A gap arrives both live and with its chunk, and is kept once. */
  async add(noteId: string, gap: PlacedGap, isPassed: boolean): Promise<void> {
    await this.database.orm
      .insert(gaps)
      .values({ noteId, ...gap, isPassed })
      .onConflictDoNothing()
  }

  ahead(noteId: string): Promise<PlacedGap[]> {
    return this.database.orm.select().from(gaps).where(isAheadIn(noteId)).orderBy(gaps.atMs)
  }

  /** Gives the gaps that were still ahead, up to and including this position. */
  passUpTo(noteId: string, ms: number): Promise<PlacedGap[]> {
    return this.database.orm
      .update(gaps)
      .set({ isPassed: true })
      .where(and(isAheadIn(noteId), lte(gaps.atMs, ms)))
      .returning()
  }

  async rewind(noteId: string): Promise<void> {
    await this.database.orm.update(gaps).set({ isPassed: false }).where(eq(gaps.noteId, noteId))
  }
}
