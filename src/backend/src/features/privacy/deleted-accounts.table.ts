import { pgTable, text } from 'drizzle-orm/pg-core'

/** All that stays of an account, so that its other phones can learn to remove their copies. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() })
