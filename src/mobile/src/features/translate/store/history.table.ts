import type { TranslationItem } from '@hearleaf/contracts'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

export const translationHistory = sqliteTable('translation_history', {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  item: text({ mode: 'json' }).$type<TranslationItem>().notNull(),
})
