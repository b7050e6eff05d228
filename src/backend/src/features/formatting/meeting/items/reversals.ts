import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { chanceOf, distance, subjectOfAll, type Turn } from '../moves/turn'
import { changesBetween } from '../values'
import type { Motion } from './motion'

/** How many turns before a change of mind may hold the news that caused it. */
const RUN_UP = 5
/** How many turns before a motion may have named its subject. */
const LEAD_UP = 3
const ENOUGH_EVIDENCE = 1
const CHANGE = { faintest: 0.22, hinted: 0.33, sure: 0.44 }

/** What a motion stands for, without what it turned down. */
function choiceOf({ turns, statements }: Motion): Set<string> {
  const isRefused = (stem: string): boolean =>
    statements.some(({ dropped }) => dropped.some((subject) => subject.has(stem)))
  return new Set([...subjectOfAll(turns)].filter((stem) => !isRefused(stem)))
}

/** From 0 to 1: whether a turn has another day or number than the motion. Numbers are common. */
function newValueIn(turn: Turn, { statements }: Motion): number {
  const changes = changesBetween(
    statements.flatMap(({ values }) => values),
    turn.values
  )
  return Math.max(0, ...changes.map(({ to }) => (to.kind === 'number' ? 0.7 : 1)))
}

const wordsBesideValues = ({ core, values }: Turn, discussion: Discussion): Set<string> =>
  discussion.subjectOf(values.reduce((text, { words }) => text.replace(words, ''), core))

function onlyRepeats(turn: Turn, motion: Motion, discussion: Discussion): boolean {
  const isNegated = ({ core }: Turn): boolean => discussion.lexicon.isNegated(core)
  const givesUp =
    turn.dropped.length > 0 ||
    turn.move === 'withdraw' ||
    turn.cues.has('cancel') ||
    turn.cues.has('instead')
  if (givesUp || newValueIn(turn, motion) > 0) return false
  const isCovered = discussion.coverage(turn.subject, choiceOf(motion)) > 0.6
  return isCovered && (!isNegated(turn) || motion.statements.some(isNegated))
}

/** "Not Tuesday", or the same decision again with another day in it. */
function contradicts(turn: Turn, motion: Motion, discussion: Discussion): boolean {
  const choice = choiceOf(motion)
  const isChoice = (subject: Set<string>): boolean =>
    discussion.coverage(subject, choice) > 0.6 && discussion.overlap(subject, choice) > 0.5
  if (turn.dropped.some(isChoice)) return true
  if (newValueIn(turn, motion) === 0) return false
  const words = wordsBesideValues(turn, discussion)
  const restates = ({ subject }: Turn): boolean => discussion.coverage(subject, words) >= 0.4
  return discussion.coverage(words, choice) > 0.7 && motion.statements.some(restates)
}

/** How much speaks for this motion being the one that a change of mind is about. */
function fitOf(turn: Turn, motion: Motion, discussion: Discussion): number {
  const choice = choiceOf(motion)
  const since = distance(motion.turns, turn)
  const runUp = subjectOfAll(discussion.before(turn, Math.min(RUN_UP, since - 1)))
  const leadUp = subjectOfAll(
    motion.turns.slice(0, 1).flatMap((first) => discussion.before(first, LEAD_UP))
  )
  const dropsAnother =
    turn.dropped.length > 0 &&
    turn.dropped.every((subject) => discussion.overlap(subject, choice) === 0)
  const wasDecided = Math.max(
    ...motion.statements.map((statement) => chanceOf(statement, 'propose', 'decide', 'amend'))
  )
  const likeness =
    1.3 * discussion.overlap(turn.subject, choice) +
    Math.min(1.2, 1.2 * discussion.overlap(runUp, choice)) +
    Math.min(0.8, 0.4 * discussion.overlap(new Set([...runUp, ...turn.subject]), leadUp)) +
    newValueIn(turn, motion) +
    Math.min(1, RUN_UP / since)
  return likeness * Math.min(1, 0.5 + wasDecided) * (dropsAnother ? 0.45 : 1)
}

/** "Thirty-nine, then", where no question asked for a number. */
function isBareValue(turn: Turn, discussion: Discussion): boolean {
  const isAsked = discussion.before(turn, 2).some(({ move }) => move === 'ask')
  return turn.values.length > 0 && !isAsked && wordsBesideValues(turn, discussion).size === 0
}

/** "Can I go back to the two months?" came just before, and this turn has another figure for it. */
function wasReopened(turn: Turn, discussion: Discussion): boolean {
  const reopens = ({ cues, leadInCues, subject }: Turn): boolean =>
    (cues.has('wait') || leadInCues.has('wait')) && discussion.overlap(subject, turn.subject) > 0
  return turn.values.length > 0 && discussion.before(turn, RUN_UP).some(reopens)
}

/** From 0 to 1. */
function changeOfMindIn(turn: Turn, discussion: Discussion): number {
  const isHinted =
    turn.cues.has('instead') || wasReopened(turn, discussion) || isBareValue(turn, discussion)
  const chance = chanceOf(turn, 'amend', 'withdraw') + (isHinted ? CHANGE.hinted : 0)
  return Math.min(1, Math.max(0, (chance - CHANGE.faintest) / (CHANGE.sure - CHANGE.faintest)))
}

/** Which standing decision a turn takes back. After a withdrawal, only one that it names. */
export function overturnedBy(
  turn: Turn,
  standing: readonly Motion[],
  discussion: Discussion,
  followsWithdrawal: boolean
): Motion | undefined {
  const changesMind = followsWithdrawal ? 0 : changeOfMindIn(turn, discussion)
  if (changesMind === 0 && turn.dropped.length + turn.values.length === 0) return

  function evidenceAgainst(motion: Motion): number {
    const since = distance(motion.turns, turn)
    if (since <= 1 && changesMind < 1) return 0
    const isStrayObjection = turn.move === 'object' && since > RUN_UP
    const outright = !isStrayObjection && contradicts(turn, motion, discussion) ? 2 : 0
    const evidence =
      outright + (changesMind === 0 ? 0 : changesMind * fitOf(turn, motion, discussion))
    return evidence > 0 && onlyRepeats(turn, motion, discussion) ? 0 : evidence
  }

  const likeliest = bestOf([...standing].reverse(), evidenceAgainst)
  return likeliest && evidenceAgainst(likeliest) >= ENOUGH_EVIDENCE ? likeliest : undefined
}
