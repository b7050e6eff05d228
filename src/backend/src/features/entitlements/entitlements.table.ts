import type { Amounts, Plan, Subscription } from '@hearleaf/contracts'
import { jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core'
import { userReference } from '../users/users.table'

export const entitlements = pgTable('entitlements', {
  userId: userReference().primaryKey(),
  plan: text().$type<Plan>().notNull(),
  /** A paid plan that is not renewed by then falls back to the free one. */
  periodEnd: timestamp({ withTimezone: true }).notNull(),
  /** Null where no store bills the plan. */
  subscription: jsonb().$type<Subscription>(),
  /** How much of each monthly allowance is spent in this period. */
  used: jsonb().$type<Amounts>().notNull(),
  /** What is left of the packs. */
  packs: jsonb().$type<Amounts>().notNull(),
})

export type Balance = typeof entitlements.$inferSelect
