import { serve } from '../pool/serve'
import { toFloats } from '../to-floats'
import type { Voice } from './speech-engine'
import { VoiceDetector } from './voice-detector'

export type VoiceCall = { audio: Int16Array; memory?: Voice['memory'] }

serve(async () => {
  const detector = await VoiceDetector.open()
  return ({ audio, memory }: VoiceCall) => detector.detect(toFloats(audio), memory)
})
