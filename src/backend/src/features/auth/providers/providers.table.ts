import { boolean, index, jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'
import type { ProviderProfile } from '../../../sign-in/sign-in-providers'
import { userReference } from '../../users/users.table'

export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: userReference(),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)]
)
export type Identity = typeof identities.$inferSelect

/** Someone is at a provider's page. It is no cookie, which a posted callback would not carry. */
export const signInVisits = pgTable('sign_in_visits', {
  state: text().primaryKey(),
  nonce: text().notNull(),
  verifier: text().notNull(),
  provider: text().notNull(),
  /** The app's own PKCE challenge. */
  challenge: text().notNull(),
  isProof: boolean().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})
export type SignInVisit = typeof signInVisits.$inferSelect

/** A provider has vouched for someone, and the app has yet to collect that. */
export const signInGrants = pgTable('sign_in_grants', {
  code: text().primaryKey(),
  profile: jsonb().$type<ProviderProfile>().notNull(),
  challenge: text().notNull(),
  isProof: boolean().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})
export type SignInGrant = typeof signInGrants.$inferSelect
