import Fraction from 'fraction.js'
import type { Lang } from '../../languages'
import type { Line } from '../line'
import { amountTest, isFixed } from './amount-rules'
import type { Ingredient, RecipeBody, RecipeFact } from './body'
import { figuresIn, haveSameValues, replaceFigures, writeFigure, type Figure } from './figures'
import { kitchenOf, type Kitchen } from './kitchen'
import { readNumeral, writeFraction } from './numerals'
import { writeAmounts } from './write-amounts'

export type RecipeCard = { body: RecipeBody; lang: Lang }

/** From 4 servings to 6, or from 2 to 1 for half a batch. */
export type RecipeScale = { from: number; to: number }

type FigureTest = (figure: Figure) => boolean

/** How many the card serves. Of a range, the lower end. */
export function servingsOf({ body, lang }: RecipeCard): number | undefined {
  const text = body.facts.find(({ kind }) => kind === 'serves')?.text ?? ''
  const [figure] = figuresIn(writeAmounts(text, lang), kitchenOf(lang))
  return figure?.values[0]?.valueOf() || undefined
}

function scaleText(text: string, factor: Fraction, kitchen: Kitchen, scales: FigureTest): string {
  const written = writeAmounts(text, kitchen.lang)
  const scaled = replaceFigures(written, kitchen, (figure) => {
    if (!scales(figure)) return undefined
    const values = figure.values.map((value) => value.mul(factor))
    return writeFigure({ ...figure, values }, kitchen)
  })
  return scaled === written ? text : agreePacks(scaled, kitchen)
}

/** In "2 × 400 g tins", the tins agree with the first number. */
function agreePacks(text: string, kitchen: Kitchen): string {
  return text.replace(
    kitchen.pattern('(<n>)( × <n> <measure> )(<pack>)', 'g'),
    (_, count: string, size: string, pack: string) =>
      `${count}${size}${kitchen.agree(pack, readNumeral(count))}`
  )
}

function scaleQty(qty: string, factor: Fraction, kitchen: Kitchen): string {
  const counted = qty
    .replace(kitchen.pattern('^<articles>$'), '1')
    .replace(kitchen.pattern('^<pairs>$'), '2')
    .replace(kitchen.pattern('^<measure>$'), '1 $&')
  const scaled = scaleText(counted, factor, kitchen, (figure) => !isFixed(figure, kitchen))
  const isOnlyASize = scaled === qty && /[1-9]/.test(qty)
  return isOnlyASize ? agreePacks(`${writeFraction(factor)} × ${qty}`, kitchen) : scaled
}

/**
 * A translated line scales the values that its original scales, in whatever language. Only where
 * the original has one value in both roles ("2 eggs for 2 minutes") do its own words decide.
 */
function testsByOriginal(original: RecipeCard, own: FigureTest): (id: string) => FigureTest {
  const kitchen = kitchenOf(original.lang)
  const isAmount = amountTest(original.body, kitchen)
  const lines = [...original.body.steps, ...original.body.tips]
  return (id) => {
    const text = lines.find((line) => line.id === id)?.text ?? ''
    const figures = figuresIn(writeAmounts(text, original.lang), kitchen)
    return (figure) => {
      const twins = figures.filter((other) => haveSameValues(other, figure))
      const roles = new Set(twins.map(isAmount))
      return figure.inDigits && roles.size === 1 ? roles.has(true) : own(figure)
    }
  }
}

/**
 * The card for another number of servings, to show and never to store. Amounts change in the list,
 * the steps and the tips. Times, heats, and the sizes of pans and packages do not.
 */
export function scaleRecipe(
  card: RecipeCard,
  scale: RecipeScale,
  original?: RecipeCard
): RecipeBody {
  const { body } = card
  if (scale.from === scale.to) return body
  const factor = new Fraction(scale.to).div(scale.from)
  const kitchen = kitchenOf(card.lang)
  const isAmount = amountTest(body, kitchen)
  const testFor = original ? testsByOriginal(original, isAmount) : () => isAmount

  const scaleLine = (line: Line): Line => ({
    ...line,
    text: scaleText(line.text, factor, kitchen, testFor(line.id)),
  })
  const scaleFact = (fact: RecipeFact): RecipeFact =>
    fact.kind === 'serves' || fact.kind === 'makes'
      ? { ...fact, text: scaleQty(fact.text, factor, kitchen) }
      : fact
  const scaleIngredient = (line: Ingredient): Ingredient => {
    const item = scaleText(line.item, factor, kitchen, isAmount)
    if (!line.qty) return { ...line, item }
    const qty = scaleQty(line.qty, factor, kitchen)
    return { ...line, qty, item: agreeItem(item, qty, kitchen) }
  }

  return {
    ...body,
    facts: body.facts.map(scaleFact),
    ingredients: body.ingredients.map(scaleIngredient),
    steps: body.steps.map(scaleLine),
    tips: body.tips.map(scaleLine),
  }
}

/** After a bare count, "large egg" becomes "large eggs". */
function agreeItem(item: string, qty: string, kitchen: Kitchen): string {
  const [, count] = kitchen.pattern('^(?:<n>–)?(<n>)$').exec(qty) ?? []
  if (!count) return item
  return item.replace(
    kitchen.pattern('^([^,]*?)(<food>)(?=,|$)'),
    (whole, lead: string, food: string) =>
      kitchen.pattern('<of>').test(lead)
        ? whole
        : `${lead}${kitchen.agree(food, readNumeral(count))}`
  )
}
