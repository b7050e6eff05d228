import { readWavHeader, SAMPLES_PER_MS } from '@hearleaf/contracts'
import { describe, expect, test } from 'vitest'
import { auditNote, segmentsOnPhone, untilSettled } from '../../bench/simulation/audit'
import { SENTENCE_MS } from '../../bench/simulation/lecture'
import { cannedPitch, cannedSentence } from '../../dev/server/canned/speech'
import { joinPcm, lengthMsOf } from '../../dev/server/pcm'
import { LECTURE } from '../../dev/simulation/simulated-phone'
import { decode } from '../../dev/simulation/sound'
import { readAudioSpans } from '../../src/mobile/src/features/recording/capture/local-audio'
import { phoneFor, PLATFORMS, viewOf } from '../support/phone'
import { serverForFile } from '../support/server'

const server = await serverForFile()

async function recording(platform) {
  const account = await server.signUp()
  const phone = await phoneFor(server, account, platform)
  return { account, phone, noteId: await phone.record() }
}

async function playFromPhone(phone, noteId) {
  const spans = await readAudioSpans(phone.account, noteId)
  return joinPcm(
    spans.map(({ path, fileStartMs, startMs, endMs }) =>
      decode(phone.disk.contentOf(path)).subarray(
        fileStartMs * SAMPLES_PER_MS,
        (fileStartMs + endMs - startMs) * SAMPLES_PER_MS
      )
    )
  )
}

/** Counts the waves in half a second. */
function pitchAt(pcm, ms) {
  const half = pcm.subarray(ms * SAMPLES_PER_MS, (ms + 500) * SAMPLES_PER_MS)
  const rises = half.filter((sample, n) => sample > 0 && half[n - 1] <= 0).length
  return Math.round(rises / 5) * 10
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('an app killed 95 s into a recording recovers a note that plays and is transcribed', async () => {
    const { account, phone, noteId } = await recording(platform)
    await phone.pass(95_000)
    phone.process.die()
    await phone.launch()
    await untilSettled(phone)

    expect(phone.account.notes.get(noteId)).toMatchObject({ state: 'stopped', earlyEnd: 'crash' })
    expect(lengthMsOf(await playFromPhone(phone, noteId))).toBeGreaterThan(94_800)
    await auditNote(server, account, phone, noteId)
  })

  test('a call between two tones leaves both tones and one gap marker', async () => {
    const { account, phone, noteId } = await recording(platform)
    await phone.pass(SENTENCE_MS)
    phone.audio.take('call')
    await phone.pass(42_000)
    expect(phone.account.notes.get(noteId).state).toBe('interrupted')
    phone.audio.giveBack()
    await phone.pass(SENTENCE_MS)
    expect(phone.account.notes.get(noteId).state).toBe('recording')
    await phone.account.recorder.stop()
    await untilSettled(phone)

    expect(await segmentsOnPhone(phone, noteId)).toMatchObject([
      { text: cannedSentence(0) },
      { kind: 'gap', cause: 'call', lengthMs: expect.closeTo(42_000, -3) },
      { text: cannedSentence(1) },
    ])
    const downloaded = decode((await account.get(`/notes/${noteId}/audio`)).body)
    for (const audio of [downloaded, await playFromPhone(phone, noteId)]) {
      expect([pitchAt(audio, 500), pitchAt(audio, 2800)]).toEqual([0, 1].map(cannedPitch))
      expect(lengthMsOf(audio)).toBeLessThan(2 * SENTENCE_MS + 500)
    }
  })

  test('an interruption whose end is never reported is shown, tells the user, and still ends', async () => {
    const { phone } = await recording(platform)
    await phone.pass(3000)
    phone.attend({ foreground: false })
    phone.audio.take('microphone')
    await phone.pass(250)
    expect(viewOf(phone).phase).toBe('interrupted')
    await phone.pass(600_000, 1000)
    expect(viewOf(phone).phase).toBe('interrupted')
    expect(phone.audio.reminder.title).toBe('Recording interrupted')
    expect(phone.disk.paths).toHaveLength(1)

    phone.audio.giveBack({ isReported: false })
    await phone.pass(3000)
    expect(viewOf(phone).phase).toBe('recording')
    expect(phone.audio.reminder).toBeNull()
  })

  test('a pause during a call is not undone when the call ends', async () => {
    const { phone, noteId } = await recording(platform)
    await phone.pass(SENTENCE_MS)
    phone.audio.take('call')
    await phone.pass(10_000)
    await phone.account.recorder.current.pause()
    phone.audio.giveBack()
    await phone.pass(60_000)
    expect(viewOf(phone).phase).toBe('paused')
    expect(phone.audio.isRecording).toBe(false)

    await phone.account.recorder.resume()
    await phone.pass(SENTENCE_MS)
    await phone.account.recorder.stop()
    await untilSettled(phone)
    const gaps = (await segmentsOnPhone(phone, noteId)).filter(({ kind }) => kind === 'gap')
    expect(gaps).toMatchObject([{ cause: 'call', lengthMs: expect.closeTo(10_000, -3) }])
  })

  test.each([
    ['slowly', 20.05 * 1024 ** 2],
    ['all at once', 1000],
  ])('a disk that fills %s ends the recording with everything kept', async (_, free) => {
    const { account, phone, noteId } = await recording(platform)
    await phone.pass(40_000)
    phone.disk.free = Math.round(free)
    await phone.pass(30_000)
    expect(phone.audio.isRecording).toBe(false)
    expect(viewOf(phone)?.isSaveFailing ?? true).toBe(true)

    phone.disk.free += 1024 ** 2
    await untilSettled(phone)
    expect(phone.account.notes.get(noteId).earlyEnd).toBe('disk_full')
    await auditNote(server, account, phone, noteId)
    expect(await phone.account.recorder.start(LECTURE)).toBe('disk_full')
    expect(phone.crashes.splice(0).filter(({ message }) => !/disk is full/.test(message))).toEqual(
      []
    )
  })
})

