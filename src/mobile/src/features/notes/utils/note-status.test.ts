import { expect, test } from 'vitest'
import { statusOf } from './note-status'

const NOTE = {
  state: 'stopped',
  transcription: 'pending',
  waitingFor: null,
  isRecordedHere: true,
  durationMs: 200_000,
  savedMs: 200_000,
  uploadedMs: 200_000,
  transcribedMs: 50_000,
}
const DELIVERED = { isOnline: true, hasUploads: false, refusal: null }
const [UNSENT, OFFLINE] = [{ hasUploads: true }, { isOnline: false }]

test.each([
  [{}, {}, { kind: 'transcribing', fraction: 0.25 }],
  [{ uploadedMs: 100_000 }, UNSENT, { kind: 'uploading', fraction: 0.5 }],
  [{}, OFFLINE, { kind: 'offline' }],
  [{ transcription: 'done' }, OFFLINE, { kind: 'done' }],
  [{ transcription: 'out_of_minutes' }, UNSENT, { kind: 'out_of_minutes' }],
  [{ waitingFor: 'engine' }, {}, { kind: 'no_engine' }],
  [{ waitingFor: 'audio', isRecordedHere: false }, {}, { kind: 'audio_elsewhere' }],
  [{ state: 'recording', uploadedMs: 170_000 }, UNSENT, { kind: 'live' }],
  [{ state: 'recording', uploadedMs: 100_000 }, UNSENT, { kind: 'uploading', fraction: 0.5 }],
  [{ state: 'recording', waitingFor: 'queue' }, {}, { kind: 'late' }],
  [{}, { ...OFFLINE, refusal: 'chunk_conflict' }, { kind: 'refused', code: 'chunk_conflict' }],
])('a note with %j, delivered as %j, is %j', (note, delivery, status) => {
  expect(statusOf({ ...NOTE, ...note }, { ...DELIVERED, ...delivery })).toEqual(status)
})
