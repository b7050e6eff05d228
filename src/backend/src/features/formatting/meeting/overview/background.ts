import { bestOf } from '../../text/ranking'
import { says } from '../clauses'
import type { Discussion } from '../discussion'
import type { Findings } from '../items/findings'
import { ramblingOf } from '../items/rambling'
import type { Cue } from '../languages/language'
import { flawsIn } from '../lines/flaws'
import { standsAlone } from '../lines/line'
import { chanceOf, type Turn } from '../moves/turn'

const FEWEST_SUBJECT_WORDS = 4
const LEAST_WORTH = 2.5
const NO_REPORT: Cue[] = [
  'suggest',
  'settled',
  'wait',
  'you',
  'hedge',
  'filler',
  'condition',
  'chairing',
  'agenda',
  'thanks',
  'opinion',
  'topic',
]

function isReport(turn: Turn, discussion: Discussion): boolean {
  const { core, asks, isCutOff, subject } = turn
  const isWhole = !asks && !isCutOff && flawsIn(core, discussion) === 0
  const isPlain = chanceOf(turn, 'talk') > 0.6 && !NO_REPORT.some((cue) => says(turn, cue))
  return isWhole && isPlain && subject.size >= FEWEST_SUBJECT_WORDS && standsAlone(core, discussion)
}

/** The reports that best show what led to the items, in the order in which they were made. */
export function backgroundOf(
  { sure, dropped }: Findings,
  count: number,
  discussion: Discussion
): Turn[] {
  if (ramblingOf(discussion) > 0.5) return []
  const quoted = new Set([...dropped, ...sure.flatMap(({ anchor, context }) => [anchor, context])])
  function worthOf(turn: Turn): number {
    const recurring = [...turn.subject].filter((stem) => discussion.usesOf(stem) > 1)
    const opensMatter = discussion
      .leadUpTo(turn)
      .every(({ subject }) => subject.size < FEWEST_SUBJECT_WORDS)
    const progress = turn.position / discussion.turns.length
    return (
      Math.min(2, recurring.length) +
      Math.min(1, turn.values.length) +
      2 * Number(opensMatter) -
      progress
    )
  }
  const reports = sure.flatMap(({ anchor }) => {
    const leadUp = discussion.leadUpTo(anchor).filter((turn) => !quoted.has(turn))
    return (
      bestOf(
        leadUp.filter((turn) => isReport(turn, discussion)),
        worthOf
      ) ?? []
    )
  })
  return [...new Set(reports)]
    .filter((turn) => worthOf(turn) >= LEAST_WORTH)
    .sort((a, b) => worthOf(b) - worthOf(a))
    .slice(0, count)
    .sort((a, b) => a.position - b.position)
}
