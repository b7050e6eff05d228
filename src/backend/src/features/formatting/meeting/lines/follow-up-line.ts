import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'
import { contextOf } from './context'
import { asSentence, type Line, trimmed } from './line'

/** The question as it was asked, and then until when it was put off. */
export function followUpLine(raised: Turn, replies: readonly Turn[], discussion: Discussion): Line {
  const deferral = replies.find(
    ({ move, cues }) => move === 'defer' && (cues.has('later') || !raised.asks)
  )
  const said = [...new Set([raised, deferral ?? raised])]
  const text = said
    .map(({ core, asks }) => asSentence(trimmed(core, discussion), asks, discussion))
    .join(' ')
  const context =
    discussion.nounsIn(raised.core).length === 0 ? contextOf(raised, discussion) : undefined
  return { text, anchor: raised, context }
}
