import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import type { Controls } from '../controls/controls'

const TICK_MS = 100
/** Too quiet to be heard, but not the dead silence of a muted microphone, which the app warns of. */
const QUIET_ROOM = 1e-4

/**
 * Plays the loaded audio file on from where it was, and gives the function that halts it. A quiet
 * room follows the file's end, in real time whatever the speed.
 */
export function runTape(
  controls: Controls,
  onSamples: (samples: Float32Array) => void
): () => void {
  let lastTick = performance.now()

  function tick(): void {
    const now = performance.now()
    const elapsed = Math.round((now - lastTick) * SAMPLES_PER_MS)
    lastTick = now
    const { tape, tapeSpeed, call, dictation } = controls.state
    if (!tape) return
    if (call || dictation || tape.heard === tape.samples.length) {
      onSamples(new Float32Array(elapsed).fill(QUIET_ROOM))
      return
    }
    const samples = tape.samples.subarray(tape.heard, tape.heard + elapsed * tapeSpeed)
    onSamples(samples)
    controls.set({ tape: { ...tape, heard: tape.heard + samples.length } })
  }

  const timer = setInterval(tick, TICK_MS)
  return () => {
    clearInterval(timer)
    tick()
  }
}
