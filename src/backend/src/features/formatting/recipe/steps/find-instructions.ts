import { BEFORE_AMOUNT } from '../ingredients/later-remarks'
import { type Action, asCommand, commaAfter, JOINERS, tidy } from '../speech/clause'
import { heatsIn, timesIn } from '../speech/quantities'
import { has, is, skip, type Term } from '../speech/term'
import { type Heard, isListOfFoods, type Telling } from '../telling'
import { withAntecedent } from './antecedents'
import { isConcrete, isCookingAction, isCookingStatement } from './cooking-clauses'
import { addingVerb, foodsOf, type Instruction } from './instruction'
import { polish } from './polish'
import { asInstruction } from './statements'

/** How many clauses later a remark can still belong to an instruction. */
const REACH = 5
const LONGEST_INSTRUCTION = 60

/** "Ten minutes passed" says more than a time, and so adds none. */
const saysMore = (term?: Term): boolean =>
  term?.roles.size === 0 || (is(term, 'past') && !is(term, 'command'))

/** What a remark adds to the instruction before it: "That'll take about ten minutes". */
function timingIn({ terms }: Heard, instructed: Term[]): Term[] {
  const timing = tidy(terms.slice(terms.findIndex((term) => is(term, 'takes')) + 1))
  const opening = skip(timing, 0, 'about', 'preposition', 'manner')
  const supplies = (find: typeof timesIn): boolean =>
    find(timing).some(({ start, end }) => start <= opening && !saysMore(timing[end])) &&
    find(instructed).length === 0
  const endsIt = is(timing[0], 'until') && !is(timing[0], 'stop') && !has(instructed, 'until')
  return supplies(timesIn) || supplies(heatsIn) || endsIt ? timing : []
}

/** Whether a remark holds the amount of the food that an instruction ends with: "Four tablespoons." */
function measures({ terms }: Heard, { clauses: [{ mentions }] }: Instruction): boolean {
  return terms.some((term) => term === mentions.at(-1)?.amount?.terms[0])
}

const namesAmount = ({ mentions }: Heard): boolean => mentions.some(({ amount }) => amount)

/** "For the filling you need…" begins a list of foods that no step has reached yet. */
const setsFoodsOut = (clause: Heard): boolean =>
  clause.part !== undefined || (has(clause.terms, 'supply') && namesAmount(clause))

/** Walks through the telling, and keeps what the cook says to do. Each `take` tells whether it did. */
class InstructionFinder {
  private readonly instructions: Instruction[] = []
  /** For each food, the place of the last clause that does something with it. */
  private readonly lastUses = new Map<string, number>()
  /** What was said since the last instruction. */
  private between: Heard[] = []

  constructor(private readonly telling: Telling) {
    telling.heard.forEach(({ action, terms, mentions }, place) => {
      if (!action && !has(terms, 'goesIn')) return
      for (const { head } of mentions) this.lastUses.set(head, place)
    })
  }

  find(): Instruction[] {
    this.telling.heard.forEach((clause, place) => {
      if (this.take(clause, place)) this.between = []
      else this.between.push(clause)
    })
    return this.instructions
  }

  private get recent(): Instruction | undefined {
    return this.between.length < REACH ? this.instructions.at(-1) : undefined
  }

  private take(clause: Heard, place: number): boolean {
    const { cues } = this.telling.language
    if (clause.isQuestion || clause.isOption || clause.isChatter) return false
    if (clause.action) return this.takeAction(clause, clause.action)
    if (cues.total.test(clause.text) || cues.prep.test(clause.text)) return false
    if (this.takeAnswer(clause) || this.takeDetail(clause)) return true
    if (cues.tip.test(clause.text)) return false
    return this.takeStatement(clause) || this.takeFoods(clause, place)
  }

  private takeAction(clause: Heard, action: Action): boolean {
    if (!isCookingAction(clause, action)) return false
    const words = withAntecedent(action, this.between, this.telling.lang)
    const standsAlone = isConcrete(clause) || has(words, 'food', 'tool')
    const hasBegun = this.instructions.length > 0 || this.between.slice(-REACH).some(namesAmount)
    const isUnderWay = is(action.verb, 'general') ? this.recent !== undefined : hasBegun
    return (standsAlone || isUnderWay) && this.add(clause, words, action.verb)
  }

