import type { FoodPhrase } from '../speech/foods'
import { quantitiesIn, type Quantity, quantityAt } from '../speech/quantities'
import { has, is, type Role, skip, skipBack, type Term } from '../speech/term'

const LINKS: Role[] = ['of', 'determiner', 'again', 'filler', 'remaining']

/** "1 lb 4 oz" and "2 cups plus 2 tablespoons" are one amount each. */
function withLargerPart(terms: Term[], amount: Quantity): Quantity {
  const joint = skipBack(terms, amount.start, 'and', 'less')
  const larger = quantitiesIn(terms).find(({ end }) => end === joint)
  if (larger?.unit?.kind !== 'exact' || amount.unit?.kind !== 'exact') return amount
  const measuresAnother =
    is(terms[larger.start - 1], 'food') || larger.unit.unit === amount.unit.unit
  const followsFood = is(terms[joint], 'and') && is(terms[larger.start - 2], 'food')
  if (measuresAnother || followsFood) return amount
  return { ...larger, end: amount.end, terms: terms.slice(larger.start, amount.end) }
}

/** "In a bowl of water" and "a piece of the cabbage" measure nothing. */
function isMeasuring(terms: Term[], { terms: said, start, end, unit }: Quantity): boolean {
  if (is(said[0], 'number')) return true
  const isPlace = is(terms[start - 1], 'preposition') && !is(terms[start - 1], 'with', 'particle')
  if (isPlace && is(said.at(-1), 'tool')) return false
  return unit?.kind !== 'cut' || !is(terms[end + 1], 'determiner')
}

export function amountBefore(terms: Term[], food: FoodPhrase, start: number): Quantity | undefined {
  // In "3 cloves", the cloves are the food and no unit.
  const counted = quantityAt(terms.slice(0, food.start), food.start - 1)
  if (counted?.kind === 'count' && is(terms[food.start], 'measure')) return counted
  // A comma may follow the amount, unless that measures a food before it: "flour, 2 cups, sugar".
  const links: Role[] = has(terms.slice(0, start), 'food') ? LINKS : [...LINKS, 'comma']
  const linkStart = skipBack(terms, start, ...links)
  const amount = quantitiesIn(terms).findLast(({ end }) => end >= linkStart && end <= food.start)
  if (amount?.kind === 'amount')
    return isMeasuring(terms, amount) ? withLargerPart(terms, amount) : undefined
  const isUncountable = is(terms[food.end - 1], 'staple') && !is(terms[food.end - 1], 'countable')
  if (amount?.kind !== 'count' || isUncountable || is(terms[amount.end], 'comma')) return undefined
  const [first] = amount.terms
  if (!first || !is(first, 'article')) return amount
  const isCounted =
    has(terms.slice(food.start, food.end), 'countable', 'measure') &&
    !is(terms[food.end - 1], 'form')
  return isCounted ? { ...amount, terms: [{ ...first, text: '1' }] } : undefined
}

/** The size that follows the food: "2 tins of tomatoes, 400 g each", "2 latas de tomate de 400 g". */
export function withPackSize(terms: Term[], packs: Quantity, foodEnd: number): Quantity {
  const size = quantityAt(terms, skip(terms, foodEnd, 'comma', 'about', 'of'))
  const [count, ...pack] = packs.terms
  const isWeight = size?.unit?.kind === 'metric' || size?.unit?.unit === 'ounce'
  if (!count || packs.unit?.kind !== 'pack' || !size || !isWeight) return packs
  if (is(terms[foodEnd], 'of')) {
    return { ...packs, terms: [...packs.terms, ...terms.slice(foodEnd, size.end)] }
  }
  if (!is(terms[size.end], 'each')) return packs
  return { ...packs, terms: [count, { ...count, text: '×', gap: ' ' }, ...size.terms, ...pack] }
}

/** "The tomato paste, about three tablespoons". */
export function amountAfter(terms: Term[], end: number): Quantity | undefined {
  const at = skip(terms, end, 'comma', 'about', 'filler', 'particle')
  const amount = quantitiesIn(terms).find(({ start }) => start >= end && start <= at)
  if (amount?.kind === 'count') {
    const isCount = !is(terms[end - 1], 'staple', 'potent') && is(amount.terms[0], 'number')
    const standsAlone = !terms[amount.end] || is(terms[amount.end], 'comma')
    return isCount && standsAlone ? amount : undefined
  }
  if (amount?.kind !== 'amount' || !amount.unit) return undefined
  const isCounted = is(terms[end], 'comma') && is(amount.terms[0], 'number') && at === end + 1
  if (amount.unit.kind === 'cut' && !isCounted) return undefined
  const measuresAnother = is(
    terms[skip(terms, amount.end, 'state', 'sort', 'size')],
    'of',
    'food',
    'likeness'
  )
  const isLargerPart = is(terms[amount.end], 'number') && terms[amount.end]?.sentence.punctuated
  return measuresAnother || isLargerPart || is(amount.terms.at(-1), 'tool') ? undefined : amount
}
