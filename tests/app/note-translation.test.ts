import { LANGUAGES } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { createCannedTranslation } from '../../dev/server/canned/translation'
import { inspect } from '../support/app'
import { WITHOUT_SPEECH } from '../support/notes'
import { documentOf, openNote, retryTranslation } from '../support/reading'
import { scriptOf } from '../support/scripts'
import { serverForFile } from '../support/server'

const LECTURE = scriptOf('lecture').slice(0, 12)
const canned = createCannedTranslation()
let beforeTranslating = async () => {}

const server = await serverForFile({
  engines: {
    ...WITHOUT_SPEECH.engines,
    translation: {
      ...canned,
      pairs: () => [{ from: LANGUAGES, to: LANGUAGES, quality: 'basic' }],
      translate: (request, demand) =>
        beforeTranslating().then(() => canned.translate(request, demand)),
    },
  },
})

test('the original shows while a translation waits or fails, and stays one tap away', async () => {
  let fail
  const failing = new Promise((resolve) => (fail = resolve))
  beforeTranslating = () => failing.then(() => Promise.reject(new Error('The translator stopped')))
  const { account, note, phone } = await openNote(server, LECTURE, {
    title: 'The water cycle',
    targetLang: 'de',
    formatted: true,
  })
  await phone.role('tab', 'Translated').click()
  await inspect(phone, 'translation-offer')
  await phone.button('Translate to Deutsch').click()
  await phone.role('radio', 'Transcript').click()
  await phone.text('Translating 0%').waitFor()
  await phone.text(LECTURE[0]).waitFor()
  await inspect(phone, 'translation-pending')

  await phone.set({ airplane: true })
  await phone.text('Waiting for connection').waitFor()
  await phone.set({ airplane: false })
  fail()
  await phone.text('Translation unavailable, retry').waitFor()
  await inspect(phone, 'translation-failed')

  await retryTranslation(phone, () => (beforeTranslating = async () => {}))
  await phone.text('Basic translation').waitFor()
  await phone.text(`[de] ${LECTURE[1]}`).click()
  await phone.page.getByText(LECTURE[1], { exact: true }).waitFor()
  await phone.button('Pause').click()
  await inspect(phone, 'translation')

  await phone.role('radio', 'Notes').click()
  await phone.button('Translate to: Deutsch').click()
  await phone.field('Search languages').fill('french')
  await phone.role('radio', /^Français/).click()
  await phone.text('This uses 1 translation.').waitFor()
  await phone.button('Translate').click()
  const [{ text }] = (await documentOf(note)).body.summary
  await phone.text(/^\[fr\] /).waitFor()
  await phone.button('Show original').click()
  await phone.page.getByText(text, { exact: true }).first().waitFor()
  await inspect(phone, 'translation-notes')
  expect((await account.get('/me/entitlement')).body.translationsLeft).toBe(1999)
})
