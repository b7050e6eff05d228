import { type NoteTranslation, noteTranslationSchema } from '@hearleaf/contracts'
import { and, eq, sql as statement } from 'drizzle-orm'
import type { Sql } from '@/db/database'
import type { NotePart } from './note-part'
import { segments } from './notes.table'
import { type HeldTranslation, noteTranslations } from './translations.table'

export async function readTranslation(sql: Sql, noteId: string): Promise<HeldTranslation | null> {
  const [held] = await sql
    .select()
    .from(noteTranslations)
    .where(eq(noteTranslations.noteId, noteId))
  return held ?? null
}

function storeTexts(
  sql: Sql,
  noteId: string,
  texts: NoteTranslation['segments']
): Promise<unknown> {
  return sql
    .update(segments)
    .set({ translated: statement`value ->> 'text'` })
    .from(statement`json_each(${JSON.stringify(texts)})`)
    .where(and(eq(segments.noteId, noteId), eq(segments.index, statement`value ->> 'index'`)))
}

function failuresAfter(before: number[], texts: NoteTranslation['segments']): number[] {
  const failed = new Set(before)
  for (const { index, text } of texts) {
    if (text === null) failed.add(index)
    else failed.delete(index)
  }
  return [...failed]
}

export const translationPart: NotePart = {
  name: 'translation',
  latest: (note) => note.translationVersion,
  async pull({ api, database, transcripts }, { id: noteId }, heldVersion) {
    const fetchSince = (since: number): Promise<NoteTranslation> =>
      api.get(`/notes/${noteId}/translation`, noteTranslationSchema, { params: { since } })
    const held = await database.read((sql) => readTranslation(sql, noteId))
    const news = await fetchSince(heldVersion)
    const isWhole = held?.lang !== news.lang || held.quality !== news.quality
    const answer = isWhole && heldVersion > 0 ? await fetchSince(0) : news
    const { revision, version, segments: texts, ...rest } = answer
    const fields = { ...rest, failed: failuresAfter(isWhole ? [] : held.failed, texts) }
    return {
      revision,
      version,
      async store({ sql, afterCommit }) {
        await sql
          .insert(noteTranslations)
          .values({ noteId, ...fields })
          .onConflictDoUpdate({ target: noteTranslations.noteId, set: fields })
        if (isWhole) {
          await sql.update(segments).set({ translated: null }).where(eq(segments.noteId, noteId))
        }
        await storeTexts(sql, noteId, texts)
        afterCommit(() => transcripts.translate(noteId, answer, isWhole))
      },
    }
  },
  forget: ({ sql }, noteId) =>
    sql.delete(noteTranslations).where(eq(noteTranslations.noteId, noteId)),
}
