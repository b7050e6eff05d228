import { type Action, isNegated, JOINERS } from '../speech/clause'
import { heatsIn, settingsIn } from '../speech/quantities'
import { has, is, skip, type Term } from '../speech/term'
import type { Heard } from '../telling'
import { COOKING_VERBS } from './instruction'

const SHORT_STATEMENT = 9

/** Whether it names a food, a tool, a time or a heat. */
export function isConcrete({ mentions, terms, action }: Heard): boolean {
  const words = action?.words ?? terms
  return (
    mentions.some(({ stance }) => stance !== 'aside') ||
    has(words, 'tool', 'oven', 'component', 'shape') ||
    words.some((term, index) => is(term, 'measure') && is(words[index - 1], 'number')) ||
    settingsIn(words).length > 0
  )
}

/** The second verb of "let it cool", "keep stirring" or "give it a stir". */
const isCookingVerb = (term: Term): boolean =>
  is(term, ...COOKING_VERBS) &&
  is(term, 'command', 'infinitive', 'ongoing') &&
  !is(term, 'food', 'measure') &&
  (is(term, 'rests') || !is(term, 'general'))

const isMostlyKnown = (terms: Term[]): boolean =>
  terms.filter((term) => term.roles.size === 0 && !term.unit).length <= terms.length / 3

/** Whether an action is done to the food, unlike "let me get my glasses". */
export function isCookingAction(clause: Heard, action: Action): boolean {
  const { verb, words, lead } = action
  const rest = words.filter((term) => term.command !== verb.command)
  const leadsToCooking = rest.some(isCookingVerb)
  const { mentions } = clause
  if (mentions.length > 0 && mentions.every(({ stance }) => stance === 'refused')) return false

  if (isNegated(action)) {
    const isMemory = has(lead, 'teller') || (has(lead, 'subject') && is(verb, 'past', 'ongoing'))
    if (isMemory || is(verb, 'fetches', 'makes')) return false
  }
  if (is(verb, 'makes')) {
    const changesFood = mentions.some(({ amount, note }) => amount && note.length > 0)
    return changesFood || (has(rest, 'shape') && !has(rest, 'dish', 'component', 'style'))
  }
  const isJustMoved = has(rest, 'particle') && rest.every((term) => term.roles.size > 0)
  if (is(verb, 'fetches')) {
    if (isJustMoved && is(rest[0], 'pronoun')) return true
    const movesIt = has(rest, 'particle') && has(rest, 'tool', 'oven', 'shape')
    return isConcrete(clause) && (movesIt || leadsToCooking || heatsIn(rest).length > 0)
  }
  if (isConcrete(clause)) return true
  if (!is(verb, 'general')) {
    const hasObject = is(rest[skip(rest, 0, 'particle')], 'pronoun', 'determiner')
    return hasObject || isMostlyKnown(rest) || has(rest, 'until', 'number')
  }
  return leadsToCooking || isJustMoved
}

/** "That goes in the oven for forty minutes" is a step as it stands. */
export function isCookingStatement(clause: Heard): boolean {
  const { terms } = clause
  if (has(terms, 'negation') || is(terms[skip(terms, 0, ...JOINERS)], 'stop', 'moment'))
    return false
  if (has(terms, 'goesIn')) return isConcrete(clause)
  const saysWhere = has(terms, 'tool') && terms.length <= SHORT_STATEMENT
  const settings = new Set(settingsIn(terms).map(({ kind }) => kind))
  if (settings.size === 0) {
    const isMeasured = clause.mentions.some(({ amount }) => amount?.unit)
    const happens = terms.some(
      (term) =>
        is(term, 'heats', 'rests', 'bakes') &&
        is(term, 'third', 'past') &&
        !is(term, 'state', 'food')
    )
    return (
      (happens && isMeasured) || (has(terms, 'until') && has(terms, 'heats') && isConcrete(clause))
    )
  }
  return settings.size > 1 || saysWhere || has(terms, 'heats', 'bakes', 'rests', 'oven')
}
