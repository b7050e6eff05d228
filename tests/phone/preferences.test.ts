import { expect, onTestFinished, test } from 'vitest'
import { createMemoryStore } from '../../dev/simulation/memory-stores'
import { createCore } from '../../src/mobile/src/core/core'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const newDevice = (languages = ['en-GB']) => ({
  settings: createMemoryStore(),
  secrets: createMemoryStore(),
  network: { serverUrl: server.url, subscribe: () => {} },
  system: { languages: () => languages, onAttentionChange: () => {} },
})

async function launch(device, account) {
  const core = createCore(device)
  onTestFinished(() => core.session.signOut())
  await core.preferences.start()
  await core.session.restore()
  if (account) await core.session.signIn({ email: account.user.email, password: account.password })
  return core
}

const onServer = (account) => async () => (await account.get('/me')).body

test("a new phone starts in the device's languages", async () => {
  const { preferences } = await launch(newDevice(['ca-ES', 'es-ES']))
  expect(preferences.store.getState()).toMatchObject({ nativeLang: 'ca', uiLang: 'es' })
})

test("a change made offline survives a restart, and joins another phone's", async () => {
  const account = await server.signUp()
  const device = newDevice()
  const before = await launch(device, account)
  await server.goAway()
  before.preferences.change({ textScale: 1.5 })
  expect(before.preferences.store.getState().textScale).toBe(1.5)
  await expect.poll(() => before.connection.store.getState().online).toBe(false)

  await server.comeBack()
  await account.patch('/me', { highContrast: true })
  const { preferences } = await launch(device)
  expect(preferences.store.getState().textScale).toBe(1.5)
  const both = { textScale: 1.5, highContrast: true }
  await expect.poll(onServer(account)).toMatchObject(both)
  await expect.poll(() => preferences.store.getState()).toMatchObject(both)
})

test('quick changes never step back, and the last one stays', async () => {
  const account = await server.signUp()
  const { preferences, queryClient } = await launch(newDevice(), account)
  const seen = []
  preferences.store.subscribe(({ textScale }) => seen.push(textScale))
  const steps = [1.2, 1.4, 1.6, 1.8, 2]
  for (const textScale of steps) {
    preferences.change({ textScale })
    await new Promise(setImmediate)
  }
  await expect.poll(() => queryClient.isFetching()).toBe(0)
  expect(await onServer(account)()).toMatchObject({ textScale: 2 })
  expect(seen).toEqual(steps)
})

test("one account's client never carries the next one's", async () => {
  const [first, second] = [await server.signUp(), await server.signUp()]
  const { session } = await launch(newDevice(), first)
  const firstApi = session.apiFor(first.user.id)

  await session.signOut()
  await session.signIn({ email: second.user.email, password: second.password })
  await expect(firstApi.get('/me')).rejects.toMatchObject({ code: 'unauthorized' })
  expect(session.store.getState().kind).toBe('signedIn')
})
