import {
  chunkPath,
  chunkReceiptSchema,
  countSchema,
  idSchema,
  noteSchema,
  stopSchema,
} from '@hearleaf/contracts'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'
import { and, eq } from 'drizzle-orm'
import * as z from 'zod'
import { ApiError } from '@/api/api-error'
import type { Account } from '@/features/account/account'
import { defineOperation } from '@/features/sync/operation'
import { type Chunk, chunks } from '../capture/audio.table'
import { RunFile } from '../capture/run-file'

/** Enough for a chunk of PCM at 45 kbit/s. */
const UPLOAD_MS = 180_000
/** Hashing a whole chunk at once would freeze the screen. */
const SLICE_BYTES = 64 * 1024

type ChunkFile = { bytes: Uint8Array; mimeType: string; hash: string }

async function assemble(account: Account, chunk: Chunk): Promise<ChunkFile> {
  const path = `${account.noteFolder(chunk.noteId)}/${chunk.file}`
  const file = await RunFile.open(account.services.files, path)
  if (!file) throw new ApiError('audio_unreadable')
  const header = file.framing.header(chunk.bytes)
  const slices = [header]
  const hasher = sha256.create().update(header)
  for (let offset = 0; offset < chunk.bytes; offset += SLICE_BYTES) {
    const length = Math.min(SLICE_BYTES, chunk.bytes - offset)
    const slice = await file.read(chunk.byteOffset + offset, length)
    slices.push(slice)
    hasher.update(slice)
  }
  const { mimeType } = file.framing
  return { bytes: concatBytes(...slices), mimeType, hash: bytesToHex(hasher.digest()) }
}

export const uploadChunk = defineOperation({
  kind: 'chunk.upload',
  payload: z.object({ noteId: idSchema, number: countSchema }),
  isUpload: true,
  async send(account, { noteId, number }, signal) {
    const isThisChunk = and(eq(chunks.noteId, noteId), eq(chunks.number, number))
    const [chunk] = await account.database.read((sql) =>
      sql.select().from(chunks).where(isThisChunk)
    )
    if (!chunk) return
    const { bytes, mimeType, hash } = await assemble(account, chunk)
    const path = chunkPath(noteId, number, chunk.gap)
    const receipt = await account.api.put(path, bytes, chunkReceiptSchema, {
      headers: { 'Content-Type': mimeType },
      timeoutMs: UPLOAD_MS,
      signal,
    })
    if (receipt.sha256 !== hash) throw new ApiError('offline')
    const lengthMs = Math.ceil((1000 * chunk.samples) / chunk.sampleRate)
    return (transaction) =>
      account.notes.update(transaction, noteId, ({ uploadedMs, savedMs }) => ({
        uploadedMs: Math.min(uploadedMs + lengthMs, savedMs),
      }))
  },
})

export const stopNote = defineOperation({
  kind: 'note.stop',
  payload: stopSchema.extend({ noteId: idSchema }),
  async send({ api, notes }, { noteId, ...request }, signal) {
    const stopped = await api.post(`/notes/${noteId}/stop`, request, noteSchema, { signal })
    return (transaction) => notes.accept(transaction, stopped)
  },
})

export const RECORDING_OPERATIONS = [uploadChunk, stopNote]
