import { type MessageKey, messageKeySchema } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import pLimit from 'p-limit'
import { Bus, type Topic } from '@/realtime/bus'
import type { Peer } from '@/realtime/peer'
import { UserEvents } from '@/realtime/user-events'
import { MessagesRepository, type StoredMessage, toMessage } from './messages.repository'

const MESSAGE_CHANGED: Topic<MessageKey> = { name: 'message', payload: messageKeySchema }

/** Brings new and changed messages to both friends' sockets, on whichever server. */
@Injectable()
export class InboxService {
  constructor(
    private readonly messages: MessagesRepository,
    private readonly bus: Bus,
    private readonly userEvents: UserEvents
  ) {}

  async announce({ id, senderId, recipientId }: StoredMessage): Promise<void> {
    await this.tell(senderId, { id, friendId: recipientId })
    await this.tell(recipientId, { id, friendId: senderId })
  }

  attach(peer: Peer): void {
    const inOrder = pLimit(1)
    const unsubscribe = this.bus.subscribe(MESSAGE_CHANGED, peer.userId, {
      onEvent: (key) => inOrder(() => this.deliver(peer, key)),
      onMissed: () => peer.close('failed'),
    })
    peer.hold('inbox', unsubscribe)
  }

  private async tell(userId: string, key: MessageKey): Promise<void> {
    await this.bus.publish(MESSAGE_CHANGED, userId, key)
    await this.userEvents.markStale(userId, 'contacts')
  }

  private async deliver(peer: Peer, { id, friendId }: MessageKey): Promise<void> {
    const stored = await this.messages.find(id)
    if (stored) peer.send({ kind: 'message', friendId, message: toMessage(stored) })
  }
}
