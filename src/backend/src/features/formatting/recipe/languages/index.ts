import type { Lang } from '@hearleaf/contracts'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import type { RecipeLanguage } from './types'

export const RECIPE_LANGUAGES: Partial<Record<Lang, RecipeLanguage>> = { en, es, fr, de }
