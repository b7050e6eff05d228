import { settingsIn } from '../speech/quantities'
import { has, is, textOf } from '../speech/term'
import { heatsOven } from './afterthoughts'
import { foodsOf, type Instruction } from './instruction'

/** How many instructions back a repeat is looked for: in other words, and word for word. */
const REACH = { reworded: 4, exact: 8 }

function factsOf(instruction: Instruction): string[] {
  const { words } = instruction
  const numbers = words.filter((term) => is(term, 'number')).map(({ text }) => text)
  return [
    ...foodsOf(instruction),
    ...numbers,
    ...settingsIn(words).map(({ terms }) => textOf(terms)),
  ]
}

function addsNoFact(instruction: Instruction, earlier: readonly Instruction[]): boolean {
  const known = earlier.flatMap(factsOf)
  return factsOf(instruction).every((fact) => known.includes(fact))
}

const usesVerbOf = (earlier: Instruction, { verb }: Instruction): boolean =>
  earlier.words.some(({ command }) => command !== undefined && command === verb?.command)

/** "Cut the cabbage into strips" is no repeat of "cut the cabbage in half". */
function saysNoMoreThan(instruction: Instruction, other: Instruction): boolean {
  const said = new Set(other.words.map(({ text }) => text))
  const addsDetail = instruction.words.some(
    (term) =>
      is(term, 'tool', 'oven', 'shape', 'until', 'measure', 'particle', 'negation') &&
      !said.has(term.text)
  )
  return usesVerbOf(other, instruction) && addsNoFact(instruction, [other]) && !addsDetail
}

/** "It's been ten minutes" and "the oven is at 170" say how far things are. */
function describes(instruction: Instruction, recent: readonly Instruction[]): boolean {
  const [{ terms, utterance }] = instruction.clauses
  if (!has(terms, 'copula') || has(terms, 'goesIn')) return false
  const isTimed = settingsIn(instruction.words).length > 0
  if (instruction.verb && !isTimed && !is(utterance[0], 'yes')) return false
  const isOvenOn = recent.some(heatsOven) && heatsOven(instruction) && has(terms, 'passive')
  return isOvenOn || (factsOf(instruction).length > 0 && addsNoFact(instruction, recent))
}

/** "Okay, I've added the milk" tells of a step that was already given. */
function isReportOf(instruction: Instruction, recent: readonly Instruction[]): boolean {
  const [{ action, utterance }] = instruction.clauses
  if (!action) return describes(instruction, recent)
  if (!has(action.lead, 'subject') || is(action.verb, 'command', 'infinitive')) return false
  if (utterance.at(-1)?.text === '?' && has(utterance, 'asks')) return true

  const told = recent.filter((earlier) => usesVerbOf(earlier, instruction))
  if (told.some(({ verb }) => is(verb, 'command')) && foodsOf(instruction).length === 0) return true
  const addsAgain = is(action.verb, 'adds') && recent.some(({ verb }) => is(verb, 'adds'))
  const isEcho = told.length > 0 || addsAgain || is(utterance[0], 'yes')
  return isEcho && addsNoFact(instruction, recent)
}

function isRepeat(instruction: Instruction, kept: readonly Instruction[]): boolean {
  const { words } = instruction
  const recent = kept.slice(-REACH.reworded)
  if (isReportOf(instruction, recent)) return true
  if (has(words, 'again', 'remaining')) return false
  const isAsked = instruction.clauses[0].isAnswer
  if (
    isAsked &&
    words.length > 2 &&
    kept.slice(-REACH.exact).some((each) => textOf(each.words) === textOf(words))
  ) {
    return true
  }
  // The other side of a pancake cooks for two minutes too, so only a food makes a distant repeat.
  const namesItsFood =
    foodsOf(instruction).length > 0 && !(is(words[1], 'pronoun') && !is(words[1], 'determiner'))
  const candidates = namesItsFood ? recent : recent.slice(-1)
  return candidates.some((earlier) => saysNoMoreThan(instruction, earlier))
}

/** Cooks say things twice, and listeners say them back. The fuller telling stays. */
export function withoutRepeats(instructions: readonly Instruction[]): Instruction[] {
  const kept: Instruction[] = []
  for (const instruction of instructions) {
    if (isRepeat(instruction, kept)) continue
    const last = kept.at(-1)
    if (last && !has(instruction.words, 'again', 'remaining') && saysNoMoreThan(last, instruction))
      kept.pop()
    kept.push(instruction)
  }
  return kept
}
