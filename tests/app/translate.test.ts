import { expect, test } from 'vitest'
import { cannedSentence } from '../../dev/server/canned/speech'
import { inspect, openPhone, screenshot } from '../support/app'
import { say } from '../support/recording'
import { serverForFile } from '../support/server'
import { bubbles, holdAndSay, left, typeAndSend, watchedTranslator } from '../support/talk'

const translator = watchedTranslator()
const server = await serverForFile({ engines: { translation: translator } })

test('Translate counts, copies and swaps, and its history works offline', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  const input = phone.field('Text to translate')
  const result = phone.page.getByTestId('translation')
  await phone.button('Translate').click()
  await input.fill('😀'.repeat(5001))
  await phone.text('5,001 / 5,000 · Use at most 5,000 characters.').waitFor()
  expect(await phone.button('Translate').isDisabled()).toBe(true)

  translator.isDown = true
  await input.fill('Where is the station?\nIs it far?')
  await phone.button('Translate').click()
  await phone.text('Translation unavailable, retry').waitFor()
  await screenshot(phone.page, 'translate-failed')
  translator.isDown = false
  await phone.button('Try again').click()
  await phone.button('Copy').click()
  const output = '[es] Where is the station?\n[es] Is it far?'
  await expect.poll(() => phone.outputs('copied')).toMatchObject([{ text: output }])
  await inspect(phone, 'translate')
  await phone.button('Swap languages').click()
  await phone.button('Translate from: Español').waitFor()
  expect(await input.inputValue()).toBe(output)

  await phone.set({ airplane: true })
  await phone.restart()
  await phone.button('Translate').click()
  await phone.button(/^Where is the station/).click()
  expect(await result.innerText()).toBe(output)
  await phone.button('Clear history').click()
  await phone.button('Clear').click()
  await phone.text('No translations yet').waitFor()
  await phone.set({ airplane: false })
  await expect.poll(async () => (await account.get('/translations')).body.items).toEqual([])
  expect(await left(account, 'translations')).toBe(49)
})

test('Live Chat takes speech and typing on both sides, and survives a mode switch', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  const [mine, theirs] = [phone.role('group', 'You'), phone.role('group', 'Your partner')]
  await phone.button('Live Chat').click()
  await phone.role('switch', 'Speak replies').click()
  await screenshot(phone.page, 'chat-empty')

  await holdAndSay(phone, 'Hold to talk in English', [])
  await phone.text('Nothing was heard').waitFor()
  expect(await bubbles(mine).count()).toBe(0)

  await holdAndSay(phone, 'Hold to talk in English', [1])
  await theirs.getByText(`[es] ${cannedSentence(1)}`).waitFor()
  await expect
    .poll(() => phone.outputs('spoken'))
    .toMatchObject([{ text: `[es] ${cannedSentence(1)}`, detail: 'es' }])

  await say(phone, [2])
  await phone.button('Hold to talk in Español').click()
  await phone.heardAll()
  await screenshot(phone.page, 'chat-listening')
  await phone.button('Stop and send').press('Enter')
  await mine.getByText(`[en] ${cannedSentence(2)}`).waitFor()

  await phone.set({ microphoneDenied: true })
  await phone.button('Hold to talk in Español').click()
  await phone.button('Open settings').click()
  await expect.poll(() => phone.outputs('opened')).toHaveLength(1)
  translator.isDown = true
  await typeAndSend(phone, 'Type in Español', 'Muchas gracias.')
  const retry = mine.getByRole('button', { name: 'Translation unavailable, retry' })
  await retry.waitFor()
  await inspect(phone, 'chat-failed')
  translator.isDown = false
  await retry.click()
  await mine.getByText('[en] Muchas gracias.').waitFor()

  await phone.button('Back').click()
  await phone.button('Live Chat').click()
  await mine.getByText('[en] Muchas gracias.').waitFor()
  await screenshot(phone.page, 'chat')
  expect([await left(account, 'listenMinutes'), await left(account, 'translations')]).toEqual([
    29, 47,
  ])
  await phone.button('Clear the conversation').click()
  await phone.button('Clear').click()
  await expect.poll(() => bubbles(phone.page).count()).toBe(0)
})
