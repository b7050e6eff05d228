import type {
  Draft,
  Note,
  ResumePoint,
  Segment,
  SegmentPage,
  TranslationQuality,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { NoteHooks } from '@/features/notes/note-hooks'
import {
  audioMsOf,
  hasAllAudio,
  type NoteRecord,
  transcriptionOf,
} from '@/features/notes/note-record'
import { NoteRecords } from '@/features/notes/note-records'
import { NoteSignals } from '@/features/notes/note-signals'
import { lastStopWithin, minutesToReach, reachOf } from './charges'
import { GapsRepository, type PlacedGap } from './gaps.repository'
import { type NewSegment, SegmentsRepository, type SegmentTranslation } from './segments.repository'

const PAGE_SEGMENTS = 1000

export type PendingAudio = {
  note: Note
  /** The note has stopped, and all its audio is here. */
  isComplete: boolean
  /** Where the interruptions ahead of the cursor lie. No sentence should span one. */
  gapsMs: number[]
}

type TimedText = { startMs: number; endMs: number; text: string }

/** The final text of the audio from the cursor to `toMs`, in order. */
export type Transcribed = {
  revision: number
  fromMs: number
  toMs: number
  segments: readonly (TimedText & { kind: 'speech' | 'unclear' })[]
}

const awaitsText = (record: NoteRecord, revision: number): boolean =>
  record.revision === revision && transcriptionOf(record) === 'pending'

/** A note's final text, its cursor and its charges, which only ever change together. */
@Injectable()
export class TranscriptService {
  constructor(
    private readonly stored: SegmentsRepository,
    private readonly gaps: GapsRepository,
    private readonly records: NoteRecords,
    private readonly hooks: NoteHooks,
    private readonly signals: NoteSignals,
    private readonly entitlements: EntitlementsService
  ) {
    // Registered here, so that it runs before the hook of any feature that translates anew.
    hooks.on('settings', (note, before) => this.dropUnfitTranslations(note, before))
  }

  segments(noteId: string, after = -1): Promise<Segment[]> {
    return this.stored.after(noteId, after)
  }

  /** The segments that are new to a reader, or newly translated. */
  changedSince(noteId: string, point: ResumePoint): Promise<Segment[]> {
    return this.stored.changedSince(noteId, point)
  }

  /** The revision is read first, so that cleared text never goes out under a newer one. */
  async page(userId: string, noteId: string, after: number): Promise<SegmentPage> {
    const { revision } = await this.records.owned(userId, noteId)
    const found = await this.stored.after(noteId, after, PAGE_SEGMENTS + 1)
    return { revision, segments: found.slice(0, PAGE_SEGMENTS), more: found.length > PAGE_SEGMENTS }
  }

  /** Null where there is nothing to do: the note is deleted, done, failed or out of minutes. */
  async pending(noteId: string): Promise<PendingAudio | null> {
    const record = await this.records.find(noteId)
    if (!record || transcriptionOf(record) !== 'pending') return null
    const nextMs = Math.min(record.transcribedMs + 1, audioMsOf(record))
    if (!(await this.canPayUpTo(record, nextMs))) {
      await this.hold(noteId, record.revision, 'minutes')
      return null
    }
    const gapsMs = (await this.gaps.ahead(noteId)).map(({ atMs }) => atMs)
    return { note: this.records.present(record), isComplete: hasAllAudio(record), gapsMs }
  }

  /** False where the note changed under the caller, or the minutes ran out on the way. */
  async commit(
    noteId: string,
    { revision, fromMs, toMs, segments }: Transcribed
  ): Promise<boolean> {
    const isStored = await this.records.change(noteId, async (record) => {
      const joinsOn = fromMs === record.transcribedMs && toMs <= audioMsOf(record)
      if (!joinsOn || !awaitsText(record, revision)) return false
      const { listenMinutesLeft } = await this.entitlements.get(record.userId)
      const reachMs = reachOf(record, listenMinutesLeft)
      const isPaid = toMs <= reachMs
      const cursorMs = isPaid ? toMs : Math.max(fromMs, lastStopWithin(segments, reachMs))
      await this.entitlements.spend(
        record.userId,
        'listenMinutes',
        minutesToReach(record, cursorMs)
      )
      const spoken = isPaid ? segments : segments.filter(({ startMs }) => startMs < cursorMs)
      await this.append(record, [...(await this.markersUpTo(noteId, cursorMs)), ...spoken], {
        transcribedMs: cursorMs,
        chargedMs: record.chargedMs + cursorMs - fromMs,
        heldBy: isPaid ? null : 'minutes',
      })
      return isPaid
    })
    return isStored ?? false
  }

  /** Says why a pending note's text stands still. Only `engine` lifts without the user's tap. */
  async hold(noteId: string, revision: number, heldBy: NoteRecord['heldBy']): Promise<void> {
    await this.records.change(noteId, async (record) => {
      if (!awaitsText(record, revision) || record.heldBy === heldBy) return
      await this.records.save(record, { heldBy })
    })
  }

  /** A gap comes with the audio after it, so only Clear can have moved the cursor past it. */
  async addGap(noteId: string, gap: PlacedGap, isCleared = false): Promise<void> {
    await this.records.change(noteId, async (record) => {
      await this.gaps.add(noteId, gap, isCleared || gap.atMs < record.transcribedMs)
      const markers = await this.markersUpTo(noteId, record.transcribedMs)
      if (markers.length > 0) await this.append(record, markers)
    })
  }

  /** Sends quick text to whoever is watching. Like final text, it ends where the minutes do. */
  async publishDraft(
    note: Note,
    { startMs, endMs, text }: TimedText,
    { ended }: { ended: boolean }
  ): Promise<void> {
    const record = await this.records.find(note.id)
    if (!record || !awaitsText(record, note.revision)) return
    if (!(await this.canPayUpTo(record, endMs))) return
    const draft: Draft = {
      kind: 'speech',
      final: false,
      noteId: note.id,
      startMs,
      endMs,
      text,
      translated: null,
    }
    await this.signals.publish(note.id, { kind: 'draft', revision: note.revision, draft })
    if (ended && text) await this.hooks.run('draft', this.records.present(record), draft)
  }

  translateDraft({ id, revision }: Note, draft: Draft, translated: string): Promise<void> {
    return this.signals.publish(id, { kind: 'draft', revision, draft: { ...draft, translated } })
  }

  /** Sets texts in the note's target language, and gives the raised translation version. */
  async setTranslations(
    noteId: string,
    translationQuality: TranslationQuality,
    translations: readonly SegmentTranslation[]
  ): Promise<number> {
    const saved = await this.records.change(noteId, async (record) => {
      const translationVersion = record.translationVersion + 1
      await this.stored.setTranslations(noteId, translationVersion, translations)
      return this.records.save(record, { translationVersion, translationQuality })
    })
    return saved?.translationVersion ?? 0
  }

  private async dropUnfitTranslations(note: Note, before: Note | null): Promise<void> {
    if (!before || !note.translationQuality) return
    const isTooRough = note.docType === 'medical' && note.translationQuality === 'basic'
    if (note.targetLang === before.targetLang && !isTooRough) return
    await this.records.change(note.id, async (record) => {
      const translationVersion = record.translationVersion + 1
      await this.stored.removeTranslations(note.id, translationVersion)
      await this.records.save(record, { translationVersion, translationQuality: null })
    })
  }

  private async canPayUpTo(record: NoteRecord, ms: number): Promise<boolean> {
    const due = minutesToReach(record, ms)
    return due === 0 || due <= (await this.entitlements.get(record.userId)).listenMinutesLeft
  }

  private async markersUpTo(noteId: string, ms: number): Promise<NewSegment[]> {
    const passed = await this.gaps.passUpTo(noteId, ms)
    return passed.map(({ atMs, cause, lengthMs }) => ({
      kind: 'gap',
      startMs: atMs,
      endMs: atMs,
      text: '',
      gap: { cause, lengthMs },
    }))
  }

  private async append(
    record: NoteRecord,
    added: NewSegment[],
    changes: Partial<NoteRecord> = {}
  ): Promise<void> {
    if (added.length === 0) {
      await this.records.save(record, changes)
      return
    }
    const inOrder = added.toSorted((a, b) => a.startMs - b.startMs)
    const segments = await this.stored.append(record.id, record.nextIndex, inOrder)
    const nextIndex = record.nextIndex + segments.length
    const saved = await this.records.save(record, {
      ...changes,
      nextIndex,
      lastIndex: nextIndex - 1,
    })
    await this.hooks.run('segments', this.records.present(saved), segments)
  }
}
