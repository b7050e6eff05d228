import { expect, test } from 'vitest'
import { inspect, openPhone } from '../support/app'
import { WITHOUT_SPEECH } from '../support/notes'
import { isInView } from '../support/reading'
import { addNote, scriptOf } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

test('a search from Home finds notes as they arrive, works offline, opens its moment, and no longer finds what was cleared', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  await phone.button('Search notes').click()
  await inspect(phone, 'search-start')
  await phone.field('Search all notes').fill('cold')
  await phone.text('No note matches').waitFor()
  await addNote(server, account, scriptOf('lecture'), { title: 'Geography' })
  await addNote(server, account, scriptOf('recipe'), { title: 'Soup', docType: 'recipe' })
  await phone.button(/^Geography/).waitFor()
  await phone.button(/^Soup/).waitFor()
  await inspect(phone, 'search')

  await phone.set({ airplane: true })
  await phone.restart()
  await phone.button('Search notes').click()
  await phone.field('Search all notes').fill(' ÁQUIFER ')
  await phone.button(/^0:48 .*deep aquifer/).click()
  await phone.text('2 of 2').waitFor()
  const hit = phone.page.getByTestId('sounding').getByText(/deep aquifer/)
  await expect.poll(() => isInView(hit)).toBe(true)
  expect(await phone.role('slider', 'Position').getAttribute('aria-valuenow')).toBe('48000')
  await inspect(phone, 'find')

  await phone.field('Search this note').fill('evaporation')
  await phone.text('1 of 2').waitFor()
  await phone.button('Next match').click()
  await phone.text('2 of 2').waitFor()
  await expect.poll(() => isInView(phone.text(/^Evaporation is the process/))).toBe(true)

  await phone.button('Close search').click()
  await phone.button('More').click()
  await phone.button('Clear').click()
  await phone.text('Clear the text?').waitFor()
  await phone.button('Clear').click()
  await phone.text('The text was cleared').waitFor()
  await inspect(phone, 'raw-cleared')
  await phone.button('Back').click()
  await phone.text('No note matches').waitFor()
})
