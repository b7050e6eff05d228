import { Engines } from '@hearleaf/backend/src/engines/engines'
import { expect, onTestFinished, test } from 'vitest'
import { inspect, openPhone, screenshot } from '../support/app'
import { serverForFile } from '../support/server'

const server = await serverForFile()

async function openSettings(account) {
  const phone = await openPhone(server, { account })
  await phone.button('Settings').click()
  await phone.role('heading', 'Settings').waitFor()
  return phone
}

const fontSizeOf = (words) => words.evaluate((node) => getComputedStyle(node).fontSize)

test('settings apply at once, and follow the account to another phone', async () => {
  const account = await server.signUp({ plan: 'plus' })
  const phone = await openSettings(account)
  await inspect(phone, 'settings')

  await phone.role('radio', /^Premium/).click()
  await phone.role('switch', /^Auto-read/).click()
  await phone.role('switch', 'High contrast').click()
  while (await phone.button('Larger text').isEnabled()) await phone.button('Larger text').click()
  expect(await fontSizeOf(phone.text('Text size'))).toBe('32px')
  await inspect(phone, 'settings-large')

  const chosen = { voicePref: 'premium', autoRead: true, highContrast: true, textScale: 2 }
  await expect.poll(async () => (await account.get('/me')).body).toMatchObject(chosen)
  const other = await openSettings(account)
  await other.button('Smaller text').click()
  await phone.text('175%').waitFor()
})

test('paid voices carry the plan badge, and lead to Plans and then to the set-up', async () => {
  const phone = await openSettings(await server.signUp())
  await phone.role('radio', /^Premium.*Plan$/).waitFor()
  await phone.button('Delete account').scrollIntoViewIfNeeded()
  await screenshot(phone.page, 'settings-account')
  await phone.role('radio', /^My Voice.*Plan$/).click()
  await phone.button('Choose Voice Pro').click()
  await phone.text('Voice Pro plan').waitFor()
  await phone.button('Back').click()
  expect(await phone.role('radio', /^Standard/).isChecked()).toBe(true)
  await phone.role('radio', /^My Voice/).click()
  await phone.role('heading', 'My Voice').waitFor()
})

test('without an engine, My Voice is unavailable and no plan advertises it', async () => {
  const { myVoice } = server.app.get(Engines)
  const { languages } = myVoice
  myVoice.languages = () => []
  onTestFinished(() => void (myVoice.languages = languages))

  const phone = await openSettings(await server.signUp())
  expect(await phone.role('radio', 'My Voice Not available').isDisabled()).toBe(true)
  await phone.button(/^Plan and usage/).click()
  await phone.button('Choose Voice Pro').waitFor()
  expect(await phone.text('My Voice').count()).toBe(0)
})
