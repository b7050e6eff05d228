import { kitchenOf, type Lang } from '@hearleaf/contracts'
import type { RecipeLanguage } from '../languages/types'
import { AFTER_CUE, CUE, withPlainCues } from './correction-cues'
import { type FoodPhrase, foodsIn, mayBeSame } from './foods'
import { quantitiesIn, type Quantity, quantityAt, valueOf } from './quantities'
import { has, is, type Role, skip, skipBack, type Term, textOf } from './term'

const BEFORE_FOOD: Role[] = ['of', 'size', 'state', 'determiner']
/** How many utterances back a correction reaches: without naming its food, and naming it. */
const REACH = { unnamed: 1, named: 200 }
const MOST_CANDIDATES = 4

/** A quantity where it was said, with the food that it measures. */
type Said = { utterance: Term[]; quantity: Quantity; food?: FoodPhrase }

const haveSameFood = (a: Said, b: Said): boolean =>
  a.food !== undefined && b.food !== undefined && mayBeSame(a.food, b.food)

const haveSameValue = (a: Said, b: Said): boolean => valueOf(a.quantity) === valueOf(b.quantity)

/** "Two tablespoons, I mean teaspoons". */
function bareUnitAt(terms: readonly Term[], start: number): Quantity | undefined {
  const term = terms[start]
  if (!term || !is(term, 'measure')) return undefined
  return { kind: 'amount', start, end: start + 1, terms: [term], unit: term.unit }
}

/** The quantity after a cue. After a sure one it may end the utterance: "I misread that, 375". */
function offeredAt(terms: readonly Term[], index: number, isSure: boolean): Quantity | undefined {
  // Reading from a card: "that's a 2", "that's a 7, 375".
  if (is(terms[index], 'article') && is(terms[index + 1], 'number')) {
    const isSpeltOut = is(terms[index + 2], 'comma') && is(terms[index + 3], 'number')
    return quantityAt(terms, isSpeltOut && index + 4 === terms.length ? index + 3 : index + 1)
  }
  const next = quantityAt(terms, index)
  const isArticle =
    next?.kind === 'count' && is(terms[index], 'article') && index + 1 < terms.length
  if (next && !isArticle) return next
  if (!isSure) return undefined
  const last = quantitiesIn(terms).at(-1)
  const standsAlone =
    last?.end === terms.length && last.start > index && last.start - index <= MOST_CANDIDATES
  return (
    bareUnitAt(terms, index) ?? (standsAlone && !has(terms.slice(index), 'food') ? last : undefined)
  )
}

function mayReplace(right: Quantity, wrong: Quantity): boolean {
  if (right.unit) return right.kind === wrong.kind
  const ratio = (valueOf(right) ?? 0) / (valueOf(wrong) ?? Infinity)
  return ratio >= 0.2 && ratio <= 5
}

class Corrector {
  private readonly done: Term[][] = []

  constructor(
    private readonly lang: Lang,
    private readonly language: RecipeLanguage
  ) {}

  correct(utterances: readonly Term[][]): Term[][] {
    for (const utterance of utterances) {
      const terms = [...utterance]
      for (let index = 0; index < terms.length; index++) {
        if (is(terms[index], 'corrects', 'mayCorrect')) index = this.correctAt(terms, index)
        else if (is(terms[index], 'negation')) this.correctDenied(terms, index)
      }
      if (terms.length > 0 && !this.correctRestated(terms)) this.done.push(terms)
    }
    return this.done
  }

  /** Gives the place to read on from, which is before the cue if that was taken out. */
  private correctAt(terms: Term[], cueAt: number): number {
    const [start, length] = [skipBack(terms, cueAt, 'comma', 'filler'), terms.length]
    const next = skip(terms, cueAt, ...AFTER_CUE)
    const cues = terms.slice(cueAt, next).filter((term) => is(term, 'corrects', 'mayCorrect'))
    const isSure = cues.length > 1 || has(cues, 'corrects')
    const quantity = offeredAt(terms, next, isSure)
    const saysToWait = !isSure && has(cues, 'verb') && quantity?.kind === 'time'
    if (saysToWait) return cueAt
    const isFencedNo = start < cueAt && has(cues, 'without') && is(terms[cueAt + 1], 'comma')
    if (quantity) this.correctQuantity(this.saidAt(terms, quantity), start, isSure)
    else if (isSure || isFencedNo) {
      this.correctFood(terms, start, skip(terms, cueAt, ...CUE, 'determiner'))
    }
    return terms.length < length ? start : cueAt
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
    const { utterance, quantity, food } = right
    const wrong = food
      ? this.saidBefore(utterance, cueStart, REACH.named).find((said) => haveSameFood(said, right))
      : this.saidBefore(utterance, cueStart, REACH.unnamed)
          .slice(0, isSure ? MOST_CANDIDATES : 1)
          .find((said) => mayReplace(quantity, said.quantity))
    if (!wrong) return
    const original = this.originalOf(wrong)
    utterance.splice(cueStart, this.endOfCorrection(right, wrong) - cueStart)
    this.replace(wrong, quantity)
    if (original) this.replace(original, quantity)
  }

