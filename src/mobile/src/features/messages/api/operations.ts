import {
  idSchema,
  messageKeySchema,
  messageSchema,
  newMessageSchema,
  readMarkSchema,
} from '@hearleaf/contracts'
import { noContent } from '@/api/api-client'
import { defineOperation } from '@/features/sync/operation'

export const laneOf = (friendId: string): string => `conversation:${friendId}`

export const sendMessage = defineOperation({
  kind: 'message.send',
  payload: messageKeySchema.extend(newMessageSchema.shape),
  async send({ api, messages }, { friendId, id, ...words }, signal) {
    const sent = await api.put(`/contacts/${friendId}/messages/${id}`, words, messageSchema, {
      signal,
    })
    return (transaction) => messages.accept(transaction, friendId, sent)
  },
})

export const markRead = defineOperation({
  kind: 'message.mark-read',
  payload: readMarkSchema.extend({ friendId: idSchema }),
  send: ({ api }, { friendId, index }, signal) =>
    api.post(`/contacts/${friendId}/read`, { index }, noContent, { signal }),
})

export const MESSAGE_OPERATIONS = [sendMessage, markRead]
