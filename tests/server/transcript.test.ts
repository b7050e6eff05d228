import { randomUUID } from 'node:crypto'
import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { createFolderStore } from '@hearleaf/backend/src/media/folder-store'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { createCannedSpeech } from '../../dev/server/canned/speech'
import { joinPcm, silence } from '../../dev/server/pcm'
import {
  decoded,
  filesOf,
  minutesLeft,
  outcome,
  pointsOf,
  query,
  saying,
  signUpWithMinutes,
  wavOf,
} from '../support/notes'
import { serverForFile } from '../support/server'

/** Lets a test keep calls under way for as long as it likes. */
class Gate {
  waiting = 0
  close() {
    this.waiting = 0
    this.opened = new Promise((resolve) => (this.open = resolve))
  }
  async pass() {
    this.waiting += 1
    await this.opened
  }
}

const gate = new Gate()
const speech = createCannedSpeech()
const folder = () => createFolderStore(server.mediaFolder)
const server = await serverForFile({
  engines: {
    speech: {
      ...speech,
      transcribe: (request) => gate.pass().then(() => speech.transcribe(request)),
    },
  },
  adapters: {
    media: {
      put: (key, bytes) => gate.pass().then(() => folder().put(key, bytes)),
      read: (key, range) => folder().read(key, range),
      removeUnder: (prefix) => folder().removeUnder(prefix),
    },
  },
})

const CALL = { cause: 'call', lengthMs: 42_000 }

const transcribe = (note, request) => note.client.post(`${note.path}/transcribe`, request)
const runningJobs = () =>
  query(server, 'select from graphile_worker.jobs where locked_at is not null')

/** A stopped note whose first chunk is in the engine, and whose last is on its way to the store. */
async function busyNote() {
  const note = await ApiNote.create(await server.signUp())
  await note.upload(saying(1))
  const socket = await note.client.openSocket()
  gate.close()
  socket.send(note.liveFrame(48_000, joinPcm([saying(2), silence(5000)])))
  await expect.poll(() => gate.waiting).toBeGreaterThan(0)
  await note.client.post(`${note.path}/stop`, { chunkCount: 2 })
  const inEngine = gate.waiting
  const upload = note.client.put(
    `${note.path}/chunks/1`,
    wavOf(joinPcm([saying(2), silence(5000), saying(3)]))
  )
  await expect.poll(() => gate.waiting).toBeGreaterThan(inEngine)
  return { note, upload, minutes: await minutesLeft(note.client) }
}

test('after Delete, a chunk and a job that were under way bring nothing back', async () => {
  const { note, upload, minutes } = await busyNote()
  expect(outcome(await note.client.delete(note.path))).toBe('204')
  gate.open()
  expect(outcome(await upload)).toBe('404 not_found')
  await expect.poll(runningJobs).toEqual([])

  for (const table of ['chunks', 'live_pieces', 'segments']) {
    expect(await query(server, `select from ${table} where note_id = $1`, [note.id])).toEqual([])
  }
  expect(await filesOf(server, note)).toEqual([])
  expect(outcome(await note.client.get(note.path))).toBe('404 not_found')
  await expect(note.setState('recording')).rejects.toThrow('note_deleted')
  expect(await minutesLeft(note.client)).toBe(minutes)
})

test('after Clear, a chunk and a job that were under way yield audio, but no text or charge', async () => {
  const { note, upload, minutes } = await busyNote()
  await note.client.post(`${note.path}/clear`)
  gate.open()
  expect(outcome(await upload)).toBe('200')
  await expect.poll(runningJobs).toEqual([])

  expect(await note.transcript()).toEqual([])
  expect(await note.read()).toMatchObject({
    rawCleared: true,
    transcription: 'done',
    lastIndex: -1,
  })
  expect(
    (await decoded((await note.client.get(`${note.path}/audio`)).body)).length / 16_000
  ).toBeCloseTo(14, 1)
  expect(await minutesLeft(note.client)).toBe(minutes)
})

