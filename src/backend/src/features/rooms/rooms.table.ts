import type { Room, RoomKind } from '@hearleaf/contracts'
import {
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { langColumn, momentColumn, renderingColumns } from '../interpreter/columns.table'
import { userReference, users } from '../users/users.table'

/** Seats, utterances and charges change under their room's lock. */
export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    hostId: userReference(),
    kind: text().$type<RoomKind>().notNull(),
    name: text().notNull(),
    sourceLang: langColumn(),
    state: text().$type<Room['state']>().notNull().default('open'),
    utteranceCount: integer().notNull().default(0),
    speechMs: integer().notNull().default(0),
    createdAt: momentColumn(),
    endedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.hostId), index().on(table.endedAt)]
)

const inRoom = {
  roomId: uuid()
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  /** Null for a guest. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
}

export const roomMembers = pgTable(
  'room_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...inRoom,
    guestId: uuid(),
    displayName: text().notNull(),
    listenLang: langColumn(),
    joinedAt: momentColumn(),
    /** Kept fresh by the server that holds the member's socket. */
    seenAt: momentColumn(),
  },
  (table) => [index().on(table.roomId), index().on(table.userId)]
)

export const roomUtterances = pgTable(
  'room_utterances',
  {
    ...inRoom,
    index: integer().notNull(),
    id: uuid().notNull(),
    /** No reference, since words stay when their speaker leaves. */
    memberId: uuid().notNull(),
    speakerName: text().notNull(),
    lang: langColumn(),
    text: text().notNull(),
    /** How much of its clip it took, for the answer to a repeated request. */
    takenMs: integer().notNull(),
    at: momentColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.index] }),
    unique('room_utterances_id_unique').on(table.roomId, table.id),
    index().on(table.userId),
  ]
)

export const utteranceTranslations = pgTable(
  'utterance_translations',
  {
    roomId: uuid().notNull(),
    index: integer().notNull(),
    lang: langColumn(),
    ...renderingColumns,
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.index, table.lang] }),
    foreignKey({
      name: 'utterance_translations_utterance_fk',
      columns: [table.roomId, table.index],
      foreignColumns: [roomUtterances.roomId, roomUtterances.index],
    }).onDelete('cascade'),
  ]
)

export type RoomRow = typeof rooms.$inferSelect
export type Member = typeof roomMembers.$inferSelect
export type UtteranceRow = typeof roomUtterances.$inferSelect
