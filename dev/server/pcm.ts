import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { PCM_ARGUMENTS } from '@hearleaf/backend/src/media/ffmpeg'
import { SAMPLES_PER_MS } from '@hearleaf/contracts'

/** What ffmpeg makes of its input arguments, as 16-bit mono samples at 16 kHz. */
export async function pcmFrom(...input: string[]): Promise<Int16Array> {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', ...input, ...PCM_ARGUMENTS, '-'],
    { encoding: 'buffer', maxBuffer: Infinity }
  )
  return new Int16Array(new Uint8Array(stdout).buffer)
}

export const silence = (lengthMs: number): Int16Array =>
  new Int16Array(Math.round(lengthMs * SAMPLES_PER_MS))

export const lengthMsOf = (pcm: Int16Array): number => pcm.length / SAMPLES_PER_MS

export function joinPcm(parts: Int16Array[]): Int16Array {
  const joined = new Int16Array(parts.reduce((sum, part) => sum + part.length, 0))
  let position = 0
  for (const part of parts) {
    joined.set(part, position)
    position += part.length
  }
  return joined
}
