import type { Lang } from '@hearleaf/contracts'
import { createStore } from 'zustand/vanilla'
import type { ClaimAudio } from '@/features/recording/hooks/useAudioClaim'
import type { DeviceVoice } from '@/services/audio'
import { splitSpeech } from '../utils/split-speech'

export type Speech = { key: string; text: string; lang: Lang }

type Surroundings = {
  voice: DeviceVoice
  claim: ClaimAudio
  onNoVoice(lang: Lang): void
  onError(error: unknown): void
}

/** Reads texts aloud, one after another. It gives way to whatever claims the audio next. */
export class Speaker {
  /** The key of the text that is being read. */
  readonly store = createStore<string | null>(() => null)
  private reading?: AbortController

  constructor(private readonly surroundings: Surroundings) {}

  /** Replaces what it was reading. It resolves at the end or when stopped, and never rejects. */
  async read(speeches: readonly Speech[]): Promise<void> {
    const silenced = this.stop()
    const reading = new AbortController()
    this.reading = reading
    try {
      await silenced
      if (await this.hasVoicesFor(speeches)) await this.say(speeches, reading.signal)
    } catch (error) {
      this.surroundings.onError(error)
    }
    if (this.reading === reading) this.rest()
  }

  async stop(): Promise<void> {
    const wasSpeaking = this.store.getState() !== null
    this.rest()
    if (wasSpeaking) await this.surroundings.voice.stop()
  }

  private rest(): void {
    this.reading?.abort()
    this.reading = undefined
    this.store.setState(null, true)
  }

  private async hasVoicesFor(speeches: readonly Speech[]): Promise<boolean> {
    const { voice, onNoVoice } = this.surroundings
    for (const lang of new Set(speeches.map((speech) => speech.lang))) {
      if (await voice.canSpeak(lang)) continue
      onNoVoice(lang)
      return false
    }
    return true
  }

  private async say(speeches: readonly Speech[], stopped: AbortSignal): Promise<void> {
    const { voice, claim } = this.surroundings
    if (stopped.aborted) return
    const release = await claim(() => (stopped.aborted ? undefined : this.stop()))
    if (!release) return
    try {
      for (const { key, text, lang } of speeches) {
        for (const piece of splitSpeech(text)) {
          if (stopped.aborted) return
          this.store.setState(key, true)
          await voice.speak(piece, lang)
        }
      }
    } finally {
      release()
    }
  }
}
