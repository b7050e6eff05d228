import type { Message } from '@hearleaf/contracts'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** The phone holds every change of a conversation up to `version`, and maybe some after it. */
export const conversations = sqliteTable('conversations', {
  friendId: text().primaryKey(),
  version: integer().notNull(),
})

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    friendId: text()
      .notNull()
      .references(() => conversations.friendId, { onDelete: 'cascade' }),
    version: integer().notNull(),
    message: text({ mode: 'json' }).$type<Message>().notNull(),
  },
  (table) => [index('messages_friend_index').on(table.friendId)]
)
