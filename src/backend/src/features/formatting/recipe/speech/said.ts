import { kitchenOf, type Lang } from '@hearleaf/contracts'
import type { RecipeLanguage } from '../languages/types'
import { type FoodPhrase, foodsIn, mayBeSame } from './foods'
import { quantitiesIn, type Quantity, valueOf } from './quantities'
import { is, skip, type Term } from './term'

/** A quantity where it was said, with the food that it measures. */
export type Said = { utterance: Term[]; quantity: Quantity; food?: FoodPhrase }

export const haveSameFood = (a: Said, b: Said): boolean =>
  a.food !== undefined && b.food !== undefined && mayBeSame(a.food, b.food)

export const haveSameValue = (a: Said, b: Said): boolean =>
  valueOf(a.quantity) === valueOf(b.quantity)

export function saidAt(utterance: Term[], quantity: Quantity, language: RecipeLanguage): Said {
  const foodAt = skip(utterance, quantity.end, 'of', 'size', 'state', 'determiner')
  const food = foodsIn(utterance, language).find(
    ({ start }) => start >= quantity.end && start <= foodAt
  )
  return { utterance, quantity, food }
}

/** Without the articles that count nothing. */
export const saidIn = (utterance: Term[], language: RecipeLanguage): Said[] =>
  quantitiesIn(utterance)
    .map((quantity) => saidAt(utterance, quantity, language))
    .filter(({ quantity, food }) => food || quantity.unit || is(quantity.terms[0], 'number'))

/** Changes the utterance in place. What `right` leaves unsaid, the number or the unit, stays. */
export function replaceQuantity(
  { utterance, quantity: wrong }: Said,
  right: Quantity,
  lang: Lang
): void {
  const [number, ...unit] = wrong.terms
  const isUnitOnly = is(right.terms[0], 'measure')
  const terms = isUnitOnly && number ? [number, ...right.terms] : [...right.terms]
  if (!right.unit) terms.push(...unit)
  utterance.splice(wrong.start, wrong.terms.length, ...terms)

  const value = valueOf({ terms }) ?? 1
  const nounAt = skip(utterance, wrong.start + 1, 'size')
  const noun = utterance[nounAt]
  if (noun) utterance[nounAt] = { ...noun, text: kitchenOf(lang).agree(noun.text, value) }
}
