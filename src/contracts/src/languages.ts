import * as z from 'zod'
import { LANGUAGE_NAMES } from './language-names'

export type Lang = keyof typeof LANGUAGE_NAMES

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Lang[]

const RIGHT_TO_LEFT: readonly Lang[] = ['ar', 'fa', 'he', 'ps', 'sd', 'ur', 'yi']
const UNSPACED: readonly Lang[] = ['ja', 'zh-Hans', 'zh-Hant']
const OTHER_TAGS = new Map<string, Lang>([
  ['fil', 'tl'],
  ['in', 'id'],
  ['iw', 'he'],
  ['nb', 'no'],
])

/** Reads a tag as phones and people write it ("en-US", "pt_BR", "zh-TW"). */
export function matchLanguage(tag: string): Lang | undefined {
  const [base = '', ...rest] = tag.trim().toLowerCase().split(/[-_]/)
  if (base === 'zh') {
    return ['hant', 'tw', 'hk', 'mo'].includes(rest[0] ?? '') ? 'zh-Hant' : 'zh-Hans'
  }
  return OTHER_TAGS.get(base) ?? LANGUAGES.find((lang) => lang === base)
}

export const langSchema = z
  .string()
  .overwrite((tag) => matchLanguage(tag) ?? tag)
  .pipe(z.enum(LANGUAGES, 'language_unknown'))

export const ownNameOf = (lang: Lang): string => LANGUAGE_NAMES[lang][0]

export const englishNameOf = (lang: Lang): string => LANGUAGE_NAMES[lang][1]

export const directionOf = (lang: Lang): 'ltr' | 'rtl' =>
  RIGHT_TO_LEFT.includes(lang) ? 'rtl' : 'ltr'

/** Joins sentences into running text, with spaces only in languages that write them. */
export const joinSentences = (sentences: readonly string[], lang: Lang): string =>
  sentences.join(UNSPACED.includes(lang) ? '' : ' ')

export const UI_LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'pt',
  'it',
  'ru',
  'uk',
  'ar',
  'hi',
  'zh-Hans',
  'ja',
] as const satisfies readonly Lang[]
export type UiLang = (typeof UI_LANGUAGES)[number]

/** The first of someone's preferred languages that the interface is written in. */
export function pickUiLanguage(preferred: readonly string[]): UiLang {
  const known = preferred.flatMap((tag) =>
    UI_LANGUAGES.filter((lang) => lang === matchLanguage(tag))
  )
  return known[0] ?? 'en'
}
