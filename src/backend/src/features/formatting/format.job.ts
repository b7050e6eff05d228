import { type DocumentBody, formattedDocSchema, type Note } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { Log } from '@/config/log'
import { Engines } from '@/engines/engines'
import type { WordingRequest } from '@/engines/wording/wording-engine'
import { NotesService } from '@/features/notes/notes.service'
import { Refusal } from '@/http/refusal'
import { type JobRun, Jobs } from '@/jobs/jobs'
import { DocumentsRepository } from './documents.repository'
import type { Basis, StoredDocument } from './documents.table'
import { Finder } from './finder'
import { advance } from './pipeline'
import { basisOf, FORMAT_JOB, RunsService } from './runs.service'
import type { Answer } from './wording/word-passage'

/** After this long the job goes to the back of the queue, so that long runs hold no worker for good. */
const TURN_MS = 10 * 60_000

/** More would fill the job runner's places, which live text needs. */
const MOST_RUNS = { ofOneUser: 4, inAll: 24 }

const isStillPending = (
  { run }: StoredDocument,
  current: StoredDocument | undefined
): current is StoredDocument => current?.run.id === run.id && current.status === 'pending'

/** Moves a pending run forward. Each passage is stored as it ends, so a restart loses one at most. */
@Injectable()
export class FormatJob implements OnModuleInit {
  private readonly running = new Set<Note>()

  constructor(
    private readonly documents: DocumentsRepository,
    private readonly engines: Engines,
    private readonly finder: Finder,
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
    if (mustWait || this.isCrowded(note)) return this.runs.schedule(noteId, waitedMs)

    this.running.add(note)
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
    } finally {
      this.running.delete(note)
    }
  }

  private isCrowded({ userId }: Note): boolean {
    const own = [...this.running].filter((note) => note.userId === userId)
    return own.length >= MOST_RUNS.ofOneUser || this.running.size >= MOST_RUNS.inAll
  }

  private async begin(note: Note, stored: StoredDocument): Promise<void> {
    const hasModel = this.runs.hasModelFor(note)
    const subject = await this.runs.subjectOf(note.id, basisOf(note), hasModel)
    const found = await this.finder.find(note.userId, subject)
    await this.whilePending(stored, (_, current) => this.runs.begin(note, current, found, 1))
  }

  private async word(
    { id: noteId, userId }: Note,
    stored: StoredDocument,
    basis: Basis,
    signal: AbortSignal
  ): Promise<void> {
    const subject = await this.runs.subjectOf(noteId, basis, true)
    const { passages } = await this.finder.find(userId, subject)
    // Another release found this document, and its lines may not be the ones that ours would reword.
    if (passages.length !== stored.progress.total) throw new Refusal('format_failed')
    const turnEnd = performance.now() + TURN_MS

    for (const [place, request] of [...passages.entries()].slice(stored.progress.done)) {
      if (performance.now() > turnEnd) return this.runs.schedule(noteId)
      const answer = request ? await this.ask(request, userId, signal) : {}
      const goesOn = await this.store(
        stored,
        place,
        (body) => answer && this.finder.revise(userId, subject, { place, answer, body })
      )
      if (!goesOn) return
    }
  }

  private async ask(
    request: WordingRequest,
    userId: string,
    signal: AbortSignal
  ): Promise<Answer | undefined> {
    try {
      return await this.engines.wording.write(request, { urgency: 'wording', userId, signal })
    } catch (err) {
      signal.throwIfAborted()
      this.log.warn({ err }, 'A passage was not worded')
      return undefined
    }
  }

  /** Revising holds no lock, so it is done again if the user edits meanwhile. False ends the run. */
  private async store(
    stored: StoredDocument,
    place: number,
    revise: (body: DocumentBody) => Promise<DocumentBody> | undefined
  ): Promise<boolean> {
    const seen = await this.documents.find(stored.noteId)
    if (!isStillPending(stored, seen) || seen.progress.done !== place) return false
    const { body, worded } = seen.run.unpublished ?? seen
    if (!body) return false
    const draft = advance({ body, worded, progress: seen.progress }, await revise(body))
    const isStored = await this.whilePending(stored, async (note, current) => {
      if (current.version === seen.version) await this.runs.carryOn(note, current, draft)
      return current.version === seen.version
    })
    return isStored || this.store(stored, place, revise)
  }

  /** Takes a step under the note's lock, unless the run was ended, replaced or cleared meanwhile. */
  private whilePending<Result>(
    stored: StoredDocument,
    step: (note: Note, current: StoredDocument) => Promise<Result>
  ): Promise<Result | undefined> {
    return this.notes.withLock(stored.noteId, async (note) => {
      const current = await this.documents.find(stored.noteId)
      return isStillPending(stored, current) ? step(note, current) : undefined
    })
  }
}
