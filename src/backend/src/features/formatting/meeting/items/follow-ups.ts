import { bestOf } from '../../text/ranking'
import { statesOpenPoint } from '../clauses'
import type { Discussion } from '../discussion'
import { followUpLine } from '../lines/follow-up-line'
import { lacksSubject, standsAlone } from '../lines/line'
import { chanceOf, distance, subjectOfAll, type Turn } from '../moves/turn'
import { either, type Item, turnsOf } from './item'

/** A question, or a subject that was raised, with the turns that left it open. */
type OpenPoint = { raised: Turn; replies: Turn[] }

const REACH = 4
/** A reply that admits no doubt may well be the answer. */
const EVASION = 0.55

const raises = (turn: Turn): number =>
  chanceOf(turn, 'ask', 'introduce') +
  0.7 * chanceOf(turn, 'propose', 'need') +
  (turn.asks ? 0.3 : 0.1)

function raisedBefore(reply: Turn, discussion: Discussion): Turn {
  const earlier = discussion.before(reply, REACH)
  const closed = earlier.findIndex(
    (turn) =>
      chanceOf(turn, 'decide', 'request', 'accept', 'commit', 'defer', 'leaveOpen') > 0.6 ||
      (chanceOf(turn, 'object') > 0.6 && !lacksSubject(reply.core, discussion))
  )
  const candidates = earlier
    .slice(0, closed < 0 ? REACH : closed)
    .filter(({ core, cues, subject }) => core && (subject.size > 0 || !cues.has('topic')))
  const scoreOf = (turn: Turn): number => {
    if (turn === reply && statesOpenPoint(reply) && !lacksSubject(reply.core, discussion))
      return 0.9
    if (turn === reply)
      return standsAlone(reply.core.replace(discussion.cues.postpone, ''), discussion) ? 0.6 : 0.01
    const names = Math.min(1, (0.5 + turn.subject.size) / 2.5)
    return raises(turn) * names * 0.85 ** (reply.position - turn.position - 1)
  }
  return bestOf([...candidates, reply], scoreOf) ?? reply
}

function openPoints(discussion: Discussion): OpenPoint[] {
  const points: OpenPoint[] = []
  for (const turn of discussion.turns) {
    if (turn.move !== 'leaveOpen' && turn.move !== 'defer') continue
    const raised = raisedBefore(turn, discussion)
    const latest = points.at(-1)
    const namesAnother =
      standsAlone(turn.core, discussion) &&
      discussion.overlap(turn.subject, latest?.raised.subject ?? new Set()) === 0
    const isNew =
      raised === turn
        ? namesAnother
        : raised !== latest?.raised &&
          (raises(raised) > 0.5 || (turn.move === 'defer' && raised.text !== raised.core))
    if (latest && !isNew && distance(latest.replies, turn) <= 2) latest.replies.push(turn)
    else points.push({ raised, replies: [turn] })
  }
  return points
}

function confidenceIn({ raised, replies }: OpenPoint, { lexicon }: Discussion): number {
  const saysSo = ({ cues, core, move }: Turn): boolean =>
    move === 'defer' ||
    cues.has('unknown') ||
    cues.has('postpone') ||
    cues.has('later') ||
    (lexicon.isNegated(core) && !cues.has('no'))
  const isOpen = either(
    replies.map((turn) => chanceOf(turn, 'leaveOpen', 'defer') * (saysSo(turn) ? 1 : EVASION))
  )
  const admitsIt = raised.move === 'ask' && replies.some(({ cues }) => cues.has('unknown'))
  if (admitsIt || statesOpenPoint(raised)) return either([isOpen, 0.35])
  if (raised === replies[0]) return raised.cues.has('hedge') ? isOpen / 2 : isOpen
  return isOpen * Math.min(1, 0.45 + raises(raised))
}

/** "We don't know whether we may sell food" says more than "What about food?" */
function clearestOf({ raised, replies }: OpenPoint): Turn {
  const statesIt = ({ cues, subject }: Turn): boolean => cues.has('unknown') && subject.size > 2
  return raised.subject.size < 2 ? (replies.find(statesIt) ?? raised) : raised
}

export function findFollowUps(discussion: Discussion): Item[] {
  return openPoints(discussion).map((point) => {
    const clearest = clearestOf(point)
    const leansOnRaised = clearest !== point.raised && lacksSubject(clearest.core, discussion)
    return {
      ...followUpLine(clearest, point.replies, discussion),
      ...(leansOnRaised && { context: point.raised }),
      list: 'followUps',
      support: [point.raised, ...point.replies],
      confidence: confidenceIn(point, discussion),
    }
  })
}

/** A question that the meeting came back to and settled is no longer open. */
export function withoutAnswered(items: readonly Item[], discussion: Discussion): Item[] {
  const decided = items
    .filter(({ list }) => list === 'decisions')
    .map((item) => ({ position: item.anchor.position, subject: subjectOfAll(turnsOf(item)) }))
  const isAnswered = ({ anchor }: Item): boolean => {
    const asked = new Set(discussion.nounsIn(anchor.core))
    return decided.some(
      ({ position, subject }) =>
        position > anchor.position && discussion.coverage(asked, subject) > 0.7
    )
  }
  return items.filter((item) => item.list !== 'followUps' || !isAnswered(item))
}
