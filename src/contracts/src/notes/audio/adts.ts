import { readAscii, viewOf } from './bytes'

const HEADER_BYTES = 7
const ID3_HEADER_BYTES = 10
const SAMPLES_PER_BLOCK = 1024
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
  7350,
]

export type AdtsFrame = {
  /** The frame's bytes, header included, are `bytes.subarray(offset, end)`. */
  offset: number
  end: number
  samples: number
  sampleRate: number
  channels: number
}

export type AdtsScan = {
  frames: AdtsFrame[]
  /** True where the scan stopped at bytes that are no frame. A frame that is cut short is not broken. */
  broken: boolean
}

function tagBytes(bytes: Uint8Array): number {
  if (readAscii(bytes, 0, 3) !== 'ID3') return 0
  const sizeDigits = bytes.subarray(6, ID3_HEADER_BYTES)
  return ID3_HEADER_BYTES + sizeDigits.reduce((size, digit) => size * 128 + (digit & 127), 0)
}

function frameAt(view: DataView, offset: number): AdtsFrame | null {
  const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0
  const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 15]
  const length = (view.getUint32(offset + 3) >>> 13) & 0x1fff
  if (!hasSyncWord || !sampleRate || length <= HEADER_BYTES) return null
  return {
    offset,
    end: offset + length,
    samples: ((view.getUint8(offset + 6) & 3) + 1) * SAMPLES_PER_BLOCK,
    sampleRate,
    channels: (view.getUint16(offset + 2) >> 6) & 7,
  }
}

/** Finds the whole frames at the start of some AAC bytes, which may end anywhere. */
export function scanAdts(bytes: Uint8Array): AdtsScan {
  const view = viewOf(bytes)
  const frames: AdtsFrame[] = []
  let offset = tagBytes(bytes)
  while (offset + HEADER_BYTES <= bytes.length) {
    const frame = frameAt(view, offset)
    if (!frame) return { frames, broken: true }
    if (frame.end > bytes.length) break
    frames.push(frame)
    offset = frame.end
  }
  return { frames, broken: false }
}
