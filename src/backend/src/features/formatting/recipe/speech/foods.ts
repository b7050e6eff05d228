import type { RecipeLanguage } from '../languages/types'
import { is, skip, skipBack, type Term } from './term'

/** What makes a food the same as another, whatever was said around it. */
export type FoodName = {
  /** "Oil" in "olive oil", and "chicken" in "chicken thighs". */
  head: string
  words: string[]
}

/** A food with the words that belong to its name: "smoked paprika", "zumo de limón". */
export type FoodPhrase = FoodName & { start: number; end: number }

const namesOf = (terms: readonly Term[]): string[] => terms.flatMap((term) => term.name ?? [])

/** "Red wine vinegar" is one food, although "red wine" is another. */
function nounLastAt(terms: readonly Term[], index: number): FoodPhrase {
  const start = skipBack(terms, index, 'sort')
  let end = index + 1
  while (
    (is(terms[end], 'form') || (is(terms[end], 'part') && !is(terms[end], 'countable'))) &&
    !(is(terms[end], 'verb') && is(terms[end + 1], 'pronoun'))
  ) {
    end++
  }
  const nouns = terms.slice(index, end).filter((term, place) => place === 0 || is(term, 'form'))
  return { start, end, head: namesOf(nouns).at(-1) ?? '', words: namesOf(terms.slice(start, end)) }
}

function nounFirstAt(terms: readonly Term[], index: number): FoodPhrase {
  const isMadeOf = is(terms[index - 1], 'of') && is(terms[index - 2], 'form', 'part')
  const start = isMadeOf ? index - 2 : index
  const end = skip(terms, index + 1, 'sort')
  const noun = is(terms[start], 'form') ? terms[start] : terms[index]
  return { start, end, head: noun?.name?.[0] ?? '', words: namesOf(terms.slice(start, end)) }
}

/** Not the cloves in "2 cloves garlic" or "the garlic, 2 cloves", nor the first noun of "caldo de pollo". */
function isFoodAt(terms: readonly Term[], index: number, language: RecipeLanguage): boolean {
  const term = terms[index]
  if (!is(term, 'food')) return false
  const hasOf = is(terms[index + 1], 'of')
  const next = terms[skip(terms, index + 1, 'of', 'state', 'manner', 'determiner')]
  if (is(term, 'measure')) {
    const before = skipBack(terms, index - 1, 'comma', 'about') - 1
    const isOwned =
      is(terms[before], 'copula') ||
      (is(terms[before], 'food') && is(terms[before - 1], 'determiner'))
    const followsItsFood = is(terms[index - 1], 'number') && isOwned
    return !is(next, 'food') && !followsItsFood
  }
  return !(language.nounPlace === 'first' && hasOf && is(term, 'form', 'part') && is(next, 'food'))
}

export function foodsIn(terms: readonly Term[], language: RecipeLanguage): FoodPhrase[] {
  const phraseAt = language.nounPlace === 'last' ? nounLastAt : nounFirstAt
  const foods: FoodPhrase[] = []
  for (let index = 0; index < terms.length; index++) {
    if (!isFoodAt(terms, index, language)) continue
    const food = phraseAt(terms, index)
    foods.push(food)
    index = food.end - 1
  }
  return foods
}

/** "The oil" may be the olive oil. "Sesame oil" is not. */
export function mayReferTo(short: FoodName, full: FoodName): boolean {
  return short.head === full.head && short.words.every((word) => full.words.includes(word))
}

export const mayBeSame = (a: FoodName, b: FoodName): boolean => mayReferTo(a, b) || mayReferTo(b, a)
