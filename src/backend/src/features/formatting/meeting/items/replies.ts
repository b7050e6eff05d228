import { bestOf } from '../../text/ranking'
import { concludes, says } from '../clauses'
import type { Discussion } from '../discussion'
import { chanceOf, distance, inOneBreath, subjectOfAll, type Turn } from '../moves/turn'
import { isOutright, isStated, type Motion } from './motion'

const refusesOutright = (turn: Turn): boolean => says(turn, 'reject') || says(turn, 'no')

/** What sounds like a proposal may be an argument for the motion, or a view of it: "I think it's inevitable". */
export function onlyComments(
  turn: Turn,
  { state, statements: [proposal = turn] }: Motion,
  discussion: Discussion
): boolean {
  const chance = chanceOf(turn, 'propose')
  const isFaint = !isOutright(turn) && chance < Math.min(0.75, chanceOf(proposal, 'propose'))
  if (state === 'open' && isFaint) return true
  const namesCourse = turn.cues.has('suggest') || turn.cues.has('plan') || turn.values.length > 0
  return (
    !namesCourse &&
    discussion.phrasing.pointer.test(turn.core) &&
    discussion.nounsIn(turn.core).length === 0
  )
}

/** "No video, then" only repeats a proposal to refuse it. */
export function turnsDown(turn: Turn, motion: Motion | undefined, discussion: Discussion): boolean {
  if (!motion || motion.state === 'settled' || turn.marked) return false
  const isNegated = ({ core }: Turn): boolean => discussion.lexicon.isNegated(core)
  // To a proposal to stop something, "no more of it" is a yes.
  const isToStop = (statement: Turn): boolean =>
    motion.state === 'open' && (isNegated(statement) || statement.cues.has('change'))
  const repeatsIt = discussion.coverage(turn.subject, subjectOfAll(motion.statements)) >= 0.6
  return repeatsIt && isNegated(turn) && !motion.statements.some(isToStop)
}

/** Whether a decision in other words is the outcome of the motion on the table. */
export function closes(turn: Turn, motion: Motion): boolean {
  if (turn.cues.has('declared') && turn.subject.size >= 2) return false
  if (motion.state === 'open') return concludes(turn) || distance(motion.turns, turn) === 1
  if (motion.state !== 'settled') return false
  return turn.subject.size === 0 || (concludes(turn) && !isStated(motion))
}

export function defeats(objection: Turn, { state, turns }: Motion): boolean {
  const dropsIt = objection.move === 'withdraw' && objection.cues.has('reject')
  if (dropsIt || objection.cues.has('defeated')) return true
  // "We're dropping the band. It costs too much" gives a reason, and is no objection.
  const isOwnReason = turns.some((turn) => inOneBreath(turn, objection))
  const isFaint = chanceOf(objection, 'object', 'withdraw') < 0.5
  if ((isOwnReason || isFaint) && !refusesOutright(objection)) return false
  return state === 'open' || (turns.length === 1 && distance(turns, objection) === 1)
}

/** "Go ahead" outweighs a doubt, and only a vote outweighs a no. */
export function revives(assent: Turn, { state, turns }: Motion, discussion: Discussion): boolean {
  const offersAnother = (turn: Turn): boolean => chanceOf(turn, 'propose') > 0.15
  const replies = discussion.before(assent, distance(turns.slice(0, 1), assent) - 1)
  const stands = !replies.some((reply) => refusesOutright(reply) || offersAnother(reply))
  const isVote = replies.some(({ cues }) => cues.has('poll'))
  return state === 'rejected' && assent.cues.has('adopt') && (stands || isVote)
}

/** An assent shows that a remark just before it was meant as a proposal. */
export function remarkMeantBy(assent: Turn, discussion: Discussion): Turn | undefined {
  const proposes = (turn: Turn): number =>
    turn.cues.has('poll') ? 1 : chanceOf(turn, 'propose', 'decide', 'amend')
  const mayPropose = (turn: Turn): boolean =>
    ['talk', 'ask', 'need'].includes(turn.move) &&
    turn.subject.size + turn.values.length >= 2 &&
    proposes(turn) > 0.1
  const earlier = discussion.before(assent, 3)
  const wasRefused = earlier.some(({ move }) => move === 'object') || assent.cues.has('concede')
  if (assent.move !== 'agree' || wasRefused) return
  return bestOf(earlier.filter(mayPropose), proposes)
}
