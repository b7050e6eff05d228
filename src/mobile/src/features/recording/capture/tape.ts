import {
  type Gap,
  LIMITS,
  type LiveFrame,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
  samplesToMs,
  timelineSamples,
} from '@hearleaf/contracts'
import { eq } from 'drizzle-orm'
import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import type { EarlyEnd } from '@/features/notes/store/notes.table'
import { stopNote, uploadChunk } from '../api/operations'
import { chunks, type OpenRun, openRuns } from './audio.table'
import { type Extent, RunFile } from './run-file'

const READ_BYTES = 128 * 1024
/** Short of the limit by more than an AAC frame, which cannot be split. */
const MOST_SAMPLES = (LIMITS.noteMs - 200) * SAMPLES_PER_MS

/** Audio that has just been read from the disk. `end` is the position after its last sample. */
export type Piece = LiveFrame & { end: number }

type Run = {
  start: OpenRun
  /** What has been read since `start`. */
  read: Extent
  file: RunFile | null
}

const bytesRead = ({ start, read }: Run): number => start.byteOffset + read.bytes

/**
 * One note's audio on the phone: it follows each run's growing file, and cuts it into chunks.
 * Memory moves on only once the database has, so any call that fails can be made again.
 */
export class Tape {
  private run: Run | null = null
  private runCount = 0
  private chunkCount = 0
  private chunkedSamples = 0
  private chunkedBytes = 0

  constructor(
    private readonly account: Account,
    private readonly noteId: string,
    private readonly onPiece?: (piece: Piece) => void
  ) {}

  /** The tape of a recording that the app did not live to finish. */
  static async reopen(account: Account, noteId: string): Promise<Tape> {
    const tape = new Tape(account, noteId)
    await account.database.read(async (sql) => {
      const [start] = await sql.select().from(openRuns).where(eq(openRuns.noteId, noteId))
      tape.run = start ? { start, read: { bytes: 0, samples: 0 }, file: null } : null
      for (const chunk of await sql.select().from(chunks).where(eq(chunks.noteId, noteId))) {
        tape.chunkCount += 1
        tape.chunkedBytes += chunk.bytes
        tape.chunkedSamples += timelineSamples(chunk.samples, chunk.sampleRate)
      }
    })
    return tape
  }

  get positionMs(): number {
    return samplesToMs(this.position)
  }

  get isFull(): boolean {
    return this.position >= MOST_SAMPLES
  }

  /** Gives the path that the microphone is to write. */
  async openRun(gap: Gap | null): Promise<string> {
    const { files, microphone } = this.account.services
    const file = `run-${this.runCount}.${microphone.format}`
    const { noteId } = this
    const start = { noteId, file, byteOffset: 0, sampleOffset: 0, gap, isSkipping: false }
    await files.makeFolder(this.account.noteFolder(noteId))
    await this.write(({ sql }) => sql.insert(openRuns).values(start))
    this.runCount += 1
    this.run = { start, read: { bytes: 0, samples: 0 }, file: null }
    return this.pathOf(this.run)
  }

  /** Reads what the file has gained, and gives whether that was anything. */
  async drain(): Promise<boolean> {
    const { run } = this
    if (!run) return false
    run.file ??= await RunFile.open(this.account.services.files, this.pathOf(run))
    if (!run.file) return false
    const before = bytesRead(run)
    let hasMore = true
    while (hasMore) hasMore = await this.readOn(run, run.file)
    return bytesRead(run) > before
  }

  /** Leaves out what the file gains from here on. */
  skip(): Promise<void> {
    return this.cut({ isSkipping: true, gap: null })
  }

  keep(gap: Gap | null): Promise<void> {
    return this.cut({ isSkipping: false, gap })
  }

  /** Call once the microphone has let go of the file. */
  async closeRun(): Promise<void> {
    const { run } = this
    if (!run) return
    await this.drain()
    await this.skip()
    if (run.start.byteOffset > 0) await run.file?.repairHeader()
    else await this.account.services.files.remove(this.pathOf(run))
    await this.write(({ sql }) => sql.delete(openRuns).where(eq(openRuns.noteId, this.noteId)))
    this.run = null
  }

