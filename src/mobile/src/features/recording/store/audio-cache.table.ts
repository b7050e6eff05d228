import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { notes } from '../../notes/store/notes.table'

/** The notes whose audio is on this phone, recorded or downloaded. */
export const cachedAudio = sqliteTable('cached_audio', {
  noteId: text()
    .primaryKey()
    .references(() => notes.id, { onDelete: 'cascade' }),
  bytes: integer().notNull(),
  storedAt: integer().notNull(),
})
