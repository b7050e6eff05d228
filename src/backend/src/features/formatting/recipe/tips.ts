import type { Line } from '@hearleaf/contracts'
import { JOINERS, quote, tidy } from './speech/clause'
import { settingsIn } from './speech/quantities'
import { has, is, skip, type Term } from './speech/term'
import { COOKING_VERBS, KITCHEN_THINGS } from './steps/instruction'
import type { Step } from './steps/steps'
import type { Heard, Telling } from './telling'

const FEWEST_TERMS = 3
const MOST_TERMS = 32

function opensTip(clause: Heard, { language: { cues } }: Telling): boolean {
  const { terms, text, mentions, action, utterance } = clause
  const opensWithDont = is(terms[skip(terms, 0, ...JOINERS)], 'negation')
  const rulesOutFood = action !== undefined && mentions.some(({ stance }) => stance === 'denied')
  if (rulesOutFood || (opensWithDont && cues.warning.test(text))) return true
  if (clause.isOption)
    return has(terms, ...KITCHEN_THINGS, 'state', 'number') || settingsIn(terms).length > 0
  const isOfKitchen = has(utterance, ...KITCHEN_THINGS, ...COOKING_VERBS, 'thing', 'number')
  return cues.tip.test(text) && isOfKitchen
}

/** Advice that is no step, each with the rest of its thought: "because…", "or…". */
export function findTips(telling: Telling, steps: readonly Step[]): Line[] {
  const instructions = steps.flatMap((step) => step.instructions)
  const inSteps = new Set(instructions.flatMap(({ clauses }) => clauses))
  const tips: Term[][] = []
  let open: Heard | undefined
  for (const clause of telling.heard) {
    const { terms, utterance } = clause
    const isFree = !inSteps.has(clause) && !clause.isQuestion && !clause.isChatter
    const tip = tips.at(-1) ?? []
    const movesOn = has(terms.slice(0, skip(terms, 0, ...JOINERS)), 'then', 'yes')
    const goesOn =
      open?.utterance === utterance && !movesOn && tip.length + terms.length <= MOST_TERMS
    open = isFree && (goesOn || opensTip(clause, telling)) ? clause : undefined
    if (open && goesOn) tip.push(...terms)
    else if (open) tips.push(terms.slice(0, MOST_TERMS))
  }
  return tips
    .map(tidy)
    .filter((terms) => terms.length >= FEWEST_TERMS)
    .map((terms, place) => ({ id: `tip-${place}`, ...quote(terms, telling.lang) }))
}
