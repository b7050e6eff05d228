import { LIMITS } from '@hearleaf/contracts'
import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from '@nestjs/common'
import { Log } from '@/config/log'
import { NoteSignals } from '@/features/notes/note-signals'
import { Refusal } from '@/http/refusal'
import { Jobs } from '@/jobs/jobs'
import { WatchersRepository } from './watchers.repository'

const HEARTBEAT_MS = 5000

export type Seat = { id: string; noteId: string }

/** Who is reading each note live, over all servers. */
@Injectable()
export class WatchersService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly seatsHere = new Set<Seat>()
  private heartbeat?: NodeJS.Timeout

  constructor(
    private readonly watchers: WatchersRepository,
    private readonly signals: NoteSignals,
    private readonly jobs: Jobs,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    this.jobs.every(10 * 60_000, () => this.watchers.removeAbandoned())
    this.heartbeat = setInterval(() => {
      const ids = Array.from(this.seatsHere, ({ id }) => id)
      if (ids.length > 0) this.watchers.keepAlive(ids).catch(this.warn)
    }, HEARTBEAT_MS)
  }

  async beforeApplicationShutdown(): Promise<void> {
    clearInterval(this.heartbeat)
    await Promise.all(Array.from(this.seatsHere, (seat) => this.leave(seat)))
  }

  async isWatched(noteId: string): Promise<boolean> {
    return (await this.watchers.count(noteId)).all > 0
  }

  async viewerCount(noteId: string): Promise<number> {
    return (await this.watchers.count(noteId)).viewers
  }

  /** Call under the note's lock, so that servers cannot give the last seat away twice. */
  async reserve(noteId: string, shareId: string | null): Promise<Seat> {
    if (shareId && (await this.viewerCount(noteId)) >= LIMITS.shareViewers)
      throw new Refusal('share_full')
    await this.signals.publish(noteId, { kind: 'changed' })
    return { id: await this.watchers.add(noteId, shareId), noteId }
  }

  /** Keeps a reserved seat counted until the function that it gives is called. */
  occupy(seat: Seat): () => void {
    this.seatsHere.add(seat)
    return () => void this.leave(seat)
  }

  private async leave(seat: Seat): Promise<void> {
    if (!this.seatsHere.delete(seat)) return
    await this.watchers
      .remove(seat.id)
      .then(() => this.signals.publish(seat.noteId, { kind: 'changed' }))
      .catch(this.warn)
  }

  private readonly warn = (err: unknown): void => this.log.warn({ err }, 'A viewer count may lag')
}
