import type { Listed } from './ingredients/ingredient-list'
import { has, is } from './speech/term'
import { COOKING_VERBS, foodsOf, type Instruction } from './steps/instruction'
import type { Telling } from './telling'

export const FEWEST_FOODS = 2
/** For each clause of the speech. */
const LEAST_SHARE = { cooking: 0.025, foods: 0.05 }

const isCooking = ({ words }: Instruction): boolean =>
  words.some((term) => is(term, ...COOKING_VERBS, 'oven') && !is(term, 'general', 'food'))

/** Lectures and meetings name foods too, but seldom say what to do with them. */
export function isRecipe(
  { heard, language }: Telling,
  listed: readonly Listed[],
  instructions: readonly Instruction[]
): boolean {
  const foods = listed.map(({ named }) => named.terms).filter((terms) => has(terms, 'food'))
  // A chemistry lesson heats water and stirs in salt.
  const isEdible = foods.some((terms) => !has(terms, 'staple'))
  const isLesson =
    heard.filter(({ text }) => language.cues.lesson.test(text)).length >= foods.length
  if (listed.length < FEWEST_FOODS || !isEdible || isLesson) return false

  const withFood = instructions.filter((instruction) => foodsOf(instruction).length > 0)
  return (
    instructions.filter(isCooking).length >= LEAST_SHARE.cooking * heard.length &&
    foods.length + withFood.length >= LEAST_SHARE.foods * heard.length
  )
}
