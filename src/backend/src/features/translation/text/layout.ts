import { joinSentences, type Lang } from '@hearleaf/contracts'
import { breaksBetween } from '@/engines/speech/sentences'

/** A line's sentences, and what stands around them as it is: indents, bullets and emoji. */
export type Line = { before: string; sentences: string[]; after: string }

const EMOJI = /(?:[\p{Extended_Pictographic}\p{Emoji_Presentation}]|\u200d|\ufe0f)/u.source
const LINE_START = new RegExp(`^(?:\\s|${EMOJI}|(?:[-–—*•>]|#+|\\d{1,2}\\))\\s)*`, 'u')
const LIST_NUMBER = /^\s*\d{1,2}\.\s+/
const TRAILING = new RegExp(`\\s|${EMOJI}`, 'u')
const POSSIBLE_END =
  /(?<=\p{Sentence_Terminal}[\p{Pe}\p{Pf}\p{Pi}"']{0,2}\s)(?![\s»])|(?<=[。！？])(?!\p{P})/u
/** Text without full stops is cut between words, or anywhere, into what a model can read. */
const READABLE_PART = /.{1,600}(?:$|[\s，、])|.{1,600}/gu

function endsBetween(sentence: string, next: string, lang: Lang): boolean {
  const lastWord = sentence.trim().split(/\s/).at(-1) ?? ''
  // People type new sentences in lower case too, and only a short word may be an abbreviation.
  const mayBeCutShort = /^\S{1,4}\.$/.test(lastWord)
  if (/^\p{Ll}\.$/u.test(lastWord) || (mayBeCutShort && /^\d/.test(next))) return false
  const untimed = { startMs: 0, endMs: 0 }
  const following = { ...untimed, text: mayBeCutShort ? next : '' }
  return breaksBetween({ ...untimed, text: lastWord }, following, lang)
}

function splitSentences(text: string, lang: Lang): string[] {
  const sentences: string[] = []
  for (const piece of text.split(POSSIBLE_END)) {
    const open = sentences.at(-1)
    const goesOn = open !== undefined && !endsBetween(open, piece, lang)
    sentences.push(goesOn ? sentences.pop() + piece : piece)
  }
  return sentences
    .flatMap((sentence) => sentence.match(READABLE_PART) ?? [])
    .map((sentence) => sentence.trim())
    .filter(Boolean)
}

export function toLines(text: string, lang: Lang): Line[] {
  const lines = text.split(/\r\n|[\n\r\u2028\u2029]/)
  // A lone line that starts with "3." is more often a date than a list.
  const isList = lines.filter((line) => LIST_NUMBER.test(line)).length > 1
  return lines.map((line) => {
    const [before = ''] = (isList && LIST_NUMBER.exec(line)) || LINE_START.exec(line) || []
    const characters = Array.from(line.slice(before.length))
    const after = characters.splice(characters.findLastIndex((last) => !TRAILING.test(last)) + 1)
    return { before, sentences: splitSentences(characters.join(''), lang), after: after.join('') }
  })
}

export const fromLines = (lines: Line[], lang: Lang): string =>
  lines
    .map(({ before, sentences, after }) => before + joinSentences(sentences, lang) + after)
    .join('\n')
