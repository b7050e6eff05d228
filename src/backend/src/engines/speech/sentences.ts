import { joinSentences, type Lang } from '@hearleaf/contracts'
import { gapsAfter, lengthOf } from './spans'
import type { Heard, Span } from './speech-engine'

/** A word's text begins with the space before it, in languages that write one. */
export type Word = Span & { text: string }

/** A longer run of words is split at its best pause. */
export const LONGEST_SENTENCE_MS = 24_000
/** How much silence ends a sentence where the model's punctuation does not. */
export const ENDING_PAUSE_MS = {
  afterAbbreviation: 450,
  withoutFullStop: 1000,
  inMidSentence: 2500,
}
const COMMA_WORTH_MS = 400

const FULL_STOP = /(?<!\.)\p{Sentence_Terminal}[\p{Pe}\p{Pf}\p{Pi}"']*$/u
const PAUSE_MARK = /\p{P}$/u
const INITIALS = /^(\p{L}\.){2,}$|^[^\P{Lu}I]\.$/u
const TITLE = /^(Mr|Mrs|Ms|Dr|Dra|Prof|St|Sr|Sra|Mme|Mlle|Hr|Fr|Nr|vs|bzw|ca)\.$/
// prettier-ignore
const DOTTED_ORDINALS: readonly Lang[] = [
  'bs', 'cs', 'da', 'de', 'et', 'fi', 'hr', 'hu', 'is', 'lv', 'nn', 'no', 'pl', 'sk', 'sl', 'sr', 'tr',
]
const WIDE_COMMAS: Partial<Record<Lang, string>> = { ja: '、', 'zh-Hans': '，', 'zh-Hant': '，' }

export const endsSentence = (text: string): boolean => FULL_STOP.test(text)

export function breaksBetween(word: Word, next: Word, lang: Lang): boolean {
  const text = word.text.trim()
  const pauseMs = next.startMs - word.endMs
  const goesOnInLowerCase = /^ ?\p{Ll}/u.test(next.text)
  if (!endsSentence(text)) {
    const goesOn = goesOnInLowerCase || (PAUSE_MARK.test(text) && !text.endsWith('...'))
    return pauseMs >= (goesOn ? ENDING_PAUSE_MS.inMidSentence : ENDING_PAUSE_MS.withoutFullStop)
  }
  const isOrdinal = DOTTED_ORDINALS.includes(lang) && /^\d{1,2}\.$/.test(text)
  const mayGoOn = goesOnInLowerCase || isOrdinal || INITIALS.test(text) || TITLE.test(text)
  return !mayGoOn || pauseMs >= ENDING_PAUSE_MS.afterAbbreviation
}

/** Whisper often writes Chinese and Japanese with no punctuation, so the speaker's pauses supply it. */
function punctuateByPauses(words: Word[], comma: string): Word[] {
  return words.map((word, i) => {
    const next = words[i + 1]
    if (PAUSE_MARK.test(word.text)) return word
    const pauseMs = next ? next.startMs - word.endMs : Infinity
    if (pauseMs < COMMA_WORTH_MS) return word
    return { ...word, text: word.text + (pauseMs < ENDING_PAUSE_MS.withoutFullStop ? comma : '。') }
  })
}

/** Now and then the model writes a whole window without punctuation or capitals. */
function lacksPunctuation(words: Word[]): boolean {
  return (
    !words.some(({ text }) => PAUSE_MARK.test(text)) &&
    gapsAfter(words, 0).some((pause) => lengthOf(pause) >= ENDING_PAUSE_MS.withoutFullStop)
  )
}

function splitLong(words: Word[]): Word[][] {
  const startMs = words[0]!.startMs
  const lengthMs = words.at(-1)!.endMs - startMs
  if (words.length < 2) return [words]
  if (lengthMs <= LONGEST_SENTENCE_MS && !lacksPunctuation(words)) return [words]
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
  const comma = WIDE_COMMAS[lang]
  for (const word of comma ? punctuateByPauses(words, comma) : words) {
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
