import { type Clause, JOINERS } from '../speech/clause'
import { mayBeSame } from '../speech/foods'
import { quantitiesIn, type Quantity, quantityAt } from '../speech/quantities'
import { has, is, type Role, skip, skipBack, type Term, textOf } from '../speech/term'
import { type Mention, type Mentioning, noteAt } from './mentions'

const REACH_IN_CLAUSES = 3
export const BEFORE_AMOUNT: Role[] = [
  ...JOINERS,
  'about',
  'mayCorrect',
  'thing',
  'copula',
  'subject',
  'supply',
  'stop',
  'helper',
]

/** A remark that is an amount and little else: "About two cups." "Two big ones." */
function loneAmount({ terms, mentions }: Mentioning): Quantity | undefined {
  const start = skip(terms, 0, ...BEFORE_AMOUNT)
  const amount = quantityAt(terms, start)
  if (!amount || mentions.some((mention) => mention.amount?.start === start)) return undefined
  const next = terms[amount.end]
  if (amount.kind === 'amount')
    return amount.unit && !is(next, 'of', 'likeness', 'tool') ? amount : undefined
  const isBare = !next || is(next, 'size', 'filler', 'comma')
  return amount.kind === 'count' && is(terms[start], 'number') && isBare ? amount : undefined
}

/** "There's sugar in it as well, two tablespoons." */
function closingAmount({ terms, mentions, action }: Mentioning): Quantity | undefined {
  const mayMeasureOther = action && !is(action.verb, 'adds') && has(terms, 'preposition')
  if (mentions.length !== 1 || mayMeasureOther) return undefined
  const amount = quantitiesIn(terms).at(-1)
  if (amount?.kind !== 'amount' || !amount.unit || amount.unit.kind === 'cut') return undefined
  const isFenced = is(terms[skipBack(terms, amount.start, 'about') - 1], 'comma')
  return isFenced && amount.end === terms.length ? amount : undefined
}

/** "200 grams. Yes, 200 grams of chocolate" measures the chocolate, and nothing before it. */
const isClaimed = (amount: Quantity, later: Mention[]): boolean =>
  later.some((mention) => textOf(mention.amount?.terms ?? []) === textOf(amount.terms))

/** "Two" fits onions, but no butter. */
function mayBeCounted({ terms, words }: Mention, { isAnswer }: Clause): boolean {
  if (has(terms, 'staple', 'potent')) return false
  const isPlural = terms.some(
    (term) => is(term, 'food') && !words.join(' ').includes(term.text.toLowerCase())
  )
  return isAnswer || isPlural || has(terms, 'countable', 'part')
}

/** "It has to be boiling." */
function loneNote({ terms }: Mentioning): Term[] {
  const start = skip(terms, 0, ...BEFORE_AMOUNT)
  const note = noteAt(terms, start)
  return has(terms.slice(0, start), 'helper') && start + note.length === terms.length ? note : []
}

/** "Do you put garlic?" "No garlic." takes back the mentions around it too. */
function spreadRefusal(refusal: Mention, around: Mention[]): void {
  for (const mention of around) {
    const isSame = mayBeSame(mention, refusal) && mention.words.length >= refusal.words.length
    if (isSame && !mention.amount) mention.stance = 'refused'
  }
}

/** Applies what the cook says of a food after naming it, or when asked: its amount, or "none". */
export function applyLaterRemarks(clauses: readonly Mentioning[]): void {
  const mentionsBetween = (from: number, to: number): Mention[] =>
    clauses.slice(Math.max(0, from), to).flatMap(({ mentions }) => mentions)

  clauses.forEach((clause, place) => {
    if (clause.isQuestion) return
    if (has(clause.terms, 'without')) {
      const refusals = clause.mentions.filter(({ stance }) => stance === 'refused')
      for (const refusal of refusals)
        spreadRefusal(refusal, mentionsBetween(place - 1, place + REACH_IN_CLAUSES))
    }
    const [own] = clause.mentions
    if (own) own.amount ??= closingAmount(clause)

    const mention = mentionsBetween(place - REACH_IN_CLAUSES, place).at(-1)
    if (clause.action || mention?.stance !== 'plain') return
    const amount = loneAmount(clause)
    const fits = amount?.kind === 'amount' || mayBeCounted(mention, clause)
    const isUnmeasured = !mention.amount || is(mention.amount.terms[0], 'vague')
    const next = clauses[place + 1]
    const echoes = next && !next.action && !is(next.terms[0], 'and', 'then') ? next.mentions : []
    if (amount && fits && isUnmeasured && !isClaimed(amount, echoes)) {
      mention.amount = amount
      mention.isAnswered = true
    }
    if (mention.note.length === 0) mention.note = loneNote(clause)
  })
}
