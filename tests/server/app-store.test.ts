import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { inScratchFolder } from '@hearleaf/backend/src/media/scratch-folder'
import { createStores } from '@hearleaf/backend/src/stores/create-stores'
import { expect, onTestFinished, test } from 'vitest'
import { ScratchServer } from '../../dev/server/scratch-server'
import { devReceipt } from '../support/accounts'
import { inDays, ownAppStore, transactionOf } from '../support/app-store'
import { outcome } from '../support/notes'
import { entitlementOf, spendMinutes, standingOf } from '../support/plans'
import { serverForFile } from '../support/server'

const apple = await ownAppStore()
const server = await serverForFile({
  adapters: { stores: { apple: apple.store } },
  environment: { STORE_TESTERS: 'qa@hearleaf.test, Review@Hearleaf.test' },
})

const present = async (account, transaction, signer = apple) =>
  outcome(await account.post('/me/purchases', await signer.receipt(transaction)))
const deliver = async (notification) =>
  outcome(await server.stranger.post('/stores/apple/notifications', notification))
const notify = async (...about) =>
  expect(await deliver(await apple.notification(...about))).toBe('204')

const nextPeriod = (transaction, fields) => ({
  ...transaction,
  transactionId: randomUUID(),
  purchaseDate: transaction.purchaseDate + 1000,
  expiresDate: transaction.expiresDate + 1000,
  ...fields,
})

async function subscriber(productId = 'plan.lite') {
  const account = await server.signUp()
  const first = transactionOf(account, productId)
  expect(await present(account, first)).toBe('200')
  await spendMinutes(server, account, 100)
  return { account, first }
}

test('a receipt starts its plan, whatever product the phone claims', async () => {
  const account = await server.signUp()
  const transaction = transactionOf(account, 'plan.plus')
  const receipt = { ...(await apple.receipt(transaction)), productId: 'plan.heavy' }
  expect((await account.post('/me/purchases', receipt)).body).toMatchObject({
    plan: 'plus',
    formatRunsLeft: 50,
    periodEnd: new Date(transaction.expiresDate).toISOString(),
    subscription: { store: 'apple', renewal: 'renews' },
  })
})

test('a sandbox purchase counts only for a tester whom the operator has named', async () => {
  const inSandbox = (buyer) => transactionOf(buyer, 'plan.plus', { environment: 'Sandbox' })
  const account = await server.signUp()
  expect(await present(account, inSandbox(account))).toBe('422 receipt_invalid')
  await notify('SUBSCRIBED', inSandbox(account))
  expect(await standingOf(account)).toBe('free 30')

  const reviewer = await server.signUp({ email: 'review@hearleaf.test' })
  await present(reviewer, inSandbox(reviewer))
  expect(await standingOf(reviewer)).toBe('plus 1200')
})

test('forged, expired, refunded and other people’s receipts change nothing', async () => {
  const account = await server.signUp()
  const before = await entitlementOf(account)
  const heavy = (fields) => transactionOf(account, 'plan.heavy', fields)

  expect(await present(account, heavy(), await ownAppStore())).toBe('422 receipt_invalid')
  expect(await present(account, heavy({ bundleId: 'another.app' }))).toBe('422 receipt_invalid')
  expect(await present(account, heavy({ environment: 'Xcode' }))).toBe('422 receipt_invalid')
  expect(await present(account, heavy({ expiresDate: inDays(-1) }))).toBe('410 receipt_expired')
  expect(await present(account, heavy({ revocationDate: inDays(0) }))).toBe('410 receipt_expired')
  const theirs = transactionOf(await server.signUp(), 'plan.heavy')
  expect(await present(account, theirs)).toBe('403 receipt_other_account')

  const receipt = await apple.receipt(heavy())
  const signature = (await apple.receipt(theirs)).proof.split('.')[2]
  const proof = receipt.proof.replace(/[^.]+$/, signature)
  expect((await account.post('/me/purchases', { ...receipt, proof })).status).toBe(422)
  expect(await entitlementOf(account)).toEqual(before)
})

test('a pack counts once, even if sent 20 times at once, and Restore never refills it', async () => {
  const account = await server.signUp()
  const pack = transactionOf(account, 'pack.minutes')
  const answers = await Promise.all(Array.from({ length: 20 }, () => present(account, pack)))
  expect(answers.sort()).toEqual(['200', ...Array(19).fill('409 receipt_used')])
  await spendMinutes(server, account, 130)
  await present(account, pack)
  await notify('ONE_TIME_CHARGE', pack)
  expect(await standingOf(account)).toBe('free 200')

  await account.delete('/me', { password: account.password })
  expect(await present(await server.signUp(), pack)).toBe('403 receipt_other_account')
  await notify('REFUND', { ...pack, revocationDate: Date.now() })
})

test('a refund takes back what is left of a pack, and the old receipt does not return it', async () => {
  const account = await server.signUp()
  const pack = transactionOf(account, 'pack.minutes')
  await present(account, pack)
  await spendMinutes(server, account, 40)
  await notify('REFUND', { ...pack, revocationDate: Date.now() })
  expect(await present(account, pack)).toBe('410 receipt_expired')
  expect(await standingOf(account)).toBe('free 0')
})

