import type { Discussion } from '../discussion'
import { isScrap } from '../speech/repairs'

/** A line has a flaw for each of these lengths that it exceeds. */
const LONG_WORDS = [22, 30, 36]
/** A word that comes again this soon is mostly a fresh start at the same phrase. */
const ECHO_REACH = 3
const JOINERS = /^(?:the|an?|and|to|of|as)$/i

/** How many signs there are that a line is garbled, or is only part of what was meant. */
export function flawsIn(line: string, { lexicon, phrasing }: Discussion): number {
  const words = lexicon.spans(line).map(({ text }) => text)
  const comesAgain = (word: string, place: number): boolean =>
    !JOINERS.test(word) &&
    words.slice(place + 1, place + 1 + ECHO_REACH).includes(word.toLowerCase())
  return (
    LONG_WORDS.filter((length) => words.length > length).length +
    words.filter(comesAgain).length +
    words.filter((word) => lexicon.lang === 'en' && isScrap(word)).length +
    (phrasing.brokenOff ? (line.match(phrasing.brokenOff)?.length ?? 0) : 0)
  )
}
