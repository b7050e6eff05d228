import { formattedDocSchema, type Note } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { Log } from '@/config/log'
import { Engines } from '@/engines/engines'
import { NotesService } from '@/features/notes/notes.service'
import { Refusal } from '@/http/refusal'
import { type JobRun, Jobs } from '@/jobs/jobs'
import { DocumentsRepository } from './documents.repository'
import type { Basis, StoredDocument } from './documents.table'
import { advance, findDocument } from './pipeline'
import { basisOf, FORMAT_JOB, RunsService } from './runs.service'
import { wordPassage } from './wording/word-passage'

/** After this long the job goes to the back of the queue, so that long runs hold no worker for good. */
const TURN_MS = 10 * 60_000

/** Moves a pending run forward. Each passage is stored as it ends, so a restart loses one at most. */
@Injectable()
export class FormatJob implements OnModuleInit {
  constructor(
    private readonly documents: DocumentsRepository,
    private readonly engines: Engines,
    private readonly jobs: Jobs,
    private readonly log: Log,
    private readonly notes: NotesService,
    private readonly runs: RunsService
  ) {}

  onModuleInit(): void {
    this.jobs.handle(FORMAT_JOB, ({ noteId, waitedMs }, job) => this.work(noteId, waitedMs, job))
  }

  private async work(noteId: string, waitedMs: number, job: JobRun): Promise<void> {
    const [note, stored] = await Promise.all([this.notes.find(noteId), this.documents.find(noteId)])
    if (!note || stored?.status !== 'pending') return
    const { basis } = stored.run
    const mustWait = basis
      ? this.engines.wording.status().state === 'preparing'
      : note.transcription === 'pending'
    if (mustWait) return this.runs.schedule(noteId, waitedMs)

    try {
      await (basis ? this.word(note, stored, basis, job.signal) : this.begin(note, stored))
    } catch (error) {
      // Leaving is no failure, and must not use up the job's attempts.
      if (job.signal.aborted) return this.runs.schedule(noteId)
      const isRefusal = error instanceof Refusal
      if (isRefusal || job.isLastAttempt) {
        const failure = formattedDocSchema.shape.failure.safeParse(isRefusal && error.code).data
        await this.whilePending(stored, (locked, current) =>
          this.runs.giveUp(locked, current, failure ?? 'format_failed')
        )
      }
      if (!isRefusal) throw error
    }
  }

  private async begin(note: Note, stored: StoredDocument): Promise<void> {
    const transcript = await this.runs.readTranscript(note.id, basisOf(note))
    const hasModel = this.engines.wording.status().state === 'ready'
    const found = findDocument(transcript, note.docType, hasModel)
    await this.whilePending(stored, (_, current) => this.runs.begin(note, current, found, 1))
  }

  private async word(
    note: Note,
    stored: StoredDocument,
    basis: Basis,
    signal: AbortSignal
  ): Promise<void> {
    const transcript = await this.runs.readTranscript(note.id, basis)
    const { passages } = findDocument(transcript, basis.docType, true)
    // Another release found this document, and its lines may not be the ones that ours would reword.
    if (passages.length !== stored.progress.total) throw new Refusal('format_failed')
    const demand = { urgency: 'wording', userId: note.userId, signal } as const
    const turnEnd = performance.now() + TURN_MS

    for (const [done, passage] of [...passages.entries()].slice(stored.progress.done)) {
      if (performance.now() > turnEnd) return this.runs.schedule(note.id)
      const wording = wordPassage(passage, transcript.lexicon, this.engines.wording, demand)
      const revision = await wording.catch((err: unknown) => {
        signal.throwIfAborted()
        this.log.warn({ err, noteId: note.id }, 'A passage was not worded')
        return undefined
      })
      const isPending = await this.whilePending(stored, async (locked, current) => {
        const { progress } = current
        const { body, worded } = current.run.unpublished ?? current
        if (!body || progress.done !== done) return
        await this.runs.carryOn(locked, current, advance({ body, worded, progress }, revision))
      })
      if (!isPending) return
    }
  }

  /** Takes a step under the note's lock, unless the run was ended, replaced or cleared meanwhile. */
  private whilePending(
    { noteId, run }: StoredDocument,
    step: (note: Note, current: StoredDocument) => Promise<void>
  ): Promise<boolean | undefined> {
    return this.notes.withLock(noteId, async (note) => {
      const current = await this.documents.find(noteId)
      if (current?.run.id !== run.id || current.status !== 'pending') return false
      await step(note, current)
      return true
    })
  }
}
