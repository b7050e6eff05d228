import { pgTable, text, timestamp } from 'drizzle-orm/pg-core'
import { userReference } from '../../users/users.table'

/** Only an account's newest code is good. */
export const resetCodes = pgTable('reset_codes', {
  userId: userReference().primaryKey(),
  /** A keyed hash of the address and the code. */
  digest: text().notNull().unique(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})

export type ResetCode = typeof resetCodes.$inferSelect
