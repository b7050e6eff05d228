import type { Role, Term } from '../speech/term'
import type { Heard } from '../telling'

/** One thing to do. A step holds one or a few. */
export type Instruction = {
  /** The clause that says it, then any that add to it. */
  clauses: [Heard, ...Heard[]]
  words: Term[]
  /** Absent where the cook made a statement: "It needs to chill for an hour". */
  verb?: Term
}

export const COOKING_VERBS: Role[] = ['adds', 'heats', 'bakes', 'rests', 'works']

export const KITCHEN_THINGS: Role[] = ['food', 'tool', 'oven', 'component', 'shape']

export const foodsOf = ({ clauses }: Instruction): string[] =>
  clauses.flatMap(({ mentions }) => mentions.map(({ head }) => head))

/** "Add" or "put", where the cook let a food go in without saying either. */
export function addingVerb(command: string, { sentence }: Term): Term {
  return { roles: new Set(['verb', 'adds']), text: command, command, gap: ' ', sentence }
}
