import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/theme/theme'
import { LEVELS_SHOWN } from '../store/recording'

const HEIGHT = 32
const BAR = 3
const QUIETEST_DECIBELS = -50

function heightOf(decibels = QUIETEST_DECIBELS): number {
  const loudness = 1 - Math.min(decibels, 0) / QUIETEST_DECIBELS
  return Math.max(BAR, loudness * HEIGHT)
}

type Props = { levels: readonly number[]; isLive: boolean }

/** The last few seconds of sound. */
export function LevelMeter({ levels, isLive }: Props): ReactNode {
  const { colors } = useTheme()
  const backgroundColor = isLive ? colors.danger : colors.border
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: LEVELS_SHOWN }, (_, bar) => {
        const height = isLive ? heightOf(levels.at(bar - LEVELS_SHOWN)) : BAR
        return <View key={bar} style={[styles.bar, { height, backgroundColor }]} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: BAR, height: HEIGHT },
  bar: { width: BAR, borderRadius: BAR },
})
