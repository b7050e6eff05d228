import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE } from '@/theme/metrics'
import { type Tint, TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { Text } from './Text'

export function Badge({ label, tint = 'accent' }: { label: string; tint?: Tint }): ReactNode {
  const { colors } = useTheme()
  const { surface, ink } = TINTS[tint]
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface], borderColor: colors.edge }]}>
      <Text variant="small" tone={ink}>
        {label}
      </Text>
    </View>
  )
}

/** Marks a feature that the current plan lacks, before it is tapped. */
export function PlanBadge(): ReactNode {
  const { t } = useTranslation()
  return <Badge label={t('common.planBadge')} />
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm - 1,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
})
