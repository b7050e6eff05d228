import type { ResumePoint } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Log } from '@/config/log'
import { NoteRecords } from '@/features/notes/note-records'
import { NoteSignals } from '@/features/notes/note-signals'
import { TranscriptService } from '@/features/transcript/transcript.service'
import type { Peer } from '@/realtime/peer'
import { type FeedSources, NoteFeed } from './note-feed'
import { Reader, subscriptionKey } from './reader'
import { type Seat, WatchersService } from './watchers.service'

/** Sends a note's text and state to the sockets that follow it. */
@Injectable()
export class LiveService {
  private readonly feeds = new Map<string, NoteFeed>()
  private readonly sources: FeedSources

  constructor(
    private readonly records: NoteRecords,
    private readonly watchers: WatchersService,
    signals: NoteSignals,
    transcript: TranscriptService,
    log: Log
  ) {
    this.sources = { records, watchers, signals, transcript, log }
  }

  async follow(peer: Peer, noteId: string, point: ResumePoint): Promise<void> {
    const seat = await this.records.changeOwned(peer.userId, noteId, () =>
      this.watchers.reserve(noteId, null)
    )
    await this.attach(new Reader(peer, point), seat)
  }

  unfollow(peer: Peer, noteId: string): void {
    peer.release(subscriptionKey(noteId))
  }

  /** Resolves once what the reader has missed is on its way. */
  attach(reader: Reader, seat: Seat): Promise<void> {
    const { noteId } = seat
    const feed = this.feeds.get(noteId) ?? new NoteFeed(noteId, this.sources)
    this.feeds.set(noteId, feed)
    feed.readers.add(reader)
    const leaveSeat = this.watchers.occupy(seat)
    reader.peer.hold(subscriptionKey(noteId), () => {
      leaveSeat()
      feed.readers.delete(reader)
      if (feed.readers.size > 0) return
      feed.close()
      this.feeds.delete(noteId)
    })
    return feed.refresh()
  }
}
