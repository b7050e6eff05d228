import { sizeOf } from '@hearleaf/contracts'
import type { Transcript } from '../transcript'
import { findMentions, type Mention } from './key-phrases'
import { measureKeyness } from './keyness'
import { Cues } from './languages'
import { readWords, type Word } from './words'

/** A transcript, read for its subject. `words` and `mentions` go by a sentence's position. */
export type Talk = Transcript & {
  cues: Cues
  words: Word[][]
  keyness: Map<string, number>
  mentions: Mention[][]
  /** What all of its quotes lose in worth through no fault of their own. */
  handicap: number
}

/** The sentences from position `start` up to, and without, `end`. */
export type Span = { start: number; end: number }

/** In a short talk no word stands out by being repeated, and without punctuation no quote is whole. */
function handicapOf({ sentences }: Transcript): number {
  const punctuated = sentences.filter((sentence) => sentence.punctuated)
  const isBare = punctuated.length < sentences.length / 2
  return 0.75 * Math.max(0, Math.log(2000 / sizeOf(sentences))) + (isBare ? 1.3 : 0)
}

export function readTalk(transcript: Transcript): Talk {
  const { sentences, lexicon, lang } = transcript
  const cues = Cues.of(lang)
  const words = readWords(sentences, lexicon, cues)
  const keyness = measureKeyness(words.flat(), lang)
  const mentions = findMentions(sentences, words, keyness, cues)
  return { ...transcript, cues, words, keyness, mentions, handicap: handicapOf(transcript) }
}
