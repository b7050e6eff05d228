import { commaAfter } from './clause'
import { quantityAt } from './quantities'
import { has, is, type Role, skip, type Term } from './term'

export const CUE: Role[] = ['corrects', 'mayCorrect', 'comma']
export const AFTER_CUE: Role[] = [...CUE, 'thing', 'copula', 'about', 'filler', 'setting']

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

/** "Three cups, sorry" is "sorry, three cups". */
function withCueFirst(terms: Term[]): Term[] {
  const end = is(terms[0], 'measure') ? 1 : (quantityAt(terms, 0)?.end ?? 0)
  const cue = terms.slice(skip(terms, end, 'comma'))
  const isRefused = has(cue, 'without', 'negation')
  return end > 0 && isOnlyCue(cue) && !isRefused ? [...cue, ...terms.slice(0, end)] : terms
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
