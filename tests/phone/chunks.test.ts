import { LIMITS, readWavHeader, SAMPLE_RATE, SAMPLES_PER_MS } from '@hearleaf/contracts'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { chunksOnServer, soundOnDisk } from '../../bench/simulation/audit'
import { cannedTone } from '../../dev/server/canned/speech'
import { joinPcm, silence } from '../../dev/server/pcm'
import { adtsFrames, decode, FRAME_MS, framesOf } from '../../dev/simulation/sound'
import {
  locateAudio,
  readAudioSpans,
} from '../../src/mobile/src/features/recording/capture/local-audio'
import { phoneFor, PLATFORMS, viewOf } from '../support/phone'
import { serverForFile } from '../support/server'

const server = await serverForFile()

function inTurn(values) {
  let next = 0
  return () => values[next++ % values.length]
}

const some = (min, max) => fc.array(fc.integer({ min, max }), { minLength: 3, maxLength: 8 })

test.each(PLATFORMS)(
  'on %s, the chunks joined are exactly the captured audio, wherever writes and reads fall',
  async (platform) => {
    const account = await server.signUp()
    const phone = await phoneFor(server, account, platform)
    const { recorder, outbox, editor } = phone.account
    const isCaptureKept = async (stepsMs, heldBack, readLengths) => {
      const nextLength = inTurn(readLengths)
      phone.audio.heldBack = inTurn(heldBack)
      phone.disk.readLength = (wanted) => Math.min(wanted, nextLength())
      const noteId = await phone.record()
      for (const ms of stepsMs) await phone.pass(ms, ms)
      await recorder.current.pause()
      await phone.until(() => !outbox.hasUploads())

      const chunks = await chunksOnServer(server, account.user.id, noteId)
      const audio = chunks.map((chunk) => chunk.subarray(readWavHeader(chunk)?.dataOffset ?? 0))
      expect(Buffer.concat(audio).equals(soundOnDisk(phone, noteId))).toBe(true)
      for (const full of audio.slice(0, -1)) {
        if (platform === 'ios') expect(full.length).toBe(30 * SAMPLE_RATE * 2)
        else expect(adtsFrames(full).length).toBe(469)
      }
      await editor.delete(noteId)
      await recorder.stop()
    }
    await fc.assert(
      fc.asyncProperty(some(300, 25_000), some(0, 700), some(500, 200_000), isCaptureKept),
      { seed: 30, numRuns: 10, examples: [[[30_016, 30_016, 300], [0], [1e6]]] }
    )
  }
)

test.each(PLATFORMS)(
  'on %s, a click at 89:00 of 180 chunks with 20 pauses is found within 250 ms',
  async (platform) => {
    const clickMs = 89 * 60_000
    const phone = await phoneFor(server, await server.signUp(), platform)
    const { recorder, outbox } = phone.account
    const clip = joinPcm([silence(5 * FRAME_MS), cannedTone(70, FRAME_MS), silence(5 * FRAME_MS)])
    const frames = framesOf(clip, phone.audio.format)
    phone.setAirplaneMode(true)
    const noteId = await phone.record()
    phone.audio.play((frame) => frames[frame - Math.round(clickMs / FRAME_MS) + 5] ?? frames[1])
    for (let run = 0; run < 20; run++) {
      await recorder.resume()
      await phone.pass(270_000, 30_000)
      await recorder.current.pause()
      await phone.pass(7000, 7000)
    }
    await recorder.stop()
    expect(outbox.entriesOf(noteId).filter((entry) => outbox.isUpload(entry)).length).toBe(180)

    const { span, fileMs } = locateAudio(await readAudioSpans(phone.account, noteId), clickMs)
    const clickSample = decode(phone.disk.contentOf(span.path)).findIndex((level) => level > 2000)
    expect(Math.abs(clickSample / SAMPLES_PER_MS - fileMs)).toBeLessThan(250)
    expect(phone.disk.paths).toHaveLength(20)
  }
)

test('a note stops cleanly within its 12 hours, and says so', async () => {
  const phone = await phoneFor(server, await server.signUp(), 'android')
  const quiet = framesOf(silence(1000), 'aac').at(-1)
  phone.setAirplaneMode(true)
  const noteId = await phone.record()
  phone.audio.play(() => quiet)
  phone.attend({ foreground: false })
  await phone.pass(LIMITS.noteMs + 60_000, 60_000)

  const note = phone.account.notes.get(noteId)
  expect(note).toMatchObject({ state: 'stopped', earlyEnd: 'too_long' })
  expect(LIMITS.noteMs - note.savedMs).toBeGreaterThanOrEqual(0)
  expect(LIMITS.noteMs - note.savedMs).toBeLessThan(1000)
  expect(viewOf(phone)).toBeNull()
  expect(phone.audio.isRecording).toBe(false)
  expect(phone.audio.reminder.title).toBe('Recording stopped at 12 hours')
})
