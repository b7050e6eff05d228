import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import { type Attempt, judge } from './attempt'
import { pack } from './packing'
import { toSentences, type Word } from './sentences'
import { gapsAfter, lengthOf, partOf, type Stretch, totalLengthOf } from './spans'
import type { Heard, Span, SpeechRequest } from './speech-engine'
import { fitToSpeech } from './word-times'

export type Effort = 'quick' | 'usual' | 'utmost'

export type Listener = (samples: Float32Array, effort: Effort) => Promise<Attempt>

/** Less voice than this without words is a cough, a laugh or an "um". */
const SHORTEST_MISSED_MS = 1200
const SHORTEST_SPLIT_MS = 4000
/** Voice is detected a little after a sentence's first sound, which playback must not cut off. */
const LEAD_IN_MS = 100

/** Cuts at a long pause near the middle. */
function halve(stretch: Stretch): [Stretch, Stretch] {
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

/** The runs of speech between the words that are long enough to matter. */
function missedRuns(stretch: Stretch, words: Span[]): Span[][] {
  const opening = { startMs: stretch.startMs, endMs: stretch.startMs }
  return gapsAfter([opening, ...words], stretch.endMs)
    .map(({ startMs, endMs }) => partOf(stretch, startMs, endMs).speech)
    .filter((speech) => totalLengthOf(speech) >= SHORTEST_MISSED_MS)
}

function withLeadIns(heard: Heard[]): Heard[] {
  return heard.map((sentence, i) => ({
    ...sentence,
    startMs: Math.max(sentence.startMs - LEAD_IN_MS, heard[i - 1]?.endMs ?? 0),
  }))
}

const byStart = (a: Span, b: Span): number => a.startMs - b.startMs

/**
 * One request's way through a model, with the guards against what Whisper does wrong: it invents
 * words for noise, goes round in circles, and skips speech. Speech is never dropped: what is still
 * without words at the end is marked unclear.
 */
export class Recognition {
  private readonly whole: Stretch
  private readonly unclear: Span[] = []

  constructor(
    private readonly request: SpeechRequest,
    private readonly listen: Listener
  ) {
    const endMs = Math.floor(request.audio.length / SAMPLES_PER_MS)
    this.whole = { startMs: 0, endMs, speech: request.speech }
  }

  async exact(): Promise<Heard[]> {
    const { lang } = this.request
    const words = await this.wordsIn(this.whole, 'usual')
    const heard: Heard[] = []
    for (const run of missedRuns({ ...this.whole, speech: this.unclear }, words)) {
      const [startMs, endMs] = [run[0]!.startMs, run.at(-1)!.endMs]
      const before = words.splice(0, words.findLastIndex((word) => word.startMs < endMs) + 1)
      heard.push(...toSentences(before, lang), { kind: 'unclear', startMs, endMs, text: '' })
    }
    return withLeadIns([...heard, ...toSentences(words, lang)])
  }

  /** One try. A failed draft is left out, since the exact pass follows. */
  async quick(): Promise<Heard[]> {
    const attempt = await this.attempt(this.whole, 'quick')
    const verdict = judge(attempt)
    return verdict === 'noise' || verdict === 'garbled'
      ? []
      : toSentences(attempt.words, this.request.lang)
  }

  private async wordsIn(stretch: Stretch, effort: Effort): Promise<Word[]> {
    const attempt = await this.attempt(stretch, effort)
    const verdict = judge(attempt)
    if (verdict === 'noise') return []
    if (verdict !== 'garbled') return this.withMissedWords(stretch, attempt.words)
    if (effort === 'utmost') return this.giveUp(stretch)
    if (totalLengthOf(stretch.speech) < SHORTEST_SPLIT_MS) return this.wordsIn(stretch, 'utmost')
    const [first, second] = halve(stretch)
    return [...(await this.wordsIn(first, effort)), ...(await this.wordsIn(second, effort))]
  }

  /** Most of what the model passes over is laughter or murmur, so only sure words are taken. */
  private async withMissedWords(stretch: Stretch, words: Word[]): Promise<Word[]> {
    const missed = { ...stretch, speech: missedRuns(stretch, words).flat() }
    if (missed.speech.length === 0) return words
    const attempt = await this.attempt(missed, 'usual')
    const verdict = judge(attempt)
    if (verdict === 'sure') {
      return [...words, ...(await this.withMissedWords(missed, attempt.words))].sort(byStart)
    }
    if (verdict !== 'noise') this.giveUp(missed)
    return words
  }

  private giveUp({ speech }: Stretch): Word[] {
    this.unclear.push(...speech)
    return []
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
