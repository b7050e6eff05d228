import * as z from 'zod'
import { lineBaseSchema, lineSchema, lineTextSchema } from '../line'

export const recipeBodySchema = z.object({
  kind: z.literal('recipe'),
  title: z.string().optional(),
  ingredients: z.array(
    lineBaseSchema.extend({
      /** The amount as it is shown. */
      qty: lineTextSchema.optional(),
      item: lineTextSchema,
      group: lineTextSchema.optional(),
    })
  ),
  steps: z.array(lineSchema),
  tips: z.array(lineSchema),
  /** "Also heard": a spoken time, temperature or ingredient that has no other place. */
  suggestions: z.array(lineSchema),
})
export type RecipeBody = z.infer<typeof recipeBodySchema>
