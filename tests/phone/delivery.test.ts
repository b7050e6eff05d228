import { readdir } from 'node:fs/promises'
import { applyNoteEvent, EMPTY_TRANSCRIPT, resumePointOf } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import {
  auditNote,
  chunksOnServer,
  minutesLeft,
  segmentsOnPhone,
  untilSettled,
} from '../../bench/simulation/audit'
import { SENTENCE_MS } from '../../bench/simulation/lecture'
import { cannedSentence, createCannedSpeech } from '../../dev/server/canned/speech'
import { BACKGROUND_UPLOAD_MS } from '../../src/mobile/src/features/recording/store/background-uploads'
import { phoneFor, recordNote, transcriptOf, viewOf } from '../support/phone'
import { serverForFile } from '../support/server'

const canned = createCannedSpeech()
const engine = { onCall: async () => {} }
const transcribe = (...args) => engine.onCall().then(() => canned.transcribe(...args))
const server = await serverForFile({ engines: { speech: { ...canned, transcribe } } })

const isChunk = (request) => request.includes('/chunks/')

/** Holds up all who call `wait`, until `open`. */
function createGate() {
  const gate = { waiting: 0 }
  const opened = new Promise((open) => Object.assign(gate, { open }))
  gate.wait = () => {
    gate.waiting += 1
    return opened
  }
  return gate
}

async function signInAgain(account) {
  const form = { email: account.user.email, password: account.password }
  return Object.assign(account, (await server.stranger.post('/auth/sign-in', form)).body)
}

/** A recording with one chunk on its way to the server, and its first text in the engine. */
async function caughtMidway() {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const [upload, job] = [createGate(), createGate()]
  engine.onCall = job.wait
  phone.link.faultOf = (request) => (request.endsWith('/chunks/1') ? upload.wait() : undefined)
  const noteId = await phone.record()
  await phone.pass(30 * SENTENCE_MS)
  await phone.until(() => upload.waiting && job.waiting, 0)
  return { account, phone, noteId, release: () => [upload, job].forEach(({ open }) => open()) }
}

test('a cut upload, a lost reply and a Wi-Fi login page leave one copy of each chunk', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const faults = { 0: ['cut-body'], 1: ['lost-reply'], 2: ['login-page'] }
  phone.link.faultOf = (request) => (isChunk(request) ? faults[request.at(-1)]?.pop() : undefined)
  const noteId = await recordNote(phone, 100_000)
  await untilSettled(phone)

  expect(Object.values(faults).flat()).toEqual([])
  expect(await chunksOnServer(server, account.user.id, noteId)).toHaveLength(4)
  await auditNote(server, account, phone, noteId)
})

test('after a 401 capture goes on, and its chunks go to their own account only', async () => {
  const [account, other] = [await server.signUp(), await server.signUp()]
  const phone = await phoneFor(server, account)
  const { session } = phone.accounts.core
  const noteId = await phone.record()
  await phone.pass(10_000)
  await account.post('/auth/sign-out')
  await phone.until(() => session.store.getState().kind === 'expired', 0)
  await phone.pass(70_000)
  expect(viewOf(phone).phase).toBe('recording')

  await phone.signIn(other)
  const requestsBefore = phone.link.requests.length
  await phone.until(() => phone.account.socket.isOpen, 0)
  await phone.pass(60_000)
  expect(phone.audio.isRecording).toBe(false)
  expect(phone.account.notes.store.getState()).toEqual([])
  expect(phone.link.requests.slice(requestsBefore).join()).not.toContain(noteId)
  expect((await other.get('/sync')).body.notes).toEqual([])

  await phone.signIn(await signInAgain(account))
  await untilSettled(phone)
  await auditNote(server, account, phone, noteId)
})

test('Delete while recording, with a chunk and a job under way, leaves no row, file or text', async () => {
  const { account, phone, noteId, release } = await caughtMidway()
  await phone.account.editor.delete(noteId)
  await untilSettled(phone)
  release()
  const laterId = await recordNote(phone)
  await untilSettled(phone)

  expect(phone.account.notes.store.getState()).toMatchObject([{ id: laterId }])
  expect(await segmentsOnPhone(phone, noteId)).toEqual([])
  expect((await account.get(`/notes/${noteId}`)).status).toBe(404)
  const files = [...phone.disk.paths, ...(await readdir(server.mediaFolder, { recursive: true }))]
  expect(files.join()).not.toContain(noteId)
})

test('Clear with a chunk and a job under way lets only later speech appear', async () => {
  const { phone, noteId, release } = await caughtMidway()
  const { editor, notes, recorder } = phone.account
  await editor.clear(noteId)
  await phone.until(() => !notes.get(noteId).isClearing, 0)
  release()
  await phone.pass(2 * SENTENCE_MS)
  await recorder.stop()
  await untilSettled(phone)

  const segments = await segmentsOnPhone(phone, noteId)
  expect(segments.map(({ text }) => text)).toEqual([0, 1].map(cannedSentence))
  expect(segments[0].startMs).toBeGreaterThan(61_000)
  expect(notes.get(noteId).audioMs).toBe(32 * SENTENCE_MS)
})

