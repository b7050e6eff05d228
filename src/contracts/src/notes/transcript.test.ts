import { expect, test } from 'vitest'
import { applyNoteEvent, EMPTY_TRANSCRIPT, resumePointOf, shownTranslation } from './transcript'

const final = (index, fields = {}, revision = 0) => ({
  kind: 'segment',
  revision,
  segment: {
    kind: 'speech',
    final: true,
    index,
    startMs: index * 1000,
    endMs: index * 1000 + 900,
    text: `line ${index}`,
    ...fields,
  },
})
const draft = (startMs, text, revision = 0) => ({
  kind: 'segment',
  revision,
  segment: { final: false, startMs, endMs: startMs + 950, text },
})
const progress = (note) => ({
  kind: 'progress',
  note: { revision: 0, transcription: 'pending', transcribedMs: 0, translationVersion: 0, ...note },
})
const after = (events, start = EMPTY_TRANSCRIPT) => events.reduce(applyNoteEvent, start)
const texts = ({ segments, drafts }) => [...segments, ...drafts].map(({ text }) => text)

test('a draft grows in place, and gives way to its final text', () => {
  const drafted = after([draft(0, 'li'), draft(1000, 'next'), draft(0, 'line')])
  expect(texts(drafted)).toEqual(['line', 'next'])
  expect(texts(after([final(0), draft(0, 'late')], drafted))).toEqual(['line 0', 'next'])
})

test("a draft's translation stays on screen until the final text has its own", () => {
  const translated = draft(0, 'line')
  translated.segment.translated = 'Zeile'
  const replaced = after([progress({ targetLang: 'de' }), translated, final(0), final(1)])
  expect(replaced.segments.map(shownTranslation)).toEqual(['Zeile', null])
  const settled = after([final(0, { translated: 'Zeile 0' })], replaced)
  expect(settled.segments.map(shownTranslation)).toEqual(['Zeile 0', null])
})

test('a draft goes when it is withdrawn, or when the cursor passes it without text', () => {
  expect(
    texts(
      after([
        draft(0, 'cough'),
        draft(2000, 'hm'),
        draft(2000, ''),
        progress({ transcribedMs: 1000 }),
      ])
    )
  ).toEqual([])
})

test('no draft stays where no final text will follow', () => {
  expect(texts(after([draft(0, 'unpaid'), progress({ transcription: 'out_of_minutes' })]))).toEqual(
    []
  )
})

test('a repeat doubles nothing, and a late translation touches only its row', () => {
  const before = after([final(0), final(1), final(2), final(2)])
  const { segments } = after([final(1, { translated: 'uno' })], before)
  expect(segments.map(({ translated }) => translated)).toEqual([undefined, 'uno', undefined])
  expect(segments[2]).toBe(before.segments[2])
})

test('a new revision voids older text, also text that arrives later', () => {
  const cleared = after([
    final(0),
    draft(1000, 'old'),
    progress({ revision: 1, translationVersion: 3 }),
    final(1),
    draft(5000, 'old'),
  ])
  expect(texts(cleared)).toEqual([])
  expect(resumePointOf(after([final(7, {}, 1)], cleared))).toEqual({
    revision: 1,
    after: 7,
    translationVersion: 3,
  })
})

test('only Delete takes the text away at the end', () => {
  const ending = (cause) => texts(after([final(0), { kind: 'ended', cause }]))
  expect(['stopped', 'unshared', 'deleted'].map(ending)).toEqual([['line 0'], ['line 0'], []])
})
