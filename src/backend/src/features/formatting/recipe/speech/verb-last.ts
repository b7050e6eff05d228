import type { RecipeLanguage } from '../languages/types'
import { type Action, asCommand, type ClausePart, commaAfter, JOINERS, tidy } from './clause'
import { quantityAt } from './quantities'
import { has, is, type Role, skip, skipBack, type Term } from './term'

const LEAD: Role[] = ['subject', 'teller', 'helper', 'may', 'then', 'opener', 'forgot']

/** How far a clause has come: no verb yet, its finite verb, its last word, or inside "bis …". */
type Progress = 'open' | 'hasVerb' | 'closed' | 'subordinate'

const isVerb = (term: Term | undefined): boolean =>
  is(term, 'verb') && !is(term, 'nounish', 'food', 'tool', 'shape', 'measure')

/** "Gibst" in "dann gibst du", but not "kneten" in "den Teig kneten". */
function isFinite(terms: readonly Term[], index: number): boolean {
  const [before, term, next] = [terms[index - 1], terms[index], terms[index + 1]]
  if (!isVerb(term) || !is(term, 'command', 'past')) return false
  if (!is(term, 'infinitive', 'participle') || is(term, 'goesIn')) return true
  const sharesSubject =
    is(before, 'and') && is(next, 'clitic', 'determiner') && has(terms.slice(0, index), 'subject')
  return sharesSubject || is(next, 'subject') || is(before, 'subject')
}

function closesClause(clause: readonly Term[], progress: Progress): boolean {
  const last = clause.at(-1)
  if (is(last, 'particle')) return progress === 'hasVerb' && !is(last, 'preposition', 'article')
  return isVerb(last) && (is(last, 'infinitive') || has(clause, 'helper'))
}

/** Where the clause of a finite verb begins: at "dann", "du" or "den Teig". */
function clauseStart(terms: readonly Term[], verb: number): number {
  const start = skipBack(terms, verb, 'subject', 'determiner', 'first', 'meanwhile', ...JOINERS)
  const hasObjectFirst =
    start === verb && is(terms[verb + 1], 'subject') && is(terms[verb - 2], 'determiner')
  return hasObjectFirst ? verb - 2 : start
}

/** Cuts an utterance so that each piece has one main verb, and keeps "bis …" with its piece. */
function splitByVerbs(terms: readonly Term[]): Term[][] {
  const pieces: Term[][] = []
  let start = 0
  let progress: Progress = 'open'
  const cutAt = (index: number): void => {
    if (index > start) pieces.push(terms.slice(start, index))
    start = Math.max(start, index)
    progress = 'open'
  }

  terms.forEach((term, index) => {
    const joinStart = skipBack(terms, index, 'and', 'comma')
    const isSetOff =
      joinStart < index || isFinite(terms, index + 1) || is(terms[index - 1], 'particle')
    if (is(term, 'until')) progress = 'subordinate'
    else if (is(term, 'stop', 'condition') || (is(term, 'then', 'opener') && isSetOff))
      cutAt(joinStart)
    else if (progress === 'subordinate') {
      if (is(term, 'comma', 'copula')) progress = 'closed'
    } else if (
      isFinite(terms, index) ||
      is(term, 'copula') ||
      (is(term, 'supply') && !is(term, 'shape'))
    ) {
      if (progress !== 'open') cutAt(clauseStart(terms, index))
      progress = 'hasVerb'
    } else if (closesClause(terms.slice(start, index + 1), progress)) progress = 'closed'
    else if (progress === 'closed' && !is(term, 'comma') && !isVerb(term)) cutAt(joinStart)
  })
  cutAt(terms.length)
  return pieces
}

/** "Dann gibst du das Mehl dazu" becomes "das Mehl dazugeben". */
function withVerbLast(main: Term[], finite: Term, put: string): Term[] {
  const words = main.filter((term) => term !== finite && !is(term, ...LEAD, 'filler'))
  const place = words.findLastIndex((term, index) => {
    const next = words[index + 1]
    return is(term, 'particle') && (!next || is(next, 'and', 'comma'))
  })
  const verb = is(finite, 'goesIn') ? put : finite.command
  const command = asCommand(finite, `${words[place]?.text ?? ''}${verb}`)
  return place < 0 ? [...tidy(words), command] : words.with(place, command)
}

function actionOf(piece: Term[], isPerfect: boolean, put: string): Action | undefined {
  const until = piece.findIndex((term) => is(term, 'until'))
  const main = piece.slice(0, until < 0 ? undefined : skipBack(piece, until, 'comma'))
  const finite = main.find((_, index) => isFinite(main, index))
  const closingForms: Role[] = isPerfect ? ['infinitive', 'participle'] : ['infinitive']
  const closing = main.findLast(
    (term) => term !== finite && isVerb(term) && is(term, ...closingForms)
  )
  const verb = closing ?? finite
  const isAboutThing =
    has(main, 'helper') && is(closing, 'infinitive') && !has(main, 'subject', 'teller', 'clitic')
  if (!verb || isAboutThing || has(main, 'stop', 'condition', 'copula')) return undefined

  const instruction = tidy(
    finite
      ? withVerbLast(main, finite, put)
      : main
          .filter((term) => !is(term, ...LEAD))
          .map((term) => (term === closing ? asCommand(term) : term))
  )
  const opensWithPronoun =
    is(instruction[0], 'clitic') ||
    (is(instruction[0], 'determiner') &&
      !is(instruction[1], 'food', 'tool') &&
      (is(instruction[1], 'preposition', 'verb') || quantityAt(instruction, 1)?.kind === 'time'))
  const words = [...instruction.slice(opensWithPronoun ? 1 : 0), ...piece.slice(main.length)]
  const joiners = main.slice(0, skip(main, 0, ...JOINERS))
  const lead = [...joiners, ...main.filter((term) => is(term, ...LEAD, 'negation'))]
  return { verb, words: tidy(words), lead, objectAt: opensWithPronoun ? 0 : undefined }
}

/** Reads a language whose written instructions end with their verb. */
export function readVerbLast(terms: Term[], { put }: RecipeLanguage): ClausePart[] {
  const isPerfect = has(terms, 'helper')
  const clauses: ClausePart[] = []
  for (const piece of splitByVerbs(terms)) {
    const action = actionOf(piece, isPerfect, put)
    const preface = clauses.at(-1)?.terms ?? []
    if (action && is(preface[skip(preface, 0, ...JOINERS)], 'condition')) {
      const words = [...commaAfter(tidy(preface)), ...action.words]
      clauses.splice(-1, 1, {
        terms: [...preface, ...piece],
        action: { ...action, words, objectAt: undefined },
      })
    } else clauses.push({ terms: piece, action })
  }
  return clauses
}
