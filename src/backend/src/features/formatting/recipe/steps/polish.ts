import type { RecipeLanguage } from '../languages/types'
import { commaAfter, tidy } from '../speech/clause'
import { is, type Role, skipBack, type Term } from '../speech/term'
import type { Heard } from '../telling'
import { KITCHEN_THINGS } from './instruction'

const DETAILS: Role[] = ['manner', 'state', 'sort', 'part', 'form', 'dish', 'negation', 'condition']
const AMOUNTS: Role[] = ['number', 'vague', 'toTaste', 'span', 'until']
const USEFUL: Role[] = ['verb', ...KITCHEN_THINGS, ...DETAILS, ...AMOUNTS]

/** Cuts a tail that says nothing of the cooking: "…in olive oil, your dad's just come in". */
function withoutChatter(words: Term[]): Term[] {
  const lastUseful = words.findLastIndex((term) => is(term, ...USEFUL) || term.unit)
  const tail = words.findIndex((term, index) => {
    // "And the amchur" may be a food that we do not know.
    const mayEndList = is(term, 'and') && words.length - index <= 3
    const opensClause = is(term, 'determiner') && is(words[index - 1], 'food')
    return index > lastUseful && !mayEndList && (is(term, 'comma', 'and') || opensClause)
  })
  return tail > 0 ? tidy(words.slice(0, tail)) : words
}

/** Puts commas between the foods of a list that the recogniser wrote without any. */
function withListCommas(words: Term[], { mentions }: Heard): Term[] {
  const starts = new Set(mentions.map(({ phrase }) => phrase[0]))
  const ends = new Set(mentions.map(({ phrase, note }) => note.at(-1) ?? phrase.at(-1)))
  return words.flatMap((term, index) =>
    ends.has(term) && starts.has(words[index + 1]) ? commaAfter([term]) : term
  )
}

/** The steps are numbered, so "first" would only mislead. */
function withoutFirst(words: Term[]): Term[] {
  return words.filter(
    (term, index) =>
      !(is(term, 'first') && is(term, 'manner')) ||
      (is(words[index - 1], 'determiner') && !is(words[index - 1], 'pronoun'))
  )
}

/** The "until it was soft" of a memory. */
function inPresent(words: Term[], { present }: RecipeLanguage): Term[] {
  const start = words.findIndex((term) => is(term, 'until', 'condition'))
  return words.map((term, index) => {
    const text =
      start >= 0 && index > start && Object.hasOwn(present, term.text) && present[term.text]
    return text ? { ...term, text } : term
  })
}

/** The cook's words for one instruction, made fit to print. */
export function polish(words: Term[], clause: Heard, language: RecipeLanguage): Term[] {
  const polished = inPresent(withoutFirst(withoutChatter(withListCommas(words, clause))), language)
  return polished.slice(0, skipBack(polished, polished.length, 'comma'))
}
