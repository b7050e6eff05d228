import { LIMITS, LONGEST_CLIP_MS, WAV_HEADER_BYTES } from '@hearleaf/contracts'
import { concatBytes } from '@noble/hashes/utils.js'
import { ApiError } from '@/api/api-error'
import { RunFile } from '@/features/recording/capture/run-file'
import type { Files } from '@/services/storage'

const SHORTEST_MS = 300
/** AAC is cut between frames, up to one past what was asked for. */
const LONGEST_MS = LONGEST_CLIP_MS - 200
const MOST_BYTES = LIMITS.chunkBytes - WAV_HEADER_BYTES
/** The quietest speech is louder than this. */
const SILENT_DECIBELS = -70

/** A whole audio file. */
export type Clip = {
  bytes: Uint8Array
  mimeType: string
  /** Whether more of the take follows it. */
  continues: boolean
  /** Has the next clip start so far into this one. */
  pass(ms: number): void
}

/** What the microphone hears from one press of the talk button to its release. */
export class Take {
  readonly closed: Promise<void>
  isOpen = true
  private announceClose?: () => void
  private loudestDecibels?: number
  private offset = 0

  constructor(
    private readonly files: Files,
    readonly path: string
  ) {
    this.closed = new Promise((resolve) => (this.announceClose = resolve))
  }

  meter(decibels: number): void {
    this.loudestDecibels = Math.max(this.loudestDecibels ?? decibels, decibels)
  }

  close(): void {
    this.isOpen = false
    this.announceClose?.()
  }

  /** Null where what has not been passed is too short or too quiet to hold a word. */
  async nextClip(): Promise<Clip | null> {
    const { isOpen, offset, loudestDecibels = 0 } = this
    const file = loudestDecibels > SILENT_DECIBELS && (await RunFile.open(this.files, this.path))
    if (!file) return null
    const { framing } = file
    const samplesIn = (ms: number): number => Math.floor((ms * framing.sampleRate) / 1000)
    const audio = await file.read(offset, MOST_BYTES)
    const { bytes, samples } = framing.measure(audio, samplesIn(LONGEST_MS))
    if (samples < samplesIn(SHORTEST_MS)) return null
    return {
      bytes: concatBytes(framing.header(bytes), audio.subarray(0, bytes)),
      mimeType: framing.mimeType,
      continues: isOpen || samples >= samplesIn(LONGEST_MS) || audio.length === MOST_BYTES,
      pass: (ms) => (this.offset = offset + framing.measure(audio, samplesIn(ms)).bytes),
    }
  }

  async wholeClip(): Promise<Clip> {
    await this.closed
    const clip = await this.nextClip()
    if (!clip) throw new ApiError('nothing_heard')
    return clip
  }

  discard(): Promise<void> {
    return this.files.remove(this.path)
  }
}
