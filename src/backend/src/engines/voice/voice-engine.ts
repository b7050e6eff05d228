import type { Lang } from '@hearleaf/contracts'
import type { Demand, Engine } from '../engine'

export type VoiceRequest = {
  text: string
  lang: Lang
  /** For an engine that copies a voice: its owner's reading, mono at 16 kHz. */
  reading?: Float32Array
}

export type Sound = { samples: Float32Array; sampleRate: number }

export type VoiceEngine = Engine & {
  /** What it can speak now. */
  languages(): Lang[]
  speak(request: VoiceRequest, demand: Demand): Promise<Sound>
}
