import { Injectable } from '@nestjs/common'
import { and, eq, gt } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type ResetCode, resetCodes } from './reset-codes.table'

@Injectable()
export class ResetCodesRepository {
  constructor(private readonly database: Database) {}

  async save(code: ResetCode): Promise<void> {
    await this.database.orm
      .insert(resetCodes)
      .values(code)
      .onConflictDoUpdate({ target: resetCodes.userId, set: code })
  }

  async take(digest: string): Promise<ResetCode | undefined> {
    const [code] = await this.database.orm
      .delete(resetCodes)
      .where(and(eq(resetCodes.digest, digest), gt(resetCodes.expiresAt, new Date())))
      .returning()
    return code
  }
}
