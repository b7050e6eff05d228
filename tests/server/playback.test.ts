import { scanAdts } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { cannedTone } from '../../dev/server/canned/speech'
import { joinPcm, silence } from '../../dev/server/pcm'
import {
  decoded,
  encoded,
  filesOf,
  outcome,
  saying,
  signUpWithMinutes,
  wavOf,
} from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()
const account = await signUpWithMinutes(server, 0)

const play = (note, headers) => account.get(`${note.path}/audio`, undefined, headers)
const firstSoundMs = (pcm) => pcm.findIndex((sample) => sample > 2000) / 16

test('audio comes whole or by range, and grows with the recording', async () => {
  const note = await ApiNote.create(account)
  expect(outcome(await play(note))).toBe('404 no_audio')
  await note.upload(saying(1, 2))
  const [whole, again] = await Promise.all([play(note), play(note)])
  const size = whole.body.length
  expect(again.body).toEqual(whole.body)
  expect(whole.headers.get('content-type')).toBe('audio/mp4')
  expect(size).toBeLessThan(wavOf(saying(1, 2)).length / 5)

  const part = await play(note, { range: 'bytes=100-199' })
  expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 100-199/${size}`])
  expect(part.body).toEqual(whole.body.subarray(100, 200))
  expect((await play(note, { range: 'bytes=-10' })).body).toEqual(whole.body.subarray(-10))
  expect((await play(note, { range: `bytes=${size}-` })).status).toBe(416)

  await note.upload(saying(3))
  const grown = await play(note, { range: 'bytes=100-', 'if-range': whole.headers.get('etag') })
  expect(grown.status).toBe(200)
  expect((await decoded(grown.body)).length / 16_000).toBeCloseTo(9, 1)
  expect((await filesOf(server, note)).filter((name) => name.endsWith('.m4a'))).toHaveLength(1)
})

/** 170 MB of WAV chunks are flushed one by one, which takes minutes on a busy disk. */
const SLOW_DISK = { timeout: 600_000 }

const asWav = async (pcm) => ({ bytes: wavOf(pcm), ms: pcm.length / 16 })

async function asAac(pcm) {
  const bytes = await encoded(pcm, 'chunk.aac')
  return { bytes, ms: scanAdts(bytes).frames.length * 64 }
}

test.each([
  ['WAV', asWav],
  ['AAC', asAac],
])(
  'after 20 pauses, a seek to 89:00 in %s chunks lands on the click',
  SLOW_DISK,
  async (_, encode) => {
    const clickMs = 89 * 60_000
    const note = await ApiNote.create(account)
    const [full, beforePause] = [await encode(silence(30_000)), await encode(silence(28_310))]
    let ms = 0
    for (let n = 0; n < 180; n += 1) {
      const quiet = n % 9 === 4 ? beforePause : full
      const holdsClick = ms <= clickMs && clickMs < ms + quiet.ms
      const chunk = holdsClick
        ? await encode(joinPcm([silence(clickMs - ms), cannedTone(70, 20), silence(1000)]))
        : quiet
      await account.put(`${note.path}/chunks/${n}`, chunk.bytes)
      ms += chunk.ms
    }
    expect((await account.post(`${note.path}/stop`, { chunkCount: 180 })).body.audioMs).toBe(ms)

    const around = await decoded(
      (await play(note)).body,
      '-ss',
      String(clickMs / 1000 - 1),
      '-t',
      '2'
    )
    expect(Math.abs(firstSoundMs(around) - 1000)).toBeLessThan(100)
  }
)
