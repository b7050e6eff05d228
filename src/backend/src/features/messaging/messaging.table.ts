import { not } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { langColumn, momentColumn, renderingColumns } from '../interpreter/columns.table'
import { userReference } from '../users/users.table'

/** Where one user stands towards another. Friends have an `accepted` row each. */
export const friendships = pgTable(
  'friendships',
  {
    userId: userReference(),
    friendId: userReference(),
    status: text().$type<'pending' | 'accepted' | 'blocked'>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.friendId] }), index().on(table.friendId)]
)

/** One for each pair, the lower id first. Whatever changes between the two takes its lock. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    firstId: userReference(),
    secondId: userReference(),
    messageCount: integer().notNull().default(0),
    version: integer().notNull().default(0),
    lastMessageAt: momentColumn(),
  },
  (table) => [
    unique('conversations_pair_unique').on(table.firstId, table.secondId),
    index().on(table.secondId),
  ]
)

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: uuid().notNull(),
    recipientId: uuid().notNull(),
    index: integer().notNull(),
    version: integer().notNull(),
    lang: langColumn(),
    text: text().notNull(),
    targetLang: langColumn(),
    /** Whether its sender has yet to pay for a translation. Any later one is free. */
    isDue: boolean().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: momentColumn(),
  },
  (table) => [
    index().on(table.conversationId, table.version),
    index('messages_unread_index').on(table.recipientId).where(not(table.isRead)),
  ]
)

export const messageTranslations = pgTable(
  'message_translations',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    lang: langColumn(),
    ...renderingColumns,
  },
  (table) => [primaryKey({ columns: [table.messageId, table.lang] })]
)

export type Friendship = typeof friendships.$inferSelect
export type Conversation = typeof conversations.$inferSelect
