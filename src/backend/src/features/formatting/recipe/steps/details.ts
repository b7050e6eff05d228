import { tidy } from '../speech/clause'
import { heatsIn, timesIn } from '../speech/quantities'
import { has, is, skip, type Term } from '../speech/term'
import type { Heard } from '../telling'
import type { Instruction } from './instruction'

/** "Ten minutes passed" says more than a time, and so adds none. */
const saysMore = (term?: Term): boolean =>
  term?.roles.size === 0 || (is(term, 'past') && !is(term, 'command'))

/** What a remark adds to the instruction before it: "That'll take about ten minutes". */
export function timingIn({ terms }: Heard, instructed: Term[]): Term[] {
  const timing = tidy(terms.slice(terms.findIndex((term) => is(term, 'takes')) + 1))
  const opening = skip(timing, 0, 'about', 'preposition', 'manner')
  const supplies = (find: typeof timesIn): boolean =>
    find(timing).some(({ start, end }) => start <= opening && !saysMore(timing[end])) &&
    find(instructed).length === 0
  const endsIt = is(timing[0], 'until') && !is(timing[0], 'stop') && !has(instructed, 'until')
  // "Three hours at 300" is a step of its own, unless something was just put on to cook.
  const isWhole = timesIn(timing).length > 0 && heatsIn(timing).length > 0
  if (isWhole && !has(instructed, 'heats', 'bakes', 'oven')) return []
  return supplies(timesIn) || supplies(heatsIn) || endsIt ? timing : []
}

/** Whether a remark holds the amount of the food that an instruction ends with: "Four tablespoons." */
export function measures(
  { terms }: Heard,
  { clauses: [{ mentions }], words }: Instruction
): boolean {
  const food = mentions.at(-1)
  const isNear = words.slice(-2).some((term) => food?.terms.includes(term))
  return isNear && terms.some((term) => term === food?.amount?.terms[0])
}
