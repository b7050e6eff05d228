import { ALLOWANCES, type Entitlement } from '@hearleaf/contracts'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { UsageBar } from '@/components/UsageBar'
import { useFormat } from '@/i18n/useFormat'
import { useManageSubscription } from '../hooks/useManageSubscription'
import { type Usage, usageOf } from '../utils/allowances'

export function CurrentPlan({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const manage = useManageSubscription()
  const { plan, periodEnd, subscription } = entitlement
  const renewal = subscription?.renewal ?? (plan === 'free' ? 'resets' : 'ends')
  return (
    <Card>
      <Stack>
        <Stack gap="none">
          <Text variant="title">{t('plans.current', { plan: t(`plans.names.${plan}`) })}</Text>
          <Text variant="caption" tone={renewal === 'overdue' ? 'waiting' : 'muted'}>
            {t(`plans.renewal.${renewal}`, { date: format.fullDate(periodEnd) })}
          </Text>
        </Stack>
        {ALLOWANCES.map((allowance) => (
          <Meter
            key={allowance}
            name={t(`plans.allowances.${allowance}`)}
            {...usageOf(entitlement, allowance)}
          />
        ))}
        {manage && <Button kind="outlined" icon={ExternalLink} {...manage} />}
      </Stack>
    </Card>
  )
}

function Meter({ name, left, total }: Usage & { name: string }): ReactNode {
  const { t } = useTranslation()
  const isIncluded = total > 0
  return (
    <Stack gap="xs" accessible>
      <Inline wrap justify="space-between">
        <Text variant="caption" weight="medium">
          {name}
        </Text>
        <Text variant="caption" tone={isIncluded && left === 0 ? 'waiting' : 'muted'}>
          {isIncluded ? t('plans.left', { left, total }) : t('plans.notIncluded')}
        </Text>
      </Inline>
      {isIncluded && <UsageBar fraction={left / total} />}
    </Stack>
  )
}
