import { type Note, SAMPLE_RATE, samplesToMs } from '@hearleaf/contracts'
import type { notes } from './notes.table'

/** Live final text normally trails the audio by less than this. */
const LATE_MS = 60_000

/** A note with the server's own bookkeeping. */
export type NoteRecord = typeof notes.$inferSelect

export type NoteKey = { id: string; userId: string }

export const mediaPrefixOf = ({ userId, id }: NoteKey): string => `${userId}/${id}`

export const audioMsOf = (record: NoteRecord): number => samplesToMs(record.samplesHeard)

export const hasAudio = (record: NoteRecord): boolean =>
  record.chunksSeen > 0 || record.samplesHeard > 0

export const hasAllAudio = (record: NoteRecord): boolean =>
  record.chunksPlaced === record.chunkCount

export const lacksConsent = ({ docType, consent }: NoteRecord): boolean =>
  docType === 'medical' && !consent

export function transcriptionOf(record: NoteRecord): Note['transcription'] {
  if (hasAllAudio(record) && record.transcribedMs >= audioMsOf(record)) return 'done'
  if (record.heldBy === 'minutes') return 'out_of_minutes'
  return record.heldBy === 'failure' ? 'failed' : 'pending'
}

function waitingForOf(record: NoteRecord): Note['waitingFor'] {
  if (transcriptionOf(record) !== 'pending') return null
  if (record.heldBy === 'engine') return 'engine'
  const behindMs = audioMsOf(record) - record.transcribedMs
  if (record.state !== 'stopped' && behindMs > LATE_MS) return 'queue'
  return behindMs <= 0 ? 'audio' : null
}

export function toNote(record: NoteRecord, publicUrl: string): Note {
  return {
    id: record.id,
    userId: record.userId,
    title: record.title,
    docType: record.docType,
    sourceLang: record.sourceLang,
    targetLang: record.targetLang,
    state: record.state,
    translate: record.translate,
    marks: record.marks,
    consent: record.consent,
    timeZone: record.timeZone,
    audioUrl: record.samplesPlaced > 0 ? `${publicUrl}/notes/${record.id}/audio` : null,
    durationSec: Math.round(record.samplesHeard / SAMPLE_RATE),
    audioMs: audioMsOf(record),
    transcribedMs: Math.min(record.transcribedMs, audioMsOf(record)),
    transcription: transcriptionOf(record),
    waitingFor: waitingForOf(record),
    rawCleared: record.rawCleared,
    revision: record.revision,
    lastIndex: record.lastIndex,
    documentVersion: record.documentVersion,
    translationVersion: record.translationVersion,
    translationQuality: record.translationQuality,
    version: record.change,
    createdAt: record.createdAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
  }
}
