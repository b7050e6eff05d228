import { expect, test } from 'vitest'
import { cannedSentence } from '../../dev/server/canned/speech'
import { createCannedTranslation } from '../../dev/server/canned/translation'
import { inspect, openPhone, screenshot } from '../support/app'
import { retryTranslation } from '../support/reading'
import { finalLines, say, startRecording } from '../support/recording'
import { serverForFile } from '../support/server'

const canned = createCannedTranslation()
const engine = { onCall: async () => {} }
const translate = (...args) => engine.onCall().then(() => canned.translate(...args))
const server = await serverForFile({ engines: { translation: { ...canned, translate } } })

test('live translation shows as pending, as unavailable with a retry, and as waiting', async () => {
  const account = await server.signUp({ nativeLang: 'es' })
  const phone = await openPhone(server, { account })
  const translated = (n) => finalLines(phone).filter({ hasText: `[de] ${cannedSentence(n)}` })
  await startRecording(phone, [0])
  await finalLines(phone).waitFor()

  let answer
  const answered = new Promise((resolve) => (answer = resolve))
  engine.onCall = () => answered
  await phone.role('switch', 'Live translation').click()
  await phone.role('dialog').locator('input').fill('german')
  await phone.text('Deutsch').click()
  await phone.text('Translating…').waitFor()
  answer()
  await translated(0).waitFor()

  engine.onCall = () => Promise.reject(new Error('The translator is down'))
  await say(phone, [1])
  await phone.text('Translation unavailable, retry').waitFor()
  await phone.text(cannedSentence(1)).waitFor()
  await inspect(phone, 'translation-unavailable')
  await retryTranslation(phone, () => (engine.onCall = async () => {}))
  await translated(1).waitFor()
  await phone.text('Translation unavailable, retry').waitFor({ state: 'hidden' })
  await screenshot(phone.page, 'translation-live')

  await phone.set({ airplane: true })
  await phone.role('switch', 'Live translation Waiting for connection').click()
  await expect.poll(() => translated(0).count()).toBe(0)
})
