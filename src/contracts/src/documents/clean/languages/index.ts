import type { Lang } from '../../../languages'
import type { Habits } from '../habits'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import { it } from './it'
import { ja } from './ja'
import { nl } from './nl'
import { pt } from './pt'
import { ru } from './ru'
import { uk } from './uk'
import { zh } from './zh'

/** One language's filler is another's word, so nothing is removed from a language without a file. */
export const HABITS: Partial<Record<Lang, Habits>> = {
  de,
  en,
  es,
  fr,
  it,
  ja,
  nl,
  pt,
  ru,
  uk,
  'zh-Hans': zh,
  'zh-Hant': zh,
}
