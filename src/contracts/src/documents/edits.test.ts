import { expect, test } from 'vitest'
import { ZodError } from 'zod'
import { applyEdits } from './edits'
import { listTexts, mapTexts } from './texts'

const line = (id, text, source = 1) => ({ id, sources: [source], text })
const minutes = {
  kind: 'meeting',
  summary: [],
  decisions: [line('d1', 'Ship on Monday', 2), line('d2', 'Keep the price', 9)],
  actions: [{ id: 'a1', sources: [4], task: 'Tell sales', owner: 'Ana', due: 'by Friday' }],
  followUps: [],
  suggestions: [{ ...line('s1', 'Drop the manual', 5), list: 'decisions' }],
}
const notes = {
  kind: 'lecture',
  title: 'Heat',
  summary: [],
  sections: [
    { id: 'one', heading: 'Flow', startIndex: 0, points: [line('p1', 'Heat flows downhill')] },
    { id: 'two', heading: 'Work', startIndex: 7, points: [] },
  ],
  terms: [],
  hints: [],
}

test('a change marks its line, empties a field with null, and leaves the other lines alone', () => {
  const edited = applyEdits(minutes, [
    { kind: 'change', id: 'a1', fields: { task: ' Call sales ', owner: null, id: 'x' } },
  ])
  expect(edited.actions).toEqual([
    { id: 'a1', sources: [4], task: 'Call sales', due: 'by Friday', edited: true },
  ])
  expect(edited.decisions).toBe(minutes.decisions)
})

test('a moved line takes the form of its new list', () => {
  const edited = applyEdits(minutes, [
    { kind: 'move', id: 'd1', list: 'actions', before: 'a1' },
    { kind: 'move', id: 'a1', list: 'followUps' },
  ])
  expect(edited.actions).toEqual([{ id: 'd1', sources: [2], task: 'Ship on Monday', edited: true }])
  expect(edited.followUps).toEqual([{ ...line('a1', 'Tell sales', 4), edited: true }])
})

test('a kept suggestion joins its list in the order of speech', () => {
  const edited = applyEdits(minutes, [{ kind: 'keep', id: 's1' }])
  expect(edited.decisions.map(({ id }) => id)).toEqual(['d1', 's1', 'd2'])
  expect(edited.suggestions).toEqual([])
})

test("a lecture's title, headings and points can be edited, and doing it twice changes nothing", () => {
  const edits = [
    { kind: 'change', fields: { title: 'Entropy', kind: 'recipe', sections: null } },
    { kind: 'change', id: 'one', fields: { heading: 'Direction' } },
    { kind: 'add', id: 'three', list: 'sections', fields: { heading: 'Mine' } },
    { kind: 'add', id: 'p2', list: 'three', fields: { text: 'Ask about this' } },
    { kind: 'move', id: 'p1', list: 'three', before: 'p2' },
    { kind: 'remove', id: 'two' },
  ]
  const edited = applyEdits(notes, edits)
  expect(listTexts(edited).map(({ text }) => text)).toEqual([
    'Entropy',
    'Direction',
    'Mine',
    'Heat flows downhill',
    'Ask about this',
  ])
  expect(applyEdits(edited, edits)).toEqual(edited)
})

test('an edit whose line or list is gone loses nothing', () => {
  const edits = [
    { kind: 'change', id: 'gone', fields: { text: 'x' } },
    { kind: 'move', id: 'p1', list: 'gone' },
    { kind: 'move', id: 'one', list: 'one' },
    { kind: 'add', id: 'p9', list: '__proto__', fields: { text: 'x' } },
  ]
  expect(applyEdits(notes, edits)).toEqual(notes)
})

test.each([
  { text: 7 },
  { text: null },
  { text: 'x'.repeat(2001) },
  { sources: [1, 2, 3, 4, 5, 6] },
])('a value that does not fit is refused (%#)', (fields) => {
  expect(() => applyEdits(notes, [{ kind: 'change', id: 'p1', fields }])).toThrow(ZodError)
})

test('mapping texts leaves owners and amounts as they are', () => {
  const shout = ({ text }) => text.toUpperCase()
  expect(mapTexts(minutes, shout).actions).toEqual([
    { id: 'a1', sources: [4], task: 'TELL SALES', owner: 'Ana', due: 'BY FRIDAY' },
  ])
  const card = {
    kind: 'recipe',
    ingredients: [{ id: 'i', sources: [0], qty: '2 cups', item: 'flour' }],
  }
  expect(mapTexts(card, shout).ingredients[0]).toMatchObject({ qty: '2 cups', item: 'FLOUR' })
})

test('each text leads to its moment', () => {
  expect(listTexts(notes).map(({ id, sources }) => [id, sources])).toEqual([
    [undefined, []],
    ['one', [0]],
    ['p1', [1]],
    ['two', [7]],
  ])
})
