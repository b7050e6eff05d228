import type { Discussion } from '../discussion'
import type { Item } from '../items/item'
import { chanceOf, type Turn } from '../moves/turn'
import { asSentence, pointsBack, trimmed, withoutAside } from './line'

const REACH = 3

const endsMatter = (turn: Turn): boolean =>
  chanceOf(turn, 'accept', 'commit', 'defer', 'leaveOpen', 'object', 'withdraw') > 0.6 ||
  turn.cues.has('thanks') ||
  turn.cues.has('chairing')

/** The turn that most likely named what a later one calls "it". */
export function contextOf(turn: Turn, discussion: Discussion): Turn | undefined {
  for (const earlier of discussion.before(turn, REACH)) {
    if (endsMatter(earlier)) return
    const namesThing =
      discussion.nounsIn(earlier.core.replace(earlier.addressed?.words ?? '', '')).length > 0
    if (namesThing && earlier.move !== 'agree' && !pointsBack(earlier.core, discussion))
      return earlier
  }
}

export function quoteOf({ core, asks }: Turn, discussion: Discussion): string {
  return asSentence(withoutAside(trimmed(core, discussion), discussion), asks, discussion)
}

/** Quotes, beside a line that names no subject, the words that did. Working them in could invent. */
export function withContext({ text, context, list }: Item, discussion: Discussion): string {
  if (!context) return text
  const quote = quoteOf(context, discussion)
  if (list === 'decisions' && context.move === 'ask' && context.asks) return `${quote} ${text}`
  return text.replace(/\.?$/, (mark) => ` (${quote.replace(/\.$/, '')})${mark}`)
}
