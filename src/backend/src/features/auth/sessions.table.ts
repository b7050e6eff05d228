import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core'
import { userReference } from '../users/users.table'

/** A token is good only while its row is here. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    usedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)]
)

export type SessionRow = typeof sessions.$inferSelect
