import fc from 'fast-check'
import Fraction from 'fraction.js'
import { expect, test } from 'vitest'
import { readNumeral, writeFraction } from './numerals'
import { openQuestions } from './open-questions'
import { scaleRecipe, servingsOf } from './scale'

const DOUBLE = { from: 1, to: 2 }

function card({ ingredients = [], steps = [], lang = 'en', ...rest }) {
  const body = {
    kind: 'recipe',
    facts: [],
    tips: [],
    suggestions: [],
    questions: [],
    ingredients: ingredients.map(([qty, item], i) => ({ id: `i${i}`, sources: [0], qty, item })),
    steps: steps.map((text, i) => ({ id: `s${i}`, sources: [0], text })),
    ...rest,
  }
  return { body, lang }
}

test.each([
  ['⅓ cup', 3, '1 cup'],
  ['¾ cup', 2, '1½ cups'],
  ['2–3 cloves', 2, '4–6 cloves'],
  ['2 × 400 g tins', 2, '4 × 400 g tins'],
  ['2 × 400 g tins', 0.5, '1 × 400 g tin'],
  ['400 g tin', 2, '2 × 400 g tins'],
  ['1 can (400 g)', 2, '2 cans (400 g)'],
  ['1 cup (240 ml)', 2, '2 cups (480 ml)'],
  ['125 g', 0.5, '62.5 g'],
  ['a handful', 2, '2 handfuls'],
  ['pinch', 2, '2 pinches'],
  ['a big pinch', 3, '3 big pinches'],
  ['a cup and a half', 2, '3 cups'],
  ['1 1/2 tsp', 2, '3 tsp'],
  ['a little', 2, 'a little'],
])('%s times %d is %s', (qty, to, scaled) => {
  const body = scaleRecipe(card({ ingredients: [[qty, 'beans']] }), { from: 1, to })
  expect(body.ingredients[0].qty).toBe(scaled)
})

test.each([
  [
    'Add 1½ cups of flour and 1 egg, and bake at 180 degrees for 20 minutes.',
    'Add 3 cups of flour and 2 eggs, and bake at 180 degrees for 20 minutes.',
  ],
  ['Add 3 quinces and a pinch of salt.', 'Add 6 quinces and 2 pinches of salt.'],
  ['beat an egg with half a cup of milk', 'beat 2 eggs with 1 cup of milk'],
  ['Add 1 teaspoon each of salt and cumin.', 'Add 2 teaspoons each of salt and cumin.'],
  ['Beat in 3 eggs one at a time.', 'Beat in 6 eggs one at a time.'],
  ['Pour 200ml into a 2 litre pot at 180°C.', 'Pour 400 ml into a 2 litre pot at 180°C.'],
])('a doubled step: %s', (step, doubled) => {
  const ingredients = [
    ['3', 'quinces'],
    [undefined, 'salt'],
  ]
  expect(scaleRecipe(card({ ingredients, steps: [step] }), DOUBLE).steps[0].text).toBe(doubled)
})

test.each([
  'Bake at 350 for 1½ hours, or at gas mark 4.',
  'Line a 9 × 13 inch pan, a 23 cm tin or a 12 cup muffin tin.',
  'Cut the quinces into 4 pieces in a bowl, and fold 3 times.',
  'Put 1 teaspoon of filling on each wrapper.',
  'Add water, 1 tablespoon at a time.',
])('scaling leaves alone: %s', (step) => {
  const original = card({ ingredients: [['3', 'quinces']], steps: [step] })
  expect(scaleRecipe(original, DOUBLE).steps[0].text).toBe(step)
})

test('servings and counted foods follow the scale', () => {
  const facts = [
    { id: 'a', sources: [0], kind: 'serves', text: '4' },
    { id: 'b', sources: [0], kind: 'cook', text: '40 minutes' },
  ]
  const original = card({ facts, ingredients: [['1', 'large onion, chopped']] })
  const body = scaleRecipe(original, { from: servingsOf(original), to: 6 })
  expect(body.facts.map(({ text }) => text)).toEqual(['6', '40 minutes'])
  expect(body.ingredients[0]).toMatchObject({ qty: '1½', item: 'large onions, chopped' })
})

test.each([
  [
    'de',
    '1,25 kg Mehl und 1 TL Salz 20 Minuten kneten.',
    '2,5 kg Mehl und 2 TL Salz 20 Minuten kneten.',
  ],
  ['es', 'Añadir 2 latas de 400 g y cocer 2 horas.', 'Añadir 4 latas de 400 g y cocer 2 horas.'],
  [
    'fr',
    "Verser 1 cuillère à soupe d'huile, thermostat 6.",
    "Verser 2 cuillères à soupe d'huile, thermostat 6.",
  ],
])('a step in %s doubles', (lang, step, doubled) => {
  expect(scaleRecipe(card({ lang, steps: [step] }), DOUBLE).steps[0].text).toBe(doubled)
})

test.each([
  ['ru', 'Варите 20 минут 3 стакана риса.', 'Варите 20 минут 6 стакана риса.'],
  ['ja', '米3カップを20分煮る。', '米6カップを20分煮る。'],
])('a card translated into %s scales what its original scales', (lang, step, doubled) => {
  const original = card({ steps: ['Boil 3 cups of rice for 20 minutes.'] })
  expect(scaleRecipe(card({ lang, steps: [step] }), DOUBLE, original).steps[0].text).toBe(doubled)
})

test('any amount scales exactly, there and back, and the time and heat never move', () => {
  const whole = (max) => fc.integer({ min: 1, max })
  const amounts = fc.tuple(whole(40), fc.constantFrom(1, 2, 3, 4, 8))
  const scales = fc.record({ from: whole(12), to: whole(12) })
  const units = fc.constantFrom('tsp', 'tbsp', 'oz', 'kg')
  fc.assert(
    fc.property(amounts, units, scales, whole(240), ([n, d], unit, scale, minutes) => {
      const rest = ` ${unit} of rice for ${minutes} minutes at 180 degrees.`
      const amountOf = ({ steps: [{ text }] }) => {
        expect(text.endsWith(rest)).toBe(true)
        return readNumeral(text.slice('Bake '.length, -rest.length)).toFraction()
      }
      const amount = new Fraction(n, d)
      const body = scaleRecipe(card({ steps: [`Bake ${writeFraction(amount)}${rest}`] }), scale)
      const back = scaleRecipe({ body, lang: 'en' }, { from: scale.to, to: scale.from })
      expect(amountOf(body)).toBe(amount.mul(scale.to).div(scale.from).toFraction())
      expect(amountOf(back)).toBe(amount.toFraction())
    }),
    { seed: 14, numRuns: 500 }
  )
})

test('a question for the cook closes once an edit answers it', () => {
  const questions = [
    { id: 'q0', sources: [0], kind: 'amount', lineId: 'i0' },
    { id: 'q1', sources: [0], kind: 'amount', lineId: 'i1' },
    { id: 'q2', sources: [0], kind: 'oven_heat', lineId: 's0' },
  ]
  const ingredients = [
    [undefined, 'butter, soft'],
    [undefined, 'flour'],
  ]
  const { body } = card({ questions, ingredients, steps: ['Bake it.'] })
  expect(openQuestions(body)).toMatchObject([
    { kind: 'oven_heat', step: 1 },
    { kind: 'amounts', items: ['butter', 'flour'] },
  ])
  body.ingredients[0].qty = '100 g'
  body.steps[0].edited = true
  expect(openQuestions(body)).toMatchObject([{ kind: 'amounts', items: ['flour'], ids: ['q1'] }])
})