test('a WAV that a crash cut off gets its sizes, without which a player takes it for empty', async () => {
  const { phone } = await recording('ios')
  await phone.pass(3000)
  phone.process.die()
  await phone.launch()
  const file = phone.disk.contentOf(phone.disk.paths[0])
  const { dataOffset, declaredBytes } = readWavHeader(file)
  expect(file.length - dataOffset - declaredBytes).toBeLessThan(2)
})

test('a recorder that dies without a word is not shown as recording, and is started again', async () => {
  const { phone } = await recording('ios')
  expect(viewOf(phone).phase).toBe('waiting')
  await phone.pass(3000)
  phone.audio.take('microphone', { isReported: false })
  await phone.pass(2000)
  expect(viewOf(phone).phase).toBe('waiting')
  await phone.pass(20_000)
  expect(viewOf(phone).phase).toBe('interrupted')
  expect(phone.audio.refusedStarts).toBeGreaterThan(5)
  phone.audio.giveBack({ isReported: false })
  await phone.pass(3000)
  expect(viewOf(phone).phase).toBe('recording')
})

test('dictation keeps the microphone for as long as the keyboard is up', async () => {
  const { phone } = await recording('ios')
  await phone.pass(3000)
  phone.attend({ keyboard: true })
  phone.audio.take('dictation')
  await phone.pass(30_000)
  expect(phone.audio.refusedStarts).toBe(0)
  phone.audio.giveBack({ isReported: false })
  phone.attend({ keyboard: false })
  await phone.pass(1000)
  expect(viewOf(phone).phase).toBe('recording')
})

test('10 s of zeros bring a warning, which goes when sound is back', async () => {
  const { phone } = await recording('android')
  await phone.pass(3000)
  phone.audio.decibels = -160
  await phone.pass(10_000)
  expect(viewOf(phone)).toMatchObject({ phase: 'recording', hearsOnlySilence: true })
  phone.audio.decibels = -60
  await phone.pass(250)
  expect(viewOf(phone).hearsOnlySilence).toBe(false)
})

test('a stop that a full disk prevents does not outlive its account, and is made up for', async () => {
  const { account, phone, noteId } = await recording('ios')
  await phone.pass(3000)
  phone.disk.free = 0
  await phone.accounts.core.session.signOut()
  await phone.until(() => !phone.audio.isSessionOpen)
  phone.crashes.length = 0

  phone.disk.free = 1024 ** 3
  await phone.signIn(await server.signUp())
  await phone.record()
  await phone.pass(3000)
  expect(viewOf(phone).phase).toBe('recording')
  await phone.signIn(account)
  await phone.until(() => phone.account.notes.get(noteId).savedMs > 2900)
})

test('a start that is refused leaves no note, file or session behind', async () => {
  const phone = await phoneFor(server, await server.signUp())
  const { recorder, notes } = phone.account
  expect(await recorder.start({ ...LECTURE, docType: 'medical' })).toBe('consent_required')
  phone.audio.take('call')
  expect(await recorder.start(LECTURE)).toBe('microphone_busy')
  phone.audio.permission = 'denied'
  expect(await recorder.start(LECTURE)).toBe('denied')
  await untilSettled(phone)
  expect([notes.store.getState(), phone.disk.paths, phone.audio.runs]).toEqual([[], [], []])
  expect(phone.audio.isSessionOpen).toBe(false)
})

test('consent is stored before the microphone opens, and reaches the server with the marks', async () => {
  const account = await server.signUp()
  const phone = await phoneFor(server, account)
  const { recorder, notes } = phone.account
  const consent = { agreedAt: '2027-01-08T09:00:00.000Z', text: 'All present agreed to recording' }
  const wasRecording = []
  notes.store.subscribe(([note]) => note.consent && wasRecording.push(phone.audio.isRecording))
  const noteId = await phone.record({ docType: 'medical', consent })
  expect(wasRecording[0]).toBe(false)

  await phone.pass(4000)
  await Promise.all([recorder.mark('bookmark'), recorder.mark('action')])
  await recorder.stop()
  await untilSettled(phone)
  const atMs = expect.closeTo(4000, -3)
  expect((await account.get(`/notes/${noteId}`)).body).toMatchObject({
    consent,
    marks: [
      { kind: 'bookmark', atMs },
      { kind: 'action', atMs },
    ],
  })
})

test('the speaker has one user at a time, and none while the microphone opens', async () => {
  const phone = await phoneFor(server, await server.signUp())
  const stopped = []
  await phone.accounts.arbiter.take(() => stopped.push('player'))
  await phone.accounts.arbiter.take(() => stopped.push(`voice, ${phone.audio.runs.length} runs`))
  await Promise.all([phone.record(), phone.record()])
  expect(stopped).toEqual(['player', 'voice, 0 runs'])
  expect(phone.audio.runs).toHaveLength(1)
})
