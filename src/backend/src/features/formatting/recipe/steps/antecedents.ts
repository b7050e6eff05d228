import { commaList, kitchenOf, type Lang } from '@hearleaf/contracts'
import type { Sentence } from '../../transcript'
import type { Mention } from '../ingredients/mentions'
import { standsForOthers } from '../ingredients/uses'
import type { Action } from '../speech/clause'
import { has, is, type Term, textOf } from '../speech/term'
import { type Heard, isListOfFoods } from '../telling'
import { COOKING_VERBS, KITCHEN_THINGS } from './instruction'

const MOST_MIXED_FOODS = 6
const REACH_IN_CLAUSES = 3

const lastOfKitchen = (between: readonly Heard[]): Heard | undefined =>
  between.slice(-REACH_IN_CLAUSES).findLast(({ terms }) => has(terms, ...KITCHEN_THINGS))

/** What was just taken in hand: "take two lemons, and zest them". */
function fetchedThing(between: readonly Heard[]): Term[] {
  const fetch = lastOfKitchen(between)
  if (!fetch?.action || !is(fetch.action.verb, 'fetches') || fetch.isOption) return []
  const { words, verb, lead } = fetch.action
  const object = words.slice(words.findIndex(({ command }) => command === verb.command) + 1)
  const thing = object.slice(
    0,
    object.findLastIndex((term) => is(term, ...KITCHEN_THINGS, 'part')) + 1
  )
  return has(lead, 'negation') || thing.some((term) => is(term, 'preposition') && !is(term, 'of'))
    ? []
    : thing
}

/** "You need two onions. Slice them." */
function foodJustNamed(between: readonly Heard[], verb: Term, words: Term[]): Term[] {
  const clause = lastOfKitchen(between)
  const [food, another] = clause?.mentions.filter((each) => !standsForOthers(each)) ?? []
  if (!clause || !food?.amount || another || food.stance !== 'plain') return []
  if (has(food.terms, 'potent') && !is(verb, 'adds', 'heats')) return []
  if (food.isAnswered) return food.amount.unit ? [] : [...food.amount.terms, ...food.terms]
  const endsLongerList = between
    .slice(-REACH_IN_CLAUSES - 1)
    .some((other) => other !== clause && other.mentions.some(({ amount }) => amount))
  if (endsLongerList && food.amount.unit) return []
  const isMeasured = food.amount.unit !== undefined
  const isSetOut = isMeasured || isListOfFoods(clause) || has(clause.terms, 'supply')
  const takesOneFood = is(verb, ...COOKING_VERBS) && (!is(verb, 'mixes') || has(words, 'with'))
  return isSetOut && takesOneFood && !clause.isOption && !clause.isQuestion ? food.phrase : []
}

/** "For the glaze you need sugar and lemon juice. Stir that together." */
function foodsOfNewPart(between: readonly Heard[], { sentence }: Term, lang: Lang): Term[] {
  const start = between.findLastIndex(({ part }) => part !== undefined)
  const setOut = between
    .slice(Math.max(0, start))
    .filter(({ mentions, isOption }) => !isOption && mentions.some(({ amount }) => amount))
  return listOf(
    setOut.flatMap(({ mentions }) => mentions),
    sentence,
    lang
  )
}

/** "That's ghee, cumin and garlic, you fry that." */
function foodsJustListed(between: readonly Heard[], { sentence }: Term, lang: Lang): Term[] {
  const clause = between.at(-1)
  const endsWithFood = clause?.mentions.at(-1)?.terms.at(-1) === clause?.terms.at(-1)
  if (!clause || !endsWithFood || clause.isOption || clause.terms[0]?.sentence !== sentence)
    return []
  return listOf(clause.mentions, sentence, lang)
}

function listOf(foods: Mention[], sentence: Sentence, lang: Lang): Term[] {
  const plain = foods.filter(({ stance }) => stance === 'plain')
  const names = [...new Set(plain.map(({ terms }) => textOf(terms)))]
  if (names.length < 2 || names.length > MOST_MIXED_FOODS) return []
  const { the, and } = kitchenOf(lang).words
  const list = `${names.slice(0, -1).join(', ')} ${and} ${names.at(-1)}`
  return [
    {
      sentence,
      gap: ' ',
      text: `${commaList(the)[0] ?? ''} ${list}`.trim(),
      roles: new Set(['food']),
    },
  ]
}

/** The place of the first "it" or "that", and not the "that" of "that onion". */
function pronounIn(words: Term[]): number | undefined {
  const place = words.findIndex((term) => is(term, 'pronoun', 'until', 'condition'))
  const [pronoun, next] = [words[place], words[place + 1]]
  if (!is(pronoun, 'pronoun') || is(pronoun, 'shape') || pronoun?.text.includes(' '))
    return undefined
  const isDeterminer =
    is(pronoun, 'determiner') && next && !is(next, 'particle', 'preposition', 'comma')
  return isDeterminer ? undefined : place
}

/**
 * Names what "it" stands for, where that was said outside any step and the reader could not know.
 * A wrong guess is worse than a pronoun, so it tries only a few plain cases.
 */
export function withAntecedent(
  { verb, words, objectAt, lead }: Action,
  between: readonly Heard[],
  lang: Lang
): Term[] {
  const place = objectAt ?? pronounIn(words)
  if (place === undefined) return words
  const isObject = objectAt !== undefined || is(words[place - 1], 'verb')
  const mixesAll = isObject && is(verb, 'mixes') && !has(words, 'food')
  const antecedent = [
    fetchedThing(between),
    isObject ? foodJustNamed(between, verb, words) : [],
    mixesAll ? foodsOfNewPart(between, verb, lang) : [],
    isObject && !has(lead, 'and', 'then') ? foodsJustListed(between, verb, lang) : [],
  ].find((terms) => terms.length > 0)
  return antecedent ? words.toSpliced(place, objectAt === undefined ? 1 : 0, ...antecedent) : words
}
