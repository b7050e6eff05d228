import { eq, sql as statement } from 'drizzle-orm'
import type { Sql, Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import { chunks } from '../capture/audio.table'
import { cachedAudio } from './audio-cache.table'

export const AUDIO_CACHE_BYTES = 500 * 1024 ** 2

/** Bounds the audio that the server has too. What goes from here is downloaded when it is played. */
export class AudioCache {
  private readonly holds = new Set<{ noteId: string }>()

  constructor(private readonly account: Account) {
    account.outbox.store.subscribe((lanes, before) => {
      const hasDelivered = Object.keys(lanes).length < Object.keys(before).length
      if (hasDelivered) void this.trim()
    })
  }

  /** Counts a finished recording or download, which is in the note's folder. */
  async add({ sql, afterCommit }: Transaction, noteId: string, bytes: number): Promise<void> {
    const storedAt = this.account.clock.now()
    const set = { storedAt, bytes: statement`${cachedAudio.bytes} + ${bytes}` }
    await sql
      .insert(cachedAudio)
      .values({ noteId, bytes, storedAt })
      .onConflictDoUpdate({ target: cachedAudio.noteId, set })
    afterCommit(() => void this.trim())
  }

  /** Keeps a note's audio on the phone until the function that it gives is called. */
  hold(noteId: string): () => void {
    const hold = { noteId }
    this.holds.add(hold)
    return () => this.holds.delete(hold)
  }

  /** Gives whether the disk has so much free, once as much cached audio as that takes has gone. */
  async makeRoom(bytes: number): Promise<boolean> {
    if ((await this.account.services.files.freeBytes()) >= bytes) return true
    return (await this.removeOldestBeyond(0)) && this.makeRoom(bytes)
  }

  private async trim(): Promise<void> {
    if (await this.removeOldestBeyond(AUDIO_CACHE_BYTES)) await this.trim()
  }

  /** Gives whether anything went. */
  private async removeOldestBeyond(limitBytes: number): Promise<boolean> {
    try {
      return await this.account.database.write(async ({ sql }) => {
        const cached = await sql.select().from(cachedAudio).orderBy(cachedAudio.storedAt)
        const totalBytes = cached.reduce((total, { bytes }) => total + bytes, 0)
        const oldest = cached.find(({ noteId }) => this.canSpare(noteId))
        if (totalBytes <= limitBytes || !oldest) return false
        await this.remove(sql, oldest.noteId)
        return true
      })
    } catch (error) {
      this.account.report(error)
      return false
    }
  }

  /** The files go first, since a full disk takes no write until they have. */
  private async remove(sql: Sql, noteId: string): Promise<void> {
    await this.account.services.files.remove(this.account.noteFolder(noteId))
    await sql.delete(chunks).where(eq(chunks.noteId, noteId))
    await sql.delete(cachedAudio).where(eq(cachedAudio.noteId, noteId))
  }

  private canSpare(noteId: string): boolean {
    const { notes, outbox } = this.account
    const note = notes.get(noteId)
    const isOpenHere = note?.isRecordedHere && note.state !== 'stopped'
    const isHeld = [...this.holds].some((hold) => hold.noteId === noteId)
    return !isOpenHere && !isHeld && outbox.entriesOf(noteId).length === 0
  }
}
