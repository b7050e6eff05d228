import { capitalise } from '@hearleaf/contracts'
import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'

/** The words of an item, the turn that they come from, and the turn that names their subject if they do not. */
export type Line = { text: string; anchor: Turn; context?: Turn }

/** Without lead-in, closing words or final mark. */
export function trimmed(text: string, { phrasing }: Discussion): string {
  const unpadded = phrasing.padding ? text.replace(phrasing.padding, '') : text
  const tidy = unpadded.replace(/^[\s,]+|[¿¡]|[ ,]+(?=,)| +(?= )/g, '')
  return tidy.replace(phrasing.leadIn, '').replace(phrasing.tail, '')
}

/** Whether a text leans on something said before it, by a word such as "it". */
export function pointsBack(text: string, discussion: Discussion): boolean {
  const pointer = discussion.phrasing.pointer.exec(text)
  if (!pointer) return false
  return (
    discussion.nounsIn(text.slice(0, pointer.index)).length === 0 &&
    discussion.nounsIn(text).length < 4
  )
}

export const lacksSubject = (text: string, discussion: Discussion): boolean =>
  pointsBack(text, discussion) || discussion.nounsIn(text).length === 0

export const standsAlone = (text: string, discussion: Discussion): boolean =>
  discussion.subjectOf(text).size >= 2 && !lacksSubject(text, discussion)

/** Cuts a reason or a remark from the end, where what is left is enough. */
export function withoutAside(text: string, discussion: Discussion): string {
  const head = text.slice(0, discussion.phrasing.aside.exec(text)?.index)
  return standsAlone(head, discussion) && !discussion.cues.proviso.test(head)
    ? trimmed(head, discussion)
    : text
}

export function asSentence(text: string, asks: boolean, { lexicon: { lang } }: Discussion): string {
  const opened = capitalise(text, lang)
  if (!asks) return `${opened}.`
  return lang === 'es' ? `¿${opened}?` : `${opened}${lang === 'fr' ? ' ' : ''}?`
}
