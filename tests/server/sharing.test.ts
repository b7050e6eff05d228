import { WatchersService } from '@hearleaf/backend/src/features/live/watchers.service'
import { LIMITS, shareSessionSchema } from '@hearleaf/contracts'
import { expect, onTestFinished, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { silence } from '../../dev/server/pcm'
import {
  dictate,
  eventsOf,
  outcome,
  query,
  secondServer,
  transcriptOf,
  WITHOUT_SPEECH,
} from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)
const account = await server.signUp()

async function sharedNote() {
  const note = await ApiNote.create(account)
  await note.upload(silence(10_000))
  await dictate(server, note, ['One.'])
  return { note, share: shareSessionSchema.parse((await account.post(`${note.path}/share`)).body) }
}

async function view(request, on = server) {
  const socket = await on.stranger.openSocket()
  socket.send({ kind: 'view', ...request })
  await expect.poll(() => transcriptOf(socket).status ?? refusalOf(socket)).toBeTruthy()
  return socket
}

const refusalOf = (socket) => eventsOf(socket, 'refused')[0]?.code
const textsOf = (socket) => transcriptOf(socket).segments.map(({ text }) => text)
const lookUp = (code) => server.stranger.post('/shares/lookup', { code })
const viewerCount = async (note) => (await account.get(`${note.path}/share`)).body.viewerCount

test('the code, however it is typed, leads to the text, and the token to nothing else', async () => {
  const { note, share } = await sharedNote()
  expect((await account.post(`${note.path}/share`)).body).toEqual(share)
  const typed = ` ${share.code.slice(0, 4)}-${share.code.slice(4)}`.toLowerCase()
  expect((await lookUp(typed)).body).toEqual({ token: share.token })
  expect(outcome(await lookUp('ZZZZZZZZ'))).toBe('404 share_not_found')
  expect(refusalOf(await view({ token: 'wrong\0' }))).toBe('share_not_found')

  const viewer = await view({ token: share.token })
  expect(textsOf(viewer)).toEqual(['One.'])
  expect(JSON.stringify(viewer.events)).not.toContain(account.user.id)
  const asViewer = { authorization: `Bearer ${share.token}` }
  expect((await server.stranger.get(`${note.path}/audio`, undefined, asViewer)).status).toBe(401)
  expect(server.logLines.join()).not.toMatch(new RegExp(`${share.token}|${share.code}`))
})

test('Stop refuses new visitors, while open pages get the last text, even after a reconnect', async () => {
  const { note, share } = await sharedNote()
  const { token } = share
  const viewer = await view({ token })
  const [{ pass }] = eventsOf(viewer, 'admitted')
  await note.stop()
  await dictate(server, note, ['Two.'])
  await expect.poll(() => textsOf(viewer)).toEqual(['One.', 'Two.'])
  expect(textsOf(await view({ token, pass }))).toEqual(['One.', 'Two.'])
  expect(eventsOf(viewer, 'ended')).toMatchObject([{ cause: 'stopped' }])
  expect(refusalOf(await view({ token }))).toBe('share_not_found')
  expect(outcome(await lookUp(share.code))).toBe('404 share_not_found')
  expect(outcome(await account.post(`${note.path}/share`))).toBe('409 note_stopped')

  await query(server, `update notes set stopped_at = now() - interval '2 minutes' where id = $1`, [
    note.id,
  ])
  await dictate(server, note, ['Three.'])
  await expect.poll(() => transcriptOf(viewer).status.cause).toBe('unshared')
  expect(textsOf(viewer)).toEqual(['One.', 'Two.'])
  expect(refusalOf(await view({ token, pass }))).toBe('share_not_found')
})

