import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Single values of an account, such as how far it has synced. */
export const facts = sqliteTable('facts', {
  name: text().primaryKey(),
  value: text().notNull(),
})
