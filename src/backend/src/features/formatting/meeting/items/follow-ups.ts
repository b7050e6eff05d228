import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { followUpLine } from '../lines/follow-up-line'
import { chanceOf, distance, type Turn } from '../moves/turn'
import { either, type Item } from './item'

/** A question, or a subject that was raised, with the turns that left it open. */
type OpenPoint = { raised: Turn; replies: Turn[] }

const REACH = 4

function raisedBefore(reply: Turn, discussion: Discussion): Turn {
  const earlier = discussion.before(reply, REACH)
  const closed = earlier.findIndex(({ move }) =>
    ['decide', 'accept', 'commit', 'defer', 'leaveOpen'].includes(move)
  )
  const candidates = earlier
    .slice(0, closed < 0 ? REACH : closed)
    .filter(({ subject }) => subject.size > 0)
  const namesItself = reply.subject.size >= 2 && !discussion.phrasing.pointer.test(reply.core)
  const scoreOf = (turn: Turn): number => {
    if (turn === reply) return namesItself ? 0.3 : 0
    const raises =
      chanceOf(turn, 'ask') + 0.7 * chanceOf(turn, 'propose', 'need') + (turn.asks ? 0.3 : 0.1)
    return (
      raises * Math.min(1, turn.subject.size / 2) * 0.85 ** (reply.position - turn.position - 1)
    )
  }
  return bestOf([...candidates, reply], scoreOf) ?? reply
}

function openPoints(discussion: Discussion): OpenPoint[] {
  const points: OpenPoint[] = []
  for (const turn of discussion.turns) {
    if (turn.move !== 'leaveOpen' && turn.move !== 'defer') continue
    const raised = raisedBefore(turn, discussion)
    const latest = points.at(-1)
    const isNew =
      raised === turn
        ? turn.subject.size >= 3 && !discussion.phrasing.pointer.test(turn.core)
        : raised.move !== 'talk'
    if (latest && !isNew && distance(latest.replies, turn) <= 1) latest.replies.push(turn)
    else points.push({ raised, replies: [turn] })
  }
  return points
}

export function findFollowUps(discussion: Discussion): Item[] {
  return openPoints(discussion)
    .filter(({ raised }) => raised.subject.size > 0)
    .map(({ raised, replies }) => {
      const line = followUpLine(raised, replies, discussion)
      const confidence = either(replies.map((turn) => chanceOf(turn, 'leaveOpen', 'defer')))
      return { ...line, list: 'followUps', support: [...replies, ...line.support], confidence }
    })
}
