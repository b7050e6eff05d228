import { hash } from 'node:crypto'
import type { Rendering, TranslationRequest } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, lte, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type ItemRow, translationItems as items } from './history.table'

const fingerprintOf = ({ sourceLang, targetLang, input }: TranslationRequest): string =>
  hash('sha256', JSON.stringify([sourceLang, targetLang, input]))

@Injectable()
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string, request: TranslationRequest): Promise<ItemRow | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(items)
      .where(and(eq(items.userId, userId), eq(items.fingerprint, fingerprintOf(request))))
    return row
  }

  /** Adds the item or moves it to the top, and locks it until the transaction ends. */
  async putOnTop(userId: string, request: TranslationRequest): Promise<ItemRow> {
    const [row] = await this.database.orm
      .insert(items)
      .values({ ...request, userId, fingerprint: fingerprintOf(request) })
      .onConflictDoUpdate({
        target: [items.userId, items.fingerprint],
        set: { createdAt: sql`now()` },
      })
      .returning()
    return row!
  }

  async setRendering(id: string, rendering: Rendering): Promise<void> {
    await this.database.orm.update(items).set(rendering).where(eq(items.id, id))
  }

  newest(userId: string, limit?: number): Promise<ItemRow[]> {
    const all = this.database.orm
      .select()
      .from(items)
      .where(eq(items.userId, userId))
      .orderBy(desc(items.createdAt))
    return limit ? all.limit(limit) : all
  }

  async remove(userId: string, upTo?: Date): Promise<void> {
    await this.database.orm
      .delete(items)
      .where(and(eq(items.userId, userId), upTo && lte(items.createdAt, upTo)))
  }
}
