import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { NotesService } from '@hearleaf/backend/src/features/notes/notes.service'
import { TranscriptService } from '@hearleaf/backend/src/features/transcript/transcript.service'
import { LANGUAGES, translatedBody } from '@hearleaf/contracts'
import { afterEach, beforeEach, describe, expect, test } from 'vitest'
import { createCannedTranslation } from '../../dev/server/canned/translation'
import { dictate, outcome, query, transcriptOf, WITHOUT_SPEECH } from '../support/notes'
import { serverForFile } from '../support/server'
import { noteToTranslate } from '../support/translation'

const marked = ({ text, to, quality }) => `[${to} ${quality}] ${text}`

/** What the translator offers, how it answers, and what it was asked. */
let engine = { qualities: [] }
beforeEach(() => void (engine = { qualities: ['full'], answer: marked, asked: [] }))
const translation = {
  ...createCannedTranslation(),
  pairs: () => engine.qualities.map((quality) => ({ from: LANGUAGES, to: LANGUAGES, quality })),
  async translate(request, demand) {
    engine.asked.push(request.text)
    return engine.answer(request, demand)
  },
}
const server = await serverForFile({ engines: { ...WITHOUT_SPEECH.engines, translation } })
afterEach(async () => {
  for (const note of await query(server, 'select user_id, id from notes')) {
    await server.app.get(NotesService).remove(note.user_id, note.id)
  }
})

const HEAT = 'Heat flows from hot to cold.'
const ICE = 'Ice melts in the sun.'
const recorded = (texts = [HEAT, ICE], fields = {}) =>
  noteToTranslate(server, texts, { targetLang: 'de', ...fields })
const textsOf = ({ segments }) => segments.map(({ text }) => text)
const translationsLeft = async ({ client }) =>
  (await client.get('/me/entitlement')).body.translationsLeft
const spend = ({ client }, amount) =>
  server.app.get(EntitlementsService).spend(client.user.id, 'translations', amount)

/** Makes the translator wait until the function that it gives is called. */
function holdEngine() {
  let release
  const released = new Promise((resolve) => (release = resolve))
  engine.answer = (request, { signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason))
      released.then(() => resolve(marked(request)))
    })
  return release
}

describe('while recording', () => {
  async function follow(note) {
    const socket = await note.client.openSocket()
    socket.send({ kind: 'follow', noteId: note.id })
    await expect.poll(() => transcriptOf(socket).note).toBeTruthy()
    return () => transcriptOf(socket)
  }

  test('final text shows at once, and its translation follows', async () => {
    const note = await recorded([], { isStopped: false })
    const seen = await follow(note)
    const release = holdEngine()
    await dictate(server, note, ['Um, heat flows from hot to cold.'])
    await dictate(server, note, [ICE])
    await expect.poll(() => seen().segments.map((line) => line.translated)).toEqual([null, null])

    release()
    await expect
      .poll(() => seen().segments.map((line) => line.translated))
      .toEqual([`[de full] ${HEAT}`, `[de full] ${ICE}`])
  })

  test('a draft is translated once its phrase ends, and only behind the toggle', async () => {
    const note = await recorded([], { isStopped: false, translate: false })
    const seen = await follow(note)
    const draft = async (startMs, text, ended) =>
      server.app
        .get(TranscriptService)
        .publishDraft(await note.read(), { startMs, endMs: startMs + 900, text }, { ended })
    await draft(0, ICE, true)
    await note.client.patch(note.path, { translate: true })
    await draft(1000, 'Heat flows', false)
    await draft(1000, HEAT, true)

    await expect
      .poll(() => seen().drafts.map((line) => line.translated))
      .toEqual([null, `[de full] ${HEAT}`])
    expect(engine.asked).toEqual([HEAT])
  })

  test('turned on late, it begins with what is being said', async () => {
    const note = await recorded([], { isStopped: false, translate: false, lengthMs: 90_000 })
    await dictate(server, note, ['First.', 'Second.', 'Third.', 'Fourth.'])
    await dictate(server, note, ['', 'Latest.'], 40_000)
    await note.translateInto('de')

    expect(textsOf(await note.settled())).toHaveLength(5)
    expect(engine.asked[0]).toBe('Latest.')
  })
})

