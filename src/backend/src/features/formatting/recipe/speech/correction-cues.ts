import { commaAfter } from './clause'
import { quantityAt } from './quantities'
import { has, is, type Role, skip, type Term } from './term'

export const CUE: Role[] = ['corrects', 'mayCorrect', 'comma']
export const AFTER_CUE: Role[] = [...CUE, 'thing', 'copula', 'about', 'filler', 'setting']

const asCue = (term: Term): Term => ({ ...term, roles: new Set([...term.roles, 'corrects']) })

const isOnlyCue = (terms: readonly Term[]): boolean =>
  has(terms, 'corrects', 'mayCorrect') && skip(terms, 0, ...AFTER_CUE) === terms.length

/** "Three cups, sorry" is "sorry, three cups". */
function withCueFirst(terms: Term[]): Term[] {
  const end = is(terms[0], 'measure') ? 1 : (quantityAt(terms, 0)?.end ?? 0)
  const cue = terms.slice(skip(terms, end, 'comma'))
  const isRefused = has(cue, 'without', 'negation')
  return end > 0 && isOnlyCue(cue) && !isRefused ? [...cue, ...terms.slice(0, end)] : terms
}

/** In "not two, three" and "not honey, syrup", saying the wrong word again is the cue. */
function withEchoAsCue(terms: Term[], previous: readonly Term[]): Term[] {
  const start = terms.findIndex((term, index) => {
    const [wrong, comma, right] = [terms[index + 1], terms[index + 2], terms[index + 3]]
    if (!is(term, 'negation') || !is(comma, 'comma')) return false
    const isAlike = (['number', 'measure', 'food'] as const).some(
      (role) => is(wrong, role) && is(right, role)
    )
    return (
      isAlike && [...previous, ...terms.slice(0, index)].some(({ text }) => text === wrong?.text)
    )
  })
  return start < 0
    ? terms
    : terms.map((term, index) => (index === start || index === start + 1 ? asCue(term) : term))
}

/** Brings the ways of correcting oneself to one form: in one utterance, a cue and then what is right. */
export function withPlainCues(utterances: readonly Term[][]): Term[][] {
  const plain: Term[][] = []
  for (const utterance of utterances) {
    const previous = plain.at(-1) ?? []
    const terms = withEchoAsCue(withCueFirst(utterance), previous)
    // A bare "no" after a question only answers it.
    const isAnswer = plain.at(-2)?.at(-1)?.text === '?' && !has(previous, 'corrects')
    const offers = is(terms[skip(terms, 0, ...AFTER_CUE)], 'number', 'measure', 'food')
    if (isOnlyCue(previous) && offers && !isAnswer)
      plain.splice(-1, 1, [...commaAfter(previous), ...terms])
    else plain.push(terms)
  }
  return plain
}
