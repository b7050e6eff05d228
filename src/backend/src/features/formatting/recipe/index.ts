import type { Lang, RecipeBody } from '@hearleaf/contracts'
import type { DocumentType } from '../document-type'
import { findRecipe } from './find-recipe'
import { FEWEST_FOODS } from './is-recipe'
import { RECIPE_LANGUAGES } from './languages'

export const recipe: DocumentType<RecipeBody> = {
  languages: Object.keys(RECIPE_LANGUAGES) as Lang[],
  find: findRecipe,
  refusalOf: ({ ingredients, steps }) =>
    ingredients.length < FEWEST_FOODS || steps.length === 0 ? 'no_recipe_found' : undefined,
}
