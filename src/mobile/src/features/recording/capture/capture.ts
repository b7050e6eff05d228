import type { Gap } from '@hearleaf/contracts'
import type { Microphone } from '@/services/audio'
import type { Clock } from '@/services/clock'
import type { Tape } from './tape'

/** The last words before a call are still in the encoder when the system reports it. */
const TAIL_MS = 200
const QUIET_MS = 1500
const STALLED_MS = 5000
/** The quietest room is louder than this. A muted or covered-up input is not. */
const DEAD_DECIBELS = -90
const DEAD_MS = 8000

/** `fading` and `skipping` are a silenced run's last words, and the silence after them. */
type Mode = 'off' | 'keeping' | 'fading' | 'skipping'

/** The microphone, writing onto a tape, and the signs that it is still alive. */
export class Capture {
  private mode: Mode = 'off'
  private hasAudio = false
  private silencedAt = 0
  private lastLevelAt = 0
  private lastSoundAt = 0
  lastAudioAt = 0

  constructor(
    private readonly microphone: Microphone,
    private readonly clock: Clock,
    private readonly tape: Tape,
    private readonly onLevel: (decibels: number) => void
  ) {}

  get isOff(): boolean {
    return this.mode === 'off'
  }

  get isSilenced(): boolean {
    return this.mode === 'fading' || this.mode === 'skipping'
  }

  /** A file may be written in bursts, so between them the level meter vouches for it. */
  get isHearing(): boolean {
    const quietMs = this.since(Math.max(this.lastAudioAt, this.lastLevelAt))
    return this.mode === 'keeping' && this.hasAudio && quietMs < QUIET_MS
  }

  get isStalled(): boolean {
    return !this.isOff && this.since(this.lastAudioAt) >= STALLED_MS
  }

  get hearsOnlySilence(): boolean {
    return this.isHearing && this.lastLevelAt - this.lastSoundAt >= DEAD_MS
  }

  /** Gives false where the system will not hand the microphone over. */
  async start(gap: Gap | null): Promise<boolean> {
    await this.stop()
    const path = await this.tape.openRun(gap)
    try {
      await this.microphone.start(path, (decibels) => this.meter(decibels))
    } catch {
      await this.stop()
      return false
    }
    this.keep()
    return true
  }

  async stop(): Promise<void> {
    this.mode = 'off'
    // Whatever a recorder that fails to stop has written is on the disk all the same.
    await this.microphone.stop().catch(() => undefined)
    await this.tape.closeRun()
  }

  /** Gives whether audio has arrived that the note keeps. */
  async drain(): Promise<boolean> {
    const hasGrown = await this.tape.drain()
    if (hasGrown) this.lastAudioAt = this.clock.now()
    if (this.mode === 'fading' && this.since(this.silencedAt) >= TAIL_MS) await this.skip()
    if (!hasGrown || this.mode !== 'keeping') return false
    this.hasAudio = true
    return true
  }

  async silence(): Promise<void> {
    if (this.mode !== 'keeping') return
    this.mode = 'fading'
    this.silencedAt = this.clock.now()
    if (!this.hasAudio) await this.skip()
  }

  async unsilence(gap: Gap | null): Promise<void> {
    await this.tape.keep(gap)
    this.keep()
  }

  private async skip(): Promise<void> {
    await this.tape.skip()
    this.mode = 'skipping'
  }

  private keep(): void {
    this.mode = 'keeping'
    this.hasAudio = false
    this.lastAudioAt = this.lastSoundAt = this.clock.now()
  }

  private meter(decibels: number): void {
    this.lastLevelAt = this.clock.now()
    if (decibels > DEAD_DECIBELS) this.lastSoundAt = this.lastLevelAt
    this.onLevel(decibels)
  }

  private since(moment: number): number {
    return this.clock.now() - moment
  }
}
