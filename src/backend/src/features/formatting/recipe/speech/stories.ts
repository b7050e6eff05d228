import type { RecipeLanguage } from '../languages/types'
import { quantitiesIn } from './quantities'
import { has, is, type Role, type Term, textOf } from './term'

const AT_THE_STOVE: Role[] = [
  'adds',
  'heats',
  'bakes',
  'rests',
  'works',
  'goesIn',
  'tool',
  'oven',
  'component',
  'shape',
  'until',
]

/** Speech about people or the past in which nothing is cooked or measured: "He only ever wanted steak." */
export function isStory(utterance: readonly Term[], { cues }: RecipeLanguage): boolean {
  const isOfPeople = utterance.some((term) => is(term, 'teller') && !is(term, 'thing'))
  if (!isOfPeople && !cues.memory.test(textOf(utterance))) return false
  const cooks = utterance.some((term) => is(term, ...AT_THE_STOVE) && !is(term, 'food', 'dish'))
  // "She took the chicken out", "we ate it with rice".
  const handles = has(utterance, 'verb') && has(utterance, 'with', 'fetches')
  const measures = quantitiesIn(utterance).some(
    ({ terms, unit }) => unit ?? is(terms[0], 'number', 'span')
  )
  return !cooks && !handles && !measures
}
