import { tagEnglish } from '../../text/english-tagger'
import type { Lexicon } from '../../text/lexicon'
import { everydayUses } from '../../text/english-words'

/** A word, and what stands for it where it belongs to a topic: its part of speech or its ending. */
export type Token = { word: string; mask: string; start: number }

const OPEN_CLASSES = ['NOUN', 'PROPN', 'ADJ', 'VERB', 'ADV', 'X']

/** The tagger knows a name by its capital, which a transcript may lack. */
function englishMask(word: string, tag: string, lexicon: Lexicon): string {
  if (!OPEN_CLASSES.includes(tag) || lexicon.isStopword(word) || everydayUses(word) > 0) return tag
  return word.endsWith('day') ? 'DAY' : 'PROPN'
}

export function tokensOf(text: string, lexicon: Lexicon): Token[] {
  if (lexicon.lang !== 'en') {
    return lexicon
      .spans(text.toLowerCase())
      .map(({ text: word, start }) => ({ word, mask: `-${word.slice(-2)}`, start }))
  }
  return tagEnglish(text).flatMap(({ text: written, tag, start }) => {
    const word = written.toLowerCase()
    return /^[.?!]$/.test(word) ? [] : { word, mask: englishMask(word, tag, lexicon), start }
  })
}

export const masked = (tokens: readonly Token[], vocabulary: ReadonlySet<string>): string[] =>
  tokens.map(({ word, mask }) => (vocabulary.has(word) ? word : mask))
