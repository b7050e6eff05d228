import { type Assignment, MEETING_LISTS, type MeetingBody } from '@hearleaf/contracts'
import type { Outline, OutlineLine } from '@/features/documents/utils/outline'
import { summarySection } from '@/features/documents/utils/plain-outlines'
import type { Wording } from '@/features/reading/utils/passage'
import type { Format } from '@/i18n/format'

/** The deadline as it was spoken, and its calendar day. Empty where there is neither. */
export const deadlineOf = ({ due, dueDate }: Assignment, format: Format): string =>
  format.facts(due, dueDate && format.calendarDay(dueDate))

export function minutesOutline(body: MeetingBody, wording: Wording): Outline {
  const { t, format } = wording

  const actions = body.actions.map((action): OutlineLine => {
    const assignment = format.facts(action.owner, deadlineOf(action, format))
    const text = assignment ? t('meeting.assigned', { task: action.task, assignment }) : action.task
    return { ...action, text, words: action.task }
  })
  const suggestions = MEETING_LISTS.flatMap((list) =>
    body.suggestions
      .filter((line) => line.list === list)
      .map((line) => ({ ...line, group: t(`meeting.${list}.possible`) }))
  )
  const wordsFor = (list: (typeof MEETING_LISTS)[number]) => ({
    list,
    heading: t(`meeting.${list}.heading`),
    whenEmpty: t(`meeting.${list}.none`),
  })

  return {
    sections: [
      summarySection(body.summary, wording),
      { ...wordsFor('decisions'), look: 'decision', lines: body.decisions },
      { ...wordsFor('actions'), look: 'action', lines: actions },
      { ...wordsFor('followUps'), look: 'followUp', lines: body.followUps, closing: 'copyMinutes' },
      {
        list: 'suggestions',
        look: 'suggestion',
        heading: t('documents.alsoHeard.heading'),
        lines: suggestions,
        isAside: true,
      },
    ],
  }
}
