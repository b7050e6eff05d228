import { endOfMonth, formatISO, isSameDay, parseISO } from 'date-fns'
import type { Transcript } from '../transcript'
import type { Deadlines } from './languages/language'

/** Noon, on this machine's clock, of the day that it was for the speakers. */
function dayOfSpeech(instant: number, timeZone: string): Date {
  return parseISO(`${new Date(instant).toLocaleDateString('sv', { timeZone })}T12:00`)
}

function dayMeant(due: string, today: Date, deadlines: Deadlines): Date | undefined {
  if (deadlines.sameDay.test(due)) return today
  if (deadlines.monthEnd.test(due)) return endOfMonth(today)
  if (deadlines.vague.test(due)) return
  const readings = deadlines.calendar.parse(due, today, { forwardDate: true })
  const day = readings
    .find(({ start }) => start.isCertain('day') || start.isCertain('weekday'))
    ?.date()
  // "By Friday", said on a Friday, may be today or in a week.
  return day && !isSameDay(day, today) ? day : undefined
}

/** The calendar day of a deadline that was spoken `atMs` into the recording, where that is settled. */
export function dueDateOf(
  due: string,
  atMs: number,
  { recordedAt, timeZone }: Transcript,
  deadlines: Deadlines
): string | undefined {
  if (!timeZone) return
  const day = dayMeant(due, dayOfSpeech(recordedAt.getTime() + atMs, timeZone), deadlines)
  return day && formatISO(day, { representation: 'date' })
}
