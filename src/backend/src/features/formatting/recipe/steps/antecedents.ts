import { commaList, kitchenOf, type Lang } from '@hearleaf/contracts'
import { has, is, type Term, textOf } from '../speech/term'
import { type Heard, isListOfFoods } from '../telling'
import { KITCHEN_THINGS } from './instruction'

const MOST_MIXED_FOODS = 6

/** What was just taken in hand: "take two lemons, and zest them". */
function fetchedThing(between: readonly Heard[]): Term[] {
  const fetch = between.slice(-3).findLast(({ terms }) => has(terms, ...KITCHEN_THINGS))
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

/** "Two onions. Slice them." */
function foodJustNamed(between: readonly Heard[]): Term[] {
  const last = between.at(-1)
  return last?.mentions.length === 1 && isListOfFoods(last) ? (last.mentions[0]?.phrase ?? []) : []
}

/** "For the glaze you need sugar and lemon juice. Stir that together." */
function foodsOfNewPart(between: readonly Heard[], pronoun: Term, lang: Lang): Term[] {
  const start = between.findLastIndex(({ part }) => part !== undefined)
  const measured = between
    .slice(start)
    .flatMap(({ mentions, isOption }) => (isOption ? [] : mentions))
    .filter(({ stance, amount }) => stance === 'plain' && amount)
  const names = measured.map(({ terms }) => textOf(terms))
  if (start < 0 || names.length < 2 || names.length > MOST_MIXED_FOODS) return []
  const { the, and } = kitchenOf(lang).words
  const list = `${names.slice(0, -1).join(', ')} ${and} ${names.at(-1)}`
  return [
    { ...pronoun, text: `${commaList(the)[0] ?? ''} ${list}`.trim(), roles: new Set(['food']) },
  ]
}

/**
 * Names what "it" stands for, where that was said outside any step and the reader could not know.
 * A wrong guess is worse than a pronoun, so it tries only three plain cases.
 */
export function withAntecedent(
  words: Term[],
  clause: Heard,
  between: readonly Heard[],
  lang: Lang
): Term[] {
  const place = words.findIndex((term) => is(term, 'pronoun', 'until', 'condition'))
  const [pronoun, next] = [words[place], words[place + 1]]
  const isDeterminer =
    is(pronoun, 'determiner') && next && !is(next, 'particle', 'preposition', 'comma')
  if (
    !pronoun ||
    !is(pronoun, 'pronoun') ||
    is(pronoun, 'shape') ||
    pronoun.text.includes(' ') ||
    isDeterminer
  )
    return words

  const verb = words[place - 1]
  const candidates = [
    fetchedThing(between),
    is(verb, 'works') ? foodJustNamed(between) : [],
    is(verb, 'mixes') && clause.mentions.length === 0 ? foodsOfNewPart(between, pronoun, lang) : [],
  ]
  const antecedent = candidates.find((terms) => terms.length > 0)
  return antecedent ? words.toSpliced(place, 1, ...antecedent) : words
}
