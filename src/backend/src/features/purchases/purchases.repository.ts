import type { StoreName } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, gt, inArray, notExists, or, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { Database } from '@/database/database'
import { type NewPurchase, type Purchase, purchases } from './purchases.table'

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  /** One payment can move a plan between accounts, so all of them take turns. Each is brief. */
  async lockAll(): Promise<void> {
    await this.database.orm.execute(sql`select pg_advisory_xact_lock(hashtext('purchases'))`)
  }

  async find(store: StoreName, id: string): Promise<Purchase | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(purchases)
      .where(and(eq(purchases.store, store), eq(purchases.id, id)))
    return row
  }

  /** A payment keeps the time that it was first stored with. */
  async save({ paidAt, ...report }: NewPurchase): Promise<Purchase> {
    const [row] = await this.database.orm
      .insert(purchases)
      .values({ ...report, paidAt })
      .onConflictDoUpdate({ target: [purchases.store, purchases.id], set: report })
      .returning()
    return row!
  }

  ofUser(userId: string): Promise<Purchase[]> {
    return this.database.orm
      .select()
      .from(purchases)
      .where(eq(purchases.userId, userId))
      .orderBy(purchases.paidAt)
  }

  /** The latest payer comes first. */
  async payersOf(store: StoreName, subscriptionIds: string[]): Promise<string[]> {
    const rows = await this.database.orm
      .select({ userId: purchases.userId })
      .from(purchases)
      .where(and(eq(purchases.store, store), inArray(purchases.subscriptionId, subscriptionIds)))
      .orderBy(desc(purchases.paidAt))
    return rows.map(({ userId }) => userId)
  }

  /** Periods that have not ended, been refunded or been followed by another. */
  runningPeriods(userId: string): Promise<Purchase[]> {
    const next = alias(purchases, 'next')
    const isLaterPeriod = and(
      eq(next.subscriptionId, purchases.subscriptionId),
      gt(next.paidAt, purchases.paidAt)
    )
    const isReplacement = eq(next.replacedId, purchases.subscriptionId)
    const successors = this.database.orm
      .select()
      .from(next)
      .where(and(eq(next.store, purchases.store), or(isLaterPeriod, isReplacement)))
    return this.database.orm
      .select()
      .from(purchases)
      .where(
        and(
          eq(purchases.userId, userId),
          gt(purchases.units, 0),
          gt(purchases.endsAt, new Date()),
          notExists(successors)
        )
      )
  }
}
