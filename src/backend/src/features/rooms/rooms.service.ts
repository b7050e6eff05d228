import { type NewRoom, PLANS, type Room, ROOM_CODE_LENGTH, roomSchema } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { Database } from '@/database/database'
import { drawCode } from '@/features/attempts/draw-code'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { UsersService } from '@/features/users/users.service'
import { Refusal } from '@/http/refusal'
import { Jobs } from '@/jobs/jobs'
import { Bus } from '@/realtime/bus'
import { MembersRepository } from './members.repository'
import { ROOM_SIGNAL } from './room-signal'
import { RoomsRepository } from './rooms.repository'
import type { RoomRow } from './rooms.table'

const TIDY_MS = 30_000

export const toRoom = (row: RoomRow, memberCount: number): Room =>
  roomSchema.parse({ ...row, memberCount, createdAt: row.createdAt.toISOString() })

/** A room's life, as its host leads it. */
@Injectable()
export class RoomsService implements OnModuleInit {
  constructor(
    private readonly rooms: RoomsRepository,
    private readonly members: MembersRepository,
    private readonly entitlements: EntitlementsService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly bus: Bus,
    private readonly jobs: Jobs
  ) {}

  onModuleInit(): void {
    this.jobs.every(TIDY_MS, () => this.tidy())
    this.users.beforeRemoval(async (userId) => {
      for (const { roomId } of await this.members.seatsOf(userId)) {
        await this.bus.publish(ROOM_SIGNAL, roomId, { kind: 'changed' })
      }
    })
  }

  async create(hostId: string, request: NewRoom): Promise<Room> {
    const { plan } = await this.entitlements.get(hostId)
    if (!PLANS[plan].hostsRooms) throw new Refusal('plan_required')
    return this.present(await this.database.transaction(() => this.open(hostId, request)))
  }

  async hostedBy(userId: string, { withEnded = false } = {}): Promise<Room[]> {
    const rows = await this.rooms.hostedBy(userId)
    const wanted = rows.filter(({ state }) => withEnded || state !== 'ended')
    return Promise.all(wanted.map((row) => this.present(row)))
  }

  start(hostId: string, id: string): Promise<Room> {
    return this.change(hostId, id, ({ state }) => {
      if (state === 'ended') throw new Refusal('room_ended')
      return { state: 'live' }
    })
  }

  end(hostId: string, id: string): Promise<Room> {
    return this.change(hostId, id, ({ endedAt }) => ({
      state: 'ended',
      endedAt: endedAt ?? new Date(),
    }))
  }

  async tidy(): Promise<void> {
    for (const { hostId, id } of await this.rooms.withAbsentHost()) await this.end(hostId, id)
    await this.rooms.removeLongEnded()
  }

  /** Runs `work` in a transaction that holds the lock of a room that has not ended. */
  whileRunning<Result>(id: string, work: (room: RoomRow) => Promise<Result>): Promise<Result> {
    return this.database.queuedTransaction(id, async () => {
      const room = await this.rooms.lock(id)
      if (!room || room.state === 'ended') throw new Refusal('room_ended')
      return work(room)
    })
  }

  private async open(hostId: string, request: NewRoom): Promise<RoomRow> {
    const earlier = request.id ? await this.rooms.findBy('id', request.id) : undefined
    if (earlier?.hostId === hostId) return earlier
    if (earlier) throw new Refusal('forbidden')
    const room = await this.rooms.add({ ...request, hostId, code: drawCode(ROOM_CODE_LENGTH) })
    if (!room) return this.open(hostId, request)
    await this.members.seat({
      roomId: room.id,
      userId: hostId,
      displayName: (await this.users.get(hostId)).username,
      listenLang: room.sourceLang,
    })
    return room
  }

  private change(
    hostId: string,
    id: string,
    decide: (room: RoomRow) => Partial<RoomRow>
  ): Promise<Room> {
    return this.database.transaction(async () => {
      const room = await this.rooms.lock(id)
      if (room?.hostId !== hostId) throw new Refusal('not_found')
      const changes = decide(room)
      await this.rooms.update(id, changes)
      await this.bus.publish(ROOM_SIGNAL, id, { kind: 'changed' })
      return this.present({ ...room, ...changes })
    })
  }

  private async present(row: RoomRow): Promise<Room> {
    return toRoom(row, await this.members.count(row.id))
  }
}
