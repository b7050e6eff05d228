import type { Turn } from '../moves/turn'

/** One course that the meeting considered, and what became of it. */
export type Motion = {
  state: 'open' | 'settled' | 'rejected' | 'deferred' | 'reversed'
  /** All that was said to it, in order. */
  turns: Turn[]
  /** Those of its turns that say what it is. */
  statements: Turn[]
  /** The earlier decision that it took the place of. */
  replaces?: Motion
}

export const isDropped = ({ state }: Motion): boolean =>
  state === 'rejected' || state === 'reversed'

/** Whether a proposal is worded as one. */
export const isOutright = ({ cues }: Turn): boolean =>
  cues.has('suggest') || cues.has('opinion') || cues.has('plan')
