import type { Lang, TranslationPairs } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, eq, inArray, isNull, ne, not, or, type SQL, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import {
  noteTranslations,
  type TranslatedText,
  translatedTexts,
  type TranslationState,
} from './translations.table'

/** One parameter holds them all, since a long note has more keys than a query may have parameters. */
const hasKeyIn = (keys: string[]): SQL => sql`${translatedTexts.key} = any(${sql.param(keys)})`

const textsOf = (noteId: string, lang: Lang): SQL | undefined =>
  and(eq(translatedTexts.noteId, noteId), eq(translatedTexts.lang, lang))

@Injectable()
export class TranslationsRepository {
  constructor(private readonly database: Database) {}

  async findState(noteId: string): Promise<TranslationState | undefined> {
    const [state] = await this.database.orm
      .select()
      .from(noteTranslations)
      .where(eq(noteTranslations.noteId, noteId))
    return state
  }

  async saveState(state: TranslationState): Promise<void> {
    await this.database.orm
      .insert(noteTranslations)
      .values(state)
      .onConflictDoUpdate({ target: noteTranslations.noteId, set: state })
  }

  /** The notes that this offer could translate at last, or better. */
  async improvableBy({ from, to, quality }: TranslationPairs): Promise<string[]> {
    const { noteId, sourceLang, targetLang, status } = noteTranslations
    const isBeaten = quality === 'full' ? eq(noteTranslations.quality, 'basic') : undefined
    const rows = await this.database.orm
      .select({ noteId })
      .from(noteTranslations)
      .where(
        and(
          inArray(sourceLang, from),
          inArray(targetLang, to),
          ne(status, 'off'),
          or(eq(status, 'unsupported'), isBeaten)
        )
      )
    return rows.map((row) => row.noteId)
  }

  async findTexts(
    noteId: string,
    lang: Lang,
    keys: string[]
  ): Promise<Map<string, TranslatedText>> {
    const rows = await this.database.orm
      .select()
      .from(translatedTexts)
      .where(and(textsOf(noteId, lang), hasKeyIn(keys)))
    return new Map(rows.map((row) => [row.key, row]))
  }

  async saveTexts(texts: TranslatedText[]): Promise<void> {
    const { noteId, lang, key } = translatedTexts
    await this.database.orm
      .insert(translatedTexts)
      .values(texts)
      .onConflictDoUpdate({
        target: [noteId, lang, key],
        set: { text: sql`excluded.text`, quality: sql`excluded.quality` },
      })
  }

  async removeUntrusted(noteId: string, lang: Lang): Promise<void> {
    await this.database.orm
      .delete(translatedTexts)
      .where(and(textsOf(noteId, lang), isNull(translatedTexts.text)))
  }

  async removeTextsExcept(noteId: string, keys: string[]): Promise<void> {
    await this.database.orm
      .delete(translatedTexts)
      .where(and(eq(translatedTexts.noteId, noteId), not(hasKeyIn(keys))))
  }
}
