import {
  isPlainPcm,
  LIMITS,
  type LiveFrame,
  readWavHeader,
  SAMPLE_RATE,
  scanAdts,
  WAV_HEADER_BYTES,
  wavBlockBytes,
  writeWavHeader,
} from '@hearleaf/contracts'
import type { Files } from '@/services/storage'

const CHUNK_SECONDS = 30
const HEAD_BYTES = 16 * 1024

export type Extent = { bytes: number; samples: number }

/** What differs between ADTS and WAV. */
export type Framing = {
  mimeType: string
  sampleRate: number
  /** Null where the socket does not take this audio. Its text then follows the chunks. */
  liveFormat: LiveFrame['format'] | null
  audioOffset: number
  chunkSamples: number
  /** How much of `audio` can be cut off whole, stopping as soon as `wantedSamples` are in it. */
  measure(audio: Uint8Array, wantedSamples: number): Extent
  /** What must come before so many bytes of audio to make them a file. */
  header(audioBytes: number): Uint8Array
  /** The offsets of the file's size fields, each of which counts the bytes that follow it. */
  sizeFields: number[]
}

function adtsFraming(head: Uint8Array): Framing | null {
  const [first] = scanAdts(head).frames
  if (!first) return null
  return {
    mimeType: 'audio/aac',
    sampleRate: first.sampleRate,
    liveFormat: first.sampleRate === SAMPLE_RATE && first.channels === 1 ? 'aac' : null,
    audioOffset: first.offset,
    chunkSamples: CHUNK_SECONDS * first.sampleRate,
    measure(audio, wantedSamples) {
      const extent = { bytes: 0, samples: 0 }
      for (const frame of scanAdts(audio).frames) {
        if (extent.samples >= wantedSamples) break
        extent.bytes = frame.end
        extent.samples += frame.samples
      }
      return extent
    },
    header: () => new Uint8Array(),
    sizeFields: [],
  }
}

function wavFraming(head: Uint8Array): Framing | null {
  const header = readWavHeader(head)
  if (!header) return null
  const { format, dataOffset } = header
  const blockBytes = wavBlockBytes(format)
  const mostSamples = Math.floor((LIMITS.chunkBytes - WAV_HEADER_BYTES) / blockBytes)
  return {
    mimeType: 'audio/wav',
    sampleRate: format.sampleRate,
    liveFormat: isPlainPcm(format) ? 'pcm' : null,
    audioOffset: dataOffset,
    chunkSamples: Math.min(CHUNK_SECONDS * format.sampleRate, mostSamples),
    measure(audio, wantedSamples) {
      const samples = Math.min(Math.floor(audio.length / blockBytes), wantedSamples)
      return { bytes: samples * blockBytes, samples }
    },
    header: (audioBytes) => writeWavHeader(audioBytes, format),
    sizeFields: [4, dataOffset - 4],
  }
}

/** The file of one run, which may still be growing. Offsets count from its first byte of audio. */
export class RunFile {
  private constructor(
    private readonly files: Files,
    private readonly path: string,
    readonly framing: Framing
  ) {}

  /** Null until the file says what it holds. */
  static async open(files: Files, path: string): Promise<RunFile | null> {
    const head = await readRange(files, path, 0, HEAD_BYTES)
    const framing = path.endsWith('.wav') ? wavFraming(head) : adtsFraming(head)
    return framing && new RunFile(files, path, framing)
  }

  /** Gives fewer bytes only where the file ends. */
  read(offset: number, length: number): Promise<Uint8Array> {
    return readRange(this.files, this.path, this.framing.audioOffset + offset, length)
  }

  /** A recorder that was cut off leaves its sizes stale, and a player would take it for empty. */
  async repairHeader(): Promise<void> {
    const fileBytes = (await this.files.size(this.path)) ?? 0
    for (const offset of this.framing.sizeFields) {
      const field = new Uint8Array(4)
      new DataView(field.buffer).setUint32(0, fileBytes - offset - field.length, true)
      await this.files.writeAt(this.path, offset, field)
    }
  }
}

async function readRange(
  files: Files,
  path: string,
  offset: number,
  length: number
): Promise<Uint8Array> {
  const available = ((await files.size(path)) ?? 0) - offset
  const bytes = new Uint8Array(Math.max(0, Math.min(length, available)))
  for (let filled = 0; filled < bytes.length;) {
    const piece = await files.read(path, offset + filled, bytes.length - filled)
    if (piece.length === 0) return bytes.subarray(0, filled)
    bytes.set(piece, filled)
    filled += piece.length
  }
  return bytes
}
