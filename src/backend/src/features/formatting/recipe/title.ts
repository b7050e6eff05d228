import { has, is, type Role, skip, skipBack, type Term, textOf } from './speech/term'
import type { Heard, Telling } from './telling'

const DESCRIBING: Role[] = ['food', 'sort', 'style', 'dish', 'part', 'form']
const LONGEST_TITLE = 5
const OPENING_CLAUSES = 6
/** A dish that scores no more than this came up once, in passing. */
const DISH_SCORE = 3

type Candidate = { terms: Term[]; score: number }

/** "Lemon olive oil cake", "tortilla de patatas", "chicken with mushrooms". */
function nameAround(
  terms: readonly Term[],
  index: number,
  { language }: Telling
): [number, number] {
  const start = Math.max(skipBack(terms, index, ...DESCRIBING), index - LONGEST_TITLE + 2)
  const end = skip(
    terms,
    index + 1,
    ...(language.nounPlace === 'first' ? (['sort', 'style'] as const) : [])
  )
  const links: Role[] = language.nounPlace === 'first' ? ['of', 'with'] : ['with']
  const hasMore = is(terms[end], ...links) && is(terms[end + 1], 'food')
  return [
    start,
    hasMore ? Math.min(skip(terms, end + 1, ...DESCRIBING), start + LONGEST_TITLE) : end,
  ]
}

function candidatesIn(clause: Heard, place: number, telling: Telling): Candidate[] {
  const { terms, action } = clause
  return terms.flatMap((term, index) => {
    if (
      !is(term, 'dish', 'food') ||
      is(terms[index + 1], 'dish', 'tool', 'form') ||
      (!is(term, 'dish') && is(terms[index + 1], 'food'))
    )
      return []
    const [start, end] = nameAround(terms, index, telling)
    const name = terms.slice(start, end)
    const isNamed = telling.language.cues.naming.test(textOf(terms.slice(0, start)))
    const isEarly = place < OPENING_CLAUSES
    const isUsed = action !== undefined && !is(action.verb, 'makes', 'general', 'heats', 'bakes')
    const isMeasured = is(terms[skipBack(terms, start, 'of') - 1], 'number', 'measure')
    const isCompared = is(terms[skipBack(terms, start, 'article') - 1], 'like', 'with')
    const isDish = is(term, 'dish') && !(is(term, 'food', 'verb') && !isNamed && !isEarly)
    if (isMeasured || isCompared || term === action?.verb) return []
    const isAnnounced = (isNamed && (isEarly || has(name, 'style'))) || place === 0
    if (!isDish && (isUsed || !isAnnounced)) return []
    const score =
      (isDish ? DISH_SCORE : 0) + (isNamed ? 3 : 0) + (isEarly ? 2 : 0) - (isUsed ? 2 : 0)
    return {
      terms: name,
      score: score + (has(name, 'food') && !has(name, 'unsure') && name.length > 1 ? 1 : 0),
    }
  })
}

/** The dish's name, made of known words only, so that a misheard word never becomes a title. */
export function findTitle(telling: Telling): Term[] {
  const candidates = telling.heard.flatMap((clause, place) => candidatesIn(clause, place, telling))
  const counts = new Map<string, number>()
  for (const { terms } of candidates)
    counts.set(textOf(terms), (counts.get(textOf(terms)) ?? 0) + 1)
  const weight = ({ terms, score }: Candidate): number =>
    score + Math.log2(counts.get(textOf(terms)) ?? 1)
  const [best] = candidates.sort((a, b) => weight(b) - weight(a))
  return best && weight(best) !== DISH_SCORE ? best.terms : []
}

/** The title itself lists nothing, but a food that the dish is named after is surely in it. */
export function markTitleFoods({ heard }: Telling, title: readonly Term[]): void {
  const names = title.flatMap((term) => (is(term, 'food') ? (term.name ?? []) : []))
  const isOwnDish = title.length === 1 && is(title[0], 'dish')
  for (const mention of heard.flatMap(({ mentions }) => mentions)) {
    if (mention.amount || !names.includes(mention.head)) continue
    if (isOwnDish || mention.terms.some((term) => title.includes(term))) mention.stance = 'aside'
    else mention.isInTitle = true
  }
}
