import { pgTable, text, timestamp } from 'drizzle-orm/pg-core'

/** One row for each living worker, by its graphile-worker pool id. */
export const workers = pgTable('workers', {
  id: text().primaryKey(),
  seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})
