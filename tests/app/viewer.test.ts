import { gzipSync } from 'node:zlib'
import { TranscriptService } from '@hearleaf/backend/src/features/transcript/transcript.service'
import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { createCannedTranslation } from '../../dev/server/canned/translation'
import { silence } from '../../dev/server/pcm'
import { inspect, openPage, screenshot } from '../support/app'
import { dictate, signUpWithMinutes, WITHOUT_SPEECH } from '../support/notes'
import { serverForFile } from '../support/server'

const LAPTOP = { viewport: { width: 1440, height: 800 } }
const HEAT = 'Heat never flows on its own from a cold body to a hot one.'
const HEAT_IN_SPANISH = 'El calor nunca fluye por sí solo de un cuerpo frío a uno caliente.'
const TRANSLATIONS = {
  [HEAT]: HEAT_IN_SPANISH,
  'So how do we put a number on it?': 'Entonces, ¿cómo lo cuantificamos?',
  'DNA هو المادة الوراثية.': 'DNAは遺伝物質です。',
}

const translation = {
  ...createCannedTranslation(),
  pairs: () => [
    { from: ['ar'], to: ['ja'], quality: 'full' },
    { from: ['en'], to: ['es'], quality: 'basic' },
  ],
  translate: async ({ text }) => TRANSLATIONS[text] ?? null,
}
const server = await serverForFile({ engines: { ...WITHOUT_SPEECH.engines, translation } })
const account = await server.signUp({ plan: 'plus' })

const transcripts = () => server.app.get(TranscriptService)
const seeText = (page, text) => page.getByText(text).waitFor()
const seeStatus = (page, text) => page.getByRole('status').getByText(text).waitFor()
const button = (page, name) => page.getByRole('button', { name, exact: true })
const linesOn = (page) => page.locator('.original').allTextContents()

async function sharedNote(fields = {}, owner = account) {
  const note = await ApiNote.create(owner)
  await owner.patch(note.path, { title: 'Entropy and the second law', ...fields })
  await note.upload(silence(10_000))
  return { note, share: (await owner.post(`${note.path}/share`)).body }
}

async function openViewer(url, options = {}) {
  const page = await openPage({ ...LAPTOP, ...options })
  await page.goto(url)
  return page
}

const review = (page, name) => inspect({ page }, `viewer-${name}`)

async function copyFrom(page) {
  await button(page, 'Copy').click()
  await button(page, 'Copied').waitFor()
  return page.evaluate(() => navigator.clipboard.readText())
}

test('a lecture is followed from its start, through a call, to its end', async () => {
  const { note, share } = await sharedNote({ targetLang: 'es', translate: true })
  await dictate(server, note, [HEAT, ''], 5000)
  const page = await openViewer(share.url)
  await seeText(page, HEAT)
  await seeText(page, '[unclear]')

  await account.patch(note.path, { state: 'interrupted' })
  await seeStatus(page, 'Recording paused')
  await review(page, 'paused')
  await account.patch(note.path, { state: 'recording' })
  await note.upload(silence(10_000), { cause: 'call', lengthMs: 42_000 })
  await seeText(page, /Phone call · 42 sec.* not recorded/)

  await dictate(server, note, ['So how do we put a number on it?'], 4000)
  const draft = { startMs: 14_000, endMs: 16_000, text: 'We define a quantity cold and' }
  await transcripts().publishDraft(await note.read(), draft, { ended: false })
  for (const text of [HEAT_IN_SPANISH, 'Basic translation', draft.text]) await seeText(page, text)
  await seeStatus(page, 'Live')
  await review(page, 'live')

  await note.stop()
  await seeStatus(page, 'Session ended')
  await dictate(server, note, ['We define a quantity called entropy.'], 6000)
  await seeText(page, 'Copy the text if you want to keep it')
  expect(await linesOn(page)).toEqual([
    HEAT,
    'So how do we put a number on it?',
    'We define a quantity called entropy.',
  ])
  expect(await copyFrom(page)).toContain(`[0:00] ${HEAT}\n${HEAT_IN_SPANISH}\n\n[0:05] [unclear]`)
  await page.emulateMedia({ colorScheme: 'dark' })
  await review(page, 'ended-dark')

  await page.reload()
  await seeText(page, 'This link does not open')
  await review(page, 'refused')
})

