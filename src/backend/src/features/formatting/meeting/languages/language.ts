import type { Chrono } from 'chrono-node'
import { phrasePattern } from '../../text/phrases'

/**
 * Families of phrases that mean the same in every language. They are evidence for the move tagger,
 * not rules, and they carry what it learnt in one language over to the others.
 */
export type Cue =
  | 'yes'
  | 'okay'
  | 'no'
  | 'so'
  | 'but'
  | 'wait'
  | 'backTo'
  | 'thanks'
  | 'praise'
  | 'ratify'
  | 'adopt'
  | 'concede'
  | 'poll'
  | 'defeated'
  | 'declared'
  | 'recalled'
  | 'settled'
  | 'plan'
  | 'rule'
  | 'change'
  | 'keep'
  | 'suggest'
  | 'opinion'
  | 'hedge'
  | 'filler'
  | 'reject'
  | 'drawback'
  | 'instead'
  | 'cancel'
  | 'you'
  | 'request'
  | 'need'
  | 'someone'
  | 'promise'
  | 'future'
  | 'errand'
  | 'arrival'
  | 'willing'
  | 'unable'
  | 'question'
  | 'unknown'
  | 'postpone'
  | 'later'
  | 'recap'
  | 'topic'
  | 'chairing'
  | 'agenda'
  | 'inTheRoom'
  | 'condition'
  | 'proviso'
  | 'hearsay'
  | 'past'

/** Matched against lower-case words with single spaces between them and no punctuation. */
export type Cues = Record<Cue, RegExp>

/** How people come up in a sentence. */
export type Naming = {
  /** The group `name` is who is spoken to. */
  addressed: RegExp[]
  /** The group `name` is who is said to do something, and `role` is the same by job. */
  doer: RegExp[]
  /** The group `name` is who is thanked. */
  thanked: RegExp
  /** Words that stand where a name would. */
  notNames: ReadonlySet<string>
  /** An everyday word that is a name too, where it stands as only a name would. */
  alsoName?: RegExp
}

/** Matched against a sentence as it is shown, which may or may not have commas and capitals. */
export type Phrasing = Naming & {
  /** Puts back the apostrophes and such that a transcript left out. */
  respellings: ((text: string) => string)[]
  /** The space before a fresh start, where a speaker broke off or was interrupted. */
  restart?: RegExp
  /** What stands between a slip of the tongue and the day or number that was meant. */
  correction: RegExp
  /** Opening words that carry no content. */
  leadIn: RegExp
  /** Closing words that carry no content. */
  tail: RegExp
  /** Words in the middle of a sentence that carry no content. */
  padding?: RegExp
  /** Words that show a line to be no whole statement. */
  brokenOff?: RegExp
  /** Where a sentence that is too long can be cut. */
  looseJoint?: RegExp
  /** What stands between two clauses that are separate matters. */
  clauseBreak: RegExp
  /** Opening words that put forward or announce what follows. */
  decisionFrame: RegExp
  /** Opens the part of a sentence that draws its conclusion. */
  conclusion: RegExp
  /** The end of a sentence that names what it replaces. */
  inPlaceOf: RegExp
  /** The words after which a task is named. */
  taskFrame: RegExp
  /** Lets someone off a task. */
  release: RegExp
  /** Where a reason or a remark is tacked on. */
  aside: RegExp
  /** A word that stands for something said before. */
  pointer: RegExp
  /** Words that say nothing of a subject, besides the stopwords. */
  lightWords: ReadonlySet<string>
  /** One of those words where it is a noun, and names a subject after all. */
  lightNoun?: RegExp
  /** Nouns that measure, and name no subject. */
  units: string
  /** The group `dropped` is what the speaker gives up. */
  dropped: RegExp[]
  /** A sentence that says what the meeting is for. */
  purpose: RegExp
  /** The group `title` is what the opening words call the meeting. */
  title: RegExp
  /** The summary's list of subjects, which stand in place of `%`. */
  covered: string
  /** The articles that a subject keeps in that list. */
  definite?: RegExp
}

export type Deadlines = {
  calendar: Chrono
  dateParts: Record<'weekday' | 'month' | 'ordinal', RegExp>
  /** A deadline that says so, such as "by Friday". */
  firm: RegExp
  /** Any other time at which something could be done. */
  loose: RegExp
  sameDay: RegExp
  monthEnd: RegExp
  /** Words with which a deadline names no single day. */
  vague: RegExp
}

export type MeetingLanguage = { cues: Cues; phrasing: Phrasing; deadlines: Deadlines }

const listed = (phrases: string): string[] => phrases.trim().split(/\s*[;\n][;\s]*/)

/** One group of a pattern, from choices that are separated by semicolons or new lines. */
export const anyOf = (phrases: string): string => `(?:${listed(phrases).join('|')})`

export const anywhere = (phrases: string): RegExp => phrasePattern(listed(phrases))

export const everywhere = (phrases: string): RegExp => new RegExp(anywhere(phrases), 'giu')

/** Any run of the phrases at the start of a text, with the marks and spaces after it. */
export const opening = (phrases: string): RegExp =>
  pattern(`^(?:[¿¡]?${anyOf(phrases)}(?:[\\s,.:;!?…]+|$))+`)

export const pattern = (source: string): RegExp => new RegExp(source, 'iu')

/** A word that may be a name, with its title. Whether it is one is checked afterwards. */
export const NAME =
  "(?<name>(?:(?:mr|mrs|ms|miss|dr|professor|nurse|coach|councillor|sister|father|auntie|aunt|uncle|herr|frau|monsieur|madame|señor|señora|don|doña)\\.? )?\\p{L}[\\p{L}-]+(?:(?<= o|^o)'\\p{L}+)?)"
