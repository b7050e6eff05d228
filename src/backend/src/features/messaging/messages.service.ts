import {
  idSchema,
  type Message,
  type MessageKey,
  type MessagePage,
  type NewMessage,
} from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { Database } from '@/database/database'
import { isWhole, RenderingService, WAITING_MS } from '@/features/interpreter/rendering.service'
import { UsersService } from '@/features/users/users.service'
import { Refusal } from '@/http/refusal'
import { type Job, Jobs } from '@/jobs/jobs'
import { UserEvents } from '@/realtime/user-events'
import { ContactsService } from './contacts.service'
import { ConversationsRepository } from './conversations.repository'
import { InboxService } from './inbox.service'
import { MessagesRepository, type StoredMessage, toMessage } from './messages.repository'
import type { Conversation } from './messaging.table'

const PAGE_LENGTH = 200

const TRANSLATE_MESSAGE: Job<{ id: string }> = {
  name: 'translate-message',
  payload: z.object({ id: idSchema }),
  maxAttempts: 10,
}

@Injectable()
export class MessagesService implements OnModuleInit {
  constructor(
    private readonly messages: MessagesRepository,
    private readonly conversations: ConversationsRepository,
    private readonly contacts: ContactsService,
    private readonly inbox: InboxService,
    private readonly renderings: RenderingService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly userEvents: UserEvents
  ) {}

  onModuleInit(): void {
    this.jobs.handle(TRANSLATE_MESSAGE, ({ id }, { signal }) => this.translate(id, signal))
  }

  /** A message that is sent again is answered as it stands. Its translation follows. */
  send(userId: string, { friendId, id }: MessageKey, words: NewMessage): Promise<Message> {
    return this.amongFriends(userId, friendId, async (conversation) => {
      const { nativeLang: targetLang } = await this.users.get(friendId)
      const isDue = words.lang !== targetLang
      const isNew = await this.messages.add({
        ...words,
        id,
        conversationId: conversation.id,
        senderId: userId,
        recipientId: friendId,
        index: conversation.messageCount,
        version: conversation.version,
        targetLang,
        isDue,
      })
      const stored = await this.get(conversation, id)
      if (!isNew) return toMessage(stored)
      const tally = { messageCount: stored.index + 1, lastMessageAt: stored.createdAt }
      await this.conversations.update(conversation.id, tally)
      if (isDue) await this.jobs.add(TRANSLATE_MESSAGE, { id }, { key: id })
      return this.publish(conversation, stored)
    })
  }

  changesSince(userId: string, friendId: string, version: number): Promise<MessagePage> {
    return this.amongFriends(userId, friendId, async ({ id }) => {
      const changed = await this.messages.changedSince(id, version, PAGE_LENGTH)
      return { messages: changed.map(toMessage), more: changed.length === PAGE_LENGTH }
    })
  }

  /** Tries again, into the language that the recipient has by now. */
  async retranslate(userId: string, { friendId, id }: MessageKey): Promise<Message> {
    const conversation = await this.amongFriends(userId, friendId, async (locked) => {
      const stored = await this.get(locked, id)
      const { nativeLang: targetLang } = await this.users.get(stored.recipientId)
      if (targetLang !== stored.targetLang) {
        await this.messages.update(id, { targetLang })
        // In case this server dies before it has translated.
        await this.jobs.add(TRANSLATE_MESSAGE, { id }, { key: id, delayMs: 60_000 })
        await this.publish(locked, stored)
      }
      return locked
    })
    await this.translate(id)
    return toMessage(await this.get(conversation, id))
  }

  async markRead(userId: string, friendId: string, index: number): Promise<void> {
    await this.messages.markRead(userId, friendId, index)
    await this.userEvents.markStale(userId, 'contacts')
  }

  /** All that the user has sent and received, with former friends too. */
  async allOf(userId: string): Promise<Message[]> {
    const byConversation: StoredMessage[][] = []
    for (const { id, messageCount } of await this.conversations.of(userId)) {
      byConversation.push(await this.messages.changedSince(id, 0, messageCount))
    }
    return byConversation
      .flatMap((stored) => stored.sort((a, b) => a.index - b.index))
      .map(toMessage)
  }

  private async translate(id: string, signal?: AbortSignal): Promise<void> {
    const message = await this.messages.find(id)
    if (!message || !this.renderings.isWanted(message, message)) return
    if (this.renderings.mustWait(message)) {
      return this.jobs.add(TRANSLATE_MESSAGE, { id }, { key: id, delayMs: WAITING_MS })
    }
    const { senderId, recipientId, isDue } = message
    const made = await this.renderings.make(message, { userId: senderId, isFree: !isDue, signal })
    await this.database.transaction(async () => {
      const conversation = await this.conversations.lock(senderId, recipientId)
      const stored = await this.get(conversation, id)
      if (stored.targetLang !== message.targetLang) return
      const rendering = await this.renderings.settle(stored.isDue ? senderId : null, stored, made)
      await this.messages.setRendering(stored, rendering)
      if (isWhole(rendering)) await this.messages.update(id, { isDue: false })
      await this.publish(conversation, stored)
    })
  }

  /** Gives the message the locked conversation's next version, and tells both friends. */
  private async publish(conversation: Conversation, stored: StoredMessage): Promise<Message> {
    const version = conversation.version + 1
    await this.conversations.update(conversation.id, { version })
    await this.messages.update(stored.id, { version })
    await this.inbox.announce(stored)
    return toMessage({ ...stored, version })
  }

  private async get(conversation: Conversation, id: string): Promise<StoredMessage> {
    const stored = await this.messages.find(id)
    if (stored?.conversationId !== conversation.id) throw new Refusal('not_found')
    return stored
  }

  private async amongFriends<Result>(
    userId: string,
    friendId: string,
    work: (conversation: Conversation) => Promise<Result>
  ): Promise<Result> {
    await this.contacts.requireFriends(userId, friendId)
    return this.database.queuedTransaction(userId + friendId, async () => {
      const conversation = await this.conversations.lock(userId, friendId)
      // A block may have come in while this waited for the lock.
      await this.contacts.requireFriends(userId, friendId)
      return work(conversation)
    })
  }
}
