import type { Lang, TranslationPairs, TranslationQuality } from '@hearleaf/contracts'
import type { Demand, Engine } from '../engine'

export type TranslationRequest = { text: string; from: Lang; to: Lang; quality: TranslationQuality }

export type TranslationEngine = Engine & {
  /** What it can translate now, best quality first. */
  pairs(): TranslationPairs[]
  /** Translates one sentence. Rejects when it fails, or when the result cannot be trusted. */
  translate(request: TranslationRequest, demand: Demand): Promise<string>
}
