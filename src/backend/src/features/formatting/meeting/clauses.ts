import type { Lexicon } from '../text/lexicon'
import type { Sentence } from '../transcript'
import type { Cue, MeetingLanguage } from './languages/language'
import { splitRunOn } from './moves/breaks'
import { People, type Person } from './people'
import { type Value, valuesIn } from './values'

/** A sentence, or a part of one that is a matter of its own, with all that its words show. */
export type Clause = {
  id: string
  sentence: Sentence
  text: string
  /** The text without its lead-in. */
  core: string
  leadInCues: Set<Cue>
  cues: Set<Cue>
  /** The stems that say what it is about. */
  subject: Set<string>
  /** The subjects that it gives up in so many words: "not Tuesday", "the garden is out". */
  dropped: Set<string>[]
  values: Value[]
  asks: boolean
  addressed?: Person
  doer?: Person
  thanked?: Person
  /** The words of its deadline. */
  due?: string
}

const FEWEST_CLAUSE_WORDS = 3
const OWN_MATTER: Cue[] = ['promise', 'future', 'request', 'plan', 'settled', 'instead']

export class ClauseReader {
  private readonly people: People
  private readonly lightStems: Set<string>
  private readonly knownCues = new Map<string, Set<Cue>>()

  constructor(
    readonly lexicon: Lexicon,
    readonly language: MeetingLanguage
  ) {
    this.people = new People(lexicon, language.phrasing)
    this.lightStems = new Set([...language.phrasing.lightWords].map((word) => lexicon.stem(word)))
  }

  clausesOf(sentence: Sentence): Clause[] {
    const whole = this.respelled(sentence.text)
    const runs = sentence.punctuated
      ? [whole]
      : splitRunOn(whole, this.lexicon).flatMap((run) => this.splitOffReply(run))
    const parts = runs.flatMap((run) => this.split(run))
    return parts.map((text, place) => this.read(text, sentence, `${sentence.id}.${place}`))
  }

  /** Reads a sentence as one clause, however many it holds. */
  whole(sentence: Sentence): Clause {
    return this.read(this.respelled(sentence.text), sentence, sentence.id)
  }

  subjectOf(text: string): Set<string> {
    const stems = this.lexicon.contentStems(text.replace(/'s(?!\p{L})/gu, ''))
    return new Set(stems.filter((stem) => !this.lightStems.has(stem)))
  }

  valuesIn(text: string): Value[] {
    return valuesIn(text, this.lexicon, this.language.deadlines)
  }

  private respelled(text: string): string {
    const { respellings } = this.language.phrasing
    return respellings.reduce(
      (result, [wrong, right]) => result.replace(wrong, right),
      text.replaceAll('’', "'")
    )
  }

  private splitOffReply(run: string): string[] {
    const { shortReply } = this.language.phrasing
    return shortReply ? run.split(shortReply).filter(Boolean) : [run]
  }

  private split(text: string): string[] {
    const match = this.language.phrasing.clauseBreak.exec(text)
    if (!match) return [text]
    const first = text.slice(0, match.index)
    const [second = '', ...rest] = this.split(text.slice(match.index + match[0].length))
    const isMarked =
      match[0].trim() !== '' || this.people.find(second, this.language.phrasing.doer, false)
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
    return !this.cuesOf(second).has('promise') || OWN_MATTER.some((cue) => cues.has(cue))
  }

  private read(text: string, sentence: Sentence, id: string): Clause {
    const { phrasing, deadlines } = this.language
    const core = text.replace(phrasing.leadIn, '')
    const named = (patterns: RegExp[]): Person | undefined =>
      this.people.find(core, patterns, sentence.punctuated)
    return {
      id,
      sentence,
      text,
      core,
      leadInCues: this.cuesOf(text.slice(0, text.length - core.length)),
      cues: this.cuesOf(core),
      subject: this.subjectOf(core),
      dropped: this.droppedIn(core),
      values: this.valuesIn(core),
      asks: text.endsWith('?'),
      addressed: named(phrasing.addressed),
      doer: named(phrasing.doer),
      thanked: named([phrasing.thanked]),
      due: (deadlines.firm.exec(core) ?? deadlines.loose.exec(core))?.[0],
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

/** "Okay, ..." and "..., then" wind a matter up. */
export const concludes = ({ leadInCues, cues }: Clause): boolean =>
  leadInCues.has('okay') || leadInCues.has('so') || cues.has('so')

/** "We still don't know if the director is coming." */
export const statesOpenPoint = ({ cues, subject }: Clause): boolean =>
  cues.has('unknown') && cues.has('later') && subject.size > 0
