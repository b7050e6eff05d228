import { quantitiesIn } from '../speech/quantities'
import { has, is } from '../speech/term'
import { foodsOf, type Instruction } from './instructions'

const RECENT = 4

function factsOf(instruction: Instruction): string[] {
  const { words } = instruction
  const numbers = quantitiesIn(words).flatMap(({ terms: [first] }) =>
    is(first, 'number') ? (first?.text ?? []) : []
  )
  return [...foodsOf(instruction), ...numbers]
}

function saysAllOf(whole: Instruction, part: Instruction): boolean {
  const known = factsOf(whole)
  return factsOf(part).every((fact) => known.includes(fact))
}

const haveSameVerb = (a: Instruction, b: Instruction): boolean =>
  a.verb?.command === b.verb?.command

/** "Okay, I've added the milk" and "it's been ten minutes" tell of a step that was already given. */
function isReport({ verb, clauses: [{ action, utterance }] }: Instruction): boolean {
  if (!action) return true
  const isOwnDoing = has(action.lead, 'subject') && is(verb, 'past', 'ongoing')
  return isOwnDoing && is(utterance[0], 'yes')
}

function isRepeat(instruction: Instruction, kept: readonly Instruction[]): boolean {
  if (has(instruction.words, 'again', 'remaining')) return false
  const recent = kept.slice(-RECENT)
  const facts = factsOf(instruction)
  if (isReport(instruction)) {
    const known = recent.flatMap(factsOf)
    return facts.every((fact) => known.includes(fact))
  }
  const candidates = facts.length > 0 ? recent : recent.slice(-1)
  return candidates.some(
    (earlier) =>
      haveSameVerb(earlier, instruction) &&
      saysAllOf(earlier, instruction) &&
      !addsDetail(instruction, earlier)
  )
}

/** "Cut the cabbage in half" does not make "cut the cabbage into strips" a repeat. */
function addsDetail(later: Instruction, earlier: Instruction): boolean {
  const said = new Set(earlier.words.map(({ text }) => text))
  return later.words.some(
    (term) => is(term, 'tool', 'oven', 'shape', 'until', 'measure') && !said.has(term.text)
  )
}

/** Cooks say things twice, and listeners say them back. The fuller telling stays. */
export function withoutRepeats(instructions: readonly Instruction[]): Instruction[] {
  const kept: Instruction[] = []
  for (const instruction of instructions) {
    if (isRepeat(instruction, kept)) continue
    const last = kept.at(-1)
    const restatesLast =
      last?.verb &&
      !has(instruction.words, 'again') &&
      isRepeat(last, [instruction]) &&
      haveSameVerb(last, instruction)
    if (restatesLast) kept.pop()
    kept.push(instruction)
  }
  return kept
}
