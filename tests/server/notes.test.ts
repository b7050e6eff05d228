import { randomUUID } from 'node:crypto'
import { NotesService } from '@hearleaf/backend/src/features/notes/notes.service'
import { syncPageSchema } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { outcome, pointsOf, saying, someoneWaits, wavOf } from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const FIELDS = { title: 'Entropy', docType: 'lecture', sourceLang: 'en', targetLang: 'es' }
const CONSENT = { agreedAt: '2026-03-01T09:00:00Z', text: 'All present agreed to recording' }

const sync = async (account, since = '') =>
  syncPageSchema.parse((await account.get(`/sync?since=${since}`)).body)

test('a note is made from four fields, and later changes keep what they do not name', async () => {
  const account = await server.signUp()
  const id = randomUUID()
  const made = await account.put(`/notes/${id.toUpperCase()}`, {
    ...FIELDS,
    title: ' Entropy ',
    sourceLang: 'en-US',
  })
  expect(made.body).toMatchObject({
    id,
    ...FIELDS,
    state: 'recording',
    transcription: 'pending',
    audioUrl: null,
  })

  const marks = [{ kind: 'bookmark', atMs: 5 }]
  const marked = await account.patch(`/notes/${id}`, {
    marks,
    state: 'paused',
    timeZone: 'Asia/Tokyo',
    translate: false,
  })
  expect(marked.body).toMatchObject({ ...FIELDS, marks, state: 'paused', timeZone: 'Asia/Tokyo' })
  expect(marked.body.version).toBeGreaterThan(made.body.version)
  expect((await account.put(`/notes/${id}`, FIELDS)).body).toEqual(marked.body)
})

test('a stale request neither restarts a stopped note nor relabels its text', async () => {
  const note = await ApiNote.create(await server.signUp())
  await note.upload(saying(1))
  await note.stop()
  await note.transcript()
  const { body } = await note.client.put(note.path, {
    ...FIELDS,
    state: 'recording',
    sourceLang: 'de',
  })
  expect(body).toMatchObject({
    state: 'stopped',
    sourceLang: 'en',
    title: 'Entropy',
    durationSec: 3,
  })
})

test('medical audio needs consent, and so does turning a recording into a medical note', async () => {
  const account = await server.signUp()
  const note = await ApiNote.create(account)
  await account.patch(note.path, { docType: 'medical' })
  const socket = await account.openSocket()
  socket.send(note.liveFrame(0, saying(1)))
  await expect
    .poll(() => socket.events)
    .toContainEqual(expect.objectContaining({ code: 'consent_required' }))
  for (const route of ['chunks/0', 'import']) {
    expect(outcome(await account.put(`${note.path}/${route}`, wavOf(saying(1))))).toBe(
      '403 consent_required'
    )
  }
  await account.patch(note.path, { consent: CONSENT })
  await note.upload(saying(1))
  expect(await note.read()).toMatchObject({ consent: CONSENT, audioMs: 3000 })

  const lecture = await ApiNote.create(account)
  await lecture.upload(saying(1))
  expect(outcome(await account.patch(lecture.path, { docType: 'medical' }))).toBe(
    '403 consent_required'
  )
})

test("another user's note looks as if it did not exist, and comes to no harm", async () => {
  const note = await ApiNote.create(await server.signUp())
  await note.upload(saying(1))
  await note.client.post(`${note.path}/share`)
  const other = await server.signUp()
  const calls = [
    ['get', ''],
    ['put', '', FIELDS],
    ['patch', '', FIELDS],
    ['put', '/chunks/1', wavOf(saying(2))],
    ['put', '/import', wavOf(saying(2))],
    ['post', '/stop', { chunkCount: 1 }],
    ['get', '/segments'],
    ['get', '/audio'],
    ['post', '/clear'],
    ['post', '/transcribe', { scope: 'again' }],
    ['get', '/transcribe/cost'],
    ['get', '/share'],
    ['post', '/share'],
    ['delete', '/share'],
    ['delete', ''],
  ]
  for (const [method, route, body] of calls) {
    expect(outcome(await other[method](note.path + route, body)), `${method} ${route}`).toBe(
      '404 not_found'
    )
  }
  const socket = await other.openSocket()
  socket.send({ kind: 'follow', noteId: note.id })
  socket.send(note.liveFrame(48_000, saying(2)))
  await expect.poll(() => socket.events.map(({ code }) => code)).toEqual(['not_found', 'not_found'])

  await note.stop()
  expect(pointsOf(await note.transcript())).toEqual([1])
})

test('a Delete that overtakes the note itself still wins', async () => {
  const account = await server.signUp()
  const path = `/notes/${randomUUID()}`
  await account.delete(path)
  expect(outcome(await account.put(path, FIELDS))).toBe('410 note_deleted')
})

test('sync pages through every note, then gives only changes and deletions', async () => {
  const account = await server.signUp()
  const notes = await Promise.all(Array.from({ length: 205 }, () => ApiNote.create(account)))
  const first = await sync(account)
  const second = await sync(account, first.cursor)
  expect([first.more, second.more]).toEqual([true, false])
  expect(new Set([...first.notes, ...second.notes].map(({ id }) => id)).size).toBe(205)

  await account.patch(notes[0].path, { title: 'Renamed' })
  await account.delete(notes[1].path)
  const third = await sync(account, second.cursor)
  expect(third).toMatchObject({ notes: [{ title: 'Renamed' }], deletedIds: [notes[1].id] })
  expect(await sync(account, third.cursor)).toEqual({
    notes: [],
    deletedIds: [],
    cursor: third.cursor,
    more: false,
  })
})

test('sync cannot miss a slow change that a quick one overtakes', async () => {
  const account = await server.signUp()
  const [slow, quick] = [await ApiNote.create(account), await ApiNote.create(account)]
  const { cursor } = await sync(account)
  const notes = server.app.get(NotesService)
  let overtaking
  const meanwhile = await notes.withLock(slow.id, async () => {
    await notes.nameIfUnnamed(slow.id, 'Slow')
    overtaking = account.patch(quick.path, { title: 'Quick' })
    await someoneWaits(server)
    return sync(account, cursor)
  })
  await overtaking
  const afterwards = await sync(account, meanwhile.cursor)
  expect([...meanwhile.notes, ...afterwards.notes].map(({ title }) => title)).toEqual([
    'Slow',
    'Quick',
  ])
})
