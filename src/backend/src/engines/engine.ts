import type { EngineStatus } from '@hearleaf/contracts'

export type Engine = {
  status(): EngineStatus
  /** Fetches and checks its models. It never rejects: `status` tells how it went. */
  prepare(): Promise<void>
  close(): Promise<void>
}

/** The order in which waiting work gets a core, most urgent first. */
export const URGENCIES = [
  'overdueLive',
  'turn',
  'draft',
  'live',
  'liveTranslation',
  'backlog',
  'wording',
] as const
export type Urgency = (typeof URGENCIES)[number]

export type Demand = {
  urgency: Urgency
  /** Whose work it is. Within one urgency, users take turns. */
  userId: string
  signal?: AbortSignal
}
