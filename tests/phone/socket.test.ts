import { randomUUID } from 'node:crypto'
import { applyNoteEvent, EMPTY_TRANSCRIPT, resumePointOf, SOCKET_CLOSE } from '@hearleaf/contracts'
import { expect, onTestFinished, test } from 'vitest'
import { createSignal } from '../../dev/simulation/app-process'
import { HandClock } from '../../dev/simulation/hand-clock'
import { openNodeSocket } from '../../dev/simulation/node-socket'
import { ScriptedSocketServer } from '../../dev/simulation/scripted-socket-server'
import { SocketClient } from '../../src/mobile/src/features/sync/socket-client'

const noteId = randomUUID()

function segment(index) {
  const times = { startMs: index * 1000, endMs: index * 1000 + 900 }
  const words = { kind: 'speech', text: `Line ${index}`, translated: null, final: true }
  const fields = { id: String(index), noteId, index, ...times, ...words }
  return { send: { kind: 'segment', revision: 0, segment: fields } }
}

async function follow(scripts) {
  const server = await ScriptedSocketServer.start(scripts)
  const clock = new HandClock()
  const hints = createSignal()
  const network = { serverUrl: server.url, subscribe: hints.subscribe, openSocket: openNodeSocket }
  const client = new SocketClient(network, clock)
  const seen = { transcript: EMPTY_TRANSCRIPT, closes: 0, refusedTokens: [] }
  client.listen({
    onOpen: () => client.send({ kind: 'follow', noteId, ...resumePointOf(seen.transcript) }),
    onEvent: (event) => (seen.transcript = applyNoteEvent(seen.transcript, event)),
    onClose: () => (seen.closes += 1),
    onUnauthorized: (token) => seen.refusedTokens.push(token),
  })
  onTestFinished(() => {
    client.disconnect()
    server.stop()
  })
  client.connect('a token')
  const lines = () => seen.transcript.segments.map(({ text }) => text)
  return { server, clock, hints, seen, lines }
}

test('after a drop it resumes from its last segment, and ignores what it cannot read', async () => {
  const { server, clock, seen, lines } = await follow([
    [{ after: 'follow' }, segment(0), { send: '{"kind":"new"}' }, segment(1), { close: 1012 }],
    [{ after: 'follow' }, { send: '<html>' }, segment(1), segment(2)],
  ])
  await expect.poll(() => seen.closes).toBe(1)
  clock.advance(1000)
  await expect.poll(lines).toEqual(['Line 0', 'Line 1', 'Line 2'])
  expect(server.received).toMatchObject([[{ after: -1 }], [{ after: 1 }]])
})

test('a connection that has died unnoticed is replaced, at once when the network is back', async () => {
  const { clock, hints, seen, lines } = await follow([
    [{ fallSilent: true }, segment(0)],
    [segment(1)],
  ])
  await expect.poll(lines).toEqual(['Line 0'])
  clock.advance(10_000)
  expect(seen.closes).toBe(0)
  clock.advance(15_000)
  expect(seen.closes).toBe(1)
  hints.emit(true)
  await expect.poll(lines).toEqual(['Line 0', 'Line 1'])
})

test('a refused token is reported once, and not tried again', async () => {
  const { clock, seen } = await follow([[{ close: SOCKET_CLOSE.unauthorized }]])
  await expect.poll(() => seen.refusedTokens).toEqual(['a token'])
  clock.advance(60_000)
  clock.advance(60_000)
  expect(seen.closes).toBe(1)
})
