import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../../text/ranking'
import type { Discussion } from '../discussion'
import type { Cue } from '../languages/language'
import { chanceOf, type Turn } from '../moves/turn'
import { withoutName } from '../speech/people'
import { contextOf, headingOver } from './context'
import { lacksSubject, type Line, standsAlone, trimmed, withoutAside } from './line'

const WORK_CUES: Cue[] = ['need', 'someone', 'request', 'promise', 'future']

/** A turn without who it is said to and when the work is due. */
function bare({ core, addressed, due, move }: Turn, text = core): string {
  const isVocative = (part: string): boolean => part.replace(/[\s.?!]+$/, '') === addressed?.words
  const parts = text.replace(due ?? '', '').split(', ')
  const rest = parts.filter((part) => !isVocative(part)).join(', ')
  return move === 'request' && !parts.some(isVocative) ? withoutName(rest, addressed) : rest
}

/** The work that a turn names, with the words that led up to it where it needs them. */
function workIn(turn: Turn, discussion: Discussion): string {
  const { core, doer } = turn
  if (doer?.isFramed)
    return withoutAside(trimmed(bare(turn, core.slice(doer.end)), discussion), discussion)

  const text = trimmed(bare(turn), discussion)
  const frame = discussion.phrasing.taskFrame.exec(text)
  if (!frame) return withoutAside(text, discussion)
  const work = trimmed(text.slice(frame.index + frame[0].length), discussion)
  const leadUp = trimmed(text.slice(0, frame.index), discussion)
  if (
    turn.move === 'request' &&
    discussion.subjectOf(work).size === 0 &&
    discussion.nounsIn(leadUp).length > 0
  )
    return leadUp
  const needsLeadUp =
    work && lacksSubject(work, discussion) && discussion.nounsIn(leadUp).length > 0
  return needsLeadUp ? `${work} (${leadUp})` : withoutAside(work, discussion)
}

function contextFor(
  work: string,
  anchor: Turn,
  first: Turn,
  discussion: Discussion
): Turn | undefined {
  if (work.endsWith(')')) return
  const subject = discussion.subjectOf(work)
  if (lacksSubject(work, discussion)) {
    if (first !== anchor && first.move === 'commit' && !lacksSubject(first.core, discussion))
      return first
    const context = contextOf(anchor, work, discussion) ?? contextOf(first, work, discussion)
    // A decision closes its matter, so a task that says much for itself is likely about another.
    return context?.move === 'decide' && subject.size >= 3 ? undefined : context
  }
  const heading = headingOver(first, discussion)
  const addsSubject = heading && discussion.overlap(subject, heading.subject) === 0
  const [noun, another] = discussion.nounsIn(work)
  const isUnexplained = noun && !another && discussion.usesOf(noun) === 1
  return addsSubject && isUnexplained ? heading : undefined
}

export function taskLine(turns: readonly Turn[], discussion: Discussion): Line | undefined {
  const naming = turns.filter(({ move }) => ['need', 'request', 'commit', 'accept'].includes(move))
  const anchor = bestOf(naming, (turn) => {
    const work = workIn(turn, discussion).replace(turn.doer?.words ?? '', '')
    const fullness =
      Math.min(2, discussion.subjectOf(work).size) + 2 * Number(standsAlone(work, discussion))
    const onlyDescribes =
      !WORK_CUES.some((cue) => turn.cues.has(cue)) && chanceOf(turn, 'request', 'commit') < 0.6
    if (onlyDescribes) return 1.5
    const isFramed = discussion.phrasing.taskFrame.test(turn.core)
    return (
      fullness +
      (isFramed ? 1 + 2 * Math.min(1, discussion.subjectOf(work).size) : 0) +
      3 * chanceOf(turn, 'request', 'commit') +
      2.5 * chanceOf(turn, 'need')
    )
  })
  if (!anchor) return
  const work = workIn(anchor, discussion)
  const context = contextFor(work, anchor, naming[0] ?? anchor, discussion)
  const isRefusal =
    anchor.move === 'commit' && discussion.lexicon.isNegated(work.split(' ', 1).join())
  if (!work || isRefusal || (!context && discussion.subjectOf(work).size === 0)) return
  return { text: capitalise(work, discussion.lexicon.lang), anchor, context }
}
