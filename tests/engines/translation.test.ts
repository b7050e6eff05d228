import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createTranslationEngine } from '@hearleaf/backend/src/engines/translation/create-translation-engine'
import { TranslatorService } from '@hearleaf/backend/src/features/translation/translator.service'
import { listTexts, translatedBody } from '@hearleaf/contracts'
import { describe, expect, onTestFinished, test } from 'vitest'
import { WITHOUT_SPEECH } from '../support/notes'
import { serverForFile } from '../support/server'
import { noteToTranslate } from '../support/translation'

const log = createLog('silent')
const engineWith = (settings) =>
  createTranslationEngine(createEngineContext({ ...process.env, ...settings }, log))
const translation = engineWith({ TRANSLATION_MODEL: 'off' })
const server = await serverForFile({ engines: { ...WITHOUT_SPEECH.engines, translation } })

const PATIENTLY = { timeout: 500_000, interval: 500 }
const TURN = { urgency: 'turn', userId: 'reader' }

describe('the compact translator', () => {
  test.each([
    [
      'es',
      'en',
      'García llega en 3 días. La muestra pesa 20 µg.\nEl curso cuesta 450 euros.',
      'days',
    ],
    [
      'en',
      'de',
      'García arrives in 3 days. The sample weighs 20 µg.\nThe course costs 450 euros.',
      'Tagen',
    ],
    ['en', 'es', 'García arrives in 3 days. The dose is 20 µg.\nIt costs 450 euros.', 'días'],
  ])(
    'keeps numbers, a name, a unit and a line break from %s to %s',
    async (from, to, text, days) => {
      const result = await server.app.get(TranslatorService).translate({ text, from, to }, TURN)
      expect(result).toEqual({
        text: expect.stringMatching(new RegExp(`^García.* 3 ${days}.* 20 µg.*\n.* 450 `)),
        quality: 'basic',
        isWhole: true,
      })
    }
  )

  test('a German meeting has German notes, and a translation all in English with its names', async () => {
    const texts = [
      'Wir haben beschlossen, dass wir die alten Tische nicht verkaufen.',
      'Frau Koch schickt das Angebot bis Freitag an den Kunden.',
      'Özlem ruft morgen bei der Bank an.',
    ]
    const fields = { docType: 'meeting', sourceLang: 'de', translate: false }
    const note = await noteToTranslate(server, texts, fields)
    const body = await note.format()
    await note.translateInto('en')
    const { status, segments, document } = await note.settled(PATIENTLY)
    const shown = translatedBody(body, document)

    expect(status).toBe('done')
    expect(body.decisions[0].text).toMatch(/Tische nicht/)
    expect(shown.decisions[0].text).toMatch(/(not|n't) .*tables/)
    expect(shown.actions.map(({ owner, due }) => `${owner} ${due}`)).toEqual([
      expect.stringMatching(/Koch .*Friday/),
      'Özlem tomorrow',
    ])
    expect(segments.map(({ text }) => text).join(' ')).toMatch(/decided.* Koch .*Friday.* Özlem /)
    const everything = [...segments, ...listTexts(shown)].map(({ text }) => text).join(' ')
    expect(everything).not.toMatch(/\b(der|die|das|den|wir|nicht|bis|bei)\b/i)
  })

  test('a German recipe keeps its weights and its spoons in English', async () => {
    const texts = [
      'Wir brauchen 1,5 kg Mehl und 1.000 g Zucker.',
      'Dann 2 TL Salz und 3 EL Öl unterrühren.',
      'Den Teig 20 Minuten backen.',
    ]
    const fields = { docType: 'recipe', sourceLang: 'de', translate: false }
    const note = await noteToTranslate(server, texts, fields)
    const body = await note.format()
    await note.translateInto('en')
    const { segments, document } = await note.settled(PATIENTLY)
    const { ingredients, steps } = translatedBody(body, document)

    expect(ingredients.map(({ qty, item }) => `${qty} ${item}`.toLowerCase())).toEqual([
      '1.5 kg flour',
      '1000 g sugar',
      '2 teaspoons salt',
      '3 tablespoons oil',
    ])
    expect(segments[0].text).toMatch(/1\.5 kg.* flour.* 1000 g.* sugar/)
    expect(steps.map(({ text }) => text).join(' ')).toMatch(
      /2 teaspoons.* salt.* 3 tablespoons.* oil/
    )
  })
})

test.runIf(process.env.TEST_GGUF)(
  'a GGUF model translates what the compact one cannot',
  async () => {
    const full = engineWith({ TRANSLATION_MODEL: process.env.TEST_GGUF, COMPACT_TRANSLATOR: 'off' })
    onTestFinished(() => full.close())
    await full.prepare()

    const request = { text: 'Поезд отправляется через 25 минут.', from: 'ru', to: 'en' }
    const result = await new TranslatorService({ translation: full }, log).translate(request, TURN)
    expect(result).toMatchObject({
      text: expect.stringMatching(/train.* 25 minutes/),
      quality: 'full',
    })
  }
)
