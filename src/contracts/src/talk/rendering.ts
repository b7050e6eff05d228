import * as z from 'zod'
import { typedText } from '../fields'
import { LIMITS } from '../limits'
import { type TranslationQuality, translationQualitySchema } from '../translation'

export const LONGEST_CLIP_MS = 60_000

/** What someone typed to be translated, or to send. */
export const wordsSchema = typedText(LIMITS.textCodePoints).min(1)

/** Why a reader gets the original. */
export const untranslatedSchema = z.enum([
  'pair_unsupported',
  'translation_failed',
  'out_of_translations',
])

/** A text in its reader's language. All is null while that is awaited, or where it is the same. */
export const renderingSchema = z.object({
  translated: z.string().nullable(),
  quality: translationQualitySchema.nullable(),
  /** With `partial`, some sentences of `translated` stand in the original. */
  problem: z.enum([...untranslatedSchema.options, 'partial']).nullable(),
})
export type Rendering = z.infer<typeof renderingSchema>

export const NO_RENDERING: Rendering = { translated: null, quality: null, problem: null }

export const isUntried = ({ translated, problem }: Rendering): boolean =>
  translated === null && problem === null

/** Whether another try can give more, on a server that offers this quality for the pair. */
export function isWorthRetrying(
  { quality, problem }: Rendering,
  offered: TranslationQuality | undefined
): boolean {
  if (problem === 'translation_failed' || problem === 'out_of_translations') return true
  if (problem === 'pair_unsupported') return offered !== undefined
  return quality === 'basic' && offered === 'full'
}
