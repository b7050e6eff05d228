import { type Admission, type JoinRoom, LIMITS, type RoomKind } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Signer } from '@/config/signer'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { Refusal } from '@/http/refusal'
import { Bus } from '@/realtime/bus'
import { MembersRepository } from './members.repository'
import { ROOM_SIGNAL } from './room-signal'
import { RoomTranslator } from './room-translator'
import { RoomsRepository } from './rooms.repository'
import { RoomsService, toRoom } from './rooms.service'
import type { Member, RoomRow } from './rooms.table'

export type { Member }

/** A whole tour group shares one address, and mistypes. */
const WRONG_CODES_PER_ADDRESS = 600

/** With the host's. */
const SEATS: Record<RoomKind, number> = {
  broadcast: LIMITS.broadcastListeners + 1,
  party: LIMITS.partySpeakers,
}

/** `token` is the request's bearer: a session's, that of an earlier seat, or none. */
type Visitor = { userId: string | null; token?: string; address: string }

type Claim = JoinRoom & { userId: string | null; memberId?: string }

function isSeatOf({ userId, guestId, memberId }: Claim, member: Member): boolean {
  if (userId) return member.userId === userId
  return member.id === memberId || member.guestId === guestId
}

/** Who is in a room, and the tokens that prove it. */
@Injectable()
export class SeatsService {
  constructor(
    private readonly members: MembersRepository,
    private readonly rows: RoomsRepository,
    private readonly rooms: RoomsService,
    private readonly translator: RoomTranslator,
    private readonly attempts: AttemptsService,
    private readonly bus: Bus,
    private readonly signer: Signer
  ) {}

  async join(request: JoinRoom, { userId, token, address }: Visitor): Promise<Admission> {
    const limits = { [`room-code:${address}`]: WRONG_CODES_PER_ADDRESS }
    const { id } = await this.attempts.limitFailures(limits, () => this.lookUp(request.code))
    const claim = { ...request, userId, memberId: (await this.holderOf(token))?.id }
    return this.rooms.whileRunning(id, (room) => this.admit(room, claim))
  }

  /** The host keeps their seat until the room ends. */
  async leave({ id, roomId, userId }: Member): Promise<void> {
    const room = await this.rows.findBy('id', roomId)
    if (room?.hostId === userId) return
    await this.members.remove(id)
    await this.bus.publish(ROOM_SIGNAL, roomId, { kind: 'changed' })
  }

  async holderOf(token: string | undefined): Promise<Member | undefined> {
    const id = token && (await this.signer.idIn('room', token))
    return id ? this.members.find(id) : undefined
  }

  private async lookUp(code: string): Promise<RoomRow> {
    const room = await this.rows.findBy('code', code)
    if (!room) throw new Refusal('room_not_found')
    return room
  }

  private async admit(room: RoomRow, claim: Claim): Promise<Admission> {
    const { userId, displayName, listenLang } = claim
    const seated = await this.members.of(room.id)
    const earlier = seated.find((member) => isSeatOf(claim, member))
    if (!earlier && seated.length >= SEATS[room.kind]) await this.freeSeat(room)
    const member = await this.members.seat({
      id: earlier?.id,
      roomId: room.id,
      userId,
      guestId: userId ? null : claim.guestId,
      displayName,
      listenLang,
    })
    const isNewLanguage = seated.every((other) => other.listenLang !== listenLang)
    if (isNewLanguage) await this.translator.request(room, listenLang)
    await this.bus.publish(ROOM_SIGNAL, room.id, { kind: 'changed' })
    return {
      room: toRoom(room, await this.members.count(room.id)),
      token: await this.signer.tokenFor('room', member.id),
      listenLang,
      isHost: member.userId === room.hostId,
    }
  }

  /** Someone who went away without leaving keeps their seat until it is needed. */
  private async freeSeat(room: RoomRow): Promise<void> {
    const absent = await this.members.longestAbsentFrom(room)
    if (!absent) throw new Refusal(`${room.kind}_full`)
    await this.members.remove(absent.id)
  }
}
