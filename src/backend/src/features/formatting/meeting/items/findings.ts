import { sumOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { flawsIn } from '../lines/flaws'
import type { Turn } from '../moves/turn'
import { findActions } from './actions'
import { decisionsAmong } from './decisions'
import { findFollowUps, withoutAnswered } from './follow-ups'
import { type Item, turnsOf } from './item'
import { isDropped } from './motion'
import { MotionTracker } from './motions'
import { confidenceAmidRambling, ramblingOf } from './rambling'
import { withRecaps } from './recaps'
import { findRemarks, isIdle } from './remarks'
import { withoutRepeats } from './repeats'

export type Findings = {
  sure: Item[]
  doubtful: Item[]
  /** What was said for the motions that were rejected or reversed. */
  dropped: Turn[]
  /** Reports and small talk. */
  idle: Turn[]
}

/** The least confidence for a list, and for "Also heard". */
const LEAST = { sure: 0.44, doubtful: 0.22, doubtfulInRambling: 0.025 }
/** The share of its confidence that a line loses for each flaw. */
const FLAW = { plain: 0.05, rambling: 0.5 }
const RUN_TOGETHER = { words: 16, trust: 0.75 }
const SUGGESTIONS = { fewest: 5, most: 20, lettersForEach: 600 }

/** A line that names nothing is of no use in the minutes, however surely it was said. */
function substanceOf(
  { text, anchor, context, owner, dueIn }: Item,
  discussion: Discussion
): number {
  const words = discussion.subjectOf(text).size + discussion.nounsIn(text).length
  const details = [context, owner, dueIn, discussion.valuesIn(text)[0], anchor.cues.has('declared')]
  return Math.min(1, (words + details.filter(Boolean).length) / 1.8)
}

/** Where several turns share a run of words, a reply may have been missed, or cut in the wrong place. */
const trustIn = ({ sentence }: Turn): number =>
  sentence.punctuated || sentence.size < RUN_TOGETHER.words ? 1 : RUN_TOGETHER.trust

function weigh(item: Item, rambling: number, discussion: Discussion): number {
  if (turnsOf(item).some((turn) => turn.marked === item.list)) return 1
  const confidence =
    (1 - rambling) * item.confidence + rambling * confidenceAmidRambling(item, discussion)
  const legibility = (1 - FLAW.plain - rambling * FLAW.rambling) ** flawsIn(item.text, discussion)
  return confidence * substanceOf(item, discussion) * legibility * trustIn(item.anchor)
}

function likeliest(doubtful: Item[], { turns }: Discussion): Item[] {
  const { fewest, most, lettersForEach } = SUGGESTIONS
  const count = Math.min(
    most,
    fewest + sumOf(turns.map(({ text }) => text.length)) / lettersForEach
  )
  const kept = new Set([...doubtful].sort((a, b) => b.confidence - a.confidence).slice(0, count))
  return doubtful.filter((item) => kept.has(item))
}

export function findItems(discussion: Discussion): Findings {
  const { motions } = new MotionTracker(discussion)
  const tracked = [
    ...decisionsAmong(motions, discussion),
    ...findActions(discussion),
    ...findFollowUps(discussion),
  ]
  const placed = new Set([...tracked.flatMap(turnsOf), ...motions.flatMap(({ turns }) => turns)])
  const found = [...withRecaps(tracked, discussion), ...findRemarks(discussion, placed)]

  const rambling = ramblingOf(discussion)
  const least = rambling > 0.5 ? LEAST.doubtfulInRambling : LEAST.doubtful
  const weighed = found.map((item) => ({ ...item, confidence: weigh(item, rambling, discussion) }))
  const dropped = new Set(
    motions.filter(isDropped).flatMap(({ turns }) => turns.filter(({ move }) => move !== 'object'))
  )
  const items = withoutRepeats(
    weighed.filter(({ confidence }) => confidence >= least),
    discussion
  ).map((item) =>
    item.context && dropped.has(item.context) ? { ...item, context: undefined } : item
  )
  return {
    sure: withoutAnswered(
      items.filter(({ confidence }) => confidence >= LEAST.sure),
      discussion
    ),
    doubtful: likeliest(
      items.filter(({ confidence }) => confidence < LEAST.sure),
      discussion
    ),
    dropped: [...dropped],
    idle: discussion.turns.filter(isIdle),
  }
}