test('the keyboard alone enters a code and sets the display, which is remembered', async () => {
  const { note, share } = await sharedNote()
  const page = await openViewer(server.url)
  await page.getByLabel('Code').waitFor()
  await page.keyboard.type('zzzz zzzz\n')
  await seeText(page, 'Code not found')
  await review(page, 'join')
  await page.keyboard.press('ControlOrMeta+A')
  await page.keyboard.type(`${share.code.toLowerCase()}\n`)
  await seeText(page, 'Text appears here as soon as someone speaks')
  await review(page, 'empty')

  await dictate(server, note, [HEAT])
  const look = () =>
    page
      .getByText(HEAT)
      .evaluate((line) => [getComputedStyle(line).fontSize, getComputedStyle(line).color])
  expect(await look()).toEqual(['28px', 'rgb(16, 26, 23)'])
  for (const key of ['Tab', 'Tab', 'Enter', 'Enter', 'Tab', 'Space']) await page.keyboard.press(key)
  await page.reload()
  expect(await look()).toEqual(['46px', 'rgb(0, 0, 0)'])
  await review(page, 'high-contrast')
})

test('a medical note carries its notice, and markup stays text', async () => {
  const consent = { agreedAt: new Date().toISOString(), text: 'All present agreed' }
  const title = '<b>Follow-up</b> with the cardiologist about the new dose'
  const { note, share } = await sharedNote({ docType: 'medical', consent, title })
  await dictate(server, note, ['<img src=x onerror=alert(1)> twice a day'])
  const page = await openViewer(share.url, { viewport: { width: 360, height: 740 } })
  const notice = 'DRAFT — clinician must verify; not medical advice'
  for (const text of [title, notice, '<img src=x']) await seeText(page, text)
  expect(await copyFrom(page)).toContain(`${title}\n\n${notice}\nThis is not a medical record.`)
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360)
  await review(page, 'medical-narrow')
})

/** Chromium has no voices here. Its English one stands for a voice that runs elsewhere. */
function addVoices() {
  window.spoken = []
  window.SpeechSynthesisUtterance = function (text) {
    this.text = text
  }
  speechSynthesis.getVoices = () => [
    { lang: 'en-US', localService: false },
    { lang: 'es-ES', localService: true },
  ]
  speechSynthesis.speak = ({ text, onend }) => onend(window.spoken.push(text))
}

test('the translation is read aloud as it comes, and only by a voice on the device', async () => {
  const { note, share } = await sharedNote({ targetLang: 'es' })
  await dictate(server, note, [HEAT])
  const page = await openViewer(share.url)
  const spoken = () => page.evaluate(() => window.spoken)
  await page.evaluate(addVoices)
  await button(page, 'Read aloud').click()
  await seeText(page, 'This device has no voice for English')

  await account.patch(note.path, { translate: true })
  await seeText(page, HEAT_IN_SPANISH)
  await button(page, 'Read aloud').click()
  await dictate(server, note, ['So how do we put a number on it?'])
  await expect.poll(spoken).toEqual([HEAT_IN_SPANISH, 'Entonces, ¿cómo lo cuantificamos?'])
  await review(page, 'reading')
})

test('Arabic that starts with a Latin word runs right to left, and Japanese gains no spaces', async () => {
  const { note, share } = await sharedNote({ sourceLang: 'ar', targetLang: 'ja', translate: true })
  await dictate(server, note, ['DNA هو المادة الوراثية.'])
  await expect.poll(async () => (await note.segments())[0].translated).toBeTruthy()
  const page = await openViewer(share.url)
  const [firstLetter, lastLetter] = await page
    .locator('.original')
    .evaluate(({ firstChild: text }) =>
      [0, text.length - 2].map((offset) => {
        const range = new Range()
        range.setStart(text, offset)
        range.setEnd(text, offset + 1)
        return range.getBoundingClientRect().left
      })
    )
  expect(firstLetter).toBeGreaterThan(lastLetter)
  expect(await copyFrom(page)).toMatch(/\nDNAは遺伝物質です。$/)
  await review(page, 'arabic')
})

