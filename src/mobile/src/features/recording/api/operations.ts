import {
  chunkPath,
  chunkReceiptSchema,
  countSchema,
  idSchema,
  noteSchema,
  stopSchema,
} from '@hearleaf/contracts'
import { and, eq } from 'drizzle-orm'
import * as z from 'zod'
import { ApiError, failedWith } from '@/api/api-error'
import { defineOperation } from '@/features/sync/operation'
import { chunks } from '../capture/audio.table'
import { readChunkFile } from '../capture/chunk-file'

/** Enough for a chunk of PCM at 45 kbit/s. */
const UPLOAD_MS = 180_000
/** A power cut can leave a file its length, with zeros for what was not written. */
const ZEROED_BYTES = 64

export const uploadChunk = defineOperation({
  kind: 'chunk.upload',
  payload: z.object({ noteId: idSchema, number: countSchema }),
  isUpload: true,
  async send(account, { noteId, number }, signal) {
    const { api, database, notes, services } = account
    const isThisChunk = and(eq(chunks.noteId, noteId), eq(chunks.number, number))
    const [chunk] = await database.read((sql) => sql.select().from(chunks).where(isThisChunk))
    if (!chunk) return
    const runPath = `${account.noteFolder(noteId)}/${chunk.file}`
    const { bytes, mimeType, hash, samples } = await readChunkFile(services.files, runPath, chunk)
    const toMs = (count: number): number => Math.ceil((1000 * count) / chunk.sampleRate)
    const lostMs = toMs(chunk.samples - samples)

    const path = chunkPath(noteId, number, chunk.gap)
    const options = { headers: { 'Content-Type': mimeType }, timeoutMs: UPLOAD_MS, signal }
    try {
      const receipt = await api.put(path, bytes, chunkReceiptSchema, options)
      if (receipt.sha256 !== hash) throw new ApiError('offline')
    } catch (error) {
      const isDamaged = lostMs > 0 || bytes.subarray(-ZEROED_BYTES).every((byte) => byte === 0)
      const arrivedBeforeTheLoss = isDamaged && failedWith(error, 'chunk_conflict')
      if (!arrivedBeforeTheLoss) throw error
    }
    return (transaction) =>
      notes.update(transaction, noteId, (row) => {
        const savedMs = Math.max(0, row.savedMs - lostMs)
        return { savedMs, uploadedMs: Math.min(row.uploadedMs + toMs(samples), savedMs) }
      })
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
