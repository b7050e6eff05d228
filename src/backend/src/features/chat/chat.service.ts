import type { ChatTurn, TurnKey, TurnSetup, TypedTurn } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Database } from '@/database/database'
import { HearingService, type Tab } from '@/features/interpreter/hearing.service'
import { isWhole, RenderingService } from '@/features/interpreter/rendering.service'
import { Refusal } from '@/http/refusal'
import { ChatRepository } from './chat.repository'
import type { TurnRow } from './chat.table'

const toTurn = (row: TurnRow): ChatTurn => ({ ...row, createdAt: row.createdAt.toISOString() })

/** A turn that is sent again keeps its words, and gets another try at its translation. */
@Injectable()
export class ChatService {
  constructor(
    private readonly chats: ChatRepository,
    private readonly hearing: HearingService,
    private readonly renderings: RenderingService,
    private readonly database: Database
  ) {}

  async addTyped(userId: string, turn: TurnKey & TypedTurn): Promise<ChatTurn> {
    await this.chats.addSessionIfNew(userId, turn.sessionId)
    return this.translate(userId, await this.store(userId, turn, 0))
  }

  async addSpoken(userId: string, turn: TurnKey & TurnSetup, audio: Int16Array): Promise<ChatTurn> {
    await this.chats.addSessionIfNew(userId, turn.sessionId)
    const tab = await this.lockTab(userId, turn)
    const earlier = await this.chats.findTurn(turn)
    if (earlier) return this.translate(userId, earlier)
    const { text, speechMs } = await this.hearing.hear(tab, audio, turn.lang)
    if (!text) throw new Refusal('nothing_heard')
    return this.translate(userId, await this.store(userId, { ...turn, original: text }, speechMs))
  }

  remove(userId: string, sessionId: string): Promise<void> {
    return this.chats.removeSession(userId, sessionId)
  }

  async turnsOf(userId: string): Promise<ChatTurn[]> {
    return (await this.chats.turnsOf(userId)).map(toTurn)
  }

  private store(userId: string, turn: TurnKey & TypedTurn, speechMs: number): Promise<TurnRow> {
    return this.database.transaction(async () => {
      const tab = await this.lockTab(userId, turn)
      const earlier = await this.chats.findTurn(turn)
      if (earlier) return earlier
      await this.chats.setSpeechMs(turn.sessionId, await this.hearing.charge(tab, speechMs))
      return this.chats.addTurn(turn)
    })
  }

  private async translate(userId: string, turn: TurnRow): Promise<ChatTurn> {
    if (!this.renderings.isWanted(turn, turn)) return toTurn(turn)
    const source = { ...turn, text: turn.original }
    const made = await this.renderings.make(source, { userId, isFree: isWhole(turn) })
    return this.database.transaction(async () => {
      await this.lockTab(userId, turn)
      const stored = await this.chats.findTurn(turn)
      if (!stored) throw new Refusal('not_found')
      const rendering = await this.renderings.settle(userId, stored, made)
      await this.chats.setRendering(turn, rendering)
      return toTurn({ ...stored, ...rendering })
    })
  }

  private async lockTab(userId: string, { sessionId }: TurnKey): Promise<Tab> {
    const session = await this.chats.lockSession(userId, sessionId)
    if (!session) throw new Refusal('not_found')
    return { payerId: userId, speechMs: session.speechMs }
  }
}
