import { type Clause, JOINERS } from '../speech/clause'
import { mayBeSame } from '../speech/foods'
import { type Quantity, quantityAt } from '../speech/quantities'
import { has, is, type Role, skip, type Term } from '../speech/term'
import { type Mention, noteAt } from './mentions'

const REACH_IN_CLAUSES = 3
export const BEFORE_AMOUNT: Role[] = [
  ...JOINERS,
  'about',
  'thing',
  'copula',
  'subject',
  'supply',
  'stop',
  'helper',
]

type Mentioning = Clause & { mentions: Mention[] }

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
    const mention = mentionsBetween(place - REACH_IN_CLAUSES, place).at(-1)
    if (clause.action || mention?.stance !== 'plain') return
    const amount = loneAmount(clause)
    const isCounted = !has(mention.terms, 'staple', 'potent')
    const fits = amount?.kind === 'amount' || isCounted
    if (amount && fits && (!mention.amount || is(mention.amount.terms[0], 'vague'))) {
      mention.amount = amount
      mention.isAnswered = true
    }
    if (mention.note.length === 0) mention.note = loneNote(clause)
  })
}
