import { isDeepStrictEqual } from 'node:util'
import { expect, test } from 'vitest'
import { segmentsOnPhone, untilSettled } from '../../bench/simulation/audit'
import { SENTENCE_MS } from '../../bench/simulation/lecture'
import { cannedSentence } from '../../dev/server/canned/speech'
import { phoneFor, recordNote, transcriptOf } from '../support/phone'
import { serverForFile } from '../support/server'

const server = await serverForFile()

async function phoneWithNote() {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const noteId = await recordNote(phone, 3 * SENTENCE_MS)
  await untilSettled(phone)
  return { account, phone, noteId }
}

test('live audio brings a draft, and then its final text, before any chunk is cut', async () => {
  const phone = await phoneFor(server, await server.signUp(), 'android')
  const noteId = await phone.record()
  const transcript = () => transcriptOf(phone, noteId)
  await phone.until(() => transcript()?.note, 0)
  const drafted = new Set()
  phone.account.transcripts.store.subscribe(() => {
    for (const { text } of transcript().drafts) drafted.add(text)
  })

  // A busy server may skip a sentence's draft.
  const spoken = []
  while (!drafted.has(spoken.at(-1))) {
    spoken.push(cannedSentence(spoken.length))
    await phone.pass(SENTENCE_MS)
    await phone.until(() => transcript().segments.length === spoken.length, 0)
  }
  expect(transcript().segments.map(({ text }) => text)).toEqual(spoken)
  await phone.until(() => transcript().drafts.length === 0, 0)
  expect(phone.account.notes.get(noteId).savedMs).toBe(0)
})

test('text still arrives where a network blocks sockets', async () => {
  const phone = await phoneFor(server, await server.signUp())
  phone.link.blocksSockets = true
  phone.link.cutConnections()
  const noteId = await phone.record()
  await phone.pass(2 * SENTENCE_MS)
  await phone.account.recorder.current.pause()
  await phone.until(() => transcriptOf(phone, noteId).segments.length === 2)
  expect(phone.account.socket.isOpen).toBe(false)
})

test('a second phone gets everything, and each follows what the other does', async () => {
  const { account, phone, noteId } = await phoneWithNote()
  const second = await phoneFor(server, account)
  await second.until(() => second.account.notes.get(noteId))
  await untilSettled(second)
  expect(await segmentsOnPhone(second, noteId)).toEqual(await segmentsOnPhone(phone, noteId))

  phone.setAirplaneMode(true)
  await phone.account.editor.change(noteId, { docType: 'meeting' })
  await second.account.editor.change(noteId, { title: 'Лекция 3/4: 熱力学' })
  await second.account.editor.clear(noteId)
  await untilSettled(second)
  phone.setAirplaneMode(false)
  await untilSettled(phone)
  await second.until(() => second.account.notes.get(noteId).docType === 'meeting')
  expect(phone.account.notes.get(noteId).title).toBe('Лекция 3/4: 熱力学')
  expect(await segmentsOnPhone(phone, noteId)).toEqual([])

  await phone.account.editor.transcribe(noteId, { scope: 'again' })
  await second.until(async () => (await segmentsOnPhone(second, noteId)).length === 3)

  await second.account.editor.delete(noteId)
  await phone.until(() => phone.disk.paths.length === 0)
  expect(phone.account.notes.get(noteId)).toBeUndefined()
})

test('translations come to the phone, and those of a new language replace them', async () => {
  const { phone, noteId } = await phoneWithNote()
  const translations = async () =>
    (await segmentsOnPhone(phone, noteId)).map(({ translated }) => translated)
  for (const lang of ['de', 'fr', 'de']) {
    await phone.account.editor.translate(noteId, lang)
    const expected = [0, 1, 2].map((n) => `[${lang}] ${cannedSentence(n)}`)
    await phone.until(async () => isDeepStrictEqual(await translations(), expected))
  }
})

test('a start with nothing new only asks what has changed', async () => {
  const { phone } = await phoneWithNote()
  phone.process.die()
  const requestsBefore = phone.link.requests.length
  await phone.launch()
  await phone.until(() => phone.account.sync.store.getState().hasAsked, 0)
  await phone.pass(5000)
  const asked = phone.link.requests.slice(requestsBefore).map((name) => name.replace(/\d+$/, ''))
  expect(new Set(asked)).toEqual(new Set(['GET /sync?since=']))
})

