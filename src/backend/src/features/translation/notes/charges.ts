import type { Lang } from '@hearleaf/contracts'
import type { Tally } from '../translations.table'

const CHARACTERS_PER_TRANSLATION = 5000

export function withCharacters(tally: Tally, lang: Lang, characters: number): Tally {
  if (!tally.some((entry) => entry.lang === lang)) return [...tally, { lang, characters }]
  return tally.map((entry) =>
    entry.lang === lang ? { lang, characters: entry.characters + characters } : entry
  )
}

const priceOf = ([, ...further]: Tally): number =>
  further
    .map(({ characters }) => Math.max(1, Math.ceil(characters / CHARACTERS_PER_TRANSLATION)))
    .reduce((sum, translations) => sum + translations, 0)

/** How many translations it costs to put this many more characters into the language. */
export const costOf = (tally: Tally, lang: Lang, characters: number): number =>
  priceOf(withCharacters(tally, lang, characters)) - priceOf(tally)
