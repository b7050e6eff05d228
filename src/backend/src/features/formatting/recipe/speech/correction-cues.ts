import { commaAfter } from './clause'
import { quantitiesIn, type Quantity, quantityAt } from './quantities'
import { has, is, type Role, skip, skipBack, type Term } from './term'

export const CUE: Role[] = ['corrects', 'mayCorrect', 'comma']
export const AFTER_CUE: Role[] = [...CUE, 'thing', 'copula', 'about', 'filler', 'setting']
const LONGEST_APOLOGY = 4

/** "Two tablespoons, I mean teaspoons". */
export function bareUnitAt(terms: readonly Term[], start: number): Quantity | undefined {
  const term = terms[start]
  if (!term || !is(term, 'measure')) return undefined
  return { kind: 'amount', start, end: start + 1, terms: [term], unit: term.unit }
}

/** The quantity after a cue. After a sure one it may end the utterance: "I misread that, 375". */
export function offeredAt(
  terms: readonly Term[],
  index: number,
  isSure: boolean
): Quantity | undefined {
  // Reading from a card: "that's a 2", "that's a 7, 375".
  if (is(terms[index], 'article') && is(terms[index + 1], 'number')) {
    const isSpeltOut = is(terms[index + 2], 'comma') && is(terms[index + 3], 'number')
    return quantityAt(terms, isSpeltOut && index + 4 === terms.length ? index + 3 : index + 1)
  }
  const next = quantityAt(terms, index)
  const isArticle =
    next?.kind === 'count' && is(terms[index], 'article') && index + 1 < terms.length
  if (next && !isArticle) return next
  if (!isSure) return undefined
  const last = quantitiesIn(terms).at(-1)
  const standsAlone =
    last?.end === terms.length && last.start > index && last.start - index <= LONGEST_APOLOGY
  return (
    bareUnitAt(terms, index) ?? (standsAlone && !has(terms.slice(index), 'food') ? last : undefined)
  )
}

const asCue = (term: Term): Term => ({ ...term, roles: new Set([...term.roles, 'corrects']) })

const isOnlyCue = (terms: readonly Term[]): boolean =>
  has(terms, 'corrects', 'mayCorrect') && skip(terms, 0, ...AFTER_CUE) === terms.length

/** An amount, a food, or a new amount of a food that was just said, and nothing more. */
function onlyOffers(terms: readonly Term[], corrected: readonly Term[]): boolean {
  const start = skip(terms, 0, ...AFTER_CUE)
  const end = quantityAt(terms, start)?.end
  if (!end) return is(terms[start], 'measure', 'food') && start + 1 === terms.length
  const food = terms[skip(terms, end, 'of', 'sort', 'state')]
  return !food || (is(food, 'food') && corrected.some(({ text }) => text === food.text))
}

/** "Two cups, three cups, sorry" is "two cups, sorry, three cups". */
function withCueFirst(terms: Term[]): Term[] {
  const cueAt = terms.findLastIndex((term) => is(term, 'corrects', 'mayCorrect'))
  const end = skipBack(terms, cueAt, ...AFTER_CUE)
  const right = [bareUnitAt(terms, 0), ...quantitiesIn(terms)].find((each) => each?.end === end)
  if (!right || (right.start > 0 && !is(terms[right.start - 1], 'comma'))) return terms
  const cue = terms.slice(skip(terms, end, 'comma'), cueAt + 1)
  const rest = terms.slice(skip(terms, cueAt, ...AFTER_CUE))
  const endsThere = rest.length === 0 || (has(cue, 'corrects') && is(rest[0], 'of', 'and', 'then'))
  if (!endsThere || has(cue, 'without', 'negation')) return terms
  return [...terms.slice(0, right.start), ...cue, ...right.terms, ...rest]
}

const areAlike = (a: Term | undefined, b: Term | undefined): boolean =>
  (['number', 'measure', 'food'] as const).some((role) => is(a, role) && is(b, role))

/** In "not two, three" and "no not honey syrup", saying the wrong word again is the cue. */
function withEchoAsCue(terms: Term[], previous: readonly Term[]): Term[] {
  const negationAt = terms.findIndex((term, index) => {
    if (!is(term, 'negation')) return false
    const [wrong, right] = [terms[index + 1], terms[skip(terms, index + 2, 'comma')]]
    const isSetOff = is(terms[index + 2], 'comma') || is(terms[index - 1], 'mayCorrect')
    const wasSaid = [...previous, ...terms.slice(0, index)].some(({ text }) => text === wrong?.text)
    return isSetOff && wasSaid && areAlike(wrong, right)
  })
  if (negationAt < 0) return terms
  return terms.toSpliced(negationAt, 2, ...terms.slice(negationAt, negationAt + 2).map(asCue))
}

/** Brings the ways of correcting oneself to one form: in one utterance, a cue and then what is right. */
export function withPlainCues(utterances: readonly Term[][]): Term[][] {
  const plain: Term[][] = []
  for (const utterance of utterances) {
    const previous = plain.at(-1) ?? []
    const terms = withEchoAsCue(withCueFirst(utterance), previous)
    // A bare "no" after a question only answers it.
    const isAnswer = plain.at(-2)?.at(-1)?.text === '?' && !has(previous, 'corrects')
    const offers = onlyOffers(terms, plain.at(-2) ?? [])
    if (isOnlyCue(previous) && offers && !isAnswer)
      plain.splice(-1, 1, [...commaAfter(previous), ...terms])
    else plain.push(terms)
  }
  return plain
}
