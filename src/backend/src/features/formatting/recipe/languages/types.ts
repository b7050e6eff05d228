/** Every list is separated by commas. In `a/b`, b is another name for a. */
export type Pantry = {
  /** Singular. A hyphen keeps "peanut-butter" from being a sort of butter. */
  food: string
  /** Makes another food of one: garlic powder. */
  form: string
  /** Leaves it the same food: chicken thighs. */
  part: string
  /** Tells two sorts apart: brown sugar. */
  sort: string
  /** Describes it: chopped, cold. */
  state: string
  /** A word for many foods, which needs no line beside their own: meat, herbs. */
  generic: string
  /** A food only after an amount or an article. */
  unsure: string
  /** Needs no amount to cook with. */
  staple: string
  /** Used by the spoon, so that a cup of it was probably misheard. */
  potent: string
  dish: string
  /** May be part of a title: roast, spicy. */
  style: string
  /** A part of a dish, which heads a group of ingredients. */
  component: string
  /** What food is made into on the way: balls, a well, the mixture. */
  shape: string
  tool: string
  oven: string
}

export type Grammar = {
  /** The cook or the listener. */
  subject: string
  /** The cook of a memory. */
  teller: string
  /** Between a subject and its verb: going to, have to. */
  helper: string
  may: string
  negation: string
  /** Never written in a step. */
  filler: string
  and: string
  or: string
  /** Takes one amount from another. */
  less: string
  then: string
  /** Begins a new thought: so, okay. */
  opener: string
  /** Ends an instruction: because, which. */
  stop: string
  /** Begins what describes a noun: the onions that I chopped. */
  relative: string
  /** A subject that is no person, with or without its verb: it, that's. */
  thing: string
  /** Shows that the words before it were a subject: is, should. */
  copula: string
  /** Before a participle: was browned. */
  passive: string
  condition: string
  /** A condition that belongs to the next instruction even without a comma: once, when. */
  moment: string
  until: string
  before: string
  determiner: string
  pronoun: string
  /** An object pronoun that stands before its verb. */
  clitic: string
  preposition: string
  with: string
  particle: string
  manner: string
  /** Says when, and is kept before its verb. */
  meanwhile: string
  about: string
  /** An amount without a number. */
  vague: string
  toTaste: string
  /** A time without a number. */
  span: string
  again: string
  remaining: string
  without: string
  /** Before a food that is only compared with. */
  like: string
  /** After one. */
  likeness: string
  asks: string
  yes: string
  corrects: string
  /** Corrects only where a like amount follows at once: no, actually. */
  mayCorrect: string
  forgot: string
  first: string
  /** Puts a step first, wherever it was said. */
  beforehand: string
  /** Puts a step before the one that was just said. */
  justBefore: string
  /** Names what is needed: you need, I've got. */
  supply: string
  /** Before a time: it takes. */
  takes: string
  /** After a food: goes in. */
  goesIn: string
  groupLead: string
}

/** Infinitives by what they do. A `general` verb is a step only with something of the kitchen. */
export type Verbs = Record<
  | 'adds'
  | 'mixes'
  | 'heats'
  | 'bakes'
  | 'rests'
  | 'works'
  | 'washes'
  | 'soaks'
  | 'serves'
  | 'general'
  | 'fetches'
  | 'makes',
  string
>

export type VerbForm = 'command' | 'infinitive' | 'third' | 'past' | 'participle' | 'ongoing'

/** A form, or a form with the verb that a step writes for it: angebraten, anbraten. */
export type Conjugated = string | [form: string, command: string]

export type Cues = {
  tip: RegExp
  /** Offers another way, whose foods are no ingredients. */
  option: RegExp
  /** Turns down the food that was just named: "but I don't". */
  disowning: RegExp
  /** Speaks of the past. */
  memory: RegExp
  /** Makes a tip of a "don't". */
  warning: RegExp
  /** "Did I say…". */
  recall: RegExp
  /** Gives a food another amount: "the flour should be…". */
  restating: RegExp
  /** Speaks of the telling, and not of the food. */
  chatter: RegExp
  /** Belongs in a classroom or a laboratory. */
  lesson: RegExp
  /** Ends just before the name of the dish. */
  naming: RegExp
  /** Ends the last group of ingredients. */
  assembly: RegExp
  total: RegExp
  prep: RegExp
  /** Captures the number, as `makes` does. */
  serves: RegExp
  makes: RegExp
}

export type RecipeLanguage = {
  pantry: Pantry
  grammar: Grammar
  cues: Cues
  verbs: Verbs
  /** What a cook may later call a food, or what it cooks into, with the foods that it may be. */
  laterNames: Record<string, string>
  /** Verb forms that are more often a noun or an adjective. */
  nounish: string
  /** The verb for foods that were named without one. */
  add: string
  /** The verb for foods that "go in". */
  put: string
  /** The verb for a food that the cook has in hand. */
  take: string
  /** For each subject of "it simmers", what a step writes before the verb. */
  letting: Record<string, string>
  /** The present of the past forms that a memory has in "until it was soft". */
  present: Record<string, string>
  /** Written after a food that the dish is only served with. */
  toServe: string
  /** Takes the case endings off a name or an amount, for the list. */
  undecline?(text: string): string
  /** Written for any negation before a verb, where not all of them fit a command. */
  dont?: string
  /** Words that a recogniser mishears, and turns of phrase, each with what the cook meant. */
  meant: Record<string, string>
  /** Where an instruction has its verb. */
  verbPlace: 'first' | 'last'
  /** Where a name of several words has its noun: olive oil, aceite de oliva. */
  nounPlace: 'first' | 'last'
  /** Whether nouns join into one word. */
  compounds: boolean
  conjugate(infinitive: string): Partial<Record<VerbForm, Conjugated[]>>
  /** The other forms of a noun or an adjective. Forms that do not exist do no harm. */
  inflect(word: string, isAdjective: boolean): string[]
}
