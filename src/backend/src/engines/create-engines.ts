import type { Environment } from '@/config/environment'
import type { Log } from '@/config/log'
import { createEngineContext } from './engine-context'
import type { Engines } from './engines'
import { createSpeechEngine } from './speech/create-speech-engine'
import { createTranslationEngine } from './translation/create-translation-engine'
import { createMyVoice } from './voice/create-my-voice'
import { createPremiumVoice } from './voice/create-premium-voice'
import { createWordingEngine } from './wording/create-wording-engine'

/** The real engines. Nothing is fetched or started until they are prepared. */
export function createEngines(environment: Environment, log: Log): Engines {
  const context = createEngineContext(environment, log)
  return {
    speech: createSpeechEngine(context),
    translation: createTranslationEngine(context),
    wording: createWordingEngine(context),
    premiumVoice: createPremiumVoice(context),
    myVoice: createMyVoice(context),
  }
}
