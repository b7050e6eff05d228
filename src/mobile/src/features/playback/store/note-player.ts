import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import { type AudioSpan, locateAudio } from '@/features/recording/capture/local-audio'
import type { ClaimAudio } from '@/features/recording/hooks/useAudioClaim'
import type { Player } from '@/services/audio'
import type { NoteAudio } from './note-audio'

/** Android fails on a seek to the very end of a file. */
const END_MARGIN_MS = 100
/** iOS reports a call as the end of the file. An end this far from the real one is such a call. */
const FALSE_END_MS = 2000

export type Excerpt = { startMs: number; endMs: number }

export type PlayerState = {
  isPlaying: boolean
  positionMs: number
  speed: number
  /** Rises whenever the listener starts or moves the playback, so that text can follow again. */
  cues: number
  /** The stretches that are still to be played, where it is not the whole note. */
  excerpts: readonly Excerpt[]
}

type Surroundings = { device: Player; claim: ClaimAudio; onError(error: unknown): void }

/** Plays a note as one timeline, whatever files it lies in. Its state changes before the device does. */
export class NotePlayer {
  readonly store = createStore<PlayerState>(() => ({
    isPlaying: false,
    positionMs: 0,
    speed: 1,
    cues: 0,
    excerpts: [],
  }))
  private readonly deviceTurns = pLimit(1)
  /** Rises with each command, which voids what an earlier one is still waiting for. */
  private command = 0
  private claim?: ReturnType<ClaimAudio>
  private loadedPath?: string
  /** Set only once the device has followed the last command. Until then its reports are stale. */
  private sounding?: AudioSpan

  constructor(
    readonly audio: NoteAudio,
    private readonly surroundings: Surroundings
  ) {}

  /** Without a moment it carries on, or starts again once the end has been reached. */
  play(fromMs?: number): void {
    const { positionMs } = this.store.getState()
    this.cue(fromMs ?? (positionMs < this.audio.durationMs ? positionMs : 0))
    this.start()
  }

  /** Plays just these stretches, and pauses after the last. */
  playExcerpts(excerpts: readonly Excerpt[]): void {
    if (!excerpts[0]) return
    this.play(excerpts[0].startMs)
    this.store.setState({ excerpts })
  }

  pause(): void {
    this.halt()
    this.drive(async (device) => this.loadedPath && device.pause())
  }

  seek(toMs: number): void {
    this.cue(toMs)
    if (this.store.getState().isPlaying) this.start()
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed })
    this.drive(async (device) => this.loadedPath && device.setSpeed(speed))
  }

  close(): void {
    this.audio.cancelDownload()
    void this.claim?.then((release) => release?.())
    this.unload().catch(this.surroundings.onError)
  }

  private cue(toMs: number): void {
    const positionMs = Math.max(0, Math.min(toMs, this.audio.durationMs))
    this.store.setState(({ cues }) => ({ positionMs, cues: cues + 1, excerpts: [] }))
  }

  private start(positionMs = this.store.getState().positionMs): void {
    const command = ++this.command
    const isCurrent = (): boolean => command === this.command
    this.sounding = undefined
    this.store.setState({ isPlaying: true, positionMs })
    this.sound(positionMs, isCurrent).catch((error) => {
      if (!isCurrent()) return
      this.pause()
      this.surroundings.onError(error)
    })
  }

  private halt(): void {
    this.command += 1
    this.sounding = undefined
    this.store.setState({ isPlaying: false })
  }

  private async sound(positionMs: number, isCurrent: () => boolean): Promise<void> {
    const located = locateAudio(await this.audio.spans(), positionMs)
    if (!isCurrent()) return
    if (!located) return this.pause()
    this.claim ??= this.surroundings.claim(() => this.unload())
    if (!(await this.claim)) return this.unload()
    await this.deviceTurns(async () => {
      if (isCurrent()) await this.load(located.span, located.fileMs)
      if (isCurrent()) this.sounding = located.span
    })
  }

  private async load(span: AudioSpan, fileMs: number): Promise<void> {
    const { device } = this.surroundings
    const lastMs = span.fileStartMs + span.endMs - span.startMs - END_MARGIN_MS
    const startMs = Math.max(0, Math.min(fileMs, lastMs))
    if (this.loadedPath === span.path) {
      await device.seek(startMs)
      return device.resume()
    }
    this.loadedPath = undefined
    await device.play(span.path, {
      startMs,
      speed: this.store.getState().speed,
      onProgress: (reachedMs) => this.onProgress(reachedMs),
      // In turn, since a very short file can end before `play` has resolved.
      onEnd: () => this.drive(async () => this.onEnd(span.path)),
    })
    this.loadedPath = span.path
  }

  private unload(): Promise<void> {
    this.halt()
    this.claim = undefined
    return this.deviceTurns(async () => {
      if (!this.loadedPath) return
      this.loadedPath = undefined
      await this.surroundings.device.stop()
    })
  }

  private onProgress(fileMs: number): void {
    const span = this.sounding
    if (!span) return
    const positionMs = span.startMs + Math.max(0, fileMs - span.fileStartMs)
    this.store.setState({ positionMs: Math.min(positionMs, span.endMs) })
    const [excerpt, ...later] = this.store.getState().excerpts
    if (excerpt && positionMs >= excerpt.endMs) {
      if (later[0]) this.start(later[0].startMs)
      else this.pause()
      this.store.setState({ excerpts: later })
    } else if (positionMs >= span.endMs) {
      this.start(span.endMs)
    }
  }

  private onEnd(path: string): void {
    if (this.loadedPath !== path) return
    this.loadedPath = undefined
    const span = this.sounding
    const { isPlaying, positionMs } = this.store.getState()
    if (!isPlaying) return
    if (!span) this.start()
    else if (span.endMs - positionMs > FALSE_END_MS) this.halt()
    else this.start(span.endMs)
  }

  private drive(work: (device: Player) => Promise<unknown>): void {
    this.deviceTurns(work, this.surroundings.device).catch(this.surroundings.onError)
  }
}
