import type { Lang } from '@hearleaf/contracts'
import type { Check, Wording } from './wording'

type Names = (lang: Lang) => string[]

const weekdays: Names = (lang) => {
  const { format } = new Intl.DateTimeFormat(lang, { weekday: 'long' })
  return Array.from({ length: 7 }, (_, day) => format(new Date(2024, 0, day + 1)))
}

const months: Names = (lang) => {
  const { format } = new Intl.DateTimeFormat(lang, { month: 'long' })
  return Array.from({ length: 12 }, (_, month) => format(new Date(2024, month)))
}

const shortMonths: Names = (lang) => months(lang).map((month) => month.slice(0, 3))

const nearDays: Names = (lang) => {
  const relative = new Intl.RelativeTimeFormat(lang, { numeric: 'auto' })
  return [-1, 0, 1].map((days) => relative.format(days, 'day'))
}

const fold = (text: string): string => text.toLowerCase().replaceAll('’', "'")

const mentions = (names: Names, { text, lexicon }: Wording): boolean[] =>
  names(lexicon.lang).map((name) => fold(text).includes(fold(name)))

export const keepsWeekdays: Check = (original, translation) => {
  const written = mentions(weekdays, translation)
  return mentions(weekdays, original).every((isSaid, day) => !isSaid || written[day])
}

/** "Mañana" and "Morgen" are also the morning, so only one day in the place of another counts. */
export const swapsNoDay: Check = (original, translation) => {
  const said = mentions(nearDays, original)
  const written = mentions(nearDays, translation)
  if (!said.includes(true) || !written.includes(true)) return true
  return said.some((isSaid, day) => isSaid && written[day])
}

/** The models turn "Monday at 9" into "lundi 9 septembre". */
export const addsNoMonth: Check = (original, { text, lexicon }) => {
  if (/\d[./-]\d/.test(original.text)) return true
  const said = mentions(shortMonths, original)
  return months(lexicon.lang).every(
    (name, month) =>
      said[month] || !new RegExp(`\\d\\S{0,2} (de |of )?${name}\\b|${name} \\d`).test(text)
  )
}
