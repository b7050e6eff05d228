import { capitalise, joinSentences } from '@hearleaf/contracts'
import { isQuestion, type Sentence } from '../transcript'
import { wordsBetween } from './names'
import type { Talk } from './talk'
import type { Word } from './words'

/** The speaker's words, trimmed so that they could stand in notes. */
export type Quote = {
  text: string
  sentences: [Sentence, ...Sentence[]]
  words: Word[]
  /** Those of its last sentence. The one before is only there to say what they are about. */
  ownWords: Word[]
  /** Whether clauses of its sentence were left out. */
  isExcerpt: boolean
}

const LONG_SENTENCE_WORDS = 22
const SHORTEST_CLAUSE_WORDS = 7
const LONGEST_PAIR_WORDS = 48
const RETRACTIONS = ['correction', 'apology', 'belief', 'myth', 'denial'] as const

/** A sentence, or its letters from `from` to `to`, without lead-ins, padding and tails. */
export function quoteOf(
  sentence: Sentence,
  talk: Talk,
  from = 0,
  to = sentence.text.length
): Quote {
  const { cues, lang } = talk
  const start = cues.afterLeadIns(sentence.text, from)
  const tail = sentence.text.slice(start, to).search(cues.pattern('tail', 'end'))
  const end = tail > 0 ? start + tail : to
  const said = sentence.text.slice(start, end).split(cues.pattern('padding')).reduce(closeGap)
  const text = end < sentence.text.length ? said.replace(/[\s,;]*$/, '.') : said
  const words = wordsBetween(sentence, start, end, talk)
  return {
    text: capitalise(text, lang),
    sentences: [sentence],
    words,
    ownWords: words,
    isExcerpt: from > 0 || to < sentence.text.length,
  }
}

/** Joins the two sides of a dropped word, without the commas that fenced it. */
function closeGap(before: string, after: string): string {
  if (before.endsWith(', ') && after.startsWith(',')) return before.slice(0, -2) + after.slice(1)
  return (/^[.?!]/.test(after) ? before.replace(/,? $/, '') : before.trimEnd()) + after
}

/** Whether words begin with a subject and its verb. Only a tagged language can tell. */
function opensClause(words: Word[], { cues }: Talk): boolean {
  if (cues.nouns !== 'tagged') return words[0]?.kind === 'article'
  const verb = words.findIndex((word) => word.role === 'verb' && !word.text.endsWith('ing'))
  return verb <= 6 && (verb > 0 || words[0]?.text.includes("'") === true)
}

/** Whether the speaker corrects or disowns part of a text, so that only the whole of it is true. */
export const takesBack = (text: string, { cues }: Talk): boolean =>
  RETRACTIONS.some((cue) => cues.has(cue, text))

/** The commas at which a sentence parts into clauses that are each true alone. */
export function jointsOf(sentence: Sentence, talk: Talk): number[] {
  const { text } = sentence
  const joints = Array.from(text.matchAll(/[,;] /g), (comma) => comma.index).filter(
    (at) =>
      talk.cues.has('looseJoint', text.slice(at), 'start') &&
      !talk.cues.has('condition', text.slice(0, at)) &&
      opensClause(quoteOf(sentence, talk, at).words, talk)
  )
  return joints.length > 0 && takesBack(text, talk) ? [] : joints
}

/** The parts of a long sentence that are true by themselves. */
function excerptsOf(sentence: Sentence, talk: Talk): Quote[] {
  const { text, size } = sentence
  const { cues } = talk
  if (size < LONG_SENTENCE_WORDS) return []
  const joints = jointsOf(sentence, talk)
  // What comes before a "but" is only half of what the speaker holds.
  const ends = [
    ...joints.filter((at) => !cues.has('contrast', text.slice(at), 'start')),
    text.length,
  ]
  return [0, ...joints]
    .flatMap((from) =>
      ends.filter((to) => to > from).map((to) => quoteOf(sentence, talk, from, to))
    )
    .filter(({ words, isExcerpt }) => isExcerpt && words.length >= SHORTEST_CLAUSE_WORDS)
}

/** Two sentences as one quote. The second keeps a "but" or a "yes" that ties it to the first. */
export function pairOf(first: Sentence, second: Sentence, talk: Talk): Quote {
  const [opening, rest] = [quoteOf(first, talk), quoteOf(second, talk)]
  const isTied = isQuestion(first.text) || talk.cues.has('contrast', second.text, 'start')
  return {
    text: joinSentences([opening.text, isTied ? second.text : rest.text], talk.lang),
    sentences: [first, second],
    words: [...opening.words, ...rest.words],
    ownWords: rest.words,
    isExcerpt: false,
  }
}

/** Every way to quote a sentence: whole, in part, or after the one that it leans on or answers. */
export function quotesOf(sentence: Sentence, talk: Talk): Quote[] {
  const whole = quoteOf(sentence, talk)
  if (whole.words.length === 0) return []
  const quotes = [whole, ...excerptsOf(sentence, talk)]
  const previous = talk.sentences[sentence.position - 1]
  if (!previous || previous.size < 4 || previous.size + sentence.size > LONGEST_PAIR_WORDS)
    return quotes
  const belongsToPrevious =
    talk.cues.has('sequel', whole.text, 'start') || isQuestion(previous.text)
  return belongsToPrevious ? [...quotes, pairOf(previous, sentence, talk)] : quotes
}
