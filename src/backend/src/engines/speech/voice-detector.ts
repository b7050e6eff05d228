import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import { type InferenceSession, Tensor } from 'onnxruntime-node'
import { openSession } from '../onnx/session'
import { peakOf } from './packing'
import { FRAME_MS, type Voice } from './speech-engine'
import { STATE_WIDTH, voiceGraph } from './voice-graph'

const FRAME = FRAME_MS * SAMPLES_PER_MS
/** The model sees each frame behind the last samples of the one before. */
const OVERLAP = 64
const STATE = 2 * STATE_WIDTH

/** Quiet speakers are turned up towards this peak, by a level that halves in a third of a second. */
const TARGET_PEAK = 0.2
const LEVEL_DECAY = 0.935
const HIGHEST_GAIN = 16

/** Silero's voice activity model. */
export class VoiceDetector {
  private constructor(private readonly session: InferenceSession) {}

  static async open(): Promise<VoiceDetector> {
    return new VoiceDetector(await openSession(voiceGraph()))
  }

  /** `memory` holds the model's state, then the overlap, then the level. */
  async detect(
    audio: Float32Array,
    memory: Float32Array = new Float32Array(STATE + OVERLAP + 1)
  ): Promise<Voice> {
    const count = Math.floor(audio.length / FRAME)
    const frames = new Float32Array(count * (OVERLAP + FRAME))
    let overlap = memory.subarray(STATE, STATE + OVERLAP)
    let level = memory.at(-1)!
    for (let frame = 0; frame < count; frame++) {
      const samples = audio.subarray(frame * FRAME, (frame + 1) * FRAME)
      level = Math.max(peakOf(samples), level * LEVEL_DECAY)
      const gain = Math.max(1, Math.min(HIGHEST_GAIN, TARGET_PEAK / level))
      const input = frames.subarray(frame * (OVERLAP + FRAME))
      input.set(overlap)
      for (let i = 0; i < FRAME; i++) input[OVERLAP + i] = samples[i]! * gain
      overlap = input.subarray(FRAME, FRAME + OVERLAP)
    }

    const { odds, nextState } = await this.session.run({
      frames: new Tensor(frames, [1, 1, count, OVERLAP + FRAME]),
      state: new Tensor(memory.slice(0, STATE), [2, 1, STATE_WIDTH]),
    })
    return {
      odds: odds!.data as Float32Array,
      memory: Float32Array.of(...(nextState!.data as Float32Array), ...overlap, level),
    }
  }
}
