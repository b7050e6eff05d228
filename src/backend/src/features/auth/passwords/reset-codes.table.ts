import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { users } from '../../users/users.table'

/** Only an account's newest code is good. */
export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** A keyed hash of the address and the code. */
  digest: text().notNull().unique(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})

export type ResetCode = typeof resetCodes.$inferSelect
