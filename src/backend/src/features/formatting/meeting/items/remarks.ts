import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { quoteOf } from '../lines/context'
import { taskLine } from '../lines/task-line'
import { chanceOf, type Turn } from '../moves/turn'
import type { Item } from './item'

const FORWARD_CUES: Cue[] = ['settled', 'plan', 'suggest', 'future', 'request', 'promise']

function toItem(anchor: Turn, discussion: Discussion): Item | undefined {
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
  return line && { ...line, list: 'actions', owner: anchor.doer?.name, confidence: asTask / 2 }
}

/** Remarks that look ahead but made no move. They are faint, and seldom more than suggestions. */
export function findRemarks(discussion: Discussion, placed: ReadonlySet<Turn>): Item[] {
  return discussion.turns
    .filter((turn) => turn.move === 'talk' && turn.subject.size >= 3 && !placed.has(turn))
    .filter(({ cues }) => FORWARD_CUES.some((cue) => cues.has(cue)))
    .flatMap((turn) => toItem(turn, discussion) ?? [])
}
