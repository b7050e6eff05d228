import type { Lang, NoteTranslation, TranslationQuality } from '@hearleaf/contracts'
import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { noteReference } from '../notes/notes.table'

/** How many characters of the transcript went into each language. The first came with the minutes. */
export type Tally = { lang: Lang; characters: number }[]

/** How far each note's translation into its target language has got. */
export const noteTranslations = pgTable('note_translations', {
  noteId: noteReference().primaryKey(),
  sourceLang: text().$type<Lang>().notNull(),
  targetLang: text().$type<Lang>().notNull(),
  status: text().$type<NoteTranslation['status']>().notNull(),
  /** Basic while any text on show is. */
  quality: text().$type<TranslationQuality>(),
  /** Rises whenever the work starts over, which voids what a job still has under way. */
  round: integer().notNull(),
  /** The segments up to this index need no more work in this round. */
  settledIndex: integer().notNull(),
  tally: jsonb().$type<Tally>().notNull(),
})
export type TranslationState = typeof noteTranslations.$inferSelect

/** Every text of a note that was ever translated, in each of its languages. */
export const translatedTexts = pgTable(
  'translated_texts',
  {
    noteId: noteReference(),
    lang: text().$type<Lang>().notNull(),
    /** A hash of the original. */
    key: text().notNull(),
    /** Null where no translation could be trusted. */
    text: text(),
    quality: text().$type<TranslationQuality>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.lang, table.key] })]
)
export type TranslatedText = typeof translatedTexts.$inferSelect
