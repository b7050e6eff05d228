import { LIMITS, SOCKET_CLOSE } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { serverForFile } from '../support/server'

const server = await serverForFile()

test.each([
  ['text that is not JSON', ['{'], SOCKET_CLOSE.malformed],
  ['an unknown request', ['{"kind":"other"}'], SOCKET_CLOSE.malformed],
  ['a wrong token', ['{"kind":"authenticate","token":"wrong"}'], SOCKET_CLOSE.unauthorized],
  ['an oversized frame', [Buffer.alloc(LIMITS.socketFrameBytes + 1)], 1009],
  ['a flood', Array(1100).fill('{"kind":"ping"}'), SOCKET_CLOSE.flooding],
])('%s closes that socket with a reason, and disturbs nobody', async (_, frames, code) => {
  const bystander = await server.stranger.openSocket()
  const socket = await server.stranger.openSocket()
  for (const frame of frames) socket.raw.send(frame)
  expect(await socket.closed).toBe(code)
  bystander.send({ kind: 'ping' })
  await expect.poll(() => bystander.events).toEqual([{ kind: 'pong' }])
})

test('a browser signs its socket in with a message, and then hears of changes', async () => {
  const account = await server.signUp()
  const socket = await server.stranger.openSocket()
  socket.send({ kind: 'authenticate', token: account.token })
  socket.send({ kind: 'ping' })
  await expect.poll(() => socket.events).toEqual([{ kind: 'pong' }])
  await account.patch('/me', { highContrast: true })
  await expect.poll(() => socket.events).toContainEqual({ kind: 'stale', data: 'user' })
})
