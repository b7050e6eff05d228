/** What the shared text tools know of a language. Every entry is in lower case. */
export type Vocabulary = {
  /** Replaces the list of stopwords-iso, which for some languages holds words such as "work". */
  stopwords?: ReadonlySet<string>
  negation: RegExp
  /** Phrases that hold a negating word and negate nothing. */
  falseNegation?: RegExp
  /** Speech that is aimed at a language model. The model is never shown it. */
  command?: RegExp
  /** Parts and multiples, such as "half". Like numbers, a model may neither add nor lose them. */
  fractions?: RegExp
  /** Words that turn a claim around or widen it, such as "less" and "always". A model may add none. */
  pivots?: RegExp
  /** Words that make a claim conditional. A rewording must keep one. */
  condition?: RegExp
  /** Words for whole numbers. Those that are also articles are left out. */
  numberWords?: Record<string, number>
  /** The word inside a number, as in "two hundred and five". */
  numberJoiner?: string
  /** Whether a number is written as one word. */
  compoundsNumbers?: boolean
  /** Whether every noun takes a capital, so that a capital marks no name. */
  capitalisesNouns?: boolean
}

/** Gives the words the values `first`, `first + step` and so on. */
export const counting = (words: string, first: number, step = 1): Record<string, number> =>
  Object.fromEntries(words.split(/\s+/).map((word, place) => [word, first + place * step]))
