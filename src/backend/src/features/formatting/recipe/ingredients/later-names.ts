import { commaList } from '@hearleaf/contracts'
import type { RecipeLanguage } from '../languages/types'
import { has, is, skipBack, type Term } from '../speech/term'
import type { Mention, Mentioning } from './mentions'

/** The stock of "pour in the stock", and not of "put it back in the stock". */
function isPouredIn({ phrase }: Mention, { terms, action }: Mentioning): boolean {
  const before = terms[skipBack(terms, terms.indexOf(phrase[0] as Term), 'particle') - 1]
  return !action || is(before, 'adds', 'and', 'comma', 'with')
}

/** "The pasta" after spaghetti, and "the broth" that the water became, are nothing more to buy. */
export function markLaterNames(
  clauses: readonly Mentioning[],
  { laterNames }: RecipeLanguage
): void {
  const said = clauses
    .flatMap((clause) => clause.mentions.map((mention) => ({ mention, clause })))
    .filter(({ mention }) => mention.stance === 'plain')
  for (const [name, foods] of Object.entries(laterNames)) {
    const uses = said.filter(({ mention }) => mention.head === name)
    const [first] = uses
    if (!first) continue
    const { mention, clause } = first
    const source = said
      .slice(0, said.indexOf(first))
      .find((earlier) => commaList(foods).includes(earlier.mention.head))
    const isKnown = mention.terms.length === 1 && has(mention.phrase, 'determiner')
    if (!source || !isKnown) continue
    if (has(source.mention.terms, 'staple') && isPouredIn(mention, clause)) continue
    for (const use of uses) use.mention.isGeneric = true
  }
}
