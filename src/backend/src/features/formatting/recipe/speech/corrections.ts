import { kitchenOf, type Lang, readNumeral } from '@hearleaf/contracts'
import type { RecipeLanguage } from '../languages/types'
import { type FoodPhrase, foodsIn, mayBeSame } from './foods'
import { quantitiesIn, type Quantity, quantityAt, valueOf } from './quantities'
import { has, is, type Role, skip, skipBack, type Term } from './term'

const CUE: Role[] = ['corrects', 'mayCorrect', 'comma']
const AFTER_CUE: Role[] = [...CUE, 'thing', 'copula', 'about', 'filler', 'setting']
const BEFORE_FOOD: Role[] = ['of', 'size', 'state', 'determiner']
/** How many utterances back a correction reaches: without naming its food, and naming it. */
const REACH = { unnamed: 1, named: 200 }

/** A quantity where it was said, with the food that it measures. */
type Said = { utterance: Term[]; quantity: Quantity; food?: FoodPhrase }

/** Takes back what the cook took back: "two cups of flour, no wait, three". */
export class Corrector {
  private readonly done: Term[][] = []

  constructor(
    private readonly lang: Lang,
    private readonly language: RecipeLanguage
  ) {}

  correct(utterances: readonly Term[][]): Term[][] {
    for (const utterance of utterances) {
      const terms = [...utterance]
      for (let index = 0; index < terms.length; index++) {
        if (is(terms[index], 'corrects', 'mayCorrect')) this.correctAt(terms, index)
      }
      if (terms.length > 0) this.done.push(terms)
    }
    return this.done
  }

  private correctAt(terms: Term[], cueAt: number): void {
    const start = skipBack(terms, cueAt, 'comma', 'filler')
    const next = skip(terms, cueAt, ...AFTER_CUE)
    const isSure = has(terms.slice(start, next), 'corrects')
    const quantity = quantityAt(terms, next) ?? (isSure ? bareUnitAt(terms, next) : undefined)
    const isArticle =
      quantity?.kind === 'count' && is(terms[next], 'article') && next + 1 < terms.length
    if (quantity && !isArticle) this.correctQuantity(this.saidAt(terms, quantity), start, isSure)
    else if (isSure) this.correctFood(terms, start, skip(terms, cueAt, ...CUE, 'determiner'))
  }

  private saidAt(utterance: Term[], quantity: Quantity): Said {
    const foodAt = skip(utterance, quantity.end, ...BEFORE_FOOD)
    const foods = foodsIn(utterance, this.language)
    const food = foods.find(({ start }) => start >= quantity.end && start <= foodAt)
    return { utterance, quantity, food }
  }

  /** Latest first. */
  private saidBefore(terms: Term[], end: number, reach: number): Said[] {
    return [...this.done.slice(-reach), terms]
      .flatMap((utterance) =>
        quantitiesIn(utterance)
          .filter((quantity) => utterance !== terms || quantity.end <= end)
          .map((quantity) => this.saidAt(utterance, quantity))
      )
      .filter(({ quantity, food }) => food || quantity.unit || is(quantity.terms[0], 'number'))
      .reverse()
  }

  private correctQuantity(right: Said, cueStart: number, isSure: boolean): void {
    const { utterance, food } = right
    const isSameFood = (said: Said, as = food): boolean =>
      as !== undefined && said.food !== undefined && mayBeSame(said.food, as)
    const earlier = this.saidBefore(utterance, cueStart, REACH.named)
    const near = this.saidBefore(utterance, cueStart, REACH.unnamed).slice(0, isSure ? 4 : 1)
    const wrong = food
      ? earlier.find((said) => isSameFood(said))
      : near.find(({ quantity }) => mayReplace(right.quantity, quantity))
    if (!wrong) return

    // "Did I say one cup of sugar? Make that two" also changes the cup that was first said.
    const isRecalled = wrong.utterance.some(({ text }) => this.language.cues.recall.test(text))
    const first = earlier.filter(
      (said) =>
        isRecalled &&
        said.utterance !== wrong.utterance &&
        isSameFood(said, wrong.food) &&
        valueOf(said.quantity) === valueOf(wrong.quantity)
    )
    utterance.splice(cueStart, this.endOfCorrection(right, wrong) - cueStart)
    for (const said of [wrong, ...first]) this.replace(said, right.quantity)
  }

  /** Past an echo too: "no wait, three, three eggs". */
  private endOfCorrection({ utterance, quantity, food }: Said, wrong: Said): number {
    const end = food?.end ?? quantity.end
    const echo = quantityAt(utterance, skip(utterance, end, 'comma'))
    if (!echo || valueOf(echo) !== valueOf(quantity)) return end
    const again = this.saidAt(utterance, echo).food
    return again && wrong.food && mayBeSame(again, wrong.food) ? again.end : end
  }

  private replace({ utterance, quantity: wrong }: Said, right: Quantity): void {
    const [number, ...unit] = wrong.terms
    const isUnitOnly = is(right.terms[0], 'measure')
    const terms = isUnitOnly && number ? [number, ...right.terms] : [...right.terms]
    if (!right.unit) terms.push(...unit)
    utterance.splice(wrong.start, wrong.terms.length, ...terms)

    const value = readNumeral(String(valueOf({ terms }) ?? 1))
    const nounAt = skip(utterance, wrong.start + 1, 'size')
    const noun = utterance[nounAt]
    if (noun) utterance[nounAt] = { ...noun, text: kitchenOf(this.lang).agree(noun.text, value) }
  }

  /** "Add the cumin, sorry, the coriander". */
  private correctFood(terms: Term[], cueStart: number, next: number): void {
    const foods = foodsIn(terms, this.language)
    const wrong = foods.find(({ end }) => end === cueStart)
    if (wrong && foods.some(({ start }) => start === next))
      terms.splice(wrong.start, next - wrong.start)
  }
}

/** "Two tablespoons, I mean teaspoons". */
function bareUnitAt(terms: readonly Term[], start: number): Quantity | undefined {
  const term = terms[start]
  if (!term || !is(term, 'measure')) return undefined
  return { kind: 'amount', start, end: start + 1, terms: [term], unit: term.unit }
}

function mayReplace(right: Quantity, wrong: Quantity): boolean {
  if (right.unit) return right.kind === wrong.kind
  const ratio = (valueOf(right) ?? 0) / (valueOf(wrong) ?? Infinity)
  return ratio >= 0.2 && ratio <= 5
}
