import { readAscii, viewOf, writeAscii } from './bytes'
import { SAMPLE_RATE } from './timeline'

export const WAV_HEADER_BYTES = 44

const EXTENSIBLE_TAG = 0xfffe
const ENCODINGS = [
  { name: 'pcm', tag: 1, bits: [8, 16, 24, 32] },
  { name: 'float', tag: 3, bits: [32, 64] },
  { name: 'alaw', tag: 6, bits: [8] },
  { name: 'mulaw', tag: 7, bits: [8] },
] as const

export type WavFormat = {
  encoding: (typeof ENCODINGS)[number]['name']
  sampleRate: number
  channels: number
  bitsPerSample: number
}

export type WavHeader = {
  format: WavFormat
  dataOffset: number
  /** What the header claims. While a file grows it is stale or 0, so read such a file to its end. */
  declaredBytes: number
}

/** The timeline's own format, which phones record and which needs no decoding. */
export const PLAIN_PCM: WavFormat = {
  encoding: 'pcm',
  sampleRate: SAMPLE_RATE,
  channels: 1,
  bitsPerSample: 16,
}

export const isPlainPcm = (format: WavFormat): boolean =>
  (Object.keys(PLAIN_PCM) as (keyof WavFormat)[]).every((key) => format[key] === PLAIN_PCM[key])

/** The bytes of one sample on every channel. Audio can be cut only at multiples of it. */
export const wavBlockBytes = (format: WavFormat): number =>
  (format.channels * format.bitsPerSample) / 8

function readFormat(section: Uint8Array): WavFormat | null {
  if (section.length < 16) return null
  const view = viewOf(section)
  const isExtensible = view.getUint16(0, true) === EXTENSIBLE_TAG && section.length >= 26
  const tag = view.getUint16(isExtensible ? 24 : 0, true)
  const channels = view.getUint16(2, true)
  const sampleRate = view.getUint32(4, true)
  const bitsPerSample = view.getUint16(14, true)
  const encoding = ENCODINGS.find((known) => known.tag === tag)
  if (!encoding?.bits.some((bits) => bits === bitsPerSample)) return null
  if (channels < 1 || channels > 8 || sampleRate < 4000 || sampleRate > 384_000) return null
  return { encoding: encoding.name, sampleRate, channels, bitsPerSample }
}

/** Null until the bytes reach the first sample, which Apple puts about 4 kB in, and for what is no WAV. */
export function readWavHeader(bytes: Uint8Array): WavHeader | null {
  if (readAscii(bytes, 0, 4) !== 'RIFF' || readAscii(bytes, 8, 4) !== 'WAVE') return null
  const view = viewOf(bytes)
  let format: WavFormat | null = null
  let offset = 12
  while (offset + 8 <= bytes.length) {
    const name = readAscii(bytes, offset, 4)
    const size = view.getUint32(offset + 4, true)
    const start = offset + 8
    if (name === 'data') return format && { format, dataOffset: start, declaredBytes: size }
    if (name === 'fmt ') format = readFormat(bytes.subarray(start, start + size))
    offset = start + size + (size % 2)
  }
  return null
}

export function writeWavHeader(dataBytes: number, format: WavFormat = PLAIN_PCM): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES)
  const view = viewOf(header)
  writeAscii(header, 0, 'RIFF')
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true)
  writeAscii(header, 8, 'WAVEfmt ')
  view.setUint32(16, 16, true)
  view.setUint16(20, ENCODINGS.find(({ name }) => name === format.encoding)!.tag, true)
  view.setUint16(22, format.channels, true)
  view.setUint32(24, format.sampleRate, true)
  view.setUint32(28, format.sampleRate * wavBlockBytes(format), true)
  view.setUint16(32, wavBlockBytes(format), true)
  view.setUint16(34, format.bitsPerSample, true)
  writeAscii(header, 36, 'data')
  view.setUint32(40, dataBytes, true)
  return header
}

/** A whole WAV file around the bytes of some samples. */
export function writeWav(data: Uint8Array, format: WavFormat = PLAIN_PCM): Uint8Array {
  const file = new Uint8Array(WAV_HEADER_BYTES + data.length)
  file.set(writeWavHeader(data.length, format))
  file.set(data, WAV_HEADER_BYTES)
  return file
}
