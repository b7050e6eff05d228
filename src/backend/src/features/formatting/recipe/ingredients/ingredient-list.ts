import { capitalise, type Ingredient } from '@hearleaf/contracts'
import { sourcesOf } from '../../transcript'
import { mayBeSame, mayReferTo } from '../speech/foods'
import { valueOf } from '../speech/quantities'
import { has, is, sentencesOf, textOf } from '../speech/term'
import type { Instruction } from '../steps/instructions'
import { type Heard, isListOfFoods, type Telling } from '../telling'
import { groupsOf } from './groups'
import type { Mention } from './mentions'

/** One line of the list, from all that was said of its food. */
export type Listed = {
  /** The fullest name. */
  named: Mention
  measured?: Mention
  noted?: Mention
  group?: string
  /** The amount was said in a step, and so is not a total that later steps draw on. */
  isUsedUp: boolean
}

const isExact = (mention?: Mention): boolean =>
  mention?.amount !== undefined &&
  (mention.amount.unit !== undefined || valueOf(mention.amount) !== undefined)

/** Whether a second amount for a food is a second use of it, and no repeat or share of the first. */
function isSecondUse(mention: Mention, line: Listed, isInStep: boolean, group?: string): boolean {
  const [first, second] = [line.measured?.amount, mention.amount]
  if (!first || !second || !isExact(line.measured) || !isExact(mention)) return false
  if (mention.isShare) return line.isUsedUp && has(mention.clause.terms, 'remaining')
  if (mention.isMore || (group !== undefined && group !== line.group)) return true
  const isSameUnit = first.unit?.unit === second.unit?.unit
  const [had, now] = [valueOf(first) ?? 0, valueOf(second) ?? 0]
  if (isSameUnit && had === now) return isInStep && line.isUsedUp && second.unit !== undefined
  if (is(second.terms[0], 'article') && !second.unit) return isInStep && line.isUsedUp
  return !(isSameUnit && now < had && isInStep && !line.isUsedUp)
}

function addTo(lines: Listed[], mention: Mention, isInStep: boolean, group?: string): void {
  const same = lines.filter(
    ({ named, measured }) =>
      mayReferTo(mention, named) ||
      (mayReferTo(named, mention) &&
        (!isExact(measured) || (has(mention.terms, 'part') && !isExact(mention))))
  )
  const line = same.findLast((candidate) => !isSecondUse(mention, candidate, isInStep, group))
  const measured = mention.amount && mention
  const noted = mention.note.length > 0 ? mention : undefined
  if (!line) {
    lines.push({ named: mention, measured, noted, group, isUsedUp: isInStep })
    return
  }
  line.noted ??= noted
  if (isExact(line.measured)) return
  const isFuller = mention.words.length > line.named.words.length && !has(mention.terms, 'part')
  if (isFuller || (isExact(mention) && mayReferTo(line.named, mention))) line.named = mention
  if (isExact(mention) && !mention.isShare) Object.assign(line, { measured, isUsedUp: isInStep })
}

/** Whether the cook uses the food, and does not only talk of it. */
function isUsed(mention: Mention, clause: Heard, isInStep: boolean): boolean {
  if (mention.stance !== 'plain') return false
  if (clause.isQuestion) return mention.isAnswered === true
  if (isInStep) return true
  if (clause.isOption || clause.isChatter) return false
  return (
    mention.amount !== undefined ||
    has(clause.terms, 'supply', 'fetches', 'toTaste') ||
    isListOfFoods(clause)
  )
}

export function listIngredients(telling: Telling, instructions: readonly Instruction[]): Listed[] {
  const inSteps = new Set(instructions.flatMap(({ clauses }) => clauses))
  const groups = groupsOf(telling)
  const lines: Listed[] = []
  for (const clause of telling.heard) {
    const isInStep = inSteps.has(clause)
    for (const mention of clause.mentions) {
      const usesUp = isInStep && !is(clause.action?.verb, 'fetches')
      if (isUsed(mention, clause, isInStep)) addTo(lines, mention, usesUp, groups.get(clause))
    }
  }
  const order = [...new Set([undefined, ...lines.map(({ group }) => group)])]
  const isDivided = new Set(lines.map(({ group }) => group)).size > 1
  return lines
    .map((line) => (isDivided ? line : { ...line, group: undefined }))
    .sort((a, b) => order.indexOf(a.group) - order.indexOf(b.group))
}

export const isListed = (mention: Mention, lines: readonly Listed[]): boolean =>
  lines.some(({ named }) => mayBeSame(mention, named))

export function toIngredient(
  { named, measured, noted, group }: Listed,
  id: string,
  { lang }: Telling
): Ingredient {
  const amount = measured?.amount?.terms ?? []
  const item = [textOf(named.terms), textOf(noted?.note ?? [])].filter(Boolean).join(', ')
  return {
    id,
    ...(amount.length > 0 && { qty: textOf(amount.filter((term) => !is(term, 'again'))) }),
    item,
    ...(group && { group: capitalise(group, lang) }),
    sources: sourcesOf(sentencesOf([...(measured?.terms ?? []), ...amount, ...named.terms])),
  }
}
