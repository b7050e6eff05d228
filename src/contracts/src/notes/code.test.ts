import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CODE_ALPHABET, normalizeCode } from './code'

const SEEDED = { seed: 7 }

test.each([
  'к7в2qа',
  'Ｋ７Ｂ２ＱＡ',
  'k٧b-۲qa',
  'K7B\u200b2QA\n',
  ' κ7β – 2qά',
  'k७b२qa',
  '\u202aK𝟕B𝟤QA\u202c',
])('%j is K7B2QA', (typed) => expect(normalizeCode(typed)).toBe('K7B2QA'))

test('look-alikes go by shape, not by sound', () => {
  expect(normalizeCode('внрсуз0١i')).toBe('BHPCY3OII')
})

test('any drawn code can be typed on a Cyrillic or a Greek keyboard, with any spacing', () => {
  const keyboards = [CODE_ALPHABET, 'авенкмртху2з456789', 'αβεηκμρτχυ23456789']
  const strokes = fc.array(
    fc.tuple(
      fc.nat(CODE_ALPHABET.length - 1),
      fc.constantFrom(...keyboards),
      fc.constantFrom('', ' ', '-', '\u00a0')
    )
  )
  fc.assert(
    fc.property(strokes, (keys) => {
      const typed = keys.map(([key, keyboard, space]) => keyboard[key] + space).join('')
      expect(normalizeCode(typed)).toBe(keys.map(([key]) => CODE_ALPHABET[key]).join(''))
    }),
    SEEDED
  )
})

test('no text leaves a space, or a digit outside 2 to 9', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
      expect(normalizeCode(typed).replace(/[2-9]/g, '')).not.toMatch(/[\s\p{Nd}]/u)
    }),
    { ...SEEDED, numRuns: 2000 }
  )
})
