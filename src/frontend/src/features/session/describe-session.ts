import type { NoteProgress } from '@hearleaf/contracts'
import type en from '@/i18n/locales/en.json'
import type { Session } from './watch-share'

export type Status = keyof typeof en.status
type Hint = keyof typeof en.hint
type EmptyReason = keyof typeof en.transcript.empty

export function statusOf({ link, transcript: { status } }: Session): Status {
  if (link === 'over' || status?.kind === 'ended') return 'ended'
  if (link === 'lost') return 'reconnecting'
  if (!status) return 'connecting'
  if (status.kind === 'recording') return 'live'
  return status.cause === 'offline' ? 'offline' : 'paused'
}

function textHintOf({ transcription, waitingFor }: NoteProgress): Hint | null {
  if (transcription === 'out_of_minutes') return 'outOfMinutes'
  if (transcription === 'failed') return 'failed'
  return waitingFor === 'queue' || waitingFor === 'engine' ? 'late' : null
}

/** What the reader should know beyond the status. */
export function hintOf(session: Session): Hint | null {
  const { status, note, segments, drafts } = session.transcript
  if (statusOf(session) === 'ended') {
    if (session.link !== 'over' && note?.transcription === 'pending') return 'lastText'
    return segments.length + drafts.length > 0 ? 'ended' : null
  }
  if (session.link === 'lost') return 'reconnecting'
  if (status?.kind === 'paused' && status.cause !== 'user') return status.cause
  return note && textHintOf(note)
}

export function emptyReasonOf(session: Session): EmptyReason {
  const { status, note } = session.transcript
  if (status?.kind === 'ended' && status.cause === 'deleted') return 'deleted'
  if (statusOf(session) === 'ended' && hintOf(session) !== 'lastText') return 'ended'
  return note?.rawCleared ? 'cleared' : 'waiting'
}
