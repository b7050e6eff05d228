import { sumOf } from '../text/ranking'
import { isQuestion, type Sentence } from '../transcript'
import { sharesSentence } from './points'
import { pairOf, type Quote, quoteOf } from './quotes'
import type { Talk } from './talk'

/** `about` is the statement that will be examined. */
type Hint = Quote & { about?: Sentence }

/** "A word about the exam." sets no work, but what follows it may. */
const LONGEST_HERALD_WORDS = 8
/** Work is mostly set in this many last sentences. */
const CLOSING_SENTENCES = 10

/** No sign is enough alone: history has its Tuesdays, and programs have assignments. */
const SIGNS = {
  assignment: 4,
  request: 3,
  coursework: 2,
  deadline: 2,
  due: 1,
  material: 1,
  demand: 1,
}
const TASK = 2
const ENOUGH = 4

function setsWork({ text, position }: Sentence, isUnderWay: boolean, talk: Talk): boolean {
  const { cues, sentences } = talk
  const isTask = cues.opens('task', text.slice(cues.after('due', text)))
  // Once work is being set, a bare "And write one paragraph" is enough.
  if (isUnderWay && (isTask || cues.has('demand', text))) return true

  const isClosing = position >= Math.max(sentences.length - CLOSING_SENTENCES, sentences.length / 2)
  const signs = Object.entries(SIGNS).filter(([cue]) => cues.has(cue as keyof typeof SIGNS, text))
  const weight = sumOf(signs.map(([, value]) => value)) + TASK * Number(isTask) + Number(isClosing)
  return weight >= ENOUGH
}

function hintAt(sentence: Sentence, isUnderWay: boolean, talk: Talk): Hint | undefined {
  const { cues, lexicon, sentences } = talk
  const { text, position } = sentence
  const isHint = setsWork(sentence, isUnderWay, talk)
  if (!isHint && !cues.has('coursework', text)) return

  const [previous, next] = [sentences[position - 1], sentences[position + 1]]
  // "Will this be on the exam?" is no hint without its answer.
  const quote = quoteOf(sentence, talk)
  if (isQuestion(quote.text)) return next && isHint ? pairOf(sentence, next, talk) : undefined
  // "It's due on Friday." and "That's 2,000 words." belong to it too.
  if (next && cues.opens('sequel', next.text)) {
    const givesSize = isHint && lexicon.numbers(next.text).length > 0
    if (givesSize || cues.has('deadline', next.text)) return pairOf(sentence, next, talk)
  }
  if (!isHint) return

  // "It will be on the exam" needs the sentence that says what will.
  const refersBack =
    cues.has('sequel', quote.text, 'start') ||
    (cues.has('pronoun', text) &&
      quote.words.filter(({ kind }) => kind === 'topical').length <= 2) ||
    cues.has('examinedThing', text)
  const hasAntecedent = previous !== undefined && lexicon.contentStems(previous.text).length > 0
  return hasAntecedent && refersBack
    ? { ...pairOf(previous, sentence, talk), about: previous }
    : quote
}

export const isPartOf = ({ sentences, about }: Hint, quote: Quote): boolean =>
  sentences.some((sentence) => sentence !== about && quote.sentences.includes(sentence))

/** Homework and exam hints. A word such as "exam" is not enough: work must be set, or a date given. */
export function findHints(talk: Talk): Hint[] {
  const hints: Hint[] = []
  let isUnderWay = false
  for (const sentence of talk.sentences) {
    const last = hints.at(-1)
    if (last?.sentences.includes(sentence)) continue
    const hint = hintAt(sentence, isUnderWay, talk)
    const isHerald =
      sentence.size <= LONGEST_HERALD_WORDS && talk.cues.has('coursework', sentence.text)
    isUnderWay = hint !== undefined || isHerald
    if (!hint || hints.some(({ text }) => text === hint.text)) continue
    hints.push(last && sharesSentence(last, hint) ? quoteOf(sentence, talk) : hint)
  }
  return hints
}
