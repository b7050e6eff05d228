import { tagEnglish } from '../../text/english-tagger'
import type { Lexicon } from '../../text/lexicon'

/** A word, and what stands for it where it belongs to a topic: its part of speech or its ending. */
export type Token = { word: string; mask: string; start: number }

export function tokensOf(text: string, lexicon: Lexicon): Token[] {
  const tagged =
    lexicon.lang === 'en'
      ? tagEnglish(text)
      : lexicon
          .spans(text)
          .map((span) => ({ ...span, tag: `-${span.text.slice(-2).toLowerCase()}` }))
  const words = tagged.filter((token) => !/^[.?!]$/.test(token.text))
  return words.map(({ text: word, tag, start }) => ({ word: word.toLowerCase(), mask: tag, start }))
}

export const masked = (tokens: readonly Token[], vocabulary: ReadonlySet<string>): string[] =>
  tokens.map(({ word, mask }) => (vocabulary.has(word) ? word : mask))
