import type { ResumePoint, Segment } from '@hearleaf/contracts'
import { LRUCache } from 'lru-cache'
import type { NoteRecord } from '@/features/notes/note-record'
import type { TranscriptService } from '@/features/transcript/transcript.service'

/** Readers of a note who are at the same point, as nearly all are, share one query and its result. */
export class MissedSegments {
  private readonly recent = new LRUCache<string, Segment[]>({ max: 4 })

  constructor(private readonly transcript: TranscriptService) {}

  async by(given: ResumePoint, record: NoteRecord): Promise<Segment[]> {
    const { revision, lastIndex, translationVersion } = record
    const point = given.revision === revision ? given : { revision, after: -1, translationVersion }
    if (point.after >= lastIndex && point.translationVersion >= translationVersion) return []

    const key = `${record.change}:${point.after}:${point.translationVersion}`
    if (!this.recent.has(key)) {
      const changed = await this.transcript.changedSince(record.id, point)
      const counted = changed.filter(({ index }) => index <= lastIndex)
      this.recent.set(key, counted)
    }
    return this.recent.get(key)!
  }
}
