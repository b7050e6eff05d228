import type { Gap } from '@hearleaf/contracts'
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { notes } from '../../notes/store/notes.table'

/** Where a chunk starts: in which run file, at which byte and sample of it, and after which gap. */
const chunkStart = {
  noteId: text()
    .notNull()
    .references(() => notes.id, { onDelete: 'cascade' }),
  file: text().notNull(),
  byteOffset: integer().notNull(),
  sampleOffset: integer().notNull(),
  gap: text({ mode: 'json' }).$type<Gap>(),
}

/** A chunk is a stretch of a run file, so its audio is on the phone only once. */
export const chunks = sqliteTable(
  'chunks',
  {
    ...chunkStart,
    number: integer().notNull(),
    bytes: integer().notNull(),
    samples: integer().notNull(),
    sampleRate: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.number] })]
)
export type Chunk = typeof chunks.$inferSelect

/** The start of the chunk that a run is filling. After a crash, cutting carries on from here. */
export const openRuns = sqliteTable(
  'open_runs',
  {
    ...chunkStart,
    /** The file is growing by the silence that Android records during a call. */
    isSkipping: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.noteId] })]
)
export type OpenRun = typeof openRuns.$inferSelect
