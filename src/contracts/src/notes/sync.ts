import * as z from 'zod'
import { idSchema } from '../fields'
import { noteSchema } from './note'

/** `GET /sync?since=CURSOR`: the notes that changed, oldest change first. */
export const syncPageSchema = z.object({
  notes: z.array(noteSchema),
  deletedIds: z.array(idSchema),
  cursor: z.string(),
  more: z.boolean(),
})
export type SyncPage = z.infer<typeof syncPageSchema>
