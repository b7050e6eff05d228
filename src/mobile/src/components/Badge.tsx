import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { type Tint, TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { Text } from './Text'

export function Badge({ label, tint = 'accent' }: { label: string; tint?: Tint }): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const { surface, ink } = TINTS[tint]
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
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

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm - 1,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.lg,
    boxShadow: `0 0 0 1px ${colors.page}`,
  },
}))
