import { type Gap, type NoteAction, type NoteState, nextNoteState } from '@hearleaf/contracts'
import pLimit from 'p-limit'
import type { Account } from '@/features/account/account'
import type { EarlyEnd } from '@/features/notes/store/notes.table'
import type { AudioSessionEvent, Notice } from '@/services/audio'
import { Alarm } from '@/services/clock'
import { Capture } from '../capture/capture'
import { LiveAudio } from '../capture/live-audio'
import { Tape } from '../capture/tape'

/** The microphone's own tick comes every 250 ms. This one stands in when that stalls or dies. */
const TICK_MS = 300
const RETRY_MS = 2000
const ROOM_CHECK_MS = 5000
/** Left free, so that the database can still record what was saved. */
export const RESERVED_BYTES = 20 * 1024 ** 2
export const LEVELS_SHOWN = 16

/** `waiting` is a run whose audio is not arriving, and `saving` a stop that is not stored yet. */
export type Phase = 'waiting' | 'recording' | 'paused' | 'interrupted' | 'saving'

export type RecordingView = {
  noteId: string
  phase: Phase
  interruption: Gap['cause'] | null
  positionMs: number
  /** The latest levels in decibels, oldest first. */
  levels: readonly number[]
  hearsOnlySilence: boolean
  isSaveFailing: boolean
}

/** An interruption, from when it begins until audio is kept again. A pause stops its clock. */
type Loss = { cause: Gap['cause']; earlierMs: number; since: number | null }

type Listener = {
  onChange(view: RecordingView): void
  onEnd(earlyEnd: EarlyEnd | null): Promise<void>
}

/** One note's recording, from the first run to Stop. Taps, events and ticks take turns. */
export class Recording {
  private readonly turns = pLimit(1)
  private readonly tape: Tape
  private readonly capture: Capture
  private readonly ticker: Alarm
  private readonly subscriptions: (() => void)[]
  private state: NoteState = 'recording'
  private loss: Loss | null = null
  private earlyEnd: EarlyEnd | null = null
  private levels: readonly number[] = []
  private nextRetryAt = 0
  private nextRoomCheckAt = 0
  private isSaveFailing = false
  private isOver = false

  constructor(
    private readonly account: Account,
    readonly noteId: string,
    private readonly listener: Listener
  ) {
    const { clock, services } = account
    const liveAudio = new LiveAudio(account, noteId)
    this.tape = new Tape(account, noteId, (piece) => liveAudio.add(piece))
    this.capture = new Capture(services.microphone, clock, this.tape, (decibels) => {
      this.levels = [...this.levels, decibels].slice(-LEVELS_SHOWN)
      this.requestTick()
    })
    this.ticker = new Alarm(clock)
    this.subscriptions = [
      liveAudio.close,
      account.transcripts.watch(noteId),
      services.audioSession.subscribe((event) => this.inTurn(() => this.onSessionEvent(event))),
    ]
  }

  get positionMs(): number {
    return this.tape.positionMs
  }

  /** Gives whether the microphone opened. If it did not, the recording is over. */
  async start(ongoing: Notice): Promise<boolean> {
    await this.inTurn(async () => {
      const isOpen = await this.account.services.audioSession
        .begin(ongoing)
        .then(() => this.capture.start(null))
        .catch(() => false)
      if (!isOpen) await this.finish(null)
    })
    return this.state !== 'stopped'
  }

  pause(): Promise<void> {
    return this.inTurn(async () => {
      await this.endRun('pause')
      if (this.loss) this.loss = { ...this.loss, earlierMs: this.gap()!.lengthMs, since: null }
    })
  }

