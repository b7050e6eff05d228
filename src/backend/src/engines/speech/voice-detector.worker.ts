import { serve } from '../pool/serve'
import type { Voice } from './speech-engine'
import { VoiceDetector } from './voice-detector'

export type VoiceCall = { audio: Float32Array; memory?: Voice['memory'] }

serve(async () => {
  const detector = await VoiceDetector.open()
  return ({ audio, memory }: VoiceCall) => detector.detect(audio, memory)
})
