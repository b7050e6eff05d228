import * as z from 'zod'
import { lineBaseSchema, lineSchema, lineTextSchema } from '../line'

const ingredientSchema = lineBaseSchema.extend({
  /** The amount as it is shown: "1½ cups", "2 × 400 g tins", "a handful". */
  qty: lineTextSchema.optional(),
  item: lineTextSchema,
  /** The part of the dish, such as "Dough". Lines of one group are adjacent. */
  group: lineTextSchema.optional(),
  /** Ticked off. */
  done: z.boolean().optional(),
})
export type Ingredient = z.infer<typeof ingredientSchema>

/** `text` is the value alone ("4–6", "24 cookies", "40 minutes"). The app words the label. */
const recipeFactSchema = lineSchema.extend({
  kind: z.enum(['serves', 'makes', 'prep', 'rest', 'cook', 'total', 'oven']),
})
export type RecipeFact = z.infer<typeof recipeFactSchema>

const cookQuestionSchema = lineBaseSchema.extend({
  kind: z.enum(['amount', 'misheard_amount', 'oven_heat', 'misheard_heat', 'time', 'servings']),
  /** The ingredient or step that it is about. */
  lineId: z.string().max(64).optional(),
})
export type CookQuestion = z.infer<typeof cookQuestionSchema>

export const recipeBodySchema = z.object({
  kind: z.literal('recipe'),
  title: z.string().optional(),
  /** Servings and times, where they were spoken. */
  facts: z.array(recipeFactSchema),
  ingredients: z.array(ingredientSchema),
  steps: z.array(lineSchema),
  tips: z.array(lineSchema),
  /** "Also heard": a spoken time, temperature or ingredient that has no other place. */
  suggestions: z.array(lineSchema.extend({ list: z.enum(['ingredients', 'steps', 'tips']) })),
  /** "Ask the cook". They hold no text: the app words them in the reader's language. */
  questions: z.array(cookQuestionSchema),
})
export type RecipeBody = z.infer<typeof recipeBodySchema>
