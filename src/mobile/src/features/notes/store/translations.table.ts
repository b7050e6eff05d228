import type { Lang, NoteTranslation } from '@hearleaf/contracts'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { notes } from './notes.table'

/** A note's translation into its target language. Each segment holds its own. */
export const noteTranslations = sqliteTable('note_translations', {
  noteId: text()
    .primaryKey()
    .references(() => notes.id, { onDelete: 'cascade' }),
  lang: text().$type<Lang>().notNull(),
  status: text().$type<NoteTranslation['status']>().notNull(),
  quality: text().$type<NoteTranslation['quality']>(),
  /** The indexes of the segments that the server could not translate. */
  failed: text({ mode: 'json' }).$type<number[]>().notNull(),
  document: text({ mode: 'json' }).$type<NoteTranslation['document']>().notNull(),
})

export type HeldTranslation = typeof noteTranslations.$inferSelect
