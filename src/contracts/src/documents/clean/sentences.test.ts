import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { LANGUAGES } from '../../languages'
import { toSentences } from './sentences'

const spoken = (texts) =>
  texts.map((text, index) => ({ index, text, startMs: index * 4000, endMs: (index + 1) * 4000 }))
const textsOf = (lang, ...texts) => toSentences(spoken(texts), lang).map(({ text }) => text)

describe('fillers and stutters', () => {
  test.each([
    ['en', 'Um, so the the cell, uh, divides.', 'So the cell divides.'],
    ['en', "It's, like, a, you know, membrane.", "It's a membrane."],
    ['en', 'I I think we can we can des- design it, um.', 'I think we can design it.'],
    ['en', 'No, um, the chicken, uh, stock and salt.', 'No, the chicken, stock and salt.'],
    ['de', 'Äh, wir messen im im Labor.', 'Wir messen im Labor.'],
    ['fr', 'Euh, le le noyau se divise.', 'Le noyau se divise.'],
    ['es', 'Eh, la la célula se divide.', 'La célula se divide.'],
    ['ru', 'Ну, ядро лежит в, э-э, клетке.', 'Ядро лежит в клетке.'],
    ['ja', 'えーと、細胞は、あのー、分裂します。', '細胞は、分裂します。'],
    ['zh-Hans', '呃，细胞会分裂。', '细胞会分裂。'],
  ])('go in %s: %s', (lang, said, clean) => {
    expect(textsOf(lang, said)).toEqual([clean])
  })

  test.each([
    ['en', 'No, no, no, it is very very small.'],
    ['en', 'He said that that drug had had no effect in the ER.'],
    ['en', 'Log in in the morning and take vitamin A a day later.'],
    ['en', 'Take the derivative of the derivative, a times a times a.'],
    ['en', 'The pore is 20 um wide and the battery holds 4 Ah.'],
    ['en', 'Do you know what I like?'],
    ['en', 'It takes, like, 10 minutes.'],
    ['en', 'mRNA is made first.'],
    ['en', 'Mm-hmm.'],
    ['de', 'Er kommt um acht mit der Frau, der der Hund gehört.'],
    ['de', 'Wir nehmen U- und S-Bahn.'],
    ['pt', 'Um átomo é um sistema.'],
    ['fr', 'Nous nous levons et vous vous couchez.'],
    ['id', 'Anak anak itu hati-hati.'],
    ['ja', 'あの人は先生です。'],
    ['zh-Hans', '呃逆是一种反射。'],
  ])('real words stay in %s: %s', (lang, said) => {
    expect(textsOf(lang, said)).toEqual([said])
  })
})

describe('sentence ends', () => {
  test('a sentence is joined over segments, and a segment is split into sentences', () => {
    const sentences = toSentences(
      spoken(['Heat flows from the', 'hot side. It never returns.']),
      'en'
    )
    expect(sentences).toMatchObject([
      { id: '0.0', text: 'Heat flows from the hot side.', sources: [0, 1], startMs: 0 },
      { id: '1.0', text: 'It never returns.', sources: [1], endMs: 8000 },
    ])
  })

  test('abbreviations, initials and ordinals end nothing', () => {
    expect(
      textsOf('en', 'Dr. J. Okoye used 2.5 g, e.g. of salt. We call it X. Then we stop.')
    ).toHaveLength(3)
    expect(textsOf('de', 'Wir starten am 3. März mit ca. 20 Leuten. Es sind 3. Gut.')).toHaveLength(
      3
    )
  })

  test("a recogniser's full stop in mid-sentence goes", () => {
    expect(textsOf('en', 'Pressure depends on the.', 'volume of the gas.')).toEqual([
      'Pressure depends on the volume of the gas.',
    ])
  })

  test('text without punctuation or capitals is cut at segment ends and openers', () => {
    const said = [
      "the cell needs energy okay so let's look at the",
      'membrane',
      'can you see it',
      'i can',
    ]
    expect(textsOf('en', ...said)).toEqual([
      'The cell needs energy.',
      "Okay so let's look at the membrane.",
      'Can you see it?',
      'I can.',
    ])
  })

  test('Chinese and Japanese segments are joined without spaces', () => {
    expect(textsOf('zh-Hans', '熵是系统', '无序的量度。它不会减少。')).toEqual([
      '熵是系统无序的量度。',
      '它不会减少。',
    ])
  })

  test('any text gives distinct ids and one to five sources', () => {
    const text = fc.oneof(fc.lorem({ maxCount: 30 }), fc.string({ unit: 'grapheme' }))
    fc.assert(
      fc.property(fc.array(text), fc.constantFrom('en', 'ja', ...LANGUAGES), (texts, lang) => {
        const sentences = toSentences(spoken(texts), lang)
        expect(new Set(sentences.map(({ id }) => id)).size).toBe(sentences.length)
        expect(sentences.filter(({ sources }) => sources.length < 1 || sources.length > 5)).toEqual(
          []
        )
      }),
      { seed: 1 }
    )
  })
})
