import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { inspect, openPhone } from '../support/app'
import { serverForFile } from '../support/server'

const server = await serverForFile()

test('a screen that fails to draw does not stop the recording', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  await phone.button('New recording').click()
  await phone.button('Record').click()
  await phone.page.getByRole('dialog').getByRole('button').last().click()
  await phone.button('Pause').waitFor()
  await phone.button('Back').click()

  const recorded = async () =>
    (await account.get('/sync')).body.notes.find(({ title }) => title === '')
  await expect.poll(recorded).toBeDefined()
  const mend = await phone.page.evaluateHandle(() => {
    const { toDateString } = Date.prototype
    Date.prototype.toDateString = () => {
      throw new Error('A planted fault')
    }
    return () => Object.assign(Date.prototype, { toDateString })
  })
  const dated = `/notes/${randomUUID()}`
  await account.put(dated, {
    title: 'Dated',
    docType: 'general',
    sourceLang: 'en',
    targetLang: 'en',
  })
  await account.post(`${dated}/stop`, { chunkCount: 0 })

  await phone.text('Something went wrong').waitFor()
  await phone.button('Stop').waitFor()
  await inspect(phone, 'error')
  const { audioMs } = await recorded()
  await expect.poll(async () => (await recorded()).audioMs).toBeGreaterThan(audioMs + 1000)
  expect(phone.page.complaints.splice(0).join()).toContain('A planted fault')

  await mend.evaluate((run) => void run())
  await phone.button('Back to the start').click()
  await phone.button('Back to the recording').click()
  await phone.button('Pause').waitFor()
  expect(await recorded()).toMatchObject({ state: 'recording' })
})
