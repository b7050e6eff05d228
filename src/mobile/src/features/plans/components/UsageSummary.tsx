import { LOW_LISTEN_MINUTES } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Trans, useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Span, Text } from '@/components/Text'
import { UsageBar } from '@/components/UsageBar'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { useEntitlement } from '../api/entitlement'
import { type Usage, usageOf } from '../utils/allowances'

const SHOWN = ['listenMinutes', 'translations'] as const
const LOW = { listenMinutes: LOW_LISTEN_MINUTES, translations: 5 }

/** The minutes and translations that are left. It leads to Plans. */
export function UsageSummary(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const entitlement = useEntitlement()
  return (
    <Card
      accessibilityHint={t('plans.summary.hint')}
      onPress={() => navigation.navigate('Plans')}
      style={styles.card}
    >
      <View style={styles.meters}>
        {entitlement ? (
          SHOWN.map((allowance) => (
            <Meter key={allowance} allowance={allowance} {...usageOf(entitlement, allowance)} />
          ))
        ) : (
          <Text variant="caption" tone="muted">
            {t('plans.summary.unknown')}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={20} tone="muted" directional />
    </Card>
  )
}

function Meter({ allowance, left, total }: Usage & { allowance: keyof typeof LOW }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const isLow = left <= LOW[allowance]
  return (
    <View style={styles.meter}>
      <Text variant="caption" tone="muted">
        <Trans
          t={t}
          i18nKey={`plans.summary.${allowance}`}
          count={left}
          components={{ b: <Span weight="bold" tone={isLow ? 'waiting' : 'strong'} /> }}
        />
      </Text>
      <UsageBar fraction={left / total} tone={isLow ? 'waiting' : 'accent'} />
    </View>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 54 },
  meters: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    rowGap: SPACE.sm,
  },
  meter: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120 * scale,
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
}))
