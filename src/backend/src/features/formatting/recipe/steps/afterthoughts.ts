import { heatsIn, timesIn } from '../speech/quantities'
import { has, is, type Term } from '../speech/term'
import type { Heard } from '../telling'
import { COOKING_VERBS, type Instruction } from './instruction'

const LONGEST_ANCHOR = 7

function saidUpTo({ clauses: [{ utterance, terms }] }: Instruction): Term[] {
  return utterance.slice(0, utterance.indexOf(terms.at(-1) as Term) + 1)
}

/** Whether the cook says, in this utterance or just before it, that this comes late. */
function wasForgotten(instruction: Instruction, heard: readonly Heard[]): boolean {
  const [clause] = instruction.clauses
  const { utterance } = clause
  const previous = heard[heard.indexOf(clause) - 1]?.utterance ?? []
  const isAnnounced =
    previous !== utterance &&
    has(previous, 'forgot') &&
    !has(previous, 'justBefore', 'number') &&
    !previous.some((term) => is(term, ...COOKING_VERBS) && !is(term, 'food'))
  return (
    saidUpTo(instruction).some((term) => is(term, 'forgot') && !is(term, 'justBefore')) ||
    isAnnounced
  )
}

function sharesWith(terms: readonly Term[]): (instruction: Instruction) => boolean {
  const keyOf = (term: Term): string | undefined => {
    if (is(term, 'food', 'component')) return term.name?.at(-1)
    if (is(term, 'oven', 'bakes')) return 'oven'
    return is(term, 'general', 'adds') ? undefined : term.command
  }
  const keys = new Set(terms.map(keyOf).filter(Boolean))
  return (instruction) =>
    !heatsOven(instruction) && instruction.words.some((term) => keys.has(keyOf(term)))
}

export function heatsOven({ words }: Instruction): boolean {
  const setsHeat = heatsIn(words).length > 0 || has(words, 'heats', 'works')
  return (
    has(words, 'oven') &&
    setsHeat &&
    !has(words, 'food', 'bakes', 'pronoun') &&
    timesIn(words).length === 0
  )
}

const cooks = ({ words }: Instruction): boolean => has(words, 'heats', 'bakes', 'oven')

/** Heating the oven, or soaking the beans overnight, when all the cooking has been told. */
function preparesTooLate(
  instruction: Instruction,
  earlier: readonly Instruction[],
  later: readonly Instruction[]
): boolean {
  const { words } = instruction
  if (later.some((each) => cooks(each) || timesIn(each.words).length > 0)) return false
  if (!heatsOven(instruction)) {
    const isRaw = has(words, 'food') && !has(words, 'dish', 'component', 'pronoun')
    return isRaw && has(words, 'soaks') && has(words, 'span') && earlier.some(cooks)
  }
  const baking = earlier.filter((each) => has(each.words, 'bakes', 'oven'))
  return (
    baking.length > 0 &&
    heatsIn(words).length > 0 &&
    baking.every((each) => heatsIn(each.words).length === 0)
  )
}

/** "Chill it before baking", when no baking is left. */
function comesTooLate({ words }: Instruction, later: readonly Instruction[]): boolean {
  const beforeAt = words.findIndex((term) => is(term, 'before'))
  const anchor = words
    .slice(beforeAt, beforeAt + LONGEST_ANCHOR)
    .filter((term) => is(term, 'heats', 'bakes', 'oven'))
  return beforeAt >= 0 && anchor.length > 0 && !later.some(sharesWith(anchor))
}

/** Its place among the instructions before it, or -1 to leave it where it was said. */
function placeOf(
  instruction: Instruction,
  earlier: readonly Instruction[],
  later: readonly Instruction[],
  heard: readonly Heard[]
): number {
  const { words, verb, clauses } = instruction
  const said = clauses[0].terms
  const withOpening = saidUpTo(instruction).slice(-said.length - 1)
  if (has(withOpening, 'beforehand') || preparesTooLate(instruction, earlier, later)) return 0
  if (has(withOpening, 'justBefore')) return earlier.length - 1
  if (!wasForgotten(instruction, heard) && !comesTooLate(instruction, later)) return -1

  const anchor = words.findIndex((term) => is(term, 'before', 'condition', 'with'))
  const beforeAt = words.findIndex((term) => is(term, 'before'))
  const target = earlier.findIndex(sharesWith(words.slice(Math.max(anchor, beforeAt, 0))))
  // "Rinse the beans before you add them" is placed by its own food.
  const named = target >= 0 ? target : earlier.findIndex(sharesWith(words))
  if (beforeAt >= 0 && named >= 0) return named
  if (has(said, 'first') || heatsOven(instruction)) return 0
  if (target < 0) return -1
  return anchor >= 0 || !verb || is(verb, 'adds') ? target + 1 : target
}

/** Moves what the cook remembered late to where it is done: "I forgot, soak the beans first". */
export function inCookingOrder(
  instructions: readonly Instruction[],
  heard: readonly Heard[]
): Instruction[] {
  const ordered: Instruction[] = []
  let moved: Instruction | undefined
  for (const [index, instruction] of instructions.entries()) {
    const [{ utterance, terms }] = instruction.clauses
    const goesWithMoved = moved?.clauses[0].utterance === utterance && is(terms[0], 'and')
    const place =
      moved && goesWithMoved
        ? ordered.indexOf(moved) + 1
        : placeOf(instruction, ordered, instructions.slice(index + 1), heard)
    ordered.splice(place < 0 ? ordered.length : place, 0, instruction)
    moved = place < 0 ? undefined : instruction
  }
  return ordered
}