  resume(): Promise<void> {
    return this.inTurn(async () => {
      if (this.state === 'paused') await this.act('resume')
      if (this.state !== 'stopped' && this.capture.isOff) await this.restart()
    })
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.finish(null))
  }

  /** Gives up on a stop that cannot be stored. The note is recovered when its account next opens. */
  abandon(): Promise<void> {
    return this.inTurn(() => this.end())
  }

  private inTurn(work: () => Promise<unknown>): Promise<void> {
    return this.turns(async () => {
      if (this.isOver) return
      try {
        await work()
        this.isSaveFailing = false
      } catch (error) {
        if (!this.isSaveFailing) this.account.report(error)
        this.isSaveFailing = true
        this.nextRoomCheckAt = 0
      }
      if (this.isOver) return
      this.listener.onChange(this.view())
      const isAtRest = this.state === 'paused' && !this.isSaveFailing
      if (!isAtRest) this.ticker.set(TICK_MS, () => this.requestTick())
    })
  }

  private requestTick(): void {
    if (this.turns.pendingCount === 0) void this.inTurn(() => this.tick())
  }

  private async tick(): Promise<void> {
    const { capture } = this
    if (this.state === 'stopped') return this.finish(null)
    if (this.state === 'paused') return this.tape.closeRun()
    if (await this.isOutOfRoom()) return this.finish('disk_full')
    // The end of an interruption may never be reported, and what is skipped is gone, so ask first.
    if (capture.isSilenced && (await this.isMicrophoneFree())) await capture.unsilence(this.gap())
    await this.drain()
    if (this.tape.isFull) return this.finish('too_long')
    if (capture.isStalled) await this.lose('microphone')
    if (capture.isOff && (await this.isRetryDue())) await this.restart()
  }

  private async onSessionEvent(event: AudioSessionEvent): Promise<void> {
    const { capture } = this
    if (this.state === 'paused' || this.state === 'stopped') return
    if (event.kind === 'began' && event.recorder === 'silenced') {
      await capture.silence()
      await this.interrupt(event.cause)
    } else if (event.kind === 'began') {
      await this.lose(event.cause)
      this.nextRetryAt = this.account.clock.now() + RETRY_MS
    } else if (event.kind === 'reset') {
      await this.lose('microphone')
      await this.restart()
    } else if (event.kind === 'ended' && capture.isOff) {
      await this.restart()
    } else {
      await this.tick()
    }
  }

  private async drain(): Promise<void> {
    if (!(await this.capture.drain())) return
    this.loss = null
    await this.act('regain')
  }

  private async endRun(action: NoteAction): Promise<void> {
    const { positionMs } = this
    const isKeeping = !this.capture.isSilenced
    // Neither may wait for the other: a full disk must not keep the microphone open.
    await Promise.all([this.act(action), this.capture.stop()])
    if (isKeeping && this.positionMs > positionMs) this.loss = null
  }

  private async lose(cause: Gap['cause']): Promise<void> {
    await this.endRun('interrupt')
    await this.interrupt(cause, this.capture.lastAudioAt)
  }

  private interrupt(cause: Gap['cause'], since = this.account.clock.now()): Promise<void> {
    this.loss = { cause, earlierMs: 0, ...this.loss, since: this.loss?.since ?? since }
    return this.act('interrupt')
  }

  private async restart(): Promise<void> {
    this.nextRetryAt = this.account.clock.now() + RETRY_MS
    if (!(await this.capture.start(this.gap()))) await this.interrupt('microphone')
  }

  /** If this fails, as it can on a full disk, each tick tries again. */
  private async finish(earlyEnd: EarlyEnd | null): Promise<void> {
    this.state = 'stopped'
    this.earlyEnd ??= earlyEnd
    this.listener.onChange(this.view())
    await this.capture.stop()
    await this.tape.finish(this.earlyEnd)
    await this.end()
  }

  private async end(): Promise<void> {
    this.isOver = true
    this.ticker.clear()
    for (const unsubscribe of this.subscriptions) unsubscribe()
    await this.listener.onEnd(this.earlyEnd)
  }

  private async act(action: NoteAction): Promise<void> {
    const state = nextNoteState(this.state, action)
    if (state === this.state) return
    this.state = state
    // The stored state only informs, so the recording goes on whether or not it can be written.
    await this.account.editor
      .change(this.noteId, { state })
      .catch((error) => this.account.report(error))
  }

  private gap(): Gap | null {
    if (!this.loss) return null
    const { cause, earlierMs, since } = this.loss
    const latestMs = since === null ? 0 : Math.max(0, this.account.clock.now() - since)
    return { cause, lengthMs: earlierMs + latestMs }
  }

  /** With the keyboard up, a retry would take the microphone back from dictation. */
  private async isRetryDue(): Promise<boolean> {
    const { foreground, keyboard } = this.account.services.system.attention()
    if (this.account.clock.now() < this.nextRetryAt || (foreground && keyboard)) return false
    return this.isMicrophoneFree()
  }

  private isMicrophoneFree(): Promise<boolean> {
    return this.account.services.audioSession.isMicrophoneAvailable()
  }

  private async isOutOfRoom(): Promise<boolean> {
    const { clock, audioCache } = this.account
    if (clock.now() < this.nextRoomCheckAt) return false
    this.nextRoomCheckAt = clock.now() + ROOM_CHECK_MS
    return !(await audioCache.makeRoom(RESERVED_BYTES))
  }

  private view(): RecordingView {
    const { noteId, state, capture, positionMs, levels, isSaveFailing } = this
    const isWaiting = state === 'recording' && !capture.isHearing
    return {
      noteId,
      phase: state === 'stopped' ? 'saving' : isWaiting ? 'waiting' : state,
      interruption: state === 'interrupted' ? (this.loss?.cause ?? 'microphone') : null,
      positionMs,
      levels,
      hearsOnlySilence: capture.hearsOnlySilence,
      isSaveFailing,
    }
  }
}
