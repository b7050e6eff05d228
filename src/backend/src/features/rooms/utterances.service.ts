import { NO_RENDERING, type Utterance, type UtteranceReceipt } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { type Hearing, HearingService, type Tab } from '@/features/interpreter/hearing.service'
import { Refusal } from '@/http/refusal'
import { Bus } from '@/realtime/bus'
import { MembersRepository } from './members.repository'
import { ROOM_SIGNAL } from './room-signal'
import { RoomTranslator } from './room-translator'
import { RoomsRepository } from './rooms.repository'
import { RoomsService } from './rooms.service'
import type { Member, RoomRow } from './rooms.table'
import { toUtterance, UtterancesRepository } from './utterances.repository'

/** An open microphone sends 450 clips in the 15 minutes that this counts. */
const SENDS_PER_MEMBER = 1500

const tabOf = ({ hostId, speechMs }: RoomRow): Tab => ({ payerId: hostId, speechMs })

/** The minutes are the host's, whoever speaks. */
function blameHost(error: unknown): never {
  const isOutOfMinutes = error instanceof Refusal && error.code === 'out_of_minutes'
  throw isOutOfMinutes ? new Refusal('room_out_of_minutes') : error
}

/** What members say. An id that is sent again gets its first answer. */
@Injectable()
export class UtterancesService {
  constructor(
    private readonly utterances: UtterancesRepository,
    private readonly members: MembersRepository,
    private readonly rows: RoomsRepository,
    private readonly rooms: RoomsService,
    private readonly translator: RoomTranslator,
    private readonly hearing: HearingService,
    private readonly attempts: AttemptsService,
    private readonly bus: Bus
  ) {}

  addTyped(member: Member, id: string, text: string): Promise<UtteranceReceipt> {
    return this.add(member, id, async () => ({ text, speechMs: 0, takenMs: 0 }))
  }

  addSpoken(
    member: Member,
    id: string,
    audio: Int16Array,
    continues: boolean
  ): Promise<UtteranceReceipt> {
    const hear = (room: RoomRow): Promise<Hearing> =>
      this.hearing.hear(tabOf(room), audio, member.listenLang, continues)
    return this.add(member, id, hear).catch(blameHost)
  }

  async saidBy(userId: string): Promise<Utterance[]> {
    const rows = await this.utterances.saidBy(userId)
    return rows.map((row) =>
      toUtterance({ ...row, ...NO_RENDERING }, { id: row.memberId, listenLang: row.lang })
    )
  }

  private async add(
    member: Member,
    id: string,
    wordsOf: (room: RoomRow) => Promise<Hearing>
  ): Promise<UtteranceReceipt> {
    const earlier = await this.receiptOf(member, id)
    if (earlier) return earlier
    await this.attempts.count({ [`room-send:${member.id}`]: SENDS_PER_MEMBER })
    const words = await wordsOf(await this.requireFloor(member))
    if (!words.text) return { index: null, takenMs: words.takenMs }
    return this.rooms.whileRunning(
      member.roomId,
      async (room) => (await this.receiptOf(member, id)) ?? this.store(room, member, id, words)
    )
  }

  private requireFloor(member: Member): Promise<RoomRow> {
    return this.rooms.whileRunning(member.roomId, async (room) => {
      if (room.kind === 'broadcast' && member.userId !== room.hostId) {
        throw new Refusal('forbidden', 'Only the host talks in a Broadcast.')
      }
      if (room.state === 'open') throw new Refusal('room_not_started')
      await this.members.markSeen([member.id])
      return room
    })
  }

  private async receiptOf({ roomId }: Member, id: string): Promise<UtteranceReceipt | undefined> {
    const stored = await this.utterances.findById(roomId, id)
    return stored && { index: stored.index, takenMs: stored.takenMs }
  }

  private async store(
    room: RoomRow,
    member: Member,
    id: string,
    words: Hearing
  ): Promise<UtteranceReceipt> {
    const { text, takenMs } = words
    const index = room.utteranceCount
    const speechMs = await this.hearing.charge(tabOf(room), words.speechMs)
    await this.rows.update(room.id, { speechMs, utteranceCount: index + 1 })
    await this.utterances.add({
      roomId: room.id,
      index,
      id,
      memberId: member.id,
      userId: member.userId,
      speakerName: member.displayName,
      lang: member.listenLang,
      text,
      takenMs,
    })
    await this.bus.publish(ROOM_SIGNAL, room.id, { kind: 'utterance', id })
    await this.translator.requestAll(room, member.listenLang)
    return { index, takenMs }
  }
}
