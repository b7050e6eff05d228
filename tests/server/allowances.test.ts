import { LIMITS } from '@hearleaf/contracts'
import { expect, test } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { ApiNote } from '../../dev/server/api-note'
import { devReceipt } from '../support/accounts'
import { answerTo } from '../support/every-route'
import { outcome, query, saying, secondServer, wavOf } from '../support/notes'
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

test('a full free account keeps its audio, and takes more after a Delete or with a plan', async () => {
  const account = await server.signUp()
  const [old, note, empty] = await Promise.all([1, 2, 3].map(() => ApiNote.create(account)))
  const nearlyFill = ({ id }) =>
    query(server, 'update notes set bytes_seen = $2 where id = $1', [id, LIMITS.freeAudioBytes - 1])
  const send = async (path) => outcome(await account.put(path, wavOf(saying(1))))

  await nearlyFill(old)
  await note.upload(saying(1))
  expect(await send(`${note.path}/chunks/1`)).toBe('402 storage_full')
  expect(await send(`${empty.path}/import`)).toBe('402 storage_full')
  const { events } = await answerTo(account, empty.liveFrame(0, saying(1)))
  expect(events).toContainEqual(expect.objectContaining({ code: 'storage_full' }))
  expect(await send(`${note.path}/chunks/0`)).toBe('200')
  expect((await account.get(`${note.path}/audio`)).status).toBe(200)

  await account.delete(old.path)
  expect(await send(`${note.path}/chunks/1`)).toBe('200')
  await nearlyFill(empty)
  await account.post('/me/purchases', devReceipt(account, 'plan.lite'))
  expect(await send(`${note.path}/chunks/2`)).toBe('200')
})
