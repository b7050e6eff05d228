import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'
import { asSentence, contextOf, type Line, standsAlone, trimmed, withContext } from './line'

/** The question as it was asked, and then until when it was put off. */
export function followUpLine(raised: Turn, replies: readonly Turn[], discussion: Discussion): Line {
  const sentenceOf = (turn: Turn): string =>
    asSentence(trimmed(turn.core, discussion), turn.asks, discussion)
  const points =
    discussion.phrasing.pointer.test(raised.core) && !standsAlone(raised.core, discussion)
  const context = points ? contextOf(raised, discussion) : undefined
  const question = context
    ? withContext(sentenceOf(raised), context, discussion)
    : sentenceOf(raised)
  const deferral = replies.find(
    (turn) => turn !== raised && turn.move === 'defer' && turn.cues.has('later')
  )
  const text = deferral ? `${question} ${sentenceOf(deferral)}` : question
  return { text, anchor: raised, support: context ? [context] : [] }
}
