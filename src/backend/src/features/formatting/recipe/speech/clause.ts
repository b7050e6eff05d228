import { capitalise, type Lang, type Line } from '@hearleaf/contracts'
import { sourcesOf } from '../../transcript'
import { has, is, type Role, sentencesOf, skip, skipBack, type Term, textOf } from './term'

/** Something that the cook says to do. */
export type Action = {
  verb: Term
  /** The instruction as a step writes it, without "now I'm going to". */
  words: Term[]
  /** The subject, helpers and joining words that `words` leaves out. */
  lead: Term[]
  /** Where in `words` an object pronoun was left out, as recipes outside English do. */
  objectAt?: number
}

export type Clause = {
  terms: Term[]
  /** The whole run of speech that it is part of. */
  utterance: Term[]
  isQuestion: boolean
  /** It follows a listener's question. */
  isAnswer: boolean
  action?: Action
}

export type ClausePart = Pick<Clause, 'terms' | 'action'>

export const JOINERS: Role[] = ['and', 'then', 'opener', 'comma', 'filler', 'forgot']

const LEADING_ON: Role[] = [
  'or',
  'of',
  'article',
  'determiner',
  'preposition',
  'subject',
  'helper',
  'condition',
  'until',
]

/** The verb in the form that steps use. It keeps no other role, so "salt" is then no food. */
export function asCommand(verb: Term, command = verb.command ?? verb.text): Term {
  const roles = new Set(verb.roles)
  for (const role of ['food', 'tool', 'shape', 'measure', 'state', 'sort'] as const)
    roles.delete(role)
  return { ...verb, roles, text: command, command, gap: ' ', unit: undefined }
}

export function commaAfter(terms: readonly Term[]): Term[] {
  const last = terms.at(-1)
  if (!last) return []
  return [...terms, { roles: new Set(['comma']), text: ',', gap: '', sentence: last.sentence }]
}

/** Whether the last word leads to something that was cut off. */
function endsLoosely(words: readonly Term[]): boolean {
  const [before, last] = [words.at(-2), words.at(-1)]
  if (is(last, 'verb', 'particle', 'shape') || (is(last, 'before', 'again') && before?.unit))
    return false
  if (is(last, 'pronoun')) return is(before, 'food', 'tool', 'shape')
  if (is(last, 'negation')) return is(before, 'and', 'comma')
  return is(last, ...JOINERS, ...LEADING_ON) || last?.text === '?'
}

/** Without fillers, doubled commas and loose ends. */
export function tidy(terms: readonly Term[]): Term[] {
  const said = terms.filter((term, index) => {
    const isFenced = is(terms[index + 1], 'filler') && is(terms[index + 2], 'comma')
    // "A nice handful", "it's lovely with cream".
    const isMeant =
      (is(terms[index - 1], 'article') && is(term, 'size')) ||
      (is(terms[index - 1], 'copula') && is(terms[index + 1], 'with'))
    return (isMeant || !is(term, 'filler', 'forgot')) && !(is(term, 'comma') && isFenced)
  })
  const words = said
    .slice(skip(said, 0, ...JOINERS))
    .filter((term, index, all) => !(is(term, 'comma') && is(all[index - 1], 'comma', 'and', 'or')))
  while (endsLoosely(words)) words.pop()
  return words
}

/** Turns that only the next words give away: "for the filling", "and when…", "while she…". */
function turnsAway([previous, term, next, third]: (Term | undefined)[]): boolean {
  if (is(term, 'groupLead') && is(third, 'component')) {
    return !is(previous, 'verb') && !term?.sentence.punctuated
  }
  if (is(term, 'meanwhile')) return !is(term, 'span') && is(next, 'preposition')
  const isAside = is(next, 'teller') && !is(next, 'thing') && !is(term, 'before', 'moment')
  return is(term, 'condition') && (isAside || is(previous, 'and'))
}

/** Whether a new thought begins here, after the words from `start` on. */
export function beginsThought(terms: readonly Term[], index: number, start: number): boolean {
  const around = [-1, 0, 1, 2].map((offset) => terms[index + offset])
  const [previous, term, next] = around
  // These go on: "but not too much", "half the sugar now and the rest later".
  if (is(term, 'opener')) return !is(next, 'negation')
  if (is(term, 'then')) return !(is(previous, 'food') && is(next, 'and', 'with'))
  if (is(term, 'stop', 'forgot') || turnsAway(around)) return true

  const governor = terms[skipBack(terms, index, 'filler') - 1]
  const isSubordinate = is(governor, 'condition', 'until', 'stop', 'like', 'preposition')
  return index > start && is(term, 'subject', 'teller') && !isSubordinate
}

/** Cuts speech that holds no instruction into its thoughts. */
export function toRemarks(terms: readonly Term[]): ClausePart[] {
  const remarks: ClausePart[] = []
  let start = 0
  for (let index = 1; index <= terms.length; index++) {
    const firstWord = skip(terms, start, ...JOINERS)
    if (index < terms.length && (index <= firstWord || !beginsThought(terms, index, start)))
      continue
    const end = index < terms.length ? skipBack(terms, index, 'and', 'comma') : index
    remarks.push({ terms: terms.slice(start, end) })
    start = end
  }
  return remarks.filter((remark) => remark.terms.some((term) => !is(term, 'comma')))
}

export const isNegated = ({ lead }: Action): boolean => has(lead, 'negation')

export function quote(terms: readonly Term[], lang: Lang, mark = '.'): Omit<Line, 'id'> {
  return { text: capitalise(textOf(terms), lang) + mark, sources: sourcesOf(sentencesOf(terms)) }
}
