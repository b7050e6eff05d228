import { joinSentences, type Lang } from '@hearleaf/contracts'
import { breaksBetween, LONGEST_SENTENCE_MS } from '@/engines/speech/sentences'
import type { Heard } from '@/engines/speech/speech-engine'

const FALSE_STOP = /[.…]+$/
const FALSE_START = /^[.…]+\s*/

/**
 * Puts the sentence that a window ended on before the next window's, as one with the first of those
 * where the cut fell inside it. The model hears each side alone, so it may close the first half with
 * a full stop; it then gives that away by beginning the second in lower case.
 */
export function mendSeam(last: Heard | undefined, following: Heard[], lang: Lang): Heard[] {
  const [next, ...rest] = following
  if (!last) return following
  if (last.kind !== 'speech' || next?.kind !== 'speech') return [last, ...following]
  const tail = { ...next, text: next.text.replace(FALSE_START, '') }
  const head = /^\p{Ll}/u.test(tail.text)
    ? { ...last, text: last.text.replace(FALSE_STOP, '') }
    : last
  if (breaksBetween(head, tail, lang) || tail.endMs - head.startMs > LONGEST_SENTENCE_MS) {
    return [last, ...following]
  }
  return [
    { ...head, endMs: tail.endMs, text: joinSentences([head.text, tail.text], lang) },
    ...rest,
  ]
}
