import * as z from 'zod'
import { countSchema, idSchema } from '../fields'

export const gapSchema = z.object({
  cause: z.enum(['call', 'dictation', 'microphone']),
  /** How long nothing was recorded. A gap takes no time in the audio. */
  lengthMs: countSchema,
})
export type Gap = z.infer<typeof gapSchema>

const placed = z.object({
  noteId: idSchema,
  startMs: countSchema,
  endMs: countSchema,
  text: z.string(),
  translated: z.string().nullable(),
})
const stored = placed.extend({ id: z.string(), index: countSchema, final: z.literal(true) })

export const segmentSchema = z.discriminatedUnion('kind', [
  stored.extend({ kind: z.literal('speech') }),
  /** Speech that the recogniser could not make out. Its text is empty. */
  stored.extend({ kind: z.literal('unclear') }),
  stored.extend({ kind: z.literal('gap'), ...gapSchema.shape }),
])
export type Segment = z.infer<typeof segmentSchema>

/** Quick text for a phrase that has no final text yet. Keyed by `startMs`, and never stored. */
export const draftSchema = placed.extend({ kind: z.literal('speech'), final: z.literal(false) })
export type Draft = z.infer<typeof draftSchema>

export const segmentQuerySchema = z.object({
  after: z.preprocess((text) => Number(text || -1), z.int32().min(-1)).default(-1),
})

export const segmentPageSchema = z.object({
  revision: countSchema,
  segments: z.array(segmentSchema),
  more: z.boolean(),
})
export type SegmentPage = z.infer<typeof segmentPageSchema>
