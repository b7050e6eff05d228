import * as z from 'zod'
import { countSchema, idSchema, timestampSchema } from '../fields'

export const shareSessionSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  token: z.string().length(32),
  code: z.string().length(8),
  /** The viewer's address. The token is in its fragment, which reaches no log or referrer. */
  url: z.string(),
  active: z.boolean(),
  viewerCount: countSchema,
  expiresAt: timestampSchema,
})
export type ShareSession = z.infer<typeof shareSessionSchema>
