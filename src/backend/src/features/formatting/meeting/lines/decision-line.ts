import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import type { Motion } from '../items/motion'
import { changesBetween } from '../items/values'
import { chanceOf, type Turn } from '../moves/turn'
import { contextOf, quoteOf, withContext } from './context'
import {
  asSentence,
  lacksSubject,
  type Line,
  pointsBack,
  standsAlone,
  trimmed,
  withoutAside,
} from './line'

/** An answer of more words than this makes sense without its question. */
const SHORT_ANSWER = 4

/** "Not Monday, we ship Wednesday" is minuted only as it ended. */
function withoutDropped(text: string, discussion: Discussion): string {
  const { dropped, inPlaceOf } = discussion.phrasing
  const onlyDrops = (part: string): boolean =>
    dropped.some(
      (pattern) => pattern.test(part) && discussion.subjectOf(part.replace(pattern, '')).size === 0
    )
  const kept = text.split(', ').filter((part) => !onlyDrops(part))
  const rest = kept.join(', ').replace(inPlaceOf, '')
  return discussion.subjectOf(rest).size > 0 ? rest : text
}

/** What a turn proposes or decides, without the words that lead up to it or put it forward. */
function courseOf({ core }: Turn, { replaces }: Motion, discussion: Discussion): string {
  const { decisionFrame, conclusion } = discussion.phrasing
  const parts = (replaces ? withoutDropped(core, discussion) : core).split(', ')
  const endings = parts.map((_, start) => parts.slice(start).join(', '))
  const opensCourse = (ending: string): boolean =>
    conclusion.test(ending) || decisionFrame.test(trimmed(ending, discussion))
  const framed = endings.find((ending) => opensCourse(ending) && standsAlone(ending, discussion))
  const unframed = trimmed(framed ?? parts.join(', '), discussion).replace(decisionFrame, '')
  const course = trimmed(unframed, discussion)
  // After "we are not doing this" comes what is done instead.
  return discussion.lexicon.isNegated(course) ? course : withoutAside(course, discussion)
}

/** "We ship Monday" and "make it Wednesday" give "We ship Wednesday". */
function amended(earlier: string, later: string, discussion: Discussion): string | undefined {
  const [change, ...others] = changesBetween(earlier, later, discussion.lexicon)
  if (!change || others.length > 0 || discussion.lexicon.isNegated(later)) return
  const namesMore = discussion
    .nounsIn(later.replace(change.to.words, ''))
    .some((noun) => !discussion.subjectOf(earlier).has(noun))
  return namesMore ? undefined : earlier.replace(change.from.words, () => change.to.words)
}

/** The last word on a motion, unless a fuller statement says the same. */
function bestStatement(motion: Motion, discussion: Discussion): Turn | undefined {
  const last = motion.statements.findLast(({ subject }) => subject.size > 0)
  if (!last) return
  const isAgreed = motion.turns.some(({ move }) => move === 'agree')
  const same = motion.statements.filter(
    ({ core, subject }) =>
      changesBetween(core, last.core, discussion.lexicon).length === 0 &&
      (isAgreed || discussion.coverage(last.subject, subject) >= 0.5) &&
      (discussion.lexicon.isNegated(core) || !discussion.lexicon.isNegated(last.core))
  )
  return bestOf(same, (turn) => {
    const course = courseOf(turn, motion, discussion)
    const fullness =
      Math.min(4, discussion.subjectOf(course).size) + 2 * Number(standsAlone(course, discussion))
    const isOutright = turn.cues.has('suggest') || turn.cues.has('opinion') || turn.cues.has('plan')
    return (
      fullness +
      (isOutright ? chanceOf(turn, 'propose') : 0) +
      2.2 * chanceOf(turn, 'decide', 'amend')
    )
  })
}

export function decisionLine(motion: Motion, discussion: Discussion): Line | undefined {
  const anchor = bestStatement(motion, discussion)
  if (!anchor) return
  const course = courseOf(anchor, motion, discussion)
  const sentence = (text: string): string => asSentence(text, false, discussion)

  const earlier = motion.replaces && decisionLine(motion.replaces, discussion)
  const revised = earlier && amended(earlier.text, course, discussion)
  if (revised) return { text: revised, anchor, support: [earlier.anchor] }

  const opener = (motion.replaces ?? motion).statements[0] ?? anchor
  const [previous] = discussion.before(opener, 1)
  if (
    previous?.move === 'ask' &&
    previous.asks &&
    discussion.subjectOf(course).size <= SHORT_ANSWER
  ) {
    return {
      text: `${quoteOf(previous, discussion)} ${sentence(course)}`,
      anchor,
      support: [previous],
    }
  }
  const needsContext =
    pointsBack(course, discussion) || (lacksSubject(course, discussion) && anchor.subject.size < 2)
  const context = needsContext ? contextOf(opener, discussion) : undefined
  if (!context) return { text: sentence(course), anchor, support: [] }
  return { text: sentence(withContext(course, context, discussion)), anchor, support: [context] }
}
