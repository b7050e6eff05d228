import type { Engines } from '@hearleaf/backend/src/engines/engines'
import { createCannedSpeech } from './speech'
import { createCannedTranslation } from './translation'
import { createCannedWording } from './wording'

export function createCannedEngines(): Engines {
  return {
    speech: createCannedSpeech(),
    translation: createCannedTranslation(),
    wording: createCannedWording(),
  }
}
