import { sumOf } from '../text/ranking'
import { isQuestion } from '../transcript'
import type { Cues } from './languages'
import { type Quote } from './quotes'
import type { Talk } from './talk'
import type { Word } from './words'

/** Adapted from a logistic regression on 590 model-labelled English quotes. */
const WEIGHTS = {
  substance: 1.5,
  density: 1.7,
  opensWithSubject: 0.7,
  definition: 0.5,
  reason: 0.2,
  emphasis: 0.3,
  conclusion: 1.5,
  advice: 0.2,
  generality: 0.6,
  year: 0.7,

  leaning: -1.3,
  unresolvedPronoun: -0.4,
  pointing: -0.5,
  speaker: -1.1,
  opensWithAudience: -0.9,
  audience: -0.1,
  stagecraft: -2,
  illustration: -0.7,
  symbols: -0.6,

  question: -3,
  unfinished: -1,
  hedge: -0.9,
  chatter: -0.3,
  rambling: -0.6,
  stumbles: -0.7,
  unpunctuated: -1.2,
  short: -0.2,
  long: -0.4,
  excerpt: -0.4,
  pair: -0.7,
}
const INTERCEPT = -4.7

type Signs = Record<keyof typeof WEIGHTS, number | boolean>

const SYMBOL = /^([b-hj-z]|d[a-z]|[\d.,]{1,3}|[a-z]\d)$/i

/** Whether a verb is left for a main clause once each "if" and "which" has taken one. */
function hasMainClause(words: Word[], text: string, cues: Cues): boolean {
  if (cues.nouns !== 'tagged')
    return !cues.has('subordinate', text, 'start') || /[,，、]/.test(text)
  const verbs = words.filter((word, at) => {
    const [previous, next] = [words[at - 1], words[at + 1]]
    const isParticiple = word.text.endsWith('ing') || next?.text === 'by'
    return (
      word.role === 'verb' && !isParticiple && previous?.role !== 'verb' && previous?.text !== 'to'
    )
  })
  const relatives = words.filter(
    (word, at) => word.stem === 'that' && words[at - 1]?.role === 'noun'
  )
  return verbs.length > cues.count('subordinate', text) + relatives.length
}

/** How often a word or a pair of words is said again at once. */
function countRepeats(words: Word[]): number {
  const pairs = words.slice(1).map((word, at) => `${words[at]?.stem} ${word.stem}`)
  const doubled = words.filter((word, at) => word.text === words[at + 1]?.text)
  return (
    doubled.length + pairs.filter((pair, at) => pairs.slice(at + 1, at + 4).includes(pair)).length
  )
}

function signsOf({ text, words, sentences, isExcerpt }: Quote, talk: Talk): Signs {
  const { cues, keyness } = talk
  // A short sentence such as "Here is the key point." speaks for the next.
  const previous = talk.sentences[sentences[0].position - 1]
  const herald = previous && previous.size < 9 ? previous.text : ''
  const said = sentences.map((sentence) => sentence.text).join(' ')
  const topical = words.filter((word) => word.kind === 'topical')
  const stems = [...new Set(topical.map((word) => word.stem))]
  const subjectAt = words.findIndex((word) => word.kind === 'topical' && word.role === 'noun')
  const opening = words.slice(0, subjectAt)
  const spareCommas = Math.max(0, text.split(', ').length - 1 - words.length / 10)

  return {
    substance: Math.log1p(sumOf(stems.map((stem) => keyness.get(stem) ?? 0))),
    density: topical.length / (words.length + 2),
    opensWithSubject: opening.every((word) => word.kind === 'article' || word.role === 'modifier'),
    definition: cues.has('definition', text),
    reason: cues.has('reason', text),
    emphasis: cues.has('emphasis', said),
    conclusion: cues.has('conclusion', `${herald} ${said}`),
    advice: cues.has('advice', text),
    generality: cues.has('generality', text),
    year: /\b(1\d|20)\d\ds?\b/.test(text),

    leaning: cues.has('leaning', text, 'start'),
    unresolvedPronoun: opening.some((word) => cues.has('pronoun', word.text, 'whole')),
    pointing: Math.min(3, cues.count('pointing', text)),
    speaker: cues.has('speaker', text),
    opensWithAudience: cues.has('audience', text, 'start'),
    audience: Math.min(3, cues.count('audience', text)),
    stagecraft: cues.has('stagecraft', text),
    illustration: cues.has('illustration', text),
    symbols: Math.min(
      5,
      words.filter(
        (word) => word.kind !== 'function' && word.kind !== 'link' && SYMBOL.test(word.text)
      ).length
    ),

    question: isQuestion(text) || (sentences.length === 1 && cues.has('question', text, 'start')),
    unfinished: !hasMainClause(words, text, cues),
    hedge: Math.min(3, cues.count('hedge', text)),
    chatter: Math.min(3, cues.count('chatter', text)),
    rambling: Math.min(4, cues.count('padding', said) + spareCommas),
    stumbles: Math.min(3, countRepeats(words) + cues.count('stumble', text)),
    unpunctuated: !sentences[0].punctuated,
    short: Math.max(0, 9 - words.length),
    long: Math.max(0, words.length - 30) / 10,
    excerpt: isExcerpt,
    pair: sentences.length > 1,
  }
}

/** The log-odds that a student would find the quote useful with nothing around it. */
export function worthOf(quote: Quote, talk: Talk): number {
  const signs = Object.entries(signsOf(quote, talk))
  return (
    INTERCEPT +
    talk.handicap +
    sumOf(signs.map(([sign, value]) => WEIGHTS[sign as keyof Signs] * Number(value)))
  )
}
