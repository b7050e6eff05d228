import {
  type Capabilities,
  englishNameOf,
  type Lang,
  ownNameOf,
  qualityFor,
} from '@hearleaf/contracts'
import { fold } from '@/features/search/utils/terms'

/** What the language that is being picked will be used for. */
export type LanguageUse = {
  heard?: boolean
  /** Text in any language may be translated into the pick. */
  read?: boolean
  /** Text in this language will be translated into the pick. */
  from?: Lang
  /** Text in the pick will be translated into this language. */
  to?: Lang
}

export type Remark = 'notHeard' | 'weak' | 'notTranslated' | 'basic'

export type LanguageSection = { name: 'recent' | 'all' | 'limited' | null; languages: Lang[] }

function hearingRemark(lang: Lang, { speech }: Capabilities): Remark | undefined {
  // A server that has no model yet lists nothing. It still takes audio, and the text follows.
  if (speech.length === 0) return undefined
  const offer = speech.find((heard) => heard.lang === lang)
  if (!offer) return 'notHeard'
  return offer.weak ? 'weak' : undefined
}

function translationRemark(
  lang: Lang,
  { read, from, to }: LanguageUse,
  { translation }: Capabilities
): Remark | undefined {
  const qualities = []
  if (read) qualities.push(translation.find((offer) => offer.to.includes(lang))?.quality)
  if (from && from !== lang) qualities.push(qualityFor(translation, from, lang))
  if (to && to !== lang) qualities.push(qualityFor(translation, lang, to))
  if (qualities.includes(undefined)) return 'notTranslated'
  return qualities.includes('basic') ? 'basic' : undefined
}

export function remarksOn(lang: Lang, use: LanguageUse, capabilities?: Capabilities): Remark[] {
  if (!capabilities) return []
  const hearing = use.heard ? hearingRemark(lang, capabilities) : undefined
  if (hearing === 'notHeard') return [hearing]
  return [hearing, translationRemark(lang, use, capabilities)].filter((remark) => !!remark)
}

/** Names that start with the query come before those that only contain it. */
function search(languages: Lang[], typed: string, localNameOf: (lang: Lang) => string): Lang[] {
  const query = fold(typed).trim()
  if (!query) return []
  const namesOf = (lang: Lang): string[] =>
    [ownNameOf(lang), englishNameOf(lang), localNameOf(lang)].map(fold)
  const starting = languages.filter((lang) => namesOf(lang).some((name) => name.startsWith(query)))
  const containing = languages.filter((lang) => namesOf(lang).some((name) => name.includes(query)))
  return [...new Set([...starting, ...containing])]
}

export function arrangeLanguages(options: {
  languages: readonly Lang[]
  recent: readonly Lang[]
  query: string
  remarksOf(lang: Lang): Remark[]
  /** The name in the interface's language. */
  localNameOf(lang: Lang): string
}): LanguageSection[] {
  const { recent, query, remarksOf, localNameOf } = options
  const languages = options.languages
    .map((lang) => ({ lang, name: fold(ownNameOf(lang)) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ lang }) => lang)
  if (query.trim()) return [{ name: null, languages: search(languages, query, localNameOf) }]

  const others = languages.filter((lang) => !recent.includes(lang))
  const isLimited = (lang: Lang): boolean =>
    remarksOf(lang).some((remark) => remark === 'notHeard' || remark === 'notTranslated')
  const sections: LanguageSection[] = [
    { name: 'recent', languages: recent.filter((lang) => languages.includes(lang)) },
    { name: 'all', languages: others.filter((lang) => !isLimited(lang)) },
    { name: 'limited', languages: others.filter(isLimited) },
  ]
  return sections.filter((section) => section.languages.length > 0)
}
