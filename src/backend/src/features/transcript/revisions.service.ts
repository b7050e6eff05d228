import {
  type ClearRequest,
  LIMITS,
  type Note,
  startedMinutes,
  type TranscribeCost,
  type TranscribeRequest,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { NoteHooks } from '@/features/notes/note-hooks'
import { audioMsOf, type NoteKey, type NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { minutesToReach } from './charges'
import { GapsRepository } from './gaps.repository'
import { SegmentsRepository } from './segments.repository'

const REMEMBERED_REQUESTS = 20

const costOf = (record: NoteRecord): TranscribeCost => ({
  again: startedMinutes(audioMsOf(record)),
  rest: minutesToReach(record, audioMsOf(record)),
})

/** The taps that move a note's cursor: Clear, "Transcribe again" and "Transcribe the rest". */
@Injectable()
export class RevisionsService {
  constructor(
    private readonly segments: SegmentsRepository,
    private readonly gaps: GapsRepository,
    private readonly records: NoteRecords,
    private readonly hooks: NoteHooks,
    private readonly entitlements: EntitlementsService
  ) {}

  async cost({ userId, id }: NoteKey): Promise<TranscribeCost> {
    return costOf(await this.records.owned(userId, id))
  }

  /** A Clear can arrive late, so the text of what was said after it stays. */
  clear(note: NoteKey, request: ClearRequest): Promise<Note> {
    return this.once(note, request.id, async (record) => {
      const atMs = request.atMs ?? audioMsOf(record)
      const hasText = await this.segments.removeBefore(note.id, atMs)
      await this.gaps.passUpTo(note.id, atMs - 1)
      await this.revise(record, {
        rawCleared: true,
        transcribedMs: Math.max(record.transcribedMs, atMs),
        lastIndex: hasText ? record.lastIndex : -1,
        ...(request.atMs === undefined && {
          chunksCleared: record.chunkCount ?? record.chunksSeen,
        }),
      })
    })
  }

  transcribe(note: NoteKey, request: TranscribeRequest): Promise<Note> {
    return this.once(note, request.id, (record) =>
      request.scope === 'again' ? this.rewind(record, request) : this.carryOn(record)
    )
  }

  private async carryOn(record: NoteRecord): Promise<void> {
    await this.entitlements.require(
      record.userId,
      'listenMinutes',
      Math.min(1, costOf(record).rest)
    )
    await this.records.saveAndWake(record, { heldBy: null })
  }

  /** The old text goes at once, so there must be minutes enough for all of the new. */
  private async rewind(
    record: NoteRecord,
    { sourceLang = record.sourceLang }: TranscribeRequest
  ): Promise<void> {
    await this.entitlements.require(record.userId, 'listenMinutes', costOf(record).again)
    await this.segments.removeBefore(record.id, LIMITS.noteMs + 1)
    await this.gaps.rewind(record.id)
    const note = await this.revise(record, {
      sourceLang,
      rawCleared: false,
      chunksCleared: 0,
      transcribedMs: 0,
      chargedMs: 0,
      heldBy: null,
      lastIndex: -1,
    })
    if (sourceLang !== record.sourceLang)
      await this.hooks.run('settings', note, this.records.present(record))
  }

  private async revise(record: NoteRecord, changes: Partial<NoteRecord>): Promise<Note> {
    const saved = await this.records.saveAndWake(record, {
      ...changes,
      revision: record.revision + 1,
      translationQuality: changes.lastIndex === -1 ? null : record.translationQuality,
    })
    const note = this.records.present(saved)
    await this.hooks.run('reset', note)
    return note
  }

  private once(
    { userId, id }: NoteKey,
    requestId: string | undefined,
    work: (record: NoteRecord) => Promise<void>
  ): Promise<Note> {
    return this.records.changeOwned(userId, id, async (record) => {
      if (requestId && record.requestIds.includes(requestId)) return this.records.present(record)
      await work(record)
      const requestIds = record.requestIds.concat(requestId ?? []).slice(-REMEMBERED_REQUESTS)
      return this.records.present(await this.records.save(record, { requestIds }))
    })
  }
}
