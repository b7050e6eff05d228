import * as z from 'zod'
import { countSchema } from '../fields'
import { type Gap, gapSchema } from './segment'

export const chunkNumberSchema = z.coerce.number().int().min(0).max(99_999)

/** The query of `PUT /notes/:id/chunks/:n`, for a chunk that starts where an interruption ended. */
export const chunkQuerySchema = z.object({
  gapCause: gapSchema.shape.cause.optional(),
  gapMs: z.coerce.number().pipe(countSchema).default(0),
})
export type ChunkQuery = z.infer<typeof chunkQuerySchema>

export function chunkPath(noteId: string, n: number, gap?: Gap | null): string {
  const query = gap ? `?gapCause=${gap.cause}&gapMs=${gap.lengthMs}` : ''
  return `/notes/${noteId}/chunks/${n}${query}`
}

export const chunkReceiptSchema = z.object({ sha256: z.string().regex(/^[0-9a-f]{64}$/) })
export type ChunkReceipt = z.infer<typeof chunkReceiptSchema>
