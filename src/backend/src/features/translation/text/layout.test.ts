import { expect, test } from 'vitest'
import { fromLines, toLines } from './layout'

const bracketed = (text, from = 'en', to = from) =>
  fromLines(
    toLines(text, from).map((line) => ({
      ...line,
      sentences: line.sentences.map((s) => `<${s}>`),
    })),
    to
  )

test.each([
  ['Hello. How are you?', '<Hello.> <How are you?>'],
  ['i missed the train. can you wait? thanks', '<i missed the train.> <can you wait?> <thanks>'],
  [
    'Dr. Lee paid 3.50 for apples, pears etc. today.',
    '<Dr. Lee paid 3.50 for apples, pears etc. today.>',
  ],
  ['Hi,\r\n\r\n  - milk\n  • eggs\n', '<Hi,>\n\n  - <milk>\n  • <eggs>\n'],
  ['1. Wash it.\n2. Dry it.', '1. <Wash it.>\n2. <Dry it.>'],
  ['🎉 We won 👍🏽🇪🇸', '🎉 <We won> 👍🏽🇪🇸'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
])('%j', (text, expected) => {
  expect(bracketed(text)).toBe(expected)
})

test('German dates and abbreviations end no sentence', () => {
  const text = '3. Mai passt, z. B. um ca. 8 Uhr.'
  expect(bracketed(text, 'de')).toBe(`<${text}>`)
})

test('spaces between sentences follow the target language', () => {
  expect(bracketed('你好。谢谢！', 'zh-Hans', 'en')).toBe('<你好。> <谢谢！>')
  expect(bracketed('Hello. Thanks!', 'en', 'ja')).toBe('<Hello.><Thanks!>')
})

test('text without any full stop is cut between words, and loses none', () => {
  const text = 'and so on '.repeat(500).trim()
  const [{ sentences }] = toLines(text, 'en')
  expect([sentences.length, sentences.join(' ')]).toEqual([9, text])
})
