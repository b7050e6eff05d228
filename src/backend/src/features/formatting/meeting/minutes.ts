import type { Assignment, MeetingBody, MeetingList } from '@hearleaf/contracts'
import { type Sentence, sourcesOf, type Transcript } from '../transcript'
import type { Discussion } from './discussion'
import { dueDateOf } from './due-date'
import type { Findings } from './items/findings'
import { type Item, turnsOf } from './items/item'
import { withContext } from './lines/context'
import type { Turn } from './moves/turn'

export const idOf = ({ list, anchor }: Item): string => `${list}-${anchor.id}`

export const sentencesOf = (item: Item): Sentence[] => [
  ...new Set(turnsOf(item).map((turn) => turn.sentence)),
]

/** A deadline that opened its sentence loses that capital, unless it is a day's or a month's own. */
function deadlineOf({ due, text, values }: Turn): string | undefined {
  const hasSentenceCapital = due && text.startsWith(due) && !values.some(({ start }) => start === 0)
  return hasSentenceCapital ? due.charAt(0).toLowerCase() + due.slice(1) : due
}

export function listsOf(
  { sure, doubtful }: Findings,
  transcript: Transcript,
  discussion: Discussion
): Pick<MeetingBody, MeetingList | 'suggestions'> {
  function assignmentOf({ owner, dueIn }: Item): Assignment {
    const due = dueIn && deadlineOf(dueIn)
    const dueDate = due && dueDateOf(due, dueIn.sentence.startMs, transcript, discussion.deadlines)
    return { ...(owner && { owner }), ...(due && { due }), ...(dueDate && { dueDate }) }
  }
  const baseOf = (item: Item) => ({
    id: idOf(item),
    sources: sourcesOf(sentencesOf(item)),
    ...assignmentOf(item),
  })
  const lineOf = (item: Item) => ({ ...baseOf(item), text: withContext(item, discussion) })
  const inList = (list: MeetingList): Item[] => sure.filter((item) => item.list === list)

  return {
    decisions: inList('decisions').map(lineOf),
    actions: inList('actions').map((item) => ({
      ...baseOf(item),
      task: withContext(item, discussion),
    })),
    followUps: inList('followUps').map(lineOf),
    suggestions: doubtful.map((item) => ({ ...lineOf(item), list: item.list })),
  }
}
