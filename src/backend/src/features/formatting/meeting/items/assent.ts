import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { chanceOf, inOneBreath, type Turn } from '../moves/turn'
import { either } from './item'
import type { Motion } from './motion'

/** What a "yeah" after a proposal is worth, where it was not taken for an assent. */
const MURMUR = 0.2
const GO_AHEAD = 0.6
const DENIAL = 0.6
const FINAL_CUES: Cue[] = [
  'settled',
  'declared',
  'plan',
  'rule',
  'change',
  'keep',
  'instead',
  'cancel',
  'future',
  'so',
]

const raises = (turn: Turn): number =>
  Math.max(chanceOf(turn, 'propose', 'decide', 'amend'), turn.cues.has('poll') ? 0.8 : 0)

const soundsFinal = ({ cues, leadInCues }: Turn): boolean =>
  [...leadInCues].some((cue) => cue !== 'so') || FINAL_CUES.some((cue) => cues.has(cue))

/** From 0 to 1: how far a reply assents to a statement, and not to something said against it since. */
export function assentIn(reply: Turn, statement: Turn, discussion: Discussion): number {
  const given = chanceOf(reply, 'agree', 'accept', 'decide', 'amend')
  if (reply.cues.has('adopt')) return Math.max(given, GO_AHEAD)
  const between = discussion
    .before(reply, reply.position - statement.position - 1)
    .filter((turn) => turn.move !== 'agree' && !inOneBreath(statement, turn))
    .filter((turn) => !(inOneBreath(turn, reply) && reply.cues.has('praise')))
  const objection = either(between.map((turn) => chanceOf(turn, 'object')))
  // A bare "yeah" or "fair enough" answers whatever was said last.
  const isFaint = !reply.core || reply.cues.has('concede')
  const isInterrupted = between.some(({ subject, cues }) => subject.size > 0 && !cues.has('poll'))
  return given * (1 - objection) ** 1.5 * (isFaint && isInterrupted ? 0.25 : 1)
}

/** From 0 to 1: how surely the meeting adopted one statement of a motion, in just those words. */
export function standingOf(statement: Turn, { turns }: Motion, discussion: Discussion): number {
  const decided = chanceOf(statement, 'decide', 'amend', 'withdraw', 'recap')
  const saysSame = ({ move, subject }: Turn): boolean =>
    move === 'agree' || subject.size === 0 || discussion.overlap(subject, statement.subject) > 0
  const assents = turns
    .filter((turn) => turn.position > statement.position && saysSame(turn))
    .map((turn) => assentIn(turn, statement, discussion))
  const [reply] = discussion.after(statement, 1)
  const isMurmured = reply?.leadInCues.has('yes') || reply?.leadInCues.has('okay')
  return either([
    decided * (soundsFinal(statement) ? 1 : 0.55),
    Math.sqrt(raises(statement)) * either([...assents, isMurmured ? MURMUR : 0]),
  ])
}

/** How likely it is that the last word on a motion was against it. */
export function dissentFrom({ turns }: Motion, discussion: Discussion): number {
  const last = turns.at(-1)
  const reply =
    last && discussion.after(last, 3).find((turn) => turn.core && !inOneBreath(last, turn))
  if (!reply || !['object', 'talk', 'decide'].includes(reply.move)) return 0
  // "Everybody dresses up." "Nobody is dressing up."
  const deniesIt = discussion.lexicon
    .negatedParts(reply.core)
    .some((part) => discussion.coverage(discussion.subjectOf(part), last.subject) > 0.9)
  return deniesIt && turns.length === 1 ? DENIAL : chanceOf(reply, 'object')
}
