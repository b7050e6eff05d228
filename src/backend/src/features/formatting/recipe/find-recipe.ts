import { capitalise, commaList, type CookQuestion, type RecipeBody } from '@hearleaf/contracts'
import type { Found } from '../document-type'
import type { Transcript } from '../transcript'
import { findUnplaced } from './also-heard'
import { findFacts } from './facts'
import { type Listed, listIngredients, toIngredient } from './ingredients/ingredient-list'
import { isRecipe } from './is-recipe'
import { RECIPE_LANGUAGES } from './languages'
import { readRecipe, rewordStep } from './passages'
import { questionsOnIngredient, questionsOnSteps } from './questions'
import { type Term, textOf } from './speech/term'
import { inCookingOrder } from './steps/afterthoughts'
import { findInstructions } from './steps/find-instructions'
import { withoutRepeats } from './steps/repeats'
import { type Step, toSteps } from './steps/steps'
import { listenTo, type Telling } from './telling'
import { findTips } from './tips'
import { findTitle, markTitleFoods } from './title'

const EMPTY_CARD: RecipeBody = {
  kind: 'recipe',
  facts: [],
  ingredients: [],
  steps: [],
  tips: [],
  suggestions: [],
  questions: [],
}

function toCard(telling: Telling, title: Term[], listed: Listed[], steps: Step[]): RecipeBody {
  const staples = commaList(telling.language.pantry.staple.toLowerCase())
  const questions: CookQuestion[] = questionsOnSteps(steps)
  const ingredients = listed.map((each, place) => {
    const line = toIngredient(each, `ingredient-${place}`, telling)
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
  const language = RECIPE_LANGUAGES[transcript.lang]
  if (!language) return { body: EMPTY_CARD, passages: readRecipe(transcript) }

  const telling = listenTo(transcript, language)
  const title = findTitle(telling)
  markTitleFoods(telling, title)
  const instructions = inCookingOrder(withoutRepeats(findInstructions(telling)), telling.heard)
  const listed = listIngredients(telling, instructions)
  if (!isRecipe(telling, listed, instructions)) return { body: EMPTY_CARD, passages: [] }

  const steps = toSteps(instructions, telling)
  return {
    body: toCard(telling, title, listed, steps),
    passages: steps.map((step) => rewordStep(step, telling)),
  }
}
