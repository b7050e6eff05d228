import { has, is, textOf } from '../speech/term'
import { settingsIn } from '../speech/quantities'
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

/** "Okay, I've added the milk" and "it's been ten minutes" tell of a step that was already given. */
function isReportOf(instruction: Instruction, recent: readonly Instruction[]): boolean {
  const [{ action, utterance, terms }] = instruction.clauses
  if (!action)
    return (
      has(terms, 'copula') &&
      !has(terms, 'goesIn') &&
      (!instruction.verb || is(utterance[0], 'yes')) &&
      addsNoFact(instruction, recent) &&
      factsOf(instruction).length > 0
    )
  const isOwnDoing = has(action.lead, 'subject') && !is(action.verb, 'command', 'infinitive')
  if (!isOwnDoing) return false
  if (utterance.at(-1)?.text === '?' && has(utterance, 'asks')) return true
  const isEcho =
    is(utterance[0], 'yes') ||
    recent.some(
      (earlier) =>
        usesVerbOf(earlier, instruction) || (is(earlier.verb, 'adds') && is(action.verb, 'adds'))
    )
  return isEcho && addsNoFact(instruction, recent)
}

function isRepeat(instruction: Instruction, kept: readonly Instruction[]): boolean {
  const { words } = instruction
  const recent = kept.slice(-REACH.reworded)
  if (isReportOf(instruction, recent)) return true
  if (has(words, 'again', 'remaining')) return false
  // The other side of a pancake cooks for two minutes too, so only a food makes a distant repeat.
  const isAsked = instruction.clauses[0].isAnswer
  if (
    isAsked &&
    words.length > 2 &&
    kept.slice(-REACH.exact).some((each) => textOf(each.words) === textOf(words))
  ) {
    return true
  }
  const candidates = foodsOf(instruction).length > 0 ? recent : recent.slice(-1)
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
