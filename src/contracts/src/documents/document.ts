import * as z from 'zod'
import { countSchema, idSchema } from '../fields'
import { langSchema } from '../languages'
import { docTypeSchema } from '../notes'
import { generalBodySchema, lectureBodySchema } from './lecture'
import { medicalBodySchema } from './medical'
import { meetingBodySchema } from './meeting'
import { recipeBodySchema } from './recipe'

export const documentBodySchema = z.discriminatedUnion('kind', [
  lectureBodySchema,
  generalBodySchema,
  meetingBodySchema,
  recipeBodySchema,
  medicalBodySchema,
])
export type DocumentBody = z.infer<typeof documentBodySchema>

export const DOCUMENT_ERRORS = {
  document_not_found: [404, 'This note has no formatted document.'],
  document_replaced: [409, 'The note has been formatted again since these edits were made.'],
  document_too_long: [413, 'A document may hold at most 5,000 lines.'],
  not_enough_speech: [422, 'Not enough speech to format.'],
  no_recipe_found: [422, 'No recipe was found in this recording.'],
  format_language_unsupported: [422, 'This server cannot format this type in this language.'],
  format_failed: [500, 'Formatting failed. Try again.'],
} as const
export type DocumentErrorCode = keyof typeof DOCUMENT_ERRORS

export const MOST_DOCUMENT_LINES = 5000

/** Counts the passages that the wording model reads. A failed one keeps the speakers' own words. */
export const formatProgressSchema = z.object({
  total: countSchema,
  done: countSchema,
  failed: countSchema,
})
export type FormatProgress = z.infer<typeof formatProgressSchema>

export const formattedDocSchema = z.object({
  noteId: idSchema,
  docType: docTypeSchema,
  lang: langSchema,
  /** It can be shown in every status: while a run has nothing yet, or after it failed, it is the earlier one. */
  body: documentBodySchema.nullable(),
  status: z.enum(['pending', 'done', 'failed']),
  progress: formatProgressSchema,
  /** Why the status is `failed`. A failed run costs nothing. */
  failure: z
    .enum([...(Object.keys(DOCUMENT_ERRORS) as DocumentErrorCode[]), 'out_of_format_runs'])
    .nullable(),
  /** True for a medical document, which a clinician must verify. */
  isDraft: z.boolean(),
  /** False while every line is in the speakers' own words. */
  worded: z.boolean(),
  /** The user has changed it, so formatting again should ask first. */
  edited: z.boolean(),
  /** Counts the bodies that formatting has made. A line's id means nothing in another edition. */
  edition: countSchema,
  version: countSchema,
})
export type FormattedDoc = z.infer<typeof formattedDocSchema>
export type FormatFailure = NonNullable<FormattedDoc['failure']>

/** `POST /notes/:id/format`. With the `edition` that it is to replace, a late request is harmless. */
export const formatRequestSchema = z.object({ edition: countSchema.optional() })
export type FormatRequest = z.infer<typeof formatRequestSchema>
