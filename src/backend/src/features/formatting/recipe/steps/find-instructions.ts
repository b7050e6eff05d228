import { BEFORE_AMOUNT } from '../ingredients/later-remarks'
import { type Action, asCommand, commaAfter, tidy } from '../speech/clause'
import { has, is, skip, type Term } from '../speech/term'
import { foodListIn, type Heard, isListOfFoods, type Telling } from '../telling'
import { withAntecedent } from './antecedents'
import { isConcrete, isCookingAction, isCookingStatement } from './cooking-clauses'
import { measures, timingIn } from './details'
import { foodsOf, impliedVerb, type Instruction } from './instruction'
import { polish } from './polish'
import { asInstruction } from './statements'

/** How many clauses later a remark can still belong to an instruction. */
const REACH = 5
const LONGEST_INSTRUCTION = 60

const namesAmount = ({ mentions }: Heard): boolean => mentions.some(({ amount }) => amount)

/** "For the filling you need…" begins a list of foods that no step has reached yet. */
const setsFoodsOut = (clause: Heard): boolean =>
  clause.part !== undefined || (has(clause.terms, 'supply') && namesAmount(clause))

/** "A knob of butter in the pan." */
const saysWhereTo = ({ terms }: Heard): boolean =>
  terms.some(
    (term, index) =>
      is(term, 'particle') &&
      is(terms[index + 1], 'determiner', 'article') &&
      is(terms[index + 2], 'tool')
  )

/** "Now the rice, two cups, you rinse it." */
function isTopicOf(clause: Heard, next: Heard | undefined): boolean {
  if (!next?.action || next.utterance !== clause.utterance) return false
  const { lead, words } = next.action
  const isOneFood = clause.mentions.length === 1 && namesAmount(clause)
  return isOneFood && is(words[1], 'pronoun') && has(lead, 'subject') && !has(lead, 'and', 'then')
}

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
      else if (!clause.isStory) this.between.push(clause)
    })
    return this.instructions
  }

  private get recent(): Instruction | undefined {
    return this.between.length < REACH ? this.instructions.at(-1) : undefined
  }

  private take(clause: Heard, place: number): boolean {
    const { cues } = this.telling.language
    if (clause.isQuestion || clause.isOption || clause.isChatter || clause.isStory) return false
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
    if (!standsAlone && !isUnderWay) return false
    this.addFoodInHand(words)
    return this.add(clause, words, action.verb)
  }

  /** "You get a head of cabbage, and cut out the core": no step would name the cabbage. */
  private addFoodInHand(next: Term[]): void {
    const [clause, another] = this.between.slice(-REACH).filter(namesAmount)
    if (!clause || another || clause.isQuestion || clause.isOption) return
    const [food, second] = clause.mentions
    if (!food?.amount?.unit || second || !has(clause.terms, 'supply', 'fetches')) return
    const place = this.telling.heard.indexOf(clause)
    if (!this.namesStrayFood(clause, place) || food.terms.some((term) => next.includes(term)))
      return
    const take = impliedVerb(this.telling.language.take, 'fetches', clause.terms[0] as Term)
    this.addWithVerb(clause, take, food.phrase)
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
    const words = verb
      ? withAntecedent({ verb, words: command, lead: [] }, this.between, this.telling.lang)
      : command
    return this.add(clause, words, verb)
  }

  /** Foods named without a verb, once cooking has begun: "Then the eggs, one at a time." */
  private takeFoods(clause: Heard, place: number): boolean {
    const { terms, mentions } = clause
    const isNext = has(terms, 'then') && this.between.length === 0
    const isResumed = this.instructions.length > 0 && has(terms, 'then', 'forgot')
    const isUnderWay = this.recent || isResumed || (saysWhereTo(clause) && isListOfFoods(clause))
    if (!isUnderWay || [...this.between.slice(-2 * REACH), clause].some(setsFoodsOut)) return false
    if (!isNext && !this.namesStrayFood(clause, place)) return false
    if (isTopicOf(clause, this.telling.heard[place + 1])) return false

    const list = foodListIn(clause)
    if (!list) {
      const isMeasured = mentions.some(({ amount }) => is(amount?.terms[0], 'number'))
      return isMeasured && !has(terms, 'copula', 'teller') && this.add(clause, tidy(terms))
    }
    const wasAdding = is(this.recent?.verb, 'adds') && is(this.recent?.words.at(-1), 'food')
    if (wasAdding && !isNext && list.preface.length === 0) return this.extend(clause, list.foods)
    const add = impliedVerb(this.telling.language.add, 'adds', terms[0] as Term)
    return this.addWithVerb(clause, add, list.foods, commaAfter(list.preface))
  }

  /** Whether a clause names a food that no instruction has just used, and that none will. */
  private namesStrayFood({ mentions }: Heard, place: number): boolean {
    const used = this.instructions.slice(-REACH).flatMap(foodsOf)
    return mentions
      .filter(({ stance }) => stance === 'plain')
      .some(({ head, isMore, amount }) => {
        const isUnused = !used.includes(head) && (this.lastUses.get(head) ?? -1) <= place
        return isUnused || isMore || has(amount?.terms ?? [], 'again')
      })
  }

  private add(clause: Heard, words: Term[], verb?: Term): boolean {
    this.instructions.push({
      clauses: [clause],
      words: polish(words, clause, this.telling.language),
      verb,
    })
    return true
  }

  private addWithVerb(clause: Heard, verb: Term, rest: Term[], preface: Term[] = []): boolean {
    if (this.telling.language.verbPlace === 'first')
      return this.add(clause, [...preface, verb, ...rest], verb)
    // "Öl dazu" has the start of "dazugeben" already.
    const object = rest.filter((term) => !(is(term, 'particle') && verb.text.startsWith(term.text)))
    return this.add(clause, [...preface, ...object, verb], verb)
  }

  private extend(clause: Heard, more: Term[]): boolean {
    const last = this.recent
    if (!last || last.words.length + more.length > LONGEST_INSTRUCTION) return false
    const needsComma = !is(more[0], 'and', 'preposition')
    last.words = [
      ...(needsComma ? commaAfter(last.words) : last.words),
      ...polish(more, clause, this.telling.language),
    ]
    last.clauses.push(clause)
    return true
  }
}

export const findInstructions = (telling: Telling): Instruction[] =>
  new InstructionFinder(telling).find()
