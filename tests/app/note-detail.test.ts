import { expect, test } from 'vitest'
import { buttonsCutOff, inspect, openPhone } from '../support/app'
import { WITHOUT_SPEECH } from '../support/notes'
import {
  isInView,
  openNote,
  outputOf,
  positionOf,
  scrollTo,
  share,
  untilStill,
} from '../support/reading'
import { addNote, scriptOf, SENTENCE_MS } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

const LECTURE = scriptOf('lecture')

test('the player seeks, skips and speeds up, and the text follows it until the reader scrolls', async () => {
  const { note, phone } = await openNote(server, LECTURE, {
    title: 'The water cycle',
    marks: [{ kind: 'bookmark', atMs: 20.5 * SENTENCE_MS }],
  })
  const sounding = phone.page.getByTestId('sounding')
  await phone.text(LECTURE[2]).click()
  await expect.poll(phone.playingMs).toBeGreaterThanOrEqual(2 * SENTENCE_MS)
  await phone.button('Pause').click()
  await expect.poll(phone.playingMs).toBeNull()
  await inspect(phone, 'raw')

  await phone.button('1 marked moment').click()
  await phone.button(`0:41 · Bookmark ${LECTURE[20]}`).click()
  await expect.poll(phone.playingMs).toBeGreaterThanOrEqual(20 * SENTENCE_MS)
  await expect.poll(() => isInView(sounding)).toBe(true)
  await phone.button('Pause').click()

  await phone.role('slider', 'Position').click()
  const middleMs = await positionOf(phone)
  expect(middleMs / (LECTURE.length * SENTENCE_MS)).toBeCloseTo(0.5, 1)
  await phone.button('Back 10 seconds').click()
  expect(await positionOf(phone)).toBe(middleMs - 10_000)
  const line = Math.floor((middleMs - 10_000 + 80) / SENTENCE_MS)
  await sounding.getByText(LECTURE[line]).waitFor()
  await phone.button('Options for this line').click()
  await phone.button('Add bookmark').click()
  await expect.poll(async () => (await note.read()).marks[1]?.atMs).toBe(line * SENTENCE_MS)

  await phone.button('Speed: 1×').click()
  await phone.role('radio', '0.75×').click()
  await phone.set({ airplane: true })
  await phone.button('Play').click()
  await phone.page.mouse.move(180, 400)
  await untilStill(phone.page)
  // The list ignores a turn of the wheel that it hears of only once the top has been reached.
  await phone.page.mouse.wheel(0, -60)
  await phone.button('Follow along').waitFor()
  await expect
    .poll(() => phone.page.mouse.wheel(0, -5000).then(() => isInView(phone.text(LECTURE[0]))))
    .toBe(true)
  const leftAtMs = await positionOf(phone)
  await expect.poll(phone.playingMs).toBeGreaterThan(leftAtMs + SENTENCE_MS)
  expect(await isInView(phone.text(LECTURE[0]))).toBe(true)
  await inspect(phone, 'raw-left')
  await phone.button('Follow along').click()
  await expect.poll(() => isInView(sounding)).toBe(true)

  await phone.button('Back').click()
  await expect.poll(phone.playingMs).toBeNull()
})

test('a note is renamed, exported whole, read aloud, and transcribed again at the cost shown', async () => {
  const { note, phone } = await openNote(server, LECTURE, { title: 'Untidy name' })
  await phone.text(LECTURE[0]).waitFor()
  await phone.button('More').click()
  await phone.button('Rename').click()
  await phone.field('Title').fill('Лекция 3/4: 熱力学')
  await phone.button('Save').click()
  await phone.role('heading', 'Лекция 3/4: 熱力学').waitFor()

  const subtitles = await share(phone, 'Share subtitles (SRT)')
  expect(subtitles.text).toBe('Лекция 3 4 熱力学.srt')
  expect(subtitles.content).toContain(`1\n00:00:00,000 --> 00:00:02,000\n${LECTURE[0]}\n`)
  expect(subtitles.content).toContain(`--> 00:01:04,000\n${LECTURE.at(-1)}\n`)
  const audio = await share(phone, 'Share the audio')
  expect([audio.text, audio.content.slice(4, 8)]).toEqual(['Лекция 3 4 熱力学.m4a', 'ftyp'])

  await phone.button('Read aloud').click()
  await expect.poll(async () => (await phone.outputs('spoken'))[1]?.text).toBe(LECTURE[1])
  await phone.button('Play').click()
  await phone.set({ noVoices: true })
  await phone.button('Read aloud').click()
  await phone.text('This phone has no voice for English.').waitFor()

  await phone.button('More').click()
  await phone.button('Transcribe again').click()
  await phone.field('Search languages').fill('russian')
  await phone.role('radio', /^Русский/).click()
  await phone.text(/uses 2 listen minutes/).waitFor()
  await phone.button('Transcribe').click()
  await phone.text('No text yet').waitFor()
  await inspect(phone, 'raw-waiting')
  await expect.poll(() => note.read()).toMatchObject({ sourceLang: 'ru', transcription: 'pending' })
})

test('Chinese and Japanese are joined without spaces, and Arabic runs from the right', async () => {
  const account = await server.signUp()
  const notes = {
    'zh-Hans': ['今天我们讲热力学。', '热量从高温流向低温。'],
    ja: ['今日は熱力学の話です。', '熱は高温から低温へ移ります。'],
    ar: ['DNA هو المادة الوراثية في الخلية.', 'يحمل التعليمات اللازمة للنمو.'],
  }
  for (const [sourceLang, sentences] of Object.entries(notes)) {
    await addNote(server, account, sentences, { sourceLang, title: `In ${sourceLang}` })
  }
  const phone = await openPhone(server, { account })
  for (const lang of ['zh-Hans', 'ja']) {
    await phone.text(`In ${lang}`).click()
    await phone.role('tab', 'Formatted').click()
    await phone.text(notes[lang].join('')).waitFor()
    await phone.button('Share').click()
    const copied = await outputOf(phone, 'copied', () => phone.button('Copy text').click())
    expect(copied.text).toContain(notes[lang].join(''))
    await phone.button('Back').click()
  }
  await phone.text('In ar').click()
  const line = phone.text(notes.ar[0])
  expect(await line.evaluate((node) => getComputedStyle(node).direction)).toBe('rtl')
  await inspect(phone, 'raw-arabic')
})

test.each(['meeting', 'recipe'])(
  'a %s fits a small dark screen at the largest text size',
  async (docType) => {
    const { account, phone } = await openNote(server, scriptOf(docType), {
      docType,
      title: 'A title that is far too long for one line of a small phone',
      formatted: true,
      device: { viewport: { width: 360, height: 740 }, colorScheme: 'dark' },
    })
    const tickBoxes = phone.page.getByRole('checkbox')
    await account.patch('/me', { uiLang: 'ar' })
    await phone.page.locator('[dir=rtl]').first().waitFor()
    await scrollTo(phone, tickBoxes)
    await inspect(phone, `${docType}-right-to-left`)

    await account.patch('/me', { uiLang: 'en', textScale: 2, highContrast: true })
    await expect.poll(async () => (await phone.text('Raw').boundingBox()).height).toBe(44)
    await scrollTo(phone, tickBoxes)
    await inspect(phone, `${docType}-large`)
    expect(await buttonsCutOff(phone)).toEqual([])
  }
)
