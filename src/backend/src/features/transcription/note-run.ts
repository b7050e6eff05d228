import { setMaxListeners } from 'node:events'
import type { Note } from '@hearleaf/contracts'
import { Failure } from '@/config/failure'
import type { Demand, Urgency } from '@/engines/engine'
import { lengthOf } from '@/engines/speech/spans'
import { type Heard, KEPT_PAUSE_MS, type SpeechEngine } from '@/engines/speech/speech-engine'
import type { TimelineService } from '../audio/timeline.service'
import type { NoteSignals } from '../notes/note-signals'
import type { PendingAudio } from '../transcript/transcript.service'
import { Alarm } from './alarm'
import { Arrivals } from './arrivals'
import { Drafter, type DrafterServices } from './drafter'
import { mendSeam } from './seams'
import { Tape } from './tape'
import { nextWindow, type Window } from './windows'

export type RunServices = DrafterServices & {
  speech: SpeechEngine
  timeline: TimelineService
  signals: NoteSignals
}

export class RecognitionFailure extends Failure {}

type Underway = { window: Window; outcome?: Heard[] | RecognitionFailure }

const READ_MS = 32_000
/** Text further behind the audio than this is backlog, whether or not the recording goes on. */
const LIVE_REACH_MS = 90_000
const OVERDUE_AFTER_MS = 3000
const LONGEST_HELD_MS = 15_000
const CHECK_EVERY_MS = 5000

/**
 * Moves one note's cursor as far as its audio goes, within one revision. Windows are recognised side
 * by side and committed in order. All that it holds can be made again from the stored cursor.
 */
export class NoteRun {
  private readonly alarm = new Alarm()
  private readonly ending = new AbortController()
  private readonly underway: Underway[] = []
  private readonly tape: Tape
  private readonly arrivals: Arrivals
  private readonly drafter: Drafter
  private readonly beganLive: boolean
  private plannedMs: number
  private isUpToDate = false
  /** A window's last sentence, kept back until the next window shows whether it goes on. */
  private held?: Heard

  constructor(
    private note: Note,
    private readonly services: RunServices
  ) {
    this.plannedMs = note.transcribedMs
    this.beganLive = note.state !== 'stopped'
    this.tape = new Tape(services.speech, note.transcribedMs)
    this.arrivals = new Arrivals(note.transcribedMs)
    this.drafter = new Drafter(this.tape, services, this.ending.signal)
  }

  /** True when all is done that can be for now, and false when the note changed under it. */
  async run(leaving: AbortSignal): Promise<boolean> {
    setMaxListeners(0, leaving, this.ending.signal)
    const stopListening = this.services.signals.onWork(this.note.id, this.alarm.ring)
    leaving.addEventListener('abort', this.alarm.ring)
    try {
      while (await this.step()) leaving.throwIfAborted()
      return this.isUpToDate
    } finally {
      this.ending.abort()
      stopListening()
      leaving.removeEventListener('abort', this.alarm.ring)
      await this.drafter.idle()
    }
  }

  private async step(): Promise<boolean> {
    const pending = await this.services.transcript.pending(this.note.id)
    if (!pending || !this.stillOwns(pending.note)) return false
    const now = performance.now()
    this.note = pending.note
    this.arrivals.observe(pending, now)

    if (this.canListen()) await this.listen()
    if (this.note.state === 'recording' && this.isLive()) {
      this.drafter.update(this.note)
    }
    this.startWindows(pending, now)
    if (this.underway[0]?.outcome) return this.commitWindow(this.underway.shift()!)
    if (this.canListen()) return true

    const patienceMs = this.arrivals.patienceMs(pending, now)
    if (patienceMs === 0 && this.underway.length === 0) {
      await this.drafter.idle()
      this.isUpToDate = !this.held || (await this.commit(this.plannedMs, [this.held]))
      return false
    }
    await this.alarm.sleep(patienceMs || CHECK_EVERY_MS)
    return true
  }

  private stillOwns({ revision, transcribedMs, sourceLang }: Note): boolean {
    return (
      revision === this.note.revision &&
      sourceLang === this.note.sourceLang &&
      transcribedMs === this.tape.startMs
    )
  }

  private canListen(): boolean {
    const { capacity } = this.services.speech
    const unheard = this.underway.filter(({ outcome }) => !outcome)
    // One hard window can take as long as many others, which then wait here to be committed.
    const hasRoom = unheard.length < capacity && this.underway.length < 3 * capacity
    return hasRoom && this.tape.endMs < this.note.audioMs
  }

  private async listen(): Promise<void> {
    const toMs = Math.min(this.note.audioMs, this.tape.endMs + READ_MS)
    const audio = await this.services.timeline.read(this.note, this.tape.endMs, toMs)
    await this.tape.append(audio, this.newDemand())
  }

  private startWindows(pending: PendingAudio, now: number): void {
    const { tape, plannedMs: fromMs } = this
    const oldest = (this.underway.length === 0 && this.held) || tape.speechIn(fromMs, tape.endMs)[0]
    const reach = { fromMs, heardMs: tape.endMs, oldestMs: oldest?.startMs ?? tape.endMs }
    const window = nextWindow(tape, fromMs, this.arrivals.horizon(pending, reach, now))
    if (!window) return
    const entry: Underway = { window }
    this.underway.push(entry)
    this.plannedMs = window.endMs
    void tape
      .transcribe(window, this.note.sourceLang, this.newDemand())
      .catch((cause: unknown) => new RecognitionFailure('A window was not recognised', { cause }))
      .then((outcome) => (entry.outcome = outcome))
      .then(this.alarm.ring)
    this.startWindows(pending, now)
  }

  private async commitWindow({ window, outcome = [] }: Underway): Promise<boolean> {
    if (outcome instanceof RecognitionFailure) throw outcome
    const heard = mendSeam(this.held, outcome, this.note.sourceLang)
    const last = heard.at(-1)
    const mayGoOn = window.runsOn && outcome.length > 0 && last && lengthOf(last) <= LONGEST_HELD_MS
    this.held = mayGoOn ? heard.pop() : undefined
    if (!this.held) return this.commit(window.endMs, heard)
    const lastStored = heard.at(-1)
    if (!lastStored) return true
    return this.commit(Math.max(lastStored.endMs, this.held.startMs - KEPT_PAUSE_MS), heard)
  }

  private async commit(toMs: number, segments: Heard[]): Promise<boolean> {
    const { id, revision } = this.note
    const fromMs = this.tape.startMs
    const isStored = await this.services.transcript.commit(id, { revision, fromMs, toMs, segments })
    if (isStored) this.tape.forgetBefore(toMs)
    return isStored
  }

  private isLive(): boolean {
    return this.beganLive && this.note.audioMs - this.tape.startMs <= LIVE_REACH_MS
  }

  private newDemand(): Demand {
    const overdueAt = performance.now() + OVERDUE_AFTER_MS
    const urgencyNow = (): Urgency => {
      if (!this.isLive()) return 'backlog'
      return performance.now() < overdueAt ? 'live' : 'overdueLive'
    }
    return {
      userId: this.note.userId,
      signal: this.ending.signal,
      get urgency() {
        return urgencyNow()
      },
    }
  }
}
