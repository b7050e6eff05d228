import type { Lang } from '@hearleaf/contracts'
import { usesInAnyCase } from '../text/english-words'
import type { Word } from './words'

const SUBTLEX_WORDS = 51e6
const RAREST_LISTED = 100

/** A word's share of everyday speech. Without a list, the longer word is taken to be the rarer. */
function everydayShare(word: string, lang: Lang): number {
  if (lang === 'en') {
    const uses = usesInAnyCase(word.toLowerCase())
    return uses < RAREST_LISTED ? 0 : uses / SUBTLEX_WORDS
  }
  const letters = /[\p{sc=Han}\p{sc=Hangul}]/u.test(word) ? 3.5 * word.length : word.length
  return 0.002 * 0.6 ** (letters - 3)
}

export const isUncommon = ({ text }: Word, lang: Lang): boolean =>
  everydayShare(text, lang) < RAREST_LISTED / SUBTLEX_WORDS

/** For each stem, how much more this talk uses it than everyday speech would: from 0 to about 5. */
export function measureKeyness(words: Word[], lang: Lang): Map<string, number> {
  const uses = new Map<string, { count: number; share: number }>()
  for (const { stem, text, kind } of words) {
    if (kind !== 'topical') continue
    const { count, share } = uses.get(stem) ?? { count: 0, share: 0 }
    uses.set(stem, { count: count + 1, share: Math.max(share, everydayShare(text, lang)) })
  }
  // In a short talk no word is expected even once, and common words must still count for less.
  const length = Math.max(words.length, 8000)
  return new Map(
    [...uses].map(([stem, { count, share }]) => [stem, Math.log1p(count / (share * length + 0.7))])
  )
}
