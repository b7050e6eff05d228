import { type Gap, writeWavHeader } from '@hearleaf/contracts'
import type { AudioSession, AudioSessionEvent, Microphone, Notice } from '@/services/audio'
import type { MemoryFiles } from './memory-files'
import { FRAME_MS, SILENCED_FRAME, type Sound } from './sound'

export type Platform = 'ios' | 'android'

export const FORMATS = { ios: 'wav', android: 'aac' } as const

const APPLE_HEADER_BYTES = 4096
const FORMAT_END = 36

/** `audio` is all that reached the disk after the file's header. */
export type WrittenRun = { path: string; audio: Uint8Array[] }

type Run = WrittenRun & { onLevel(decibels: number): void; unwritten: Uint8Array; spareMs: number }

/** Padded, and with the sizes of zero that a recorder leaves when it is cut off. */
function appleHeader(): Uint8Array {
  const plain = writeWavHeader(0)
  const filler = Buffer.alloc(APPLE_HEADER_BYTES - plain.length)
  filler.write('FLLR')
  filler.writeUInt32LE(filler.length - 8, 4)
  return Buffer.concat([plain.subarray(0, FORMAT_END), filler, plain.subarray(FORMAT_END)])
}

/**
 * A phone's microphone and audio session. When something takes the microphone, iOS stops the
 * recorder and refuses a new one, while Android goes on writing silence.
 */
export class AudioHardware implements Microphone, AudioSession {
  readonly format: Microphone['format']
  readonly runs: WrittenRun[] = []
  permission: 'granted' | 'denied' = 'granted'
  decibels = -25
  /** How many bytes a write keeps back, so that a file can end in the middle of a frame. */
  heldBack = (): number => 3
  isSessionOpen = false
  isAwakeForUploads = false
  reminder: Notice | null = null
  refusedStarts = 0
  private run: Run | null = null
  private taker: Gap['cause'] | null = null
  private frame = 0
  private readonly listeners = new Set<(event: AudioSessionEvent) => void>()

  constructor(
    private readonly platform: Platform,
    private readonly disk: MemoryFiles,
    private sound: Sound
  ) {
    this.format = FORMATS[platform]
  }

  get isRecording(): boolean {
    return this.run !== null
  }

  /** A sound goes on only while it is being recorded, so what the phone heard has no holes. */
  play(sound: Sound = this.sound): void {
    this.sound = sound
    this.frame = 0
  }

  advance(ms: number): void {
    const { run } = this
    if (!run) return
    const length = Math.floor((run.spareMs + ms) / FRAME_MS)
    run.spareMs = (run.spareMs + ms) % FRAME_MS
    const frames = Array.from({ length }, () =>
      this.taker ? SILENCED_FRAME : this.sound(this.frame++)
    )
    run.unwritten = Buffer.concat([run.unwritten, ...frames])
    this.flush(run, this.heldBack())
    run.onLevel(this.taker ? -160 : this.decibels)
  }

  take(cause: Gap['cause'], { isReported } = { isReported: true }): void {
    this.taker = cause
    if (this.platform === 'ios') void this.stop()
    if (isReported) this.reportTaken(cause)
  }

  giveBack({ isReported } = { isReported: true }): void {
    this.taker = null
    if (isReported) this.emit({ kind: 'ended' })
  }

  resetMedia(): void {
    this.run = null
    this.emit({ kind: 'reset' })
  }

  /** What the death of the app does to its recorder. */
  abandon(): void {
    this.run = null
    this.isSessionOpen = false
    this.isAwakeForUploads = false
    this.listeners.clear()
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    return this.permission
  }

  async openSettings(): Promise<void> {}

  async start(path: string, onLevel: (decibels: number) => void): Promise<void> {
    if (this.taker && this.platform === 'ios') {
      this.refusedStarts += 1
      throw new Error('The audio session cannot be activated')
    }
    this.run = { path, onLevel, audio: [], unwritten: new Uint8Array(), spareMs: 0 }
    this.runs.push(this.run)
    this.disk.append(path, this.format === 'wav' ? appleHeader() : new Uint8Array())
    if (this.taker) this.reportTaken(this.taker)
  }

  async stop(): Promise<void> {
    if (this.run) this.flush(this.run, 0)
    this.run = null
  }

  async begin(): Promise<void> {
    this.isSessionOpen = true
  }

  async end(): Promise<void> {
    this.isSessionOpen = false
  }

  async beginUploads(): Promise<void> {
    this.isAwakeForUploads = true
  }

  endUploads(): void {
    this.isAwakeForUploads = false
  }

  /** iOS can tell only of a call. */
  async isMicrophoneAvailable(): Promise<boolean> {
    return this.platform === 'ios' ? this.taker !== 'call' : this.taker === null
  }

  async remind(notice: Notice | null): Promise<void> {
    this.reminder = notice
  }

  subscribe(listener: (event: AudioSessionEvent) => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  private flush(run: Run, heldBack: number): void {
    const end = Math.max(0, run.unwritten.length - heldBack)
    run.audio.push(this.disk.append(run.path, run.unwritten.subarray(0, end)))
    run.unwritten = run.unwritten.subarray(end)
  }

  private reportTaken(cause: Gap['cause']): void {
    this.emit({ kind: 'began', cause, recorder: this.platform === 'ios' ? 'stopped' : 'silenced' })
  }

  private emit(event: AudioSessionEvent): void {
    for (const listener of this.listeners) listener(event)
  }
}
