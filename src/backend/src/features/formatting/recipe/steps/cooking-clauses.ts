import { type Action, isNegated, JOINERS } from '../speech/clause'
import { heatsIn, settingsIn } from '../speech/quantities'
import { has, is, skip, type Term, termsBefore } from '../speech/term'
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

/** "Turn it over", "set aside". */
const onlyMoves = (rest: Term[]): boolean =>
  has(rest, 'particle') && rest.every((term) => term.roles.size > 0)

/** "Take the pan off the heat" is a step. "Take two eggs" only leads to one. */
function fetchIsStep(clause: Heard, rest: Term[]): boolean {
  const afterPreface = rest.slice(rest.findIndex((term) => is(term, 'comma')) + 1)
  if (onlyMoves(afterPreface) && is(afterPreface[0], 'pronoun')) return true
  const changesThing = has(rest, 'particle') || is(rest.at(-1), 'state')
  const hasObject = !is(rest[0], 'preposition') || is(rest[0], 'particle')
  if (changesThing && hasObject && has(rest, 'tool', 'oven', 'shape')) return true
  if (is(rest.at(-2), 'food') && is(rest.at(-1), 'particle')) return true
  if (has(rest, 'each') && has(rest, 'measure') && has(rest, 'number')) return true
  const isMeasured = clause.mentions.some(({ amount }) => is(amount?.terms[0], 'number'))
  if (isMeasured && rest.some((term) => is(term, 'preposition') && !is(term, 'of'))) return true
  return isConcrete(clause) && (rest.some(isCookingVerb) || heatsIn(rest).length > 0)
}

/** "Make a well" and "make the milk warm" are steps. "Make a pie" is the whole recipe. */
function makingIsStep({ mentions }: Heard, rest: Term[]): boolean {
  const changesFood = mentions.some(({ amount, note }) => amount && note.length > 0)
  return changesFood || (has(rest, 'shape') && !has(rest, 'dish', 'component', 'style'))
}

/** Whether an action is done to the food, unlike "let me get my glasses". */
export function isCookingAction(clause: Heard, action: Action): boolean {
  const { verb, words, lead } = action
  const { mentions } = clause
  if (mentions.length > 0 && mentions.every(({ stance }) => stance === 'refused')) return false
  const isMemory = has(lead, 'teller') || (has(lead, 'subject') && is(verb, 'past', 'ongoing'))
  if (isNegated(action) && (isMemory || is(verb, 'fetches', 'makes', 'serves'))) return false

  const rest = words.filter((term) => term.command !== verb.command)
  // "El gazpacho lleva tomates" only lists them, and "add 2" names nothing.
  const onlyLists =
    is(verb, 'supply') && !is(verb, 'fetches') && is(rest[0], 'number', 'article', 'food')
  if (onlyLists || (rest.length === 1 && is(rest[0], 'number'))) return false
  if (is(verb, 'makes')) return makingIsStep(clause, rest)
  // A particle that joined its verb: "rausnehmen".
  const hasMoved = rest.some(({ command }) => command?.endsWith(verb.command ?? verb.text))
  if (is(verb, 'fetches')) return hasMoved || fetchIsStep(clause, rest)
  if (isConcrete(clause)) return true
  if (is(verb, 'general')) return rest.some(isCookingVerb) || onlyMoves(rest)
  const object = rest[skip(rest, 0, 'particle')]
  const hasObject = is(object, 'pronoun') || (is(object, 'determiner') && !has(lead, 'teller'))
  return (
    hasObject ||
    action.objectAt !== undefined ||
    isMostlyKnown(rest) ||
    has(rest, 'until', 'number')
  )
}

/** "That soaks in a cup of milk", "it simmers until it's thick". */
function tellsOfCooking(clause: Heard): boolean {
  const { terms, mentions } = clause
  const verbs = terms.filter((term) => is(term, 'heats', 'rests', 'bakes') && !is(term, 'state'))
  if (has(verbs, 'third', 'past') && mentions.some(({ amount }) => amount?.unit)) return true
  return has(verbs, 'heats') && has(terms, 'until') && isConcrete(clause)
}

/** "It needs to chill for an hour" is a step as it stands. */
export function isCookingStatement(clause: Heard): boolean {
  const { terms } = clause
  const opening = terms[skip(terms, 0, ...JOINERS)]
  if (has(terms, 'negation') || is(opening, 'stop', 'moment')) return false
  if (has(terms, 'goesIn')) return isConcrete(clause)

  const settings = settingsIn(terms)
  if (settings.length === 0) return tellsOfCooking(clause)
  const isTimeAndHeat = new Set(settings.map(({ kind }) => kind)).size > 1
  const nearby =
    terms.length <= SHORT_STATEMENT ? terms : termsBefore(terms, settings[0]?.start ?? 0, 2)
  const saysWhere = has(nearby, 'tool')
  return isTimeAndHeat || saysWhere || has(terms, 'heats', 'bakes', 'rests', 'oven')
}
