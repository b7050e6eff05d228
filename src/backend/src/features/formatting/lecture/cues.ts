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
  /** Opens the next member of a list, or the other side of a contrast. */
  counterpart: string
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
  future: string

  /** Takes back what was just said: "scratch that". */
  correction: string
  /** May do the same: "sorry". */
  apology: string
  /** Reports a view that the speaker need not share: "many people think". */
  belief: string
  /** Says that the next sentence is a misconception. */
  myth: string
  /** Says that what came before is one. */
  denial: string
  /** Asks whether what came before is true. */
  asksAssent: string

  definition: string
  reason: string
  emphasis: string
  advice: string
  generality: string
  /** A figure with its unit. */
  measure: string

  /** Opens a sentence that may begin a topic. */
  opener: string
  /** Announces a topic, whose name follows. */
  transition: string
  /** States what the whole lecture is about. */
  aim: string
  /** Shows that an aim is that of the whole lecture, and not of its first part. */
  today: string
  /** Names a part of the lesson, and no topic. */
  noTopic: string
  /** Ends the name of an announced topic. */
  digression: string
  /** Opens a question that could head a section. */
  asks: string
  greeting: string
  anotherDay: string
  conclusion: string

  /** Comes between a term and what it means. */
  defines: string
  /** The same, but it may only begin a remark: "is". */
  copula: string
  /** Opens such a remark: "the best", "a bit". */
  remark: string
  /** An article that points at one particular thing. */
  particular: string
  /** Says where a definition holds: "in biology,". */
  field: string
  /** Comes before a term, with `explains` after it: "by ... we mean". */
  introduces: string
  explains: string
  /** Comes before a term in a question, whose answer opens with `givesMeaning`. */
  asksMeaning: string
  givesMeaning: string
  /** Comes before a term that has just been described. */
  names: string
  /** The same, but it may only end a remark: "... is the". */
  identifies: string
  /** The same as `copula`, after a comma inside a sentence. */
  glosses: string
  article: string
  /** Words that belong to no subject. */
  vague: string
  /** Nouns that make a poor heading with no other word. */
  generic: string
  /** Has the ending of an abstract noun, and so names no person. */
  abstract: string
  /** Joins two nouns into one name, as in "speed of light". */
  link: string

  /** Is enough to show that work is being set, or an exam discussed. */
  assignment: string
  /** This and the next six show it only together. It is something to hand in or sit: "essay". */
  coursework: string
  /** What work is made of: "chapter", "marks". */
  material: string
  deadline: string
  /** A deadline that can only be for work: "for Monday". */
  due: string
  /** A command that opens a sentence: "read". */
  task: string
  /** The teacher asks for something: "I'd like you to". */
  request: string
  /** "You must", which explanations say too. */
  demand: string
  /** Says that what was just said will be examined. */
  examinedThing: string
}

export type LectureLanguage = Partial<CuePhrases> & {
  /** How to tell the words that can name a topic. Without it, any content word can. */
  nouns?: 'tagged' | 'capitalised' | 'afterArticle'
  /** Heads a last section in which the speaker sums up. */
  closingHeading?: string
  /** A sentence that lists a talk's topics, in place of the % sign. */
  overview?: string
  /** Whether "let's turn to" changes the endings of what follows, which then makes no heading. */
  inflects?: boolean
  /** Whether its cues match anywhere, since it writes no spaces. */
  unspaced?: boolean
}
