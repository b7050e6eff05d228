import type { SpeechEngine } from './speech/speech-engine'
import type { TranslationEngine } from './translation/translation-engine'
import type { VoiceEngine } from './voice/voice-engine'
import type { WordingEngine } from './wording/wording-engine'

/** One engine for each job. An entry point builds them and hands them to the server. */
export abstract class Engines {
  abstract readonly speech: SpeechEngine
  abstract readonly translation: TranslationEngine
  abstract readonly wording: WordingEngine
  abstract readonly premiumVoice: VoiceEngine
  abstract readonly myVoice: VoiceEngine
}
