import Fraction from 'fraction.js'
import type { CountedNoun, Kitchen } from './kitchen'
import { readNumeral, writeDecimal, writeFraction } from './numerals'

/** A number or a range in a text, with the noun that it counts: "2–3 large eggs", "a pinch". */
export type Figure = {
  text: string
  before: string
  after: string
  /** One value, or the two ends of a range. */
  values: Fraction[]
  /** False for "a pinch" and "a couple of eggs". */
  inDigits: boolean
  /** The words between the number and its noun, with their spaces. */
  between: string
  noun?: CountedNoun
}

const FIGURE = '(?:(<n>)(?:[–-](<n>))?|(<pairs>)|<articles>)(?:( ?(?:<sizes>,? ){0,3})(<noun>))?'

export function figuresIn(text: string, kitchen: Kitchen): Figure[] {
  return [...text.matchAll(kitchen.pattern(FIGURE, 'g'))].flatMap((match) => {
    const [whole, low, high, pair, between = '', noun] = match
    if (!low && !noun) return []
    const numerals = [low, high].filter((numeral) => numeral !== undefined)
    return {
      text: whole,
      before: text.slice(0, match.index),
      after: text.slice(match.index + whole.length),
      values: low ? numerals.map(readNumeral) : [new Fraction(pair ? 2 : 1)],
      inDigits: low !== undefined,
      between,
      noun: noun ? kitchen.noun(noun) : undefined,
    }
  })
}

/** Weights and volumes in decimals unless they were a fraction, and all else the other way round. */
export function writeFigure(figure: Figure, kitchen: Kitchen): string {
  const { text, values, between, noun } = figure
  const inDecimals = /\d[.,]\d/.test(text) || (noun?.kind === 'metric' && !/[¼-¾⅓-⅞]/.test(text))
  const numerals = values.map((value) =>
    inDecimals ? writeDecimal(value, kitchen.lang) : writeFraction(value)
  )
  const highest = values[values.length - 1]
  const counted = noun && highest ? kitchen.agree(noun.singular, highest) : ''
  return `${numerals.join('–')}${between}${counted}`
}

/** Replaces each figure for which `rewrite` gives a text. */
export function replaceFigures(
  text: string,
  kitchen: Kitchen,
  rewrite: (figure: Figure) => string | undefined
): string {
  let written = ''
  let position = 0
  for (const figure of figuresIn(text, kitchen)) {
    written += text.slice(position, figure.before.length) + (rewrite(figure) ?? figure.text)
    position = figure.before.length + figure.text.length
  }
  return written + text.slice(position)
}

export function haveSameValues(a: Figure, b: Figure): boolean {
  return a.values.join() === b.values.join()
}
