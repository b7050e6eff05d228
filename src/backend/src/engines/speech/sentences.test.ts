import { expect, test } from 'vitest'
import { Scripts } from './languages'
import { toSentences } from './sentences'

/** A word every 400 ms. A "|" is a pause of a second. */
function spoken(text) {
  let atMs = 0
  return text.split(' ').flatMap((word) => {
    const startMs = atMs
    atMs += word === '|' ? 1000 : 400
    return word === '|' ? [] : [{ text: ` ${word}`, startMs, endMs: atMs }]
  })
}

test.each([
  ['en', 'Is it "done?" Yes. Good.', ['Is it "done?"', 'Yes.', 'Good.']],
  ['en', 'Dr. J. Smith moved to the U.S. Navy in 2.5 days.', 1],
  ['en', 'Take vitamin C. | It helps. So do I. Really.', 4],
  ['en', 'Well... I think so.', 1],
  ['en', 'no punctuation | at all', 2],
  ['en', 'They tried, but... | My turn.', 2],
  ['en', 'Let me think | about that.', 1],
  ['de', 'Wir treffen uns am 3. Mai. Es sind 20. | Gut.', 3],
  ['hi', 'नमस्ते। आप कैसे हैं?', 2],
  ['ar', 'كيف حالك؟ بخير.', 2],
])('%s: %s', (lang, text, expected) => {
  const sentences = toSentences(spoken(text), lang).map((sentence) => sentence.text)
  expect(Array.isArray(expected) ? sentences : sentences.length).toEqual(expected)
})

test('a sentence that never ends is split at its pause', () => {
  const words = spoken(`${'word '.repeat(25)}| ${'word '.repeat(44)}end`)
  expect(toSentences(words, 'en').map(({ startMs }) => startMs)).toEqual([0, 11_000])
})

test.each([
  ['zh-Hans', '這個問題很难, 對嗎?', '这个问题很难，对吗？'],
  ['zh-Hant', '这个问题很難,有1,000个。', '這個問題很難，有1,000個。'],
  ['ja', '問題です。', '問題です。'],
])("%s comes in the user's script", async (lang, heard, written) => {
  expect(await new Scripts().settle([{ text: heard }], lang)).toEqual([{ text: written }])
})
