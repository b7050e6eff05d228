import { Injectable } from '@nestjs/common'
import { eq, or } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type Conversation, conversations } from './messaging.table'

@Injectable()
export class ConversationsRepository {
  constructor(private readonly database: Database) {}

  /** Gives the pair's conversation, or begins it, and locks it until the transaction ends. */
  async lock(userId: string, friendId: string): Promise<Conversation> {
    const [firstId, secondId] = userId < friendId ? [userId, friendId] : [friendId, userId]
    const [row] = await this.database.orm
      .insert(conversations)
      .values({ firstId, secondId })
      .onConflictDoUpdate({
        target: [conversations.firstId, conversations.secondId],
        set: { firstId },
      })
      .returning()
    return row!
  }

  of(userId: string): Promise<Conversation[]> {
    return this.database.orm
      .select()
      .from(conversations)
      .where(or(eq(conversations.firstId, userId), eq(conversations.secondId, userId)))
  }

  async update(id: string, changes: Partial<Conversation>): Promise<void> {
    await this.database.orm.update(conversations).set(changes).where(eq(conversations.id, id))
  }
}
