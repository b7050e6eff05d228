import type { Discussion } from '../discussion'
import { decisionLine } from '../lines/decision-line'
import { chanceOf } from '../moves/turn'
import { dissentFrom, standingOf } from './assent'
import { either, type Item } from './item'
import type { Motion } from './motion'

/** Enough doubt to move any decision to "Also heard". */
const CHALLENGE = 0.6

function confidenceIn(motion: Motion, discussion: Discussion): number {
  const { statements, replaces } = motion
  const standings = statements.map((statement) => standingOf(statement, motion, discussion))
  // Whatever takes a decision's place is likely one too.
  const earnestness = Math.max(...statements.map((statement) => 1 - chanceOf(statement, 'talk')))
  return either([
    ...standings,
    replaces ? 0.7 * earnestness * confidenceIn(replaces, discussion) : 0,
  ])
}

export function decisionsAmong(motions: readonly Motion[], discussion: Discussion): Item[] {
  return motions
    .filter(({ state }) => state === 'settled' || state === 'open')
    .flatMap((motion) => {
      const line = decisionLine(motion, discussion)
      if (!line) return []
      const support = [...line.amends, ...motion.statements, ...motion.turns]
      const doubt = motion.isChallenged ? CHALLENGE : dissentFrom(motion, discussion)
      const confidence = confidenceIn(motion, discussion) * (1 - doubt)
      return { ...line, list: 'decisions', support, confidence }
    })
}
