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
  /** Something said later may have taken it back. */
  isChallenged?: boolean
}

export const isDropped = ({ state }: Motion): boolean =>
  state === 'rejected' || state === 'reversed'

/** Whether anyone said it as a decision, and not only as an idea. */
export const isStated = ({ statements }: Motion): boolean =>
  statements.some(({ move }) => move === 'decide' || move === 'amend')

/** Whether a proposal is worded as one. */
export const isOutright = ({ cues }: Turn): boolean =>
  cues.has('suggest') || cues.has('opinion') || cues.has('plan')
