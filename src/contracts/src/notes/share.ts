import * as z from 'zod'
import { countSchema, idSchema, timestampSchema } from '../fields'
import { typedCodeSchema } from './code'

export const SHARE_TOKEN_LENGTH = 32
export const SHARE_CODE_LENGTH = 8

export const shareSessionSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  token: z.string().length(SHARE_TOKEN_LENGTH),
  code: z.string().length(SHARE_CODE_LENGTH),
  /** The viewer's address. The token is in its fragment, which reaches no log or referrer. */
  url: z.string(),
  active: z.boolean(),
  viewerCount: countSchema,
  expiresAt: timestampSchema,
})
export type ShareSession = z.infer<typeof shareSessionSchema>

/** `POST /shares/lookup` trades the short code, as typed, for the token. */
export const shareLookupSchema = z.object({ code: typedCodeSchema })

export const shareTokenSchema = shareSessionSchema.pick({ token: true })
