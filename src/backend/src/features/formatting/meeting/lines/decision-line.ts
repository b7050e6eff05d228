import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import type { Motion } from '../items/motion'
import { changesBetween, valuesIn } from '../items/values'
import type { Turn } from '../moves/turn'
import {
  asSentence,
  contextOf,
  type Line,
  standsAlone,
  trimmed,
  withContext,
  withoutAside,
} from './line'

/** What a turn proposes or decides, without the words that put it forward. */
function courseOf({ core }: Turn, discussion: Discussion): string {
  const { decisionFrame } = discussion.phrasing
  const parts = core.split(', ')
  const endings = parts.map((_, start) => trimmed(parts.slice(start).join(', '), discussion))
  const framed = endings.find(
    (ending) => decisionFrame.test(ending) && standsAlone(ending, discussion)
  )
  const course = trimmed(
    (framed ?? trimmed(core, discussion)).replace(decisionFrame, ''),
    discussion
  )
  return withoutAside(course, discussion)
}

/** How many words of a text name its subject, and are no day or number. */
function nounCount(text: string, discussion: Discussion): number {
  const values = valuesIn(text, discussion.lexicon).map((value) => value.words)
  return discussion.subjectOf(text).size - discussion.subjectOf(values.join(' ')).size
}

/** "We ship Monday" and "make it Wednesday" give "We ship Wednesday". */
function amended(earlier: string, later: string, discussion: Discussion): string | undefined {
  const [change, ...others] = changesBetween(earlier, later, discussion.lexicon)
  if (!change || others.length > 0 || nounCount(later, discussion) > 0) return
  return earlier.replace(change.from.words, () => change.to.words)
}

function bestStatement({ statements }: Motion, discussion: Discussion): Turn | undefined {
  const last = statements.at(-1)
  const agreeing = statements.filter(
    (turn) => changesBetween(turn.core, last?.core ?? '', discussion.lexicon).length === 0
  )
  return bestOf(agreeing, (turn) => {
    const course = courseOf(turn, discussion)
    const isFinal = turn.move !== 'propose'
    return (
      Math.min(4, nounCount(course, discussion)) +
      Number(standsAlone(course, discussion)) +
      2.5 * Number(isFinal)
    )
  })
}

export function decisionLine(motion: Motion, discussion: Discussion): Line | undefined {
  const anchor = bestStatement(motion, discussion)
  if (!anchor) return
  const course = courseOf(anchor, discussion)
  const line = (text: string, ...support: Turn[]): Line => ({
    text: asSentence(text, false, discussion),
    anchor,
    support,
  })

  const earlier = motion.replaces && bestStatement(motion.replaces, discussion)
  const revised = earlier && amended(courseOf(earlier, discussion), course, discussion)
  if (revised) return line(revised, earlier)
  if (standsAlone(course, discussion) && nounCount(course, discussion) > 0) return line(course)

  const context = motion.replaces
    ? undefined
    : contextOf(motion.statements[0] ?? anchor, discussion)
  if (context) return line(withContext(course, context, discussion), context)
  return anchor.subject.size > 0 ? line(course) : undefined
}
