import { expect } from 'vitest'
import { bodyOf } from '../../dev/server/api-note'
import { openPhone } from './app'
import { addNote } from './scripts'
import { outlastATap } from './talk'

/** A phone with a note of these sentences open. `formatted` has it formatted beforehand. */
export async function openNote(server, sentences, options) {
  const { plan = 'plus', formatted, device, ...fields } = options
  const account = await server.signUp({ plan })
  const note = await addNote(server, account, sentences, fields)
  if (formatted) await format(note)
  const phone = await openPhone(server, { account, ...device })
  await phone.text(fields.title).click()
  return { account, note, phone }
}

export const documentOf = async (note) => (await note.client.get(`${note.path}/formatted`)).body

export async function format(note) {
  await bodyOf(note.client.post(`${note.path}/format`))
  await expect.poll(() => documentOf(note)).toMatchObject({ status: 'done' })
}

export const positionOf = async (phone) =>
  Number(await phone.role('slider', 'Position').getAttribute('aria-valuenow'))

/** Presses until the line's menu opens. A list scrolls as its rows change, which ends a press. */
export async function longPress(phone, line) {
  const { mouse } = phone.page
  async function press() {
    await (await scrollTo(phone, line)).hover()
    await mouse.down()
    await outlastATap(phone.page)
    await mouse.move(0, 0)
    await mouse.up()
    return phone.button('Close').count()
  }
  await expect.poll(press).toBe(1)
}

/** Whether a row starts between the tabs and the player. Lists also draw some beyond them. */
export async function isInView(locator) {
  const tops = await locator.evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().top)
  )
  return tops.some((top) => top > 150 && top < 740)
}

/** Waits until the lists have stopped moving and measuring, and gives whether any can scroll on. */
export const untilStill = (page) =>
  page.evaluate(async () => {
    const scrollers = () =>
      [...document.querySelectorAll('#screen div[tabindex]:not([role])')].filter((scroller) =>
        scroller.checkVisibility({ visibilityProperty: true })
      )
    for (let stillFrames = 0, before; stillFrames < 4;) {
      await new Promise(requestAnimationFrame)
      const now = String(scrollers().map((list) => [list.scrollTop, list.scrollHeight]))
      stillFrames = now === before ? stillFrames + 1 : 0
      before = now
    }
    return scrollers().some((list) => list.scrollHeight - list.scrollTop - list.clientHeight > 1)
  })

/**
 * Lists draw only what is in view, so this scrolls down until the thing is there. It starts again
 * from the top at the end, since the thing may have arrived after its place was passed.
 */
export async function scrollTo({ page }, locator) {
  async function step() {
    const wasDrawn = await locator.evaluateAll(([first]) => {
      first?.scrollIntoViewIfNeeded()
      return Boolean(first)
    })
    const hasMore = await untilStill(page)
    if (await locator.count()) return wasDrawn
    await page.mouse.wheel(0, hasMore ? 250 : -100_000)
  }
  await page.mouse.move(180, 560)
  await expect.poll(step).toBe(true)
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

/** The server also tries again by itself, so the engine is mended only once the tap is on its way. */
export async function retryTranslation(phone, mendEngine) {
  await phone.page.route('**/translation', (route) => {
    if (route.request().method() === 'POST') mendEngine()
    return route.continue()
  })
  await phone.button('Try again').click()
}
