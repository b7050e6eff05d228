import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { langColumn, momentColumn, renderingColumns } from '../interpreter/columns.table'
import { userReference } from '../users/users.table'

export const translationItems = pgTable(
  'translation_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    /** A hash of the languages and the input, which is too long for an index. */
    fingerprint: text().notNull(),
    sourceLang: langColumn(),
    targetLang: langColumn(),
    input: text().notNull(),
    ...renderingColumns,
    createdAt: momentColumn(),
  },
  (table) => [
    unique('translation_items_fingerprint_unique').on(table.userId, table.fingerprint),
    index().on(table.userId, table.createdAt),
  ]
)

export type ItemRow = typeof translationItems.$inferSelect
