import type { Rendering, TurnKey, TypedTurn } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type ChatSession, chatSessions, chatTurns, type TurnRow } from './chat.table'

const isTurn = ({ sessionId, id }: TurnKey): SQL | undefined =>
  and(eq(chatTurns.sessionId, sessionId), eq(chatTurns.id, id))

const isOwnSession = (userId: string, id: string): SQL | undefined =>
  and(eq(chatSessions.userId, userId), eq(chatSessions.id, id))

@Injectable()
export class ChatRepository {
  constructor(private readonly database: Database) {}

  async addSessionIfNew(userId: string, id: string): Promise<void> {
    await this.database.orm.insert(chatSessions).values({ userId, id }).onConflictDoNothing()
  }

  async lockSession(userId: string, id: string): Promise<ChatSession | undefined> {
    const [session] = await this.database.orm
      .select()
      .from(chatSessions)
      .where(isOwnSession(userId, id))
      .for('update')
    return session
  }

  async setSpeechMs(id: string, speechMs: number): Promise<void> {
    await this.database.orm.update(chatSessions).set({ speechMs }).where(eq(chatSessions.id, id))
  }

  async removeSession(userId: string, id: string): Promise<void> {
    await this.database.orm.delete(chatSessions).where(isOwnSession(userId, id))
  }

  async findTurn(key: TurnKey): Promise<TurnRow | undefined> {
    const [turn] = await this.database.orm.select().from(chatTurns).where(isTurn(key))
    return turn
  }

  async addTurn(turn: TurnKey & TypedTurn): Promise<TurnRow> {
    const [row] = await this.database.orm.insert(chatTurns).values(turn).returning()
    return row!
  }

  async setRendering(key: TurnKey, rendering: Rendering): Promise<void> {
    await this.database.orm.update(chatTurns).set(rendering).where(isTurn(key))
  }

  turnsOf(userId: string): Promise<TurnRow[]> {
    return this.database.orm
      .select(getTableColumns(chatTurns))
      .from(chatTurns)
      .innerJoin(chatSessions, eq(chatSessions.id, chatTurns.sessionId))
      .where(eq(chatSessions.userId, userId))
      .orderBy(chatTurns.createdAt)
  }
}
