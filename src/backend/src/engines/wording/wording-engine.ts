import type { Lang } from '@hearleaf/contracts'
import type { Demand, Engine } from '../engine'

export type WordingRequest = {
  /** What to write, in English. It never holds a user's words. */
  instructions: string
  /** What was said, one sentence an entry. */
  speech: readonly string[]
  /** The one line to reword, where there is one. */
  quote?: string
  lang: Lang
  /** The name of each list to write, with the most lines that it may hold. */
  lists: Record<string, number>
}

export type WordingEngine = Engine & {
  /** Gives whole lines by list, all of them unchecked. Rejects when no answer could be read. */
  write(request: WordingRequest, demand: Demand): Promise<Record<string, string[]>>
}
