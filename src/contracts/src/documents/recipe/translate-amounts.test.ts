import { expect, test } from 'vitest'
import { mendAmounts, translateQty } from './translate-amounts'

test.each([
  ['1 TL', 'de', 'en', '1 teaspoon'],
  ['2 EL', 'de', 'en', '2 tablespoons'],
  ['1,5 kg', 'de', 'en', '1.5 kg'],
  ['1.000 g', 'de', 'en', '1000 g'],
  ['½ teaspoon', 'en', 'fr', '½ cuillère à café'],
  ['2–3 tablespoons', 'en', 'es', '2–3 cucharadas'],
  ['2 × 400 g tins', 'en', 'de', '2 × 400 g Dosen'],
  ['a handful', 'en', 'fr', '1 poignée'],
  ['250 g', 'en', 'ja', '250 g'],
  ['2 cups', 'en', 'ja', undefined],
  ['2 heaped teaspoons', 'en', 'de', undefined],
  ['a little', 'en', 'de', undefined],
])('%s from %s to %s is %s', (qty, from, to, translated) => {
  expect(translateQty(qty, { from, to })).toBe(translated)
})

test('a swapped spoon is put back, and fractions are written as on the card', () => {
  const mended = mendAmounts(
    'Add 1½ teaspoons of salt and 2 tablespoons of oil.',
    '1 1/2 Esslöffel Salz und zwei Esslöffel Öl hinzufügen.',
    { from: 'en', to: 'de' }
  )
  expect(mended).toBe('1½ TL Salz und 2 Esslöffel Öl hinzufügen.')
})

test('a translation that loses or changes a number is refused', () => {
  const direction = { from: 'en', to: 'fr' }
  expect(mendAmounts('Bake for 20 minutes.', 'Cuire au four.', direction)).toBeUndefined()
  expect(mendAmounts('Add ¾ cup.', 'Ajouter 3 tasses.', direction)).toBeUndefined()
})
