import { capitalise, commaList, type Ingredient, kitchenOf, type Lang } from '@hearleaf/contracts'
import { sourcesOf } from '../../transcript'
import { mayBeSame, mayReferTo } from '../speech/foods'
import { valueOf } from '../speech/quantities'
import { has, is, sentencesOf, type Term, textOf } from '../speech/term'
import type { Instruction } from '../steps/instruction'
import type { Telling } from '../telling'
import type { Mention } from './mentions'
import { findUses, type Use } from './uses'

/** One line of the list, from all that was said of its food. */
export type Listed = {
  /** Where it has its fullest name. */
  named: Mention
  measured?: Use
  noted?: Mention
  group?: string
  /** It is used only when the dish is served. */
  isSide: boolean
  /** A step has put all of it in. */
  isSpent?: boolean
}

function isExact(mention?: Mention): boolean {
  const amount = mention?.amount
  return amount !== undefined && (amount.unit !== undefined || valueOf(amount) !== undefined)
}

function isSameFood(use: Use, { named, measured }: Listed): boolean {
  if (mayReferTo(use, named)) {
    // After "a spoon of sesame oil" has gone in, "a little oil" is another oil.
    const isOtherSort = use.words.length < named.words.length && has(use.terms, 'staple')
    return !(isOtherSort && use.amount && !use.isMore && measured?.role === 'added')
  }
  if (mayReferTo(named, use)) return !isExact(measured) || (has(use.terms, 'part') && !isExact(use))
  if (use.amount) return false
  const isRecalled =
    use.role === 'named' &&
    use.words.every((word) => named.words.includes(word)) &&
    is(use.phrase[0], 'determiner')
  const mayBeShortened = use.words.length > 1 || has(use.terms, 'part')
  return isRecalled || (mayBeShortened && textOf(named.terms).endsWith(textOf(use.terms)))
}

/** Whether a second amount for a food is a second use of it, and no repeat or share of the first. */
function isSecondUse(use: Use, { measured: first, group, isSpent }: Listed): boolean {
  if (!first?.amount || !use.amount || !isExact(first) || !isExact(use)) return false
  const wasTotal = first.role === 'named'
  if (use.isRest) return !wasTotal
  if (use.isShare) return false
  if (use.isMore || (group !== undefined && use.group !== group)) return true
  const isOffhand = use.role === 'named' || use.amount.unit?.kind === 'cut'
  if (isOffhand && !is(use.amount.terms[0], 'number')) return false

  if (first.amount.unit?.unit !== use.amount.unit?.unit) return true
  const [had, now] = [valueOf(first.amount) ?? 0, valueOf(use.amount) ?? 0]
  if (had === now) return first.role === 'added' && use.role === 'added'
  if (use.role === 'named' && !['exact', 'metric'].includes(use.amount.unit?.kind ?? ''))
    return false
  return !(now < had && wasTotal && !isSpent && use.role !== 'named')
}

function addTo(lines: Listed[], use: Use): void {
  const line = lines.findLast((each) => isSameFood(use, each) && !isSecondUse(use, each))
  const noted = use.note.length > 0 ? use : undefined
  if (!line) {
    const isSide = use.role === 'served' && !use.isInTitle
    lines.push({ named: use, measured: use.amount && use, noted, group: use.group, isSide })
    return
  }
  line.isSide &&= use.role === 'served' || use.role === 'named'
  line.isSpent ||= use.role !== 'named' && !use.amount && !has(use.terms, 'countable')
  if (isExact(line.measured)) return
  line.noted ??= noted
  const isFuller = use.words.length > line.named.words.length && !has(use.terms, 'part')
  if (isFuller || (isExact(use) && mayReferTo(line.named, use))) line.named = use
  // "Two of the eggs" and "a cup of the pasta water" leave the whole amount unsaid.
  const isOnlyPart = use.isShare && (use.amount?.kind === 'count' || has(use.terms, 'staple'))
  if (isExact(use) && !isOnlyPart) line.measured = use
}

export function listIngredients(telling: Telling, instructions: readonly Instruction[]): Listed[] {
  const lines: Listed[] = []
  for (const use of findUses(telling, instructions)) addTo(lines, use)
  const groups = new Set(lines.map(({ group }) => group))
  if (groups.size === 1) return lines.map(({ group, ...line }) => line)
  const order = [undefined, ...groups]
  return lines.sort((a, b) => order.indexOf(a.group) - order.indexOf(b.group))
}

export const isListed = (mention: Mention, lines: readonly Listed[]): boolean =>
  lines.some(({ named }) => mayBeSame(mention, named))

/** A list has no cases, so the article of "mit einem Bund" is written as 1. So is a missing one. */
function writeQty(amount: Term[], lang: Lang): string {
  const plainArticles = commaList(kitchenOf(lang).words.articles).slice(0, 2)
  const isDeclined = (term: Term): boolean =>
    is(term, 'article') && !plainArticles.includes(term.text)
  const text = textOf(amount.map((term) => (isDeclined(term) ? { ...term, text: '1' } : term)))
  return is(amount[0], 'measure') ? `1 ${text}` : text
}

export function toIngredient(
  { named, measured, noted, group, isSide }: Listed,
  id: string,
  { lang, language }: Telling
): Ingredient {
  const amount = measured?.amount?.terms.filter((term) => !is(term, 'again', 'filler')) ?? []
  const { undecline = (text: string): string => text } = language
  const name = undecline(textOf([...named.terms, ...(named.choices ?? [])]))
  const notes = [noted && textOf(noted.note), isSide && language.toServe].filter(Boolean)
  return {
    id,
    ...(amount.length > 0 && { qty: undecline(writeQty(amount, lang)) }),
    item: [name, ...notes].join(', '),
    ...(group && { group: capitalise(group, lang) }),
    sources: sourcesOf(sentencesOf([...amount, ...(measured?.terms ?? []), ...named.terms])),
  }
}
