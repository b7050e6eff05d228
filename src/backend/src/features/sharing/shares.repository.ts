import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type Share, shares } from './shares.table'

@Injectable()
export class SharesRepository {
  constructor(private readonly database: Database) {}

  async findBy(field: 'noteId' | 'token' | 'code', value: string): Promise<Share | undefined> {
    const [share] = await this.database.orm.select().from(shares).where(eq(shares[field], value))
    return share
  }

  /** Gives undefined where the code is taken. */
  async insert(share: typeof shares.$inferInsert): Promise<Share | undefined> {
    const [stored] = await this.database.orm
      .insert(shares)
      .values(share)
      .onConflictDoNothing({ target: shares.code })
      .returning()
    return stored
  }

  async removeOf(noteId: string): Promise<Share | undefined> {
    const [share] = await this.database.orm
      .delete(shares)
      .where(eq(shares.noteId, noteId))
      .returning()
    return share
  }
}
