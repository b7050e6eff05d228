import * as z from 'zod'
import { countSchema } from '../fields'
import { lineSchema, lineTextSchema } from './line'

export const lectureBodySchema = z.object({
  kind: z.literal('lecture'),
  title: z.string().optional(),
  summary: z.array(lineSchema),
  sections: z.array(
    z.object({
      id: z.string(),
      heading: lineTextSchema,
      startIndex: countSchema,
      points: z.array(lineSchema),
    })
  ),
  terms: z.array(lineSchema.extend({ term: lineTextSchema })),
  /** Homework and exam hints. */
  hints: z.array(lineSchema),
})
export type LectureBody = z.infer<typeof lectureBodySchema>

export const generalBodySchema = z.object({
  kind: z.literal('general'),
  title: z.string().optional(),
  summary: z.array(lineSchema),
  points: z.array(lineSchema),
})
export type GeneralBody = z.infer<typeof generalBodySchema>