test('a note deleted offline stays gone through a restart', async () => {
  const { account, phone, noteId } = await phoneWithNote()
  phone.setAirplaneMode(true)
  await phone.account.editor.delete(noteId)
  phone.process.die()
  await account.patch(`/notes/${noteId}`, { title: 'Renamed meanwhile' })
  await phone.launch()
  const seen = []
  phone.account.notes.store.subscribe((notes) => seen.push(...notes))
  phone.setAirplaneMode(false)
  await untilSettled(phone)
  expect([seen, phone.disk.paths]).toEqual([[], []])
  expect((await account.get(`/notes/${noteId}`)).status).toBe(404)
})

test('bookmarks that two phones make apart are all kept', async () => {
  const { account, phone, noteId } = await phoneWithNote()
  const bookmarks = (...times) => ({ marks: times.map((atMs) => ({ kind: 'bookmark', atMs })) })
  await phone.account.editor.change(noteId, bookmarks(1, 2))
  await untilSettled(phone)

  phone.setAirplaneMode(true)
  await phone.account.editor.change(noteId, bookmarks(2, 3))
  await account.patch(`/notes/${noteId}`, bookmarks(1, 4))
  phone.setAirplaneMode(false)
  await untilSettled(phone)
  expect((await account.get(`/notes/${noteId}`)).body).toMatchObject(bookmarks(4, 3))
})

test("a second phone's offline Clear leaves what was recorded after it", async () => {
  const account = await server.signUp()
  const [phone, second] = [await phoneFor(server, account), await phoneFor(server, account)]
  const noteId = await phone.record()
  await phone.pass(SENTENCE_MS)
  await phone.account.recorder.current.pause()
  await second.until(() => second.account.notes.get(noteId)?.audioMs === SENTENCE_MS)

  second.setAirplaneMode(true)
  await second.until(() => !second.accounts.core.connection.store.getState().online)
  await second.account.editor.clear(noteId)
  await phone.account.recorder.resume()
  await phone.pass(SENTENCE_MS)
  await phone.account.recorder.stop()
  await untilSettled(phone)
  second.setAirplaneMode(false)
  await untilSettled(second)
  expect(await segmentsOnPhone(second, noteId)).toMatchObject([{ text: cannedSentence(1) }])
})

test.each([
  ['a recording', () => {}],
  ['a deleted recording', (phone, noteId) => phone.account.editor.delete(noteId)],
])('signing out offline ends the token and the link of %s later', async (_, act) => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const noteId = await phone.record()
  await phone.pass(SENTENCE_MS)
  await phone.until(() => phone.account.notes.get(noteId).isOnServer, 0)
  const { code } = (await account.post(`/notes/${noteId}/share`)).body
  const lookUp = async () => (await server.stranger.post('/shares/lookup', { code })).status

  phone.setAirplaneMode(true)
  await act(phone, noteId)
  await phone.accounts.signOut(phone.account)
  phone.process.die()
  await phone.launch()
  expect(await lookUp()).toBe(200)
  phone.setAirplaneMode(false)
  await phone.until(async () => (await account.get('/me')).status === 401)
  expect(await lookUp()).toBe(404)
})

test('an account that is deleted elsewhere leaves the phone', async () => {
  const { account, phone } = await phoneWithNote()
  await account.delete('/me', { password: account.password })
  await phone.until(() => phone.databases.names.length === 0)
  expect(phone.disk.paths).toEqual([])
  expect(phone.accounts.core.session.store.getState()).toEqual({ kind: 'signedOut' })
})

test('of the accounts that have used a phone, a start removes only the deleted one', async () => {
  const [deleted, kept, current] = await Promise.all([0, 1, 2].map(() => server.signUp()))
  const phone = await phoneFor(server, deleted)
  await phone.signIn(kept)
  await phone.signIn(current)
  phone.process.die()
  await deleted.delete('/me', { password: deleted.password })
  await phone.launch()
  await phone.until(() => phone.databases.names.length < 3)
  expect(phone.databases.names).toEqual([kept, current].map(({ user }) => `account-${user.id}`))
  expect(phone.account.userId).toBe(current.user.id)
})
