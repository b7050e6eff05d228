import type { Lang } from '../../languages'
import { figuresIn, haveSameValues, replaceFigures, writeFigure, type Figure } from './figures'
import { isMeasure, kitchenOf, type CountedNoun, type Kitchen } from './kitchen'
import { writeAmounts } from './write-amounts'

type Direction = { from: Lang; to: Lang }

function counterpart(noun: CountedNoun | undefined, target: Kitchen): CountedNoun | undefined {
  return noun?.unit && target.nouns.find(({ unit }) => unit === noun.unit)
}

const isExact = ({ noun }: Figure): boolean => noun?.kind === 'metric' || noun?.kind === 'exact'

/**
 * An ingredient's amount in another language, by table, so that a teaspoon stays a teaspoon. It
 * gives nothing where the table lacks a word: translate that as text, through `mendAmounts`.
 */
export function translateQty(qty: string, { from, to }: Direction): string | undefined {
  const [source, target] = [kitchenOf(from), kitchenOf(to)]
  const [, amount = '', pack] =
    source.pattern('^([^]*?)(?:(?<=×.*) (<pack>))?$').exec(writeAmounts(qty, from)) ?? []
  const figures = figuresIn(amount, source)
  const hasOtherWords = /[^\s×+()]/.test(replaceFigures(amount, source, ({ between }) => between))
  if (hasOtherWords || figures.some(({ noun }) => noun && !counterpart(noun, target))) {
    return undefined
  }
  const translated = replaceFigures(amount, source, (figure) =>
    writeFigure({ ...figure, noun: counterpart(figure.noun, target) }, target)
  )
  const packNoun = counterpart(source.noun(pack ?? ''), target)
  const count = figures[0]?.values[0]
  return packNoun && count ? `${translated} ${target.agree(packNoun.singular, count)}` : translated
}

/**
 * Holds a translated line to its original's figures. A spoon or weight that was swapped for another
 * is put back. It gives nothing if a number was lost or changed.
 */
export function mendAmounts(
  original: string,
  translated: string,
  { from, to }: Direction
): string | undefined {
  const target = kitchenOf(to)
  const awaited = figuresIn(writeAmounts(original, from), kitchenOf(from)).filter(
    ({ inDigits }) => inDigits
  )
  const mended = replaceFigures(writeAmounts(translated, to), target, (figure) => {
    const twins = awaited.filter((other) => haveSameValues(other, figure))
    const twin =
      twins.find(({ noun }) => noun?.unit === figure.noun?.unit) ??
      twins.find((other) => isExact(other) === isExact(figure)) ??
      (figure.inDigits ? twins[0] : undefined)
    if (!twin) return undefined
    awaited.splice(awaited.indexOf(twin), 1)
    const noun = counterpart(twin.noun, target)
    const isSwapped = isExact(twin) && isMeasure(figure.noun) && figure.noun?.unit !== noun?.unit
    return noun && isSwapped ? writeFigure({ ...figure, noun }, target) : undefined
  })
  return awaited.length === 0 ? mended : undefined
}
