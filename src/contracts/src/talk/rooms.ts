import * as z from 'zod'
import { USERNAME_LENGTH } from '../account'
import { countSchema, idSchema, timestampSchema, typedText } from '../fields'
import { langSchema } from '../languages'
import { typedCodeSchema } from '../notes/code'
import { wordsSchema, renderingSchema } from './rendering'

export const ROOM_CODE_LENGTH = 6
const ROOM_NAME_CODE_POINTS = 80

/** `POST /rooms`. With an `id`, a repeated request gives the same room. */
export const newRoomSchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(['broadcast', 'party']),
  name: typedText(ROOM_NAME_CODE_POINTS).min(1),
  sourceLang: langSchema,
})
export type NewRoom = z.infer<typeof newRoomSchema>
export type RoomKind = NewRoom['kind']

export const roomSchema = newRoomSchema.extend({
  id: idSchema,
  code: z.string().length(ROOM_CODE_LENGTH),
  hostId: idSchema,
  state: z.enum(['open', 'live', 'ended']),
  /** The host is one of them. */
  memberCount: countSchema,
  createdAt: timestampSchema,
})
export type Room = z.infer<typeof roomSchema>

/** `GET /rooms`: those that the caller hosts and has not ended, newest first. */
export const hostedRoomsSchema = z.object({ rooms: z.array(roomSchema) })

export const joinRoomSchema = z.object({
  code: typedCodeSchema.min(1),
  displayName: typedText(USERNAME_LENGTH.max).min(1),
  listenLang: langSchema,
  /** A secret of a guest's phone, with which joining again gives the same seat. */
  guestId: idSchema.optional(),
})
export type JoinRoom = z.infer<typeof joinRoomSchema>

/** `token` stands for one seat in this room, and opens nothing else. */
export const admissionSchema = z.object({
  room: roomSchema,
  token: z.string(),
  listenLang: langSchema,
  isHost: z.boolean(),
})
export type Admission = z.infer<typeof admissionSchema>

export const typedUtteranceSchema = z.object({ text: wordsSchema })

/** An utterance as one member gets it. */
const utteranceSchema = renderingSchema.extend({
  id: idSchema,
  roomId: idSchema,
  index: countSchema,
  speakerName: z.string(),
  isMine: z.boolean(),
  lang: langSchema,
  text: z.string(),
  targetLang: langSchema,
  at: timestampSchema,
})
export type Utterance = z.infer<typeof utteranceSchema>

/** With `continues`, the speaker is still talking, so the clip is taken only up to a pause. */
export const clipQuerySchema = z.object({ continues: z.stringbool().default(false) })

/** The next clip starts after `takenMs`. `index` is null where those held no speech. */
export const utteranceReceiptSchema = z.object({
  index: countSchema.nullable(),
  takenMs: countSchema,
})
export type UtteranceReceipt = z.infer<typeof utteranceReceiptSchema>

export const roomRequests = [
  z.object({
    kind: z.literal('enter'),
    token: z.string().max(2000),
    after: z.int32().min(-1).default(-1),
  }),
] as const

export const roomEvents = [
  /** Comes when it is said, and again with its translation. */
  z.object({ kind: z.literal('utterance'), utterance: utteranceSchema }),
  /** Follows the utterances that `enter` had missed, and comes again at each change. */
  z.object({ kind: z.literal('room'), room: roomSchema }),
] as const
