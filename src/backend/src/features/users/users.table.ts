import type { Lang, Preferences } from '@hearleaf/contracts'
import type { NotNull } from 'drizzle-orm'
import {
  boolean,
  doublePrecision,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('users_email_unique'),
  username: text().notNull().unique('users_username_unique'),
  /** Null for an account that only ever signed in through a provider. */
  passwordHash: text(),
  nativeLang: text().$type<Lang>().notNull(),
  uiLang: text().$type<Lang>().notNull(),
  voicePref: text().$type<Preferences['voicePref']>().notNull().default('standard'),
  textScale: doublePrecision().notNull().default(1),
  highContrast: boolean().notNull().default(false),
  autoRead: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

/** The column of a row that belongs to a user, and goes with the account. */
export const userReference = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export type UserRow = typeof users.$inferSelect
export type NewUser = typeof users.$inferInsert
