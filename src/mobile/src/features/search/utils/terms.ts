/** Accents, and the vowel points of Hebrew and Arabic. Other marks, as in Hindi, make other words. */
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]/g
const IGNORED_SIGNS = /['’\u0640\p{Cf}]/gu
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
}
const KATAKANA_TO_HIRAGANA = -0x60

/** Scripts that join words to each other or to their articles, so that a word can begin anywhere. */
const JOINED =
  '\\u0590-\\u06ff\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}'
const WORD = new RegExp(`[${JOINED}]+|[^\\s${JOINED}]+`, 'gu')
const STARTS_JOINED = new RegExp(`^[${JOINED}]`, 'u')
const AT_WORD_START = `(?<![^\\s${JOINED}])`

/** More words than this add nothing to a search, and a pasted page would make it slow. */
const MOST_TERMS = 20

/** A text without case, accents or punctuation. Its line breaks stay. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(IGNORED_SIGNS, '')
    .normalize('NFC')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    // On Hermes, matching what stays is ten times quicker than matching what goes.
    .replace(/([\p{L}\p{N}\p{M} \n]+)|[^]/gu, (_, kept?: string) => kept ?? ' ')

export const distinctWords = (text: string): string[] => [...new Set(fold(text).match(WORD))]

export const isJoined = (word: string): boolean => STARTS_JOINED.test(word)

/** One word of a query. It holds only letters and digits, so it means nothing to a pattern or to SQL. */
export type Term = { word: string; pattern: RegExp }

export function termsOf(query: string, place: 'wordStart' | 'anywhere'): Term[] {
  return distinctWords(query)
    .slice(0, MOST_TERMS)
    .map((word) => {
      const anchor = place === 'wordStart' && !isJoined(word) ? AT_WORD_START : ''
      return { word, pattern: new RegExp(anchor + word, 'gu') }
    })
}

export const holdsTerm = (folded: string, { word, pattern }: Term): boolean =>
  folded.includes(word) && folded.search(pattern) >= 0
