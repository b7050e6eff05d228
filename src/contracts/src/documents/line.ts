import * as z from 'zod'
import { countSchema, typedText } from '../fields'

export const lineTextSchema = typedText(2000)

export const lineIdSchema = z.string().regex(/^[!-~]{1,64}$/)

/** What every line of a document has, whatever else it holds. */
export const lineBaseSchema = z.object({
  /** Unique in its document. Edits name lines by it. */
  id: lineIdSchema,
  /** Indexes of the one to five segments that it rests on. A line that the user typed has none. */
  sources: z.array(countSchema).max(5),
  /** The user wrote or changed it, so wording leaves it alone. */
  edited: z.boolean().optional(),
})

export const lineSchema = lineBaseSchema.extend({ text: lineTextSchema })
export type Line = z.infer<typeof lineSchema>