test("with 5,000 segments, one more redraws no old row and keeps the reader's place", async () => {
  const { note, share } = await sharedNote()
  await dictate(
    server,
    note,
    Array.from({ length: 5000 }, (_, n) => `Sentence ${n}.`),
    1
  )
  const page = await openViewer(share.url)
  const scroller = page.locator('.scroller')
  const isAtEnd = () =>
    scroller.evaluate((list) => list.scrollHeight - list.scrollTop - list.clientHeight < 2)
  await expect.poll(() => page.locator('.original').count()).toBe(5000)
  await expect.poll(isAtEnd).toBe(true)
  await scroller.evaluate((list) => {
    list.scrollTop = 50_000
    window.changes = []
    const watcher = new MutationObserver((changes) => window.changes.push(...changes))
    watcher.observe(list, { subtree: true, childList: true, characterData: true, attributes: true })
  })
  const jump = page.locator('.jump')
  await jump.waitFor()

  await dictate(server, note, ['One more.'])
  await page.waitForFunction(() => window.changes.length > 0)
  expect(
    await page.evaluate(() => window.changes.map(({ addedNodes }) => addedNodes[0]?.textContent))
  ).toEqual(['0:05One more.'])
  expect(await scroller.evaluate((list) => list.scrollTop)).toBe(50_000)
  await screenshot(page, 'viewer-scrolled')

  await jump.click()
  await jump.waitFor({ state: 'detached' })
  await dictate(server, note, ['And another.'])
  await page.waitForFunction(() => window.changes.length > 1)
  await expect.poll(isAtEnd).toBe(true)
})

test('after the server was away, the page has no hole and no duplicate', async () => {
  const { note, share } = await sharedNote()
  await dictate(server, note, ['Before.'])
  const page = await openViewer(share.url)
  await seeText(page, 'Before.')
  await server.goAway()
  await server.comeBack({ ...WITHOUT_SPEECH, environment: { ROLE: 'worker' } })
  const segments = [{ kind: 'speech', startMs: 1000, endMs: 2000, text: 'Meanwhile.' }]
  await transcripts().commit(note.id, { revision: 0, fromMs: 1000, toMs: 2000, segments })
  await seeStatus(page, 'Waiting for connection')
  await review(page, 'reconnecting')

  await server.goAway()
  await server.comeBack()
  await seeText(page, 'Meanwhile.')
  await dictate(server, note, ['After.'])
  await expect.poll(() => linesOn(page)).toEqual(['Before.', 'Meanwhile.', 'After.'])
})

test('the page says why no text comes: no minutes, or a phone that is offline', async () => {
  const { note, share } = await sharedNote({}, await signUpWithMinutes(server, 0))
  const page = await openViewer(share.url)
  await seeText(page, 'listen minutes are used up')
  const phone = await note.client.openSocket()
  phone.send(note.liveFrame(160_000, silence(250)))
  await seeStatus(page, 'Phone offline')
  await review(page, 'offline')
})

test('Clear and Delete take the text off the page, and "Stop sharing" leaves it', async () => {
  const { note, share } = await sharedNote()
  await dictate(server, note, ['Cleared.'])
  const page = await openViewer(share.url)
  await seeText(page, 'Cleared.')
  await account.post(`${note.path}/clear`, { atMs: 1000 })
  await seeText(page, 'The text was cleared on the phone')
  await dictate(server, note, ['Kept.'])
  await seeText(page, 'Kept.')
  await account.delete(`${note.path}/share`)
  await seeStatus(page, 'Session ended')
  expect(await linesOn(page)).toEqual(['Kept.'])

  await page.goto((await account.post(`${note.path}/share`)).body.url)
  await seeStatus(page, 'Live')
  await account.delete(note.path)
  await seeText(page, 'The recording was deleted')
  expect(await linesOn(page)).toEqual([])
})

test('the page loads under 120 kB of gzipped JavaScript', async () => {
  const page = await openPage(LAPTOP)
  const scripts = []
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.body()))
  await page.goto(server.url)
  await seeText(page, 'Follow a recording')
  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(120_000)
})
