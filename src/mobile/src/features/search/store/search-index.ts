import { eq, sql as statement } from 'drizzle-orm'
import type { Sql, Transaction } from '@/db/database'
import type { NotePart } from '@/features/notes/store/note-part'
import { distinctWords, isJoined, type Term } from '../utils/terms'
import { readNoteLines } from './note-lines'
import { searchRows } from './search.table'

/** In a script without spaces each character is a token, and a word is found as their phrase. */
const toTokens = (word: string): string => (isJoined(word) ? [...word].join(' ') : word)

/**
 * One row for each note, with its distinct words, which keeps the index small and even the
 * commonest word quick. Drizzle cannot declare a virtual table, so no migration holds it.
 */
export function createSearchIndex({ sql }: Transaction): Promise<unknown> {
  return sql.run(statement`create virtual table if not exists search_words
    using fts5(words, content = '', contentless_delete = 1, tokenize = 'ascii')`)
}

async function forget({ sql }: Transaction, noteId: string): Promise<void> {
  const [row] = await sql.delete(searchRows).where(eq(searchRows.noteId, noteId)).returning()
  if (row) await sql.run(statement`delete from search_words where rowid = ${row.id}`)
}

/** The ids of the indexed notes that may hold the term. */
export async function notesWith(sql: Sql, { word }: Term): Promise<Set<string>> {
  const phrase = `"${toTokens(word)}"*`
  const [found] = await sql
    .select({ ids: statement<string | null>`group_concat(${searchRows.noteId})` })
    .from(searchRows)
    .where(statement`${searchRows.id} in (select rowid from search_words(${phrase}))`)
  return new Set(found?.ids?.split(','))
}

/** It is made on the phone from the other parts, so its version is the sum of theirs. */
export const searchPart: NotePart = {
  name: 'search',

  latest({ held, transcription }) {
    if (transcription === 'pending') return 0
    const { search, ...others } = held
    return Object.values(others).reduce((sum, version) => sum + version, 0)
  },

  async pull(account, note) {
    const lines = await readNoteLines(account, note)
    const text = lines.map((line) => line.text).join('\n')
    const words = distinctWords(text).map(toTokens).join(' ')
    return {
      revision: note.revision,
      version: searchPart.latest(note),
      async store(transaction) {
        const { sql } = transaction
        await forget(transaction, note.id)
        const [row] = await sql.insert(searchRows).values({ noteId: note.id }).returning()
        await sql.run(
          statement`insert into search_words (rowid, words) values (${row!.id}, ${words})`
        )
      },
    }
  },

  forget,
}
