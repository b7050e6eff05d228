import { createRequire } from 'node:module'
import path from 'node:path'
import { SAMPLE_RATE } from '@hearleaf/contracts'
import { POCKET_FILES } from '../models/catalogue/voice'
import { serve } from '../pool/serve'
import type { Sound, VoiceRequest } from './voice-engine'

/** The part of sherpa-onnx-node that is used here. The package has no types. */
type Sherpa = {
  OfflineTts: new (config: { model: { pocket: Record<string, string>; numThreads: number } }) => {
    generate(request: { text: string; generationConfig: Generation }): Sound
  }
}
type Generation = {
  referenceAudio?: Float32Array
  referenceSampleRate: number
  numSteps: number
  silenceScale: number
}

/** A fatal error in sherpa-onnx ends its process, which the pool then replaces. */
serve<string, VoiceRequest, Sound>(async (folder) => {
  const { OfflineTts }: Sherpa = createRequire(import.meta.url)('sherpa-onnx-node')
  const paths = Object.entries(POCKET_FILES).map(([part, name]) => [part, path.join(folder, name)])
  const tts = new OfflineTts({ model: { pocket: Object.fromEntries(paths), numThreads: 1 } })

  return async ({ text, reading }) => {
    const generationConfig = {
      referenceAudio: reading,
      referenceSampleRate: SAMPLE_RATE,
      numSteps: 5,
      silenceScale: 1,
    }
    const { samples, sampleRate } = tts.generate({ text, generationConfig })
    return { samples, sampleRate }
  }
})
