import type { Talk } from '../lecture/talk'
import type { Lexicon } from '../text/lexicon'
import { countBy } from '../text/ranking'
import { ClauseReader, shared } from './clauses'
import type { Cues, Deadlines, MeetingLanguage, Phrasing } from './languages/language'
import { withMarks } from './marks'
import { meetingModel } from './model/model'
import { tagMoves } from './moves/tagger'
import { chanceOf, toTurn, type Turn, withNewDeadlines } from './moves/turn'
import { type Thing, thingsIn } from './speech/things'
import type { Value } from './speech/values'

/** A word in more turns than this tells less and less about which subject is meant. */
const TURNS_PER_SUBJECT = 6
/** "Day" or "pound" comes up in any subject. */
const UNIT_WORTH = 0.6
const LONGEST_LEAD_UP = 14
const GREETING_TURNS = 4

const endsMatter = (turn: Turn): boolean =>
  chanceOf(turn, 'accept', 'commit', 'defer', 'leaveOpen') > 0.6 ||
  turn.cues.has('thanks') ||
  (turn.cues.has('chairing') && turn.move === 'talk')

/** A meeting as a row of turns, each with the move that it makes. */
export class Discussion {
  readonly turns: readonly Turn[]
  /** The opening words that name the meeting: "Sales meeting, Monday." */
  readonly titling?: Turn
  readonly lexicon: Lexicon
  readonly cues: Cues
  readonly phrasing: Phrasing
  readonly deadlines: Deadlines
  private readonly reader: ClauseReader
  private readonly uses: Map<string, number>
  private readonly nouns: Set<string>
  private readonly units: Set<string>
  private readonly subjects = new Map<string, Set<string>>()
  private readonly things: Thing[][]

  constructor(
    private readonly talk: Talk,
    language: MeetingLanguage
  ) {
    const { sentences, lexicon, marks } = talk
    this.lexicon = lexicon
    this.cues = language.cues
    this.deadlines = language.deadlines
    this.phrasing = language.phrasing
    this.reader = new ClauseReader(lexicon, language, meetingModel())
    const spoken = sentences.filter(({ text }) => !lexicon.vocabulary?.command?.test(text))
    const clauses = this.reader.clausesOf(spoken)
    const chances = tagMoves(clauses, lexicon)
    const turns = clauses.map((clause, position) =>
      toTurn(clause, position, chances[position] ?? [])
    )
    this.turns = withMarks(withNewDeadlines(turns), marks)
    this.titling = this.turns
      .slice(0, GREETING_TURNS)
      .find(({ core }) => this.phrasing.title.test(core))
    this.uses = countBy(
      clauses.flatMap(({ subject }) => [...subject]),
      (stem) => stem
    )
    this.things = sentences.map((sentence) => thingsIn(sentence, talk))
    this.units = this.subjectOf(this.phrasing.units)
    this.nouns = this.findNouns()
  }

  private findNouns(): Set<string> {
    const tagged = this.talk.words.flat().flatMap(({ role, stem }) => (role === 'noun' ? stem : []))
    const heads = this.things.flat().flatMap(({ stems }) => stems.slice(-1))
    const others = this.turns.flatMap(({ values, addressed, thanked }) =>
      [...values, addressed, thanked].map((other) => other?.words)
    )
    const excluded = this.subjectOf([this.phrasing.units, ...others].join(' '))
    return new Set([...tagged, ...heads].filter((stem) => !excluded.has(stem)))
  }

  /** Up to `count` turns before one, the nearest first. */
  before({ position }: Turn, count: number): Turn[] {
    return this.turns.slice(Math.max(0, position - count), position).reverse()
  }

  after({ position }: Turn, count: number): Turn[] {
    return this.turns.slice(position + 1, position + 1 + count)
  }

  /** What was said since the last matter ended or a subject was opened, the nearest first. */
  leadUpTo(turn: Turn): Turn[] {
    const earlier = this.before(turn, LONGEST_LEAD_UP)
    const end = earlier.findIndex(
      (other, place) =>
        other === this.titling || endsMatter(other) || earlier[place - 1]?.move === 'introduce'
    )
    return end < 0 ? earlier : earlier.slice(0, end)
  }

  subjectOf(text: string): Set<string> {
    const subject = this.subjects.get(text) ?? this.reader.subjectOf(text)
    this.subjects.set(text, subject)
    return subject
  }

  valuesIn(text: string): Value[] {
    return this.reader.valuesIn(text)
  }

  /** The things that a text names. A day, a number or someone present is none. */
  nounsIn(text: string): string[] {
    return shared(this.subjectOf(text), this.nouns)
  }

  thingsIn({ sentence, subject }: Turn): Thing[] {
    return (this.things[sentence.position] ?? []).filter(({ stems }) =>
      stems.some((stem) => subject.has(stem) && this.nouns.has(stem))
    )
  }

  /** How much more the meeting uses a stem than everyday speech does. */
  keynessOf(stem: string): number {
    return this.talk.keyness.get(stem) ?? 0
  }

  /** In how many turns a stem comes up. */
  usesOf(stem: string): number {
    return this.uses.get(stem) ?? 1
  }

  /** How many words two subjects share. A word that the whole meeting uses counts for little. */
  overlap(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
    let sum = 0
    for (const stem of first) {
      if (!second.has(stem)) continue
      sum += Math.min(this.units.has(stem) ? UNIT_WORTH : 1, TURNS_PER_SUBJECT / this.usesOf(stem))
    }
    return sum
  }

  /** From 0 to 1: how much of `part` is in `whole`. */
  coverage(part: ReadonlySet<string>, whole: ReadonlySet<string>): number {
    return part.size === 0 ? 0 : this.overlap(part, whole) / this.overlap(part, part)
  }
}
