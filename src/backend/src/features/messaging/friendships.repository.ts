import { Injectable } from '@nestjs/common'
import { and, eq, or, type SQL } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type Friendship, friendships } from './messaging.table'

const towards = (userId: string, friendId: string): SQL | undefined =>
  and(eq(friendships.userId, userId), eq(friendships.friendId, friendId))

@Injectable()
export class FriendshipsRepository {
  constructor(private readonly database: Database) {}

  async statusOf(userId: string, friendId: string): Promise<Friendship['status'] | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(friendships)
      .where(towards(userId, friendId))
    return row?.status
  }

  /** The user's own rows, and the requests that wait for their answer. */
  knownTo(userId: string): Promise<Friendship[]> {
    const isRequest = and(eq(friendships.friendId, userId), eq(friendships.status, 'pending'))
    return this.database.orm
      .select()
      .from(friendships)
      .where(or(eq(friendships.userId, userId), isRequest))
  }

  async set(userId: string, friendId: string, status: Friendship['status']): Promise<void> {
    await this.database.orm
      .insert(friendships)
      .values({ userId, friendId, status })
      .onConflictDoUpdate({ target: [friendships.userId, friendships.friendId], set: { status } })
  }

  async remove(userId: string, friendId: string): Promise<void> {
    await this.database.orm.delete(friendships).where(towards(userId, friendId))
  }
}
