import type { Gap, Mark, Note, NoteInput, NoteState, Segment } from '@hearleaf/contracts'
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

export type NoteChanges = Partial<Omit<NoteInput, 'marks'>>
export type MarkEdit = { added: Mark[]; removed: Mark[] }

/** Why a recording ended without a tap on Stop. */
export type EarlyEnd = 'crash' | 'disk_full' | 'too_long'

export const notes = sqliteTable('notes', {
  id: text().primaryKey(),
  /** The server's latest copy or, until there is one, the note as it was made here. */
  base: text({ mode: 'json' }).$type<Note>().notNull(),
  isOnServer: integer({ mode: 'boolean' }).notNull(),
  /** What was changed here, and the server has yet to confirm. */
  changes: text({ mode: 'json' }).$type<NoteChanges>().notNull().default({}),
  /** Likewise, in order. Unlike a whole list, they leave the marks of other phones alone. */
  markEdits: text({ mode: 'json' }).$type<MarkEdit[]>().notNull().default([]),
  /** The id of a Clear that the server has yet to confirm. Until then, no text is taken in. */
  pendingClear: text(),
  /** The version that the phone holds of each of the note's parts. */
  held: text({ mode: 'json' }).$type<Record<string, number>>().notNull().default({}),
  /** Null unless this phone recorded the note. Then its word counts, and not the server's. */
  ownState: text().$type<NoteState>(),
  savedMs: integer().notNull().default(0),
  uploadedMs: integer().notNull().default(0),
  /** Kept until the user has seen it. */
  earlyEnd: text().$type<EarlyEnd>(),
})
export type NoteRow = typeof notes.$inferSelect

/** Notes deleted here, until a sync confirms it, so that an older sync cannot bring them back. */
export const deletedNotes = sqliteTable('deleted_notes', { id: text().primaryKey() })

export const segments = sqliteTable(
  'segments',
  {
    noteId: text()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    id: text().notNull(),
    kind: text().$type<Segment['kind']>().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
    translated: text(),
    gap: text({ mode: 'json' }).$type<Gap>(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.index] })]
)
