import { deflateSync } from 'node:zlib'
import { textOf, type Word } from './sentences'

/** What a model made of some samples. A word spans the first and last moment at which it was heard. */
export type Attempt = {
  words: Word[]
  /** False where decoding had to be stopped. */
  finished: boolean
  meanLogProb: number
  noSpeechOdds: number
}

type Verdict = 'sure' | 'unsure' | 'garbled' | 'noise'

const MOST_COMPRESSIBLE = 2.4
const SURE_LOG_PROB = -0.7
const GARBLED_LOG_PROB = -1.3

/** Given a laugh or a cough, Whisper writes a stock phrase, so a few words must meet a higher bar. */
const FEW_WORDS = 3
const NOISE = {
  withFewWords: { odds: 0.2, logProb: -0.5 },
  otherwise: { odds: 0.6, logProb: -1 },
}

function repeatsItself(words: Word[]): boolean {
  // One byte for each character, or scripts that take three would always look repetitive.
  const bytes = Buffer.from(textOf(words), 'latin1')
  return bytes.length / deflateSync(bytes).length > MOST_COMPRESSIBLE
}

export function judge({ words, finished, meanLogProb, noSpeechOdds }: Attempt): Verdict {
  const noise = words.length <= FEW_WORDS ? NOISE.withFewWords : NOISE.otherwise
  if (noSpeechOdds > noise.odds && meanLogProb < noise.logProb) return 'noise'
  if (!finished || meanLogProb < GARBLED_LOG_PROB || repeatsItself(words)) return 'garbled'
  if (words.length === 0) return 'garbled'
  return meanLogProb < SURE_LOG_PROB ? 'unsure' : 'sure'
}
