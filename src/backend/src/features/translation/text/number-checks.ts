import { cuePattern } from '@/features/formatting/text/phrases'
import type { Check, Wording } from './wording'

const CLOCK = /\d[:h.]\d\d|\d ?(?:[ap]\.?m\b|h\b)|uhr|heures|horas|o'clock|(?:las|alle|às) \d/i
const PER_CENT = /\b(?:pour|por|per) ?(?:cento?|ciento)\b/gi
const ROMAN_NUMERAL = /\b[XVI]{2,}(?:e|ème)?\b/
const LAST_CENTURY = 21

/** Words that hold a number without being one. Beside these, it may rightly be missing. */
const HIDDEN_NUMBERS = new Map(
  Object.entries({
    2: `both | twice | couple | pair | doubl\\p{L}+ | second | beide\\p{L}* | zwei\\p{L}+ | doppel\\p{L}+ |
      amb[oa]s | entramb[ie] | deuxième | segund[oa] | fortnight`,
    3: 'third | tripl\\p{L}+ | dr(ei|itt)\\p{L}+ | troisième | tercer[oa]?',
    4: 'fourth | vier\\p{L}+ | quatrième | cuart[oa]',
    5: 'fifth | fünf\\p{L}+ | cinquième | quint[oa]',
    6: 'sixth | sechs\\p{L}+ | sixième | sext[oa] | sei',
    10: 'tenth | decades? | \\p{L}*zehnt\\p{L}* | dizaines? | décennies? | décadas?',
    12: 'twelfth | dozen | dutzend | douzaine | docena',
  }).map(([value, words]) => [Number(value), cuePattern(words)])
)

/** Scripts have digits of their own, in runs of ten whose code points end in 0, or in India in 6. */
const withAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.codePointAt(0)!
    const isIndic = code >= 0x900 && code < 0xe00
    return String((code % 16) - (isIndic ? 6 : 0))
  })

const hasNumberWords = ({ lexicon }: Wording): boolean => !!lexicon.vocabulary?.numberWords

function numbersOf({ text, lexicon }: Wording, withWords = true): number[] {
  const plain = withAsciiDigits(text).replace(/(?<=\d) (?=\d{3}\b)/g, '')
  return lexicon.numbers(plain.replace(withWords ? PER_CENT : /\p{L}+/gu, ';'))
}

/** Languages count large numbers in other steps: 20,000 is "2万", and two billion "2 Milliarden". */
function differsByScale(value: number, twin: number): boolean {
  const zeros = Math.abs(Math.log10(value / twin))
  return zeros > 3.5 && Math.abs(zeros - Math.round(zeros)) < 1e-9
}

function hasNumbersOf(said: Wording, other: Wording): boolean {
  const found = numbersOf(other)
  const tellsTime = CLOCK.test(said.text) || CLOCK.test(other.text)
  const isSame = (value: number, twin: number): boolean =>
    value === twin || differsByScale(value, twin) || (tellsTime && Math.abs(value - twin) === 12)

  function mayGoUnseen(value: number): boolean {
    if (!Number.isInteger(value)) return false
    if (!hasNumberWords(other)) return value <= 12 || found.length === 0
    if (value <= LAST_CENTURY && ROMAN_NUMERAL.test(other.text)) return true
    // One is an article in most languages, and zero the minutes of a full hour.
    return value <= 1 || (HIDDEN_NUMBERS.get(value)?.test(other.text) ?? false)
  }

  return numbersOf(said, hasNumberWords(other)).every(
    (value) => found.some((twin) => isSame(value, twin)) || mayGoUnseen(value)
  )
}

export const keepsNumbers: Check = hasNumbersOf

/** "3/4 hour" has the same numbers as "3 - 4 hours". */
export const keepsFractions: Check = (original, translation) =>
  (original.text.match(/\d\/\d/g) ?? []).every((fraction) => translation.text.includes(fraction))

export const addsNoNumber: Check = (original, translation) => hasNumbersOf(translation, original)
