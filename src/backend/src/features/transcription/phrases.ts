import { gapsAfter, lengthOf, type Stretch } from '@/engines/speech/spans'
import type { Tape } from './tape'
import { bestPause } from './windows'

export type Phrase = Stretch & { ended: boolean }

const PHRASE_PAUSE_MS = 400
const SHORTEST_CUT_PHRASE_MS = 3000
const LONGEST_PHRASE_MS = 8000

function endOfPhrase(tape: Tape, fromMs: number): number | undefined {
  const speech = tape.speechIn(fromMs, tape.endMs)
  const onsetMs = speech[0]?.startMs ?? tape.endMs
  const longestMs = onsetMs + LONGEST_PHRASE_MS
  const pauses = gapsAfter(speech, tape.endMs).filter(({ startMs }) => startMs <= longestMs)
  const closing = pauses.find((pause) => lengthOf(pause) >= PHRASE_PAUSE_MS)
  if (closing) return closing.startMs + PHRASE_PAUSE_MS / 2
  if (tape.endMs < longestMs + PHRASE_PAUSE_MS) return
  const shortestMs = onsetMs + SHORTEST_CUT_PHRASE_MS
  const breath = bestPause(pauses.filter(({ startMs }) => startMs >= shortestMs))
  if (breath) return breath.startMs + Math.floor(lengthOf(breath) / 2)
  return tape.faintestIn(shortestMs, longestMs)
}

/** The phrases from `fromMs` on. Only the last can still be open. */
export function phrasesFrom(tape: Tape, fromMs: number): Phrase[] {
  const cutMs = endOfPhrase(tape, fromMs)
  const endMs = cutMs ?? tape.endMs
  const speech = tape.speechIn(fromMs, endMs)
  if (speech.length === 0) return []
  const phrase = { startMs: fromMs, endMs, speech, ended: cutMs !== undefined }
  return phrase.ended ? [phrase, ...phrasesFrom(tape, endMs)] : [phrase]
}
