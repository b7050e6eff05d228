import { expect, onTestFinished, test } from 'vitest'
import { ScratchServer } from '../../dev/server/scratch-server'
import { testStore } from '../../dev/server/test-store'
import { devReceipt } from '../support/accounts'
import { inspect, openPhone, screenshot } from '../support/app'
import { spendMinutes, standingOf } from '../support/plans'
import { serverForFile } from '../support/server'

const TERMS_URL = 'https://hearleaf.test/terms'
const PRIVACY_URL = 'https://hearleaf.test/privacy'

const server = await serverForFile({
  adapters: { stores: { apple: testStore, google: testStore } },
  environment: { TERMS_URL, PRIVACY_URL },
})

async function openPlans(account, on = server) {
  const phone = await openPhone(on, { account })
  await phone.button(/min left/).click()
  await phone.role('heading', 'Plans').waitFor()
  return phone
}

test('a plan and a pack are bought, and the plan badges go', async () => {
  const account = await server.signUp()
  await spendMinutes(server, account, 8)
  const phone = await openPlans(account)
  await phone.text('22 of 30 left').waitFor()
  expect(await phone.button(/Buy 20 AI formatting runs/).isDisabled()).toBe(true)
  await inspect(phone, 'plans-free')

  await phone.button('Choose Plus').click()
  await phone.text('You’re now on Plus').waitFor()
  await phone.button(/Buy 300 listen minutes/).click()
  await phone.text('Pack added').waitFor()
  await phone.button('Restore purchases').click()
  await phone.text('Your purchases are up to date').waitFor()
  await screenshot(phone.page, 'plans-packs')
  await phone.text('1,500 of 1,500 left').waitFor()
  await phone.text(/^Renews on/).waitFor()

  await phone.button('Manage subscription').click()
  expect(await phone.outputs('opened')).toMatchObject([{ detail: 'plan.plus' }])
  await screenshot(phone.page, 'plans-plus')
  await phone.button('Back').click()
  await phone.button('Broadcast').waitFor()
})

test('a cancelled, refused or pending purchase changes nothing until it is paid', async () => {
  const account = await server.signUp()
  const phone = await openPlans(account)
  await phone.set({ checkout: 'cancelled' })
  await phone.button('Choose Heavy').click()
  await phone.set({ checkout: 'refused' })
  await phone.button('Choose Plus').click()
  await phone.text('The store declined this purchase').waitFor()
  await screenshot(phone.page, 'plans-refused')
  await phone.button('OK').click()
  await phone.set({ checkout: 'pending' })
  await phone.button('Choose Lite').click()
  await phone.text('The store hasn’t completed it yet').waitFor()
  await phone.button('OK').click()
  await phone.button('Restore purchases').click()
  await phone.text('The store has nothing to restore').waitFor()
  expect(await standingOf(account)).toBe('free 30')

  await phone.set({ checkout: 'paid' })
  await phone.text('Lite plan').waitFor()
})

test('what was paid for without a connection arrives later, also after the app was killed', async () => {
  const account = await server.signUp()
  const phone = await openPlans(account)
  async function buyOffline() {
    await phone.button(/Buy 300 listen minutes/).waitFor()
    await phone.set({ airplane: true })
    await phone.button(/Buy 300 listen minutes/).click()
    await phone.text('You’ve paid').waitFor()
    await phone.button('OK').click()
  }
  await buyOffline()
  await phone.set({ airplane: false })
  await phone.text('330 of 330 left').waitFor()

  await buyOffline()
  await phone.restart()
  await phone.button(/min left/).click()
  await phone.button('Try again').waitFor()
  await screenshot(phone.page, 'plans-offline')
  await phone.set({ airplane: false })
  await phone.text('630 of 630 left').waitFor()
})

test('no second plan is sold beside one from the other store', async () => {
  const account = await server.signUp()
  await account.post('/me/purchases', { ...devReceipt(account, 'plan.lite'), store: 'google' })
  const phone = await openPlans(account)
  await phone.text('billed by Google Play').waitFor()
  expect(await phone.button('Choose Plus').isDisabled()).toBe(true)
})

test('the terms and the privacy policy open from Plans, and before signing up', async () => {
  async function follow({ page, role }, name) {
    await page.context().route('https://hearleaf.test/*', (route) => route.fulfill({ body: name }))
    const [popup] = await Promise.all([page.waitForEvent('popup'), role('link', name).click()])
    await popup.getByText(name).waitFor()
    return popup.url()
  }
  expect(await follow(await openPlans(await server.signUp()), 'Terms of Use')).toBe(TERMS_URL)
  expect(await follow(await openPhone(server), 'Privacy Policy')).toBe(PRIVACY_URL)
})

test('nothing is sold where the server cannot check receipts', async () => {
  const storeless = await ScratchServer.start({ adapters: { stores: {} } })
  onTestFinished(() => storeless.stop())
  const phone = await openPlans(await storeless.signUp(), storeless)
  await phone.text('Nothing is on sale right now').waitFor()
  expect(await phone.button(/Choose|Buy/).count()).toBe(0)
})
