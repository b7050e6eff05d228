import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'
import { contextOf, withContext } from './context'
import { asSentence, type Line, trimmed } from './line'

/** The question as it was asked, and then until when it was put off. */
export function followUpLine(raised: Turn, replies: readonly Turn[], discussion: Discussion): Line {
  const sentenceOf = ({ core, asks }: Turn): string =>
    asSentence(trimmed(core, discussion), asks, discussion)
  const context =
    discussion.nounsIn(raised.core).length === 0 ? contextOf(raised, discussion) : undefined
  const question = context
    ? withContext(sentenceOf(raised), context, discussion)
    : sentenceOf(raised)
  const deferral = replies.find(
    (turn) => turn !== raised && turn.move === 'defer' && (turn.cues.has('later') || !raised.asks)
  )
  const text = deferral ? `${question} ${sentenceOf(deferral)}` : question
  return { text, anchor: raised, support: context ? [context] : [] }
}
