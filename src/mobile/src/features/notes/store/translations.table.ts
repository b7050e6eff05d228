import type { Lang, NoteTranslation } from '@hearleaf/contracts'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { notes } from './notes.table'

/** A note's translation into its target language, but for that of each segment, which it holds itself. */
export const noteTranslations = sqliteTable('note_translations', {
  noteId: text()
    .primaryKey()
    .references(() => notes.id, { onDelete: 'cascade' }),
  lang: text().$type<Lang>().notNull(),
  status: text().$type<NoteTranslation['status']>().notNull(),
  quality: text().$type<NoteTranslation['quality']>(),
  document: text({ mode: 'json' }).$type<NoteTranslation['document']>().notNull(),
})

export type HeldTranslation = typeof noteTranslations.$inferSelect
