import type { Contact, ContactList } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { Database } from '@/database/database'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { UsersService } from '@/features/users/users.service'
import { Refusal } from '@/http/refusal'
import { UserEvents } from '@/realtime/user-events'
import { ConversationsRepository } from './conversations.repository'
import { FriendshipsRepository } from './friendships.repository'
import { MessagesRepository } from './messages.repository'
import type { Conversation, Friendship } from './messaging.table'

const REQUESTS_PER_USER = 100

type Stances = Record<'mine' | 'theirs', Friendship['status'] | undefined>

const partnerOf = (userId: string, { firstId, secondId }: Conversation): string =>
  firstId === userId ? secondId : firstId

const byLatestMessage = (a: Contact, b: Contact): number =>
  (b.lastMessageAt ?? '').localeCompare(a.lastMessageAt ?? '') ||
  a.username.localeCompare(b.username)

@Injectable()
export class ContactsService implements OnModuleInit {
  constructor(
    private readonly friendships: FriendshipsRepository,
    private readonly conversations: ConversationsRepository,
    private readonly messages: MessagesRepository,
    private readonly users: UsersService,
    private readonly attempts: AttemptsService,
    private readonly database: Database,
    private readonly userEvents: UserEvents
  ) {}

  onModuleInit(): void {
    this.users.beforeRemoval(async (userId) => {
      for (const conversation of await this.conversations.of(userId)) {
        await this.userEvents.markStale(partnerOf(userId, conversation), 'contacts')
      }
    })
  }

  async list(userId: string): Promise<ContactList> {
    const statuses = new Map<string, Contact['status']>()
    for (const row of await this.friendships.knownTo(userId)) {
      if (row.userId === userId) statuses.set(row.friendId, row.status)
      else statuses.set(row.userId, 'incoming')
    }
    const conversations = new Map<string, Conversation>()
    for (const row of await this.conversations.of(userId)) {
      conversations.set(partnerOf(userId, row), row)
    }
    const unread = await this.messages.unreadBySender(userId)
    const people = await this.users.getMany([...statuses.keys()])

    const contacts = people.map(({ id, username, nativeLang }): Contact => {
      const contact = { friendId: id, username, status: statuses.get(id)! }
      const conversation = contact.status === 'accepted' && conversations.get(id)
      if (!conversation)
        return { ...contact, lang: null, unread: 0, version: 0, lastMessageAt: null }
      const { version, messageCount, lastMessageAt } = conversation
      return {
        ...contact,
        lang: nativeLang,
        unread: unread.get(id) ?? 0,
        version,
        lastMessageAt: messageCount > 0 ? lastMessageAt.toISOString() : null,
      }
    })
    return { contacts: contacts.sort(byLatestMessage) }
  }

  /** Asking someone who has asked too makes both friends. */
  async request(userId: string, username: string): Promise<ContactList> {
    await this.attempts.count({ [`friend-request:${userId}`]: REQUESTS_PER_USER })
    const friend = await this.users.findBy('username', username)
    if (!friend) throw new Refusal('user_not_found')
    return this.change(userId, friend.id, async ({ mine, theirs }) => {
      if (mine === 'blocked') throw new Refusal('friend_blocked')
      if (theirs === 'blocked') throw new Refusal('user_not_found')
      if (theirs) await this.befriend(userId, friend.id)
      else await this.friendships.set(userId, friend.id, 'pending')
    })
  }

  accept(userId: string, friendId: string): Promise<ContactList> {
    return this.change(userId, friendId, async ({ theirs }) => {
      if (!theirs || theirs === 'blocked') throw new Refusal('not_found')
      await this.befriend(userId, friendId)
    })
  }

  /** Declines, withdraws, removes or unblocks. The other's block stays. */
  remove(userId: string, friendId: string): Promise<ContactList> {
    return this.change(userId, friendId, async ({ theirs }) => {
      await this.friendships.remove(userId, friendId)
      if (theirs !== 'blocked') await this.friendships.remove(friendId, userId)
    })
  }

  block(userId: string, friendId: string): Promise<ContactList> {
    return this.change(userId, friendId, async ({ mine, theirs }) => {
      // The list of blocked people would tell the username behind any id.
      if (!mine && theirs !== 'pending') throw new Refusal('not_found')
      await this.friendships.set(userId, friendId, 'blocked')
      if (theirs !== 'blocked') await this.friendships.remove(friendId, userId)
    })
  }

  async requireFriends(userId: string, friendId: string): Promise<void> {
    const status = await this.friendships.statusOf(userId, friendId)
    if (status !== 'accepted') throw new Refusal('not_friends')
  }

  private async befriend(userId: string, friendId: string): Promise<void> {
    await this.friendships.set(userId, friendId, 'accepted')
    await this.friendships.set(friendId, userId, 'accepted')
  }

  private async change(
    userId: string,
    friendId: string,
    work: (stances: Stances) => Promise<void>
  ): Promise<ContactList> {
    if (userId === friendId) throw new Refusal('friend_is_self')
    await this.users.get(friendId)
    await this.database.transaction(async () => {
      await this.conversations.lock(userId, friendId)
      await work({
        mine: await this.friendships.statusOf(userId, friendId),
        theirs: await this.friendships.statusOf(friendId, userId),
      })
      for (const id of [userId, friendId]) await this.userEvents.markStale(id, 'contacts')
    })
    return this.list(userId)
  }
}
