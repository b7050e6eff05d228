import type { Talk } from '../lecture/talk'
import type { Lexicon } from '../text/lexicon'
import { countBy, sumOf } from '../text/ranking'
import { ClauseReader, shared } from './clauses'
import type { Cues, Deadlines, MeetingLanguage, Phrasing } from './languages/language'
import { withMarks } from './marks'
import { tagMoves } from './moves/tagger'
import { toTurn, type Turn, withNewDeadlines } from './moves/turn'
import type { Value } from './values'

/** A word in more turns than this tells less and less about which subject is meant. */
const TURNS_PER_SUBJECT = 6

/** A meeting as a row of turns, each with the move that it makes. */
export class Discussion {
  readonly turns: readonly Turn[]
  readonly lexicon: Lexicon
  readonly cues: Cues
  readonly phrasing: Phrasing
  readonly deadlines: Deadlines
  private readonly reader: ClauseReader
  private readonly uses: Map<string, number>
  private readonly nouns: Set<string>

  constructor({ sentences, lexicon, marks, words }: Talk, language: MeetingLanguage) {
    this.lexicon = lexicon
    this.cues = language.cues
    this.deadlines = language.deadlines
    this.phrasing = language.phrasing
    this.reader = new ClauseReader(lexicon, language)
    const spoken = sentences.filter(({ text }) => !lexicon.vocabulary?.command?.test(text))
    const clauses = spoken.flatMap((sentence) => this.reader.clausesOf(sentence))
    const chances = tagMoves(clauses, lexicon)
    const turns = clauses.map((clause, position) =>
      toTurn(clause, position, chances[position] ?? [])
    )
    this.turns = withMarks(withNewDeadlines(turns), marks)
    this.uses = countBy(
      clauses.flatMap(({ subject }) => [...subject]),
      (stem) => stem
    )
    const nouns = words.flat().filter(({ role }) => role === 'noun')
    const values = clauses.flatMap((clause) => clause.values.map((value) => value.words))
    const measures = this.subjectOf([language.phrasing.units, ...values].join(' '))
    this.nouns = new Set(nouns.map(({ stem }) => stem).filter((stem) => !measures.has(stem)))
  }

  /** Up to `count` turns before one, the nearest first. */
  before({ position }: Turn, count: number): Turn[] {
    return this.turns.slice(Math.max(0, position - count), position).reverse()
  }

  after({ position }: Turn, count: number): Turn[] {
    return this.turns.slice(position + 1, position + 1 + count)
  }

  subjectOf(text: string): Set<string> {
    return this.reader.subjectOf(text)
  }

  valuesIn(text: string): Value[] {
    return this.reader.valuesIn(text)
  }

  /** The things that a text names. A day or a number is none. */
  nounsIn(text: string): string[] {
    return shared(this.subjectOf(text), this.nouns)
  }

  isNoun(stem: string): boolean {
    return this.nouns.has(stem)
  }

  /** In how many turns a stem comes up. */
  usesOf(stem: string): number {
    return this.uses.get(stem) ?? 1
  }

  /** How many words two subjects share. A word that the whole meeting uses counts for little. */
  overlap(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
    return sumOf(
      shared(first, second).map((stem) => Math.min(1, TURNS_PER_SUBJECT / this.usesOf(stem)))
    )
  }

  /** From 0 to 1: how much of `part` is in `whole`. */
  coverage(part: ReadonlySet<string>, whole: ReadonlySet<string>): number {
    return part.size === 0 ? 0 : this.overlap(part, whole) / this.overlap(part, part)
  }
}
