import type { Discussion } from '../discussion'
import { chanceOf, type Turn } from '../moves/turn'
import { asSentence, pointsBack, trimmed, withoutAside } from './line'

const REACH = 3

const endsMatter = (turn: Turn): boolean =>
  chanceOf(turn, 'accept', 'commit', 'defer', 'leaveOpen', 'object', 'withdraw') > 0.6

/** The turn that most likely named what a later one calls "it". */
export function contextOf(turn: Turn, discussion: Discussion): Turn | undefined {
  for (const earlier of discussion.before(turn, REACH)) {
    if (endsMatter(earlier) || earlier.cues.has('chairing')) return
    const namesThing = discussion.nounsIn(earlier.core).length > 0
    if (namesThing && earlier.move !== 'agree' && !pointsBack(earlier.core, discussion))
      return earlier
  }
}

export function quoteOf({ core, asks }: Turn, discussion: Discussion): string {
  return asSentence(withoutAside(trimmed(core, discussion), discussion), asks, discussion)
}

/** Quotes, after a line that names no subject, the words that did. Putting them in could invent. */
export function withContext(text: string, context: Turn, discussion: Discussion): string {
  return `${text} (${quoteOf(context, discussion).replace(/\.$/, '')})`
}
