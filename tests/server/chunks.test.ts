import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { TimelineService } from '@hearleaf/backend/src/features/audio/timeline.service'
import { encodeLiveFrame, LIMITS, scanAdts } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { cannedTone } from '../../dev/server/canned/speech'
import { joinPcm, silence } from '../../dev/server/pcm'
import {
  decoded,
  encoded,
  eventsOf,
  filesOf,
  outcome,
  pointsOf,
  query,
  saying,
  signUpWithMinutes,
  wavOf,
} from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()
const account = await server.signUp({ plan: 'plus' })

const putChunk = (note, n, bytes) => note.client.put(`${note.path}/chunks/${n}`, bytes)
const stopAt = (note, chunkCount) => note.client.post(`${note.path}/stop`, { chunkCount })

function openUpload(path, headers) {
  const upload = request(server.url + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${account.token}`, ...headers },
  })
  return upload.on('error', () => {})
}

test('an upload that is cut, then repeated side by side, leaves one matching copy', async () => {
  const note = await ApiNote.create(account)
  const wav = wavOf(saying(1))
  const cut = openUpload(`${note.path}/chunks/0`, { 'content-length': wav.length })
  await new Promise((sent) => cut.write(wav.subarray(0, 50_000), sent))
  cut.destroy()

  const sha256 = createHash('sha256').update(wav).digest('hex')
  const answers = await Promise.all([1, 2, 3].map(() => putChunk(note, 0, wav)))
  expect(answers.map(({ body }) => body)).toEqual([{ sha256 }, { sha256 }, { sha256 }])
  expect(outcome(await putChunk(note, 0, wavOf(saying(2))))).toBe('409 chunk_conflict')
  expect(await filesOf(server, note)).toEqual([`0-${sha256}`])
  expect((await note.read()).audioMs).toBe(3000)
})

test('a bad chunk is refused with its cause, and harms nothing', async () => {
  const note = await ApiNote.create(account)
  await note.upload(saying(1))
  const aac = await encoded(saying(2), 'chunk.aac')
  for (const [n, bytes, refusal] of [
    [1, Buffer.alloc(0), '400 audio_empty'],
    [1, wavOf(silence(0)), '400 audio_empty'],
    [1, Buffer.from('<html>Sign in to the Wi-Fi</html>'), '400 audio_unreadable'],
    [1, wavOf(saying(2)).subarray(0, 9000), '400 audio_unreadable'],
    [1, Buffer.from(aac).fill(7, 2000, 4000), '400 audio_unreadable'],
    [1, Buffer.alloc(LIMITS.chunkBytes + 1), '413 chunk_too_large'],
    [1, { not: 'audio' }, '400 audio_empty'],
    [-1, aac, '400 invalid_request'],
    ['1?gapCause=other', aac, '400 invalid_request'],
  ]) {
    expect(outcome(await putChunk(note, n, bytes))).toBe(refusal)
  }
  await note.upload(saying(2))
  expect(outcome(await stopAt(note, 1))).toBe('409 chunk_count_conflict')
  await note.stop()
  expect(outcome(await putChunk(note, 2, aac))).toBe('409 chunk_count_conflict')
  expect(pointsOf(await note.transcript())).toEqual([1, 2])
})

test.each([
  ['chunks/0', {}, LIMITS.chunkBytes + 1, 'chunk_too_large'],
  ['import', { 'content-length': LIMITS.importBytes + 1 }, 1, 'import_too_large'],
])('an oversized body to %s is refused before it ends', async (route, headers, bytes, code) => {
  const upload = openUpload(`${(await ApiNote.create(account)).path}/${route}`, headers)
  upload.write(Buffer.alloc(bytes))
  const [response] = await once(upload, 'response')
  expect(await json(response)).toMatchObject({ code })
  upload.destroy()
})

test('a note takes 12 hours, and not a frame more', async () => {
  const note = await ApiNote.create(await signUpWithMinutes(server, 0))
  const aac = await encoded(silence(1000), 'chunk.aac')
  const { offset, end } = scanAdts(aac).frames[5]
  const frame = aac.subarray(offset, end)
  const twoHours = Buffer.alloc(112_500 * frame.length, frame)
  for (let n = 0; n < 6; n += 1) await putChunk(note, n, twoHours)
  expect((await note.read()).audioMs).toBe(LIMITS.noteMs)
  expect(outcome(await putChunk(note, 6, frame))).toBe('413 note_too_long')
})

test('chunks of any rate, channel count and order make one timeline', async () => {
  const note = await ApiNote.create(account)
  const chunks = await Promise.all([
    encoded(saying(1), 'chunk.wav', '-ar 48000 -ac 2 -c:a pcm_s24le'),
    encoded(saying(2, 3), 'chunk.wav', '-ar 8000 -c:a pcm_mulaw'),
    encoded(saying(4), 'chunk.wav', '-ar 22050 -c:a pcm_f32le'),
    encoded(saying(5), 'chunk.aac', '-ar 44100 -ac 2 -write_id3v2 1'),
    encoded(saying(6), 'chunk.aac'),
  ])
  await stopAt(note, 5)
  for (const n of [4, 2, 0, 3]) await putChunk(note, n, chunks[n])
  expect(await note.read()).toMatchObject({ audioMs: 3000, transcription: 'pending' })
  await putChunk(note, 1, chunks[1])

  const segments = await note.transcript()
  expect(pointsOf(segments)).toEqual([1, 2, 3, 4, 5, 6])
  segments.forEach(({ startMs }, n) =>
    expect(Math.abs(startMs - (n * 3000 + 500))).toBeLessThan(500)
  )
  const played = await decoded((await account.get(`${note.path}/audio`)).body)
  expect(Math.abs(played.length / 16 - (await note.read()).audioMs)).toBeLessThan(70)
})

test('AAC that does not decode is silent, and the audio after it keeps its place', async () => {
  const note = await ApiNote.create(account)
  const good = await encoded(saying(1), 'chunk.aac')
  const { frames } = scanAdts(good)
  const bad = Buffer.from(good)
  for (const { offset, end } of frames) bad.fill(0x5a, offset + 7, end)
  for (const [n, bytes] of [good, bad, good].entries()) await putChunk(note, n, bytes)
  await stopAt(note, 3)

  const segments = await note.transcript()
  expect(pointsOf(segments)).toEqual([1, 1])
  expect(segments[1].startMs - segments[0].startMs).toBe(2 * frames.length * 64)
  const played = await decoded((await account.get(`${note.path}/audio`)).body, '-xerror')
  expect(played.length).toBe(3 * frames.length * 1024)
})

test('one AAC stream, cut into chunks and live frames and read in small steps, has no seams', async () => {
  const note = await ApiNote.create(account)
  // Substituted noise is random, and would differ between two decodings.
  const aac = await encoded(cannedTone(1, 6000), 'run.aac', '-aac_pns 0')
  const { frames } = scanAdts(aac)
  const between = (from, to) => aac.subarray(frames[from].offset, frames[to - 1].end)
  const socket = await account.openSocket()
  await putChunk(note, 0, between(0, 20))
  for (const [from, to] of [
    [15, 31],
    [31, 50],
    [48, 55],
    [55, frames.length],
  ]) {
    socket.send(
      encodeLiveFrame({
        noteId: note.id,
        format: 'aac',
        position: from * 1024,
        audio: between(from, to),
      })
    )
  }
  await expect.poll(() => eventsOf(socket, 'heard').at(-1)?.position).toBe(frames.length * 1024)
  await putChunk(note, 1, between(20, 40))

  const whole = await decoded(aac)
  const parts = []
  for (let ms = 0; ms < 6000; ms += 250) {
    parts.push(await server.app.get(TimelineService).read(await note.read(), ms, ms + 250))
  }
  expect(joinPcm(parts).findIndex((sample, n) => sample !== whole[n])).toBe(-1)

  await putChunk(note, 2, between(40, 60))
  expect((await stopAt(note, 3)).body.audioMs).toBe(60 * 64)
  expect(await query(server, 'select from live_pieces where note_id = $1', [note.id])).toEqual([])
})
