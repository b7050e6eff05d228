import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'

/** The words of an item, the turn that they come from, and any turn that lent them a subject. */
export type Line = { text: string; anchor: Turn; support: Turn[] }

const CONTEXT_REACH = 4
const CLOSING_MOVES = ['accept', 'commit', 'defer', 'leaveOpen', 'object', 'withdraw', 'decline']

/** Without lead-in, closing words or final mark. */
export function trimmed(text: string, { phrasing }: Discussion): string {
  return text
    .replace(/^[\s,¿¡]+/, '')
    .replace(phrasing.leadIn, '')
    .replace(phrasing.tail, '')
    .replace(/[¿¡]/g, '')
    .replace(/ +(?=[ ,])/g, '')
}

/** Cuts a reason or a remark from the end, where what is left still names its subject. */
export function withoutAside(text: string, discussion: Discussion): string {
  const head = text.slice(0, discussion.phrasing.aside.exec(text)?.index)
  return standsAlone(head, discussion) ? head : text
}

export function standsAlone(text: string, discussion: Discussion): boolean {
  const { size } = discussion.subjectOf(text)
  const pointer = discussion.phrasing.pointer.exec(text)
  if (!pointer) return size >= 2
  return size >= 6 || discussion.subjectOf(text.slice(0, pointer.index)).size >= 2
}

export function asSentence(text: string, asks: boolean, { lexicon: { lang } }: Discussion): string {
  const opened = capitalise(text, lang)
  if (!asks) return `${opened}.`
  return lang === 'es' ? `¿${opened}?` : `${opened}${lang === 'fr' ? ' ' : ''}?`
}

/** The turn that most likely named what a later one calls "it". */
export function contextOf(turn: Turn, discussion: Discussion): Turn | undefined {
  const earlier = discussion.before(turn, CONTEXT_REACH)
  const closed = earlier.findIndex(({ move }) => CLOSING_MOVES.includes(move))
  const candidates = earlier
    .slice(0, closed < 0 ? CONTEXT_REACH : closed)
    .filter(
      (other) => other.subject.size > 0 && (other.asks || standsAlone(other.core, discussion))
    )
  return bestOf(candidates, (other) => {
    const points = discussion.phrasing.pointer.test(other.core)
    return (
      Math.min(3, other.subject.size) +
      Number(other.asks) +
      Number(other.cues.has('topic')) -
      2 * Number(points) -
      0.8 * (turn.position - other.position)
    )
  })
}

/** Quotes, after a line that names no subject, the words that did. */
export function withContext(text: string, context: Turn, discussion: Discussion): string {
  const quote = withoutAside(trimmed(context.core, discussion), discussion)
  return `${text} (${asSentence(quote, context.asks, discussion).replace(/\.$/, '')})`
}
