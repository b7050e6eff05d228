import { SAMPLES_PER_MS, writeWavHeader } from '@hearleaf/contracts'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'
import type { Files } from '@/services/storage'
import type { Chunk } from './audio.table'
import { RunFile } from './run-file'

/** Hashing a whole chunk at once would freeze the screen. */
const SLICE_BYTES = 64 * 1024

export type ChunkFile = { bytes: Uint8Array; mimeType: string; hash: string; samples: number }

function fileOf(parts: Uint8Array[], mimeType: string, samples: number): ChunkFile {
  const bytes = concatBytes(...parts)
  return { bytes, mimeType, hash: bytesToHex(sha256(bytes)), samples }
}

/** The server waits for every chunk's number, so a millisecond of silence takes a lost one's. */
function placeholder(): ChunkFile {
  const silence = new Uint8Array(SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT)
  return fileOf([writeWavHeader(silence.length), silence], 'audio/wav', 0)
}

/**
 * A chunk as a file of its own. It has fewer samples than the chunk after a power cut, which can
 * take the end of a run file and yet leave the rows that name it.
 */
export async function readChunkFile(files: Files, path: string, chunk: Chunk): Promise<ChunkFile> {
  const file = await RunFile.open(files, path)
  if (!file) return placeholder()
  const { header, measure, mimeType } = file.framing
  const hasher = sha256.create().update(header(chunk.bytes))
  const slices: Uint8Array[] = []
  for (let offset = 0; offset < chunk.bytes; offset += SLICE_BYTES) {
    const length = Math.min(SLICE_BYTES, chunk.bytes - offset)
    const slice = await file.read(chunk.byteOffset + offset, length)
    slices.push(slice)
    hasher.update(slice)
  }

  const audio = concatBytes(...slices)
  const { bytes, samples } = measure(audio, chunk.samples)
  const parts = [header(bytes), audio.subarray(0, bytes)]
  if (samples === 0) return placeholder()
  if (samples < chunk.samples) return fileOf(parts, mimeType, samples)
  return { bytes: concatBytes(...parts), mimeType, hash: bytesToHex(hasher.digest()), samples }
}
