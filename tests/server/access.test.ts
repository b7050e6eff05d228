import { SOCKET_CLOSE, socketRequestSchema } from '@hearleaf/contracts'
import { strFromU8, unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { ApiSeat } from '../../dev/server/api-room'
import {
  answerTo,
  callRoute,
  ownerOfEverything,
  ROUTES,
  socketRequests,
} from '../support/every-route'
import { serverForFile } from '../support/server'

const server = await serverForFile()
const owner = await ownerOfEverything(server, 'The marmalade is in the cellar.')
const ids = { ...owner.ids, friendId: owner.account.user.id }
const SECRETS = new RegExp(
  ['marmalade', 'Rubisco', owner.share.token, owner.share.code, owner.account.user.email].join('|')
)

/** These name something of the owner's, but act only on what is the caller's. */
const HARMLESS = [
  'POST /contacts/{friendId}/read',
  'DELETE /contacts/{friendId}',
  'DELETE /chats/{sessionId}',
]

async function guestOfAnotherRoom() {
  const { room } = await ApiSeat.host(owner.account)
  return (await ApiSeat.join(server.stranger, { code: room.code })).client
}

const CALLERS = [
  { who: 'a stranger', arrive: () => server.stranger, isSignedIn: false },
  { who: "a guest of the owner's other room", arrive: guestOfAnotherRoom, isSignedIn: false },
  { who: 'another user', arrive: () => server.signUp({ plan: 'heavy' }), isSignedIn: true },
]

async function ownersData() {
  const files = unzipSync((await owner.account.get('/me/export')).body)
  return Object.values(files).map((bytes) => strFromU8(bytes))
}

test('the walk below knows every route and every socket request', async () => {
  const { paths } = (await server.stranger.get('/openapi.json')).body
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  )
  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort())
  const kinds = socketRequestSchema.options.map(({ shape }) => shape.kind.value)
  expect(Object.keys(socketRequests(owner.note, {})).sort()).toEqual([...kinds, 'audio'].sort())
})

test.each(CALLERS)(
  '$who can read and change nothing through any route',
  async ({ arrive, isSignedIn }) => {
    const caller = await arrive()
    const before = await ownersData()
    for (const [route, { isPublic, takesSeat }] of Object.entries(ROUTES)) {
      const { status, body } = await callRoute(caller, route, ids)
      expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), route).not.toMatch(
        SECRETS
      )
      expect([400, 500], route).not.toContain(status)
      if (isPublic) continue
      if (!isSignedIn || takesSeat) expect(status, route).toBe(401)
      else if (route.includes('{') && !HARMLESS.includes(route))
        expect([403, 404], route).toContain(status)
    }
    expect(await ownersData()).toEqual(before)
  }
)

test.each(CALLERS)(
  '$who can read and change nothing through the socket',
  async ({ arrive, isSignedIn }) => {
    const caller = await arrive()
    const before = await ownersData()
    const token = caller.token ?? 'none'
    const outcomes = {}
    for (const [kind, request] of Object.entries(
      socketRequests(owner.note, { session: token, share: token, seat: token })
    )) {
      const hasHeader = isSignedIn && kind !== 'authenticate'
      const { closeCode, events } = await answerTo(hasHeader ? caller : server.stranger, request)
      expect(JSON.stringify(events), kind).not.toMatch(SECRETS)
      outcomes[kind] = closeCode ?? events.find((event) => event.kind === 'refused')?.code ?? 'done'
    }
    const ifSignedIn = (outcome) => (isSignedIn ? outcome : SOCKET_CLOSE.unauthorized)
    expect(outcomes).toEqual({
      ping: 'done',
      authenticate: ifSignedIn('done'),
      follow: ifSignedIn('not_found'),
      unfollow: ifSignedIn('done'),
      view: 'share_not_found',
      inbox: ifSignedIn('done'),
      enter: arrive === guestOfAnotherRoom ? 'done' : 'unauthorized',
      audio: ifSignedIn('not_found'),
    })
    expect(await ownersData()).toEqual(before)
  }
)
