import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import { standingOf } from '../items/assent'
import { isOutright, type Motion } from '../items/motion'
import { changesBetween } from '../speech/values'
import { chanceOf, type Turn } from '../moves/turn'
import { contextOf, headingOver } from './context'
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
const QUESTION_REACH = 5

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
  const head = withoutAside(course, discussion)
  const losesNewValue =
    replaces && discussion.valuesIn(head).length < discussion.valuesIn(course).length
  return endsInCourse || losesNewValue ? course : head
}

/** "We ship Monday" and "make it Wednesday" give "We ship Wednesday". */
function amended(earlier: string, course: string, discussion: Discussion): string | undefined {
  const parts = course.split(', ').filter((part) => discussion.valuesIn(part).length > 0)
  const later = parts.find((part) => discussion.cues.instead.test(part)) ?? parts.join(', ')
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
  const { from, to } = change
  const words = to.kind === 'number' ? to.words.toLowerCase() : to.words
  const revised = earlier.slice(0, from.start) + words + earlier.slice(from.end)
  return capitalise(revised, discussion.lexicon.lang)
}

/** The fullest of the statements that were adopted, unless the last word changed it. */
function bestStatement(motion: Motion, discussion: Discussion): Turn | undefined {
  // "Friday or Saturday?" says less than whatever answered it.
  const isAnswered = (turn: Turn): boolean =>
    turn.asks &&
    !turn.cues.has('suggest') &&
    turn !== motion.statements.findLast(({ subject }) => subject.size > 0)
  const naming = motion.statements.filter((turn) => turn.subject.size > 0 && !isAnswered(turn))
  const standing = (turn: Turn): number => standingOf(turn, motion, discussion)
  const adopted = naming.filter((turn) => standing(turn) > 0.6 * Math.max(...naming.map(standing)))
  const last = adopted.at(-1) ?? naming[0]
  const isNegated = ({ core }: Turn): boolean => discussion.lexicon.isNegated(core)
  const saysSame = (turn: Turn): boolean =>
    last !== undefined &&
    changesBetween(turn.values, last.values).length === 0 &&
    (isNegated(turn) || !isNegated(last)) &&
    (turn.cues.has('keep') || !last.cues.has('keep'))

  function worthOf(turn: Turn): number {
    const course = courseOf(turn, motion, discussion)
    const isNamed = !lacksSubject(course, discussion)
    const isAnnounced = isNamed && (turn.cues.has('settled') || turn.cues.has('plan'))
    return (
      0.6 * Math.min(4, discussion.subjectOf(course).size) +
      2 * Number(isNamed) +
      (isOutright(turn) ? 3.5 : 1) * chanceOf(turn, 'propose') +
      (isAnnounced ? 5 : 4) * chanceOf(turn, 'decide', 'amend')
    )
  }
  return bestOf(adopted.filter(saysSame), worthOf) ?? last
}

/** The question that a short answer settles: the one just before it, or one that offered it. */
function questionFor(course: string, opener: Turn, discussion: Discussion): Turn | undefined {
  const answer = discussion.subjectOf(course)
  const isSettled = (turn: Turn, place: number): boolean =>
    turn.asks &&
    !turn.cues.has('wait') &&
    turn.subject.size > 0 &&
    (place === 0 || !course.includes(' ')
      ? turn.move === 'ask'
      : discussion.coverage(answer, turn.subject) > 0.9)
  return discussion.before(opener, QUESTION_REACH).find(isSettled)
}

function contextFor(course: string, motion: Motion, discussion: Discussion): Turn | undefined {
  const [opener] = (motion.replaces ?? motion).statements
  if (!opener) return
  const subject = discussion.subjectOf(course)
  const isVague =
    pointsBack(course, discussion) || (lacksSubject(course, discussion) && subject.size < 2)
  if (!isVague && subject.size > SHORT_ANSWER) return

  const heading = headingOver(opener, discussion)
  if (heading && discussion.overlap(subject, heading.subject) === 0) return heading
  const question = questionFor(course, opener, discussion)
  // What came before a decision that named its own subject was another matter.
  const openerNamedIt = motion.replaces && !lacksSubject(opener.core, discussion)
  const isLostAmendment = opener.move === 'amend' && !pointsBack(course, discussion)
  if (question || !isVague || openerNamedIt || isLostAmendment) return question
  const context = contextOf(opener, course, discussion)
  // Another decision, quoted here, would be minuted twice, or after it was taken back.
  return context?.move === 'decide' ? undefined : context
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
  const revised =
    earlier && amended(earlier.text, withoutDropped(anchor.core, discussion), discussion)
  if (revised) {
    // A day or a number in the old context may be the one that was given up.
    const context = earlier.context?.values.length === 0 ? earlier.context : undefined
    return { text: revised, anchor, context, amends: [earlier.anchor, ...earlier.amends] }
  }
  const context = contextFor(course, motion, discussion)
  const isStillQuestion = anchor.asks && discussion.cues.question.exec(course)?.index === 0
  return { text: asSentence(course, isStillQuestion, discussion), anchor, context, amends: [] }
}
