import { expect, test } from 'vitest'
import { bestLines, foldLines, fromFirstMatch, splitByMatches } from './matches'
import { termsOf } from './terms'

const anywhere = (query) => termsOf(query, 'anywhere')

test.each([
  ['Le Cafe\u0301 de García', 'CAFÉ garcia', 'Le [Cafe\u0301] de [García]'],
  ['Die große Hauptstraße', 'strasse', 'Die große Haupt[straße]'],
  ['İstanbul’da ılık', 'istanbulda ILIK', '[İstanbul’da] [ılık]'],
  ['ΟΔΌΣ', 'οδος', '[ΟΔΌΣ]'],
  ['𠮷野家のｶﾞｽ', '𠮷野 がす', '[𠮷野]家の[ｶﾞｽ]'],
  ['かき と かぎ', 'かき', '[かき] と かぎ'],
  ['a.*b (c) $1', '.* (c', 'a.*b ([c]) $1'],
])('in %s, the query %s marks the words as they are written', (text, query, marked) => {
  const stretches = splitByMatches(text, anywhere(query))
  expect(stretches.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(marked)
})

test('the lines with the most words match, and none where a word is missing', () => {
  const lines = foldLines(['The second\ntry.', 'The second law.', 'On the exam.'])
  const found = ['second law', 'try exam', 'second helping', '?!'].map((query) =>
    bestLines(lines, anywhere(query))
  )
  expect(found).toEqual([[1], [0, 2], [], []])
})

test('a preview starts shortly before its match', () => {
  const terms = anywhere('entropy')
  expect(fromFirstMatch('We call it entropy.', terms)).toBe('We call it entropy.')
  expect(fromFirstMatch(`${'and so '.repeat(30)}entropy`, terms)).toMatch(/^…(and so ){5}entropy$/)
})
