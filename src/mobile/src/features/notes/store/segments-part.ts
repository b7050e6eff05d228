import { type Segment, segmentPageSchema } from '@hearleaf/contracts'
import { eq, sql as statement } from 'drizzle-orm'
import type { Sql } from '@/db/database'
import type { NotePart } from './note-part'
import { segments } from './notes.table'

type SegmentRow = typeof segments.$inferSelect

const toRow = (segment: Segment): SegmentRow => ({
  ...segment,
  gap: segment.kind === 'gap' ? { cause: segment.cause, lengthMs: segment.lengthMs } : null,
})

function toSegment(noteId: string, values: unknown[]): Segment {
  const [id, index, kind, startMs, endMs, text, translated, gap] = values
  const segment = { noteId, id, index, kind, startMs, endMs, text, translated, final: true }
  return Object.assign(segment, gap) as Segment
}

/** They come as one JSON value, which crosses from SQLite far quicker than thousands of rows. */
export async function readSegments(sql: Sql, noteId: string): Promise<Segment[]> {
  const { id, index, kind, startMs, endMs, text, translated, gap } = segments
  const values = [id, index, kind, startMs, endMs, text, translated, statement`json(${gap})`]
  const [all] = await sql
    .select({ json: statement<string>`json_group_array(json_array${values})` })
    .from(segments)
    .where(eq(segments.noteId, noteId))
  const rows: unknown[][] = JSON.parse(all!.json)
  return rows.map((row) => toSegment(noteId, row)).sort((a, b) => a.index - b.index)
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
