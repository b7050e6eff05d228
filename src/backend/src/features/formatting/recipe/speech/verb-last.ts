import { type Action, asCommand, type ClausePart, JOINERS, tidy } from './clause'
import { has, is, type Role, skip, skipBack, type Term } from './term'

const LEAD: Role[] = ['subject', 'teller', 'helper', 'may', 'then', 'opener', 'forgot']

const isVerb = (term: Term | undefined): boolean =>
  is(term, 'verb') && !is(term, 'nounish', 'food', 'tool', 'shape', 'measure')

/** "Gibst" in "dann gibst du", but not "kneten" in "den Teig kneten". */
function isFinite(terms: readonly Term[], index: number): boolean {
  const term = terms[index]
  if (!isVerb(term) || !is(term, 'command', 'past')) return false
  if (!is(term, 'infinitive', 'participle')) return true
  return (
    is(terms[index + 1], 'subject') ||
    is(terms[index - 1], 'subject') ||
    (is(terms[index - 1], 'then') && index + 1 < terms.length)
  )
}

function isClosingVerb(terms: readonly Term[], index: number): boolean {
  const isAdjective = is(terms[index], 'participle') && !has(terms.slice(0, index), 'helper')
  return isVerb(terms[index]) && !isFinite(terms, index) && !isAdjective
}

/** Cuts an utterance so that each piece has one main verb, and keeps "bis …" with its piece. */
function splitByVerbs(terms: readonly Term[]): Term[][] {
  const pieces: Term[][] = []
  let start = 0
  let state: 'open' | 'hasVerb' | 'closed' | 'subordinate' = 'open'
  const cutAt = (index: number): void => {
    if (index > start) pieces.push(terms.slice(start, index))
    start = Math.max(start, index)
    state = 'open'
  }
  terms.forEach((term, index) => {
    const joinStart = skipBack(terms, index, 'and', 'comma')
    const opensThought =
      is(term, 'then', 'opener') &&
      (joinStart < index || isFinite(terms, index + 1) || is(terms[index - 1], 'particle'))
    if (is(term, 'until') || (is(term, 'condition') && state === 'open')) state = 'subordinate'
    else if (is(term, 'stop', 'condition') || opensThought) cutAt(joinStart)
    else if (state === 'subordinate') {
      if (is(term, 'comma')) cutAt(index)
    } else if (isFinite(terms, index)) {
      if (state !== 'open') cutAt(skipBack(terms, index, 'subject', ...JOINERS))
      state = 'hasVerb'
    } else if (isClosingVerb(terms, index)) state = 'closed'
    else if (state === 'closed' && !is(term, 'comma')) cutAt(joinStart)
  })
  cutAt(terms.length)
  return pieces
}

/** "Dann gibst du das Mehl dazu" becomes "das Mehl dazugeben". */
function withVerbLast(main: Term[], finite: Term, add: string): Term[] {
  const words = tidy(main.filter((term) => term !== finite && !is(term, ...LEAD)))
  const lastSaid = main[skipBack(main, main.length, ...JOINERS) - 1]
  const particle = is(lastSaid, 'particle')
    ? lastSaid
    : words.findLast((term, index) => is(term, 'particle') && is(words[index + 1], 'and', 'comma'))
  const verb = is(finite, 'goesIn') ? add : finite.command
  const command = asCommand(finite, `${particle?.text ?? ''}${verb}`)
  const place = particle ? words.indexOf(particle) : -1
  return place < 0 ? [...words, command] : words.with(place, command)
}

function actionOf(piece: Term[], isPerfect: boolean, add: string): Action | undefined {
  const until = piece.findIndex((term) => is(term, 'until'))
  const main = piece.slice(0, until < 0 ? undefined : skipBack(piece, until, 'comma'))
  if (has(main, 'stop', 'condition', 'copula')) return undefined
  const finite = main.find((_, index) => isFinite(main, index))
  const closing = main.find(
    (term) =>
      term !== finite &&
      isVerb(term) &&
      (is(term, 'infinitive') || (isPerfect && is(term, 'participle')))
  )
  const verb = closing ?? finite
  if (!verb) return undefined

  const instruction = finite
    ? withVerbLast(main, finite, add)
    : tidy(
        main
          .filter((term) => !is(term, ...LEAD))
          .map((term) => (term === closing ? asCommand(term) : term))
      )
  const words = [...instruction.slice(skip(instruction, 0, 'clitic')), ...piece.slice(main.length)]
  const lead = [
    ...main.slice(0, skip(main, 0, ...JOINERS)),
    ...main.filter((term) => is(term, ...LEAD, 'negation')),
  ]
  return { verb, words: tidy(words), lead }
}

/** Reads a language whose written instructions end with their verb. */
export function readVerbLast(terms: Term[], add: string): ClausePart[] {
  const isPerfect = has(terms, 'helper')
  return splitByVerbs(terms).map((piece) => ({
    terms: piece,
    action: actionOf(piece, isPerfect, add),
  }))
}
