import * as z from 'zod'
import { countSchema } from './fields'
import { type Lang, langSchema } from './languages'

/** The compact translator's work is labelled "basic", and is never used for a medical note. */
export const translationQualitySchema = z.enum(['basic', 'full'])
export type TranslationQuality = z.infer<typeof translationQualitySchema>

/** Every language of `from` translates into every other language of `to`. */
export const translationPairsSchema = z.object({
  from: z.array(langSchema),
  to: z.array(langSchema),
  quality: translationQualitySchema,
})
export type TranslationPairs = z.infer<typeof translationPairsSchema>

/** The best quality on offer for one direction, if any. `offers` comes best first. */
export const qualityFor = (
  offers: readonly TranslationPairs[],
  from: Lang,
  to: Lang
): TranslationQuality | undefined =>
  offers.find((offer) => offer.from.includes(from) && offer.to.includes(to))?.quality

export const noteTranslationQuerySchema = z.object({
  since: z.coerce.number().pipe(countSchema).default(0),
})

/** `GET /notes/:id/translation?since=VERSION`: what changed in the note's target language. */
export const noteTranslationSchema = z.object({
  lang: langSchema,
  revision: countSchema,
  version: countSchema,
  /** `failed` means that the engine did, or that no translations are left. */
  status: z.enum(['off', 'pending', 'done', 'failed', 'unsupported']),
  quality: translationQualitySchema.nullable(),
  /** `text` is null where no translation could be trusted, whatever the status. */
  segments: z.array(z.object({ index: countSchema, text: z.string().nullable() })),
  /** Every text and amount of the formatted document that has had its turn, whatever `since` is. */
  document: z.array(z.object({ original: z.string(), text: z.string().nullable() })),
})
export type NoteTranslation = z.infer<typeof noteTranslationSchema>

/** `POST /notes/:id/translation` turns translation on, changes its language, or retries it. */
export const noteTranslationRequestSchema = z.object({ lang: langSchema })

/** `GET /notes/:id/translation/cost?lang=LANG`: how many translations that request would spend. */
export const noteTranslationCostSchema = z.object({ translations: countSchema })

export const TRANSLATION_ERRORS = {
  pair_unsupported: [422, 'This server cannot translate between these languages.'],
  translation_failed: [503, 'Translation unavailable, retry.'],
} as const
