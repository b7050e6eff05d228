import type { Lexicon } from '../../text/lexicon'
import type { RecipeLanguage } from '../languages/types'
import type { Clause } from '../speech/clause'
import { type FoodPhrase, foodsIn } from '../speech/foods'
import { quantitiesIn, type Quantity } from '../speech/quantities'
import { is, skip, skipBack, type Term } from '../speech/term'

const LONGEST_UNKNOWN_NAME = 2

function mayBeInName(term: Term | undefined, lexicon: Lexicon): boolean {
  if (!term || term.unit || !/^\p{L}{3}/u.test(term.text)) return false
  if (term.roles.size === 0) return !lexicon.isStopword(term.text.toLowerCase())
  return is(term, 'style', 'dish') && !is(term, 'food', 'component', 'verb')
}

/** Words that we do not know are a food, or a sort of one, if they are measured. */
function measuredPhrase(
  terms: Term[],
  { kind, unit, end: amountEnd, terms: [first] }: Quantity,
  known: FoodPhrase[],
  lexicon: Lexicon
): FoodPhrase[] {
  const isCount = kind === 'count' && is(first, 'number')
  const isMeasure = kind === 'amount' && unit !== undefined && is(first, 'number', 'article')
  const start = skip(terms, amountEnd, 'of', 'state', 'sort', 'size')
  let end = start
  while (end < start + LONGEST_UNKNOWN_NAME && mayBeInName(terms[end], lexicon)) end++
  if (end === start || !(isCount || isMeasure)) return []

  const words = terms.slice(start, end).map(({ text }) => text.toLowerCase())
  const food = known.find((each) => each.start === end)
  if (food) return [{ ...food, start, words: [...words, ...food.words] }]
  const standsAlone =
    !terms[end] || is(terms[end], 'comma', 'and', 'number', 'article', 'preposition', 'particle')
  const isSure = isMeasure && unit.kind !== 'cut' && !is(terms[amountEnd - 1], 'tool')
  return isSure && standsAlone ? [{ start, end, words, head: words.at(-1) ?? '' }] : []
}

/** The foods of a clause in their order: those that we know, and "half a teaspoon of amchur". */
export function foodPhrasesIn(
  { terms, action }: Clause,
  language: RecipeLanguage,
  lexicon: Lexicon
): FoodPhrase[] {
  const known = foodsIn(terms, language).filter(({ start, end }) => {
    const [term, before] = [terms[start], terms[skipBack(terms, start, 'state', 'size') - 1]]
    if (end - start > 1) return true
    if (term === action?.verb) return is(term, 'staple')
    return !is(term, 'unsure') || is(before, 'determiner', 'of', 'number', 'measure')
  })
  const measured = quantitiesIn(terms).flatMap((amount) =>
    measuredPhrase(terms, amount, known, lexicon)
  )
  const others = known.filter(({ end }) => !measured.some((food) => food.end === end))
  return [...measured, ...others].sort((a, b) => a.start - b.start)
}
