import type { RecipeLanguage } from '../languages/types'
import { asCommand, tidy } from '../speech/clause'
import { has, is, skip, skipBack, type Term } from '../speech/term'
import { addingVerb, COOKING_VERBS, KITCHEN_THINGS } from './instruction'

const isPlainSubject = (terms: Term[]): boolean =>
  has(terms, ...KITCHEN_THINGS, 'dish', 'pronoun') &&
  !has(terms, 'copula', 'subject', 'condition', 'until', 'stop', 'negation')

/** "The eggs go in" is "add the eggs", and "it goes in the oven" is "put it in the oven". */
function fromGoesIn(words: Term[], { add, put }: RecipeLanguage): Term[] | undefined {
  const place = words.findIndex((term) => is(term, 'goesIn'))
  const goesIn = words[place]
  const subject = tidy(words.slice(0, skipBack(words, place, 'copula', 'helper')))
  if (!goesIn || !isPlainSubject(subject)) return undefined

  const rest = words.slice(place + 1)
  const direction = goesIn.text.split(' ').slice(1)
  const saysWhere = direction.length > 1 || is(rest[0], 'determiner', 'article', 'shape', 'nounish')
  if (!saysWhere) return [addingVerb(add, goesIn), ...subject, ...rest]
  return [addingVerb(put, goesIn), ...subject, { ...goesIn, text: direction.join(' ') }, ...rest]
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

/** A statement about the food, as the command that it amounts to. */
export function asInstruction(words: Term[], language: RecipeLanguage): Term[] | undefined {
  return language.verbPlace === 'first'
    ? (fromGoesIn(words, language) ?? fromPassive(words))
    : undefined
}
