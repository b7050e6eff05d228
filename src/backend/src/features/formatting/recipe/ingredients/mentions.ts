import type { Lexicon } from '../../text/lexicon'
import type { RecipeLanguage } from '../languages/types'
import { type Clause, isNegated } from '../speech/clause'
import type { FoodName, FoodPhrase } from '../speech/foods'
import { quantitiesIn, type Quantity, quantityAt } from '../speech/quantities'
import { has, is, type Role, skip, skipBack, type Term, termsBefore } from '../speech/term'
import { foodPhrasesIn } from './food-phrases'

const LINKS: Role[] = ['of', 'determiner', 'again', 'filler', 'remaining']

/** One naming of a food. */
export type Mention = FoodName & {
  /** Its name as it was said, with what describes it. */
  terms: Term[]
  /** All of it, from its amount or its article on. */
  phrase: Term[]
  amount?: Quantity
  /** "Finely chopped", "to taste". */
  note: Term[]
  /** `aside`: a comparison or a dish's name. `denied`: "don't burn the garlic". `refused`: "no garlic". */
  stance: 'plain' | 'aside' | 'denied' | 'refused'
  /** "Another cup". */
  isMore: boolean
  /** "Two of the eggs". */
  isShare: boolean
  /** "The remaining cup". */
  isRest: boolean
  /** The dish is named after it. */
  isInTitle?: boolean
  /** Its amount came in a later remark. */
  isAnswered?: boolean
}

/** Where "finely chopped fresh" or "skinless, boneless" begins before a food. */
function descriptionStart({ terms, action }: Clause, food: FoodPhrase): number {
  let start = skipBack(terms, food.start, 'state', 'sort', 'size')
  const beforeComma = skipBack(terms, start, 'state', 'size', 'comma')
  if (start < food.start && is(terms[beforeComma - 1], 'number', 'of')) start = beforeComma
  if (is(terms[start], 'state', 'sort')) start = skipBack(terms, start, 'manner')
  const verbAt = action ? terms.indexOf(action.verb) : -1
  return skip(
    terms,
    verbAt < food.end - 1 ? Math.max(start, verbAt + 1) : start,
    'again',
    'meanwhile',
    'comma'
  )
}

/** "In a bowl of water" and "a piece of the cabbage" measure nothing. */
function isMeasuring(terms: Term[], { terms: said, start, end, unit }: Quantity): boolean {
  if (is(said[0], 'number')) return true
  const isPlace = is(terms[start - 1], 'preposition') && !is(terms[start - 1], 'with', 'particle')
  if (isPlace && is(said.at(-1), 'tool')) return false
  return unit?.kind !== 'cut' || !is(terms[end + 1], 'determiner')
}

function amountBefore(terms: Term[], food: FoodPhrase, start: number): Quantity | undefined {
  // In "3 cloves", the cloves are the food and no unit.
  const counted = quantityAt(terms.slice(0, food.start), food.start - 1)
  if (counted?.kind === 'count' && is(terms[food.start], 'measure')) return counted
  // A comma may follow the amount, unless that measures a food before it: "flour, 2 cups, sugar".
  const links: Role[] = has(terms.slice(0, start), 'food') ? LINKS : [...LINKS, 'comma']
  const linkStart = skipBack(terms, start, ...links)
  const amount = quantitiesIn(terms).findLast(({ end }) => end >= linkStart && end <= food.start)
  if (amount?.kind === 'amount') return isMeasuring(terms, amount) ? amount : undefined
  const isUncountable = is(terms[food.end - 1], 'staple') && !is(terms[food.end - 1], 'countable')
  if (amount?.kind !== 'count' || isUncountable || is(terms[amount.end], 'comma')) return undefined
  const [first] = amount.terms
  if (!first || !is(first, 'article')) return amount
  const isCounted =
    has(terms.slice(food.start, food.end), 'countable') && !is(terms[food.end - 1], 'form')
  return isCounted ? { ...amount, terms: [{ ...first, text: '1' }] } : undefined
}

