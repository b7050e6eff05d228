import { idSchema, type Lang, langSchema } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { Database } from '@/database/database'
import { RenderingService, WAITING_MS } from '@/features/interpreter/rendering.service'
import { Refusal } from '@/http/refusal'
import { type Job, Jobs } from '@/jobs/jobs'
import { Bus } from '@/realtime/bus'
import { MembersRepository } from './members.repository'
import { ROOM_SIGNAL } from './room-signal'
import { RoomsRepository } from './rooms.repository'
import type { Member, RoomRow } from './rooms.table'
import { UtterancesRepository } from './utterances.repository'

const payloadSchema = z.object({ roomId: idSchema, hostId: idSchema, lang: langSchema })
type Payload = z.infer<typeof payloadSchema>

const TRANSLATE_ROOM: Job<Payload> = {
  name: 'translate-room',
  payload: payloadSchema,
  maxAttempts: 10,
}

/** One job at a time serves each language of a room, so nothing is translated twice. It is free. */
@Injectable()
export class RoomTranslator implements OnModuleInit {
  constructor(
    private readonly utterances: UtterancesRepository,
    private readonly members: MembersRepository,
    private readonly rooms: RoomsRepository,
    private readonly renderings: RenderingService,
    private readonly database: Database,
    private readonly bus: Bus,
    private readonly jobs: Jobs
  ) {}

  onModuleInit(): void {
    this.jobs.handle(TRANSLATE_ROOM, (payload, { signal }) => this.catchUp(payload, signal))
  }

  async requestAll(room: RoomRow, spokenLang: Lang): Promise<void> {
    for (const lang of await this.members.languagesOf(room.id)) {
      if (lang !== spokenLang) await this.request(room, lang)
    }
  }

  request(
    { id: roomId, hostId }: Pick<RoomRow, 'id' | 'hostId'>,
    lang: Lang,
    delayMs = 0
  ): Promise<void> {
    return this.jobs.add(
      TRANSLATE_ROOM,
      { roomId, hostId, lang },
      { key: `${roomId}:${lang}`, delayMs }
    )
  }

  /** The result goes to everyone who listens in the member's language. */
  retry({ roomId, listenLang: lang }: Member, id: string): Promise<void> {
    return this.database.queuedTransaction(roomId, async () => {
      const room = await this.rooms.lock(roomId)
      const [found] = await this.utterances.withRenderings(roomId, [id])
      if (!room || !found) throw new Refusal('not_found')
      const { row: utterance, renderings } = found
      const stored = renderings.get(lang)
      if (stored && this.renderings.isWanted({ ...utterance, targetLang: lang }, stored)) {
        await this.utterances.removeRendering(utterance, lang)
        await this.request(room, lang)
      }
      await this.bus.publish(ROOM_SIGNAL, roomId, { kind: 'utterance', id, lang })
    })
  }

  private async catchUp({ roomId, hostId, lang }: Payload, signal: AbortSignal): Promise<void> {
    for (;;) {
      const utterance = await this.utterances.nextUntranslated(roomId, lang)
      if (!utterance) return
      signal.throwIfAborted()
      const source = { ...utterance, targetLang: lang }
      if (this.renderings.mustWait(source)) {
        return this.request({ id: roomId, hostId }, lang, WAITING_MS)
      }
      const urgency = utterance.isFresh ? 'turn' : 'liveTranslation'
      const rendering = await this.renderings.make(source, {
        userId: hostId,
        isFree: true,
        urgency,
        signal,
      })
      await this.database.transaction(async () => {
        await this.utterances.addRendering(utterance, lang, rendering)
        await this.bus.publish(ROOM_SIGNAL, roomId, { kind: 'utterance', id: utterance.id, lang })
      })
    }
  }
}
