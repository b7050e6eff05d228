import { joinSentences, type Lang } from '@hearleaf/contracts'
import type { Heard, Span } from './speech-engine'

/** A word's text begins with the space before it, in languages that write one. */
export type Word = Span & { text: string }

/** A longer run of words is split at its best pause. */
export const LONGEST_SENTENCE_MS = 24_000
/** Ends a sentence even where the model wrote no full stop. */
const LONG_SILENCE_MS = 2500
const COMMA_WORTH_MS = 400

const FULL_STOP = /(?<!\.)\p{Sentence_Terminal}[\p{Pe}\p{Pf}\p{Pi}"']*$/u
const PAUSE_MARK = /\p{P}$/u
const INITIALS = /^(\p{L}\.){2,}$|^[^\P{Lu}I]\.$/u
const TITLE = /^(Mr|Mrs|Ms|Dr|Dra|Prof|St|Sr|Sra|Mme|Mlle|Hr|Fr|Nr|vs|bzw|ca)\.$/
// prettier-ignore
const DOTTED_ORDINALS: readonly Lang[] = [
  'bs', 'cs', 'da', 'de', 'et', 'fi', 'hr', 'hu', 'is', 'lv', 'nn', 'no', 'pl', 'sk', 'sl', 'sr', 'tr',
]
/** A word that is usually shortened still ends a sentence when this much silence follows it. */
const DECIDING_PAUSE_MS = 450

export const endsSentence = (text: string): boolean => FULL_STOP.test(text)

function breaksBetween(word: Word, next: Word, lang: Lang): boolean {
  const text = word.text.trim()
  const pauseMs = next.startMs - word.endMs
  if (pauseMs >= LONG_SILENCE_MS) return true
  if (!endsSentence(text)) return false
  const isOrdinal = DOTTED_ORDINALS.includes(lang) && /^\d{1,2}\.$/.test(text)
  const goesOn =
    isOrdinal || INITIALS.test(text) || TITLE.test(text) || /^ ?\p{Ll}/u.test(next.text)
  return !goesOn || pauseMs >= DECIDING_PAUSE_MS
}

function splitLong(words: Word[]): Word[][] {
  const startMs = words[0]!.startMs
  const lengthMs = words.at(-1)!.endMs - startMs
  if (lengthMs <= LONGEST_SENTENCE_MS || words.length < 2) return [words]
  const worths = words.slice(0, -1).map((word, i) => {
    const pauseMs = words[i + 1]!.startMs - word.endMs
    const share = (word.endMs - startMs) / lengthMs
    return (1 + pauseMs + (PAUSE_MARK.test(word.text) ? COMMA_WORTH_MS : 0)) * share * (1 - share)
  })
  const cut = 1 + worths.indexOf(Math.max(...worths))
  return [words.slice(0, cut), words.slice(cut)].flatMap(splitLong)
}

export const textOf = (words: Word[]): string =>
  words
    .map(({ text }) => text)
    .join('')
    .trim()

export function toSentences(words: Word[], lang: Lang): Heard[] {
  const runs: Word[][] = []
  for (const word of words) {
    const run = runs.at(-1)
    if (run && !breaksBetween(run.at(-1)!, word, lang)) run.push(word)
    else runs.push([word])
  }
  return runs.flatMap(splitLong).map((run) => ({
    kind: 'speech',
    startMs: run[0]!.startMs,
    endMs: run.at(-1)!.endMs,
    text: textOf(run),
  }))
}

export function runningText(heard: Heard[], lang: Lang): string {
  const sentences = heard.map(({ text }) => text).filter(Boolean)
  return joinSentences(sentences, lang)
}
