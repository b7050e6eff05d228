import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { isOutright, type Motion } from '../items/motion'
import { changesBetween } from '../values'
import { chanceOf, type Turn } from '../moves/turn'
import { contextOf } from './context'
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
  const namesAnything = (part: string): boolean =>
    discussion.nounsIn(part).length + discussion.valuesIn(part).length > 0
  const onlyDrops = (part: string): boolean =>
    dropped.some((form) => form.test(part) && !namesAnything(part.replace(form, '')))
  const rest = text
    .split(', ')
    .filter((part) => !onlyDrops(part))
    .join(', ')
    .replace(inPlaceOf, '')
  return namesAnything(rest) ||
    discussion.cues.plan.test(rest) ||
    discussion.subjectOf(rest).size === 1
    ? rest
    : text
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
  const endsInCourse =
    discussion.lexicon.isNegated(course) || (!framed && endings.slice(1).some(opensCourse))
  return endsInCourse ? course : withoutAside(course, discussion)
}

/** "We ship Monday" and "make it Wednesday" give "We ship Wednesday". */
function amended(earlier: string, course: string, discussion: Discussion): string | undefined {
  const later = course.split(', ').find((part) => discussion.cues.instead.test(part)) ?? course
  const [change, ...others] = changesBetween(
    discussion.valuesIn(earlier),
    discussion.valuesIn(later)
  )
  if (!change || others.length > 0 || discussion.lexicon.isNegated(later)) return
  const known = discussion.subjectOf(earlier)
  const saysMore = [...discussion.subjectOf(later.replace(change.to.words, ''))].some(
    (stem) => !known.has(stem)
  )
  if (saysMore) return
  const revised =
    earlier.slice(0, change.from.start) + change.to.words + earlier.slice(change.from.end)
  return capitalise(revised, discussion.lexicon.lang)
}

/** The last word on a motion, unless a fuller statement says the same. */
function bestStatement(motion: Motion, discussion: Discussion): Turn | undefined {
  const last = motion.statements.findLast(({ subject }) => subject.size > 0)
  if (!last) return
  const isAgreed = motion.turns.some(({ move }) => move === 'agree')
  const same = motion.statements.filter(
    ({ core, subject, values }) =>
      changesBetween(values, last.values).length === 0 &&
      (isAgreed || discussion.coverage(last.subject, subject) >= 0.5) &&
      (discussion.lexicon.isNegated(core) || !discussion.lexicon.isNegated(last.core))
  )
  return bestOf(same, (turn) => {
    const course = courseOf(turn, motion, discussion)
    const isNamed = !lacksSubject(course, discussion)
    const isAnnounced = isNamed && (turn.cues.has('settled') || turn.cues.has('plan'))
    return (
      0.6 * Math.min(4, discussion.subjectOf(course).size) +
      2 * Number(isNamed) +
      (isOutright(turn) ? 3.5 : 1) * chanceOf(turn, 'propose') +
      (isAnnounced ? 6 : 4) * chanceOf(turn, 'decide', 'amend')
    )
  })
}

function contextFor(course: string, motion: Motion, discussion: Discussion): Turn | undefined {
  const [opener] = (motion.replaces ?? motion).statements
  if (!opener) return
  const [previous] = discussion.before(opener, 1)
  const { size } = discussion.subjectOf(course)
  const wasAsked = previous?.move === 'ask' && previous.asks && !previous.cues.has('wait')
  if (wasAsked && size <= SHORT_ANSWER) return previous
  const needsContext =
    pointsBack(course, discussion) || (lacksSubject(course, discussion) && size < 2)
  // What came before a decision that named its own subject was another matter.
  const openerNamedIt = motion.replaces && !lacksSubject(opener.core, discussion)
  return needsContext && !openerNamedIt ? contextOf(opener, discussion) : undefined
}

/** `amends` holds the turn of the earlier decision, where the line is made of its words. */
export function decisionLine(
  motion: Motion,
  discussion: Discussion
): (Line & { amends: Turn[] }) | undefined {
  const anchor = bestStatement(motion, discussion)
  if (!anchor) return
  const course = courseOf(anchor, motion, discussion)
  const earlier = motion.replaces && decisionLine(motion.replaces, discussion)
  const revised = earlier && amended(earlier.text, course, discussion)
  if (revised) {
    // A day or a number in the old context may be the one that was given up.
    const context = earlier.context?.values.length === 0 ? earlier.context : undefined
    return { text: revised, anchor, context, amends: [earlier.anchor, ...earlier.amends] }
  }
  const context = contextFor(course, motion, discussion)
  return { text: asSentence(course, false, discussion), anchor, context, amends: [] }
}
