import { expect, onTestFinished } from 'vitest'
import { cannedLecture, SENTENCE_MS } from '../../bench/simulation/lecture'
import { SimulatedPhone } from '../../dev/simulation/simulated-phone'
import { readDocument } from '../../src/mobile/src/features/documents/store/held-document'
import { toLocalDocument } from '../../src/mobile/src/features/documents/store/local-document'

export const PLATFORMS = ['ios', 'android']

const lectures = {}

/** The app without screens, signed in, and switched off with the test. It must report no crash. */
export async function phoneFor(server, account, platform = 'ios') {
  lectures[platform] ??= cannedLecture(platform)
  const phone = await SimulatedPhone.start(server.url, platform, lectures[platform])
  onTestFinished(async () => {
    await phone.switchOff()
    expect(phone.crashes).toEqual([])
  })
  await phone.signIn(account)
  return phone
}

/** Records and stops, and gives the note's id. */
export async function recordNote(phone, lengthMs = SENTENCE_MS) {
  const noteId = await phone.record()
  await phone.pass(lengthMs)
  await phone.account.recorder.stop()
  return noteId
}

/** The formatted document as the phone would show it. */
export async function documentOn(phone, noteId) {
  const { database, notes, outbox } = phone.account
  const held = await database.read((sql) => readDocument(sql, noteId))
  return toLocalDocument(notes.get(noteId), held, outbox.entriesOf(noteId))
}

export const viewOf = (phone) => phone.account.recorder.store.getState()

export const transcriptOf = (phone, noteId) => phone.account.transcripts.store.getState()[noteId]
