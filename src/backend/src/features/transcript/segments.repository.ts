import type { ResumePoint, Segment } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, isNotNull, lt, or, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { segments } from './transcript.table'

export type NewSegment = Pick<
  typeof segments.$inferInsert,
  'kind' | 'startMs' | 'endMs' | 'text' | 'gap'
>

export type SegmentTranslation = { index: number; text: string | null }

function toSegment({ gap, translationVersion, ...row }: typeof segments.$inferSelect): Segment {
  return { id: `${row.noteId}:${row.index}`, ...row, ...gap, final: true } as Segment
}

@Injectable()
export class SegmentsRepository {
  constructor(private readonly database: Database) {}

  async append(noteId: string, firstIndex: number, added: NewSegment[]): Promise<Segment[]> {
    const values = added.map((segment, offset) => ({
      ...segment,
      noteId,
      index: firstIndex + offset,
    }))
    return (await this.database.orm.insert(segments).values(values).returning()).map(toSegment)
  }

  async after(noteId: string, index: number, limit?: number): Promise<Segment[]> {
    const query = this.database.orm
      .select()
      .from(segments)
      .where(and(eq(segments.noteId, noteId), gt(segments.index, index)))
      .orderBy(segments.index)
    return (await (limit ? query.limit(limit) : query)).map(toSegment)
  }

  async changedSince(
    noteId: string,
    { after, translationVersion }: ResumePoint
  ): Promise<Segment[]> {
    const isChanged = or(
      gt(segments.index, after),
      gt(segments.translationVersion, translationVersion)
    )
    const rows = await this.database.orm
      .select()
      .from(segments)
      .where(and(eq(segments.noteId, noteId), isChanged))
      .orderBy(segments.index)
    return rows.map(toSegment)
  }

  /** Tells whether any segment is left. */
  async removeBefore(noteId: string, ms: number): Promise<boolean> {
    const { orm } = this.database
    await orm.delete(segments).where(and(eq(segments.noteId, noteId), lt(segments.startMs, ms)))
    return (await orm.$count(segments, eq(segments.noteId, noteId))) > 0
  }

  async setTranslations(
    noteId: string,
    translationVersion: number,
    translations: readonly SegmentTranslation[]
  ): Promise<void> {
    const indexes = sql.param(translations.map(({ index }) => index))
    const texts = sql.param(translations.map(({ text }) => text))
    await this.database.orm
      .update(segments)
      .set({ translated: sql`given.translated`, translationVersion })
      .from(sql`unnest(${indexes}::integer[], ${texts}::text[]) as given(index, translated)`)
      .where(and(eq(segments.noteId, noteId), eq(segments.index, sql`given.index`)))
  }

  async removeTranslations(noteId: string, translationVersion: number): Promise<void> {
    await this.database.orm
      .update(segments)
      .set({ translated: null, translationVersion })
      .where(and(eq(segments.noteId, noteId), isNotNull(segments.translated)))
  }
}
