import { heatsIn, timesIn } from '../speech/quantities'
import { has, is, type Term } from '../speech/term'
import type { Heard } from '../telling'
import { COOKING_VERBS, type Instruction } from './instruction'

/** Whether the cook says, in this utterance or just before it, that this comes late. */
function wasForgotten({ clauses: [clause] }: Instruction, heard: readonly Heard[]): boolean {
  const { utterance, terms } = clause
  const upToHere = utterance.slice(0, utterance.indexOf(terms.at(-1) as Term) + 1)
  const previous = heard[heard.indexOf(clause) - 1]?.utterance ?? []
  const isAnnounced =
    previous !== utterance &&
    has(previous, 'forgot') &&
    !previous.some((term) => is(term, ...COOKING_VERBS) && !is(term, 'food'))
  return has(upToHere, 'forgot') || isAnnounced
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

/** "Chill it before baking", when no baking is left. */
function comesTooLate({ words }: Instruction, later: readonly Instruction[]): boolean {
  const beforeAt = words.findIndex((term) => is(term, 'before'))
  const anchor = words
    .slice(beforeAt, beforeAt + 4)
    .filter((term) => is(term, 'heats', 'bakes', 'oven'))
  return beforeAt >= 0 && anchor.length > 0 && !later.some(sharesWith(anchor))
}

/** Its place among the instructions before it, or -1 to leave it where it was said. */
function placeOf(
  instruction: Instruction,
  earlier: readonly Instruction[],
  isLate: boolean
): number {
  const { words, verb, clauses } = instruction
  const said = clauses[0].terms
  if (has(said, 'beforehand')) return 0
  if (!isLate) return -1

  const anchor = words.findIndex((term) => is(term, 'before', 'condition', 'with'))
  const beforeAt = words.findIndex((term) => is(term, 'before'))
  const target = earlier.findIndex(sharesWith(words.slice(Math.max(anchor, beforeAt, 0))))
  if (beforeAt >= 0 && target >= 0) return target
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
        : placeOf(
            instruction,
            ordered,
            wasForgotten(instruction, heard) ||
              comesTooLate(instruction, instructions.slice(index + 1))
          )
    ordered.splice(place < 0 ? ordered.length : place, 0, instruction)
    moved = place < 0 ? undefined : instruction
  }
  return ordered
}
