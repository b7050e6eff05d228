import type { Note } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Settings } from '@/config/settings'
import { Database } from '@/database/database'
import { Refusal } from '@/http/refusal'
import { UserEvents } from '@/realtime/user-events'
import { NoteHooks } from './note-hooks'
import { type NoteRecord, toNote, transcriptionOf } from './note-record'
import { NoteSignals } from './note-signals'
import { NotesRepository } from './notes.repository'

/**
 * The one way to change a note. A transaction takes the lock of the note's owner before any other
 * lock. That rules out deadlocks, and makes one account's changes commit in the order of their numbers.
 */
@Injectable()
export class NoteRecords {
  constructor(
    private readonly notes: NotesRepository,
    private readonly database: Database,
    private readonly signals: NoteSignals,
    private readonly hooks: NoteHooks,
    private readonly userEvents: UserEvents,
    private readonly settings: Settings
  ) {}

  present(record: NoteRecord): Note {
    return toNote(record, this.settings.publicUrl)
  }

  find(id: string): Promise<NoteRecord | undefined> {
    return this.notes.find(id)
  }

  audioBytesOf(userId: string): Promise<number> {
    return this.notes.audioBytesOf(userId)
  }

  /** Another user's note looks as if it did not exist. */
  async owned(userId: string, id: string): Promise<NoteRecord> {
    const record = await this.notes.find(id)
    if (record?.userId !== userId) throw new Refusal('not_found')
    return record
  }

  withOwnerLock<T>(userId: string, work: () => Promise<T>): Promise<T> {
    return this.database.queuedTransaction(userId, async () => {
      await this.notes.lockOwner(userId)
      return work()
    })
  }

  /** For a user's request. */
  changeOwned<T>(userId: string, id: string, work: (record: NoteRecord) => Promise<T>): Promise<T> {
    return this.withOwnerLock(userId, async () => work(await this.owned(userId, id)))
  }

  /** For a job. Gives undefined where the note is gone. */
  change<T>(id: string, work: (record: NoteRecord) => Promise<T>): Promise<T | undefined> {
    return this.database.queuedTransaction(id, async () => {
      await this.notes.lockOwnerOf(id)
      const record = await this.notes.find(id)
      return record && work(record)
    })
  }

  async save({ id }: NoteRecord, changes: Partial<NoteRecord>): Promise<NoteRecord> {
    const saved = await this.notes.update(id, changes, true)
    await this.announce(saved)
    return saved
  }

  /** Saves a change that the transcription must look at. */
  async saveAndWake(record: NoteRecord, changes: Partial<NoteRecord>): Promise<NoteRecord> {
    return this.wake(await this.save(record, changes))
  }

  /** Live audio comes four times a second, which is no reason for phones to sync. */
  async saveHeard({ id }: NoteRecord, samplesHeard: number, audioDueAt: Date): Promise<NoteRecord> {
    await this.signals.publish(id, { kind: 'heard' })
    return this.wake(await this.notes.update(id, { samplesHeard, audioDueAt }, false))
  }

  async announce({ id, userId }: NoteRecord): Promise<void> {
    await this.signals.publish(id, { kind: 'changed' })
    await this.userEvents.markStale(userId, 'notes')
  }

  private async wake(record: NoteRecord): Promise<NoteRecord> {
    if (transcriptionOf(record) === 'pending') await this.hooks.run('work', this.present(record))
    return record
  }
}
