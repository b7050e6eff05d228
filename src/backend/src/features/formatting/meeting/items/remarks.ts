import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { quoteOf } from '../lines/context'
import { taskLine } from '../lines/task-line'
import { chanceOf, type Turn } from '../moves/turn'
import type { Item } from './item'

const FORWARD_CUES: Cue[] = ['settled', 'plan', 'suggest', 'future', 'request', 'promise']

const DOUBT = 0.1

const isDoubt = ({ move, cues }: Turn): boolean =>
  move === 'ask' || (cues.has('but') && !cues.has('settled'))

const looksAhead = (turn: Turn): boolean =>
  isDoubt(turn) || FORWARD_CUES.some((cue) => turn.cues.has(cue))

/** Whether a turn is plainly a report or small talk. */
export function isIdle(turn: Turn): boolean {
  if (turn.subject.size < 2) return true
  return (
    turn.move === 'talk' &&
    (turn.cues.has('past') || (chanceOf(turn, 'talk') > 0.8 && !looksAhead(turn)))
  )
}

function toItem(anchor: Turn, discussion: Discussion): Item | undefined {
  if (isDoubt(anchor)) {
    return {
      list: 'followUps',
      anchor,
      support: [],
      text: quoteOf(anchor, discussion),
      confidence: DOUBT,
    }
  }
  const asTask = chanceOf(anchor, 'commit', 'request')
  const asDecision = chanceOf(anchor, 'decide', 'propose', 'recap')
  if (asDecision >= asTask) {
    return {
      list: 'decisions',
      anchor,
      support: [],
      text: quoteOf(anchor, discussion),
      confidence: asDecision / 2,
    }
  }
  const line = taskLine([{ ...anchor, move: 'commit' }], discussion)
  return (
    line && {
      ...line,
      list: 'actions',
      support: [],
      owner: anchor.doer?.name,
      confidence: asTask / 2,
    }
  )
}

/** Doubts, and remarks that look ahead, which led to nothing. They are faint, and seldom more than suggestions. */
export function findRemarks(discussion: Discussion, placed: ReadonlySet<Turn>): Item[] {
  return discussion.turns
    .filter(
      (turn) => ['talk', 'ask'].includes(turn.move) && turn.subject.size >= 3 && !placed.has(turn)
    )
    .filter(looksAhead)
    .filter(({ cues }) => !cues.has('recalled'))
    .flatMap((turn) => toItem(turn, discussion) ?? [])
}
