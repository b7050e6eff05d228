import { type Segment, segmentPageSchema } from '@hearleaf/contracts'
import { eq } from 'drizzle-orm'
import type { Sql } from '@/db/database'
import type { NotePart } from './note-part'
import { segments } from './notes.table'

type SegmentRow = typeof segments.$inferSelect

const toRow = (segment: Segment): SegmentRow => ({
  ...segment,
  gap: segment.kind === 'gap' ? { cause: segment.cause, lengthMs: segment.lengthMs } : null,
})

const toSegment = ({ gap, ...row }: SegmentRow): Segment =>
  ({ ...row, ...gap, final: true }) as Segment

export async function readSegments(sql: Sql, noteId: string): Promise<Segment[]> {
  const rows = await sql
    .select()
    .from(segments)
    .where(eq(segments.noteId, noteId))
    .orderBy(segments.index)
  return rows.map(toSegment)
}

/** Its version is the index after the last segment. */
export const segmentsPart: NotePart = {
  name: 'segments',
  latest: (note) => note.lastIndex + 1,
  async pull({ api, transcripts }, note, heldVersion) {
    const page = await api.get(`/notes/${note.id}/segments`, segmentPageSchema, {
      params: { after: heldVersion - 1 },
    })
    const lastIndex = page.segments.at(-1)?.index ?? note.lastIndex
    return {
      revision: page.revision,
      version: lastIndex + 1,
      async store({ sql, afterCommit }) {
        if (page.segments.length === 0) return
        await sql.insert(segments).values(page.segments.map(toRow))
        afterCommit(() => transcripts.append(note.id, page.revision, page.segments))
      },
    }
  },
  forget: ({ sql }, noteId) => sql.delete(segments).where(eq(segments.noteId, noteId)),
}
