import { type Contact, type ContactList, contactListSchema } from '@hearleaf/contracts'
import { createStore } from 'zustand/vanilla'
import { storedFact } from '@/db/stored-fact'
import type { Account } from '@/features/account/account'
import { laneOf, markRead } from '../api/operations'

/** Friends, requests and blocked people, as the server last listed them. */
export class Contacts {
  /** Undefined until the server has listed them once. */
  readonly store = createStore<Contact[] | undefined>(() => undefined)

  constructor(private readonly account: Account) {}

  async load(): Promise<void> {
    const kept = storedFact(this.account.database, 'contacts', contactListSchema.shape.contacts)
    this.store.setState(await kept.read(), true)
    this.store.subscribe((contacts) => void kept.write(contacts))
  }

  refresh(signal: AbortSignal): Promise<void> {
    return this.apply(this.account.api.get('/contacts', contactListSchema, { signal }))
  }

  request(username: string): Promise<void> {
    return this.apply(this.account.api.post('/contacts', { username }, contactListSchema))
  }

  answer(friendId: string, action: 'accept' | 'block'): Promise<void> {
    return this.apply(
      this.account.api.post(`/contacts/${friendId}/${action}`, undefined, contactListSchema)
    )
  }

  /** Declines, withdraws, removes or unblocks. */
  remove(friendId: string): Promise<void> {
    return this.apply(
      this.account.api.delete(`/contacts/${friendId}`, undefined, contactListSchema)
    )
  }

  async markRead(friendId: string, index: number): Promise<void> {
    const { database, outbox } = this.account
    const read = (contact: Contact): Contact =>
      contact.friendId === friendId ? { ...contact, unread: 0 } : contact
    this.store.setState((contacts) => contacts?.map(read), true)
    await database.write((transaction) =>
      outbox.add(transaction, laneOf(friendId), markRead, { friendId, index })
    )
  }

  private async apply(answer: Promise<ContactList>): Promise<void> {
    this.store.setState((await answer).contacts, true)
    this.account.messages.sync.request()
  }
}
