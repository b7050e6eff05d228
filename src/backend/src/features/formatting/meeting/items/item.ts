import type { MeetingList } from '@hearleaf/contracts'
import type { Turn } from '../moves/turn'

/** Something for the minutes, before it is known whether it is sure enough for its list. */
export type Item = {
  list: MeetingList
  /** The turn that states it. */
  anchor: Turn
  /** The other turns that it rests on, the weightiest first. */
  support: Turn[]
  text: string
  /** The turn that names its subject, where its own words do not. */
  context?: Turn
  /** From 0 to 1. */
  confidence: number
  owner?: string
  /** The turn that has its deadline. */
  dueIn?: Turn
}

export const turnsOf = ({ anchor, context = anchor, support }: Item): Turn[] => [
  anchor,
  context,
  ...support,
]

/** The chance that at least one of several independent signs is right. */
export const either = (chances: number[]): number =>
  1 - chances.reduce((none, chance) => none * (1 - chance), 1)
