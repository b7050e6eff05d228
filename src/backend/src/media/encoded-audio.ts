import {
  isPlainPcm,
  readWavHeader,
  scanAdts,
  timelineSamples,
  wavBlockBytes,
  type WavFormat,
  type WavHeader,
} from '@hearleaf/contracts'
import { Refusal } from '@/http/refusal'

/** Programs that write a WAV to a pipe give it a size at least this large. */
const UNKNOWN_SIZE = 0x7fff0000

export const BYTES_PER_SAMPLE = 2

export type AudioFormat = WavFormat | { encoding: 'aac'; sampleRate: number; channels: number }

/** Where a file's audio lies, and how many samples of the timeline it takes. */
export type AudioLayout = {
  format: AudioFormat
  dataOffset: number
  dataBytes: number
  samples: number
}

export const needsDecoding = (format: AudioFormat): boolean =>
  format.encoding === 'aac' || !isPlainPcm(format)

function wavLayout(bytes: Buffer, { format, dataOffset, declaredBytes }: WavHeader): AudioLayout {
  const presentBytes = bytes.length - dataOffset
  const hasOutgrownHeader = bytes.readUInt32LE(4) + 8 < bytes.length
  const isOpenEnded = declaredBytes === 0 || declaredBytes >= UNKNOWN_SIZE || hasOutgrownHeader
  if (!isOpenEnded && declaredBytes > presentBytes) {
    throw new Refusal('audio_unreadable', 'The WAV file is cut short.')
  }
  const blocks = Math.floor((isOpenEnded ? presentBytes : declaredBytes) / wavBlockBytes(format))
  return {
    format,
    dataOffset,
    dataBytes: blocks * wavBlockBytes(format),
    samples: timelineSamples(blocks, format.sampleRate),
  }
}

export function adtsLayout(bytes: Uint8Array): AudioLayout {
  const { frames, broken } = scanAdts(bytes)
  const [first] = frames
  if (!first) throw new Refusal('audio_unreadable', 'The audio is neither WAV nor AAC (ADTS).')
  const { sampleRate, channels, offset } = first
  const isMixed = frames.some(
    (frame) => frame.sampleRate !== sampleRate || frame.channels !== channels
  )
  if (broken || isMixed) throw new Refusal('audio_unreadable', 'The AAC audio is damaged.')
  const samples = frames.reduce((sum, frame) => sum + frame.samples, 0)
  return {
    format: { encoding: 'aac', sampleRate, channels },
    dataOffset: offset,
    dataBytes: frames.at(-1)!.end - offset,
    samples: timelineSamples(samples, sampleRate),
  }
}

/** Reads a whole WAV or ADTS file's structure, whatever its content type claimed, or refuses it. */
export function inspectAudio(bytes: Buffer): AudioLayout {
  if (bytes.length === 0) throw new Refusal('audio_empty')
  const header = readWavHeader(bytes)
  const layout = header ? wavLayout(bytes, header) : adtsLayout(bytes)
  if (layout.samples === 0) throw new Refusal('audio_empty')
  return layout
}

/** A copy, since a Buffer can begin at an odd address. */
export const samplesOf = (pcm: Buffer): Int16Array => new Int16Array(new Uint8Array(pcm).buffer)
