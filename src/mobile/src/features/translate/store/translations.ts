import {
  HISTORY_LENGTH,
  historyClearingSchema,
  translationHistorySchema,
  type TranslationItem,
  translationItemSchema,
  type TranslationRequest,
} from '@hearleaf/contracts'
import { desc } from 'drizzle-orm'
import { createStore } from 'zustand/vanilla'
import { noContent } from '@/api/api-client'
import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import { defineOperation } from '@/features/sync/operation'
import { ENGINE_TIMEOUT_MS } from '@/features/talk/api/put-clip'
import { translationHistory } from './history.table'

const LANE = 'translations'

export const clearHistory = defineOperation({
  kind: 'translations.clear',
  payload: historyClearingSchema,
  send: ({ api }, params, signal) =>
    api.delete('/translations', undefined, noContent, { params, signal }),
})

/** The Translate screen's history, and the text that it was left with. */
export class Translations {
  /** Newest first. */
  readonly history = createStore<readonly TranslationItem[]>(() => [])
  readonly draft = createStore<Partial<TranslationRequest>>(() => ({}))
  private ownChanges = 0

  constructor(private readonly account: Account) {}

  /** Shows what the phone has kept, and then what the server has. */
  async refresh(): Promise<void> {
    const { api, database, outbox } = this.account
    await database.write((transaction) => this.reload(transaction))
    if (outbox.hasRequests(LANE)) return
    const { ownChanges } = this
    const { items } = await api.get('/translations', translationHistorySchema)
    await database.write(async (transaction) => {
      const isOvertaken = ownChanges !== this.ownChanges
      if (isOvertaken) return
      await transaction.sql.delete(translationHistory)
      for (const item of items) await this.store(transaction, item)
      await this.reload(transaction)
    })
  }

  async translate(request: TranslationRequest): Promise<void> {
    const options = { timeoutMs: ENGINE_TIMEOUT_MS }
    const item = await this.account.api.post(
      '/translations',
      request,
      translationItemSchema,
      options
    )
    await this.change((transaction) => this.store(transaction, item))
  }

  clear(): Promise<void> {
    return this.change(async (transaction) => {
      const [newest] = this.history.getState()
      if (!newest) return
      await transaction.sql.delete(translationHistory)
      await this.account.outbox.add(transaction, LANE, clearHistory, { upTo: newest.createdAt })
    })
  }

  private change(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return this.account.database.write(async (transaction) => {
      this.ownChanges += 1
      await work(transaction)
      await this.reload(transaction)
    })
  }

  private async store({ sql }: Transaction, item: TranslationItem): Promise<void> {
    const row = { id: item.id, createdAt: item.createdAt, item }
    await sql
      .insert(translationHistory)
      .values(row)
      .onConflictDoUpdate({ target: translationHistory.id, set: row })
  }

  private async reload({ sql, afterCommit }: Transaction): Promise<void> {
    const rows = await sql
      .select()
      .from(translationHistory)
      .orderBy(desc(translationHistory.createdAt))
      .limit(HISTORY_LENGTH)
    const items = rows.map(({ item }) => item)
    afterCommit(() => this.history.setState(items, true))
  }
}
