import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createSpeechEngine } from '@hearleaf/backend/src/engines/speech/create-speech-engine'
import { expect, test } from 'vitest'
import { openPhone, screenshot } from '../support/app'
import { finalLines, tapRecord } from '../support/recording'
import { serverForFile } from '../support/server'

const speech = createSpeechEngine(createEngineContext(process.env, createLog('silent')))
const server = await serverForFile({ engines: { speech } })

test('check 1: 20 s of speech become a note with the words that were said, and audio that plays', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  await phone.hear('tests/fixtures/speech/lecture.opus', { speed: 2 })
  await phone.text('No notes yet — tap Transcribe').waitFor()
  await phone.button('Transcribe').click()
  await tapRecord(phone)
  await phone.heardAll()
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
