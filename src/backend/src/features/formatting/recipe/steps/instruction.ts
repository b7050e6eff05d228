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

/** A verb that the cook left unsaid, such as the "add" of "then the eggs". */
export function impliedVerb(command: string, kind: Role, { sentence }: Term): Term {
  return { roles: new Set(['verb', kind]), text: command, command, gap: ' ', sentence }
}
