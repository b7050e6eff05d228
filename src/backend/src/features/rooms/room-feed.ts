import { type Lang, NO_RENDERING, type Room } from '@hearleaf/contracts'
import pLimit from 'p-limit'
import type { Log } from '@/config/log'
import { Refusal } from '@/http/refusal'
import type { Bus } from '@/realtime/bus'
import type { Peer } from '@/realtime/peer'
import type { MembersRepository } from './members.repository'
import { ROOM_SIGNAL, type RoomSignal } from './room-signal'
import type { RoomsRepository } from './rooms.repository'
import { toRoom } from './rooms.service'
import type { Member } from './rooms.table'
import { toUtterance, type UtterancesRepository } from './utterances.repository'

const HEARTBEAT_MS = 5000

/** A socket follows one room at a time. */
export const ROOM_SUBSCRIPTION = 'room'

export type Listener = { peer: Peer; member: Member; knownRoom?: Room }

export type FeedSources = {
  rooms: RoomsRepository
  members: MembersRepository
  utterances: UtterancesRepository
  bus: Bus
  log: Log
}

/** Keeps this server's listeners of one room up to date, reading each change once for all of them. */
export class RoomFeed {
  private readonly listeners = new Set<Listener>()
  private readonly inOrder = pLimit(1)
  private readonly timer: NodeJS.Timeout
  private readonly unsubscribe: () => void
  private readonly news: RoomSignal[] = []

  constructor(
    private readonly roomId: string,
    private readonly sources: FeedSources
  ) {
    this.timer = setInterval(() => this.enqueue(() => this.beat()), HEARTBEAT_MS)
    this.unsubscribe = sources.bus.subscribe(ROOM_SIGNAL, roomId, {
      onEvent: (signal) => this.onSignal(signal),
      onMissed: () => this.dropEveryone(),
    })
  }

  /** Resolves once the listener has all that came after this index. */
  add(listener: Listener, after: number): Promise<void> {
    this.listeners.add(listener)
    return this.enqueue(() => this.catchUp(listener, after))
  }

  /** Gives whether the feed has closed, as it does with its last listener. */
  remove(listener: Listener): boolean {
    this.listeners.delete(listener)
    if (this.listeners.size > 0) return false
    clearInterval(this.timer)
    this.unsubscribe()
    return true
  }

  /** The others wait for their turn to catch up, and would get new lines before old ones. */
  private get caughtUp(): Listener[] {
    return [...this.listeners].filter(({ knownRoom }) => knownRoom)
  }

  /** Signals that come while the feed is busy are handled together, so a burst builds no queue. */
  private onSignal(signal: RoomSignal): void {
    this.news.push(signal)
    if (this.news.length > 1) return
    void this.enqueue(async () => {
      const news = this.news.splice(0)
      if (news.some(({ kind }) => kind === 'changed')) await this.review(this.caughtUp)
      await this.deliver(news.filter((signal) => signal.kind === 'utterance'))
    })
  }

  private async enqueue(work: () => Promise<void>): Promise<void> {
    try {
      await this.inOrder(() => (this.listeners.size > 0 ? work() : undefined))
    } catch (err) {
      this.sources.log.warn({ err }, 'The listeners of a room must reconnect')
      this.dropEveryone()
    }
  }

  /** They come back by themselves, and ask for what they missed. */
  private dropEveryone(): void {
    for (const { peer } of this.listeners) peer.close('failed')
  }

  private async catchUp(listener: Listener, index: number): Promise<void> {
    const { peer, member } = listener
    const { members, utterances } = this.sources
    await members.markSeen([member.id])
    for (const missed of await utterances.after(
      { roomId: this.roomId, index },
      member.listenLang
    )) {
      peer.send({ kind: 'utterance', utterance: toUtterance(missed, member) })
    }
    await this.review([listener])
  }

  private async deliver(news: { id: string; lang?: Lang }[]): Promise<void> {
    if (news.length === 0) return
    const ids = news.map(({ id }) => id)
    for (const { row, renderings } of await this.sources.utterances.withRenderings(
      this.roomId,
      ids
    )) {
      const languages = new Set(news.filter(({ id }) => id === row.id).map(({ lang }) => lang))
      const isNewToAll = languages.has(undefined)
      for (const { peer, member } of this.caughtUp) {
        if (!isNewToAll && !languages.has(member.listenLang)) continue
        const rendering = renderings.get(member.listenLang) ?? NO_RENDERING
        peer.send({ kind: 'utterance', utterance: toUtterance({ ...row, ...rendering }, member) })
      }
    }
  }

  private beat(): Promise<void> {
    return this.sources.members.markSeen(this.caughtUp.map(({ member }) => member.id))
  }

  /** A seat that was given up, or taken over in another language, ends its listening. */
  private async review(listeners: Listener[]): Promise<void> {
    const row = await this.sources.rooms.findBy('id', this.roomId)
    const seated = await this.sources.members.of(this.roomId)
    const languages = new Map(seated.map(({ id, listenLang }) => [id, listenLang]))
    const room = row && toRoom(row, seated.length)
    for (const listener of listeners.filter((one) => this.listeners.has(one))) {
      const { peer, member, knownRoom } = listener
      if (!room || languages.get(member.id) !== member.listenLang) {
        const { body } = new Refusal(room ? 'unauthorized' : 'room_ended')
        peer.send({ kind: 'refused', request: 'enter', ...body })
        peer.release(ROOM_SUBSCRIPTION)
      } else if (room.state !== knownRoom?.state || room.memberCount !== knownRoom.memberCount) {
        listener.knownRoom = room
        peer.send({ kind: 'room', room })
      }
    }
  }
}
