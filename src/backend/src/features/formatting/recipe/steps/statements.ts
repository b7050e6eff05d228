import type { RecipeLanguage } from '../languages/types'
import { asCommand, tidy } from '../speech/clause'
import { settingsIn } from '../speech/quantities'
import { has, is, skip, skipBack, type Term } from '../speech/term'
import { COOKING_VERBS, impliedVerb, KITCHEN_THINGS } from './instruction'

const isPlainSubject = (terms: Term[]): boolean =>
  has(terms, ...KITCHEN_THINGS, 'dish', 'pronoun') &&
  !has(terms, 'copula', 'subject', 'condition', 'until', 'stop', 'negation')

/** "The eggs go in" is "add the eggs", and "it goes in the oven" is "put it in the oven". */
function fromGoesIn(words: Term[], { add, put }: RecipeLanguage): Term[] | undefined {
  const place = words.findIndex((term) => is(term, 'goesIn'))
  const goesIn = words[place]
  const before = words.slice(0, skipBack(words, place, 'copula', 'helper'))
  // Not the first half of "the wok is hot, the oil goes in".
  const start = has(before, 'copula') ? before.findLastIndex((term) => is(term, 'comma')) + 1 : 0
  // Nor the last word of "the garlic, that goes in".
  const isResumed = is(before.at(-1), 'thing') && is(before.at(-2), 'comma')
  const subject = tidy(before.slice(start, isResumed && start === 0 ? -1 : undefined))
  if (!goesIn || !isPlainSubject(subject)) return undefined

  const rest = words.slice(place + 1)
  const direction = goesIn.text.split(' ').slice(1)
  const saysWhere = direction.length > 1 || is(rest[0], 'determiner', 'article', 'shape', 'nounish')
  if (!saysWhere) return [impliedVerb(add, 'adds', goesIn), ...subject, ...rest]
  return [
    impliedVerb(put, 'adds', goesIn),
    ...subject,
    { ...goesIn, text: direction.join(' ') },
    ...rest,
  ]
}

/** "The meat was browned in lard". A bare "the meat is browned" only reports how things stand. */
function fromPassive(words: Term[]): Term[] | undefined {
  const place = words.findIndex((term) => is(term, 'passive'))
  const verbAt = skip(words, place + 1, 'manner')
  const [verb, next] = [words[verbAt], words[verbAt + 1]]
  const subject = words.slice(0, Math.max(0, place))
  const isCooked = is(verb, 'past') && is(verb, ...COOKING_VERBS)
  const saysHow =
    is(next, 'until', 'manner') || (is(next, 'preposition') && words.length > verbAt + 2)
  if (!verb || !isCooked || !saysHow || !isPlainSubject(subject)) return undefined
  return [
    ...words.slice(place + 1, verbAt),
    asCommand(verb),
    ...subject,
    ...words.slice(verbAt + 1),
  ]
}

/** "It had to rest for an hour" is "let it rest for an hour". */
function fromWaiting(words: Term[], { letting }: RecipeLanguage): Term[] | undefined {
  const verbAt = skip(words, 1, 'helper', 'takes', 'preposition')
  const [subject, verb, rest] = [words[0], words[verbAt], words.slice(verbAt + 1)]
  const opening = is(subject, 'thing') && letting[subject?.text ?? '']
  const saysHowLong = settingsIn(rest).length > 0 || has(rest, 'until')
  if (!opening || !verb || !is(verb, 'heats', 'bakes', 'rests') || !saysHowLong) return undefined
  return [{ ...verb, text: opening, roles: new Set(['pronoun']) }, asCommand(verb), ...rest]
}

/** A statement about the food, as the command that it amounts to. */
export function asInstruction(words: Term[], language: RecipeLanguage): Term[] | undefined {
  return language.verbPlace === 'first'
    ? (fromGoesIn(words, language) ?? fromPassive(words) ?? fromWaiting(words, language))
    : undefined
}
