import type { Capabilities, Lang } from '@hearleaf/contracts'
import type { Demand, Engine } from '../engine'

/** Voice is detected in frames of this length. */
export const FRAME_MS = 32

/** The most speech that one call takes, once its pauses are cut down to `KEPT_PAUSE_MS`. */
export const WINDOW_MS = 29_500
export const KEPT_PAUSE_MS = 480

export type Span = { startMs: number; endMs: number }

/** A sentence, or speech that could not be made out and has no text. */
export type Heard = Span & { kind: 'speech' | 'unclear'; text: string }

export type Voice = {
  /** For each whole frame, how likely it is that someone speaks. */
  odds: Float32Array
  /** Hand it back with the audio that follows. */
  memory?: Float32Array
}

export type SpeechRequest = {
  audio: Int16Array
  /** Where in `audio` someone speaks. */
  speech: Span[]
  lang: Lang
}

/** All audio is mono at 16 kHz. */
export type SpeechEngine = Engine & {
  languages(): Capabilities['speech']
  /** How many windows must be under way to keep it busy. */
  readonly capacity: number
  detectVoice(audio: Int16Array, memory: Voice['memory'], demand: Demand): Promise<Voice>
  /** The exact pass. Times are positions in the request's audio. */
  transcribe(request: SpeechRequest, demand: Demand): Promise<Heard[]>
  /** The quick pass, over one phrase. */
  draft(request: SpeechRequest, demand: Demand): Promise<string>
}
