import type { LiveStatus } from '@hearleaf/contracts'
import type { NoteRecord } from '@/features/notes/note-record'

/** How long after starting or resuming a phone may take to send its first audio. */
const FIRST_AUDIO_MS = 45_000

export function liveStatusOf(record: NoteRecord, now: number): LiveStatus {
  const { id: noteId, state, audioDueAt, updatedAt } = record
  if (state === 'stopped') return { kind: 'ended', noteId, cause: 'stopped' }
  if (state === 'paused') return { kind: 'paused', noteId, cause: 'user' }
  if (state === 'interrupted') return { kind: 'paused', noteId, cause: 'interruption' }
  const dueAt = audioDueAt?.getTime() ?? updatedAt.getTime() + FIRST_AUDIO_MS
  return now > dueAt ? { kind: 'paused', noteId, cause: 'offline' } : { kind: 'recording', noteId }
}
