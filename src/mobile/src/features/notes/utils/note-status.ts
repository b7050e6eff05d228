import type { ErrorCode } from '@hearleaf/contracts'
import type { LocalNote } from '../store/local-note'

/** One chunk is always on its way while recording. More than two means that the link is too slow. */
const UPLOAD_LAG_MS = 65_000

/** How far a note's text has got, and what it is waiting for. */
export type NoteStatus =
  | { kind: 'refused'; code: ErrorCode }
  | { kind: 'uploading' | 'transcribing'; fraction: number }
  | { kind: 'offline' | 'out_of_minutes' | 'failed' | 'no_engine' | 'late' | 'audio_elsewhere' }
  | { kind: 'live' | 'done' }

export type Delivery = { isOnline: boolean; hasUploads: boolean; refusal: ErrorCode | null }

export function statusOf(note: LocalNote, delivery: Delivery): NoteStatus {
  const { transcription, waitingFor, savedMs, uploadedMs } = note
  const share = (ms: number): number => Math.min(ms / Math.max(note.durationMs, 1), 1)

  if (delivery.refusal) return { kind: 'refused', code: delivery.refusal }
  if (!delivery.isOnline && (delivery.hasUploads || transcription === 'pending')) {
    return { kind: 'offline' }
  }
  if (transcription === 'out_of_minutes' || transcription === 'failed') {
    return { kind: transcription }
  }
  const isLive = note.state !== 'stopped'
  if (isLive ? savedMs - uploadedMs > UPLOAD_LAG_MS : delivery.hasUploads) {
    return { kind: 'uploading', fraction: share(uploadedMs) }
  }
  if (transcription === 'done') return { kind: 'done' }
  if (waitingFor === 'engine') return { kind: 'no_engine' }
  if (isLive) return { kind: waitingFor === 'queue' ? 'late' : 'live' }
  if (waitingFor === 'audio' && !note.isRecordedHere) return { kind: 'audio_elsewhere' }
  return { kind: 'transcribing', fraction: share(note.transcribedMs) }
}
