import { readFileSync } from 'node:fs'
import { ApiNote, bodyOf } from '../../dev/server/api-note'
import { silence } from '../../dev/server/pcm'
import { dictate } from './notes'

export const SENTENCE_MS = 2000

/** The sentences of a sample recording's script: `lecture`, `meeting` or `recipe`. */
export const scriptOf = (name) =>
  readFileSync(`dev/samples/${name}.txt`, 'utf8')
    .trim()
    .split(/(?<=[.?!])\s+/)

/** A finished note with a segment for each sentence, on a server that has no speech engine. */
export async function addNote(server, account, sentences, { sourceLang, ...fields }) {
  const note = await ApiNote.create(account, sourceLang)
  await bodyOf(account.patch(note.path, fields))
  await note.upload(silence(sentences.length * SENTENCE_MS))
  await note.stop()
  await dictate(server, note, sentences, SENTENCE_MS)
  return note
}
