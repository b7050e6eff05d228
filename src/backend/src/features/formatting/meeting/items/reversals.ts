import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { chanceOf, distance, subjectOfAll, type Turn } from '../moves/turn'
import type { Motion } from './motion'
import { changesBetween } from './values'

/** How many turns before a change of mind may hold the news that caused it. */
const RUN_UP = 5
const ENOUGH_EVIDENCE = 1

/** The subject that a turn gives up in so many words: "not Tuesday", "the garden is out". */
export function droppedIn({ core }: Turn, discussion: Discussion): Set<string> {
  const parts = discussion.phrasing.dropped.map((pattern) => pattern.exec(core)?.groups?.dropped)
  return discussion.subjectOf(parts.join(' '))
}

/** Which standing decision, if any, a turn takes back. */
export function overturnedBy(
  turn: Turn,
  standing: readonly Motion[],
  discussion: Discussion,
  isExplained: boolean
): Motion | undefined {
  const { lexicon } = discussion
  const dropped = droppedIn(turn, discussion)
  const changesMind = isExplained ? 0 : Math.min(1, 2 * chanceOf(turn, 'amend', 'withdraw'))

  function evidenceAgainst({ statements, turns }: Motion): number {
    const refused = new Set(
      statements.flatMap((statement) => [...droppedIn(statement, discussion)])
    )
    const chosen = new Set([...subjectOfAll(turns)].filter((stem) => !refused.has(stem)))
    const since = distance(turns, turn)
    if (since <= 1 && changesMind < 1) return 0

    const runUp = discussion.before(turn, Math.min(RUN_UP, since - 1))
    const named = discussion.overlap(turn.subject, chosen)
    const recalled = Math.min(1, discussion.overlap(subjectOfAll(runUp), chosen))
    const said = statements.map(({ core }) => core).join(' ')
    const hasNewValue = changesBetween(said, turn.core, lexicon).length > 0
    const givesUp =
      dropped.size > 0 ||
      turn.move === 'withdraw' ||
      turn.cues.has('cancel') ||
      turn.cues.has('instead')
    const onlyRepeats = !hasNewValue && !givesUp && discussion.coverage(turn.subject, chosen) > 0.6
    if (onlyRepeats && (lexicon.isNegated(said) || !lexicon.isNegated(turn.core))) return 0
    const isRestated = hasNewValue && discussion.coverage(chosen, turn.subject) >= 0.5
    const plainly =
      2 * discussion.coverage(dropped, chosen) * Math.min(1, named) + Number(isRestated)
    const hinted = named + 0.8 * recalled + Number(hasNewValue) + Math.min(1, RUN_UP / since)
    return plainly + changesMind * hinted
  }

  const likeliest = bestOf([...standing].reverse(), evidenceAgainst)
  return likeliest && evidenceAgainst(likeliest) >= ENOUGH_EVIDENCE ? likeliest : undefined
}
