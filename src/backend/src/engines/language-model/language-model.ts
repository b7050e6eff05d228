import type { Demand, Engine } from '../engine'

export type Prompt = {
  /** Whatever a prompt shares with the start of the one before is not read again. */
  system?: string
  user: string
  maxTokens: number
  /** A GBNF grammar that holds a local model to the answer's form. A server never sees it. */
  grammar?: string
}

export type Completion = {
  text: string
  /** It ran into `maxTokens`, so its end cannot be trusted. */
  cutOff: boolean
}

export type Complete = (prompt: Prompt, demand: Demand) => Promise<Completion>

export type LanguageModel = Engine & { complete: Complete }
