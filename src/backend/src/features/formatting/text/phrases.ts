const WORD_START = '(?<![\\p{L}\\p{N}])'
const WORD_END = '(?![\\p{L}\\p{N}])'
const TEXT_START = '^[^\\p{L}\\p{N}]*'
const TEXT_END = '[^\\p{L}\\p{N}]*$'

const EDGES = {
  anywhere: [WORD_START, WORD_END],
  start: [TEXT_START, WORD_END],
  end: [WORD_START, TEXT_END],
  whole: [TEXT_START, TEXT_END],
} as const
export type PhrasePlace = keyof typeof EDGES

/**
 * Matches any of the phrases as whole words, in any case. Each phrase is the source of a regular
 * expression, so it must come from our own data and never from a user.
 */
export function phrasePattern(phrases: Iterable<string>, where: PhrasePlace = 'anywhere'): RegExp {
  const [before, after] = EDGES[where]
  const choices = [...phrases].join('|') || '(?!)'
  return new RegExp(`${before}(?:${choices})${after}`, 'iu')
}

/** Tidies a regular expression's source in which " | " and line breaks only lay out the choices. */
export const cueSource = (phrases: string): string =>
  phrases
    .replace(/\s+\|\s+|\|\n\s*/g, '|')
    .replace(/\s+/g, ' ')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/'(?![^[]*\])/g, "['’]")

export const cuePattern = (phrases: string, where?: PhrasePlace): RegExp =>
  phrasePattern([cueSource(phrases)], where)