test('audio that was cleared offline uploads, but yields no text and no charge', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  phone.setAirplaneMode(true)
  const noteId = await recordNote(phone, 70_000)
  await phone.account.editor.clear(noteId)
  phone.setAirplaneMode(false)
  await untilSettled(phone)

  expect(await chunksOnServer(server, account.user.id, noteId)).toHaveLength(3)
  expect(phone.account.notes.get(noteId)).toMatchObject({ rawCleared: true, lastIndex: -1 })
  expect(await minutesLeft(account)).toBe(30)
})

test('61 s with a long pause, each chunk sent twice, cost exactly 2 minutes', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account, 'android')
  const { recorder } = phone.account
  phone.link.faultOf = (request) => (isChunk(request) ? 'sent-twice' : undefined)
  await phone.record()
  await phone.pass(40_000)
  await recorder.current.pause()
  await phone.pass(3_600_000, 60_000)
  await recorder.resume()
  await phone.pass(21_000)
  await recorder.stop()
  await untilSettled(phone)
  expect(await minutesLeft(account)).toBe(28)
})

test('a note whose upload hangs or is refused holds up no other, and keeps its audio', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const { notes, outbox } = phone.account
  phone.setAirplaneMode(true)
  const noteIds = [await recordNote(phone), await recordNote(phone), await recordNote(phone)]
  const [hanging, refused, healthy] = noteIds
  const gate = createGate()
  phone.link.faultOf = (request) => {
    if (request.includes(hanging)) return gate.wait()
    if (request.includes(refused) && isChunk(request)) return 'too-large'
  }
  phone.setAirplaneMode(false)
  await phone.until(() => notes.get(healthy).transcription === 'done')
  await phone.until(() => outbox.entriesOf(refused)[0].refusal === 'too_large')

  gate.open()
  phone.link.faultOf = () => {}
  await outbox.retry(refused)
  await untilSettled(phone)
  for (const noteId of noteIds) await auditNote(server, account, phone, noteId)
})

test.each(['before', 'after'])(
  'a phone that is locked just %s Stop stays awake until its audio is sent',
  async (moment) => {
    const phone = await phoneFor(server, await server.signUp())
    const upload = createGate()
    phone.link.faultOf = (request) => (isChunk(request) ? upload.wait() : undefined)
    await phone.record()
    await phone.pass(35_000)
    phone.attend({ foreground: moment === 'after' })
    expect(phone.audio.isAwakeForUploads).toBe(false)
    await phone.account.recorder.stop()
    if (moment === 'after') phone.attend({ foreground: false })
    expect(phone.audio).toMatchObject({ isAwakeForUploads: true, isSessionOpen: false })

    upload.open()
    await phone.until(() => phone.account.outbox.entries.length === 0, 0)
    expect(phone.audio.isAwakeForUploads).toBe(false)
  }
)

test('without a connection a locked phone gets to sleep, and tries again when it is next left', async () => {
  const phone = await phoneFor(server, await server.signUp())
  phone.setAirplaneMode(true)
  await recordNote(phone)
  phone.attend({ foreground: false })
  await phone.pass(BACKGROUND_UPLOAD_MS, 60_000)
  expect(phone.audio.isAwakeForUploads).toBe(false)
  phone.attend({ foreground: true })
  phone.attend({ foreground: false })
  expect(phone.audio.isAwakeForUploads).toBe(true)
})

test('a bookmark that is removed while its addition is on its way stays removed', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const { editor, notes } = phone.account
  const noteId = await recordNote(phone)
  await untilSettled(phone)

  for (const fault of [undefined, 'lost-reply']) {
    const addition = createGate()
    phone.link.faultOf = (request) =>
      request.startsWith('PATCH') && !addition.waiting ? addition.wait() : undefined
    await editor.change(noteId, { marks: [{ kind: 'bookmark', atMs: 1 }] })
    await phone.until(() => addition.waiting, 0)
    await editor.change(noteId, { marks: [] })
    addition.open(fault)
    await untilSettled(phone)
    expect(notes.get(noteId).marks).toEqual([])
    expect((await account.get(`/notes/${noteId}`)).body.marks).toEqual([])
  }
})

test('after 20 minutes without the server, phone and viewer have no hole and no duplicate', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account, 'android')
  const noteId = await phone.record()
  await phone.pass(30 * SENTENCE_MS)
  await phone.until(() => transcriptOf(phone, noteId)?.segments.length > 0, 0)
  const { token } = (await account.post(`/notes/${noteId}/share`)).body
  const viewers = []
  const viewed = () =>
    viewers.flatMap(({ events }) => events).reduce(applyNoteEvent, EMPTY_TRANSCRIPT)
  async function connectViewer() {
    viewers.push(await server.stranger.openSocket())
    viewers.at(-1).send({ kind: 'view', token, ...resumePointOf(viewed()) })
    await phone.until(() => viewers.at(-1).events.length > 0, 0)
  }
  await connectViewer()

  await server.goAway()
  await phone.pass(20 * 60_000, 2000)
  await server.comeBack()
  await connectViewer()
  phone.account.transcripts.watch(noteId)
  await phone.account.recorder.stop()
  await untilSettled(phone)

  await auditNote(server, account, phone, noteId)
  const segments = await segmentsOnPhone(phone, noteId)
  expect(transcriptOf(phone, noteId).segments).toEqual(segments)
  await expect.poll(() => viewed().segments.length).toBe(segments.length)
  expect(viewed().segments).toEqual(segments)
})
