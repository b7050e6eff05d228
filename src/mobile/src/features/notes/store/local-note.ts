import type { Consent, Note } from '@hearleaf/contracts'
import type { NoteRow } from './notes.table'
import { withMarkEdit } from './unsent-changes'

/** A note as this phone knows it: the server's copy, with all that has happened here since. */
export type LocalNote = Note &
  Omit<NoteRow, 'base' | 'ownState' | 'pendingClear'> & {
    durationMs: number
    isRecordedHere: boolean
    isClearing: boolean
  }

/** What the user chooses before a recording, and may change during it. */
export type NoteSetup = Pick<Note, 'docType' | 'sourceLang' | 'targetLang' | 'translate'> & {
  consent: Consent | null
}

export function toLocalNote(row: NoteRow): LocalNote {
  const { base, ownState, pendingClear, ...local } = row
  const isClearing = pendingClear !== null
  const durationMs = Math.max(row.savedMs, base.audioMs)
  return {
    ...base,
    ...row.changes,
    ...local,
    marks: row.markEdits.reduce(withMarkEdit, base.marks),
    state: ownState ?? base.state,
    rawCleared: base.rawCleared || isClearing,
    durationMs,
    durationSec: Math.round(durationMs / 1000),
    isRecordedHere: ownState !== null,
    isClearing,
  }
}

type Identity = Pick<Note, 'id' | 'userId' | 'title' | 'state' | 'createdAt' | 'timeZone'>

export const blankNote = (fields: NoteSetup & Identity): Note => ({
  ...fields,
  marks: [],
  audioUrl: null,
  durationSec: 0,
  audioMs: 0,
  transcribedMs: 0,
  transcription: 'pending',
  waitingFor: null,
  rawCleared: false,
  revision: 0,
  lastIndex: -1,
  documentVersion: 0,
  translationVersion: 0,
  translationQuality: null,
  version: 0,
  updatedAt: fields.createdAt,
})
