/**
 * The phrases by which a language shows what a sentence is for. Each field is the source of a
 * regular expression for whole words, laid out as `cueSource` allows.
 */
export type CuePhrases = {
  /** Opens a sentence and adds nothing, so a quote drops it. */
  leadIn: string
  /** The same, at a sentence's end. */
  tail: string
  /** The same, inside a sentence. */
  padding: string
  /** Joins two clauses, after a comma, of which each is true without the other. */
  looseJoint: string
  contrast: string
  /** Makes what follows depend on something, so the sentence cannot be cut. */
  condition: string

  /** Opens a sentence that leans on the one before. */
  leaning: string
  /** Opens one that finishes the thought of the one before, so that the two can be one point. */
  sequel: string
  pronoun: string
  /** Opens a question, whatever mark the recogniser gave it. */
  question: string
  /** Opens a clause that needs a main clause. */
  subordinate: string
  /** Points at the board, or at something said earlier. */
  pointing: string
  speaker: string
  audience: string
  /** About the lecture itself, and not its subject. */
  stagecraft: string
  /** Shows that the speaker broke off and began again. */
  stumble: string
  hedge: string
  chatter: string
  illustration: string

  definition: string
  reason: string
  emphasis: string
  advice: string
  generality: string

  /** Opens a sentence that may begin a topic. */
  opener: string
  /** Announces a topic, whose name follows. */
  transition: string
  /** States what the whole lecture is about. */
  aim: string
  greeting: string
  anotherDay: string
  conclusion: string

  /** Comes between a term and what it means. */
  defines: string
  /** Comes before a term that has just been described. */
  names: string
  /** The same as `defines`, after a comma inside a sentence. */
  glosses: string
  article: string
  /** Words that belong to no subject. */
  vague: string
  /** Joins two nouns into one name, as in "speed of light". */
  link: string

  /** Is enough to show that work is being set, or an exam discussed. */
  assignment: string
  /** Shows it only together with a `deadline`. */
  coursework: string
  deadline: string
}

export type LectureLanguage = Partial<CuePhrases> & {
  /** How to tell the words that can name a topic. Without it, any content word can. */
  nouns?: 'tagged' | 'capitalised' | 'afterArticle'
  /** Heads a last section in which the speaker sums up. */
  closingHeading?: string
  /** A sentence that lists a talk's topics, in place of the % sign. */
  overview?: string
  /** Whether its cues match anywhere, since it writes no spaces. */
  unspaced?: boolean
}
