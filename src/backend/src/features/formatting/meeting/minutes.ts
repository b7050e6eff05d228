import type { Assignment, MeetingBody, MeetingList } from '@hearleaf/contracts'
import { type Sentence, sourcesOf, type Transcript } from '../transcript'
import type { Discussion } from './discussion'
import { dueDateOf } from './due-date'
import { findActions } from './items/actions'
import { findDecisions } from './items/decisions'
import { findFollowUps } from './items/follow-ups'
import type { Item } from './items/item'
import { withoutRepeats } from './items/repeats'
import type { Deadlines } from './languages/language'

export type Findings = { sure: Item[]; doubtful: Item[] }

/** The least confidence for a list, and for "Also heard". */
const LEAST = { sure: 0.5, doubtful: 0.2 }

export function findItems(discussion: Discussion): Findings {
  const found = [findDecisions, findActions, findFollowUps].flatMap((find) => find(discussion))
  const items = withoutRepeats(found, discussion)
  const isSure = ({ confidence, anchor, support }: Item): boolean =>
    confidence >= LEAST.sure || [anchor, ...support].some((turn) => turn.marked)
  return {
    sure: items.filter(isSure),
    doubtful: items.filter((item) => !isSure(item) && item.confidence >= LEAST.doubtful),
  }
}

export const idOf = ({ list, anchor }: Item): string => `${list}-${anchor.id}`

export const sentencesOf = ({ anchor, support }: Item): Sentence[] => [
  ...new Set([anchor, ...support].map((turn) => turn.sentence)),
]

export function listsOf(
  { sure, doubtful }: Findings,
  transcript: Transcript,
  deadlines: Deadlines
): Pick<MeetingBody, MeetingList | 'suggestions'> {
  function assignmentOf({ owner, dueIn }: Item): Assignment {
    const due = dueIn?.due
    const dueDate = due && dueDateOf(due, dueIn.sentence.startMs, transcript, deadlines)
    return { ...(owner && { owner }), ...(due && { due }), ...(dueDate && { dueDate }) }
  }
  const baseOf = (item: Item) => ({
    id: idOf(item),
    sources: sourcesOf(sentencesOf(item)),
    ...assignmentOf(item),
  })
  const lineOf = (item: Item) => ({ ...baseOf(item), text: item.text })
  const inList = (list: MeetingList): Item[] => sure.filter((item) => item.list === list)

  return {
    decisions: inList('decisions').map(lineOf),
    actions: inList('actions').map((item) => ({ ...baseOf(item), task: item.text })),
    followUps: inList('followUps').map(lineOf),
    suggestions: doubtful.map((item) => ({ ...lineOf(item), list: item.list })),
  }
}
