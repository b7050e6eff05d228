import { randomUUID } from 'node:crypto'
import { type FormatFailure, type Note } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import * as z from 'zod'
import { Engines } from '@/engines/engines'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { NotesService } from '@/features/notes/notes.service'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { type Job, Jobs } from '@/jobs/jobs'
import { DocumentsService } from './documents.service'
import type { Basis, Run, StoredDocument } from './documents.table'
import type { Subject } from './finding'
import { type Draft, firstDraft, type FoundDocument, hasFinder, requireContent } from './pipeline'

export const FORMAT_JOB: Job<{ noteId: string; waitedMs: number }> = {
  name: 'format',
  payload: z.object({ noteId: z.string(), waitedMs: z.number() }),
  maxAttempts: 3,
}

type Unsaved = Omit<StoredDocument, 'version'>

const NO_PROGRESS = { total: 0, done: 0, failed: 0 }

const statusOf = ({ progress }: Draft): 'pending' | 'done' =>
  progress.done < progress.total ? 'pending' : 'done'

export function basisOf(note: Note): Basis {
  const { docType, sourceLang, revision, lastIndex, marks, createdAt, timeZone } = note
  return { docType, sourceLang, revision, lastIndex, marks, createdAt, timeZone }
}

/** A new run. The earlier body stays, with its edits, until the run has one to replace it. */
function opened(note: Note, earlier: StoredDocument | undefined, basis?: Basis): Unsaved {
  const { id: noteId, docType, sourceLang: lang } = note
  const blank = { noteId, docType, lang, body: null, worded: false, edited: false, edition: 0 }
  const run: Run = { id: randomUUID(), basis }
  const kept = earlier?.body ? earlier : blank
  return { ...kept, status: 'pending', progress: NO_PROGRESS, failure: null, run }
}

/** The steps in the life of a run. Call those that store anything with the note locked. */
@Injectable()
export class RunsService {
  constructor(
    private readonly documents: DocumentsService,
    private readonly engines: Engines,
    private readonly entitlements: EntitlementsService,
    private readonly jobs: Jobs,
    private readonly notes: NotesService,
    private readonly transcripts: TranscriptService
  ) {}

  /** A model that is still on its way is worth waiting for only where nothing else can format. */
  hasModelFor({ docType, sourceLang }: Note): boolean {
    const { state } = this.engines.wording.status()
    return state === 'ready' || (state === 'preparing' && !hasFinder(docType, sourceLang))
  }

  async subjectOf(noteId: string, basis: Basis, hasModel: boolean): Promise<Subject> {
    const segments = await this.transcripts.segments(noteId)
    const spoken = segments.filter(
      ({ kind, index }) => kind === 'speech' && index <= basis.lastIndex
    )
    const recording = {
      lang: basis.sourceLang,
      segments: spoken.map(({ index, startMs, endMs, text }) => ({ index, startMs, endMs, text })),
      recordedAt: new Date(basis.createdAt),
      timeZone: basis.timeZone,
      marks: basis.marks,
    }
    return { recording, docType: basis.docType, hasModel }
  }

  /** Opens a run that begins once the transcript is finished. */
  async wait(note: Note, earlier: StoredDocument | undefined): Promise<void> {
    await this.documents.save(note, opened(note, earlier))
    await this.schedule(note.id)
  }

  /** A found document that stands alone is the run's success: it is shown and charged at once. */
  async begin(
    note: Note,
    earlier: StoredDocument | undefined,
    found: FoundDocument<unknown>,
    charge: 0 | 1
  ): Promise<void> {
    const stored = opened(note, earlier, basisOf(note))
    const draft = firstDraft(found)
    if (found.standsAlone) await this.publish(note, stored, draft, charge)
    else await this.keepUnpublished(note, stored, draft)
    if (found.passages.length > 0) await this.schedule(note.id)
  }

  /** Stores the draft as it is after one more passage. */
  async carryOn(note: Note, stored: StoredDocument, draft: Draft): Promise<void> {
    if (stored.run.unpublished) return this.keepUnpublished(note, stored, draft)
    await this.documents.save(note, { ...stored, ...draft, status: statusOf(draft) })
  }

  /** Ends a run. One that has shown its found document is done all the same, and its quotes stand. */
  giveUp(note: Note, stored: Unsaved, failure: FormatFailure): Promise<void> {
    const { run, progress } = stored
    if (!run.basis || run.unpublished) {
      return this.documents.save(note, {
        ...stored,
        status: 'failed',
        failure,
        run: { id: run.id },
      })
    }
    const failed = progress.failed + progress.total - progress.done
    const ended = { ...progress, done: progress.total, failed }
    return this.documents.save(note, { ...stored, status: 'done', progress: ended })
  }

  /** The longer a run has waited, the less often it looks. */
  schedule(noteId: string, waitedMs?: number): Promise<void> {
    const delayMs = waitedMs === undefined ? 0 : Math.round(Math.min(500 + waitedMs / 20, 30_000))
    const payload = { noteId, waitedMs: (waitedMs ?? 0) + delayMs }
    return this.jobs.add(FORMAT_JOB, payload, { key: noteId, delayMs, priority: 10 })
  }

  private async keepUnpublished(note: Note, stored: Unsaved, draft: Draft): Promise<void> {
    const { progress, ...unpublished } = draft
    if (statusOf(draft) === 'pending') {
      return this.documents.save(note, { ...stored, progress, run: { ...stored.run, unpublished } })
    }
    if (progress.failed === progress.total)
      return this.giveUp(note, { ...stored, run: { id: stored.run.id } }, 'format_failed')
    requireContent(draft.body)
    await this.publish(note, stored, draft, 1)
  }

  private async publish(note: Note, stored: Unsaved, draft: Draft, charge: 0 | 1): Promise<void> {
    const { id, basis = basisOf(note) } = stored.run
    await this.entitlements.spend(note.userId, 'formatRuns', charge)
    await this.documents.save(note, {
      ...stored,
      ...draft,
      docType: basis.docType,
      lang: basis.sourceLang,
      status: statusOf(draft),
      edited: false,
      edition: stored.edition + 1,
      run: { id, basis },
    })
    if ('title' in draft.body && draft.body.title) {
      await this.notes.nameIfUnnamed(note.id, draft.body.title)
    }
  }
}
