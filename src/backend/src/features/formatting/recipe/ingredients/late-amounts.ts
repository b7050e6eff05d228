import { JOINERS } from '../speech/clause'
import { type Quantity, quantityAt } from '../speech/quantities'
import { has, is, skip } from '../speech/term'
import type { Heard } from '../telling'

const REACH_IN_CLAUSES = 3
const LONGEST_BARE_COUNT = 3

/** A remark that is an amount and little else: "About two cups." "Two big ones." */
function loneAmount({ terms, action, isQuestion, mentions }: Heard): Quantity | undefined {
  if (action || isQuestion) return undefined
  const at = skip(terms, 0, ...JOINERS, 'about', 'thing', 'copula', 'subject', 'supply', 'stop')
  const amount = quantityAt(terms, at)
  if (!amount || mentions.some((mention) => mention.amount?.start === at)) return undefined
  if (amount.kind === 'amount')
    return amount.unit && !is(terms[amount.end], 'of') ? amount : undefined
  const comma = terms.findIndex((term, index) => index > at && is(term, 'comma'))
  const rest = terms.slice(amount.end, comma < 0 ? undefined : comma)
  const isBare =
    rest.length < LONGEST_BARE_COUNT &&
    (rest.length === 0 || has(rest, 'size', 'filler', 'pronoun'))
  return amount.kind === 'count' && is(terms[at], 'number') && isBare ? amount : undefined
}

/** Gives an amount that was said on its own to the food that was just named, or asked about. */
export function attachLateAmounts(heard: readonly Heard[]): void {
  heard.forEach((clause, place) => {
    const amount = loneAmount(clause)
    if (!amount) return
    const recent = heard.slice(Math.max(0, place - REACH_IN_CLAUSES), place)
    const mention = recent.flatMap(({ mentions }) => mentions).at(-1)
    const isUnmeasured = !mention?.amount || is(mention.amount.terms[0], 'vague')
    if (mention?.stance === 'plain' && isUnmeasured)
      Object.assign(mention, { amount, isAnswered: true })
  })
}
