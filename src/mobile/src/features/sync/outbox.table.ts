import type { ErrorCode } from '@hearleaf/contracts'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

export const outbox = sqliteTable('outbox', {
  id: integer().primaryKey({ autoIncrement: true }),
  lane: text().notNull(),
  kind: text().notNull(),
  payload: text({ mode: 'json' }).notNull(),
  /** Why the server will not take it. It is then set aside until the user asks again. */
  refusal: text().$type<ErrorCode>(),
})

export type OutboxEntry = typeof outbox.$inferSelect
