import type { Transcript } from '../../transcript'
import type { RecipeLanguage } from '../languages/types'
import { withAsidesLast } from './asides'
import { type Clause, JOINERS } from './clause'
import { withCorrections } from './corrections'
import { withImpliedAmounts } from './implied-amounts'
import { withNewFoods } from './new-foods'
import { has, is, skipBack, type Term } from './term'
import { toUtterances } from './utterances'
import { readVerbFirst } from './verb-first'
import { readVerbLast } from './verb-last'

/** Recognisers also end long statements with a question mark. */
const LONGEST_PLAIN_QUESTION = 14
const LONGEST_UNMARKED_QUESTION = 7

/** Where a listener's question lies in an utterance. */
function questionIn(terms: readonly Term[]): [start: number, end: number] | undefined {
  const opening = terms.findIndex((term) => is(term, 'asks'))
  if (terms[0]?.sentence.punctuated === false) {
    if (opening < 0) return undefined
    const asked = terms.slice(opening + 1, opening + LONGEST_UNMARKED_QUESTION)
    const answer = asked.findIndex(
      (term, place) => place > 0 && is(term, 'yes', 'mayCorrect', 'number', 'about', 'then')
    )
    return [opening, opening + 1 + (answer < 0 ? asked.length : answer)]
  }
  if (terms.at(-1)?.text !== '?' || is(terms.at(-2), 'yes')) return undefined
  if (opening < 0 && has(terms, 'forgot')) return undefined
  const start = skipBack(terms, opening, ...JOINERS)
  if (opening >= 0) return [start < opening ? start : 0, terms.length]
  return terms.length <= LONGEST_PLAIN_QUESTION ? [0, terms.length] : undefined
}

/** "Do I cover it?" "Yes." is an instruction. */
function isConfirmed(question: readonly Term[], answer: readonly Term[]): boolean {
  const opening = question.find((term) => is(term, 'asks'))
  const asksToDo =
    is(opening, 'subject') && is(question[question.indexOf(opening as Term) + 1], 'verb', 'helper')
  return asksToDo && is(answer[0], 'yes') && !has(answer, 'verb', 'negation')
}

/** The speech as clauses: instructions, questions and other remarks, with corrections applied. */
export function readSpeech(transcript: Transcript, language: RecipeLanguage): Clause[] {
  const { sentences, lang, lexicon } = transcript
  const said = withNewFoods(toUtterances(sentences, lang, language), lexicon)
  const utterances = withCorrections(withImpliedAmounts(said), lang, language).flatMap(
    withAsidesLast
  )
  const readClauses = language.verbPlace === 'first' ? readVerbFirst : readVerbLast

  return utterances.flatMap((utterance, place): Clause[] => {
    const isAnswer = questionIn(utterances[place - 1] ?? []) !== undefined
    const read = (terms: Term[]): Clause[] =>
      readClauses(terms, language).map((part) => ({
        ...part,
        utterance,
        isQuestion: false,
        isAnswer,
      }))
    const [start, end] = questionIn(utterance) ?? [0, 0]
    const [question, rest] = [utterance.slice(start, end), utterance.slice(end)]
    const answer = rest.length > 0 ? rest : (utterances[place + 1] ?? [])
    if (question.length === 0 || isConfirmed(question, answer)) return read(utterance)
    return [
      ...read(utterance.slice(0, start)),
      { terms: question, utterance, isQuestion: true, isAnswer },
      ...read(rest),
    ]
  })
}
