import { expect, test } from 'vitest'
import { toWords } from './words'

/** Each piece is one token, heard 200 ms after the one before. */
function wordsOf(pieces) {
  const bytes = pieces.map((piece) => Buffer.from(piece))
  const frames = Int32Array.from({ length: 200 }, (_, i) => i)
  const tokens = pieces.map((_, id) => ({
    id,
    attention: Float32Array.from(frames, (frame) => Math.exp(-Math.abs(frame - 10 * id - 10))),
  }))
  const decode = (ids) => Buffer.concat(ids.map((id) => bytes[id])).toString()
  return toWords(tokens, frames, { decode })
}

test('a word spans the moments of its tokens, without its punctuation', () => {
  expect(wordsOf([' "', 'Photo', 'synthesis', '"', ' ?', ' Yes'])).toEqual([
    { text: ' "Photosynthesis" ?', startMs: 400, endMs: 600 },
    { text: ' Yes', startMs: 1200, endMs: 1200 },
  ])
})

test('a character that is split over tokens is whole, and a number can open a Japanese sentence', () => {
  const words = wordsOf(['です', '。', '1', [0xe5, 0x88], [0x86]])
  expect(words.map(({ text }) => text)).toEqual(['です。', '1', '分'])
})
