import {
  type Contact,
  type Message,
  messagePageSchema,
  messageSchema,
  type NewMessage,
} from '@hearleaf/contracts'
import { and, eq, lt, notInArray } from 'drizzle-orm'
import { createStore } from 'zustand/vanilla'
import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import { RetryingTask } from '@/features/sync/retrying-task'
import { ENGINE_TIMEOUT_MS } from '@/features/talk/api/put-clip'
import { mergeLines } from '@/features/talk/utils/line'
import { laneOf, sendMessage } from '../api/operations'
import { conversations, messages } from './messages.table'

/** The phone's copy of each friend's conversation. */
export class Messages {
  /** By friend, for the conversations that have been opened. */
  readonly store = createStore<Partial<Record<string, readonly Message[]>>>(() => ({}))
  /** Fetches whatever the contact list says that the phone lacks. */
  readonly sync: RetryingTask

  constructor(private readonly account: Account) {
    const { socket } = account
    this.sync = new RetryingTask(account, () => this.catchUp())
    socket.listen({
      onOpen: () => {
        socket.send({ kind: 'inbox' })
        this.sync.hurry()
      },
      onEvent: (event) => {
        if (event.kind !== 'message') return
        this.receive(event.friendId, event.message).catch((error) => account.report(error))
      },
    })
  }

  open(friendId: string): Promise<void> {
    return this.account.database.read(async (sql) => {
      if (this.store.getState()[friendId]) return
      const rows = await sql.select().from(messages).where(eq(messages.friendId, friendId))
      const held = rows.map(({ message }) => message).sort((a, b) => a.index - b.index)
      this.store.setState({ [friendId]: held })
    })
  }

  send(friendId: string, words: NewMessage): Promise<void> {
    const { database, outbox } = this.account
    const message = { ...words, friendId, id: this.account.newId() }
    return database.write((transaction) =>
      outbox.add(transaction, laneOf(friendId), sendMessage, message)
    )
  }

  /** For a message that the server has refused. */
  async discard(friendId: string, id: string): Promise<void> {
    const { outbox } = this.account
    const entry = outbox
      .entriesOf(laneOf(friendId))
      .find(({ payload }) => sendMessage.payload.safeParse(payload).data?.id === id)
    if (entry) await outbox.remove(entry)
  }

  async retranslate(friendId: string, id: string): Promise<void> {
    const path = `/contacts/${friendId}/messages/${id}/translation`
    const options = { timeoutMs: ENGINE_TIMEOUT_MS }
    await this.receive(
      friendId,
      await this.account.api.post(path, undefined, messageSchema, options)
    )
  }

  /** Answers, events and pages overlap and overtake each other, so the newest version wins. */
  async accept(
    { sql, afterCommit }: Transaction,
    friendId: string,
    message: Message
  ): Promise<void> {
    const { id, version } = message
    await sql.insert(conversations).values({ friendId, version: 0 }).onConflictDoNothing()
    await sql
      .update(conversations)
      .set({ version })
      .where(and(eq(conversations.friendId, friendId), eq(conversations.version, version - 1)))
    const stored = await sql
      .insert(messages)
      .values({ id, friendId, version, message })
      .onConflictDoUpdate({
        target: messages.id,
        set: { version, message },
        setWhere: lt(messages.version, version),
      })
      .returning({ id: messages.id })
    if (stored.length === 0) return
    afterCommit(() => {
      const held = this.store.getState()[friendId]
      if (held) this.store.setState({ [friendId]: mergeLines(held, [message]) })
    })
  }

  private receive(friendId: string, message: Message): Promise<void> {
    return this.account.database.write((transaction) => this.accept(transaction, friendId, message))
  }

  private async catchUp(): Promise<void> {
    const { contacts, database } = this.account
    const friends = contacts.store.getState()?.filter(({ status }) => status === 'accepted') ?? []
    await this.forgetAllBut(friends)
    const held = await database.read((sql) => sql.select().from(conversations))
    for (const { friendId, version } of friends) {
      const heldVersion = held.find((row) => row.friendId === friendId)?.version ?? 0
      if (heldVersion < version) await this.pull(friendId, heldVersion)
    }
  }

  private forgetAllBut(friends: Contact[]): Promise<void> {
    const isOver = notInArray(
      conversations.friendId,
      friends.map(({ friendId }) => friendId)
    )
    return this.account.database.write(async ({ sql, afterCommit }) => {
      for (const { friendId } of await sql.delete(conversations).where(isOver).returning()) {
        afterCommit(() => this.store.setState({ [friendId]: [] }))
      }
    })
  }

  private async pull(friendId: string, since: number): Promise<void> {
    const { api, database } = this.account
    const page = await api.get(`/contacts/${friendId}/messages`, messagePageSchema, {
      params: { since },
    })
    const version = page.messages.at(-1)?.version ?? since
    await database.write(async (transaction) => {
      for (const message of page.messages) await this.accept(transaction, friendId, message)
      await transaction.sql
        .update(conversations)
        .set({ version })
        .where(and(eq(conversations.friendId, friendId), lt(conversations.version, version)))
    })
    if (page.more) await this.pull(friendId, version)
  }
}
