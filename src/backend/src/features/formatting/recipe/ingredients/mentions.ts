import type { Lexicon } from '../../text/lexicon'
import type { RecipeLanguage } from '../languages/types'
import { type Clause, isNegated } from '../speech/clause'
import { type FoodName, type FoodPhrase, foodsIn } from '../speech/foods'
import { quantitiesIn, type Quantity } from '../speech/quantities'
import { has, is, skip, skipBack, type Term, termsBefore } from '../speech/term'

/** One naming of a food. */
export type Mention = FoodName & {
  clause: Clause
  /** Its name as it was said, with what describes it. */
  terms: Term[]
  amount?: Quantity
  /** "Finely chopped", "to taste". */
  note: Term[]
  /** `aside` is a comparison or a dish's name, and `refused` is "no garlic". */
  stance: 'plain' | 'aside' | 'refused'
  /** "Another cup". */
  isMore: boolean
  /** "Two of the eggs", "the remaining cup". */
  isShare: boolean
  /** Its amount came in a later remark. */
  isAnswered?: boolean
}

const LONGEST_UNKNOWN_NAME = 2

/** A word that we do not know is a food if it is measured: "half a teaspoon of amchur". */
function unknownFoods(terms: Term[], known: FoodPhrase[], lexicon: Lexicon): FoodPhrase[] {
  const isUnknown = (term?: Term): boolean =>
    term?.roles.size === 0 &&
    !term.unit &&
    /^\p{L}{3,}$/u.test(term.text) &&
    !lexicon.isStopword(term.text.toLowerCase())
  return quantitiesIn(terms).flatMap(({ kind, unit, end: amountEnd, terms: [first] }) => {
    const start = skip(terms, amountEnd, 'of', 'state', 'sort')
    const isMeasured = is(first, 'number') || (unit?.kind === 'loose' && start > amountEnd)
    if (kind !== 'amount' || !unit || unit.kind === 'cut' || !isMeasured) return []
    let end = start
    while (end < start + LONGEST_UNKNOWN_NAME && isUnknown(terms[end])) end++
    const words = terms.slice(start, end).map(({ text }) => text.toLowerCase())
    const next = known.find((food) => food.start === end)
    if (end === start) return []
    if (next) return { ...next, start, words: [...words, ...next.words] }
    return { start, end, words, head: words.at(-1) ?? '' }
  })
}

function amountBefore(
  terms: Term[],
  quantities: Quantity[],
  food: FoodPhrase,
  start: number
): Quantity | undefined {
  const linkStart = skipBack(terms, start, 'of', 'determiner', 'again', 'filler', 'remaining')
  const amount = quantities.findLast(({ end }) => end >= linkStart && end <= food.start)
  if (amount?.kind === 'amount') {
    const isVessel =
      is(amount.terms[0], 'article') &&
      is(amount.terms.at(-1), 'tool') &&
      is(terms[amount.start - 1], 'preposition') &&
      !is(terms[amount.start - 1], 'with', 'particle')
    const isCut =
      amount.unit?.kind === 'cut' &&
      !is(amount.terms[0], 'number') &&
      has(terms.slice(amount.end, start), 'determiner')
    return isVessel || isCut ? undefined : amount
  }
  if (amount?.kind !== 'count') return undefined
  const [first] = amount.terms
  if (!first || !is(first, 'article')) return amount
  const isCounted =
    has(terms.slice(food.start, food.end), 'countable') && !is(terms[food.end - 1], 'form')
  return isCounted ? { ...amount, terms: [{ ...first, text: '1' }] } : undefined
}

/** "The tomato paste, about three tablespoons". */
function amountAfter(terms: Term[], quantities: Quantity[], end: number): Quantity | undefined {
  const at = skip(terms, end, 'comma', 'about', 'filler', 'particle')
  const amount = quantities.find(({ start }) => start >= end && start <= at)
  if (amount?.kind !== 'amount' || !amount.unit || amount.unit.kind === 'cut') return undefined
  const measuresAnother = is(terms[skip(terms, amount.end, 'state', 'sort', 'size')], 'of', 'food')
  return measuresAnother || is(amount.terms.at(-1), 'tool') ? undefined : amount
}

function noteAt(terms: Term[], index: number): Term[] {
  const start = skip(terms, index, 'comma')
  if (is(terms[start], 'toTaste')) return terms.slice(start, start + 1)
  const end = skipBack(terms, skip(terms, start, 'state', 'manner', 'and'), 'and')
  const note = terms.slice(start, end)
  const belongsToNext = is(terms[end], 'food', 'sort', 'determiner', 'pronoun', 'number', 'article')
  return is(note[0], 'and') || !has(note, 'state') || belongsToNext ? [] : note
}

function stanceOf(
  { terms, action }: Clause,
  start: number,
  end: number,
  amount?: Quantity
): Mention['stance'] {
  const phraseStart = skipBack(terms, amount?.start ?? start, 'determiner', 'article', 'of')
  const listStart = skipBack(terms, phraseStart, 'or', 'food', 'sort')
  const isExact = is(amount?.terms[0], 'number')
  const isCompared = has(termsBefore(terms, phraseStart, 2), 'like') && !isExact && !amount?.unit
  const namesDish =
    is(terms[skip(terms, end, 'style')], 'dish', 'component', 'likeness') &&
    !is(terms[end], 'food', 'verb')
  if (isCompared || namesDish) return 'aside'
  const isDenied = action ? isNegated(action) : has(termsBefore(terms, phraseStart, 3), 'negation')
  return isDenied || is(terms[listStart - 1], 'without', 'negation') ? 'refused' : 'plain'
}

export function mentionsIn(clause: Clause, language: RecipeLanguage, lexicon: Lexicon): Mention[] {
  const { terms, action } = clause
  const quantities = quantitiesIn(terms)
  const known = foodsIn(terms, language).filter(
    ({ start }) => terms[start] !== action?.verb || is(action?.verb, 'sort', 'staple')
  )
  const unknown = unknownFoods(terms, known, lexicon)
  const foods = [
    ...unknown,
    ...known.filter(({ end }) => !unknown.some((food) => food.end === end)),
  ]

  return foods
    .sort((a, b) => a.start - b.start)
    .map((food) => {
      const afterVerb = action ? terms.indexOf(action.verb) + 1 : 0
      const described = skipBack(
        terms,
        skipBack(terms, food.start, 'state', 'sort', 'size'),
        'manner'
      )
      const first = skip(
        terms,
        afterVerb < food.end ? Math.max(described, afterVerb) : described,
        'again',
        'vague'
      )
      const end = language.nounPlace === 'first' ? skip(terms, food.end, 'state', 'sort') : food.end
      const before = amountBefore(terms, quantities, food, first)
      const start = Math.max(first, before?.end ?? 0)
      const amount = before ?? amountAfter(terms, quantities, end)
      const lead = terms.slice(Math.max(0, (before?.start ?? start) - 2), start)
      return {
        head: food.head,
        words: food.words,
        clause,
        terms: terms.slice(start, end),
        amount,
        note: noteAt(terms, end),
        stance: stanceOf(clause, start, end, before),
        isMore: has(lead, 'again'),
        isShare:
          has(lead, 'remaining') || has(terms.slice(before?.end ?? start, start), 'determiner'),
      }
    })
}
