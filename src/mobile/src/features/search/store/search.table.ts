import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { notes } from '../../notes/store/notes.table'

/** Gives each indexed note the number of its row in the full-text table. */
export const searchRows = sqliteTable('search_rows', {
  id: integer().primaryKey(),
  noteId: text()
    .notNull()
    .unique()
    .references(() => notes.id, { onDelete: 'cascade' }),
})
