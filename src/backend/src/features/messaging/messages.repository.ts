import type { Message, Rendering } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, count, eq, getTableColumns, gt, lte, not, type SQL } from 'drizzle-orm'
import { Database } from '@/database/database'
import { messages, messageTranslations as translations } from './messaging.table'

type NewRow = typeof messages.$inferInsert

/** A message with its translation into `targetLang`. */
export type StoredMessage = typeof messages.$inferSelect & Rendering

export const toMessage = ({ recipientId, isDue, isRead, ...stored }: StoredMessage): Message => ({
  ...stored,
  createdAt: stored.createdAt.toISOString(),
})

const isUnreadBy = (userId: string): SQL | undefined =>
  and(eq(messages.recipientId, userId), not(messages.isRead))

@Injectable()
export class MessagesRepository {
  constructor(private readonly database: Database) {}

  async find(id: string): Promise<StoredMessage | undefined> {
    const [message] = await this.select(eq(messages.id, id), 1)
    return message
  }

  changedSince(conversationId: string, version: number, limit: number): Promise<StoredMessage[]> {
    const isChanged = and(
      eq(messages.conversationId, conversationId),
      gt(messages.version, version)
    )
    return this.select(isChanged, limit)
  }

  /** Gives false where the id is taken. */
  async add(message: NewRow): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .insert(messages)
      .values(message)
      .onConflictDoNothing()
    return rowCount === 1
  }

  async update(id: string, changes: Partial<NewRow>): Promise<void> {
    await this.database.orm.update(messages).set(changes).where(eq(messages.id, id))
  }

  async setRendering({ id, targetLang }: StoredMessage, rendering: Rendering): Promise<void> {
    await this.database.orm
      .insert(translations)
      .values({ messageId: id, lang: targetLang, ...rendering })
      .onConflictDoUpdate({ target: [translations.messageId, translations.lang], set: rendering })
  }

  async unreadBySender(userId: string): Promise<Map<string, number>> {
    const rows = await this.database.orm
      .select({ senderId: messages.senderId, unread: count() })
      .from(messages)
      .where(isUnreadBy(userId))
      .groupBy(messages.senderId)
    return new Map(rows.map(({ senderId, unread }) => [senderId, unread]))
  }

  async markRead(userId: string, senderId: string, index: number): Promise<void> {
    await this.database.orm
      .update(messages)
      .set({ isRead: true })
      .where(and(isUnreadBy(userId), eq(messages.senderId, senderId), lte(messages.index, index)))
  }

  private select(condition: SQL | undefined, limit: number): Promise<StoredMessage[]> {
    const { messageId, lang, ...rendering } = getTableColumns(translations)
    return this.database.orm
      .select({ ...getTableColumns(messages), ...rendering })
      .from(messages)
      .leftJoin(translations, and(eq(messageId, messages.id), eq(lang, messages.targetLang)))
      .where(condition)
      .orderBy(messages.version)
      .limit(limit)
  }
}
