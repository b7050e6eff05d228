import { type CountedNoun, isMeasure, readNumeral } from '@hearleaf/contracts'
import { has, is, skip, skipBack, type Term, termsBefore } from './term'

const OVEN_HEATS = { least: 90, most: 550 }

/** A `count` is a number with no unit. */
export type Quantity = {
  kind: 'amount' | 'time' | 'heat' | 'size' | 'count'
  start: number
  end: number
  terms: Term[]
  unit?: CountedNoun
}

/** Of a range, the upper end. Nothing for "a little". */
export function valueOf({ terms: [first] }: Pick<Quantity, 'terms'>): number | undefined {
  if (is(first, 'article', 'measure')) return 1
  if (is(first, 'pair')) return 2
  const numeral = is(first, 'number') ? first?.text.split('–').at(-1) : undefined
  return numeral ? readNumeral(numeral).valueOf() : undefined
}

/** Cooks leave units out: "at 350" and "gas mark 4" are heats, and "another 40" is a time. */
function kindOfBareNumber(terms: readonly Term[], index: number): Quantity['kind'] {
  const value = valueOf({ terms: terms.slice(index, index + 1) }) ?? 0
  const before = terms[skipBack(terms, index, 'about') - 1]
  const next = terms[skip(terms, index + 1, 'size', 'sort', 'state')]
  if (is(next, 'food', 'dish', 'shape')) return 'count'
  if (value < 10 && is(before, 'oven')) return 'heat'
  if (value >= 5 && value < OVEN_HEATS.least && is(terms[index - 1], 'again')) return 'time'

  const countsSomething = next?.roles.size === 0 && /^\p{L}{4}/u.test(next.text)
  const isCued =
    has(termsBefore(terms, index, 10), 'oven', 'bakes') ||
    (!countsSomething && (!before || is(before, 'preposition', 'copula')))
  return isCued && value >= OVEN_HEATS.least && value <= OVEN_HEATS.most ? 'heat' : 'count'
}

/** Past the minutes of "1 hour and 20 minutes" or "1h30". */
function endOfHours(terms: readonly Term[], hourAt: number): number {
  const numberAt = skip(terms, hourAt + 1, 'and')
  const [number, unit] = [terms[numberAt], terms[numberAt + 1]]
  if (!is(number, 'number') || is(terms[numberAt + 2], 'before')) return hourAt + 1
  if (unit?.unit?.unit === 'minute') return numberAt + 2
  const isMinutes = numberAt === hourAt + 1 && /^[1-5][05]$/.test(number?.text ?? '')
  return isMinutes && !unit?.unit && !is(unit, 'food') ? numberAt + 1 : hourAt + 1
}

/** Past the rest of "400 g tin", "2 latas de 400 g", "1 inch piece" or "350 degrees F". */
function endOfUnit(terms: readonly Term[], unitAt: number): number {
  const [unit, next, third, fourth] = terms.slice(unitAt, unitAt + 4)
  const kind = unit?.unit?.kind
  const nextKind = next?.unit?.kind
  if (unit?.unit?.unit === 'hour') return endOfHours(terms, unitAt)
  if (kind === 'heat') return nextKind === 'heat' ? unitAt + 2 : unitAt + 1
  if (kind === 'size') return nextKind === 'cut' || nextKind === 'loose' ? unitAt + 2 : unitAt + 1
  if (kind === 'pack' && is(next, 'of') && is(third, 'number') && is(fourth, 'measure')) {
    return unitAt + 4
  }
  return (kind === 'metric' || kind === 'exact') && nextKind === 'pack' ? unitAt + 2 : unitAt + 1
}

/** "Pinch of salt", but not "the bowl of water" or "slices of ham". */
function isBareMeasure(terms: readonly Term[], index: number): boolean {
  const term = terms[index]
  const isVessel = is(term, 'tool') && is(terms[index - 1], 'determiner')
  const isOne = term?.unit?.singular === term?.text && term?.unit?.kind !== 'cut'
  return isOne && !isVessel && is(terms[index + 1], 'of')
}

export function quantityAt(terms: readonly Term[], start: number): Quantity | undefined {
  const first = terms[start]
  if (!is(first, 'number', 'article', 'pair', 'vague', 'span', 'measure')) return undefined
  const found = (kind: Quantity['kind'], end: number, unit?: CountedNoun): Quantity => ({
    kind,
    start,
    end,
    terms: terms.slice(start, end),
    unit,
  })
  if (is(first, 'span')) return found('time', start + 1)
  if (is(first, 'measure')) {
    return isBareMeasure(terms, start) ? found('amount', start + 1, first?.unit) : undefined
  }

  const numberEnd = terms[start + 1]?.text === '×' ? start + 3 : start + 1
  const unitAt = skip(terms, numberEnd, 'size')
  const unit = terms[unitAt]?.unit
  if (unit && (unit.kind !== 'heat' || is(first, 'number'))) {
    const end = endOfUnit(terms, unitAt)
    const last = terms[end - 1]?.unit ?? unit
    return found(isMeasure(last) ? 'amount' : (last.kind as Quantity['kind']), end, unit)
  }
  if (is(first, 'vague')) return found('amount', start + 1)
  if (numberEnd > start + 1) return found('size', numberEnd)
  return found(is(first, 'number') ? kindOfBareNumber(terms, start) : 'count', start + 1)
}

export function quantitiesIn(terms: readonly Term[]): Quantity[] {
  const quantities: Quantity[] = []
  for (let index = 0; index < terms.length;) {
    const quantity = quantityAt(terms, index)
    if (quantity) quantities.push(quantity)
    index = quantity?.end ?? index + 1
  }
  return quantities
}

export const timesIn = (terms: readonly Term[]): Quantity[] =>
  quantitiesIn(terms).filter(({ kind }) => kind === 'time')

export const heatsIn = (terms: readonly Term[]): Quantity[] =>
  quantitiesIn(terms).filter(({ kind }) => kind === 'heat')

/** Times and heats that were said exactly, unlike "in a minute". */
export const settingsIn = (terms: readonly Term[]): Quantity[] =>
  [...timesIn(terms), ...heatsIn(terms)].filter(
    ({ terms: [first], unit }) => is(first, 'number', 'span') || unit?.unit === 'hour'
  )
