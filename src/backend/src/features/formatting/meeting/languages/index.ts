import type { Lang } from '@hearleaf/contracts'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import type { MeetingLanguage } from './language'

export const MEETING_LANGUAGES: ReadonlyMap<Lang, MeetingLanguage> = new Map([
  ['en', en],
  ['es', es],
  ['fr', fr],
  ['de', de],
])
