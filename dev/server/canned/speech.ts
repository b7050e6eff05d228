import type { SpeechEngine } from '@hearleaf/backend/src/engines/speech/speech-engine'
import { LANGUAGES } from '@hearleaf/contracts'
import { alwaysReady } from './ready'

export function createCannedSpeech(): SpeechEngine {
  return { ...alwaysReady, languages: () => LANGUAGES.map((lang) => ({ lang, weak: false })) }
}
