import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS } from '@/theme/metrics'
import type { Tone } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'

type Props = {
  /** How much of the bar is filled, from 0 to 1. */
  fraction: number
  tone?: Tone
  /** Leave it out where the text beside the bar says the same. */
  label?: string
}

/** Shows what is left of an allowance, or how far some work has got. */
export function UsageBar({ fraction, tone = 'accent', label }: Props): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const percent = 100 * Math.min(1, Math.max(0, fraction || 0))
  return (
    <View
      role="progressbar"
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: RADIUS.pill },
}))
