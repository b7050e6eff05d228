import { joinSentences, type Lang } from '../../languages'
import { splitIntoRuns } from './boundaries'
import { withoutDisfluencies } from './disfluencies'
import { type Habits, NO_HABITS } from './habits'
import { HABITS } from './languages'
import {
  FINAL_MARK,
  phraseAt,
  sizeOf,
  type SpokenSegment,
  type Token,
  tokensOf,
  UNSPACED_SCRIPT,
} from './tokens'

export type Sentence = {
  /** Its first segment and its place in it, such as "41.0". */
  id: string
  /** Its place among all the sentences. */
  position: number
  text: string
  /** About how many words it has. */
  size: number
  /** Indexes of the one to five segments that it was spoken in. */
  sources: number[]
  startMs: number
  endMs: number
  /** The silence before it. */
  pauseMs: number
  /** False where the transcript had no punctuation, so its ends and its final mark are guesses. */
  punctuated: boolean
}

/** Gives a text its opening capital. Words such as "pH" and "mRNA" stay as they are. */
export function capitalise(text: string, lang: Lang): string {
  // Georgian has capital letters, but begins no sentence with one.
  if (lang === 'ka') return text
  return text.replace(/^([¿¡"“«(]*)(\S)(\S*)/, (word, mark, first: string, rest: string) => {
    const isSymbol = lang !== 'el' && /[α-ωµ]/.test(first)
    if (isSymbol || rest !== rest.toLowerCase()) return word
    const isDotted = first === 'i' && (lang === 'tr' || lang === 'az')
    return mark + (isDotted ? 'İ' : first.toUpperCase()) + rest
  })
}

const withCapital = (token: Token, habits: Habits, lang: Lang): Token =>
  habits.capitals.has(token.word) ? { ...token, text: capitalise(token.text, lang) } : token

function write(tokens: Token[], habits: Habits): string {
  const text = tokens.map((token, at) => (at > 0 && token.spaced ? ' ' : '') + token.text).join('')
  if (habits === NO_HABITS || FINAL_MARK.test(text.slice(-6))) return text
  const open = text.replace(/\s?[,;:，、；]$/, '')
  if (UNSPACED_SCRIPT.test(open)) return `${open}。`
  return open + (phraseAt(tokens, 0, habits.questionOpeners) ? '?' : '.')
}

/** The sentences of a transcript, without fillers and stutters, wherever its segments were cut. */
export function toSentences(segments: readonly SpokenSegment[], lang: Lang): Sentence[] {
  const habits = HABITS[lang] ?? NO_HABITS
  const isSpaced = joinSentences(['', ''], lang) !== ''
  const spoken = segments.flatMap((segment) => tokensOf(segment, isSpaced))
  const sentences: Sentence[] = []
  let place = 0

  for (const run of splitIntoRuns(spoken, habits)) {
    const fluent = withoutDisfluencies(run.tokens, habits)
    const tokens = run.punctuated ? fluent : fluent.map((token) => withCapital(token, habits, lang))
    const first = tokens[0]
    const last = tokens[tokens.length - 1]
    if (!first || !last || tokens.every((token) => !token.word)) continue
    const previous = sentences[sentences.length - 1]
    place = previous?.sources[0] === first.segmentIndex ? place + 1 : 0
    sentences.push({
      id: `${first.segmentIndex}.${place}`,
      position: sentences.length,
      text: capitalise(write(tokens, habits), lang),
      size: sizeOf(tokens),
      sources: [...new Set(tokens.map((token) => token.segmentIndex))],
      startMs: first.startMs,
      endMs: last.endMs,
      pauseMs: previous ? Math.max(0, first.startMs - previous.endMs) : 0,
      punctuated: run.punctuated,
    })
  }
  return sentences
}
