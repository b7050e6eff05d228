import type { RecipeLanguage } from '../languages/types'
import { type Clause, isNegated } from '../speech/clause'
import { type FoodName, type FoodPhrase, foodsIn } from '../speech/foods'
import type { Quantity } from '../speech/quantities'
import { has, is, skip, skipBack, type Term, termsBefore } from '../speech/term'
import { amountAfter, amountBefore, withPackSize } from './amounts'

/** One naming of a food. */
export type Mention = FoodName & {
  /** Its name as it was said, with what describes it. */
  terms: Term[]
  /** All of it, from its amount or its article on. */
  phrase: Term[]
  amount?: Quantity
  /** "Finely chopped", "to taste". */
  note: Term[]
  /** What may stand in for it: "or pecans". */
  choices?: Term[]
  /** `aside`: a comparison or a dish's name. `denied`: "don't burn the garlic". `refused`: "no garlic". */
  stance: 'plain' | 'aside' | 'denied' | 'refused'
  /** It may stand for foods that have their own names: "the meat", "the herbs". */
  isGeneric: boolean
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

export type Mentioning = Clause & { mentions: Mention[] }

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

export function noteAt(terms: Term[], index: number): Term[] {
  const start = skip(terms, index, 'comma')
  if (is(terms[start], 'toTaste')) return terms.slice(start, start + 1)
  const end = skipBack(terms, skip(terms, start, 'state', 'manner', 'and'), 'and', 'first')
  const note = terms.slice(start, end)
  const belongsToNext = is(terms[end], 'food', 'sort', 'determiner', 'pronoun', 'article')
  return is(note[0], 'and') || !has(note, 'state') || belongsToNext ? [] : note
}

/** "A chicken, about 4 pounds", "4 fillets, 6 ounces each". */
function weightNote(terms: Term[], foodEnd: number, weight: Quantity): Term[] | undefined {
  const note = terms.slice(skip(terms, foodEnd, 'comma'), skip(terms, weight.end, 'each'))
  return has(note, 'about', 'each') ? note : undefined
}

function stanceOf(
  { terms, action }: Clause,
  start: number,
  end: number,
  amount?: Quantity
): Mention['stance'] {
  const isMeasured = amount?.unit !== undefined || is(amount?.terms[0], 'number')
  // In "like two cups of flour", "like" means "about".
  const isCompared = termsBefore(terms, start, is(terms[start - 1], 'or') ? 3 : 2).some(
    (term) => is(term, 'like') && !(isMeasured && is(term, 'about'))
  )
  const next = terms[skip(terms, end, 'style')]
  const namesDish = is(next, 'dish', 'component') && !is(next, 'food', 'verb') && !isMeasured
  if (isCompared || namesDish || is(terms[end], 'likeness')) return 'aside'
  if (is(terms[skipBack(terms, start, 'or', 'food', 'sort') - 1], 'without')) return 'refused'
  // "Sal no, que ya tiene".
  if (is(terms[end], 'negation') && !isMeasured && end + 1 === terms.length) return 'refused'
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
  const after = amountAfter(terms, end)
  const weight = before?.kind === 'count' && after?.unit ? weightNote(terms, end, after) : undefined
  const name = terms.slice(Math.max(start, described), end).filter((term) => !is(term, 'filler'))
  return {
    head: food.head,
    words: food.words,
    terms: name,
    phrase: terms.slice(phraseStart, end),
    amount: before ? withPackSize(terms, before, end) : after,
    note: clause.isQuestion ? [] : (weight ?? noteAt(terms, end)),
    stance: stanceOf(clause, phraseStart, end, before),
    isGeneric: name.every((term) => is(term, 'generic', 'shape')),
    isMore: has(lead, 'again'),
    isShare: terms
      .slice(before?.end ?? start, start)
      .some((term) => is(term, 'determiner') && !is(term, 'each')),
    isRest: has(lead, 'remaining'),
  }
}

/** Not the verb of "butter the tin", nor the "dates" of a calendar. */
function isMeantAsFood({ start, end }: FoodPhrase, { terms, action }: Clause): boolean {
  const [term, before] = [terms[start], terms[skipBack(terms, start, 'state', 'size') - 1]]
  if (end - start > 1) return true
  if (term === action?.verb)
    return is(term, 'staple') || (!is(term, 'mixes', 'unsure') && has(action?.words ?? [], 'food'))
  return !is(term, 'unsure') || is(before, 'determiner', 'of', 'number', 'measure')
}

export function mentionsIn(clause: Clause, language: RecipeLanguage): Mention[] {
  return foodsIn(clause.terms, language)
    .filter((food) => isMeantAsFood(food, clause))
    .map((food) => toMention(clause, food, language))
}
