/** What a clause does in a meeting. The weights list their numbers in this order. */
export const MOVES = [
  'talk',
  'introduce',
  'propose',
  'decide',
  'agree',
  'object',
  'amend',
  'withdraw',
  'need',
  'request',
  'commit',
  'accept',
  'decline',
  'ask',
  'leaveOpen',
  'defer',
  'recap',
] as const
export type Move = (typeof MOVES)[number]

/** A number for each move, in the order of `MOVES`. */
export type PerMove = readonly number[]
