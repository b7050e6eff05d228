import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core'
import { noteReference } from '../notes/notes.table'
import { shares } from '../sharing/shares.table'

/** One row for each socket that follows a note. Its server keeps `seenAt` fresh while it lives. */
export const watchers = pgTable(
  'watchers',
  {
    id: uuid().primaryKey().defaultRandom(),
    noteId: noteReference(),
    /** Null for one of the owner's phones. */
    shareId: uuid().references(() => shares.id, { onDelete: 'cascade' }),
    seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.noteId), index().on(table.shareId)]
)
