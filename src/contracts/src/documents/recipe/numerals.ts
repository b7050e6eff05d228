import Fraction from 'fraction.js'
import type { Lang } from '../../languages'

const GLYPHS: Record<string, string> = {
  '1/2': '½',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/4': '¼',
  '3/4': '¾',
  '1/6': '⅙',
  '5/6': '⅚',
  '1/8': '⅛',
  '3/8': '⅜',
  '5/8': '⅝',
  '7/8': '⅞',
}
const GLYPH = `[${Object.values(GLYPHS).join('')}]`
const WITH_GLYPH = new RegExp(`(?:(\\d+) ?)?(${GLYPH})`, 'g')

/** The source of a pattern for one written number: 2, 1.5, 1,5, ½, 1½, 1/2 or 1 1/2. */
export const NUMERAL = `(?:(?:\\d+ ?)?${GLYPH}|(?:\\d+ )?\\d+/[1-9]\\d*|\\d+(?:[.,]\\d+)?)`

const decimalMarks = new Map<Lang, string>()

export function decimalMark(lang: Lang): string {
  const mark = decimalMarks.get(lang) ?? ((1.5).toLocaleString(lang).includes(',') ? ',' : '.')
  decimalMarks.set(lang, mark)
  return mark
}

/** "1½" becomes "1 1/2", for a translator or a voice that does not know the glyphs. */
export function withPlainFractions(text: string): string {
  return text.replace(WITH_GLYPH, (_, whole: string | undefined, glyph: string) => {
    const fraction = Object.keys(GLYPHS).find((key) => GLYPHS[key] === glyph)
    return whole ? `${whole} ${fraction}` : `${fraction}`
  })
}

export function readNumeral(numeral: string): Fraction {
  return new Fraction(withPlainFractions(numeral).replace(',', '.'))
}

export function writeFraction(value: Fraction): string {
  const whole = value.floor()
  const rest = value.sub(whole).toFraction()
  const glyph = GLYPHS[rest]
  if (!glyph) return value.toFraction(true)
  return whole.equals(0) ? glyph : `${whole.toString()}${glyph}`
}

/** Nothing is rounded: a value that two decimals cannot hold is written as a fraction. */
export function writeDecimal(value: Fraction, lang: Lang): string {
  if (!value.round(2).equals(value)) return writeFraction(value)
  return value.toString().replace('.', decimalMark(lang))
}
