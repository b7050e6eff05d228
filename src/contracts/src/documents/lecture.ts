import * as z from 'zod'
import { countSchema } from '../fields'
import { lineBaseSchema, lineSchema, lineTextSchema } from './line'

export const sectionSchema = lineBaseSchema.omit({ sources: true }).extend({
  heading: lineTextSchema,
  /** The index of its first segment. */
  startIndex: countSchema,
  points: z.array(lineSchema),
})
export type Section = z.infer<typeof sectionSchema>

export const lectureBodySchema = z.object({
  kind: z.literal('lecture'),
  title: lineTextSchema.optional(),
  summary: z.array(lineSchema),
  sections: z.array(sectionSchema),
  /** Each with the words that define it. */
  terms: z.array(lineBaseSchema.extend({ term: lineTextSchema, text: lineTextSchema })),
  /** Homework and exam hints. */
  hints: z.array(lineSchema),
})
export type LectureBody = z.infer<typeof lectureBodySchema>

export const generalBodySchema = z.object({
  kind: z.literal('general'),
  title: lineTextSchema.optional(),
  summary: z.array(lineSchema),
  points: z.array(lineSchema),
})
export type GeneralBody = z.infer<typeof generalBodySchema>
