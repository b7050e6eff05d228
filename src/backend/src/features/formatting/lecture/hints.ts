import { isQuestion, type Sentence } from '../transcript'
import { sharesSentence } from './points'
import { pairOf, type Quote, quoteOf } from './quotes'
import type { Talk } from './talk'

function hintAt(sentence: Sentence, talk: Talk): Quote | undefined {
  const { cues } = talk
  const { text, position } = sentence
  const namesWork = cues.has('coursework', text)
  const setsWork = cues.has('assignment', text) || (namesWork && cues.has('deadline', text))
  if (!namesWork && !setsWork) return

  const next = talk.sentences[position + 1]
  // "Will this be on the exam?" is no hint without its answer.
  if (isQuestion(text)) return next && setsWork ? pairOf(sentence, next, talk) : undefined
  const givesDeadline =
    next && cues.has('sequel', quoteOf(next, talk).text, 'start') && cues.has('deadline', next.text)
  if (givesDeadline) return pairOf(sentence, next, talk)
  if (!setsWork) return

  // "It will be on the exam" needs the sentence that says what will.
  const quote = quoteOf(sentence, talk)
  const previous = talk.sentences[position - 1]
  const refersBack =
    cues.has('sequel', quote.text, 'start') ||
    (cues.has('pronoun', text) && quote.words.filter(({ kind }) => kind === 'topical').length <= 2)
  return previous && refersBack ? pairOf(previous, sentence, talk) : quote
}

/** Homework and exam hints. A word such as "exam" is not enough: work must be set, or a date given. */
export function findHints(talk: Talk): Quote[] {
  const hints: Quote[] = []
  for (const sentence of talk.sentences) {
    const last = hints.at(-1)
    const hint = last?.sentences.includes(sentence) ? undefined : hintAt(sentence, talk)
    if (!hint || hints.some(({ text }) => text === hint.text)) continue
    hints.push(last && sharesSentence(last, hint) ? quoteOf(sentence, talk) : hint)
  }
  return hints
}
