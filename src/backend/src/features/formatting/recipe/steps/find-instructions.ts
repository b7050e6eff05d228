import { BEFORE_AMOUNT } from '../ingredients/later-remarks'
import { asCommand, commaAfter, tidy } from '../speech/clause'
import { heatsIn, timesIn } from '../speech/quantities'
import { has, is, skip, type Term } from '../speech/term'
import { type Heard, isListOfFoods, type Telling } from '../telling'
import { withAntecedent } from './antecedents'
import { isConcrete, isCookingAction, isCookingStatement } from './cooking-clauses'
import { foodsOf, type Instruction } from './instruction'
import { polish } from './polish'
import { asInstruction } from './statements'

/** How many clauses later a remark can still belong to an instruction. */
const REACH = 5

/** What a remark adds to the instruction before it: "That'll take about ten minutes". */
function timingIn({ terms }: Heard, last: Instruction): Term[] {
  const timing = tidy(terms.slice(terms.findIndex((term) => is(term, 'takes')) + 1))
  const opening = skip(timing, 0, 'about', 'preposition', 'manner')
  const supplies = (find: typeof timesIn): boolean =>
    find(timing).some(({ start }) => start <= opening) && find(last.words).length === 0
  const endsIt = is(timing[0], 'until') && !is(timing[0], 'stop') && !has(last.words, 'until')
  return supplies(timesIn) || supplies(heatsIn) || endsIt ? timing : []
}

/** Whether a remark holds the amount of the food that an instruction ends with: "Four tablespoons." */
function measures({ terms }: Heard, { clauses: [{ mentions }] }: Instruction): boolean {
  return terms.some((term) => term === mentions.at(-1)?.amount?.terms[0])
}

/** Walks through the telling, and keeps what the cook says to do. */
class InstructionFinder {
  private readonly instructions: Instruction[] = []
  /** What was said since the last instruction. */
  private between: Heard[] = []

  private place = 0
  /** For each food, the last clause that does something with it. */
  private readonly lastUses = new Map<string, number>()

  constructor(private readonly telling: Telling) {
    telling.heard.forEach(({ action, terms, mentions }, place) => {
      if (!action && !has(terms, 'goesIn')) return
      for (const { head } of mentions) this.lastUses.set(head, place)
    })
  }

  find(): Instruction[] {
    for (const [place, clause] of this.telling.heard.entries()) {
      this.place = place
      const mayInstruct = !clause.isQuestion && !clause.isOption && !clause.isChatter
      const isKept = mayInstruct && (this.takeAction(clause) || this.takeRemark(clause))
      if (isKept) this.between = []
      else this.between.push(clause)
    }
    return this.instructions
  }

  private get recent(): Instruction | undefined {
    return this.between.length < REACH ? this.instructions.at(-1) : undefined
  }

  private takeAction(clause: Heard): boolean {
    const { action } = clause
    if (!action || !isCookingAction(clause, action)) return false
    const words = polish(withAntecedent(action, this.between, this.telling.lang), clause)
    const followsAmounts = this.between
      .slice(-REACH)
      .some(({ mentions }) => mentions.some(({ amount }) => amount))
    const isUnderWay = is(action.verb, 'general') ? this.recent : this.instructions.length > 0
    if (!isConcrete(clause) && !has(words, 'food', 'tool') && !isUnderWay && !followsAmounts)
      return false
    this.instructions.push({ clauses: [clause], words, verb: action.verb })
    return true
  }

  private takeRemark(clause: Heard): boolean {
    const { cues } = this.telling.language
    if (clause.action || cues.total.test(clause.text) || cues.prep.test(clause.text)) return false
    const timing = this.recent ? timingIn(clause, this.recent) : []
    if (timing.length > 0) return this.extend(clause, polish(timing, clause))
    if (cues.tip.test(clause.text)) return false
    if (this.between.length === 0 && this.recent && measures(clause, this.recent)) {
      return this.extend(
        clause,
        polish(tidy(clause.terms.slice(skip(clause.terms, 0, ...BEFORE_AMOUNT))), clause)
      )
    }
    const words = asInstruction(tidy(clause.terms), this.telling.language)
    if (words) {
      const verb = words.find((term) => is(term, 'verb'))
      this.instructions.push({ clauses: [clause], words: polish(words, clause), verb })
      return true
    }
    return isCookingStatement(clause) ? this.takeAsSaid(clause) : this.takeFoods(clause)
  }

  private takeAsSaid(clause: Heard): boolean {
    this.instructions.push({ clauses: [clause], words: polish(tidy(clause.terms), clause) })
    return true
  }

  /** Whether a clause names a food that no instruction has used, and that none will. */
  private namesStrayFood({ mentions }: Heard): boolean {
    const used = this.instructions.slice(-REACH).flatMap(foodsOf)
    return mentions.some(
      ({ head, stance }) =>
        stance === 'plain' && !used.includes(head) && (this.lastUses.get(head) ?? -1) < this.place
    )
  }

  /** Foods named without a verb, once cooking has begun: "Then the eggs, one at a time." */
  private takeFoods(clause: Heard): boolean {
    const isSettingOut = [...this.between.slice(-2 * REACH), clause].some(
      ({ part, terms, mentions }) =>
        part || (has(terms, 'supply') && mentions.some(({ amount }) => amount))
    )
    const isNext = has(clause.terms, 'then') && this.between.length === 0
    const isUnderWay =
      this.instructions.length > 0 && (this.recent || has(clause.terms, 'then', 'forgot'))
    if (!isUnderWay || isSettingOut || !(isNext || this.namesStrayFood(clause))) return false
    if (!isListOfFoods(clause)) {
      const isMeasured = clause.mentions.some(({ amount }) => is(amount?.terms[0], 'number'))
      return isMeasured && !has(clause.terms, 'copula', 'teller') && this.takeAsSaid(clause)
    }

    const foods = polish(tidy(clause.terms), clause)
    const { add, verbPlace } = this.telling.language
    const listGoesOn =
      !isNext && is(this.recent?.verb, 'adds') && is(this.recent?.words.at(-1), 'food')
    if (listGoesOn) return this.extend(clause, foods)
    const verb: Term = { ...asCommand(foods[0] as Term, add), roles: new Set(['verb', 'adds']) }
    const words = verbPlace === 'first' ? [verb, ...foods] : [...foods, verb]
    this.instructions.push({ clauses: [clause], words, verb })
    return true
  }

  private extend(clause: Heard, more: Term[]): boolean {
    const last = this.recent
    if (!last || last.clauses.length >= REACH) return false
    const needsComma = !is(more[0], 'and', 'preposition')
    last.words = [...(needsComma ? commaAfter(last.words) : last.words), ...more]
    last.clauses.push(clause)
    return true
  }
}

export const findInstructions = (telling: Telling): Instruction[] =>
  new InstructionFinder(telling).find()
