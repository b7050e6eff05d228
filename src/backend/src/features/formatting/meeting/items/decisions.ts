import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { decisionLine } from '../lines/decision-line'
import { chanceOf, distance, type Turn } from '../moves/turn'
import { either, type Item } from './item'
import type { Motion } from './motion'

/** What a "yeah" after a proposal is worth, where it was not taken for an assent. */
const MURMUR = 0.2

const raises = (turn: Turn): number =>
  Math.max(chanceOf(turn, 'propose', 'decide', 'amend'), turn.cues.has('poll') ? 0.8 : 0)

const FINAL_CUES: Cue[] = [
  'settled',
  'declared',
  'plan',
  'rule',
  'change',
  'instead',
  'cancel',
  'future',
  'so',
]

const soundsFinal = ({ cues, leadInCues }: Turn): boolean =>
  [...leadInCues].some((cue) => cue !== 'so') || FINAL_CUES.some((cue) => cues.has(cue))

function assentTo({ statements, turns }: Motion, discussion: Discussion): number {
  const assents = turns.slice(1).map((turn) => chanceOf(turn, 'agree', 'accept', 'decide', 'amend'))
  const replies = statements.flatMap((turn) => discussion.after(turn, 2))
  const saysYes = ({ leadInCues }: Turn): boolean => leadInCues.has('yes') || leadInCues.has('okay')
  const isMurmured = [...replies.filter(({ core }) => !core), ...turns.slice(1)].some(saysYes)
  // "That's fair" may agree with an objection that came between.
  const between = replies.filter((reply) => !turns.includes(reply) && distance(turns, reply) < 0)
  const objection = either(between.map((reply) => chanceOf(reply, 'object')))
  return either([...assents, isMurmured ? MURMUR : 0]) * (1 - objection) ** 1.5
}

function confidenceIn(motion: Motion, discussion: Discussion): number {
  const { statements, replaces } = motion
  const stated = statements.map(
    (turn) => chanceOf(turn, 'decide', 'amend', 'recap') * (soundsFinal(turn) ? 1 : 0.65)
  )
  const agreed = Math.sqrt(Math.max(...statements.map(raises))) * assentTo(motion, discussion)
  const inherited = replaces ? confidenceIn(replaces, discussion) / 2 : 0
  return either([...stated, agreed, inherited])
}

export function decisionsAmong(motions: readonly Motion[], discussion: Discussion): Item[] {
  return motions
    .filter(({ state }) => state === 'settled' || state === 'open')
    .flatMap((motion) => {
      const line = decisionLine(motion, discussion)
      if (!line) return []
      const support = [...line.amends, ...motion.statements, ...motion.turns]
      return { ...line, list: 'decisions', support, confidence: confidenceIn(motion, discussion) }
    })
}
