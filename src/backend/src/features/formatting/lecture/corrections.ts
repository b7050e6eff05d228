import type { Lexicon } from '../text/lexicon'
import { isQuestion, type Sentence } from '../transcript'
import type { Cues } from './languages'

const FIGURE = /(?<![\p{L}\d.,:/-])\d+(?:[.,]\d+)*%?(?![\p{L}\d:/-])/gu
const MOST_WORDS = { twin: 2, bare: 6, withFigure: 14 }
const TWIN_LETTERS = 4

function areTwins(a: string, b: string): boolean {
  if (a.length < TWIN_LETTERS) return false
  return /^\d+ \d+$/.test(`${a} ${b}`) ? a.length === b.length : b.endsWith(a.slice(-TWIN_LETTERS))
}

/** "Micrograms!" after "milligrams", or "1859." after "1895". */
function swapsTwin({ text, size }: Sentence, previous: Sentence, lexicon: Lexicon): boolean {
  if (size > MOST_WORDS.twin) return false
  const said = lexicon.contentStems(previous.text)
  return lexicon
    .contentStems(text)
    .some((stem) => !said.includes(stem) && said.some((other) => areTwins(stem, other)))
}

/** Whether a sentence mends the one before: "Sorry, 1893." does, "Sorry, I'm late." does not. */
export function corrects(
  sentence: Sentence,
  previous: Sentence,
  cues: Cues,
  lexicon: Lexicon
): boolean {
  const { text, size } = sentence
  if (isQuestion(text) || isQuestion(previous.text)) return false
  if (cues.opens('correction', text) || swapsTwin(sentence, previous, lexicon)) return true
  if (size > MOST_WORDS.withFigure || !cues.has('apology', text)) return false

  const hasFigure = (said: string): boolean =>
    lexicon.numbers(said).length + lexicon.calendarWords(said).length > 0
  const rest = text.split(cues.pattern('apology')).join(' ')
  const isBare =
    size <= MOST_WORDS.bare && lexicon.contentStems(rest).length > 0 && !cues.has('speaker', rest)
  return isBare || (hasFigure(previous.text) && hasFigure(rest))
}

/**
 * "In 1983, sorry, 1893, the court ..." without its slip. Unless it is certain which figure gives
 * way, and that its unit stays, the text is left as it was said.
 */
export function withFigureMended(text: string, cues: Cues, lexicon: Lexicon): string {
  const cue = cues.find('correction', text) ?? cues.find('apology', text)
  if (!cue) return text
  const before = text.slice(0, cue.start).replace(/[\s,.!]+$/, '')
  const after = text.slice(cue.end).replace(/^[\s,.]*(?:(\d\S*), (?=\1 ))?/, '')
  const wrong = [...before.matchAll(FIGURE)].at(-1)
  const [right] = after.matchAll(FIGURE)
  if (!wrong || !right) return text

  const opening = before.slice(0, wrong.index)
  const unit = before.slice(wrong.index + wrong[0].length)
  const sequel = after.slice(right.index + right[0].length)
  const retraces = opening.toLowerCase().endsWith(after.slice(0, right.index).toLowerCase())
  const repeatsUnit = sequel.startsWith(unit)
  const isOnlyFigure = String(lexicon.numbers(before)) === String(lexicon.numbers(wrong[0]))
  const isAfterthought = /[.!]/.test(text.slice(before.length, cue.start))
  const isCertain = repeatsUnit
    ? unit !== '' || !isAfterthought || isOnlyFigure
    : isOnlyFigure && /^[,.]/.test(sequel)
  if (!retraces || !isCertain || wrong[0].endsWith('%') !== right[0].endsWith('%')) return text

  const rest = repeatsUnit ? sequel.slice(unit.length) : sequel
  return opening + right[0] + unit + (isAfterthought && rest.startsWith(',') ? '.' : rest)
}
