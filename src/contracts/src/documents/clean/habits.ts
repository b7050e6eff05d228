/** How a language is spoken and punctuated. Every entry is in lower case. */
export type Habits = {
  /** Sounds that are no word of this language. */
  hesitations: ReadonlySet<string>
  /** Real words, which count as fillers only between commas. */
  asides: ReadonlySet<string>
  /** Words that change their meaning if they lose the comma after them. */
  interjections: ReadonlySet<string>
  /** Words whose full stop ends no sentence. */
  abbreviations: ReadonlySet<string>
  /** Words that need another after them. Said twice, they are a stutter. */
  danglers: ReadonlySet<string>
  /** The other words that a stuttered phrase is made of. */
  smallWords: ReadonlySet<string>
  /** Words that good grammar repeats. */
  doubles: ReadonlySet<string>
  /** Phrases of up to three words that mostly begin a sentence. */
  openers: ReadonlySet<string>
  /** Those that begin a question. */
  questionOpeners: ReadonlySet<string>
  /** Those with which a speaker turns to something new. */
  turns: ReadonlySet<string>
  /** Words that begin a clause, which may or may not be a new sentence. */
  clauseOpeners: ReadonlySet<string>
  /** Words that seldom begin a sentence. */
  continuers: ReadonlySet<string>
  /** After these, "3." is an ordinal. */
  ordinalLeads: ReadonlySet<string>
  /** Words that always take a capital. */
  capitals: ReadonlySet<string>
}

export const wordList = (words: string): ReadonlySet<string> => new Set(words.match(/\S+/g))

export const phraseList = (phrases: string): ReadonlySet<string> =>
  new Set(phrases.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' ')))

const NONE: ReadonlySet<string> = new Set()

export const NO_HABITS: Habits = {
  hesitations: NONE,
  asides: NONE,
  interjections: NONE,
  abbreviations: NONE,
  danglers: NONE,
  smallWords: NONE,
  doubles: NONE,
  openers: NONE,
  questionOpeners: NONE,
  turns: NONE,
  clauseOpeners: NONE,
  continuers: NONE,
  ordinalLeads: NONE,
  capitals: NONE,
}
