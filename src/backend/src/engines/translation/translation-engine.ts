import type { Lang, TranslationPairs, TranslationQuality } from '@hearleaf/contracts'
import type { Demand, Engine } from '../engine'

export type Direction = { from: Lang; to: Lang }

export type TranslationRequest = Direction & {
  text: string
  quality: TranslationQuality
  /** Names in the text, which are to arrive unchanged. */
  names: readonly string[]
  isRecipe?: boolean
  /** The caller's own checks. An engine tries again where they fail. */
  accepts(translation: string): boolean
}

export type TranslationEngine = Engine & {
  /** What it can translate now, best quality first. */
  pairs(): TranslationPairs[]
  /** Translates one sentence. Null where no attempt could be trusted. Rejects when the engine fails. */
  translate(request: TranslationRequest, demand: Demand): Promise<string | null>
}
