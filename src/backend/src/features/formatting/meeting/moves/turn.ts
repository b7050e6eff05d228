import type { MeetingList } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import type { Clause } from '../clauses'
import { withinGrammar } from './grammar'
import { type Move, MOVES, type PerMove } from './move'

/** A clause with its place in the meeting and the move that it makes. */
export type Turn = Clause & {
  position: number
  move: Move
  chances: PerMove
  /** The list that the listener tapped for it while recording. */
  marked?: MeetingList
}

/** A missed move loses an item, while a false one mostly ends as a suggestion. */
const TALK_WEIGHT = 0.3

export const chanceOf = ({ chances }: { chances: PerMove }, ...moves: Move[]): number =>
  moves.reduce((sum, move) => sum + (chances[MOVES.indexOf(move)] ?? 0), 0)

export function toTurn(clause: Clause, position: number, tagged: PerMove): Turn {
  const chances = withinGrammar(clause, tagged)
  const scoreOf = (move: Move): number =>
    chanceOf({ chances }, move) * (move === 'talk' ? TALK_WEIGHT : 1)
  const move = bestOf(MOVES, scoreOf) ?? 'talk'
  return { ...clause, position, chances, move }
}

export const subjectOfAll = (turns: readonly Turn[]): Set<string> =>
  new Set(turns.flatMap((turn) => [...turn.subject]))

/** How many turns have passed since the last of `earlier`. */
export const distance = (earlier: readonly Turn[], turn: Turn): number =>
  turn.position - (earlier.at(-1)?.position ?? -Infinity)

/** Turns in one segment are mostly one speaker's. Without punctuation a segment may hold anything. */
export const inOneBreath = (first: Turn, second: Turn): boolean =>
  first.sentence.punctuated && first.sentence.sources.at(-1) === second.sentence.sources[0]

/** Right after a task with a deadline, "make it Friday" or "fine, Friday" sets that deadline and decides nothing. */
export function withNewDeadlines(turns: readonly Turn[]): Turn[] {
  const isTask = ({ move }: Turn): boolean => ['request', 'commit', 'accept'].includes(move)
  const corrects = ({ move, cues, leadInCues }: Turn): boolean =>
    move === 'amend' || cues.has('instead') || (leadInCues.has('wait') && !cues.has('unable'))
  const namesOnlyDay = (turn: Turn): boolean =>
    (corrects(turn) || (turn.move === 'decide' && !turn.cues.has('plan'))) &&
    turn.subject.size <= turn.values.length
  return turns.map((turn, position) => {
    const justBefore = turns.slice(Math.max(0, position - 2), position)
    const followsDeadline = justBefore.some((other) => isTask(other) && other.due)
    return turn.due && namesOnlyDay(turn) && followsDeadline ? { ...turn, move: 'accept' } : turn
  })
}
