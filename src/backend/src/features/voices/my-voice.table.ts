import type { Consent } from '@hearleaf/contracts'
import { jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core'
import { bytea } from '../../database/bytea'
import { userReference } from '../users/users.table'

/** The reading is kept here and not in the media store, so that one transaction deletes all of it. */
export const myVoices = pgTable('my_voices', {
  userId: userReference().primaryKey(),
  consent: jsonb().$type<Consent>().notNull(),
  reading: bytea().notNull(),
  recordedAt: timestamp({ withTimezone: true }).notNull(),
})
export type StoredVoice = typeof myVoices.$inferSelect

/** What a user has agreed to, and been asked to read. */
export const voicePrompts = pgTable('voice_prompts', {
  userId: userReference().primaryKey(),
  checkWords: text().array().notNull(),
  consent: jsonb().$type<Consent>().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})
export type StoredPrompt = typeof voicePrompts.$inferSelect
