import { deflateSync } from 'node:zlib'
import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import { pack } from './packing'
import { textOf, toSentences, type Word } from './sentences'
import { gapsAfter, lengthOf, partOf, type Stretch, totalLengthOf } from './spans'
import type { Heard, Span, SpeechRequest } from './speech-engine'
import { fitToSpeech } from './word-times'

export type Effort = 'quick' | 'usual' | 'utmost'

/** What a model made of some samples. A word spans the first and last moment at which it was heard. */
export type Attempt = {
  words: Word[]
  finished: boolean
  meanLogProb: number
  noSpeechOdds: number
}

export type Listener = (samples: Float32Array, effort: Effort) => Promise<Attempt>

const MOST_COMPRESSIBLE = 2.4
const UNSURE_LOG_PROB = -1
const GARBLED_LOG_PROB = -1.5
const NO_SPEECH_ODDS = 0.6
/** Less voice than this without words is a cough, a laugh or an "um". */
const SHORTEST_MISSED_MS = 1200
const SHORTEST_SPLIT_MS = 4000

function repeatsItself({ words, finished }: Attempt): boolean {
  // One byte for each character, or scripts that take three would always look repetitive.
  const bytes = Buffer.from(textOf(words), 'latin1')
  return !finished || bytes.length / deflateSync(bytes).length > MOST_COMPRESSIBLE
}

const isNoise = ({ noSpeechOdds, meanLogProb }: Attempt): boolean =>
  noSpeechOdds > NO_SPEECH_ODDS && meanLogProb < UNSURE_LOG_PROB

/** Cuts at a long pause near the middle. */
function halve(stretch: Stretch): Stretch[] {
  const { startMs, endMs, speech } = stretch
  const totalMs = totalLengthOf(speech)
  const cuts = gapsAfter(speech, endMs).map((pause, i) => {
    const share = totalLengthOf(speech.slice(0, i + 1)) / totalMs
    return { ...pause, worth: Math.min(lengthOf(pause), 600) * (share * (1 - share)) ** 2 }
  })
  const place = speech.length > 1 ? cuts.toSorted((a, b) => b.worth - a.worth)[0]! : speech[0]!
  const cutMs = Math.round((place.startMs + place.endMs) / 2)
  return [partOf(stretch, startMs, cutMs), partOf(stretch, cutMs, endMs)]
}

/** The parts of a stretch that hold speech, and none of these words. */
function missedParts(stretch: Stretch, words: Span[]): Stretch[] {
  const opening = { startMs: stretch.startMs, endMs: stretch.startMs }
  return gapsAfter([opening, ...words], stretch.endMs)
    .map(({ startMs, endMs }) => partOf(stretch, startMs, endMs))
    .filter(({ speech }) => totalLengthOf(speech) >= SHORTEST_MISSED_MS)
}

const byStart = (a: Span, b: Span): number => a.startMs - b.startMs

/**
 * One request's way through a model, with the guards against what Whisper does wrong: it invents
 * words for noise, goes round in circles, and skips speech. Speech is never dropped: what is still
 * without words at the end is marked unclear.
 */
export class Recognition {
  private readonly whole: Stretch

  constructor(
    private readonly request: SpeechRequest,
    private readonly listen: Listener
  ) {
    const endMs = Math.floor(request.audio.length / SAMPLES_PER_MS)
    this.whole = { startMs: 0, endMs, speech: request.speech }
  }

  async exact(): Promise<Heard[]> {
    const { lang } = this.request
    let words = await this.wordsIn(this.whole, 'usual')
    const heard: Heard[] = []
    for (const { speech } of missedParts(this.whole, words)) {
      const [startMs, endMs] = [speech[0]!.startMs, speech.at(-1)!.endMs]
      const before = words.filter((word) => word.startMs < endMs)
      heard.push(...toSentences(before, lang), { kind: 'unclear', startMs, endMs, text: '' })
      words = words.slice(before.length)
    }
    return [...heard, ...toSentences(words, lang)]
  }

  /** One try. A failed draft is left out, since the exact pass follows. */
  async quick(): Promise<Heard[]> {
    const attempt = await this.attempt(this.whole, 'quick')
    if (isNoise(attempt) || repeatsItself(attempt)) return []
    return toSentences(attempt.words, this.request.lang)
  }

  private async wordsIn(stretch: Stretch, effort: Effort): Promise<Word[]> {
    const attempt = await this.attempt(stretch, effort)
    if (isNoise(attempt)) return []
    const { words, meanLogProb } = attempt
    if (words.length === 0 || meanLogProb < GARBLED_LOG_PROB || repeatsItself(attempt)) {
      return effort === 'utmost' ? [] : this.retry(stretch)
    }
    const recovered = await this.wordsInEach(missedParts(stretch, words))
    return [...words, ...recovered].sort(byStart)
  }

  private retry(stretch: Stretch): Promise<Word[]> {
    if (totalLengthOf(stretch.speech) < SHORTEST_SPLIT_MS) return this.wordsIn(stretch, 'utmost')
    return this.wordsInEach(halve(stretch))
  }

  private async wordsInEach(parts: Stretch[]): Promise<Word[]> {
    const words: Word[] = []
    for (const part of parts) words.push(...(await this.wordsIn(part, 'usual')))
    return words
  }

  private async attempt(stretch: Stretch, effort: Effort): Promise<Attempt> {
    const { samples, unpack } = pack(this.request.audio, stretch.speech, stretch)
    const attempt = await this.listen(samples, effort)
    const words = attempt.words.map(({ text, startMs, endMs }) => ({
      text,
      startMs: unpack(startMs),
      endMs: unpack(endMs),
    }))
    return { ...attempt, words: fitToSpeech(words, stretch.speech) }
  }
}
