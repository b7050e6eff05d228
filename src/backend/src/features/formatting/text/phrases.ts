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

/**
 * Matches any of the phrases as whole words, in any case. Each phrase is the source of a regular
 * expression, so it must come from our own data and never from a user.
 */
export function phrasePattern(
  phrases: Iterable<string>,
  where: keyof typeof EDGES = 'anywhere'
): RegExp {
  const [before, after] = EDGES[where]
  const choices = [...phrases].join('|') || '(?!)'
  return new RegExp(`${before}(?:${choices})${after}`, 'iu')
}
