import type { ErrorCode, FormattedDoc } from '@hearleaf/contracts'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { notes } from '../../notes/store/notes.table'

export const documents = sqliteTable('documents', {
  noteId: text()
    .primaryKey()
    .references(() => notes.id, { onDelete: 'cascade' }),
  /** The server's latest copy. Edits that it has yet to confirm wait in the outbox. */
  document: text({ mode: 'json' }).$type<FormattedDoc>(),
  /** Why the last request to format or edit was refused. Kept until the user has seen it. */
  refusal: text().$type<ErrorCode>(),
})

export type HeldDocument = typeof documents.$inferSelect
