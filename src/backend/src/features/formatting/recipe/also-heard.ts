import type { Line, RecipeBody } from '@hearleaf/contracts'
import { sourcesOf } from '../transcript'
import { isListed, type Listed } from './ingredients/ingredient-list'
import { onlyWashes, standsForOthers } from './ingredients/uses'
import { quote, tidy } from './speech/clause'
import { quantitiesIn, settingsIn } from './speech/quantities'
import { is, sentencesOf, skip, type Term, textOf } from './speech/term'
import type { Telling } from './telling'

const CONTEXT_TERMS = 8

type Suggestion = RecipeBody['suggestions'][number]

/** Each spoken time, heat, measure and food that the card shows nowhere else. */
export function findUnplaced(
  { heard, lang }: Telling,
  listed: readonly Listed[],
  shown: readonly Line[]
): Suggestion[] {
  const amounts = listed.map(({ measured }) => textOf(measured?.amount?.terms ?? []))
  let card = ` ${[...amounts, ...shown.map(({ text }) => text)].join(' ')}`.toLowerCase()
  const isShown = (terms: readonly Term[]): boolean =>
    card.includes(` ${textOf(terms).toLowerCase()}`)
  const unplaced: Suggestion[] = []
  const add = (line: Omit<Suggestion, 'id'>): void => {
    unplaced.push({ id: `heard-${unplaced.length}`, ...line })
    card += ` ${line.text.toLowerCase()}`
  }

  for (const clause of heard) {
    const { terms, mentions, isQuestion } = clause
    const measures = quantitiesIn(terms).filter(
      (each) => each.kind === 'amount' && is(each.terms[0], 'number')
    )
    for (const { terms: said, start, end } of [
      ...settingsIn(terms),
      ...(isQuestion ? [] : measures),
    ]) {
      const context = tidy(terms.slice(Math.max(0, start - CONTEXT_TERMS), end + CONTEXT_TERMS))
      if (!isShown(said)) add({ ...quote(context, lang, isQuestion ? '?' : '.'), list: 'steps' })
    }
    if (clause.isChatter || (isQuestion && clause.isOption)) continue
    for (const mention of mentions) {
      const name = mention.terms.filter((term) => is(term, 'food'))
      const isPlaced = isListed(mention, listed) || standsForOthers(mention) || isShown(name)
      if (mention.stance !== 'plain' || isPlaced || onlyWashes(mention, clause)) continue
      const phrase = mention.phrase.slice(skip(mention.phrase, 0, 'determiner'))
      add({ text: textOf(phrase), sources: sourcesOf(sentencesOf(phrase)), list: 'ingredients' })
    }
  }
  return unplaced
}
