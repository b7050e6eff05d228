import { capitalise, type Lang, type Line } from '@hearleaf/contracts'
import { type Sentence, sourcesOf } from '../../transcript'
import { JOINERS } from '../speech/clause'
import { settingsIn } from '../speech/quantities'
import { has, is, sentencesOf, skip, type Term, textOf } from '../speech/term'
import { foodsOf, type Instruction } from './instructions'

const MOST_TERMS = 26
const MOST_INSTRUCTIONS = 3
const SHORT = 6

export type Step = { line: Line; instructions: Instruction[]; words: Term[]; sentences: Sentence[] }

function joinersOf({ clauses: [{ terms }] }: Instruction): Term[] {
  return terms.slice(0, skip(terms, 0, ...JOINERS))
}

const wereSaidTogether = (a: Instruction, b: Instruction): boolean =>
  a.clauses.at(-1)?.utterance === b.clauses[0].utterance

function belongsTo(step: readonly Instruction[], next: Instruction): boolean {
  const last = step.at(-1)
  const length = step.flatMap(({ words }) => words).length
  if (!last || step.length >= MOST_INSTRUCTIONS || length + next.words.length > MOST_TERMS)
    return false
  const isSlight =
    next.words.length <= SHORT && foodsOf(next).length === 0 && settingsIn(next.words).length === 0
  const movesOn = has(joinersOf(next), 'then', 'opener') || joinersOf(next).length === 0
  return isSlight || (wereSaidTogether(last, next) && (!movesOn || length <= SHORT))
}

/** Instructions that were said in one breath stay one sentence, with the cook's own "and". */
function write(instructions: readonly Instruction[], lang: Lang): string {
  const pieces = instructions.map((instruction, place) => {
    const text = textOf(instruction.words)
    const previous = instructions[place - 1]
    if (!previous) return capitalise(text, lang)
    const joiners = joinersOf(instruction)
    const and = joiners.find((term) => is(term, 'and'))
    const runsOn =
      wereSaidTogether(previous, instruction) &&
      previous.verb &&
      instruction.verb &&
      has(joiners, 'and', 'comma') &&
      !has(joiners, 'opener')
    if (!runsOn) return `. ${capitalise(text, lang)}`
    return and ? ` ${and.text} ${text}` : `, ${text}`
  })
  return `${pieces.join('')}.`
}

export function toSteps(instructions: readonly Instruction[], lang: Lang): Step[] {
  const groups: Instruction[][] = []
  for (const instruction of instructions) {
    const last = groups.at(-1)
    if (last && belongsTo(last, instruction)) last.push(instruction)
    else groups.push([instruction])
  }
  return groups.map((group, place) => {
    const words = group.flatMap((instruction) => instruction.words)
    const sentences = sentencesOf(words)
    const line = { id: `step-${place}`, text: write(group, lang), sources: sourcesOf(sentences) }
    return { line, instructions: group, words, sentences }
  })
}
