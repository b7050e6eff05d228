import * as z from 'zod'
import { errorBodySchema } from './errors'
import { noteEvents, noteRequests } from './notes'
import { messageEvents, messageRequests, roomEvents, roomRequests } from './talk'

export const socketRequestSchema = z.discriminatedUnion('kind', [
  /** How a browser, which cannot set a handshake header, presents its token. */
  z.object({ kind: z.literal('authenticate'), token: z.string().max(2000) }),
  z.object({ kind: z.literal('ping') }),
  ...noteRequests,
  ...messageRequests,
  ...roomRequests,
])
export type SocketRequest = z.infer<typeof socketRequestSchema>

export const staleDataSchema = z.enum(['notes', 'entitlement', 'user', 'contacts'])
export type StaleData = z.infer<typeof staleDataSchema>

export const socketEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pong') }),
  /** The request of this kind was refused. The socket stays open. */
  errorBodySchema.extend({ kind: z.literal('refused'), request: z.string() }),
  /** Something of the signed-in account changed, and is worth fetching again. */
  z.object({ kind: z.literal('stale'), data: staleDataSchema }),
  ...noteEvents,
  ...messageEvents,
  ...roomEvents,
])
export type SocketEvent = z.infer<typeof socketEventSchema>
