import type { ProductId, StoreName, Subscription } from '@hearleaf/contracts'
import { index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'
import { userReference } from '../users/users.table'

/** The latest report on each payment. `Payment` in stores/store.ts describes the columns. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<StoreName>().notNull(),
    id: text().notNull(),
    userId: userReference(),
    productId: text().$type<ProductId>().notNull(),
    units: integer().notNull(),
    paidAt: timestamp({ withTimezone: true }).notNull(),
    reportedAt: timestamp({ withTimezone: true }).notNull(),
    subscriptionId: text(),
    replacedId: text(),
    endsAt: timestamp({ withTimezone: true }),
    renewal: text().$type<Subscription['renewal']>(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
    index().on(table.subscriptionId),
    index().on(table.replacedId),
  ]
)

export type Purchase = typeof purchases.$inferSelect
export type NewPurchase = typeof purchases.$inferInsert
