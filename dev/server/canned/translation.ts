import type { TranslationEngine } from '@hearleaf/backend/src/engines/translation/translation-engine'
import { LANGUAGES } from '@hearleaf/contracts'
import { alwaysReady } from './ready'

/** Takes every pair, and answers with the text behind its target language: "[de] Good morning." */
export function createCannedTranslation(): TranslationEngine {
  return {
    ...alwaysReady,
    pairs: () => [{ from: LANGUAGES, to: LANGUAGES, quality: 'full' }],
    translate: async ({ text, to }) => `[${to}] ${text}`,
  }
}
