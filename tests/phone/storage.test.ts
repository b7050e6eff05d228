import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import { describe, expect, test } from 'vitest'
import { minutesLeft, segmentsOnPhone, untilSettled } from '../../bench/simulation/audit'
import { SENTENCE_COUNT, SENTENCE_MS } from '../../bench/simulation/lecture'
import { cannedSentence } from '../../dev/server/canned/speech'
import { decode } from '../../dev/simulation/sound'
import { NoteAudio } from '../../src/mobile/src/features/playback/store/note-audio'
import { AUDIO_CACHE_BYTES } from '../../src/mobile/src/features/recording/store/audio-cache'
import { RESERVED_BYTES } from '../../src/mobile/src/features/recording/store/recording'
import { phoneFor, PLATFORMS, recordNote, viewOf } from '../support/phone'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const isOnDisk = (phone, noteId) => phone.disk.paths.some((path) => path.includes(noteId))

async function playedMs(phone, noteId) {
  const [{ path }] = await new NoteAudio(phone.account, noteId).spans()
  return decode(phone.disk.contentOf(path)).length / SAMPLES_PER_MS
}

/** Gives the function that cuts the power, which takes all that the run has written since. */
function flush(phone) {
  const { path } = phone.audio.runs.at(-1)
  const flushedBytes = phone.disk.contentOf(path).length
  return async (options) => {
    phone.process.die()
    phone.disk.loseEnd(path, flushedBytes, options)
    phone.link.faultOf = () => {}
    phone.setAirplaneMode(false)
    await phone.launch()
    await untilSettled(phone)
  }
}

describe.each(PLATFORMS)('on %s, a power cut', (platform) => {
  test.each([
    ['while recording', { isStopped: false, keepsSize: false }],
    ['just after Stop', { isStopped: true, keepsSize: false }],
    ['that leaves zeros', { isStopped: false, keepsSize: true }],
  ])('%s keeps the speech that reached the disk', async (_, { isStopped, keepsSize }) => {
    const account = await server.signUp()
    const phone = await phoneFor(server, account, platform)
    phone.setAirplaneMode(true)
    const noteId = await phone.record()
    await phone.pass(20 * SENTENCE_MS)
    const cutPower = flush(phone)
    await phone.pass(55_000)
    if (isStopped) await phone.account.recorder.stop()
    await cutPower({ keepsSize })

    const texts = (await segmentsOnPhone(phone, noteId)).map(({ text }) => text)
    expect(texts).toEqual(Array.from({ length: 20 }, (_, n) => cannedSentence(n)))
    const { state, durationMs } = phone.account.notes.get(noteId)
    expect(state).toBe('stopped')
    expect(await playedMs(phone, noteId)).toBeCloseTo(durationMs, -3)
    if (!keepsSize) expect(await minutesLeft(account)).toBe(29)
  })

  test('that takes one whole run holds up no later run', async () => {
    const phone = await phoneFor(server, await server.signUp(), platform)
    const { recorder } = phone.account
    phone.setAirplaneMode(true)
    const noteId = await phone.record()
    const cutPower = flush(phone)
    await phone.pass(SENTENCE_MS)
    await recorder.current.pause()
    await recorder.resume()
    await phone.pass(SENTENCE_MS)
    await cutPower()
    expect(await segmentsOnPhone(phone, noteId)).toMatchObject([{ text: cannedSentence(1) }])
  })

  test.each([false, true])(
    "leaves the server's copy of a chunk without a receipt (zeros: %s)",
    async (keepsSize) => {
      const account = await server.signUp()
      const phone = await phoneFor(server, account, platform)
      phone.link.blocksSockets = true
      phone.link.cutConnections()
      phone.link.faultOf = (request) => (request.includes('/chunks/') ? 'lost-reply' : undefined)
      const noteId = await phone.record()
      await phone.pass(SENTENCE_MS)
      const cutPower = flush(phone)
      await phone.pass(2 * SENTENCE_MS)
      await phone.account.recorder.current.pause()
      await phone.until(async () => (await account.get(`/notes/${noteId}`)).body.audioMs > 0)
      await cutPower({ keepsSize })

      expect(await segmentsOnPhone(phone, noteId)).toHaveLength(3)
      expect(phone.account.outbox.entriesOf(noteId)).toEqual([])
      if (!keepsSize) expect(await playedMs(phone, noteId)).toBeCloseTo(3 * SENTENCE_MS, -3)
    }
  )
})

/** A short note that counts as so large a share of the cache. */
async function recordLargeNote(phone, share) {
  const { audioCache, database } = phone.account
  const noteId = await recordNote(phone)
  await database.write((transaction) =>
    audioCache.add(transaction, noteId, share * AUDIO_CACHE_BYTES)
  )
  return noteId
}

test('past its bound the oldest audio goes, unless it is unsent or playing, and still plays', async () => {
  const phone = await phoneFor(server, await server.signUp())
  const [playing, oldest] = [await recordLargeNote(phone, 0.3), await recordLargeNote(phone, 0.3)]
  const older = await recordLargeNote(phone, 0.3)
  await untilSettled(phone)
  const onDisk = (...noteIds) => noteIds.filter((noteId) => isOnDisk(phone, noteId))
  phone.account.audioCache.hold(playing)

  phone.setAirplaneMode(true)
  const unsent = await recordLargeNote(phone, 0.3)
  await expect.poll(() => onDisk(playing, oldest, older, unsent)).toEqual([playing, older, unsent])
  const newest = await recordLargeNote(phone, 0.6)
  await expect.poll(() => onDisk(playing, older, unsent, newest)).toEqual([playing, unsent, newest])

  phone.account.audioCache.hold(newest)
  phone.setAirplaneMode(false)
  await untilSettled(phone)
  await expect.poll(() => onDisk(playing, unsent, newest)).toEqual([playing, newest])
  expect(await playedMs(phone, unsent)).toBeCloseTo(SENTENCE_MS, -3)
})

test('recorded and downloaded audio make way before a full disk stops a recording', async () => {
  const account = await server.signUp()
  const [phone, other] = [await phoneFor(server, account), await phoneFor(server, account)]
  const downloaded = await recordNote(other)
  await untilSettled(other)
  await phone.until(() => phone.account.notes.get(downloaded)?.transcription === 'done')
  await playedMs(phone, downloaded)
  await recordNote(phone, SENTENCE_COUNT * SENTENCE_MS)
  await untilSettled(phone)

  const noteId = await phone.record()
  phone.disk.free = RESERVED_BYTES - 500_000
  await phone.pass(20_000)
  expect(viewOf(phone).phase).toBe('recording')
  expect(phone.disk.paths).toEqual([expect.stringContaining(noteId)])
})
