import { capitalise, commaList, type CookQuestion, type RecipeBody } from '@hearleaf/contracts'
import type { Found } from '../document-type'
import type { Transcript } from '../transcript'
import { findUnplaced } from './also-heard'
import { findFacts } from './facts'
import { type Listed, listIngredients, toIngredient } from './ingredients/ingredient-list'
import { RECIPE_LANGUAGES } from './languages'
import { readRecipe, rewordStep } from './passages'
import { questionsOnIngredient, questionsOnSteps } from './questions'
import { has, is, type Term, textOf } from './speech/term'
import { inCookingOrder } from './steps/afterthoughts'
import { findInstructions } from './steps/find-instructions'
import { COOKING_VERBS, foodsOf, type Instruction } from './steps/instruction'
import { withoutRepeats } from './steps/repeats'
import { type Step, toSteps } from './steps/steps'
import { listenTo, type Telling } from './telling'
import { findTips } from './tips'
import { findTitle, markTitleFoods } from './title'

const FEWEST_FOODS = 2
/** Foods, and instructions that only a cook would give, for each clause of the speech. */
const LEAST_DENSITY = 0.05

const EMPTY_CARD: RecipeBody = {
  kind: 'recipe',
  facts: [],
  ingredients: [],
  steps: [],
  tips: [],
  suggestions: [],
  questions: [],
}

/** Lectures and meetings name foods too, but seldom say what to do with them. */
function isRecipe(
  { heard }: Telling,
  listed: readonly Listed[],
  instructions: readonly Instruction[]
): boolean {
  const foods = listed.filter(({ named }) => has(named.terms, 'food')).length
  const cooking = instructions.filter(({ words }) =>
    words.some((term) => is(term, ...COOKING_VERBS) && !is(term, 'general', 'food'))
  )
  const withFood = instructions.filter((instruction) => foodsOf(instruction).length > 0)
  return (
    foods >= FEWEST_FOODS &&
    Math.min(cooking.length, withFood.length) >= Math.max(1, (LEAST_DENSITY * heard.length) / 2) &&
    foods + withFood.length >= LEAST_DENSITY * heard.length
  )
}

function toCard(telling: Telling, title: Term[], listed: Listed[], steps: Step[]): RecipeBody {
  const staples = commaList(telling.language.pantry.staple.toLowerCase())
  const questions: CookQuestion[] = questionsOnSteps(steps)
  const ingredients = listed.map((each, place) => {
    const line = toIngredient(each, `ingredient-${place}`, telling.lang)
    questions.push(...questionsOnIngredient(each, line, staples))
    return line
  })
  const facts = findFacts(telling, steps)
  if (!facts.some(({ kind }) => kind === 'serves' || kind === 'makes')) {
    questions.push({ id: 'ask-servings', kind: 'servings', sources: ingredients[0]?.sources ?? [] })
  }
  const lines = steps.map(({ line }) => line)
  const tips = findTips(telling, steps)
  return {
    kind: 'recipe',
    ...(title.length > 0 && { title: capitalise(textOf(title), telling.lang) }),
    facts,
    ingredients,
    steps: lines,
    tips,
    suggestions: findUnplaced(telling, listed, [...lines, ...tips, ...facts]),
    questions,
  }
}

export function findRecipe(transcript: Transcript): Found<RecipeBody> {
  const { lang } = transcript
  const language = RECIPE_LANGUAGES[lang]
  if (!language) return { body: EMPTY_CARD, passages: readRecipe(transcript) }

  const telling = listenTo(transcript, language)
  const title = findTitle(telling)
  markTitleFoods(telling, title)
  const instructions = inCookingOrder(withoutRepeats(findInstructions(telling)), telling.heard)
  const listed = listIngredients(telling, instructions)
  if (!isRecipe(telling, listed, instructions)) return { body: EMPTY_CARD, passages: [] }

  const steps = toSteps(instructions, lang)
  return {
    body: toCard(telling, title, listed, steps),
    passages: steps.map((step) => rewordStep(step, telling)),
  }
}
