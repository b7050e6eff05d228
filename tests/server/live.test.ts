import { TranscriptService } from '@hearleaf/backend/src/features/transcript/transcript.service'
import { encodeLiveFrame, resumePointOf, SOCKET_CLOSE } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { ApiNote, bytesOf } from '../../dev/server/api-note'
import { joinPcm, silence } from '../../dev/server/pcm'
import { decoded, eventsOf, pointsOf, saying, secondServer, transcriptOf } from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()
const account = await server.signUp({ plan: 'plus' })

async function follow(note, point = {}, client = account) {
  const socket = await client.openSocket()
  socket.send({ kind: 'follow', noteId: note.id, ...point })
  await expect.poll(() => eventsOf(socket, 'viewers')).not.toEqual([])
  return socket
}

test('each frame is answered with the end of the timeline, whatever it repeats or skips', async () => {
  const note = await ApiNote.create(account)
  const socket = await account.openSocket()
  for (const [position, ms] of [
    [0, 0],
    [0, 250],
    [0, 250],
    [2000, 250],
    [9000, 250],
    [6000, 250],
  ]) {
    socket.send(note.liveFrame(position, silence(ms)))
  }
  socket.send(
    encodeLiveFrame({ noteId: note.id, format: 'aac', position: 10_000, audio: new Uint8Array(99) })
  )
  await expect
    .poll(() => eventsOf(socket, 'refused'))
    .toMatchObject([{ request: 'audio', code: 'audio_unreadable' }])
  expect(eventsOf(socket, 'heard').map(({ position }) => position)).toEqual([
    0, 4000, 4000, 6000, 6000, 10_000,
  ])

  socket.send(new Uint8Array(40))
  expect(await socket.closed).toBe(SOCKET_CLOSE.malformed)
})

test('a call that is reported live and with its chunk leaves one marker, and both sides play', async () => {
  const note = await ApiNote.create(account)
  const gap = { cause: 'call', lengthMs: 42_000 }
  const socket = await follow(note)
  socket.send(note.liveFrame(0, saying(1)))
  socket.send(
    encodeLiveFrame({
      noteId: note.id,
      format: 'pcm',
      position: 48_000,
      gap,
      audio: bytesOf(saying(2)),
    })
  )
  await expect.poll(() => pointsOf(transcriptOf(socket).segments)).toContain('gap')
  await note.upload(saying(1))
  await note.upload(saying(2), gap)
  await note.stop()

  const segments = await note.transcript()
  expect(pointsOf(segments)).toEqual([1, 'gap', 2])
  await expect
    .poll(() => transcriptOf(socket))
    .toMatchObject({ segments, drafts: [], status: { kind: 'ended' } })
  const played = await decoded((await account.get(`${note.path}/audio`)).body)
  const isLoudAt = (ms) => played.subarray(ms * 16, ms * 16 + 200).some((sample) => sample > 4000)
  expect([1500, 3000, 4500].map(isLoudAt)).toEqual([true, false, true])
})

test('drafts and final text reach a reader on another server', async () => {
  const note = await ApiNote.create(account)
  const reader = await follow(
    note,
    {},
    new ApiClient((await secondServer(server)).url, account.token)
  )
  const phone = await account.openSocket()
  let sentences = 0
  await expect
    .poll(
      () => {
        phone.send(note.liveFrame(sentences * 48_000, saying(sentences++)))
        return eventsOf(reader, 'segment').some(({ segment }) => !segment.final)
      },
      { interval: 500 }
    )
    .toBe(true)
  await note.setState('paused')
  await expect
    .poll(() => pointsOf(transcriptOf(reader).segments))
    .toEqual([...Array(sentences).keys()])
  await expect
    .poll(() => transcriptOf(reader))
    .toMatchObject({ drafts: [], status: { kind: 'paused', cause: 'user' } })
})

test('a reader who comes back gets only what changed: new text, a late translation, a Clear', async () => {
  const note = await ApiNote.create(account)
  const say = async (...numbers) => {
    await note.upload(joinPcm([saying(...numbers), silence(5000)]))
    await expect.poll(async () => pointsOf(await note.segments())).toContain(numbers.at(-1))
  }
  await say(1, 2)
  let transcript = transcriptOf(await follow(note))
  const comeBack = async () => {
    const socket = await follow(note, resumePointOf(transcript))
    transcript = transcriptOf(socket, transcript)
    return eventsOf(socket, 'segment').flatMap(({ segment }) => segment.index ?? [])
  }

  await say(3)
  await server.app
    .get(TranscriptService)
    .setTranslations(note.id, 'basic', [{ index: 0, text: 'Punto "1", {a}' }])
  expect(await comeBack()).toEqual([0, 2])
  expect(transcript.segments.map(({ translated }) => translated)).toEqual([
    'Punto "1", {a}',
    null,
    null,
  ])
  expect(await comeBack()).toEqual([])

  await account.patch(note.path, { targetLang: 'fr' })
  expect(await comeBack()).toEqual([0])
  expect(transcript.segments[0].translated).toBeNull()

  await account.post(`${note.path}/clear`)
  await say(4)
  await comeBack()
  expect(pointsOf(transcript.segments)).toEqual([4])
})

test('after unfollow, a socket hears no more of the note', async () => {
  const note = await ApiNote.create(account)
  const [leaving, staying] = [await follow(note), await follow(note)]
  leaving.send({ kind: 'unfollow', noteId: note.id })
  leaving.send({ kind: 'ping' })
  await expect.poll(() => eventsOf(leaving, 'pong')).toHaveLength(1)
  await note.stop()
  await expect.poll(() => eventsOf(staying, 'ended')).toHaveLength(1)
  expect(eventsOf(leaving, 'ended')).toEqual([])
})
