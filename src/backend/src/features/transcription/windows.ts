import { ENDING_PAUSE_MS } from '@/engines/speech/sentences'
import { gapsAfter, lengthOf, type Stretch } from '@/engines/speech/spans'
import { KEPT_PAUSE_MS, type Span, WINDOW_MS } from '@/engines/speech/speech-engine'
import type { Tape } from './tape'

/** What the exact model hears in one call. `runsOn`: its last sentence may go on in the next. */
export type Window = Stretch & { runsOn: boolean }

export type Horizon = {
  atMs: number
  /**
   * - `end`: the audio breaks off here, so all of it gets its text.
   * - `stalled`: more may follow some day, so whatever ends in a clear pause gets its text now.
   * - `due`: more is being spoken, but the window is too old to wait until it is full.
   * - `live`: more is being spoken. A window also closes when the speaker has stopped.
   * - `open`: more is already here, so only full windows close.
   */
  kind: 'end' | 'stalled' | 'due' | 'live' | 'open'
}

const WIDEST_WINDOW_MS = 90_000
const SPEAKER_STOPPED_MS = 4000
const SILENCE_WORTH_PASSING_MS = 5000
/** Left ahead of the cursor, since voice is detected a little after it begins. */
const LEAD_IN_MS = 500
/** Cutting a second earlier must be made up for by a pause that is this many seconds longer. */
const EARLY_CUT_COST = 0.06
const SEARCH_WITHOUT_PAUSE_MS = 5000

const CLEAR_PAUSE_MS = 300

const isClear = (pause: Span): boolean => lengthOf(pause) >= CLEAR_PAUSE_MS

/** The position at which the speech fills a window, if it does. */
function fullAt(speech: Span[]): number | undefined {
  const widestMs = speech[0]!.startMs + WIDEST_WINDOW_MS
  let roomMs = WINDOW_MS
  let previousEndMs = -Infinity
  for (const { startMs, endMs } of speech) {
    roomMs -= Math.min(startMs - previousEndMs, KEPT_PAUSE_MS)
    const reachMs = Math.max(startMs, Math.min(startMs + roomMs, widestMs))
    if (reachMs < endMs) return reachMs
    roomMs -= endMs - startMs
    previousEndMs = endMs
  }
}

/** The longest pause, with a leaning towards late ones. */
export function bestPause(pauses: Span[]): Span | undefined {
  const worth = (pause: Span): number =>
    Math.min(lengthOf(pause), ENDING_PAUSE_MS.withoutFullStop) + EARLY_CUT_COST * pause.startMs
  return pauses.toSorted((a, b) => worth(b) - worth(a))[0]
}

/** The next window from `fromMs`, or nothing while it is better to wait for more audio. */
export function nextWindow(tape: Tape, fromMs: number, horizon: Horizon): Window | undefined {
  const { atMs, kind } = horizon
  if (atMs <= fromMs) return
  const upTo = (endMs: number, runsOn: boolean): Window => ({
    startMs: fromMs,
    endMs,
    speech: tape.speechIn(fromMs, endMs),
    runsOn,
  })
  const upToPause = (pause: Span): Window =>
    upTo(
      pause.endMs - Math.min(LEAD_IN_MS, Math.floor(lengthOf(pause) / 2)),
      lengthOf(pause) < ENDING_PAUSE_MS.inMidSentence
    )

  const speech = tape.speechIn(fromMs, atMs)
  if (speech.length === 0) {
    if (kind === 'end') return upTo(atMs, false)
    return atMs - fromMs >= SILENCE_WORTH_PASSING_MS ? upTo(atMs - LEAD_IN_MS, false) : undefined
  }

  const pauses = gapsAfter(speech, atMs)
  const fullMs = fullAt(speech)
  if (fullMs !== undefined) {
    const pause = bestPause(pauses.filter(({ startMs }) => startMs <= fullMs))
    if (pause) return upToPause(pause)
    return upTo(tape.faintestIn(fullMs - SEARCH_WITHOUT_PAUSE_MS, fullMs), true)
  }
  if (kind === 'end') return upTo(atMs, false)

  const silence = pauses.at(-1)!
  const patienceMs = kind === 'open' ? WIDEST_WINDOW_MS : SPEAKER_STOPPED_MS
  if (lengthOf(silence) >= patienceMs) return upToPause(silence)
  if (kind === 'open' || kind === 'live') return
  const pause =
    kind === 'stalled'
      ? pauses.findLast(isClear)
      : bestPause(isClear(silence) ? pauses : pauses.slice(0, -1))
  return pause && upToPause(pause)
}
