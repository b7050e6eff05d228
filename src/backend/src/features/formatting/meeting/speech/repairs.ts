import type { Lexicon } from '../../text/lexicon'
import type { MeetingLanguage, Phrasing } from '../languages/language'
import { usesInAnyCase } from '../../text/english-words'
import { valuesIn } from './values'

const REPEATED_WORDS = /(?<![\p{L}'])((?:[\p{L}']+ ){1,3}[\p{L}']+),? (?=\1(?![\p{L}']))/giu
const REPEATED_WORD = /(?<![\p{L}'])(?!had |that |very )([\p{L}']+) (?=\1(?!\p{L}))/giu
/** The word list has scraps such as "th" too, but never this often. */
const FEWEST_USES_OF_SHORT_WORD = 400
/** How many words after a false start the whole word may come. */
const RESTART_REACH = 4

export const respelled = (text: string, { respellings }: Phrasing): string =>
  respellings.reduce((result, respell) => respell(result), text.replaceAll('’', "'"))

export function isScrap(word: string): boolean {
  if (!/^[a-z]{1,5}$/.test(word)) return false
  if (word.length === 1) return !'ai'.includes(word)
  return usesInAnyCase(word) < (word.length <= 3 ? FEWEST_USES_OF_SHORT_WORD : 1)
}

/** The "m" of "introduce m this model", or the "wan" of "people wan want". */
function isFalseStart(written: string, place: number, words: string[]): boolean {
  const word = place === 0 && written.length <= 2 ? written.toLowerCase() : written
  if (!/^[a-z]+$/.test(word) || /\d$/.test(words[place - 1] ?? '')) return false
  if (/^(?:[b-hj-wyz]|th|wh)$/.test(written)) return true
  const goesOn = (later: string): boolean =>
    later.startsWith(word) && /^(?!s\b)[a-z]/.test(later.slice(word.length))
  const isUnknown = isScrap(word) || (word.length > 1 && usesInAnyCase(word) === 0)
  return isUnknown && words.slice(place + 1, place + 1 + RESTART_REACH).some(goesOn)
}

export function withoutStumbles(text: string, lexicon: Lexicon): string {
  if (lexicon.lang !== 'en') return text.replace(REPEATED_WORDS, '')
  return text
    .split(' ')
    .filter((word, place, words) => !isFalseStart(word, place, words))
    .join(' ')
    .replace(REPEATED_WORD, (again, word) => (lexicon.isStopword(word.toLowerCase()) ? '' : again))
    .replace(REPEATED_WORDS, '')
}

/** "On Monday, no, Tuesday" is "on Tuesday". */
export function withoutSlips(text: string, lexicon: Lexicon, language: MeetingLanguage): string {
  const correction = language.phrasing.correction.exec(text)
  if (!correction) return text
  const resumesAt = correction.index + correction[0].length
  const values = valuesIn(text, lexicon, language.deadlines)
  const slip = values.find(({ end }) => end === correction.index)
  const meant = values.find(({ start, kind }) => start === resumesAt && kind === slip?.kind)
  return slip && meant ? text.slice(0, slip.start) + text.slice(meant.start) : text
}
