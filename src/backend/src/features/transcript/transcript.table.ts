import type { Gap, Segment } from '@hearleaf/contracts'
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { noteReference } from '../notes/notes.table'

export const segments = pgTable(
  'segments',
  {
    noteId: noteReference(),
    index: integer().notNull(),
    kind: text().$type<Segment['kind']>().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
    gap: jsonb().$type<Gap>(),
    /** In the note's target language. */
    translated: text(),
    /** The note's translation version when `translated` last changed. */
    translationVersion: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.noteId, table.index] }),
    index().on(table.noteId, table.translationVersion),
  ]
)

/** Interruptions belong to the recording, so they outlast the segments that mark them. */
export const gaps = pgTable(
  'gaps',
  {
    noteId: noteReference(),
    atMs: integer().notNull(),
    cause: text().$type<Gap['cause']>().notNull(),
    lengthMs: integer().notNull(),
    /** Whether it has its marker, or was cleared. */
    isPassed: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.atMs] })]
)
