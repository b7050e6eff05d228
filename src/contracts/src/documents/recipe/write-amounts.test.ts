import { describe, expect, test } from 'vitest'
import { writeAmounts } from './write-amounts'

const CASES = {
  en: [
    ['an eighth of a teaspoon', '⅛ teaspoon'],
    ['a third of a cup', '⅓ cup'],
    ['a third cup', '⅓ cup'],
    ['two thirds of a cup', '⅔ cup'],
    ['one and a half cups', '1½ cups'],
    ['two and three quarter cups', '2¾ cups'],
    ['three quarters of a cup', '¾ cup'],
    ['three-quarters of a cup', '¾ cup'],
    ['a cup and a half of milk', '1½ cups of milk'],
    ['an hour and a half', '1½ hours'],
    ['half an onion', '½ onion'],
    ['stir in half a cup', 'stir in ½ cup'],
    ['2 cups and a half teaspoon of salt', '2 cups and ½ teaspoon of salt'],
    ['1 1/2 tsp, 1-1/2 cups, 1 and 1/2 pounds', '1½ tsp, 1½ cups, 1½ pounds'],
    ['3/4 of a cup', '¾ cup'],
    ['one point five kilos', '1.5 kg'],
    ['two hundred and fifty grams', '250 g'],
    ['a hundred and eighty degrees', '180 degrees'],
    ['1,000g', '1000 g'],
    ['two to three cloves, two 400 gram tins', '2–3 cloves, 2 × 400 g tins'],
    ['two four hundred gram tins', '2 × 400 g tins'],
    ['two 14-ounce cans', '2 × 14 ounce cans'],
    ['two fifteen ounce cans', '2 × 15 ounce cans'],
    ['a 400g tin', '1 × 400 g tin'],
    ['1 (10 ounce) can', '1 × 10 ounce can'],
    ['at three fifty for fifteen twenty minutes', 'at 350 for 15–20 minutes'],
    ['at one eighty', 'at 180'],
    ['between 20 and 25 minutes', '20–25 minutes'],
    ['one or two eggs', '1–2 eggs'],
    ['a minute or two', '1–2 minutes'],
    ['another cup of flour', '1 more cup of flour'],
    ['point five litres or .5 kg', '0.5 litres or 0.5 kg'],
    ['one point two five kilos', '1.25 kg'],
    ['twelve hundred grams', '1200 g'],
    ['a quarter to a half cup', '¼–½ cup'],
    ['a scant half cup', '½ scant cup'],
    ['two 6 ounce salmon fillets', '2 × 6 ounce salmon fillets'],
    ['at this point two cups', 'at this point 2 cups'],
    ['a 9x13 pan', 'a 9 × 13 pan'],
  ],
  es: [
    ['doscientos cincuenta gramos', '250 g'],
    ['media taza y un cuarto de kilo', '½ taza y ¼ kg'],
    ['taza y media de leche', '1½ tazas de leche'],
    ['kilo y medio de patatas', '1½ kg de patatas'],
    ['dos o tres dientes', '2–3 dientes'],
    ['treinta y cinco minutos', '35 minutos'],
  ],
  fr: [
    ['cent quatre-vingts degrés', '180 degrés'],
    ['un demi-litre de lait', '½ litre de lait'],
    ["trois quarts d'heure", '¾ heure'],
    ['une heure et demie', '1½ heure'],
    ['une cuillère à soupe', '1 cuillère à soupe'],
    ['un kilo cinq de pommes', '1,5 kg de pommes'],
    ['1 000 grammes', '1000 g'],
  ],
  de: [
    ['1,5 kg und 1.000 g', '1,5 kg und 1000 g'],
    ['zweihundertfünfzig Gramm', '250 g'],
    ['zwei hundert fünfzig Gramm', '250 g'],
    ['anderthalb Tassen', '1½ Tassen'],
    ['einen halben TL und einen EL', '½ TL und 1 EL'],
    ['eine Dreiviertelstunde', '¾ Stunde'],
    ['ein Kilo zweihundert Mehl', '1,2 kg Mehl'],
    ['zwei 400-Gramm-Dosen', '2 × 400 g Dosen'],
    ['zwei bis drei Eier', '2–3 Eier'],
  ],
}

describe.each(Object.entries(CASES))('amounts in %s', (lang, cases) => {
  test.each(cases)('%s is written %s', (said, written) => {
    expect(writeAmounts(said, lang)).toBe(written)
    expect(writeAmounts(written, lang)).toBe(written)
  })
})

test.each([
  'salt to taste',
  'a handful of almonds',
  'cut it in half and add half the sugar',
  'add a third egg',
  'as thick as a pound coin',
  "it's even better",
  'this one goes in a bowl, one at a time',
  'turn it down from 200 to 180',
])('"%s" stays as it was said', (said) => {
  expect(writeAmounts(said, 'en')).toBe(said)
})