  /** "How long do I bake it?" "Forty minutes." */
  private takeAnswer(clause: Heard): boolean {
    const question = this.between.at(-1)
    const asked = question?.terms.find(
      (term) => is(term, 'heats', 'bakes', 'rests') && !is(term, 'tool')
    )
    if (!question?.isQuestion || !asked) return false
    const wasSaid = this.recent?.words.some((term) => is(term, 'heats', 'bakes', 'rests', 'oven'))
    const timing = timingIn(clause, [])
    return !wasSaid && timing.length > 0 && this.addWithVerb(clause, asCommand(asked), timing)
  }

  /** A time, a heat or an amount that completes the last instruction. */
  private takeDetail(clause: Heard): boolean {
    if (!this.recent) return false
    const timing = timingIn(clause, this.recent.words)
    if (timing.length > 0) return this.extend(clause, timing)
    if (this.between.length > 0 || !measures(clause, this.recent)) return false
    return this.extend(clause, tidy(clause.terms.slice(skip(clause.terms, 0, ...BEFORE_AMOUNT))))
  }

  private takeStatement(clause: Heard): boolean {
    const said = tidy(clause.terms)
    const command = asInstruction(said, this.telling.language)
    if (!command) return isCookingStatement(clause) && this.add(clause, said)
    const verb = command.find((term) => is(term, 'verb'))
    return this.add(clause, command, verb)
  }

  /** Foods named without a verb, once cooking has begun: "Then the eggs, one at a time." */
  private takeFoods(clause: Heard, place: number): boolean {
    const { terms, mentions } = clause
    const isNext = has(terms, 'then') && this.between.length === 0
    const isUnderWay = this.recent || (this.instructions.length > 0 && has(terms, 'then', 'forgot'))
    if (!isUnderWay || [...this.between.slice(-2 * REACH), clause].some(setsFoodsOut)) return false
    if (!isNext && !this.namesStrayFood(clause, place)) return false

    if (!isListOfFoods(clause)) {
      const isMeasured = mentions.some(({ amount }) => is(amount?.terms[0], 'number'))
      return isMeasured && !has(terms, 'copula', 'teller') && this.add(clause, tidy(terms))
    }
    const foods = tidy(terms.slice(skip(terms, 0, ...JOINERS, 'copula')))
    const wasAdding = is(this.recent?.verb, 'adds') && is(this.recent?.words.at(-1), 'food')
    if (wasAdding && !isNext) return this.extend(clause, foods)
    return this.addWithVerb(clause, addingVerb(this.telling.language.add, terms[0] as Term), foods)
  }

  /** Whether a clause names a food that no instruction has just used, and that none will. */
  private namesStrayFood({ mentions }: Heard, place: number): boolean {
    const used = this.instructions.slice(-REACH).flatMap(foodsOf)
    return mentions
      .filter(({ stance }) => stance === 'plain')
      .some(({ head }) => !used.includes(head) && (this.lastUses.get(head) ?? -1) < place)
  }

  private add(clause: Heard, words: Term[], verb?: Term): boolean {
    this.instructions.push({ clauses: [clause], words: polish(words, clause), verb })
    return true
  }

  private addWithVerb(clause: Heard, verb: Term, rest: Term[]): boolean {
    const isFirst = this.telling.language.verbPlace === 'first'
    return this.add(clause, isFirst ? [verb, ...rest] : [...rest, verb], verb)
  }

  private extend(clause: Heard, more: Term[]): boolean {
    const last = this.recent
    if (!last || last.words.length + more.length > LONGEST_INSTRUCTION) return false
    const needsComma = !is(more[0], 'and', 'preposition')
    last.words = [...(needsComma ? commaAfter(last.words) : last.words), ...polish(more, clause)]
    last.clauses.push(clause)
    return true
  }
}

export const findInstructions = (telling: Telling): Instruction[] =>
  new InstructionFinder(telling).find()
