import type { Lang } from '@hearleaf/contracts'
import type { Vocabulary } from '../vocabulary'
import { ar } from './ar'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import { hi } from './hi'
import { it } from './it'
import { ja } from './ja'
import { nl } from './nl'
import { pl } from './pl'
import { pt } from './pt'
import { ru } from './ru'
import { uk } from './uk'
import { zh } from './zh'

export const VOCABULARIES: Partial<Record<Lang, Vocabulary>> = {
  ar,
  de,
  en,
  es,
  fr,
  hi,
  it,
  ja,
  nl,
  pl,
  pt,
  ru,
  uk,
  'zh-Hans': zh,
  'zh-Hant': zh,
}
