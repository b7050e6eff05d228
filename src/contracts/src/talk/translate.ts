import * as z from 'zod'
import { idSchema, timestampSchema } from '../fields'
import { langSchema } from '../languages'
import { wordsSchema, renderingSchema } from './rendering'

export const HISTORY_LENGTH = 100

/** `POST /translations`. What is still in the caller's history is answered from there, free. */
export const translationRequestSchema = z.object({
  input: wordsSchema,
  sourceLang: langSchema,
  targetLang: langSchema,
})
export type TranslationRequest = z.infer<typeof translationRequestSchema>

export const translationItemSchema = renderingSchema.omit({ translated: true }).extend({
  ...translationRequestSchema.shape,
  id: idSchema,
  userId: idSchema,
  output: z.string(),
  createdAt: timestampSchema,
})
export type TranslationItem = z.infer<typeof translationItemSchema>

/** `GET /translations`, newest first. */
export const translationHistorySchema = z.object({ items: z.array(translationItemSchema) })

/** `DELETE /translations`. `upTo` spares what was translated while the request waited offline. */
export const historyClearingSchema = z.object({ upTo: timestampSchema.optional() })
export type HistoryClearing = z.infer<typeof historyClearingSchema>
