import type { Lang } from '@hearleaf/contracts'
import type { RecipeLanguage } from '../languages/types'
import { AFTER_CUE, bareUnitAt, CUE, offeredAt, withPlainCues } from './correction-cues'
import { foodsIn } from './foods'
import { quantitiesIn, type Quantity, quantityAt, valueOf } from './quantities'
import { haveSameFood, haveSameValue, replaceQuantity, type Said, saidAt, saidIn } from './said'
import { has, is, skip, skipBack, type Term, textOf } from './term'

/** How many utterances back a correction reaches: without naming its food, and naming it. */
const REACH = { unnamed: 1, named: 200 }
const MOST_CANDIDATES = 4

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
    // Not the "well" of "mix it well, two minutes", nor "make that 15 if they're thick".
    const saysHow =
      !isSure &&
      is(terms[cueAt - 1], 'verb', 'pronoun', 'particle', 'manner') &&
      !is(terms[cueAt - 1], 'food', 'measure')
    const isConditional = this.language.cues.option.test(
      textOf(terms.slice(cueAt, (quantity?.end ?? 0) + 1))
    )
    if (saysToWait || saysHow || isConditional) return cueAt
    const isFencedNo = start < cueAt && has(cues, 'without') && is(terms[cueAt + 1], 'comma')
    if (quantity) this.correctQuantity(saidAt(terms, quantity, this.language), start, isSure)
    else if (isSure || isFencedNo) {
      this.correctFood(terms, start, skip(terms, cueAt, ...CUE, 'determiner'))
    }
    return terms.length < length ? start : cueAt
  }

  /** Latest first. */
  private saidBefore(terms: Term[], end: number, reach: number): Said[] {
    return [...this.done.slice(-reach), terms]
      .flatMap((utterance) => saidIn(utterance, this.language))
      .filter(({ utterance, quantity }) => utterance !== terms || quantity.end <= end)
      .reverse()
  }

  private correctQuantity(right: Said, cueStart: number, isSure: boolean): void {
    const { utterance, quantity, food } = right
    // "Two cups, sorry, three cups of flour."
    const awaitsFood = (said: Said): boolean =>
      said.utterance === utterance &&
      said.quantity.end === cueStart &&
      mayReplace(quantity, said.quantity)
    const wrong = food
      ? this.saidBefore(utterance, cueStart, REACH.named).find(
          (said) => haveSameFood(said, right) || awaitsFood(said)
        )
      : this.saidBefore(utterance, cueStart, REACH.unnamed)
          .slice(0, isSure ? MOST_CANDIDATES : 1)
          .find((said) => mayReplace(quantity, said.quantity))
    if (!wrong) return
    const original = this.originalOf(wrong)
    utterance.splice(cueStart, this.endOfCorrection(right, wrong) - cueStart)
    replaceQuantity(wrong, quantity, this.lang)
    if (original) replaceQuantity(original, quantity, this.lang)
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
    replaceQuantity(wrong, quantity, this.lang)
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
    if (wrong) replaceQuantity(wrong, right.quantity, this.lang)
  }

  private correctDeniedUnit(terms: Term[], negationAt: number): void {
    const start = skipBack(terms, negationAt, 'comma') - 1
    const right = bareUnitAt(terms, start)
    const wrong = this.saidBefore(terms, start, REACH.unnamed + 1).find(
      ({ quantity }) => quantity.unit?.unit === terms[negationAt + 1]?.unit?.unit
    )
    if (!right || !wrong) return
    terms.splice(start, negationAt + 2 - start)
    replaceQuantity(wrong, right, this.lang)
  }

  /** Past an echo too: "no wait, three, three eggs". */
  private endOfCorrection(right: Said, wrong: Said): number {
    const { utterance, quantity, food } = right
    const end = food && wrong.food ? food.end : quantity.end
    const next = quantityAt(utterance, skip(utterance, end, 'comma'))
    if (!next) return end
    const echo = saidAt(utterance, next, this.language)
    if (!haveSameValue(echo, is(quantity.terms[0], 'measure') ? wrong : right)) return end
    if (echo.food) return haveSameFood(echo, wrong) ? echo.food.end : end
    return next.unit?.unit === (quantity.unit ?? wrong.quantity.unit)?.unit ? next.end : end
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
