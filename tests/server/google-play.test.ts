import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { devReceipt } from '../support/accounts'
import { inDays } from '../support/app-store'
import { mockGooglePlay } from '../support/google-play'
import { outcome } from '../support/notes'
import { entitlementOf, spendMinutes, standingOf } from '../support/plans'
import { serverForFile } from '../support/server'

const google = await mockGooglePlay()
const server = await serverForFile({ adapters: { stores: { google: google.store } } })

const present = async (account, productId, proof) =>
  outcome(await account.post('/me/purchases', { store: 'google', productId, proof }))

const period = (productId, days, fields) => ({
  productId,
  latestSuccessfulOrderId: `GPA.${randomUUID()}`,
  expiryTime: new Date(inDays(days)).toISOString(),
  autoRenewingPlan: { autoRenewEnabled: true },
  ...fields,
})

function subscriptionOf({ user }, fields) {
  const purchaseToken = randomUUID()
  const set = (state, ...lineItems) =>
    google.setSubscription(purchaseToken, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
      lineItems,
      ...fields,
    })
  async function announce(...standing) {
    set(...standing)
    const answer = await google.push(server, { subscriptionNotification: { purchaseToken } })
    expect(answer.status).toBe(204)
  }
  return { purchaseToken, set, announce }
}

const setPack = ({ user }, token, purchaseState, refundableQuantity = 2, fields = {}) =>
  google.setProduct(token, {
    ...fields,
    obfuscatedExternalAccountId: user.id,
    purchaseStateContext: { purchaseState },
    productLineItem: [
      { productId: 'pack.minutes', productOfferDetails: { quantity: 2, refundableQuantity } },
    ],
  })

test('a subscription is followed through renewal, grace, hold, recovery and its end', async () => {
  const account = await server.signUp()
  const renewal = async () => (await entitlementOf(account)).subscription.renewal
  const { purchaseToken, set, announce } = subscriptionOf(account)
  set('PENDING', { productId: 'plan.lite' })
  expect(await present(account, 'plan.lite', purchaseToken)).toBe('409 receipt_pending')
  expect(await standingOf(account)).toBe('free 30')

  set('ACTIVE', period('plan.lite', 30))
  expect(await present(account, 'plan.heavy', purchaseToken)).toBe('200')
  await spendMinutes(server, account, 100)
  expect(await present(account, 'plan.lite', purchaseToken)).toBe('409 receipt_used')
  expect(await standingOf(account)).toBe('lite 200')

  const second = period('plan.lite', 60)
  await announce('ACTIVE', second)
  await spendMinutes(server, account, 10)
  await announce('IN_GRACE_PERIOD', { ...second, expiryTime: new Date(inDays(67)) })
  expect([await standingOf(account), await renewal()]).toEqual(['lite 290', 'overdue'])
  await announce('ON_HOLD', second)
  expect(await standingOf(account)).toBe('free 30')

  const third = period('plan.lite', 90)
  await announce('ACTIVE', third)
  await announce('CANCELED', { ...third, autoRenewingPlan: {} })
  expect([await standingOf(account), await renewal()]).toEqual(['lite 300', 'ends'])
  set('EXPIRED', third)
  await google.push(server, { voidedPurchaseNotification: { purchaseToken, productType: 1 } })
  expect(await standingOf(account)).toBe('free 30')
  expect(await present(account, 'plan.lite', purchaseToken)).toBe('410 receipt_expired')
})

test('a smaller plan waits for the renewal, and the replaced token is worth nothing', async () => {
  const account = await server.signUp()
  const [old, heavy] = [subscriptionOf(account), period('plan.heavy', 30)]
  await old.announce('ACTIVE', heavy)
  await spendMinutes(server, account, 100)
  const next = subscriptionOf(account, { linkedPurchaseToken: old.purchaseToken })
  await next.announce('ACTIVE', { productId: 'plan.lite' }, heavy)
  expect(await standingOf(account)).toBe('heavy 5900')

  await next.announce('ACTIVE', heavy, period('plan.lite', 60))
  await present(account, 'plan.heavy', old.purchaseToken)
  expect(await standingOf(account)).toBe('lite 300')
  await old.announce('EXPIRED', heavy)
  expect(await standingOf(account)).toBe('lite 300')
})

test('a pack counts once it is paid, for its buyer, and as far as it is not refunded', async () => {
  const account = await server.signUp()
  const purchaseToken = randomUUID()
  setPack(account, purchaseToken, 'PENDING')
  expect(await present(account, 'pack.minutes', purchaseToken)).toBe('409 receipt_pending')
  expect(await standingOf(account)).toBe('free 30')

  setPack(account, purchaseToken, 'PURCHASED')
  const other = await server.signUp()
  expect(await present(other, 'pack.minutes', purchaseToken)).toBe('403 receipt_other_account')
  await google.push(server, { oneTimeProductNotification: { purchaseToken } })
  expect(await present(account, 'pack.minutes', purchaseToken)).toBe('409 receipt_used')
  expect(await standingOf(account)).toBe('free 630')

  const voided = { voidedPurchaseNotification: { purchaseToken, productType: 2 } }
  setPack(account, purchaseToken, 'PURCHASED', 1)
  await google.push(server, voided)
  expect(await standingOf(account)).toBe('free 330')
  setPack(account, purchaseToken, 'CANCELLED')
  await google.push(server, voided)
  expect(await standingOf(account)).toBe('free 30')
})

test("test purchases are worth nothing to an account that is no tester's", async () => {
  const account = await server.signUp()
  const { purchaseToken, announce } = subscriptionOf(account, { testPurchase: {} })
  await announce('ACTIVE', period('plan.lite', 30))
  expect(await present(account, 'plan.lite', purchaseToken)).toBe('422 receipt_invalid')
  setPack(account, purchaseToken, 'PURCHASED', 2, { testPurchaseContext: { fopType: 'TEST' } })
  expect(await present(account, 'pack.minutes', purchaseToken)).toBe('422 receipt_invalid')
  expect(await standingOf(account)).toBe('free 30')
})

test('a made-up token and a dev receipt are refused', async () => {
  const account = await server.signUp()
  const { proof } = devReceipt(account, 'plan.heavy')
  expect(await present(account, 'plan.heavy', proof)).toBe('422 receipt_invalid')
  expect(await present(account, 'pack.minutes', 'made up')).toBe('422 receipt_invalid')
})

test('only our own Pub/Sub subscription may push', async () => {
  const push = async (claims) =>
    (await google.push(server, { testNotification: {} }, claims)).status
  expect(await push()).toBe(204)
  expect(await push({ email: 'other@hearleaf.test' })).toBe(422)
  expect(await push({ aud: 'another server' })).toBe(422)
  expect((await server.stranger.post('/stores/google/notifications', {})).status).toBe(422)
})

test('when Google fails, the receipt is not called invalid and its token is not logged', async () => {
  const purchaseToken = randomUUID()
  google.setProduct(purchaseToken, { error: { code: 403, message: `No: ${purchaseToken}` } })
  expect(await present(await server.signUp(), 'pack.minutes', purchaseToken)).toBe('500 internal')
  expect(server.logLines.join()).toContain('Google Play could not be asked (403)')
  expect(server.logLines.join()).not.toContain(purchaseToken)
})
