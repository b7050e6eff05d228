import type { Lexicon } from '../../text/lexicon'
import { quantitiesIn, type Quantity } from './quantities'
import { is, type Role, skip, type Term } from './term'

const LONGEST_NAME = 2
const ENDS_NAME: Role[] = ['comma', 'and', 'number', 'article', 'preposition', 'particle']

const keyOf = ({ text }: Term): string => text.toLowerCase()

function mayBeInName(term: Term | undefined, lexicon: Lexicon): term is Term {
  if (!term || term.unit || !/^\p{L}{3}/u.test(term.text)) return false
  if (term.roles.size === 0) return !lexicon.isStopword(keyOf(term))
  return is(term, 'style', 'dish') && !is(term, 'food', 'component', 'verb')
}

const isSureMeasure = ({ kind, unit, terms }: Quantity): boolean =>
  kind === 'amount' &&
  unit !== undefined &&
  unit.kind !== 'cut' &&
  is(terms[0], 'number', 'article') &&
  !is(terms.at(-1), 'tool')

/** "Half a teaspoon of amchur" is a food, and "two Vidalia onions" are a sort of one. */
function namedAfter(terms: Term[], amount: Quantity, lexicon: Lexicon): [Term, Role][] {
  const start = skip(terms, amount.end, 'of', 'state', 'sort', 'size')
  let end = start
  while (end < start + LONGEST_NAME && mayBeInName(terms[end], lexicon)) end++
  const name = terms.slice(start, end)

  if (is(terms[skip(terms, end, 'state', 'sort')], 'food')) {
    const counts = amount.kind === 'count' && is(amount.terms[0], 'number')
    const measures = amount.kind === 'amount' && amount.unit !== undefined
    return counts || measures ? name.map((term) => [term, 'sort']) : []
  }
  if (!isSureMeasure(amount) || (terms[end] && !is(terms[end], ...ENDS_NAME))) return []
  return name.map((term) => [term, term === name.at(-1) ? 'food' : 'sort'])
}

/** A word that the pantry lacks is a food once the cook measures it, wherever else it is said. */
export function withNewFoods(utterances: Term[][], lexicon: Lexicon): Term[][] {
  const learned = new Map(
    utterances.flatMap((terms) =>
      quantitiesIn(terms).flatMap((amount) => namedAfter(terms, amount, lexicon))
    )
  )
  const foods = new Set(
    [...learned].flatMap(([term, role]) => (role === 'food' ? keyOf(term) : []))
  )
  return utterances.map((terms) =>
    terms.map((term) => {
      const isSaidAgain = term.roles.size === 0 && foods.has(keyOf(term))
      const role = learned.get(term) ?? (isSaidAgain ? 'food' : undefined)
      return role ? { ...term, roles: new Set([...term.roles, role]), name: [keyOf(term)] } : term
    })
  )
}
