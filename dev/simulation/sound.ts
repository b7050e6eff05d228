import { execFileSync } from 'node:child_process'
import { scanAdts } from '@hearleaf/contracts'
import type { Microphone } from '@/services/audio'

export const FRAME_SAMPLES = 1024
export const FRAME_MS = 64

/** What a microphone hears: the bytes of each frame, in the format that it writes. */
export type Sound = (frame: number) => Uint8Array

const PRIVATE_BIT = 0x02
const PCM = ['-f', 's16le', '-ar', '16000', '-ac', '1']

/** A silent frame with ADTS's private bit set, which tells it from the silence in a sound. */
export const SILENCED_FRAME = Uint8Array.from([
  0xff,
  0xf1,
  0x60 | PRIVATE_BIT,
  0x40,
  0x01,
  0x7f,
  0xfc,
  0x01,
  0x18,
  0x20,
  0x07,
])

export const isSilenced = (frame: Uint8Array): boolean => (frame[2]! & PRIVATE_BIT) !== 0

const ffmpeg = (input: Uint8Array, from: string[], to: string[]): Buffer =>
  execFileSync('ffmpeg', ['-v', 'fatal', ...from, '-i', '-', ...to, '-'], {
    input,
    maxBuffer: Infinity,
  })

export const adtsFrames = (bytes: Uint8Array): Uint8Array[] =>
  scanAdts(bytes).frames.map(({ offset, end }) => bytes.subarray(offset, end))

export function framesOf(pcm: Int16Array, format: Microphone['format']): Uint8Array[] {
  const bytes = new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength)
  const length = Math.floor(pcm.length / FRAME_SAMPLES)
  if (format === 'aac') {
    // The encoder's first frame only primes it.
    return adtsFrames(ffmpeg(bytes, PCM, ['-b:a', '32k', '-f', 'adts'])).slice(1, length + 1)
  }
  const frameBytes = FRAME_SAMPLES * pcm.BYTES_PER_ELEMENT
  return Array.from({ length }, (_, n) => bytes.subarray(n * frameBytes, (n + 1) * frameBytes))
}

export const looped =
  (frames: Uint8Array[]): Sound =>
  (frame) =>
    frames[frame % frames.length]!

/** What a player would make of a file. */
export const decode = (file: Uint8Array): Int16Array =>
  new Int16Array(new Uint8Array(ffmpeg(file, [], PCM)).buffer)
