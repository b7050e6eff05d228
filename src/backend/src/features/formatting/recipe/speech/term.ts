import type { CountedNoun } from '@hearleaf/contracts'
import type { Sentence } from '../../transcript'
import type { Grammar, Pantry, VerbForm, Verbs } from '../languages/types'

export type Role =
  | keyof Pantry
  | keyof Grammar
  | keyof Verbs
  | VerbForm
  | 'verb'
  | 'nounish'
  | 'article'
  | 'one'
  | 'pair'
  | 'each'
  | 'size'
  | 'of'
  | 'setting'
  | 'measure'
  | 'countable'
  | 'number'
  | 'comma'

/** All that a word can be. Its neighbours decide which of its roles it has here. */
export type Meaning = {
  roles: Set<Role>
  /** The words of its main name in the pantry, whichever name or form was said. */
  name?: string[]
  /** The verb as a step writes it. */
  command?: string
  unit?: CountedNoun
}

/** A word, or a known phrase, at its place in the speech. */
export type Term = Meaning & {
  text: string
  /** What stood between it and the term before. */
  gap: string
  sentence: Sentence
}

function hasAnyRole(term: Term, roles: Role[]): boolean {
  for (const role of roles) if (term.roles.has(role)) return true
  return false
}

export function is(term: Term | undefined, ...roles: Role[]): boolean {
  return term !== undefined && hasAnyRole(term, roles)
}

export function has(terms: readonly Term[], ...roles: Role[]): boolean {
  return terms.some((term) => hasAnyRole(term, roles))
}

/** The first place from `index` on whose term has none of these roles. */
export function skip(terms: readonly Term[], index: number, ...roles: Role[]): number {
  let end = index
  while (is(terms[end], ...roles)) end++
  return end
}

/** Where the run of terms with these roles that ends before `index` begins. */
export function skipBack(terms: readonly Term[], index: number, ...roles: Role[]): number {
  let start = index
  while (is(terms[start - 1], ...roles)) start--
  return start
}

export function termsBefore(terms: readonly Term[], index: number, count: number): Term[] {
  return terms.slice(Math.max(0, index - count), index)
}

export function sentencesOf(terms: readonly Term[]): Sentence[] {
  return [...new Set(terms.map((term) => term.sentence))]
}

export function textOf(terms: readonly Term[]): string {
  const spaced = terms.map((term, index) => {
    const previous = terms[index - 1]
    if (!previous || /\p{L}'$/u.test(previous.text)) return term.text
    const hasLostItsNeighbour = !term.gap && /^\p{L}{2}/u.test(term.text) && previous.text !== '('
    return (hasLostItsNeighbour ? ' ' : term.gap) + term.text
  })
  return spaced.join('')
}