test('"Stop sharing" cuts viewers off, and sharing again makes a new link', async () => {
  const { note, share } = await sharedNote()
  const viewer = await view({ token: share.token })
  await account.delete(`${note.path}/share`)
  await expect.poll(() => transcriptOf(viewer).status.cause).toBe('unshared')
  await dictate(server, note, ['Private.'])
  const next = (await account.post(`${note.path}/share`)).body
  expect(next.viewerCount).toBe(0)
  expect(textsOf(await view({ token: next.token }))).toEqual(['One.', 'Private.'])
  expect(textsOf(viewer)).toEqual(['One.'])
  expect(refusalOf(await view({ token: share.token, pass: viewer.events[0].pass }))).toBe(
    'share_not_found'
  )
})

test('viewers learn when the phone goes silent, and when it is back', async () => {
  const { note, share } = await sharedNote()
  const [viewer, phone] = [await view({ token: share.token }), await account.openSocket()]
  phone.send(note.liveFrame(160_000, silence(250)))
  await expect
    .poll(() => transcriptOf(viewer).status)
    .toMatchObject({ kind: 'paused', cause: 'offline' })
  phone.send(note.liveFrame(164_000, silence(250)))
  await expect.poll(() => eventsOf(viewer, 'recording')).toHaveLength(2)
})

test('a viewer who is slow to take a long text holds nobody up, and then gets all of it', async () => {
  const { note, share } = await sharedNote()
  // More than a socket may hold unsent.
  const long = Array.from({ length: 300 }, (_, n) => `${n} ${'word '.repeat(20_000)}`)
  await dictate(server, note, long, 10)
  const slow = await server.stranger.openSocket()
  slow.raw.pause()
  slow.send({ kind: 'view', token: share.token })
  const stayingAlive = setInterval(() => slow.raw.pong(), 1000)
  onTestFinished(() => clearInterval(stayingAlive))
  await expect.poll(() => viewerCount(note)).toBe(1)

  const quick = await view({ token: share.token, revision: 0, after: 300 })
  await dictate(server, note, ['Last.'])
  await expect.poll(() => textsOf(quick)).toEqual(['Last.'])
  slow.raw.resume()
  await expect
    .poll(() => eventsOf(slow, 'segment').map(({ segment }) => segment.index))
    .toEqual([...Array(302).keys()])
})

test('two servers seat 500 viewers between them, and free a seat when one leaves', async () => {
  const { note, share } = await sharedNote()
  const second = await secondServer(server)
  const phone = await account.openSocket()
  phone.send({ kind: 'follow', noteId: note.id })
  const crowd = await Promise.all(
    Array.from({ length: LIMITS.shareViewers + 4 }, (_, n) =>
      (n % 2 ? server : second).stranger.openSocket()
    )
  )
  for (const socket of crowd) socket.send({ kind: 'view', token: share.token })
  await expect.poll(() => crowd.every(({ events }) => events.length > 0)).toBe(true)
  expect(crowd.flatMap((socket) => refusalOf(socket) ?? [])).toEqual(Array(4).fill('share_full'))
  await expect.poll(() => eventsOf(phone, 'viewers').at(-1).count).toBe(LIMITS.shareViewers)

  await dictate(server, note, ['Two.'])
  await expect
    .poll(() => crowd.filter((socket) => textsOf(socket).length === 2).length)
    .toBe(LIMITS.shareViewers)
  const leaving = crowd.filter((socket, n) => n % 2 && !refusalOf(socket)).slice(1)
  for (const socket of leaving) socket.raw.close()
  await second.goAway()
  await expect.poll(() => eventsOf(phone, 'viewers').at(-1).count).toBe(1)
})

test('the viewers of a server that died stop counting', async () => {
  const { note, share } = await sharedNote()
  await query(server, 'insert into watchers (note_id, share_id) values ($1, $2)', [
    note.id,
    share.id,
  ])
  expect(await viewerCount(note)).toBe(1)
  await query(
    server,
    `update watchers set seen_at = now() - interval '16 seconds' where note_id = $1`,
    [note.id]
  )
  expect(await viewerCount(note)).toBe(0)
  expect(await server.app.get(WatchersService).isWatched(note.id)).toBe(false)
})
