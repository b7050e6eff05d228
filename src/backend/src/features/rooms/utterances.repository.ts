import type { Lang, Rendering, Utterance } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, getTableColumns, gt, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import {
  type Member,
  roomUtterances as utterances,
  type UtteranceRow,
  utteranceTranslations as translations,
} from './rooms.table'

type Place = Pick<UtteranceRow, 'roomId' | 'index'>

/** An utterance with its translation into one language. */
export type Translated = UtteranceRow & Rendering

type InEveryLanguage = { row: UtteranceRow; renderings: Map<Lang, Rendering> }

export const toUtterance = (
  { userId, memberId, takenMs, at, ...utterance }: Translated,
  reader: Pick<Member, 'id' | 'listenLang'>
): Utterance => ({
  ...utterance,
  isMine: memberId === reader.id,
  targetLang: reader.listenLang,
  at: at.toISOString(),
})

const RENDERING = {
  translated: translations.translated,
  quality: translations.quality,
  problem: translations.problem,
}

const isTranslationOf = (
  { roomId, index }: Place | typeof utterances,
  lang?: Lang
): SQL | undefined =>
  and(
    eq(translations.roomId, roomId),
    eq(translations.index, index),
    lang && eq(translations.lang, lang)
  )

@Injectable()
export class UtterancesRepository {
  constructor(private readonly database: Database) {}

  async findById(roomId: string, id: string): Promise<UtteranceRow | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(utterances)
      .where(and(eq(utterances.roomId, roomId), eq(utterances.id, id)))
    return row
  }

  async add(utterance: typeof utterances.$inferInsert): Promise<void> {
    await this.database.orm.insert(utterances).values(utterance)
  }

  after({ roomId, index }: Place, lang: Lang): Promise<Translated[]> {
    return this.database.orm
      .select({ ...getTableColumns(utterances), ...RENDERING })
      .from(utterances)
      .leftJoin(translations, isTranslationOf(utterances, lang))
      .where(and(eq(utterances.roomId, roomId), gt(utterances.index, index)))
      .orderBy(utterances.index)
  }

  saidBy(userId: string): Promise<UtteranceRow[]> {
    return this.database.orm
      .select()
      .from(utterances)
      .where(eq(utterances.userId, userId))
      .orderBy(utterances.at)
  }

  /** What was just said comes first, in its order. Then the past, from the latest back. */
  async nextUntranslated(
    roomId: string,
    lang: Lang
  ): Promise<(UtteranceRow & { isFresh: boolean }) | undefined> {
    const isFresh = sql<boolean>`${utterances.at} > now() - interval '30 seconds'`
    const [row] = await this.database.orm
      .select({ ...getTableColumns(utterances), isFresh })
      .from(utterances)
      .leftJoin(translations, isTranslationOf(utterances, lang))
      .where(
        and(eq(utterances.roomId, roomId), ne(utterances.lang, lang), isNull(translations.index))
      )
      .orderBy(
        sql`case when ${isFresh} then ${utterances.index} end nulls last`,
        desc(utterances.index)
      )
      .limit(1)
    return row
  }

  /** In the order in which they were said. */
  async withRenderings(roomId: string, ids: string[]): Promise<InEveryLanguage[]> {
    const joined = await this.database.orm
      .select({ row: utterances, lang: translations.lang, ...RENDERING })
      .from(utterances)
      .leftJoin(translations, isTranslationOf(utterances))
      .where(and(eq(utterances.roomId, roomId), inArray(utterances.id, ids)))
      .orderBy(utterances.index)
    const found = new Map<string, InEveryLanguage>()
    for (const { row, lang, ...rendering } of joined) {
      if (!found.has(row.id)) found.set(row.id, { row, renderings: new Map() })
      if (lang) found.get(row.id)!.renderings.set(lang, rendering)
    }
    return [...found.values()]
  }

  async addRendering({ roomId, index }: Place, lang: Lang, rendering: Rendering): Promise<void> {
    await this.database.orm
      .insert(translations)
      .values({ roomId, index, lang, ...rendering })
      .onConflictDoNothing()
  }

  async removeRendering(place: Place, lang: Lang): Promise<void> {
    await this.database.orm.delete(translations).where(isTranslationOf(place, lang))
  }
}