test('a renewal refills once, and a refund of the earlier month leaves it alone', async () => {
  const { account, first } = await subscriber()
  const renewal = await apple.notification('DID_RENEW', nextPeriod(first))
  await deliver(renewal)
  expect(await standingOf(account)).toBe('lite 300')
  await spendMinutes(server, account, 10)
  await deliver(renewal)
  await notify('REFUND', { ...first, revocationDate: Date.now() })
  expect(await standingOf(account)).toBe('lite 290')
})

test('a change of plan holds, in whatever order its payments are reported', async () => {
  const { account, first } = await subscriber()
  const up = nextPeriod(first, { productId: 'plan.plus' })
  await present(account, up)
  expect(await standingOf(account)).toBe('plus 1200')

  const higher = nextPeriod(up, { productId: 'plan.heavy' })
  await notify('DID_RENEW', nextPeriod(higher, { productId: 'plan.lite' }))
  await spendMinutes(server, account, 1)
  await present(account, higher)
  expect(await standingOf(account)).toBe('lite 299')
})

test('a cancelled plan runs to its end, and a late notification does not undo that', async () => {
  const { account, first } = await subscriber()
  const late = await apple.notification('SUBSCRIBED', first, { autoRenewStatus: 1 })
  await notify('DID_CHANGE_RENEWAL_STATUS', first, { autoRenewStatus: 0 })
  await deliver(late)
  await present(account, first)
  expect(await standingOf(account)).toBe('lite 200')
  expect((await entitlementOf(account)).subscription.renewal).toBe('ends')
})

test('grace keeps the plan after a failed payment, and its end leaves only the packs', async () => {
  const { account, first } = await subscriber()
  await present(account, transactionOf(account, 'pack.minutes', { quantity: 2 }))
  const lapsed = { ...first, expiresDate: inDays(-0.5) }
  const graceEnd = inDays(16)
  await notify('DID_FAIL_TO_RENEW', lapsed, { gracePeriodExpiresDate: graceEnd })
  expect(await entitlementOf(account)).toMatchObject({
    plan: 'lite',
    listenMinutesLeft: 800,
    periodEnd: new Date(graceEnd).toISOString(),
    subscription: { renewal: 'overdue' },
  })
  await notify('GRACE_PERIOD_EXPIRED', lapsed, { gracePeriodExpiresDate: inDays(-0.1) })
  expect(await standingOf(account)).toBe('free 630')
  expect(await entitlementOf(account)).not.toHaveProperty('subscription')
})

test('a refund ends a plan at once, and its reversal brings it back', async () => {
  const { account, first } = await subscriber()
  await notify('REFUND', { ...first, revocationDate: Date.now() })
  expect(await standingOf(account)).toBe('free 30')
  await notify('REFUND_REVERSED', first)
  expect((await entitlementOf(account)).plan).toBe('lite')
})

test('one subscription serves one account at a time', async () => {
  const [one, other] = [await server.signUp(), await server.signUp()]
  const redeemed = transactionOf(one, 'plan.lite', { appAccountToken: undefined })
  expect(await present(one, redeemed)).toBe('200')
  expect(await present(other, nextPeriod(redeemed))).toBe('403 receipt_other_account')

  await present(
    other,
    nextPeriod(redeemed, { productId: 'plan.plus', appAccountToken: other.user.id })
  )
  expect([await standingOf(one), await standingOf(other)]).toEqual(['free 30', 'plus 1200'])
})

test('a notification that Apple did not sign is refused', async () => {
  const account = await server.signUp()
  const forger = await ownAppStore()
  const forged = await forger.notification('SUBSCRIBED', transactionOf(account, 'plan.heavy'))
  expect(await deliver(forged)).toBe('422 receipt_invalid')
  expect(await deliver({})).toBe('422 receipt_invalid')
  await notify('TEST')
  expect(await standingOf(account)).toBe('free 30')
})

test('the production entry point’s stores refuse a dev receipt, set up or not', async () => {
  const production = await ScratchServer.start({ adapters: { stores: await createStores({}, '') } })
  onTestFinished(() => production.stop())
  const account = await production.signUp()
  const tryDevReceipt = async () =>
    outcome(await account.post('/me/purchases', devReceipt(account, 'plan.heavy')))
  expect((await account.get('/stores')).body).toEqual({ stores: [] })
  expect(await tryDevReceipt()).toBe('503 unavailable')

  const stores = await inScratchFolder(async (folder) => {
    const file = path.join(folder, 'root.cer')
    await writeFile(file, apple.rootCertificate)
    return createStores({ APPLE_APP_ID: '1234', APPLE_ROOT_CERTIFICATE: file }, '')
  })
  await production.goAway()
  await production.comeBack({ adapters: { stores } })
  expect((await account.get('/stores')).body).toEqual({ stores: ['apple'] })
  expect(await tryDevReceipt()).toBe('422 receipt_invalid')
  expect(await standingOf(account)).toBe('free 30')
})

test('half a store’s settings stop the start with what is missing', async () => {
  await expect(createStores({ APPLE_APP_ID: '1234' }, '')).rejects.toThrow(
    'APPLE_ROOT_CERTIFICATE: set it'
  )
})