  /** Stops the note. One without any audio is not worth keeping. */
  async finish(earlyEnd: EarlyEnd | null): Promise<void> {
    const { notes, outbox, editor, audioCache } = this.account
    await this.closeRun()
    const { noteId, chunkCount } = this
    if (chunkCount === 0 && notes.get(noteId)) return editor.delete(noteId)
    await this.write(async (transaction) => {
      await notes.update(transaction, noteId, () => ({ ownState: 'stopped', earlyEnd }))
      await outbox.add(transaction, noteId, stopNote, { noteId, chunkCount })
      await audioCache.add(transaction, noteId, this.chunkedBytes)
    })
  }

  private get position(): number {
    const { run } = this
    if (!run?.file || run.start.isSkipping) return this.chunkedSamples
    return this.chunkedSamples + timelineSamples(run.read.samples, run.file.framing.sampleRate)
  }

  private pathOf(run: Run): string {
    return `${this.account.noteFolder(this.noteId)}/${run.start.file}`
  }

  /** Gives whether there may be more than what has been written during the read. */
  private async readOn(run: Run, file: RunFile): Promise<boolean> {
    const { chunkSamples, sampleRate, liveFormat, measure } = file.framing
    if (run.read.samples >= chunkSamples) await this.cut({ ...run.start, gap: null })
    if (this.isFull) return false

    const { start, read } = run
    const { position, noteId } = this
    const roomSamples = Math.ceil(((MOST_SAMPLES - position) * sampleRate) / SAMPLE_RATE)
    const bytes = await file.read(bytesRead(run), READ_BYTES)
    const whole = measure(bytes, Math.min(chunkSamples - read.samples, roomSamples))
    if (whole.samples === 0) return false

    run.read = { bytes: read.bytes + whole.bytes, samples: read.samples + whole.samples }
    if (liveFormat && !start.isSkipping) {
      const gap = read.samples === 0 ? (start.gap ?? undefined) : undefined
      const audio = bytes.subarray(0, whole.bytes)
      this.onPiece?.({ noteId, format: liveFormat, position, end: this.position, gap, audio })
    }
    return bytes.length === READ_BYTES || run.read.samples >= chunkSamples
  }

  /** Ends the chunk being filled, and says what is to become of the audio after it. */
  private async cut({ isSkipping, gap }: Pick<OpenRun, 'isSkipping' | 'gap'>): Promise<void> {
    const { run, position } = this
    if (!run) return
    const isChunk = position > this.chunkedSamples
    const next = {
      ...run.start,
      byteOffset: run.start.byteOffset + run.read.bytes,
      sampleOffset: run.start.sampleOffset + run.read.samples,
      isSkipping,
      gap,
    }
    await this.write(async (transaction) => {
      if (isChunk) await this.storeChunk(transaction, run)
      await transaction.sql.update(openRuns).set(next).where(eq(openRuns.noteId, this.noteId))
    })
    if (isChunk) {
      this.chunkCount += 1
      this.chunkedBytes += run.read.bytes
      this.chunkedSamples = position
    }
    run.start = next
    run.read = { bytes: 0, samples: 0 }
  }

  private async storeChunk(transaction: Transaction, { start, read, file }: Run): Promise<void> {
    const { noteId, chunkCount: number, positionMs: savedMs } = this
    const { sampleRate } = file!.framing
    await transaction.sql.insert(chunks).values({ ...start, ...read, number, sampleRate })
    await this.account.notes.update(transaction, noteId, () => ({ savedMs }))
    await this.account.outbox.add(transaction, noteId, uploadChunk, { noteId, number })
  }

  /** A note can be deleted while it is recorded. Nothing more is stored of it then. */
  private async write(work: (transaction: Transaction) => PromiseLike<unknown>): Promise<void> {
    const { database, notes } = this.account
    await database.write(async (transaction) => notes.get(this.noteId) && work(transaction))
  }
}
