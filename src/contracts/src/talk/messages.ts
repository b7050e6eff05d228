import * as z from 'zod'
import { usernameSchema } from '../account'
import { countSchema, idSchema, timestampSchema } from '../fields'
import { langSchema } from '../languages'
import { wordsSchema, renderingSchema } from './rendering'

export const friendRequestSchema = z.object({ username: usernameSchema })

const contactSchema = z.object({
  friendId: idSchema,
  username: z.string(),
  /** `pending` is the caller's own request, and `incoming` the other's. */
  status: z.enum(['accepted', 'pending', 'incoming', 'blocked']),
  /** Told only to friends. */
  lang: langSchema.nullable(),
  unread: countSchema,
  /** The version of the conversation's latest change. */
  version: countSchema,
  lastMessageAt: timestampSchema.nullable(),
})
export type Contact = z.infer<typeof contactSchema>

export const contactListSchema = z.object({ contacts: z.array(contactSchema) })
export type ContactList = z.infer<typeof contactListSchema>

export const messageKeySchema = z.object({ friendId: idSchema, id: idSchema })
export type MessageKey = z.infer<typeof messageKeySchema>

export const newMessageSchema = z.object({ lang: langSchema, text: wordsSchema })
export type NewMessage = z.infer<typeof newMessageSchema>

export const messageSchema = renderingSchema.extend({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  lang: langSchema,
  text: z.string(),
  /** The recipient's language, which `translated` is in. */
  targetLang: langSchema,
  index: countSchema,
  /** Each new or changed message takes its conversation's next version. */
  version: countSchema,
  createdAt: timestampSchema,
})
export type Message = z.infer<typeof messageSchema>

export const messageQuerySchema = z.object({
  since: z.coerce.number().pipe(countSchema).default(0),
})

/** What changed after the version `since`, oldest change first. */
export const messagePageSchema = z.object({ messages: z.array(messageSchema), more: z.boolean() })
export type MessagePage = z.infer<typeof messagePageSchema>

export const readMarkSchema = z.object({ index: countSchema })

export const messageRequests = [z.object({ kind: z.literal('inbox') })] as const

export const messageEvents = [
  z.object({ kind: z.literal('message'), friendId: idSchema, message: messageSchema }),
] as const