test('a note that is created with two languages is translated unasked', async () => {
  const account = await server.signUp()
  const fields = { title: '', docType: 'lecture', sourceLang: 'es', targetLang: 'en' }
  const { body } = await account.put(`/notes/${crypto.randomUUID()}`, fields)
  expect(body.translate).toBe(true)
})

test('a reader gets only what changed since their version, and nobody else gets anything', async () => {
  const note = await recorded([HEAT], { isStopped: false })
  const { version } = await note.settled()
  await dictate(server, note, [ICE])
  await note.settled()
  const path = `${note.path}/translation`

  const news = await note.client.get(`${path}?since=${version}`)
  expect(news.body.segments).toEqual([{ index: 1, text: `[de full] ${ICE}` }])
  const other = await server.signUp()
  const calls = [
    other.get(path),
    other.get(`${path}/cost?lang=fr`),
    other.post(path, { lang: 'fr' }),
  ]
  expect((await Promise.all(calls)).map(outcome)).toEqual(Array(3).fill('404 not_found'))
})

describe('the document', () => {
  test('an edit is translated too, and no other line again', async () => {
    const note = await recorded([HEAT, ICE, 'Steam drives the old turbine.'], {
      docType: 'general',
    })
    const { points } = await note.format()
    await note.settled()
    engine.asked = []
    const edits = [{ kind: 'change', id: points[0].id, fields: { text: 'Warmth spreads.' } }]
    const { body: edited } = await note.client.post(`${note.path}/formatted/edits`, { edits })

    const shown = translatedBody(edited.body, (await note.settled()).document)
    expect(shown.points.map(({ text }) => text).slice(0, 2)).toEqual([
      '[de full] Warmth spreads.',
      `[de full] ${ICE}`,
    ])
    expect(engine.asked).toEqual(['Warmth spreads.'])
  })

  test('amounts go by table, and a spoon that the translator swaps is put back', async () => {
    const texts = [
      'Wir brauchen 1,5 kg Mehl, 2 TL Salz und 3 EL Zucker.',
      'Dann 2 TL Salz unterrühren.',
      'Den Teig kneten und backen.',
    ]
    const note = await recorded(texts, { sourceLang: 'de', docType: 'recipe', translate: false })
    const body = await note.format()
    engine.answer = () => 'Stir in 2 tablespoons of salt.'
    await note.translateInto('en')

    const { ingredients, steps } = translatedBody(body, (await note.settled()).document)
    expect(ingredients.map(({ qty }) => qty)).toEqual(['1.5 kg', '2 teaspoons', '3 tablespoons'])
    expect(steps[0].text).toBe('Stir in 2 teaspoons of salt.')
  })
})

describe('charges', () => {
  const LONG = Array.from({ length: 6 }, (_, n) => `Part ${n} ${'goes on '.repeat(110)}and ends.`)
  const costOf = async (note, lang) =>
    (await note.client.get(`${note.path}/translation/cost?lang=${lang}`)).body.translations

  test('the first language is free, the next costs by length, and going back is free', async () => {
    const note = await recorded(LONG)
    await note.settled()
    expect(await translationsLeft(note)).toBe(2000)
    expect([await costOf(note, 'fr'), await costOf(note, 'en')]).toEqual([2, 0])

    await Promise.all([note.translateInto('fr'), note.translateInto('fr')])
    expect(textsOf(await note.settled())[5]).toMatch(/^\[fr full] Part 5/)
    expect(await translationsLeft(note)).toBe(1998)

    await spend(note, 1998)
    engine.qualities = []
    expect(await costOf(note, 'de')).toBe(0)
    await note.translateInto('de')
    const back = await note.settled()
    expect([back.status, textsOf(back)[5]]).toEqual(['done', expect.stringMatching(/^\[de full]/)])
  })

  test('with none left, no way of asking gives a further language', async () => {
    const note = await recorded()
    await note.settled()
    await spend(note, 2000)
    engine.asked = []

    expect(outcome(await note.translateInto('fr'))).toBe('402 out_of_translations')
    await note.client.patch(note.path, { targetLang: 'fr' })
    expect((await note.settled()).status).toBe('failed')
    expect(engine.asked).toEqual([])
  })

  test('a failure costs nothing, and a retry finishes the note', async () => {
    const note = await recorded()
    await note.settled()
    engine.answer = () => Promise.reject(new Error('The translator is down'))
    await note.translateInto('fr')
    expect([(await note.settled()).status, await translationsLeft(note)]).toEqual(['failed', 2000])

    engine.answer = marked
    await note.translateInto('fr')
    expect(textsOf(await note.settled())).toEqual([`[fr full] ${HEAT}`, `[fr full] ${ICE}`])
    expect(await translationsLeft(note)).toBe(1999)
    expect(server.logLines.join()).not.toContain('Heat flows')
  })
})

