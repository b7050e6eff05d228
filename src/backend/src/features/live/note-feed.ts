import {
  type Draft,
  draftsAhead,
  type LiveStatus,
  type NoteProgress,
  noteProgressSchema,
  type Segment,
  withDraft,
} from '@hearleaf/contracts'
import type { Log } from '@/config/log'
import type { NoteRecord } from '@/features/notes/note-record'
import type { NoteRecords } from '@/features/notes/note-records'
import type { NoteSignal, NoteSignals } from '@/features/notes/note-signals'
import type { TranscriptService } from '@/features/transcript/transcript.service'
import { liveStatusOf } from './live-status'
import { MissedSegments } from './missed-segments'
import type { Reader } from './reader'
import type { WatchersService } from './watchers.service'

/** Nothing announces a phone that went silent, a link that expired or a server that died. */
const LOOK_AGAIN_MS = 3000

export type FeedSources = {
  records: NoteRecords
  signals: NoteSignals
  transcript: TranscriptService
  watchers: WatchersService
  log: Log
}

/** What one look at the note found. */
type Round = { record: NoteRecord; note: NoteProgress; status: LiveStatus; count: number }

/** Keeps this server's readers of one note up to date, reading each change once for all of them. */
export class NoteFeed {
  readonly readers = new Set<Reader>()
  private record?: NoteRecord
  /** For readers who join between two final texts. */
  private recent: { revision: number; drafts: Draft[] } = { revision: 0, drafts: [] }
  private isPhoneOffline = false
  private lastRound = Promise.resolve()
  private isRoundWaiting = false
  private readonly missed: MissedSegments
  private readonly timer: NodeJS.Timeout
  private readonly unsubscribe: () => void

  constructor(
    private readonly noteId: string,
    private readonly sources: FeedSources
  ) {
    this.missed = new MissedSegments(sources.transcript)
    this.timer = setInterval(() => this.refresh(), LOOK_AGAIN_MS)
    this.unsubscribe = sources.signals.subscribe(noteId, (signal) => this.onSignal(signal))
  }

  close(): void {
    clearInterval(this.timer)
    this.unsubscribe()
  }

  /** Rounds run one at a time, and calls that come during one share the next. */
  refresh(): Promise<void> {
    if (this.isRoundWaiting) return this.lastRound
    this.isRoundWaiting = true
    this.lastRound = this.lastRound
      .then(() => {
        this.isRoundWaiting = false
        return this.sendChanges([...this.readers])
      })
      .catch((err: unknown) =>
        this.sources.log.warn({ err }, 'Live readers must wait for their text')
      )
    return this.lastRound
  }

  private onSignal(signal: NoteSignal): void {
    if (signal.kind === 'draft') this.sendDraft(signal.revision, signal.draft)
    else if (signal.kind === 'changed' || this.isPhoneOffline) void this.refresh()
  }

  private sendDraft(revision: number, draft: Draft): void {
    const { record } = this
    if (revision < this.recent.revision) return
    this.recent = { revision, drafts: withDraft(this.draftsOf(revision), draft) }
    for (const reader of this.readers) {
      if (record && !reader.isNew && reader.mayRead(record)) {
        reader.peer.send({ kind: 'segment', revision, segment: draft })
      }
    }
  }

  private draftsOf(revision: number): Draft[] {
    return this.recent.revision === revision ? this.recent.drafts : []
  }

  private async sendChanges(readers: Reader[]): Promise<void> {
    const { noteId, sources } = this
    if (readers.length === 0) return
    const record = await sources.records.find(noteId)
    if (!record) return readers.forEach((reader) => reader.dismiss(noteId, 'deleted'))
    this.remember(record)

    const status = liveStatusOf(record, Date.now())
    this.isPhoneOffline = status.kind === 'paused' && status.cause === 'offline'
    const note = noteProgressSchema.parse(sources.records.present(record))
    const count = await sources.watchers.viewerCount(noteId)

    for (const reader of readers) {
      const missed = reader.isReceiving ? null : await this.missed.by(reader.point, record)
      if (!this.readers.has(reader)) continue
      if (!reader.mayRead(record)) reader.dismiss(noteId, 'unshared')
      else if (missed) void this.deliver(reader, missed, { record, note, status, count })
    }
  }

  /** Goes at the reader's own pace, so that a long text piles up in no buffer and holds nobody up. */
  private async deliver(reader: Reader, missed: Segment[], round: Round): Promise<void> {
    const { record, note, status, count } = round
    const { id: noteId, revision, lastIndex, translationVersion } = record
    const { peer } = reader
    for (const segment of missed) {
      if (peer.isBackedUp) {
        reader.isReceiving = true
        await peer.drained()
        if (!this.readers.has(reader)) return
      }
      if (this.record?.revision !== revision) break
      peer.send({ kind: 'segment', revision, segment })
    }
    for (const draft of reader.isNew ? this.draftsOf(revision) : []) {
      peer.send({ kind: 'segment', revision, segment: draft })
    }
    reader.point = { revision, after: lastIndex, translationVersion }
    reader.isNew = false
    reader.tellIfChanged('progress', { kind: 'progress', noteId, note })
    reader.tellIfChanged('status', status)
    if (reader.isOwner) reader.tellIfChanged('viewers', { kind: 'viewers', noteId, count })
    if (reader.isReceiving) void this.refresh()
    reader.isReceiving = false
  }

  private remember(record: NoteRecord): void {
    const { revision, transcribedMs } = record
    this.record = record
    if (revision < this.recent.revision) return
    this.recent = { revision, drafts: draftsAhead(this.draftsOf(revision), transcribedMs) }
  }
}
