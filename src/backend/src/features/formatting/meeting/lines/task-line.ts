import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import type { Turn } from '../moves/turn'
import { contextOf, type Line, standsAlone, trimmed, withContext, withoutAside } from './line'

/** How far each move can be trusted to name the work. */
const NAMING_WEIGHT: Partial<Record<Turn['move'], number>> = {
  request: 3,
  commit: 3,
  need: 1,
  accept: 0,
}

/** The work that a turn names, without who does it and when. */
function workIn({ core, addressed, doer, due, move }: Turn, discussion: Discussion): string {
  const vocative = move === 'request' ? addressed : undefined
  const unnamed = vocative ? core.replace(vocative.words, '').replace(/, ?(?=[,.?])/, '') : core
  const undated = trimmed(due ? unnamed.replace(due, '') : unnamed, discussion)
  const frame = discussion.phrasing.taskFrame.exec(undated)
  const afterDoer = doer?.isFramed ? core.slice(doer.end).replace(due ?? '', '') : undefined
  const work = trimmed(
    afterDoer ?? (frame ? undated.slice(frame.index + frame[0].length) : undated),
    discussion
  )
  const lead = trimmed(undated.slice(0, frame?.index ?? 0), discussion)
  const needsLead = !standsAlone(work, discussion) && discussion.subjectOf(lead).size > 0
  return needsLead ? `${work} (${lead})` : withoutAside(work, discussion)
}

export function taskLine(turns: readonly Turn[], discussion: Discussion): Line | undefined {
  const naming = turns.filter(({ move }) => move in NAMING_WEIGHT)
  const anchor = bestOf(naming, (turn) => {
    const work = workIn(turn, discussion)
    const size = Math.min(2, discussion.subjectOf(work).size)
    return (NAMING_WEIGHT[turn.move] ?? 0) + size + 2 * Number(standsAlone(work, discussion))
  })
  if (!anchor) return
  const work = workIn(anchor, discussion)
  const context =
    standsAlone(work, discussion) || work.endsWith(')')
      ? undefined
      : contextOf(naming[0] ?? anchor, discussion)
  const text = capitalise(
    context ? withContext(work, context, discussion) : work,
    discussion.lexicon.lang
  )
  if (discussion.subjectOf(text).size === 0) return
  return { text, anchor, support: context ? [context] : [] }
}
