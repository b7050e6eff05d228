import * as z from 'zod'
import { idSchema } from '../fields'
import { noteSchema } from './note'

export const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/)
    .default(''),
})

/** `GET /sync?since=CURSOR`: the notes that changed, oldest change first. */
export const syncPageSchema = z.object({
  notes: z.array(noteSchema),
  deletedIds: z.array(idSchema),
  cursor: z.string(),
  more: z.boolean(),
})
export type SyncPage = z.infer<typeof syncPageSchema>