test('a line that cannot be trusted stays untranslated, and holds up no other', async () => {
  engine.answer = (request) => (request.text === HEAT ? null : marked(request))
  const done = await (await recorded()).settled()
  expect([done.status, ...textsOf(done)]).toEqual(['done', null, `[de full] ${ICE}`])
})

describe('basic translations', () => {
  beforeEach(() => void (engine.qualities = ['basic']))

  async function restartWithFullTranslator() {
    await server.goAway()
    engine.qualities = ['full', 'basic']
    await server.comeBack()
  }

  test('are made again, free, once there is a better translator', async () => {
    const note = await recorded()
    await note.settled()
    await note.translateInto('fr')
    expect((await note.settled()).quality).toBe('basic')
    await spend(note, 1999)

    await restartWithFullTranslator()
    await expect.poll(async () => (await note.read()).translationQuality).toBe('full')
    expect(textsOf(await note.settled())).toEqual([`[fr full] ${HEAT}`, `[fr full] ${ICE}`])
  })

  test('are withdrawn from a note that turns medical, which waits for a better one', async () => {
    const note = await recorded([HEAT, ICE, 'Steam drives the old turbine.'], {
      docType: 'general',
    })
    await note.format()
    expect((await note.settled()).document).not.toEqual([])
    engine.asked = []
    await note.client.patch(note.path, { docType: 'medical' })

    const withdrawn = await note.settled()
    expect(withdrawn).toMatchObject({ status: 'unsupported', quality: null, document: [] })
    expect([textsOf(withdrawn), engine.asked]).toEqual([[null, null, null], []])
    expect(outcome(await note.translateInto('fr'))).toBe('422 pair_unsupported')

    await restartWithFullTranslator()
    await expect.poll(async () => (await note.settled()).status).toBe('done')
    expect(textsOf(await note.settled())[0]).toBe(`[de full] ${HEAT}`)
  })
})

test('Clear removes every language, and work under way brings nothing back', async () => {
  const note = await recorded()
  await note.settled()
  const release = holdEngine()
  engine.asked = []
  await note.translateInto('fr')
  await expect.poll(() => engine.asked).toHaveLength(2)
  await note.client.post(`${note.path}/clear`)
  release()

  expect(await note.settled()).toMatchObject({ status: 'done', segments: [] })
  expect(await query(server, 'select from translated_texts')).toEqual([])
  expect(await translationsLeft(note)).toBe(2000)
})

test('after a restart it carries on where it was', async () => {
  const texts = Array.from({ length: 10 }, (_, n) => `This is point ${n}.`)
  holdEngine()
  const held = engine.answer
  engine.answer = (request, demand) => (request.text === texts[9] ? held : marked)(request, demand)
  const note = await recorded(texts)
  await expect.poll(() => engine.asked).toContain(texts[9])

  await server.goAway()
  Object.assign(engine, { answer: marked, asked: [] })
  await server.comeBack()
  expect(textsOf(await note.settled())).toEqual(texts.map((text) => `[de full] ${text}`))
  expect(engine.asked).not.toContain(texts[0])
})
