import { capitalise, type Lang, type Line } from '@hearleaf/contracts'
import { type Sentence, sourcesOf } from '../../transcript'
import type { RecipeLanguage } from '../languages/types'
import { JOINERS } from '../speech/clause'
import { settingsIn } from '../speech/quantities'
import { has, is, sentencesOf, skip, type Term, textOf } from '../speech/term'
import type { Telling } from '../telling'
import { type Instruction, KITCHEN_THINGS } from './instruction'

const MOST_TERMS = 20
const MOST_TERMS_OF_ADDITIONS = 40
const MOST_INSTRUCTIONS = 3
const SHORT = 5

export type Step = { line: Line; instructions: Instruction[]; words: Term[]; sentences: Sentence[] }

/** Instructions that were said in one breath, and stay one sentence. */
type Chain = Instruction[]

const wordsOf = (chain: Chain): Term[] => chain.flatMap(({ words }) => words)

const joinersOf = ({ clauses: [{ terms }] }: Instruction): Term[] =>
  terms.slice(0, skip(terms, 0, ...JOINERS))

function continues(chain: Chain, next: Instruction): boolean {
  const last = chain.at(-1)
  const joiners = joinersOf(next)
  const length = wordsOf(chain).length
  const isJoined =
    has(joiners, 'and', 'comma') && last?.clauses.at(-1)?.utterance === next.clauses[0].utterance
  const movesOn =
    has(joiners, 'opener') ||
    (has(joiners, 'then') && length > SHORT) ||
    is(next.words[0], 'condition')
  const fits =
    chain.length < MOST_INSTRUCTIONS &&
    (length + next.words.length <= MOST_TERMS || length <= SHORT)
  return isJoined && fits && !movesOn && last?.verb !== undefined && next.verb !== undefined
}

/** "Mix well" is no step of its own. */
function isSlight(chain: Chain): boolean {
  const words = wordsOf(chain)
  return (
    words.length <= SHORT &&
    !has(words, ...KITCHEN_THINGS, 'until') &&
    settingsIn(words).length === 0
  )
}

/** Nor is "take a cabbage". */
const onlyFetches = (instructions: Instruction[]): boolean =>
  instructions.every(
    ({ verb, words }) => is(verb, 'fetches') && !has(words, 'particle', 'tool', 'oven')
  )

/** "Add the flour. Add the sugar." are one step, up to what a cook takes in at a glance. */
function areAdditions(instructions: Instruction[], { add }: RecipeLanguage): boolean {
  const words = wordsOf(instructions)
  return (
    instructions.every((each) => each.words.slice(0, 2).some(({ command }) => command === add)) &&
    words.length <= MOST_TERMS_OF_ADDITIONS &&
    settingsIn(words).length === 0
  )
}

function joinsStep(step: Chain[], next: Chain, language: RecipeLanguage): boolean {
  if (onlyFetches(step.flat()) || areAdditions([...step.flat(), ...next], language)) return true
  return step.length < MOST_INSTRUCTIONS && isSlight(next)
}

function runsOf<Item>(
  items: readonly Item[],
  goesOn: (run: Item[], next: Item) => boolean
): Item[][] {
  const runs: Item[][] = []
  for (const item of items) {
    const run = runs.at(-1)
    if (run && goesOn(run, item)) run.push(item)
    else runs.push([item])
  }
  return runs
}

function toSentence(chain: Chain, lang: Lang): string {
  const pieces = chain.map((instruction, place) => {
    const text = textOf(instruction.words)
    if (place === 0) return capitalise(text, lang)
    const and = joinersOf(instruction).find((term) => is(term, 'and'))
    return and && place === chain.length - 1 ? ` ${and.text} ${text}` : `, ${text}`
  })
  return `${pieces.join('')}.`
}

export function toSteps(instructions: readonly Instruction[], { lang, language }: Telling): Step[] {
  const chains = runsOf(instructions, continues)
  const steps = runsOf(chains, (step, next) => joinsStep(step, next, language))
  return steps.map((step, place) => {
    const words = wordsOf(step.flat())
    const sentences = sentencesOf(words)
    const text = step.map((chain) => toSentence(chain, lang)).join(' ')
    const line = { id: `step-${place}`, text, sources: sourcesOf(sentences) }
    return { line, instructions: step.flat(), words, sentences }
  })
}
