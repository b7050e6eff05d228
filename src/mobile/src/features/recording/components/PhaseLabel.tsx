import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { RADIUS, SPACE } from '@/theme/metrics'
import { type Tint, TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import type { Phase } from '../store/recording'

export const tintOfPhase = (phase: Phase): Tint => (phase === 'recording' ? 'danger' : 'waiting')

export function PhaseLabel({ phase, text }: { phase: Phase; text: string }): ReactNode {
  const { colors } = useTheme()
  const { ink } = TINTS[tintOfPhase(phase)]
  return (
    <Inline style={styles.label}>
      <View style={[styles.dot, { backgroundColor: colors[ink] }]} />
      <Text variant="caption" weight="bold" tone={ink}>
        {text}
      </Text>
    </Inline>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, gap: 6 },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
})