/** "The tomato paste, about three tablespoons". */
function amountAfter(terms: Term[], end: number): Quantity | undefined {
  const at = skip(terms, end, 'comma', 'about', 'filler', 'particle')
  const amount = quantitiesIn(terms).find(({ start }) => start >= end && start <= at)
  if (amount?.kind !== 'amount' || !amount.unit || amount.unit.kind === 'cut') return undefined
  const measuresAnother = is(
    terms[skip(terms, amount.end, 'state', 'sort', 'size')],
    'of',
    'food',
    'likeness'
  )
  return measuresAnother || is(amount.terms.at(-1), 'tool') ? undefined : amount
}

export function noteAt(terms: Term[], index: number): Term[] {
  const start = skip(terms, index, 'comma')
  if (is(terms[start], 'toTaste')) return terms.slice(start, start + 1)
  const end = skipBack(terms, skip(terms, start, 'state', 'manner', 'and'), 'and', 'first')
  const note = terms.slice(start, end)
  const belongsToNext = is(terms[end], 'food', 'sort', 'determiner', 'pronoun', 'article')
  return is(note[0], 'and') || !has(note, 'state') || belongsToNext ? [] : note
}

function stanceOf(
  { terms, action }: Clause,
  start: number,
  end: number,
  amount?: Quantity
): Mention['stance'] {
  const isMeasured = amount?.unit !== undefined || is(amount?.terms[0], 'number')
  const isCompared = has(termsBefore(terms, start, 2), 'like') && !isMeasured
  const next = terms[skip(terms, end, 'style')]
  const namesDish = is(next, 'dish', 'component') && !is(next, 'food', 'verb') && !isMeasured
  if (isCompared || namesDish || is(terms[end], 'likeness')) return 'aside'
  if (is(terms[skipBack(terms, start, 'or', 'food', 'sort') - 1], 'without')) return 'refused'
  const isDenied = action ? isNegated(action) : has(termsBefore(terms, start, 3), 'negation')
  return isDenied || is(terms[start - 1], 'negation') ? 'denied' : 'plain'
}

function toMention(clause: Clause, food: FoodPhrase, language: RecipeLanguage): Mention {
  const { terms } = clause
  const described = descriptionStart(clause, food)
  const before = amountBefore(terms, food, described)
  const afterAmount = Math.max(described, before?.end ?? 0)
  // A size belongs to the name only where things are counted: "2 large eggs", but "little salt".
  const start =
    before?.kind === 'count' ? afterAmount : Math.min(food.start, skip(terms, afterAmount, 'size'))
  const end = language.nounPlace === 'first' ? skip(terms, food.end, 'state', 'sort') : food.end
  const phraseStart = skipBack(
    terms,
    before?.start ?? described,
    'determiner',
    'article',
    'remaining',
    'again'
  )
  const lead = terms.slice(phraseStart, start)
  return {
    head: food.head,
    words: food.words,
    terms: terms.slice(Math.max(start, described), end).filter((term) => !is(term, 'filler')),
    phrase: terms.slice(phraseStart, end),
    amount: before ?? amountAfter(terms, end),
    note: noteAt(terms, end),
    stance: stanceOf(clause, phraseStart, end, before),
    isMore: has(lead, 'again'),
    isShare: terms
      .slice(before?.end ?? start, start)
      .some((term) => is(term, 'determiner') && !is(term, 'each')),
    isRest: has(lead, 'remaining'),
  }
}

/** "A teaspoon each of salt and cumin" measures every food up to the one after "and". */
function withSharedAmounts(mentions: Mention[], terms: Term[]): Mention[] {
  let shared: Quantity | undefined
  return mentions.map((mention) => {
    const amount = mention.amount ?? shared
    const endsList =
      !mention.amount && is(terms[terms.indexOf(mention.phrase[0] as Term) - 1], 'and')
    shared = amount && is(terms[amount.end], 'each') && !endsList ? amount : undefined
    return { ...mention, amount }
  })
}

export function mentionsIn(clause: Clause, language: RecipeLanguage, lexicon: Lexicon): Mention[] {
  const foods = foodPhrasesIn(clause, language, lexicon)
  return withSharedAmounts(
    foods.map((food) => toMention(clause, food, language)),
    clause.terms
  )
}
