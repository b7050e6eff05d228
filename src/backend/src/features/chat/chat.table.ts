import type { ChatSide } from '@hearleaf/contracts'
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { langColumn, momentColumn, renderingColumns } from '../interpreter/columns.table'
import { userReference } from '../users/users.table'

export const chatSessions = pgTable(
  'chat_sessions',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    speechMs: integer().notNull().default(0),
  },
  (table) => [index().on(table.userId)]
)

export const chatTurns = pgTable(
  'chat_turns',
  {
    sessionId: uuid()
      .notNull()
      .references(() => chatSessions.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    side: text().$type<ChatSide>().notNull(),
    lang: langColumn(),
    targetLang: langColumn(),
    original: text().notNull(),
    ...renderingColumns,
    createdAt: momentColumn(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })]
)

export type ChatSession = typeof chatSessions.$inferSelect
export type TurnRow = typeof chatTurns.$inferSelect
