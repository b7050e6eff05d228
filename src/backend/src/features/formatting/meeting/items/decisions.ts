import type { Discussion } from '../discussion'
import { decisionLine } from '../lines/decision-line'
import { chanceOf } from '../moves/turn'
import { either, type Item } from './item'
import type { Motion } from './motion'
import { MotionTracker } from './motions'

function confidenceIn({ statements, turns }: Motion): number {
  const stated = statements.map((turn) => chanceOf(turn, 'decide', 'amend'))
  const raised = Math.max(...statements.map((turn) => chanceOf(turn, 'propose', 'decide', 'amend')))
  const assent = either(turns.slice(1).map((turn) => chanceOf(turn, 'agree', 'decide', 'amend')))
  return either([...stated, Math.sqrt(raised) * assent])
}

export function findDecisions(discussion: Discussion): Item[] {
  const { motions } = new MotionTracker(discussion)
  return motions
    .filter(({ state }) => state === 'settled')
    .flatMap((motion) => {
      const line = decisionLine(motion, discussion)
      if (!line) return []
      const support = [...motion.statements, ...motion.turns, ...line.support]
      return { ...line, list: 'decisions', support, confidence: confidenceIn(motion) }
    })
}
