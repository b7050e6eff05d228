import type { Mark } from '@hearleaf/contracts'
import { bestOf } from '../text/ranking'
import type { Move } from './moves/move'
import { chanceOf, type Turn } from './moves/turn'

/** The moves that each kind of tap may mean, and the one that it makes of them. */
const MEANINGS: Record<'decision' | 'action', { moves: Move[]; becomes: Move }> = {
  decision: { moves: ['decide', 'amend', 'propose'], becomes: 'decide' },
  action: { moves: ['commit', 'request', 'need'], becomes: 'commit' },
}
const KEPT_MOVES: Move[] = ['amend', 'request']

/** People tap after they have heard a thing, and seldom just before. */
const REACH_MS = { back: 30_000, ahead: 3000 }

function nearness({ sentence }: Turn, atMs: number): number {
  const late = (atMs - sentence.endMs) / REACH_MS.back
  const early = (sentence.startMs - atMs) / REACH_MS.ahead
  return 1 - Math.max(0, late, early)
}

/** Makes a sure decision or action of the turn that each tap most likely meant. */
export function withMarks(turns: readonly Turn[], marks: readonly Mark[]): Turn[] {
  const marked = [...turns]
  for (const { kind, atMs } of marks) {
    if (kind === 'bookmark') continue
    const { moves, becomes } = MEANINGS[kind]
    const near = turns.filter((turn) => turn.subject.size > 0 && nearness(turn, atMs) > 0)
    const meant = bestOf(
      near,
      (turn) => (0.1 + chanceOf(turn, ...moves)) * nearness(turn, atMs) ** 3
    )
    if (!meant) continue
    const keepsMove = moves.includes(meant.move) && KEPT_MOVES.includes(meant.move)
    marked[meant.position] = {
      ...meant,
      marked: `${kind}s`,
      move: keepsMove ? meant.move : becomes,
    }
  }
  return marked
}
