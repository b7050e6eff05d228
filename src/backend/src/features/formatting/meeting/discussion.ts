import type { Lexicon } from '../text/lexicon'
import { countBy, sumOf } from '../text/ranking'
import type { Transcript } from '../transcript'
import { ClauseReader, shared } from './clauses'
import type { MeetingLanguage, Phrasing } from './languages/language'
import { withMarks } from './marks'
import { moveModel } from './moves/model'
import { tagMoves } from './moves/tagger'
import { toTurn, type Turn } from './moves/turn'

/** A word in more turns than this tells less and less about which subject is meant. */
const TURNS_PER_SUBJECT = 6

/** A meeting as a row of turns, each with the move that it makes. */
export class Discussion {
  readonly turns: readonly Turn[]
  readonly lexicon: Lexicon
  readonly phrasing: Phrasing
  private readonly reader: ClauseReader
  private readonly uses: Map<string, number>

  constructor({ sentences, lexicon, marks }: Transcript, language: MeetingLanguage) {
    this.lexicon = lexicon
    this.phrasing = language.phrasing
    this.reader = new ClauseReader(lexicon, language)
    const clauses = sentences.flatMap((sentence) => this.reader.clausesOf(sentence))
    const chances = tagMoves(clauses, lexicon, moveModel())
    const turns = clauses.map((clause, position) =>
      toTurn(clause, position, chances[position] ?? [])
    )
    this.turns = withMarks(turns, marks)
    this.uses = countBy(
      clauses.flatMap(({ subject }) => [...subject]),
      (stem) => stem
    )
  }

  /** Up to `count` turns before one, the nearest first. */
  before({ position }: Turn, count: number): Turn[] {
    return this.turns.slice(Math.max(0, position - count), position).reverse()
  }

  subjectOf(text: string): Set<string> {
    return this.reader.subjectOf(text)
  }

  /** How many words two subjects share. A word that the whole meeting uses counts for little. */
  overlap(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
    const weightOf = (stem: string): number =>
      Math.min(1, TURNS_PER_SUBJECT / (this.uses.get(stem) ?? 1))
    return sumOf(shared(first, second).map(weightOf))
  }

  /** From 0 to 1: how much of `part` is in `whole`. */
  coverage(part: ReadonlySet<string>, whole: ReadonlySet<string>): number {
    return part.size === 0 ? 0 : this.overlap(part, whole) / this.overlap(part, part)
  }
}