  /** "Did I say one cup of sugar?" and a listener's "Two?" only recall what was said before. */
  private originalOf(recalled: Said): Said | undefined {
    const text = textOf(recalled.utterance)
    if (!text.endsWith('?') && !this.language.cues.recall.test(text)) return undefined
    const { unit } = recalled.quantity
    const isDistinct = recalled.food || recalled.quantity.kind !== 'count'
    return this.saidBefore([], 0, isDistinct ? REACH.named : REACH.unnamed + 1).find(
      (said) =>
        said.utterance !== recalled.utterance &&
        haveSameValue(said, recalled) &&
        (!unit || unit.unit === said.quantity.unit?.unit) &&
        (!recalled.food || haveSameFood(said, recalled))
    )
  }

  /** "The flour should be three cups": a whole utterance that names the food, and then its amount. */
  private correctRestated(terms: Term[]): boolean {
    const [quantity, another] = quantitiesIn(terms)
    if (!quantity || another || quantity.end < terms.length) return false
    const isAnotherUse = has(terms, 'component', 'again', 'adds', 'heats')
    if (isAnotherUse || !this.language.cues.restating.test(textOf(terms))) return false
    const right = { utterance: terms, quantity, food: foodsIn(terms, this.language)[0] }
    const wrong = this.saidBefore([], 0, REACH.named).find((said) => haveSameFood(said, right))
    if (!wrong || (quantity.unit && quantity.unit.unit !== wrong.quantity.unit?.unit)) return false
    if (!mayReplace(quantity, wrong.quantity)) return false
    this.replace(wrong, quantity)
    return true
  }

  /** "It's three eggs, not two." "Teaspoons, not tablespoons." */
  private correctDenied(terms: Term[], negationAt: number): void {
    if (is(terms[negationAt + 1], 'measure')) return this.correctDeniedUnit(terms, negationAt)
    const denied = is(terms[negationAt + 1], 'number') && quantityAt(terms, negationAt + 1)
    if (!denied) return
    const [right, ...earlier] = this.saidBefore(terms, negationAt, REACH.named)
    if (right?.utterance !== terms) return
    const wrong = earlier.find(
      (said) =>
        valueOf(said.quantity) === valueOf(denied) &&
        (right.food ? haveSameFood(said, right) : said.quantity.kind === right.quantity.kind)
    )
    const start = skipBack(terms, negationAt, 'comma')
    terms.splice(start, denied.end - start)
    if (wrong) this.replace(wrong, right.quantity)
  }

  private correctDeniedUnit(terms: Term[], negationAt: number): void {
    const start = skipBack(terms, negationAt, 'comma') - 1
    const right = bareUnitAt(terms, start)
    const wrong = this.saidBefore(terms, start, REACH.unnamed + 1).find(
      ({ quantity }) => quantity.unit?.unit === terms[negationAt + 1]?.unit?.unit
    )
    if (!right || !wrong) return
    terms.splice(start, negationAt + 2 - start)
    this.replace(wrong, right)
  }

  /** Past an echo too: "no wait, three, three eggs". */
  private endOfCorrection(right: Said, wrong: Said): number {
    const { utterance, quantity, food } = right
    const end = food?.end ?? quantity.end
    const next = quantityAt(utterance, skip(utterance, end, 'comma'))
    if (!next) return end
    const echo = this.saidAt(utterance, next)
    if (!haveSameValue(echo, is(quantity.terms[0], 'measure') ? wrong : right)) return end
    if (echo.food) return haveSameFood(echo, wrong) ? echo.food.end : end
    return next.unit?.unit === (quantity.unit ?? wrong.quantity.unit)?.unit ? next.end : end
  }

  private replace({ utterance, quantity: wrong }: Said, right: Quantity): void {
    const [number, ...unit] = wrong.terms
    const isUnitOnly = is(right.terms[0], 'measure')
    const terms = isUnitOnly && number ? [number, ...right.terms] : [...right.terms]
    if (!right.unit) terms.push(...unit)
    utterance.splice(wrong.start, wrong.terms.length, ...terms)

    const value = valueOf({ terms }) ?? 1
    const nounAt = skip(utterance, wrong.start + 1, 'size')
    const noun = utterance[nounAt]
    if (noun) utterance[nounAt] = { ...noun, text: kitchenOf(this.lang).agree(noun.text, value) }
  }

  /** "Add the cumin, sorry, the coriander". */
  private correctFood(terms: Term[], cueStart: number, next: number): void {
    const right = foodsIn(terms, this.language).find(({ start }) => start === next)
    // On its own, "Sorry, coriander" corrects the end of the utterance before.
    const said = cueStart === 0 && right?.end === terms.length ? (this.done.at(-1) ?? []) : terms
    const wrongEnd = said === terms ? cueStart : said.length
    const wrong = foodsIn(said, this.language).find(({ end }) => end === wrongEnd)
    if (!right || !wrong || is(terms[right.end], 'copula', 'goesIn')) return
    const name = terms.splice(cueStart, right.end - cueStart).slice(next - cueStart)
    said.splice(wrong.start, wrong.end - wrong.start, ...name)
  }
}

/** Takes back what the cook took back: "two cups of flour, no wait, three". */
export function withCorrections(
  utterances: readonly Term[][],
  lang: Lang,
  language: RecipeLanguage
): Term[][] {
  return new Corrector(lang, language).correct(withPlainCues(utterances))
}
