import fc from 'fast-check'
import { expect, test } from 'vitest'
import { normalizing } from './fields'

test.each(['NFC', 'NFKC'])('any text that a person could type is normalised to %s', (form) => {
  const isSame = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(normalizing(form)(text.normalize('NFD'))).toBe(text.normalize(form))
  })
  fc.assert(isSame, { seed: 7, numRuns: 2000, examples: [['Tiệc 한국어 ᾯ கொ']] })
})

test('an endless run of accents is not sorted as a whole', () => {
  const run = `x${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`
  expect(normalizing('NFC')(run) === run).toBe(true)
})
