import { describe, expect, test } from 'vitest'
import { toTranscript } from '../transcript'
import { checkLabel, checkLine, checkRewording } from './check'

const transcriptOf = (texts, lang = 'en') =>
  toTranscript({
    lang,
    segments: texts.map((text, index) => ({ index, text, startMs: 0, endMs: 0 })),
  })

function reworded(quote, text, lang) {
  const { sentences, lexicon } = transcriptOf([quote], lang)
  return checkRewording(text, { quote, sentences }, lexicon)
}

describe('a rewording', () => {
  test.each([
    ['Someone should really call the vendor.', 'Call the vendor.'],
    [
      "So we don't actually need twenty-five chairs for Friday.",
      'We do not need 25 chairs for Friday.',
    ],
    ["The roof, I mean, the roof doesn't leak.", "The roof doesn't leak."],
    ["There's Helix, which is like the largest channel.", 'Helix is the largest channel.'],
    ['Also wir brauchen zweihundertfünfzig Gramm Mehl.', 'Wir brauchen 250 Gramm Mehl.', 'de'],
    ['Man nimmt eintausend Gramm Zucker.', 'Man nimmt 1.000 g Zucker.', 'de'],
    ['Bon, on chauffe à quatre-vingt-dix degrés.', 'Chauffer à 90 degrés.', 'fr'],
  ])('passes when it says the same: %s', (quote, text, lang) => {
    expect(reworded(quote, text, lang)).toBe(true)
  })

  const vendor = 'Someone should call the vendor about the late delivery.'
  const oven = 'Bake the loaf for 20 minutes at 180 degrees.'
  test.each([
    ['a name at the start', vendor, 'Ana should call the vendor about the late delivery.'],
    ['a name that is also a verb', vendor, 'Mark will call the vendor about the late delivery.'],
    [
      'a name that is also a small word',
      vendor,
      'Will should call the vendor about the late delivery.',
    ],
    ['a name inside', vendor, 'Call the vendor about the late delivery with Ana.'],
    ['a day', vendor, 'Call the vendor about the late delivery tomorrow.'],
    ['a month', vendor, 'Call the vendor about the late delivery in May.'],
    ['a vague date', vendor, 'Call the vendor about the late delivery next week.'],
    ['a number', vendor, 'Call the vendor about the 3 late deliveries.'],
    ['an added negation', vendor, "Don't call the vendor about the late delivery."],
    ['a lost negation', 'We will not renew the lease.', 'We will renew the lease.'],
    [
      'a moved negation',
      'Metals conduct, but glass does not melt.',
      'Metals do not conduct, but glass does melt.',
    ],
    ['a lost name', 'The proof came from Noether in Göttingen.', 'The proof came from Göttingen.'],
    [
      'a lost condition',
      'If the lake freezes, the trout die.',
      'The lake freezes and the trout die.',
    ],
    ['a lost temperature', oven, 'Bake the loaf for 20 minutes.'],
    ['swapped figures', oven, 'Bake the loaf for 180 minutes at 20 degrees.'],
    [
      'another unit',
      'Stir two teaspoons of salt into the water.',
      'Stir two tablespoons of salt into the water.',
    ],
    ['a lost half', 'Pour half a cup of milk into the pan.', 'Pour a cup of milk into the pan.'],
    [
      'an opposite',
      'Heating the gas increases the pressure in the tank.',
      'Heating the gas decreases the pressure in the tank.',
    ],
    ['what nobody said', vendor, 'Approve the marketing budget.'],
    ['a loop', vendor, 'Call the vendor, call the vendor, call the vendor, call the vendor.'],
    ['another language', vendor, 'Llamar al proveedor.'],
    ['markup', vendor, '<line>Call the vendor about the late delivery.</line>'],
    [
      'a lost German negation',
      'Der Kunde kommt am Montag nicht.',
      'Der Kunde kommt am Montag.',
      'de',
    ],
    ['a lost Chinese negation', '孤立系统的熵不会减少。', '孤立系统的熵会减少。', 'zh-Hans'],
  ])('fails with %s', (_, quote, text, lang) => {
    expect(reworded(quote, text, lang)).toBe(false)
  })
})

describe('a line about a passage', () => {
  const { sentences, lexicon } = transcriptOf([
    'Ana is away until Friday.',
    'Someone should call the vendor about the late delivery.',
    'Do we move the launch to spring?',
    'No.',
    'The posters need a brighter colour.',
  ])

  test('gets the sources that support it', () => {
    expect(checkLine('Posters need a brighter colour.', sentences, lexicon).sources).toEqual([4])
  })

  test.each([
    'Ana will call the vendor about the late delivery.',
    'Call the vendor about the late delivery by Friday.',
    'Move the launch to spring.',
    'Hire two more designers.',
    'None',
  ])('is dropped where they do not: %s', (text) => {
    expect(checkLine(text, sentences, lexicon)).toBeUndefined()
  })

  test('a label may use only words that were said', () => {
    expect(checkLabel('Launch Posters', sentences, lexicon).text).toBe('Launch posters')
    expect(checkLabel('Marketing strategy', sentences, lexicon)).toBeUndefined()
  })

  test("becomes the speaker's own words in a language whose negations are unknown", () => {
    const finnish = transcriptOf(['Emme osta uutta konetta varastoon.'], 'fi')
    expect(
      checkLine('Osta uutta konetta varastoon.', finnish.sentences, finnish.lexicon).text
    ).toBe('Emme osta uutta konetta varastoon.')
  })
})
