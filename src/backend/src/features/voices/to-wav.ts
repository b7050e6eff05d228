import { PLAIN_PCM, writeWav } from '@hearleaf/contracts'
import type { Sound } from '@/engines/voice/voice-engine'

const LOUDEST = 0.9 * 32_767

/** A 16-bit file whose peak is just under full scale, so that every voice is about as loud. */
export function toWav({ samples, sampleRate }: Sound): Buffer {
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0.01)
  const pcm = new Int16Array(samples.map((sample) => (LOUDEST * sample) / peak))
  return Buffer.from(writeWav(new Uint8Array(pcm.buffer), { ...PLAIN_PCM, sampleRate }))
}
