import { encodeLiveFrame, LIMITS, SOCKET_CLOSE } from '@hearleaf/contracts'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import {
  answerTo,
  callRoute,
  ownerOfEverything,
  ROUTES,
  socketRequests,
} from '../support/every-route'
import { encoded, saying, wavOf } from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()
const SEEDED = { seed: 7, numRuns: 60 }

const ODD_TEXTS = ['\0\ud800', '__proto__', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59']
const ODD_NUMBERS = [-2, 0.5, 2 ** 31 - 1, 2 ** 31]

/** Copies of a value, each with one odd text or number in the place of a sound one. */
function spoiled(value) {
  if (typeof value === 'number') return ODD_NUMBERS
  if (typeof value === 'string') return ODD_TEXTS
  if (typeof value !== 'object' || value instanceof Uint8Array) return []
  return Object.keys(value).flatMap((key) =>
    spoiled(value[key]).map((odd) => Object.assign(structuredClone(value), { [key]: odd }))
  )
}

/** The bytes with a few of the first ones changed, and perhaps cut short. */
const damaged = (bytes) =>
  fc
    .tuple(fc.array(fc.tuple(fc.nat(110), fc.nat(255)), { maxLength: 3 }), fc.nat(bytes.length))
    .map(([changes, cut]) =>
      Object.assign(Uint8Array.from(bytes), Object.fromEntries(changes)).subarray(
        0,
        bytes.length - cut
      )
    )

test('no odd value in any field of any route makes the server fail', async () => {
  const { account, seat, ids } = await ownerOfEverything(server, 'Good morning.')
  const failures = []
  for (const [route, { body, query, takesSeat }] of Object.entries(ROUTES)) {
    const named = Object.fromEntries(
      Object.entries(ids).filter(([name]) => route.includes(`{${name}}`))
    )
    const calls = spoiled({ named, body, query }).map(async (odd) => {
      const { status } = await callRoute(takesSeat ? seat.client : account, route, odd.named, odd)
      if (status === 500) failures.push({ route, ...odd })
    })
    await Promise.all(calls)
  }
  expect(failures).toEqual([])
})

test('no odd value in any field of any socket request makes the server fail', async () => {
  const { account, note, share, seat } = await ownerOfEverything(server, 'Good morning.')
  const tokens = { session: account.token, share: share.token, seat: seat.client.token }
  for (const request of Object.values(socketRequests(note, tokens)).flatMap(spoiled)) {
    const { closeCode } = await answerTo(account, request)
    expect(closeCode, JSON.stringify(request)).not.toBe(SOCKET_CLOSE.failed)
  }
})

test('live audio that is damaged or out of place is taken or refused, and never fails', async () => {
  const account = await server.signUp()
  const note = await ApiNote.create(account)
  const frames = fc.record({
    noteId: fc.constant(note.id),
    format: fc.constantFrom('pcm', 'aac'),
    position: fc.oneof(fc.constant(0), fc.nat(50_000), fc.nat()),
    audio: damaged(await encoded(saying(1), 'live.aac')),
  })
  const isAnswered = fc.asyncProperty(frames, async (frame) => {
    const { closeCode, events } = await answerTo(account, encodeLiveFrame(frame))
    expect(closeCode).toBeUndefined()
    expect(events.some(({ kind }) => kind === 'heard' || kind === 'refused')).toBe(true)
  })
  await fc.assert(isAnswered, SEEDED)
  // The note has live audio and no chunk, which must not break an export.
  expect((await note.read()).audioMs).toBeGreaterThan(0)
  expect((await account.get('/me/export')).status).toBe(200)
})

test('a damaged chunk is taken or refused, and never fails', async () => {
  const account = await server.signUp()
  const { path } = await ApiNote.create(account)
  const chunks = fc.oneof(damaged(wavOf(saying(1))), damaged(await encoded(saying(1), 'chunk.aac')))
  let n = 1
  const isAnswered = fc.asyncProperty(chunks, async (chunk) => {
    expect([200, 400]).toContain((await account.put(`${path}/chunks/${n++}`, chunk)).status)
  })
  await fc.assert(isAnswered, SEEDED)
})

test('text past its limit is refused with the limit, wherever it is typed', async () => {
  const { account, seat, ids } = await ownerOfEverything(server, 'Good morning.')
  for (const [route, field, limit] of [
    ['PATCH /notes/{id}', 'title', LIMITS.titleCodePoints],
    ['PUT /chats/{sessionId}/turns/{id}', 'original', LIMITS.textCodePoints],
    ['PUT /contacts/{friendId}/messages/{id}', 'text', LIMITS.textCodePoints],
    ['PUT /rooms/{roomId}/utterances/{id}', 'text', LIMITS.textCodePoints],
  ]) {
    const { body, takesSeat } = ROUTES[route]
    const send = (length) =>
      callRoute(takesSeat ? seat.client : account, route, ids, {
        body: { ...body, [field]: '😀'.repeat(length) },
      })
    expect((await send(limit)).status, route).toBe(200)
    expect((await send(limit + 1)).body.message, route).toContain(`at most ${limit}`)
  }
})
