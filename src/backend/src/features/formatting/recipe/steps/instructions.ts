import { type Action, asCommand, isNegated, JOINERS, tidy } from '../speech/clause'
import { heatsIn, settingsIn, timesIn } from '../speech/quantities'
import { has, is, skip, type Term } from '../speech/term'
import { type Heard, isListOfFoods, type Telling } from '../telling'

/** One thing to do. A step holds one or a few. */
export type Instruction = {
  /** The clause that says it, then any that add to it. */
  clauses: [Heard, ...Heard[]]
  words: Term[]
  /** Absent where the cook made a statement: "It needs to chill for an hour". */
  verb?: Term
}

/** How many clauses later a time or a food can still be added to an instruction. */
const REACH = 4

function namesKitchenThing({ mentions }: Heard, words: readonly Term[]): boolean {
  return (
    mentions.some(({ stance }) => stance !== 'aside') ||
    has(words, 'tool', 'oven', 'component', 'shape') ||
    settingsIn(words).length > 0
  )
}

function isCooking(clause: Heard, action: Action, next?: Heard): boolean {
  const { verb, words, lead } = action
  const rest = words.filter((term) => term.command !== verb.command)
  const isConcrete = namesKitchenThing(clause, rest)
  const leadsToCooking = rest.some(
    (term) =>
      is(term, 'heats', 'bakes', 'rests', 'adds', 'works') &&
      is(term, 'command', 'infinitive', 'ongoing') &&
      !is(term, 'food') &&
      (is(term, 'rests') || !is(term, 'general'))
  )
  if (isNegated(action))
    return (
      !is(verb, 'fetches', 'makes', 'past') &&
      !has(lead, 'teller') &&
      (isConcrete || !is(verb, 'general'))
    )
  if (is(verb, 'makes')) return has(rest, 'shape') && !has(rest, 'dish', 'component')
  if (is(verb, 'fetches')) {
    const isFollowedUp =
      next?.action !== undefined &&
      next.utterance === clause.utterance &&
      has(next.action.lead, 'and', 'comma') &&
      has(next.action.words, 'pronoun')
    return (
      isConcrete &&
      (isFollowedUp || has(rest, 'particle') || leadsToCooking || heatsIn(rest).length > 0)
    )
  }
  if (is(verb, 'general'))
    return isConcrete || leadsToCooking || (has(rest, 'particle') && rest.length <= 3)
  return isConcrete || rest.filter((term) => term.roles.size === 0).length <= rest.length / 2
}

/** "That goes in the oven for forty minutes" is a step as it stands. */
function isCookingStatement(clause: Heard): boolean {
  const { terms } = clause
  if (has(terms, 'negation') || is(terms[skip(terms, 0, ...JOINERS)], 'stop')) return false
  if (has(terms, 'goesIn')) return namesKitchenThing(clause, terms)
  return settingsIn(terms).length > 0 && has(terms, 'heats', 'bakes', 'rests', 'oven', 'tool')
}

/** What a remark adds to the instruction before it: "That'll take about ten minutes". */
function timingIn({ terms }: Heard, last: Instruction): Term[] {
  const takes = terms.findIndex((term) => is(term, 'takes'))
  const timing = tidy(terms.slice(takes + 1))
  const opening = skip(timing, 0, 'about', 'preposition', 'manner')
  const lacks = (find: typeof timesIn): boolean =>
    find(timing).some(({ start }) => start <= opening) && find(last.words).length === 0
  const endsIt = is(timing[0], 'until') && !is(timing[0], 'stop') && !has(last.words, 'until')
  return lacks(timesIn) || lacks(heatsIn) || endsIt ? timing : []
}

function extend(instruction: Instruction, clause: Heard, words: Term[]): void {
  const [first] = words as [Term]
  const comma: Term = { ...first, roles: new Set(['comma']), text: ',', gap: '', unit: undefined }
  instruction.words.push(...(is(first, 'and', 'preposition') ? [] : [comma]), ...words)
  instruction.clauses.push(clause)
}

/** Foods named without a verb, once cooking has begun: "Then the eggs, one at a time." */
function addition(clause: Heard, { language }: Telling): Instruction {
  const foods = tidy(clause.terms)
  const verb = {
    ...asCommand(foods[0] as Term, language.add),
    roles: new Set(['verb', 'adds'] as const),
  }
  const words = language.verbPlace === 'first' ? [verb, ...foods] : [...foods, verb]
  return { clauses: [clause], words, verb }
}

export function findInstructions(telling: Telling): Instruction[] {
  const { heard, language } = telling
  const instructions: Instruction[] = []
  let lastPlace = -Infinity

  heard.forEach((clause, place) => {
    const { action, terms } = clause
    if (clause.isQuestion || clause.isOption || clause.isChatter) return
    const last = place - lastPlace <= REACH ? instructions.at(-1) : undefined
    const isAboutWhole =
      language.cues.total.test(clause.text) || language.cues.prep.test(clause.text)
    const timing = last && !action && !isAboutWhole ? timingIn(clause, last) : []
    const follows =
      place - lastPlace === 1 || (instructions.length > 0 && has(terms, 'then', 'forgot'))

    if (action) {
      if (!isCooking(clause, action, heard[place + 1])) return
      instructions.push({ clauses: [clause], words: [...action.words], verb: action.verb })
    } else if (last && timing.length > 0) extend(last, clause, timing)
    else if (isCookingStatement(clause) && !isAboutWhole && !language.cues.tip.test(clause.text)) {
      instructions.push({ clauses: [clause], words: tidy(terms) })
    } else if (follows && isListOfFoods(clause)) instructions.push(addition(clause, telling))
    else return
    lastPlace = place
  })
  return instructions
}

export const foodsOf = ({ clauses }: Instruction): string[] =>
  clauses.flatMap(({ mentions }) => mentions.map(({ head }) => head))
