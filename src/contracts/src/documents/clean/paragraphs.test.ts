import { expect, test } from 'vitest'
import { toCleanNotes } from './paragraphs'

const speech = (text, index, startMs = index * 4000) => ({
  kind: 'speech',
  index,
  text,
  startMs,
  endMs: startMs + 3800,
})

test('a paragraph ends where the topic changes', () => {
  const glaciers = Array.from(
    { length: 7 },
    (_, n) => `Glaciers carve valley number ${n} as their frozen weight slides downhill.`
  )
  const markets = Array.from(
    { length: 7 },
    (_, n) => `Prices in market number ${n} climb whenever demand outruns supply there.`
  )
  const blocks = toCleanNotes(
    [...glaciers, ...markets].map((text, index) => speech(text, index)),
    'en'
  )
  expect(blocks).toMatchObject([
    { text: glaciers.join(' '), startMs: 0, sources: [0, 1, 2, 3, 4, 5, 6] },
    { text: markets.join(' '), startMs: 28_000 },
  ])
})

test('a paragraph begins where the speaker turns to something new, and not at an afterthought', () => {
  const line = 'Glaciers carve their valleys as the frozen weight slides downhill.'
  const texts = [
    ...Array(7).fill(line),
    'Very slowly.',
    'All right, valleys.',
    ...Array(7).fill(line),
  ]
  const blocks = toCleanNotes(
    texts.map((text, index) => speech(text, index)),
    'en'
  )
  expect(blocks.map(({ sources }) => sources[0])).toEqual([0, 8])
})

test('a long pause ends a paragraph, and a gap keeps its place', () => {
  const gap = { kind: 'gap', index: 2, text: '', startMs: 24_000, endMs: 24_000, cause: 'call' }
  const segments = [
    speech('Um, hello.', 0),
    speech('We begin.', 1, 20_000),
    gap,
    speech('Uh.', 3, 24_000),
    speech('Sorry.', 4, 28_000),
  ]
  expect(toCleanNotes(segments, 'en').map(({ kind, text }) => text || kind)).toEqual([
    'Hello.',
    'We begin.',
    'gap',
    'Sorry.',
  ])
})
