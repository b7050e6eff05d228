import { ALLOWANCES, type Entitlement } from '@hearleaf/contracts'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { UsageBar } from '@/components/UsageBar'
import { useManageSubscription } from '../hooks/useManageSubscription'
import { usePlanWords } from '../hooks/usePlanWords'
import { type Usage, usageOf } from '../utils/allowances'

export function CurrentPlan({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation()
  const words = usePlanWords()
  const manage = useManageSubscription()
  const isOverdue = entitlement.subscription?.renewal === 'overdue'
  return (
    <Card>
      <Stack>
        <Stack gap="none">
          <Text variant="title">{words.title(entitlement.plan)}</Text>
          <Text variant="caption" tone={isOverdue ? 'waiting' : 'muted'}>
            {words.renewal(entitlement)}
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
  const words = usePlanWords()
  const isIncluded = total > 0
  return (
    <Stack gap="xs" accessible>
      <Inline wrap justify="space-between">
        <Text variant="caption" weight="medium">
          {name}
        </Text>
        <Text variant="caption" tone={isIncluded && left === 0 ? 'waiting' : 'muted'}>
          {words.left({ left, total })}
        </Text>
      </Inline>
      {isIncluded && <UsageBar fraction={left / total} />}
    </Stack>
  )
}
