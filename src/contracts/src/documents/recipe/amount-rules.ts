import type { RecipeBody } from './body'
import type { Figure } from './figures'
import { isMeasure, type Kitchen } from './kitchen'

const MOST_COUNTED = 99
const STEM_LENGTH = 4

const wordsIn = (text: string): string[] =>
  text
    .toLowerCase()
    .split(/[\s.,;:!?()'’]+/)
    .filter(Boolean)

/** A time, a heat, or the size of a pan or a package. */
export function isFixed({ noun, before, after }: Figure, kitchen: Kitchen): boolean {
  if (noun && noun.kind !== 'food' && !isMeasure(noun)) return true
  if (/× ?$/.test(before) || kitchen.pattern('^[ -]<equipment>').test(after)) return true
  if (/^ ?×/.test(after))
    return !kitchen.pattern('^ ?× ?<n> ?(?:<measure>|<size> <cut>)').test(after)
  if (noun?.kind !== 'metric' && noun?.kind !== 'exact') return false
  return (
    kitchen.pattern('^\\)?[ -]<pack>').test(after) ||
    kitchen.pattern('(?:<pack>|<equipment>) (?:<of> ?|\\()$').test(before) ||
    kitchen.pattern('<pack>(?: <word>){1,3} (?:<of> |\\()$').test(before)
  )
}

/** Tells whether a figure in one of the card's sentences is an amount of food. In doubt it is not. */
export function amountTest(card: RecipeBody, kitchen: Kitchen): (figure: Figure) => boolean {
  const names = card.ingredients.flatMap(({ item }) => wordsIn(item.split(',')[0] ?? ''))
  const stems = new Set(
    names
      .filter((word) => word.length > 2 && !kitchen.pattern('^(?:<and>|<to>|<of>)$').test(word))
      .map((word) => word.slice(0, STEM_LENGTH))
  )
  const isFood = (word = ''): boolean => stems.has(word.slice(0, STEM_LENGTH))
  const namesFood = (after: string): boolean =>
    after.startsWith(' ') &&
    isFood(wordsIn(after.replace(kitchen.pattern('^(?: <sizes>)*'), ''))[0])
  // "The eggs, 3."
  const followsFood = ({ before, after }: Figure): boolean =>
    before.endsWith(', ') &&
    isFood(wordsIn(before).pop()) &&
    kitchen.pattern('^(?:[,.]|$| <of>)').test(after)

  return (figure) => {
    const { noun, before, after, values, inDigits } = figure
    if (isFixed(figure, kitchen) || isPerPiece(after, kitchen, namesFood)) return false
    if (/^ ?×/.test(after) || noun?.kind === 'food') return true
    if (noun) {
      const isSurelyMeasure = inDigits && noun.kind !== 'cut'
      return isSurelyMeasure || kitchen.pattern('^ <of>').test(after) || namesFood(after)
    }
    const isSetting = kitchen.pattern('<settings> $').test(before)
    const counts = namesFood(after) || followsFood(figure)
    return counts && !isSetting && values.every((value) => value.lte(MOST_COUNTED))
  }
}

/** "A spoonful on each wrapper" holds for any batch. "A teaspoon each of salt and cumin" does not. */
function isPerPiece(
  after: string,
  kitchen: Kitchen,
  namesFood: (after: string) => boolean
): boolean {
  const [, shared] = kitchen.pattern('^ <perPiece>(?: <of>)?(.*)').exec(after) ?? []
  if (shared && namesFood(shared)) return false
  const [clause = ''] = after.split(kitchen.pattern('[.,;\\d]| <and> | <ones> '))
  return kitchen.pattern('<perPiece>').test(clause)
}
