import { samplesToMs, timelineSamples } from '@hearleaf/contracts'
import { eq } from 'drizzle-orm'
import type { Account } from '@/features/account/account'
import { type Chunk, chunks } from './audio.table'

/** A stretch of a note, from `startMs` to `endMs`, that one file plays from `fileStartMs` on. */
export type AudioSpan = { path: string; fileStartMs: number; startMs: number; endMs: number }

/** A power cut can take the end of a run file, even one that the server has received whole. */
async function areWhole(account: Account, noteId: string, stored: Chunk[]): Promise<boolean> {
  const ends = new Map(stored.map(({ file, byteOffset, bytes }) => [file, byteOffset + bytes]))
  for (const [file, end] of ends) {
    const size = await account.services.files.size(`${account.noteFolder(noteId)}/${file}`)
    if ((size ?? 0) < end) return false
  }
  return true
}

/** Where this phone holds a note's audio, in order. Empty where the server's copy is the one to play. */
export async function readAudioSpans(account: Account, noteId: string): Promise<AudioSpan[]> {
  const stored = await account.database.read((sql) =>
    sql.select().from(chunks).where(eq(chunks.noteId, noteId)).orderBy(chunks.number)
  )
  const isDelivered = account.outbox.entriesOf(noteId).length === 0
  if (isDelivered && !(await areWhole(account, noteId, stored))) return []

  const spans: AudioSpan[] = []
  let position = 0
  for (const [number, chunk] of stored.entries()) {
    const before = stored[number - 1]
    const startMs = samplesToMs(position)
    position += timelineSamples(chunk.samples, chunk.sampleRate)
    const endMs = samplesToMs(position)
    if (before?.file === chunk.file && before.byteOffset + before.bytes === chunk.byteOffset) {
      spans.at(-1)!.endMs = endMs
    } else {
      const path = `${account.noteFolder(noteId)}/${chunk.file}`
      const fileStartMs = samplesToMs(timelineSamples(chunk.sampleOffset, chunk.sampleRate))
      spans.push({ path, fileStartMs, startMs, endMs })
    }
  }
  return spans
}

/** The span that holds a moment of the note, and that moment's place in its file. */
export function locateAudio(
  spans: readonly AudioSpan[],
  noteMs: number
): { span: AudioSpan; fileMs: number } | undefined {
  const span = spans.find(({ endMs }) => noteMs < endMs)
  return span && { span, fileMs: span.fileStartMs + noteMs - span.startMs }
}
