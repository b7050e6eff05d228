import { expect, test } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { devReceipt } from '../support/accounts'
import { outcome, query, secondServer } from '../support/notes'
import { entitlementOf, spendMinutes, standingOf } from '../support/plans'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const endPeriod = ({ user }, ago) =>
  query(server, 'update entitlements set period_end = now() - $2::interval where user_id = $1', [
    user.id,
    ago,
  ])

test('50 requests at once, on two servers, cannot overdraw an allowance', async () => {
  const account = await server.signUp({ plan: 'lite' })
  const phones = [account, new ApiClient((await secondServer(server)).url, account.token)]
  const speech = { voice: 'premium', lang: 'en', text: 'a'.repeat(490) }
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, n) => phones[n % 2].post('/voices/speech', speech))
  )
  expect(answers.map(outcome).sort()).toEqual([
    ...Array(40).fill('200'),
    ...Array(10).fill('402 out_of_voice'),
  ])
  expect((await entitlementOf(account)).premiumVoiceCharsLeft).toBe(20_000 - 40 * 490)
})

test('the monthly allowance is spent first and resets, without piling up, and packs last', async () => {
  const account = await server.signUp()
  await account.post('/me/purchases', devReceipt(account, 'pack.minutes'))
  await spendMinutes(server, account, 40)
  expect((await entitlementOf(account)).packs.listenMinutes).toBe(290)

  await endPeriod(account, '100 days')
  expect(await standingOf(account)).toBe('free 320')
  await spendMinutes(server, account, 5)
  expect(await standingOf(account)).toBe('free 315')
})

test('a plan that is not renewed ends by itself', async () => {
  const account = await server.signUp()
  await account.post('/me/purchases', devReceipt(account, 'plan.plus'))
  expect(await standingOf(account)).toBe('plus 1200')
  await endPeriod(account, '1 second')
  expect(await standingOf(account)).toBe('free 30')
})
