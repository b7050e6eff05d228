import { has, is, termsBefore } from '../speech/term'
import { COOKING_VERBS, type Instruction } from '../steps/instruction'
import { type Heard, isListOfFoods, type Telling } from '../telling'
import { groupsOf } from './groups'
import type { Mention } from './mentions'

/** A mention of a food that goes into the dish. */
export type Use = Mention & {
  /** `named` outside the steps, where an amount is a total that the steps draw on. */
  role: 'named' | 'handled' | 'added' | 'served'
  group?: string
}

/** Clauses before the first instruction and after the last that still count as cooking. */
const MARGIN = 2

/** "You need flour and eggs", but not "he used to have his with cheddar". */
function namesSupplies({ terms, mentions: [first] }: Heard): boolean {
  const start = terms.findIndex((term) => term === first?.phrase[0])
  return has(termsBefore(terms, start, 2), 'supply', 'fetches') && !is(terms[start - 1], 'with')
}

/** Nobody tells a story about salt, grated ginger or olive oil. They do about coffee. */
function soundsLikeCooking(mention: Mention, { terms, mentions }: Heard): boolean {
  const isHandled = terms.some(
    (term) => is(term, ...COOKING_VERBS, 'number') && !is(term, 'food', 'nounish', 'state')
  )
  if (isHandled || mentions.length > 1 || has(mention.terms, 'staple', 'potent')) return true
  const isDescribed = mention.words.length > 1 || mention.terms.length > 1
  return isDescribed && !has(terms, 'teller')
}

/** Outside the steps, a food counts if it is measured, listed, or named in the midst of cooking. */
function isNeeded(mention: Mention, clause: Heard, isWhileCooking: boolean): boolean {
  if (clause.isQuestion) return mention.isAnswered === true
  if (clause.isOption) return false
  if (mention.isInTitle) return true
  if (clause.isStory) return namesSupplies(clause)
  if (mention.amount || has(mention.note, 'toTaste') || isListOfFoods(clause)) return true
  if (clause.isChatter) return false
  if (namesSupplies(clause)) return true
  return isWhileCooking && soundsLikeCooking(mention, clause)
}

export const standsForOthers = ({ isGeneric, amount }: Mention): boolean =>
  isGeneric && !amount?.unit

/** The water of "rinse it in cold water". */
export const onlyWashes = ({ terms, amount }: Mention, { action }: Heard): boolean =>
  is(action?.verb, 'washes') && has(terms, 'staple') && !has(terms, 'potent') && !amount?.unit

function roleIn(instruction: Instruction | undefined): Use['role'] {
  if (!instruction) return 'named'
  if (is(instruction.verb, 'serves')) return 'served'
  return is(instruction.verb, 'adds') ? 'added' : 'handled'
}

export function findUses(telling: Telling, instructions: readonly Instruction[]): Use[] {
  const { heard } = telling
  const groups = groupsOf(heard, telling.language)
  const instructionOf = new Map(
    instructions.flatMap((each) => each.clauses.map((clause) => [clause, each]))
  )
  const first = heard.findIndex((clause) => instructionOf.has(clause))
  const last = heard.findLastIndex((clause) => instructionOf.has(clause))

  return heard.flatMap((clause, place) => {
    const instruction = instructionOf.get(clause)
    return clause.mentions
      .filter((mention) => mention.stance === 'plain' && !standsForOthers(mention))
      .filter((mention) => !onlyWashes(mention, clause))
      .filter(
        (mention) =>
          instruction || isNeeded(mention, clause, place > first - MARGIN && place < last + MARGIN)
      )
      .map((mention) => ({
        ...mention,
        role: roleIn(instruction),
        group: groups[place],
      }))
  })
}
