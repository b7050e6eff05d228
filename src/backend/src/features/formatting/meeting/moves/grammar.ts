import { type Clause, namesDay, says, statesOpenPoint } from '../clauses'
import type { Cue } from '../languages/language'
import { type Move, MOVES, type PerMove } from './move'

/** Hands a share of the chance of some moves to another, where a clause's form calls for it. */
type Correction = { from: Move[]; to: Move; share: number; applies(clause: Clause): unknown }

const COURSE_CUES: Cue[] = [
  'declared',
  'settled',
  'plan',
  'rule',
  'suggest',
  'opinion',
  'instead',
  'cancel',
]

const has = ({ cues }: Clause, ...wanted: Cue[]): boolean => wanted.some((cue) => cues.has(cue))

const isInEarnest = (clause: Clause): boolean =>
  !has(clause, 'chairing', 'hedge', 'condition', 'hearsay', 'filler')

const isPlainStatement = (clause: Clause): boolean =>
  isInEarnest(clause) && !clause.asks && !has(clause, 'past', 'suggest', 'opinion', 'drawback')

/** Forms that say outright what they are. */
const OUTRIGHT: Correction[] = [
  // "We decided to close."
  {
    from: ['talk', 'agree', 'recap'],
    to: 'decide',
    share: 0.7,
    applies: (clause) => has(clause, 'declared') && !clause.asks,
  },
  // "We ship Monday."
  {
    from: ['talk', 'propose'],
    to: 'decide',
    share: 0.5,
    applies: (clause) => has(clause, 'plan') && namesDay(clause) && isPlainStatement(clause),
  },
  // "We open on Wednesday instead of Monday."
  {
    from: ['talk', 'propose'],
    to: 'amend',
    share: 0.6,
    applies: (clause) =>
      has(clause, 'plan') &&
      has(clause, 'instead') &&
      clause.dropped.length > 0 &&
      isPlainStatement(clause),
  },
  // "Make it Wednesday."
  {
    from: ['talk', 'request', 'propose'],
    to: 'amend',
    share: 0.7,
    applies: (clause) =>
      has(clause, 'instead') &&
      clause.values.length > 0 &&
      clause.subject.size <= 2 &&
      isPlainStatement(clause),
  },
  // "The pier's no good, so we finish at the square."
  {
    from: ['withdraw', 'object'],
    to: 'amend',
    share: 0.8,
    applies: (clause) =>
      has(clause, 'cancel') &&
      (clause.dropped.length > 0 || has(clause, 'plan')) &&
      clause.subject.size > 2 &&
      clause.core.includes(', '),
  },
  // "Ana will do it instead."
  {
    from: ['decide', 'amend', 'propose'],
    to: 'commit',
    share: 1,
    applies: (clause) => clause.doer?.isFramed && has(clause, 'future'),
  },
  // "I'll send it."
  {
    from: ['talk'],
    to: 'commit',
    share: 0.45,
    applies: (clause) =>
      has(clause, 'promise') &&
      (has(clause, 'errand') || clause.due) &&
      !has(clause, 'unable') &&
      isInEarnest(clause) &&
      clause.subject.size >= 2,
  },
  // "Ana, please report it today."
  {
    from: ['talk', 'object', 'propose'],
    to: 'request',
    share: 0.55,
    applies: (clause) =>
      has(clause, 'request') && (clause.addressed ?? clause.due) && isInEarnest(clause),
  },
  // "Would you ask if we can park there?"
  {
    from: ['talk', 'ask', 'propose', 'amend'],
    to: 'request',
    share: 0.6,
    applies: (clause) => clause.asks && has(clause, 'request') && has(clause, 'errand'),
  },
  // "Can Ana do it?"
  {
    from: ['ask'],
    to: 'request',
    share: 0.8,
    applies: ({ doer, subject }) => doer && subject.size <= 1,
  },
  // "What about the train instead?"
  {
    from: ['ask'],
    to: 'propose',
    share: 0.8,
    applies: (clause) => has(clause, 'suggest') && has(clause, 'instead', 'change'),
  },
  // "I suggest we leave it until May."
  {
    from: ['propose', 'decide'],
    to: 'defer',
    share: 0.6,
    applies: (clause) =>
      has(clause, 'postpone') && (has(clause, 'later') || clause.subject.size <= 2),
  },
  // "Follow-up: hosting."
  {
    from: ['talk', 'introduce', 'decide', 'request'],
    to: 'defer',
    share: 1,
    applies: ({ leadInCues }) => leadInCues.has('postpone'),
  },
  // "We agreed to postpone the launch."
  { from: ['defer'], to: 'decide', share: 0.8, applies: (clause) => has(clause, 'declared') },
  // "The motion fails."
  {
    from: ['talk', 'agree', 'decide'],
    to: 'object',
    share: 0.8,
    applies: (clause) => has(clause, 'defeated'),
  },
  { from: ['talk', 'ask', 'propose'], to: 'leaveOpen', share: 0.5, applies: statesOpenPoint },
]

