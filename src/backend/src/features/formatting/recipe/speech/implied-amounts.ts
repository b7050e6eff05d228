import type { CountedNoun } from '@hearleaf/contracts'
import { commaAfter } from './clause'
import { quantityAt, valueOf } from './quantities'
import { has, is, type Role, skip, type Term } from './term'

const MOST_COUNTED = 48
const IN_NAME: Role[] = ['food', 'sort', 'state', 'form', 'part']

const asDigit = (one: Term): Term => ({
  ...one,
  text: '1',
  roles: new Set(['number']),
  unit: undefined,
})

/** "One" is a number in "no, one", and before any food: `writeAmounts` knows only the commonest. */
function withOnesCounted(terms: Term[]): Term[] {
  return terms.map((term, index) => {
    const [before, next] = [terms[index - 1], terms[index + 1]]
    if (!is(term, 'one', 'article') || is(before, 'determiner')) return term
    if (!next && is(before, 'comma', 'corrects', 'mayCorrect')) return asDigit(term)
    // Spanish and French say the article for it: "una de leche".
    if (!is(term, 'one') && !is(next, 'of')) return term
    const counted = terms[skip(terms, index + 1, 'size', 'sort', 'state', 'of')]
    return is(counted, 'food') ? asDigit(term) : term
  })
}

/** "Tablespoon of oil" and "good pinch of salt" are one, and must double like one. */
function withBareMeasuresCounted(terms: Term[]): Term[] {
  return terms.flatMap((term, index) => {
    const opensItem = index === 0 || is(terms[index - 1], 'comma', 'and', 'with', 'then', 'adds')
    const [first] = quantityAt(terms, skip(terms, index, 'size'))?.terms ?? []
    return opensItem && is(first, 'measure') ? [asDigit(term), { ...term, gap: ' ' }] : term
  })
}

/** Recognisers write a comma for a pause: "a pound of ground, beef". */
function withNamesUnbroken(terms: Term[]): Term[] {
  return terms.filter((term, index) => {
    const [measure, word] = [terms[index - 2], terms[index - 1]]
    const awaitsFood = is(measure, 'of', 'number') && is(word, 'sort', 'state') && !is(word, 'food')
    return !(is(term, 'comma') && awaitsFood && is(terms[skip(terms, index + 1, 'sort')], 'food'))
  })
}

function endOfFoodAndAmount(terms: Term[], start: number): number | undefined {
  const foodAt = skip(terms, start, 'sort', 'state')
  if (!is(terms[foodAt], 'food')) return undefined
  const amount = quantityAt(terms, skip(terms, foodAt + 1, 'form', 'part'))
  const counts = amount?.kind === 'count' && is(amount.terms[0], 'number', 'one')
  return counts || amount?.kind === 'amount' ? amount.end : undefined
}

/** "Flour two cups sugar one cup": where a run of them begins with a food, each amount follows its own. */
function withTrailingAmountsFenced(terms: Term[]): Term[] {
  const fenced = new Set<Term | undefined>()
  for (let index = 0; index < terms.length; index++) {
    if (is(terms[index - 1], 'number', 'measure', 'of', 'size', ...IN_NAME)) continue
    const ends: number[] = []
    for (let end = endOfFoodAndAmount(terms, index); end; end = endOfFoodAndAmount(terms, end)) {
      ends.push(end)
    }
    index = ends.pop() ?? index
    const measuresNext =
      is(terms[index], 'of', 'size', ...IN_NAME) || terms[index]?.roles.size === 0
    if (!measuresNext) for (const end of ends) fenced.add(terms[end - 1])
  }
  return terms.flatMap((term) => (fenced.has(term) ? commaAfter([term]) : term))
}

function lacksUnit(terms: Term[], index: number, { kind }: CountedNoun): boolean {
  const hasOf = is(terms[index + 1], 'of')
  const food = terms[skip(terms, index + 1, 'of', 'sort', 'state')]
  if (!is(terms[index], 'number') || !is(food, 'food') || is(food, 'measure')) return false
  if (kind !== 'metric') return hasOf
  const value = valueOf({ terms: terms.slice(index, index + 1) }) ?? 0
  const isCounted = value <= MOST_COUNTED || is(food, 'countable')
  return hasOf || (!isCounted && !has(terms.slice(0, index), 'of'))
}

/** "Two cups of flour and one of sugar", "500 grams flour. And 350 water". */
function withUnitsRepeated(utterances: Term[][]): Term[][] {
  let last: Term | undefined
  return utterances.map((terms) => {
    if (!is(terms[skip(terms, 0, 'and')], 'number')) last = undefined
    return terms.flatMap((term, index) => {
      if (is(term, 'measure') && is(terms[index - 1], 'number', 'article')) last = term
      if (!last?.unit || !lacksUnit(terms, index, last.unit)) return term
      const text = (valueOf({ terms: [term] }) ?? 0) > 1 ? last.unit.plural : last.unit.singular
      return [term, { ...last, text, gap: ' ', sentence: term.sentence }]
    })
  })
}

/** Writes out the numbers, units and commas that a cook leaves to be understood. */
export function withImpliedAmounts(utterances: Term[][]): Term[][] {
  const counted = utterances
    .map(withNamesUnbroken)
    .map(withOnesCounted)
    .map(withBareMeasuresCounted)
  return withUnitsRepeated(counted).map(withTrailingAmountsFenced)
}
