import { idSchema, langSchema } from '@hearleaf/contracts'
import * as z from 'zod'
import type { Topic } from '@/realtime/bus'

const signalSchema = z.discriminatedUnion('kind', [
  /** Its state or its members changed. */
  z.object({ kind: z.literal('changed') }),
  /** With `lang`, only the utterance's translation into that language is new. */
  z.object({ kind: z.literal('utterance'), id: idSchema, lang: langSchema.optional() }),
])
export type RoomSignal = z.infer<typeof signalSchema>

export const ROOM_SIGNAL: Topic<RoomSignal> = { name: 'room', payload: signalSchema }
