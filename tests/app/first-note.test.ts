import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createSpeechEngine } from '@hearleaf/backend/src/engines/speech/create-speech-engine'
import { writeWav } from '@hearleaf/contracts'
import { expect, onTestFinished, test } from 'vitest'
import { bytesOf } from '../../dev/server/api-note'
import { joinPcm, pcmFrom, silence } from '../../dev/server/pcm'
import { openPhone, screenshot } from '../support/app'
import { finalLines, tapRecord } from '../support/recording'
import { serverForFile } from '../support/server'

const speech = createSpeechEngine(createEngineContext(process.env, createLog('silent')))
const server = await serverForFile({ engines: { speech } })

/** Chromium starts the file when the page asks for the microphone, a moment before it records. */
async function lectureAsWav() {
  const folder = await mkdtemp(path.join(tmpdir(), 'hearleaf-lecture-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  const lecture = await pcmFrom('-i', 'tests/fixtures/speech/lecture.opus')
  const file = path.join(folder, 'lecture.wav')
  await writeFile(file, writeWav(bytesOf(joinPcm([silence(1500), lecture]))))
  return file
}

test('check 1: 20 s of speech become a note with the words that were said, and audio that plays', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account, microphoneWav: await lectureAsWav() })
  await phone.text('No notes yet — tap Transcribe').waitFor()
  await phone.button('Transcribe').click()
  await tapRecord(phone)
  await phone.page
    .getByRole('timer')
    .filter({ hasText: /^0:(2[3-9]|[3-5]\d)$/ })
    .waitFor()
  await screenshot(phone.page, 'first-note-live')
  await phone.button('Stop').click()

  await phone.role('tab', 'Raw').click()
  await finalLines(phone)
    .filter({ hasText: /friday/i })
    .waitFor()
  const heard = (await finalLines(phone).allTextContents()).join(' ').toLowerCase()
  for (const words of ['good morning', 'photosynthesis', 'carbon dioxide', 'next chapter']) {
    expect(heard).toContain(words)
  }
  await phone.button('Play').click()
  await expect.poll(phone.playingMs).toBeGreaterThan(500)
  await screenshot(phone.page, 'first-note')

  await phone.button('Back').click()
  await phone.text(/^Lecture at /).waitFor()
})