test('a Clear that arrives late or twice spares later speech, and no index is reused', async () => {
  const note = await ApiNote.create(await server.signUp())
  await note.upload(joinPcm([saying(1, 2), silence(5000)]))
  await expect.poll(() => note.segments()).toHaveLength(2)
  const clear = { id: randomUUID(), atMs: 3000 }
  await note.client.post(`${note.path}/clear`, clear)
  expect((await note.client.post(`${note.path}/clear`, clear)).body.revision).toBe(1)
  await note.upload(saying(3))
  await note.stop()

  const segments = await note.transcript()
  expect(pointsOf(segments)).toEqual([2, 3])
  expect(segments.map(({ index }) => index)).toEqual([1, 2])
})

test('a Clear that arrives before its audio covers that audio and its gaps, free', async () => {
  const note = await ApiNote.create(await server.signUp())
  await note.client.post(`${note.path}/clear`, { atMs: 126_000 })
  await note.upload(joinPcm([saying(1), silence(120_000)]))
  await note.upload(saying(2, 3), CALL)
  await note.stop()
  expect(pointsOf(await note.transcript())).toEqual([3])
  expect(await minutesLeft(note.client)).toBe(29)
})

test('61 seconds around a pause cost two minutes, though every chunk is sent twice', async () => {
  const note = await ApiNote.create(await server.signUp())
  for (const [n, ms] of [30_000, 10_000, 21_000].entries()) {
    const chunk = wavOf(joinPcm([saying(n), silence(ms - 3000)]))
    await note.setState('recording')
    await note.client.put(`${note.path}/chunks/${n}`, chunk)
    await note.setState('paused')
    await expect.poll(() => note.segments()).toHaveLength(n + 1)
    await note.client.put(`${note.path}/chunks/${n}`, chunk)
  }
  await note.client.post(`${note.path}/stop`, { chunkCount: 3 })
  expect(pointsOf(await note.transcript())).toEqual([0, 1, 2])
  expect(await minutesLeft(note.client)).toBe(28)
})

test('at zero minutes text stops before a sentence, and only a tap brings the rest', async () => {
  const account = await signUpWithMinutes(server, 1)
  const note = await ApiNote.create(account)
  await note.upload(joinPcm([silence(52_500), saying(1, 2, 3, 4)]))
  await note.setState('paused')
  await expect
    .poll(() => note.read())
    .toMatchObject({ transcription: 'out_of_minutes', audioMs: 64_500 })
  expect(outcome(await transcribe(note, { scope: 'rest' }))).toBe('402 out_of_minutes')

  await server.app
    .get(EntitlementsService)
    .startPeriod(account.user.id, 'lite', new Date(Date.now() + 1e9))
  await note.upload(saying(5))
  await note.stop()
  expect(pointsOf(await note.transcript())).toEqual([1, 2])
  expect((await account.get(`${note.path}/transcribe/cost`)).body).toEqual({ again: 2, rest: 1 })

  await transcribe(note, { scope: 'rest' })
  expect(pointsOf(await note.transcript())).toEqual([1, 2, 3, 4, 5])
  expect(await minutesLeft(account)).toBe(299)
})

test('notes side by side cannot overdraw one account', async () => {
  const account = await signUpWithMinutes(server, 2)
  const finish = async () => {
    const note = await ApiNote.create(account)
    await note.upload(saying(1))
    await note.stop()
    return (await note.transcript()).length
  }
  expect((await Promise.all([1, 2, 3, 4, 5].map(finish))).sort()).toEqual([0, 0, 0, 1, 1])
  expect(await minutesLeft(account)).toBe(0)
})

test('"Transcribe again" changes the language, keeps the gaps, and is charged once', async () => {
  const note = await ApiNote.create(await signUpWithMinutes(server, 2))
  await note.upload(saying(1))
  await note.upload(saying(2), CALL)
  await note.stop()
  await note.transcript()

  const again = { id: randomUUID(), scope: 'again', sourceLang: 'de' }
  await transcribe(note, again)
  const segments = await note.transcript()
  expect(segments).toMatchObject([
    { index: 3 },
    { index: 4, kind: 'gap', startMs: 3000, ...CALL },
    { index: 5 },
  ])
  expect((await transcribe(note, again)).body).toMatchObject({
    sourceLang: 'de',
    revision: 1,
    transcription: 'done',
  })

  expect(outcome(await transcribe(note, { scope: 'again' }))).toBe('402 out_of_minutes')
  expect(await note.segments()).toEqual(segments)
})
