import * as z from 'zod'
import { lineSchema } from './line'

export const medicalBodySchema = z.object({
  kind: z.literal('medical'),
  complaint: z.array(lineSchema),
  history: z.array(lineSchema),
  plan: z.array(lineSchema),
  questions: z.array(lineSchema),
})
export type MedicalBody = z.infer<typeof medicalBodySchema>
