import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'
import { contextOf } from './context'
import { asSentence, lacksSubject, type Line, trimmed } from './line'

/** The question as it was asked, and then until when it was put off. */
export function followUpLine(raised: Turn, replies: readonly Turn[], discussion: Discussion): Line {
  const deferral = replies.find(
    ({ move, cues, core }) => move === 'defer' && core && (cues.has('later') || !raised.asks)
  )
  const quoted = (turns: Turn[]): string =>
    turns.map(({ core, asks }) => asSentence(trimmed(core, discussion), asks, discussion)).join(' ')
  if (raised.move === 'introduce') {
    return {
      text: quoted(deferral ? [deferral] : replies.slice(-1)),
      anchor: raised,
      context: raised,
    }
  }
  const context = lacksSubject(raised.core, discussion)
    ? contextOf(raised, raised.core, discussion)
    : undefined
  return { text: quoted([...new Set([raised, deferral ?? raised])]), anchor: raised, context }
}
