import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { formatISO } from 'date-fns/formatISO'
import { isSameMonth } from 'date-fns/isSameMonth'
import { isToday } from 'date-fns/isToday'
import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfMonth } from 'date-fns/startOfMonth'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '@/i18n/useFormat'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, TARGET } from '@/theme/metrics'
import { IconButton } from './IconButton'
import { Inline } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]
/** Always six, so that the arrows stay under the finger from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5]

/** Days are given as YYYY-MM-DD. */
type Props = { value: string | undefined; onChoose(day: string): void }

export function Calendar({ value, onChoose }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const [month, setMonth] = useState(() => startOfMonth(value ? parseISO(value) : new Date()))
  const dateAt = (week: number, weekday: number): Date =>
    addDays(startOfISOWeek(month), 7 * week + weekday)

  function drawDay(date: Date): ReactNode {
    const day = formatISO(date, { representation: 'date' })
    if (!isSameMonth(date, month)) return <View key={day} style={styles.day} />
    const isChosen = day === value
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isChosen}
        aria-label={format.calendarDay(day)}
        onPress={() => onChoose(day)}
        style={[styles.day, isToday(date) && styles.today, isChosen && styles.chosen]}
      >
        <Text
          centered
          tone={isChosen ? 'inverse' : 'strong'}
          weight={isChosen ? 'bold' : 'regular'}
        >
          {format.number(date.getDate())}
        </Text>
      </Touchable>
    )
  }

  return (
    <View>
      <Inline justify="space-between">
        <IconButton
          directional
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text weight="bold" aria-live="polite" centered>
          {format.month(month)}
        </Text>
        <IconButton
          directional
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Inline>
      <Inline aria-hidden gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="small" tone="muted" centered style={styles.weekday}>
            {format.weekdayLetter(dateAt(0, weekday))}
          </Text>
        ))}
      </Inline>
      <View role="radiogroup" aria-label={format.month(month)}>
        {WEEKS.map((week) => (
          <Inline key={week} gap="none">
            {WEEKDAYS.map((weekday) => drawDay(dateAt(week, weekday)))}
          </Inline>
        ))}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  weekday: { flex: 1, paddingVertical: 4 },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  today: { borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
}))
