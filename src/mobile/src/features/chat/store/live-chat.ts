import {
  type ChatSide,
  type ChatTurn,
  chatTurnSchema,
  idSchema,
  langSchema,
  type TurnKey,
  type TurnSetup,
  type TypedTurn,
} from '@hearleaf/contracts'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { noContent } from '@/api/api-client'
import { storedFact } from '@/db/stored-fact'
import type { Account } from '@/features/account/account'
import { defineOperation } from '@/features/sync/operation'
import { ENGINE_TIMEOUT_MS, putClip } from '@/features/talk/api/put-clip'
import { SendQueue } from '@/features/talk/store/send-queue'
import type { Take } from '@/features/talk/store/take'

/** What the user has not chosen yet is null. */
const stateSchema = z.object({
  sessionId: idSchema,
  turns: z.array(chatTurnSchema),
  languages: z.object({ a: langSchema, b: langSchema }).nullable(),
  speaksReplies: z.boolean().nullable(),
})
type ChatState = z.infer<typeof stateSchema>

export const deleteChat = defineOperation({
  kind: 'chat.delete',
  payload: z.object({ sessionId: idSchema }),
  send: ({ api }, { sessionId }, signal) =>
    api.delete(`/chats/${sessionId}`, undefined, noContent, { signal }),
})

const pathOf = ({ sessionId, id }: TurnKey): string => `/chats/${sessionId}/turns/${id}`

const languagesOf = ({ side, lang, targetLang }: TurnSetup): ChatState['languages'] =>
  side === 'a' ? { a: lang, b: targetLang } : { a: targetLang, b: lang }

/** The face-to-face conversation. It stays on the phone until it is cleared. */
export class LiveChat {
  readonly store: StoreApi<ChatState>
  readonly drafts = createStore<Record<ChatSide, string>>(() => ({ a: '', b: '' }))
  readonly queue = new SendQueue()

  constructor(private readonly account: Account) {
    this.store = createStore<ChatState>(() => ({
      sessionId: account.newId(),
      turns: [],
      languages: null,
      speaksReplies: null,
    }))
    account.socket.listen({
      onOpen: () => void this.queue.resume().catch((error) => account.report(error)),
    })
  }

  async load(): Promise<void> {
    const kept = storedFact(this.account.database, 'chat.state', stateSchema)
    this.store.setState((await kept.read()) ?? {})
    this.store.subscribe((state) => void kept.write(state))
  }

  sendTyped(setup: TurnSetup, original: string): void {
    const turn = { ...this.newKey(), ...setup, original }
    void this.queue.add({ ...turn, text: original, send: () => this.put(turn) })
  }

  async sendSpoken(setup: TurnSetup, take: Take): Promise<void> {
    const clip = await take.wholeClip().finally(() => take.discard())
    const key = this.newKey()
    const send = async (): Promise<void> =>
      this.accept(
        await putClip(this.account.api, `${pathOf(key)}/audio`, clip, chatTurnSchema, setup)
      )
    await this.queue.add({ ...key, ...setup, text: null, send })
  }

  /** The server keeps the words of a turn that it has, and tries its translation again. */
  async put(turn: TurnKey & TypedTurn): Promise<void> {
    const options = { timeoutMs: ENGINE_TIMEOUT_MS }
    this.accept(await this.account.api.put(pathOf(turn), turn, chatTurnSchema, options))
  }

  async clear(): Promise<void> {
    const { database, outbox } = this.account
    const { sessionId } = this.store.getState()
    this.queue.clear()
    await database.write((transaction) =>
      outbox.add(transaction, 'chat', deleteChat, { sessionId })
    )
    this.store.setState({ sessionId: this.account.newId(), turns: [] })
  }

  private newKey(): TurnKey {
    return { sessionId: this.store.getState().sessionId, id: this.account.newId() }
  }

  private accept(turn: ChatTurn): void {
    const { sessionId, turns, languages } = this.store.getState()
    if (turn.sessionId !== sessionId) return
    const byId = new Map([...turns, turn].map((known) => [known.id, known]))
    this.store.setState({ turns: [...byId.values()], languages: languages ?? languagesOf(turn) })
  }
}