/** Forms that rule a move out. They have the last word. */
const RULED_OUT: Correction[] = [
  // "Can you hear me?"
  {
    from: ['request', 'commit'],
    to: 'talk',
    share: 0.85,
    applies: (clause) => has(clause, 'inTheRoom') && !clause.due,
  },
  // "Ana, where's the report?"
  {
    from: ['request'],
    to: 'ask',
    share: 0.7,
    applies: (clause) =>
      has(clause, 'question') && !clause.doer && !has(clause, 'request', 'someone'),
  },
  // "Ana, you did the last one."
  {
    from: ['request', 'commit'],
    to: 'talk',
    share: 0.7,
    applies: (clause) =>
      clause.addressed &&
      has(clause, 'you') &&
      !clause.asks &&
      !clause.due &&
      !has(clause, 'request', 'errand', 'need', 'promise', 'future'),
  },
  // "I'm away all week."
  {
    from: ['accept', 'commit'],
    to: 'decline',
    share: 0.7,
    applies: (clause) =>
      has(clause, 'unable') &&
      clause.leadInCues.size === 0 &&
      !has(clause, 'willing', 'promise', 'future', 'but', 'yes'),
  },
  // "Going back to the venue."
  {
    from: ['amend', 'decide', 'agree'],
    to: 'talk',
    share: 1,
    applies: (clause) =>
      has(clause, 'backTo') && clause.values.length === 0 && clause.subject.size <= 2,
  },
  // "I'm not sure", or just "mm".
  {
    from: ['agree'],
    to: 'talk',
    share: 0.8,
    applies: (clause) => has(clause, 'unknown') || (!clause.core && clause.leadInCues.size === 0),
  },
  // "No, I finish at eight."
  {
    from: ['accept'],
    to: 'decline',
    share: 1,
    applies: (clause) => says(clause, 'no') && !has(clause, 'willing', 'promise', 'praise', 'yes'),
  },
  // "The photos are awful."
  {
    from: ['commit'],
    to: 'talk',
    share: 0.6,
    applies: (clause) => !clause.doer && !has(clause, 'promise', 'plan', 'request'),
  },
  // "We can't agree on the colour."
  {
    from: ['decide'],
    to: 'leaveOpen',
    share: 0.8,
    applies: (clause) => has(clause, 'settled') && has(clause, 'unknown'),
  },
  // "If they sign, we hire."
  {
    from: ['decide', 'amend'],
    to: 'propose',
    share: 1,
    applies: (clause) => has(clause, 'proviso'),
  },
  // "Yesterday I closed two tickets." "Hang on, I've just had a message."
  {
    from: ['decide', 'propose'],
    to: 'talk',
    share: 0.7,
    applies: (clause) =>
      (has(clause, 'past') || says(clause, 'wait')) && !has(clause, ...COURSE_CUES),
  },
  // "At the last meeting we agreed to repaint."
  {
    from: ['decide', 'amend', 'propose'],
    to: 'talk',
    share: 1,
    applies: (clause) => has(clause, 'recalled'),
  },
]

/** The tagger weighs many faint signs, and now and then they outvote the grammar. */
export function withinGrammar(clause: Clause, chances: PerMove): PerMove {
  const corrected = new Map(MOVES.map((move, place) => [move, chances[place] ?? 0]))
  const add = (move: Move, chance: number): unknown =>
    corrected.set(move, (corrected.get(move) ?? 0) + chance)
  for (const { from, to, share, applies } of [...OUTRIGHT, ...RULED_OUT]) {
    if (!applies(clause)) continue
    for (const move of from) {
      const moved = share * (corrected.get(move) ?? 0)
      add(move, -moved)
      add(to, moved)
    }
  }
  return [...corrected.values()]
}
