import { expect } from 'vitest'
import { bodyOf } from '../../dev/server/api-note'
import { expectAccessible, openPhone, screenshot } from './app'
import { addNote } from './scripts'

/** A phone with a note of these sentences open. `formatted` has it formatted beforehand. */
export async function openNote(server, sentences, options) {
  const { plan = 'plus', formatted, device, ...fields } = options
  const account = await server.signUp({ plan })
  const note = await addNote(server, account, sentences, fields)
  if (formatted) await bodyOf(account.post(`${note.path}/format`))
  const phone = await openPhone(server, { account, ...device })
  await phone.text(fields.title).click()
  return { account, note, phone }
}

export const documentOf = async (note) => (await note.client.get(`${note.path}/formatted`)).body

export const positionOf = async (phone) =>
  Number(await phone.role('slider', 'Position').getAttribute('aria-valuenow'))

/** Holds a finger on a line until its menu has opened. */
export async function longPress(phone, line) {
  await line.hover()
  await phone.page.mouse.down()
  await phone.button('Close').waitFor()
  await phone.page.mouse.up()
}

/** Whether a row starts between the tabs and the player. Lists also draw some beyond them. */
export async function isInView(locator) {
  const tops = await locator.evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().top)
  )
  return tops.some((top) => top > 150 && top < 740)
}

/** Lists draw only what is in view, so this scrolls down until the thing is there. */
export async function scrollTo(phone, locator) {
  await phone.page.mouse.move(180, 560)
  await expect
    .poll(async () => (await locator.count()) || phone.page.mouse.wheel(0, 250))
    .toBeTruthy()
  await locator.first().scrollIntoViewIfNeeded()
  return locator.first()
}

/** Does something that leads out of the app, and gives what came out. A file comes with its content. */
export async function outputOf(phone, kind, act) {
  const before = (await phone.outputs(kind)).length
  await act()
  await expect.poll(async () => (await phone.outputs(kind)).length).toBeGreaterThan(before)
  const output = (await phone.outputs(kind))[before]
  const read = (url) => fetch(url).then((file) => file.text())
  return { ...output, content: output.url && (await phone.page.evaluate(read, output.url)) }
}

export const share = (phone, choice) =>
  outputOf(phone, 'shared', async () => {
    await phone.button('Share').click()
    await phone.button(choice).click()
  })

export async function inspect(phone, name) {
  await screenshot(phone.page, name)
  await expectAccessible(phone.page)
}
