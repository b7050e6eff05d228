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

export const formattedDocSchema = z.object({
  noteId: idSchema,
  docType: docTypeSchema,
  lang: langSchema,
  body: documentBodySchema.nullable(),
  status: z.enum(['pending', 'done', 'failed']),
  /** True for a medical document, which a clinician must verify. */
  isDraft: z.boolean(),
  /** False while every line is in the speakers' own words. */
  worded: z.boolean(),
  version: countSchema,
})
export type FormattedDoc = z.infer<typeof formattedDocSchema>

export const DOCUMENT_ERRORS = {
  not_enough_speech: [422, 'Not enough speech to format.'],
  no_recipe_found: [422, 'No recipe was found in this recording.'],
  format_language_unsupported: [422, 'This server cannot format this type in this language.'],
} as const
