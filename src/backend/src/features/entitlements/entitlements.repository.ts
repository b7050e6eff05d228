import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type Balance, entitlements } from './entitlements.table'

@Injectable()
export class EntitlementsRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string): Promise<Balance | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(entitlements)
      .where(eq(entitlements.userId, userId))
    return row
  }

  /** Gives the stored balance, or stores this one, and locks the row until the transaction ends. */
  async lock(opening: Balance): Promise<Balance> {
    const [row] = await this.database.orm
      .insert(entitlements)
      .values(opening)
      .onConflictDoUpdate({ target: entitlements.userId, set: { userId: opening.userId } })
      .returning()
    return row!
  }

  async save(balance: Balance): Promise<void> {
    await this.database.orm
      .update(entitlements)
      .set(balance)
      .where(eq(entitlements.userId, balance.userId))
  }
}
