import type { Note } from '@hearleaf/contracts'
import type { PendingAudio } from '../transcript/transcript.service'
import type { Horizon } from './windows'

const OLDEST_LIVE_SPEECH_MS = 35_000
const STALLED_AFTER_MS = 5000
/** The news of a pause can overtake the audio before it. */
const PAUSE_SETTLES_MS = 1000
const FULL_CHUNK_MS = 29_000

const isPaused = ({ state }: Note): boolean => state === 'paused' || state === 'interrupted'

/** Watches a note's audio arrive, and tells how the end of it so far is to be treated. */
export class Arrivals {
  private grewAt = 0
  private lastGrowthMs = 0

  constructor(private audioMs: number) {}

  observe({ note }: PendingAudio, now: number): void {
    if (note.audioMs <= this.audioMs) return
    this.lastGrowthMs = note.audioMs - this.audioMs
    this.audioMs = note.audioMs
    this.grewAt = now
  }

  /** How much longer more audio is worth waiting for. */
  patienceMs({ note, isComplete }: PendingAudio, now: number): number {
    if (isComplete) return 0
    return Math.max(0, this.grewAt + (isPaused(note) ? PAUSE_SETTLES_MS : STALLED_AFTER_MS) - now)
  }

  /** `heardMs` is how far voice has been looked for, and `oldestMs` the first speech without text. */
  horizon(
    pending: PendingAudio,
    { fromMs, heardMs, oldestMs }: { fromMs: number; heardMs: number; oldestMs: number },
    now: number
  ): Horizon {
    const gapMs = Math.min(...pending.gapsMs.filter((atMs) => atMs > fromMs))
    if (gapMs <= heardMs) return { atMs: gapMs, kind: 'end' }
    if (heardMs < pending.note.audioMs) return { atMs: heardMs, kind: 'open' }
    return { atMs: heardMs, kind: this.kindAtHead(pending, heardMs - oldestMs, now) }
  }

  private kindAtHead(pending: PendingAudio, ageMs: number, now: number): Horizon['kind'] {
    if (pending.isComplete) return 'end'
    // After a whole chunk the phone may well hold more, and the edge can fall inside a word.
    const isCatchingUp = this.lastGrowthMs >= FULL_CHUNK_MS
    if (this.patienceMs(pending, now) === 0) {
      return isPaused(pending.note) && !isCatchingUp ? 'end' : 'stalled'
    }
    if (isCatchingUp) return 'open'
    return ageMs >= OLDEST_LIVE_SPEECH_MS ? 'due' : 'live'
  }
}
