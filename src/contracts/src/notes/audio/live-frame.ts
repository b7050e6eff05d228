import * as z from 'zod'
import { countSchema, idSchema } from '../../fields'
import { gapSchema } from '../segment'
import { readAscii, writeAscii } from './bytes'

const headerSchema = z.object({
  noteId: idSchema,
  /** 16 kHz mono, as 16-bit little-endian samples or as whole ADTS frames. */
  format: z.enum(['pcm', 'aac']),
  /** The first sample's position in the note's timeline. */
  position: countSchema,
  /** The interruption that ended just before the first sample. */
  gap: gapSchema.optional(),
})

export type LiveFrame = z.infer<typeof headerSchema> & { audio: Uint8Array }

/** A binary socket frame: one byte for the header's length, the header as JSON, then the audio. */
export function encodeLiveFrame({ noteId, format, position, gap, audio }: LiveFrame): Uint8Array {
  const header = JSON.stringify({ noteId, format, position, gap })
  const bytes = new Uint8Array(1 + header.length + audio.length)
  bytes[0] = header.length
  writeAscii(bytes, 1, header)
  bytes.set(audio, 1 + header.length)
  return bytes
}

export function decodeLiveFrame(bytes: Uint8Array): LiveFrame | null {
  const headerBytes = bytes[0] ?? 0
  try {
    const header = headerSchema.parse(JSON.parse(readAscii(bytes, 1, headerBytes)))
    return { ...header, audio: bytes.subarray(1 + headerBytes) }
  } catch {
    return null
  }
}
