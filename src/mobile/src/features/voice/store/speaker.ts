import type { Lang } from '@hearleaf/contracts'
import { createStore } from 'zustand/vanilla'
import type { ClaimAudio } from '@/features/recording/hooks/useAudioClaim'
import type { DeviceVoice } from '@/services/audio'
import { splitSpeech } from '../utils/split-speech'
import type { ServerVoices } from './server-voices'

export type Speech = {
  key: string
  text: string
  lang: Lang
  /** Whether the account's owner wrote or said it. My Voice speaks nothing else. */
  isOwn?: boolean
}

type Surroundings = {
  voice: DeviceVoice
  /** Without them, the device reads everything. */
  serverVoices?: ServerVoices
  claim: ClaimAudio
  onNoVoice(lang: Lang): void
  onError(error: unknown): void
}

type Reading = { controller: AbortController; isAsked: boolean; hasAudio: boolean }

/** Reads texts aloud, one after another. It gives way to whatever claims the audio next. */
export class Speaker {
  /** The key of the text that is being read. */
  readonly store = createStore<string | null>(() => null)
  private readonly knownVoiceless = new Set<Lang>()
  private reading?: Reading

  constructor(private readonly surroundings: Surroundings) {}

  /**
   * Replaces what it was reading. It resolves at the end or when stopped, and never rejects. What
   * nobody asked for pauses no recording, and names a missing voice only once.
   */
  async read(speeches: readonly Speech[], { isAsked = true } = {}): Promise<void> {
    const silenced = this.stop()
    const reading = { controller: new AbortController(), isAsked, hasAudio: false }
    this.reading = reading
    this.store.setState(speeches[0]?.key ?? null, true)
    try {
      await silenced
      if (await this.hasVoicesFor(speeches, reading)) await this.sayAll(speeches, reading)
    } catch (error) {
      this.surroundings.onError(error)
    }
    if (this.reading === reading) this.rest()
  }

  async stop(): Promise<void> {
    const { voice, serverVoices } = this.surroundings
    const hadAudio = this.reading?.hasAudio
    this.rest()
    if (hadAudio) await Promise.all([voice.stop(), serverVoices?.silence()])
  }

  private rest(): void {
    this.reading?.controller.abort()
    this.reading = undefined
    this.store.setState(null, true)
  }

  private async hasVoicesFor(speeches: readonly Speech[], reading: Reading): Promise<boolean> {
    const forDevice = speeches.filter((speech) => !this.surroundings.serverVoices?.voiceFor(speech))
    for (const lang of new Set(forDevice.map((speech) => speech.lang))) {
      if (!(await this.hasDeviceVoice(lang, reading))) return false
    }
    return true
  }

  private async hasDeviceVoice(lang: Lang, { isAsked }: Reading): Promise<boolean> {
    const { voice, onNoVoice } = this.surroundings
    if (await voice.canSpeak(lang)) return true
    if (isAsked || !this.knownVoiceless.has(lang)) onNoVoice(lang)
    this.knownVoiceless.add(lang)
    return false
  }

  private async sayAll(speeches: readonly Speech[], reading: Reading): Promise<void> {
    const stopped = reading.controller.signal
    if (stopped.aborted) return
    const giveWay = (): unknown => (stopped.aborted ? undefined : this.stop())
    const release = await this.surroundings.claim(giveWay, { ask: reading.isAsked })
    if (!release) return
    reading.hasAudio = true
    try {
      for (const speech of speeches) {
        if (stopped.aborted) return
        this.store.setState(speech.key, true)
        await this.say(speech, reading)
      }
    } finally {
      release()
    }
  }

  /** The device takes over wherever a server's voice leaves off. */
  private async say(speech: Speech, reading: Reading): Promise<void> {
    const { voice, serverVoices } = this.surroundings
    const stopped = reading.controller.signal
    const unspoken = serverVoices ? await serverVoices.speak(speech, stopped) : speech.text
    if (!unspoken || stopped.aborted) return
    if (!(await this.hasDeviceVoice(speech.lang, reading))) return
    for (const piece of splitSpeech(unspoken)) {
      if (!stopped.aborted) await voice.speak(piece, speech.lang)
    }
  }
}
