import type { Lexicon } from '../text/lexicon'
import { sumOf } from '../text/ranking'
import type { Sentence } from '../transcript'
import type { Cue, MeetingLanguage } from './languages/language'
import type { Punctuation } from './model/model'
import { type Token, tokensOf } from './model/tokens'
import { People, type Person } from './speech/people'
import { shortened, utterancesIn } from './speech/utterances'
import { type Value, valuesIn } from './speech/values'

/** A sentence, or a part of one that is a matter of its own, with all that its words show. */
export type Clause = {
  id: string
  sentence: Sentence
  text: string
  /** The text without its lead-in. */
  core: string
  tokens: Token[]
  leadInCues: Set<Cue>
  cues: Set<Cue>
  /** The stems that say what it is about. */
  subject: Set<string>
  /** The subjects that it gives up in so many words: "not Tuesday", "the garden is out". */
  dropped: Set<string>[]
  values: Value[]
  asks: boolean
  /** The speaker broke off before its end. */
  isCutOff: boolean
  addressed?: Person
  doer?: Person
  thanked?: Person
  /** The words of its deadline. */
  due?: string
}

const FINISHED = /(?<!\.)[.?!]\P{L}?$/u
const FEWEST_CLAUSE_WORDS = 3
const OWN_MATTER: Cue[] = ['promise', 'future', 'request', 'plan', 'settled', 'instead']

export class ClauseReader {
  private readonly people: People
  private readonly lightStems: Set<string>
  private readonly knownCues = new Map<string, Set<Cue>>()

  constructor(
    readonly lexicon: Lexicon,
    private readonly language: MeetingLanguage,
    private readonly punctuation: Punctuation
  ) {
    this.people = new People(lexicon, language.phrasing)
    this.lightStems = new Set([...language.phrasing.lightWords].map((word) => lexicon.stem(word)))
  }

  clausesOf(sentences: readonly Sentence[]): Clause[] {
    const usualWords = sumOf(sentences.map(({ size }) => size)) / sentences.length
    return sentences.flatMap((sentence) =>
      this.utterancesIn(sentence, usualWords)
        .flatMap((utterance) => this.partsOf(utterance, sentence))
        .map((part, place) => ({ ...part, id: `${sentence.id}.${place}` }))
    )
  }

  /** Reads a sentence as one clause, however many it holds. */
  whole(sentence: Sentence): Clause {
    const text = this.utterancesIn(sentence, 0).join(' ')
    return { ...this.read(text, sentence), id: sentence.id, isCutOff: false }
  }

  subjectOf(text: string): Set<string> {
    const stems = this.lexicon.contentStems(text.replace(/'s(?!\p{L})/gu, ''))
    const noun = this.language.phrasing.lightNoun?.exec(text)?.[0] ?? ''
    return new Set(
      stems.filter((stem) => !this.lightStems.has(stem) || stem === this.lexicon.stem(noun))
    )
  }

  valuesIn(text: string): Value[] {
    return valuesIn(text, this.lexicon, this.language.deadlines)
  }

  private utterancesIn(sentence: Sentence, usualWords: number): string[] {
    return utterancesIn(sentence, usualWords, this.lexicon, this.language, this.punctuation)
  }

  private partsOf(utterance: string, sentence: Sentence): Omit<Clause, 'id'>[] {
    const texts = shortened(utterance, this.language).flatMap((text) => this.split(text))
    return texts.map((text) => ({
      ...this.read(text, sentence),
      isCutOff: text === texts.at(-1) && !FINISHED.test(text),
    }))
  }

  private split(text: string): string[] {
    const match = this.language.phrasing.clauseBreak.exec(text)
    if (!match) return [text]
    const first = text.slice(0, match.index)
    const [second = '', ...rest] = this.split(text.slice(match.index + match[0].length))
    const isMarked = match[0].trim() !== '' || this.namesDoer(second)
    return isMarked && this.areSeparate(first, second)
      ? [first, second, ...rest]
      : [first + match[0] + second, ...rest]
  }

  /** In "I have the van, I'll take it" the first part only leads up to the promise. */
  private areSeparate(first: string, second: string): boolean {
    const said = first.replace(this.language.phrasing.leadIn, '')
    const cues = this.cuesOf(said)
    if (this.subjectOf(said).size === 0 || cues.has('condition')) return false
    if (this.lexicon.words(said).length < FEWEST_CLAUSE_WORDS) return false
    if (!this.cuesOf(second).has('promise')) return true
    return OWN_MATTER.some((cue) => cues.has(cue)) || this.namesDoer(said)
  }

  private namesDoer(text: string): boolean {
    return this.people.find(text, this.language.phrasing.doer, false) !== undefined
  }

  /** In "Thursday I'm out, make it Wednesday", the first day is no deadline. */
  private dueIn(text: string): string | undefined {
    const { firm, loose } = this.language.deadlines
    const isExcuse = (part: string): boolean => this.cuesOf(part).has('unable')
    const meant = text.replace(/^[^,]+, /, (part) => (isExcuse(part) ? '' : part))
    return (firm.exec(meant) ?? loose.exec(meant))?.[0]
  }

  private read(text: string, sentence: Sentence): Omit<Clause, 'id' | 'isCutOff'> {
    const { phrasing } = this.language
    const core = text.replace(phrasing.leadIn, '')
    const named = (patterns: RegExp[]): Person | undefined =>
      this.people.find(core, patterns, sentence.punctuated)
    return {
      sentence,
      text,
      core,
      tokens: tokensOf(core, this.lexicon),
      leadInCues: this.cuesOf(text.slice(0, text.length - core.length)),
      cues: this.cuesOf(core),
      subject: this.subjectOf(core),
      dropped: this.droppedIn(core),
      values: this.valuesIn(core),
      asks: text.endsWith('?'),
      addressed: named(phrasing.addressed),
      doer: named(phrasing.doer),
      thanked: named([phrasing.thanked]),
      due: this.dueIn(core),
    }
  }

  private droppedIn(text: string): Set<string>[] {
    const { dropped } = this.language.phrasing
    const named = text
      .split(', ')
      .flatMap((part) => dropped.flatMap((form) => form.exec(part)?.groups?.dropped ?? []))
    return named.map((words) => this.subjectOf(words)).filter(({ size }) => size > 0)
  }

  private cuesOf(text: string): Set<Cue> {
    const plain = this.lexicon.words(text).join(' ').replaceAll("' ", "'")
    let cues = this.knownCues.get(plain)
    if (!cues) {
      const families = Object.keys(this.language.cues) as Cue[]
      cues = new Set(families.filter((cue) => this.language.cues[cue].test(plain)))
      this.knownCues.set(plain, cues)
    }
    return cues
  }
}

export const shared = (first: ReadonlySet<string>, second: ReadonlySet<string>): string[] =>
  [...first].filter((stem) => second.has(stem))

/** Whether a clause has a cue anywhere, its lead-in included. */
export const says = ({ cues, leadInCues }: Clause, cue: Cue): boolean =>
  cues.has(cue) || leadInCues.has(cue)

export const namesDay = ({ values }: Clause): boolean =>
  values.some(({ kind }) => kind !== 'number')

/** "Okay, ..." and "..., then" wind a matter up. */
export const concludes = ({ leadInCues, cues }: Clause): boolean =>
  leadInCues.has('okay') || leadInCues.has('so') || cues.has('so')

/** "We still don't know if the director is coming." */
export const statesOpenPoint = ({ cues, subject }: Clause): boolean =>
  cues.has('unknown') && cues.has('later') && subject.size > 0
