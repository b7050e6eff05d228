import type { Gap } from '@hearleaf/contracts'
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bytea } from '../../database/bytea'
import type { AudioFormat } from '../../media/encoded-audio'
import { noteReference } from '../notes/notes.table'

/** The record of a note's audio. An imported file's sound is its note's only chunk. */
export const chunks = pgTable(
  'chunks',
  {
    noteId: noteReference(),
    n: integer().notNull(),
    /** Of the bytes that were uploaded. */
    sha256: text().notNull(),
    format: jsonb().$type<AudioFormat>().notNull(),
    dataOffset: integer().notNull(),
    dataBytes: integer().notNull(),
    samples: integer().notNull(),
    /** Its position in the timeline. Null while an earlier chunk is missing. */
    start: integer(),
    gap: jsonb().$type<Gap>(),
  },
  (table) => [
    primaryKey({ columns: [table.noteId, table.n] }),
    index().on(table.noteId, table.start),
  ]
)
export type Chunk = typeof chunks.$inferSelect

/** Audio that came over a socket, kept until its chunk arrives. */
export const livePieces = pgTable(
  'live_pieces',
  {
    noteId: noteReference(),
    start: integer().notNull(),
    samples: integer().notNull(),
    format: jsonb().$type<AudioFormat>().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.start] })]
)

/** The file that players get. It is made from the chunks, and again when they have grown. */
export const playbackFiles = pgTable('playback_files', {
  noteId: noteReference().primaryKey(),
  id: uuid().notNull(),
  samples: integer().notNull(),
  size: integer().notNull(),
})
export type PlaybackFile = typeof playbackFiles.$inferSelect
