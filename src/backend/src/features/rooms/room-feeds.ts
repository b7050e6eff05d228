import { Injectable } from '@nestjs/common'
import { Log } from '@/config/log'
import { Refusal } from '@/http/refusal'
import { Bus } from '@/realtime/bus'
import type { Peer } from '@/realtime/peer'
import { MembersRepository } from './members.repository'
import { type FeedSources, ROOM_SUBSCRIPTION, RoomFeed } from './room-feed'
import { RoomsRepository } from './rooms.repository'
import { SeatsService } from './seats.service'
import { UtterancesRepository } from './utterances.repository'

/** One feed for each room that has a listener on this server. */
@Injectable()
export class RoomFeeds {
  private readonly feeds = new Map<string, RoomFeed>()
  private readonly sources: FeedSources

  constructor(
    private readonly seats: SeatsService,
    rooms: RoomsRepository,
    members: MembersRepository,
    utterances: UtterancesRepository,
    bus: Bus,
    log: Log
  ) {
    this.sources = { rooms, members, utterances, bus, log }
  }

  async enter(peer: Peer, token: string, after: number): Promise<void> {
    peer.release(ROOM_SUBSCRIPTION)
    const member = await this.seats.holderOf(token)
    if (!member) throw new Refusal('unauthorized')
    const { roomId } = member
    const feed = this.feeds.get(roomId) ?? new RoomFeed(roomId, this.sources)
    this.feeds.set(roomId, feed)
    const listener = { peer, member }
    const caughtUp = feed.add(listener, after)
    peer.hold(ROOM_SUBSCRIPTION, () => {
      if (feed.remove(listener)) this.feeds.delete(roomId)
    })
    await caughtUp
  }
}
