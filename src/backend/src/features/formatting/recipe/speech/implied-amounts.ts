import { valueOf } from './quantities'
import { is, skip, type Term } from './term'

const MOST_COUNTED = 20

const asDigit = (one: Term): Term => ({ ...one, text: '1', roles: new Set(['number']) })

/** "One" is a number in "no, one", and before any food: `writeAmounts` knows only the commonest. */
function withOnesCounted(terms: Term[]): Term[] {
  return terms.map((term, index) => {
    if (!is(term, 'one') || is(terms[index - 1], 'determiner')) return term
    if (index === terms.length - 1 && is(terms[index - 1], 'comma', 'corrects', 'mayCorrect'))
      return asDigit(term)
    const counted = terms[skip(terms, index + 1, 'size', 'sort', 'state', 'of')]
    return is(counted, 'food') ? asDigit(term) : term
  })
}

/** "Two cups of flour and one of sugar", "500 grams flour, 350 water". */
function withUnitsRepeated(terms: Term[]): Term[] {
  let lastUnit: Term | undefined
  return terms.flatMap((term, index) => {
    if (is(term, 'measure') && is(terms[index - 1], 'number')) lastUnit = term
    if (!lastUnit?.unit || !is(term, 'number')) return term
    const [next, afterNext] = [terms[index + 1], terms[skip(terms, index + 2, 'sort', 'state')]]
    const value = valueOf({ terms: [term] }) ?? 0
    const isWeighed =
      lastUnit.unit.kind === 'metric' &&
      value > MOST_COUNTED &&
      is(next, 'food') &&
      !is(next, 'countable')
    if (!isWeighed && !(is(next, 'of') && is(afterNext, 'food'))) return term
    const text = value > 1 ? lastUnit.unit.plural : lastUnit.unit.singular
    return [term, { ...lastUnit, text, gap: ' ' }]
  })
}

/** Writes out the numbers and units that a cook leaves to be understood. */
export const withImpliedAmounts = (terms: Term[]): Term[] =>
  withUnitsRepeated(withOnesCounted(terms))
