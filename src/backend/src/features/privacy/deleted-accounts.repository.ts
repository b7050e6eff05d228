import { createHash } from 'node:crypto'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { Database } from '@/database/database'
import { deletedAccounts } from './deleted-accounts.table'

const hashOf = (userId: string): string => createHash('sha256').update(userId).digest('base64url')

@Injectable()
export class DeletedAccountsRepository {
  constructor(private readonly database: Database) {}

  async add(userId: string): Promise<void> {
    await this.database.orm
      .insert(deletedAccounts)
      .values({ idHash: hashOf(userId) })
      .onConflictDoNothing()
  }

  async has(userId: string): Promise<boolean> {
    const isTheirs = eq(deletedAccounts.idHash, hashOf(userId))
    return (await this.database.orm.$count(deletedAccounts, isTheirs)) > 0
  }
}
