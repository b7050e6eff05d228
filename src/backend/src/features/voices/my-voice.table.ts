import type { Consent } from '@hearleaf/contracts'
import { customType, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { users } from '../users/users.table'

const wavFile = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** The reading is kept here and not in the media store, so that one transaction deletes all of it. */
export const myVoices = pgTable('my_voices', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  consent: jsonb().$type<Consent>().notNull(),
  reading: wavFile().notNull(),
  recordedAt: timestamp({ withTimezone: true }).notNull(),
})
export type StoredVoice = typeof myVoices.$inferSelect

/** What a user has agreed to, and been asked to read. */
export const voicePrompts = pgTable('voice_prompts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  checkWords: text().array().notNull(),
  consent: jsonb().$type<Consent>().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})
export type StoredPrompt = typeof voicePrompts.$inferSelect
