import type { Engines } from '@hearleaf/backend/src/engines/engines'
import { LANGUAGES } from '@hearleaf/contracts'
import { createCannedSpeech } from './speech'
import { createCannedTranslation } from './translation'
import { createCannedVoice } from './voice'
import { createCannedWording } from './wording'

export function createCannedEngines(): Engines {
  return {
    speech: createCannedSpeech(),
    translation: createCannedTranslation(),
    wording: createCannedWording(),
    premiumVoice: createCannedVoice(LANGUAGES),
    myVoice: createCannedVoice(['en']),
  }
}
