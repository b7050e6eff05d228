import { LIMITS, type ResumePoint, SHARE_CODE_LENGTH, type ShareSession } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import * as z from 'zod'
import { Settings } from '@/config/settings'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { drawCode } from '@/features/attempts/draw-code'
import { LiveService } from '@/features/live/live.service'
import { Reader } from '@/features/live/reader'
import { type Seat, WatchersService } from '@/features/live/watchers.service'
import type { NoteKey, NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { Refusal } from '@/http/refusal'
import { Bus, type Topic } from '@/realtime/bus'
import type { Peer } from '@/realtime/peer'
import { drawToken, servesOpenPages, takesVisitors } from './share-rules'
import { SharesRepository } from './shares.repository'
import type { Share } from './shares.table'

const SHARE_ENDED: Topic<null> = { name: 'share-ended', payload: z.null() }

/** A full hall shares one address, and mistypes. */
const WRONG_CODES_PER_ADDRESS = 600

export type Visit = ResumePoint & { token: string; pass?: string }

@Injectable()
export class SharingService {
  constructor(
    private readonly shares: SharesRepository,
    private readonly records: NoteRecords,
    private readonly live: LiveService,
    private readonly watchers: WatchersService,
    private readonly attempts: AttemptsService,
    private readonly bus: Bus,
    private readonly settings: Settings
  ) {}

  /** Gives the note's open share, or starts one. */
  start({ userId, id }: NoteKey): Promise<ShareSession> {
    return this.records.changeOwned(userId, id, async (record) => {
      if (record.state === 'stopped') throw new Refusal('note_stopped')
      const share = await this.shares.findBy('noteId', id)
      if (share && takesVisitors(share, record, Date.now())) return this.present(share, record)
      await this.remove(id)
      return this.present(await this.create(id), record)
    })
  }

  async get({ userId, id }: NoteKey): Promise<ShareSession> {
    const record = await this.records.owned(userId, id)
    const share = await this.shares.findBy('noteId', id)
    if (!share) throw new Refusal('share_not_found')
    return this.present(share, record)
  }

  stop({ userId, id }: NoteKey): Promise<void> {
    return this.records.changeOwned(userId, id, () => this.remove(id))
  }

  tokenFor(code: string, address: string): Promise<string> {
    return this.attempts.limitFailures(
      { [`share-code:${address}`]: WRONG_CODES_PER_ADDRESS },
      async () => {
        const share = await this.findOrRefuse('code', code)
        const record = await this.records.find(share.noteId)
        if (!record || !takesVisitors(share, record, Date.now()))
          throw new Refusal('share_not_found')
        return share.token
      }
    )
  }

  async admit(peer: Peer, visit: Visit): Promise<void> {
    const share = await this.findOrRefuse('token', visit.token)
    let isShared = true
    const reader = new Reader(
      peer,
      visit,
      (record) => isShared && servesOpenPages(share, record, Date.now())
    )
    const onEvent = (): void => {
      isShared = false
      reader.dismiss(share.noteId, 'unshared')
    }
    // Subscribed before the seat is taken, so that "Stop sharing" cannot fall in between.
    peer.hold(
      `share:${share.id}`,
      this.bus.subscribe(SHARE_ENDED, share.id, { onEvent, onMissed: () => peer.close('failed') })
    )
    const seat = await this.reserveSeat(share, visit)
    if (!seat) throw new Refusal('share_not_found')
    peer.send({ kind: 'admitted', pass: share.pass })
    await this.live.attach(reader, seat)
  }

  private reserveSeat({ noteId }: Share, { token, pass }: Visit): Promise<Seat | undefined> {
    return this.records.change(noteId, async (record) => {
      const share = await this.findOrRefuse('token', token)
      const isOpen = pass === share.pass ? servesOpenPages : takesVisitors
      return isOpen(share, record, Date.now()) ? this.watchers.reserve(noteId, share.id) : undefined
    })
  }

  private async findOrRefuse(field: 'token' | 'code', value: string): Promise<Share> {
    const share = /^\w+$/.test(value) && (await this.shares.findBy(field, value))
    if (!share) throw new Refusal('share_not_found')
    return share
  }

  private async create(noteId: string): Promise<Share> {
    const expiresAt = new Date(Date.now() + LIMITS.shareMs)
    const share = await this.shares.insert({
      noteId,
      token: drawToken(),
      code: drawCode(SHARE_CODE_LENGTH),
      expiresAt,
    })
    return share ?? this.create(noteId)
  }

  private async remove(noteId: string): Promise<void> {
    const share = await this.shares.removeOf(noteId)
    if (share) await this.bus.publish(SHARE_ENDED, share.id, null)
  }

  private async present(share: Share, record: NoteRecord): Promise<ShareSession> {
    const { id, noteId, token, code, expiresAt } = share
    return {
      id,
      noteId,
      token,
      code,
      url: `${this.settings.publicUrl}/#${token}`,
      active: takesVisitors(share, record, Date.now()),
      viewerCount: await this.watchers.viewerCount(noteId),
      expiresAt: expiresAt.toISOString(),
    }
  }
}
