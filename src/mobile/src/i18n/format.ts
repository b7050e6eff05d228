import { directionOf, type Lang, matchLanguage } from '@hearleaf/contracts'
import type { TFunction } from 'i18next'

type Moment = Date | string | number

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/

export type Format = {
  number(value: number): string
  percent(fraction: number): string
  /** "3 Jan", with the year where it is not this one. */
  date(moment: Moment): string
  /** "3 January 2027", for text that is read on another day. */
  fullDate(moment: Moment): string
  month(moment: Moment): string
  weekdayLetter(moment: Moment): string
  /** "Fri 8 Jan", for a date without a time, given as YYYY-MM-DD. */
  calendarDay(isoDate: string): string
  /** "Today", "Yesterday" or the date. */
  day(moment: Moment): string
  time(moment: Moment): string
  dayAndTime(moment: Moment): string
  /** "42 s", "48 min" or "1 h 24 min". */
  duration(ms: number): string
  /** Facts on one line: "48 min · Today". Empty ones are left out. */
  facts(...facts: (string | false | null | undefined)[]): string
}

/** The device's own tag for the language, so that its region decides the order of dates. */
export const localeFor = (lang: Lang, deviceTags: string[]): string =>
  deviceTags.find((tag) => matchLanguage(tag) === lang) ?? lang

export function createFormat(locale: string, t: TFunction, now: () => Date): Format {
  const numbers = new Intl.NumberFormat(locale)
  const percents = new Intl.NumberFormat(locale, { style: 'percent' })
  const dayAndMonth = { day: 'numeric', month: 'short' } as const
  const dates = new Intl.DateTimeFormat(locale, dayAndMonth)
  const datesWithYear = new Intl.DateTimeFormat(locale, { ...dayAndMonth, year: 'numeric' })
  const weekdays = new Intl.DateTimeFormat(locale, {
    ...dayAndMonth,
    weekday: 'short',
    timeZone: 'UTC',
  })
  const times = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' })

  /** Without a mark, a name of the other direction would pull the number after it to its side. */
  function keptApart(fact: string): string {
    if (directionOf(matchLanguage(locale)!) === 'rtl') return `${fact}\u200F`
    return RIGHT_TO_LEFT_LETTER.test(fact) ? `${fact}\u200E` : fact
  }

  function isDaysAgo(moment: Moment, days: number): boolean {
    const day = now()
    day.setDate(day.getDate() - days)
    return day.toDateString() === new Date(moment).toDateString()
  }

  const dateAs = (options: Intl.DateTimeFormatOptions) => (moment: Moment) =>
    new Date(moment).toLocaleDateString(locale, options)

  const format: Format = {
    number: (value) => numbers.format(value),
    percent: (fraction) => percents.format(fraction),
    date(moment) {
      const date = new Date(moment)
      return (date.getFullYear() === now().getFullYear() ? dates : datesWithYear).format(date)
    },
    fullDate: dateAs({ day: 'numeric', month: 'long', year: 'numeric' }),
    month: dateAs({ month: 'long', year: 'numeric' }),
    weekdayLetter: dateAs({ weekday: 'narrow' }),
    calendarDay: (isoDate) => weekdays.format(new Date(isoDate)),
    day(moment) {
      if (isDaysAgo(moment, 0)) return t('common.today')
      return isDaysAgo(moment, 1) ? t('common.yesterday') : format.date(moment)
    },
    time: (moment) => times.format(new Date(moment)),
    dayAndTime: (moment) =>
      t('common.dayAndTime', { day: format.day(moment), time: format.time(moment) }),
    duration(ms) {
      const seconds = Math.round(ms / 1000)
      if (seconds < 60) return t('common.duration.seconds', { seconds })
      const allMinutes = Math.round(seconds / 60)
      const hours = Math.floor(allMinutes / 60)
      const minutes = allMinutes % 60
      if (hours === 0) return t('common.duration.minutes', { minutes })
      if (minutes === 0) return t('common.duration.hours', { hours })
      return t('common.duration.hoursAndMinutes', { hours, minutes })
    },
    facts: (...facts) => facts.flatMap((fact) => (fact ? [keptApart(fact)] : [])).join(' · '),
  }
  return format
}
