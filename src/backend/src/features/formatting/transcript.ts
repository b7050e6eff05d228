import {
  type Lang,
  type Mark,
  type Sentence,
  type SpokenSegment,
  toSentences,
} from '@hearleaf/contracts'
import { Lexicon } from './text/lexicon'

export type { Sentence }

export type Recording = {
  lang: Lang
  segments: readonly SpokenSegment[]
  recordedAt?: Date
  timeZone?: string | null
  marks?: Mark[]
}

/** All that a finder may know of a note. */
export type Transcript = Required<Omit<Recording, 'segments'>> & {
  sentences: Sentence[]
  lexicon: Lexicon
}

export function toTranscript(recording: Recording): Transcript {
  const { lang, segments, recordedAt = new Date(), timeZone = null, marks = [] } = recording
  const sentences = toSentences(segments, lang)
  return { lang, sentences, lexicon: new Lexicon(lang), recordedAt, timeZone, marks }
}

export const isQuestion = (text: string): boolean => /[?？؟][\s"'”»)]*$/.test(text)

/** A line's sources. It holds five at most, so the sentences that matter most go first. */
export function sourcesOf(sentences: readonly Sentence[]): number[] {
  const distinct = new Set(sentences.flatMap((sentence) => sentence.sources))
  return [...distinct].slice(0, 5).sort((a, b) => a - b)
}

/** Cuts sentences into consecutive stretches of at most about `words` words. */
export function windowsOf(sentences: readonly Sentence[], words: number): Sentence[][] {
  const windows: Sentence[][] = []
  let room = 0
  for (const sentence of sentences) {
    if (sentence.size > room) {
      windows.push([])
      room = words
    }
    windows.at(-1)?.push(sentence)
    room -= sentence.size
  }
  return windows
}
