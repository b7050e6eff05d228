import { sumOf } from '../text/ranking'
import { isQuestion } from '../transcript'
import type { Cues } from './languages'
import type { Quote } from './quotes'
import type { Talk } from './talk'
import { isContent, type Word } from './words'

/** Adapted from a logistic regression on 900 model-labelled English quotes. */
const WEIGHTS = {
  substance: 1.6,
  density: 1.5,
  opensWithSubject: 0.6,
  definition: 0.7,
  reason: 0.3,
  emphasis: 0.2,
  conclusion: 1.5,
  advice: 0.2,
  generality: 0.5,
  year: 0.7,
  measure: 0.8,
  setsRight: 0.7,
  focus: 0.6,

  leaning: -1.3,
  unresolvedPronoun: -0.7,
  pointing: -0.5,
  speaker: -1.5,
  opensWithAudience: -0.9,
  audience: -0.1,
  stagecraft: -1.7,
  illustration: -0.6,
  future: -0.3,
  symbols: -0.6,
  disowned: -1.3,
  hearsay: -3,

  question: -3,
  unfinished: -0.8,
  hedge: -1.1,
  chatter: -0.4,
  rambling: -0.6,
  stumbles: -0.7,
  unpunctuated: -1.2,
  short: -0.3,
  long: -0.3,
  excerpt: -0.5,
  pair: -0.4,
}
const INTERCEPT = -4.3

type Signs = Record<keyof typeof WEIGHTS, number | boolean>

const FOCUS_REACH = 4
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
  const subordinates = cues.count('subordinate', text) + relatives.length
  // The tagger finds no verb in "Enzymes work by ...", so one plain clause is given the benefit.
  return verbs.length > subordinates || (subordinates === 0 && !text.includes(','))
}

/** How often a word or a pair of words is said again at once. */
function countRepeats(words: Word[]): number {
  const pairs = words.slice(1).map((word, at) => `${words[at]?.text} ${word.text}`.toLowerCase())
  const doubled = words.filter((word, at) => word.text === words[at + 1]?.text)
  return (
    doubled.length + pairs.filter((pair, at) => pairs.slice(at + 1, at + 4).includes(pair)).length
  )
}

/** How closely the sentences nearby keep to a subject: 0 in conversation, and about 1 in a textbook. */
function focusAround(position: number, { words }: Talk): number {
  const nearby = words.slice(Math.max(0, position - FOCUS_REACH), position + FOCUS_REACH + 1)
  const topical = sumOf(nearby.map((said) => said.filter(({ kind }) => kind === 'topical').length))
  const share = topical / (sumOf(nearby.map((said) => said.length)) || 1)
  return Math.max(0, 5 * share - 1.5)
}

/** Letters and bare numbers, beyond the few that a fact has. They show a calculation under way. */
function countSymbols(words: Word[]): number {
  const said = new Set(words.filter(isContent).map(({ text }) => text))
  const symbols = [...said].filter((text) => SYMBOL.test(text))
  const allowed = words.filter(({ kind }) => kind === 'topical').length / 3
  const figures = symbols.filter((text) => /^\d/.test(text))
  return symbols.length - Math.min(allowed, figures.length)
}

function signsOf({ text, words, ownWords, sentences, isExcerpt }: Quote, talk: Talk): Signs {
  const { cues, keyness } = talk
  // A short sentence such as "Here is the key point." speaks for the next.
  const previous = talk.sentences[sentences[0].position - 1]
  const herald = previous && previous.size < 9 ? previous.text : ''
  const said = sentences.map((sentence) => sentence.text).join(' ')
  const topical = ownWords.filter((word) => word.kind === 'topical')
  const stems = [...new Set(topical.map((word) => word.stem))]
  const subjectAt = words.findIndex((word) => word.kind === 'topical' && word.role === 'noun')
  const opening = words.slice(0, subjectAt)
  const isReported = cues.has('myth', text) || cues.has('belief', text)
  const spareCommas = Math.max(0, text.split(', ').length - 1 - words.length / 10)

  return {
    substance: Math.log1p(sumOf(stems.map((stem) => keyness.get(stem) ?? 0))),
    density: topical.length / (ownWords.length + 2),
    opensWithSubject: opening.every((word) => word.kind === 'article' || word.role === 'modifier'),
    definition: cues.has('definition', text),
    reason: cues.has('reason', text),
    emphasis: cues.has('emphasis', said),
    conclusion: cues.has('conclusion', `${herald} ${said}`),
    advice: cues.has('advice', text),
    generality: cues.has('generality', text),
    measure: cues.has('measure', text),
    setsRight: cues.has('denial', previous?.text ?? ''),
    focus: focusAround(sentences[0].position, talk),
    year: /\b(1\d|20)\d\ds?\b/.test(text),

    leaning: cues.has('leaning', text, 'start'),
    unresolvedPronoun: opening.some((word) => cues.has('pronoun', word.text, 'whole')),
    pointing: Math.min(3, cues.count('pointing', text)),
    speaker: cues.has('speaker', text),
    opensWithAudience: cues.has('audience', text, 'start'),
    audience: Math.min(3, cues.count('audience', text)),
    stagecraft: cues.has('stagecraft', text),
    illustration: cues.has('illustration', text),
    disowned: isReported || cues.has('denial', text),
    hearsay: isReported && !cues.has('denial', text) && !cues.has('contrast', text),
    future: cues.has('future', text),
    symbols: Math.min(5, countSymbols(words)),

    question: isQuestion(text) || (sentences.length === 1 && cues.has('question', text, 'start')),
    unfinished: !hasMainClause(words, text, cues),
    hedge: Math.min(3, cues.count('hedge', text)),
    chatter: Math.min(3, cues.count('chatter', text)),
    rambling: Math.min(4, cues.count('padding', said) + spareCommas),
    stumbles: Math.min(3, countRepeats(words) + cues.count('stumble', text)),
    unpunctuated: !sentences[0].punctuated,
    short: Math.max(0, 8 - words.length),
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
