import * as z from 'zod'
import { idSchema, timestampSchema } from '../fields'
import { langSchema } from '../languages'
import { wordsSchema, renderingSchema } from './rendering'

/** Side `a` is the account's owner. A spoken turn gives these in its query. */
export const turnSetupSchema = z.object({
  side: z.enum(['a', 'b']),
  lang: langSchema,
  targetLang: langSchema,
})
export type TurnSetup = z.infer<typeof turnSetupSchema>
export type ChatSide = TurnSetup['side']

export const typedTurnSchema = turnSetupSchema.extend({ original: wordsSchema })
export type TypedTurn = z.infer<typeof typedTurnSchema>

/** The phone makes both ids, so that a repeated request is the same turn. */
export const turnKeySchema = z.object({ sessionId: idSchema, id: idSchema })
export type TurnKey = z.infer<typeof turnKeySchema>

export const chatTurnSchema = z.object({
  ...turnKeySchema.shape,
  ...turnSetupSchema.shape,
  ...renderingSchema.shape,
  original: z.string(),
  createdAt: timestampSchema,
})
export type ChatTurn = z.infer<typeof chatTurnSchema>
