import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import { toFloats } from '../to-floats'
import { KEPT_PAUSE_MS, type Span } from './speech-engine'

export type Packed = {
  samples: Float32Array
  /** From a position in `samples` to the one in the audio that they came from. */
  unpack(atMs: number): number
}

const MARGIN_MS = KEPT_PAUSE_MS / 2
const QUIETEST_PEAK = 0.1
const HIGHEST_GAIN = 50

export function peakOf(samples: Float32Array): number {
  let peak = 0
  for (let i = 0; i < samples.length; i++) peak = Math.max(peak, Math.abs(samples[i]!))
  return peak
}

function withMargins(speech: Span[], bounds: Span): Span[] {
  const pieces: Span[] = []
  for (const span of speech) {
    const startMs = Math.max(bounds.startMs, span.startMs - MARGIN_MS)
    const endMs = Math.min(bounds.endMs, span.endMs + MARGIN_MS)
    const last = pieces.at(-1)
    if (last && startMs <= last.endMs) last.endMs = endMs
    else pieces.push({ startMs, endMs })
  }
  return pieces
}

/** Lays the speech end to end with long pauses cut down, and turns quiet speakers up. */
export function pack(audio: Int16Array, speech: Span[], bounds: Span): Packed {
  let packedMs = 0
  const pieces = withMargins(speech, bounds).map((piece) => {
    const packedStartMs = packedMs
    packedMs += piece.endMs - piece.startMs
    return { ...piece, packedStartMs }
  })

  const samples = new Float32Array(packedMs * SAMPLES_PER_MS)
  for (const { startMs, endMs, packedStartMs } of pieces) {
    const sound = toFloats(audio.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS))
    const gain = Math.min(HIGHEST_GAIN, QUIETEST_PEAK / peakOf(sound))
    const audible = gain > 1 ? sound.map((sample) => sample * gain) : sound
    samples.set(audible, packedStartMs * SAMPLES_PER_MS)
  }

  return {
    samples,
    unpack(atMs) {
      const piece = pieces.findLast(({ packedStartMs }) => packedStartMs <= atMs) ?? pieces[0]!
      return piece.startMs + Math.round(atMs) - piece.packedStartMs
    },
  }
}
