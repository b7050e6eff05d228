import { joinSentences, type Lang } from '@hearleaf/contracts'
import { endsSentence, LONGEST_SENTENCE_MS } from '@/engines/speech/sentences'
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
  const continuation = next.text.replace(FALSE_START, '')
  const isOneSentence = !endsSentence(last.text) || /^\p{Ll}/u.test(continuation)
  if (!isOneSentence || next.endMs - last.startMs > LONGEST_SENTENCE_MS) return [last, ...following]
  const text = joinSentences([last.text.replace(FALSE_STOP, ''), continuation], lang)
  return [{ ...last, endMs: next.endMs, text }, ...rest]
}
