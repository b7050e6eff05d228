import { Injectable } from '@nestjs/common'
import { eq, lt } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type SessionRow, sessions } from './sessions.table'

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insert(userId: string): Promise<SessionRow> {
    const [row] = await this.database.orm.insert(sessions).values({ userId }).returning()
    return row!
  }

  async find(id: string): Promise<SessionRow | undefined> {
    const [row] = await this.database.orm.select().from(sessions).where(eq(sessions.id, id))
    return row
  }

  ofUser(userId: string): Promise<SessionRow[]> {
    return this.database.orm.select().from(sessions).where(eq(sessions.userId, userId))
  }

  async markUsed(id: string): Promise<void> {
    await this.database.orm.update(sessions).set({ usedAt: new Date() }).where(eq(sessions.id, id))
  }

  async remove(id: string): Promise<void> {
    await this.database.orm.delete(sessions).where(eq(sessions.id, id))
  }

  async removeUnusedSince(time: Date): Promise<void> {
    await this.database.orm.delete(sessions).where(lt(sessions.usedAt, time))
  }
}
