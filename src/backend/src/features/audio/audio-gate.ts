import { LIMITS } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { lacksConsent, type NoteRecord } from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { Refusal } from '@/http/refusal'

/** What chunks, live frames and imports all have to pass. A phone keeps the audio that is refused. */
@Injectable()
export class AudioGate {
  constructor(
    private readonly records: NoteRecords,
    private readonly entitlements: EntitlementsService
  ) {}

  requireConsent(record: NoteRecord): void {
    if (lacksConsent(record)) throw new Refusal('consent_required')
  }

  async requireOpen(record: NoteRecord): Promise<void> {
    const { userId } = record
    this.requireConsent(record)
    if ((await this.records.audioBytesOf(userId)) < LIMITS.freeAudioBytes) return
    if ((await this.entitlements.get(userId)).plan === 'free') throw new Refusal('storage_full')
  }
}
