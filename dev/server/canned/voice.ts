import type { VoiceEngine } from '@hearleaf/backend/src/engines/voice/voice-engine'
import { type Lang, SAMPLE_RATE, SAMPLES_PER_MS } from '@hearleaf/contracts'
import { alwaysReady } from './ready'

const MS_PER_CHARACTER = 30

/** Answers every text with a tone that grows with its length. */
export function createCannedVoice(languages: Lang[]): VoiceEngine {
  return {
    ...alwaysReady,
    languages: () => languages,
    async speak({ text }) {
      const silence = new Float32Array(text.length * MS_PER_CHARACTER * SAMPLES_PER_MS)
      return { samples: silence.map((_, at) => Math.sin(at / 8)), sampleRate: SAMPLE_RATE }
    },
  }
}
