import { idSchema, type Note } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { Log } from '@/config/log'
import { Engines } from '@/engines/engines'
import { type Job, Jobs } from '@/jobs/jobs'
import { TimelineService } from '../audio/timeline.service'
import { WatchersService } from '../live/watchers.service'
import { NoteHooks } from '../notes/note-hooks'
import { NoteSignals } from '../notes/note-signals'
import { TranscriptService } from '../transcript/transcript.service'
import { Admissions } from './admissions'
import { NoteRun, RecognitionFailure } from './note-run'

/** `failures` counts the runs in a row that failed with the cursor at `stuckAtMs`. */
const orderSchema = z.object({
  noteId: idSchema,
  failures: z.int().optional(),
  stuckAtMs: z.int().optional(),
})
type Order = z.infer<typeof orderSchema>

const TRANSCRIBE: Job<Order> = { name: 'transcribe', payload: orderSchema, maxAttempts: 25 }

const ENGINE_CHECK_MS = 2000
const PLACE_CHECK_MS = 15_000
/** An engine that fails on the same audio will do so again. A store or database comes back. */
const RETRIES = {
  recognition: { times: 3, delayMs: 1000 },
  other: { times: 200, delayMs: 3000 },
}

/** The one job behind live text, catch-up, import and "Transcribe the rest". */
@Injectable()
export class TranscriptionService implements OnModuleInit {
  private readonly admissions = new Admissions()

  constructor(
    private readonly transcript: TranscriptService,
    private readonly timeline: TimelineService,
    private readonly watchers: WatchersService,
    private readonly hooks: NoteHooks,
    private readonly signals: NoteSignals,
    private readonly engines: Engines,
    private readonly jobs: Jobs,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    this.hooks.on('work', (note) => this.order({ noteId: note.id }))
    this.jobs.handle(TRANSCRIBE, (order, { signal }) => this.fulfil(order, signal))
  }

  private order(order: Order, delayMs = 0): Promise<void> {
    return this.jobs.add(TRANSCRIBE, order, { key: order.noteId, delayMs })
  }

  private async fulfil(order: Order, signal: AbortSignal): Promise<void> {
    const note = (await this.transcript.pending(order.noteId))?.note
    if (note && this.engines.speech.status().state !== 'ready') return this.waitForEngine(note)
    if (note && !this.admissions.enter(note)) return this.order(order, PLACE_CHECK_MS)
    try {
      if (note) await this.transcribe(note, order, signal)
    } finally {
      const noteId = this.admissions.leave(order.noteId)
      if (noteId) await this.order({ noteId })
    }
  }

  private async waitForEngine(note: Note): Promise<void> {
    if (note.waitingFor !== 'engine') await this.transcript.hold(note.id, note.revision, 'engine')
    await this.order({ noteId: note.id }, ENGINE_CHECK_MS)
  }

  private async transcribe(note: Note, order: Order, signal: AbortSignal): Promise<void> {
    const { transcript, timeline, watchers, signals, log } = this
    const { speech } = this.engines
    try {
      const run = new NoteRun(note, { transcript, timeline, watchers, signals, log, speech })
      if (!(await run.run(signal))) await this.order({ noteId: note.id })
    } catch (err) {
      if (signal.aborted) return this.order(order)
      if (speech.status().state !== 'ready') return this.waitForEngine(note)
      await this.recover(note, order, err)
    }
  }

  private async recover(note: Note, order: Order, err: unknown): Promise<void> {
    const { id: noteId, transcribedMs: stuckAtMs } = note
    const failures = 1 + (order.stuckAtMs === stuckAtMs ? (order.failures ?? 0) : 0)
    const retries = err instanceof RecognitionFailure ? RETRIES.recognition : RETRIES.other
    this.log.warn({ err, noteId, failures }, 'Transcription was interrupted')
    if (failures > retries.times && note.state === 'stopped') {
      return this.transcript.hold(noteId, note.revision, 'failure')
    }
    await this.order({ noteId, failures, stuckAtMs }, retries.delayMs)
  }
}
