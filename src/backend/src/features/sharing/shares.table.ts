import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { noteReference } from '../notes/notes.table'

/** A note has at most one share. "Stop sharing" deletes it. */
export const shares = pgTable('shares', {
  id: uuid().primaryKey().defaultRandom(),
  noteId: noteReference().unique('shares_note_id_unique'),
  token: text().notNull().unique(),
  code: text().notNull().unique(),
  /** Known only to pages that were let in, which tells them from new visitors after Stop. */
  pass: uuid().notNull().defaultRandom(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})

export type Share = typeof shares.$inferSelect
