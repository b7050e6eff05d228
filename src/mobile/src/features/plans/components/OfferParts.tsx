import type { Allowance, Plan } from '@hearleaf/contracts'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { Button, type ButtonProps } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { usePlanWords } from '../hooks/usePlanWords'

export type OfferAction = Pick<ButtonProps, 'busy' | 'disabled' | 'onPress'>

type Sale = { price: string; action: OfferAction }
type PlanProps = Sale & { plan: Plan; isCurrent: boolean }
type PackProps = Sale & { allowance: Allowance; needsPlan: boolean }

export function PlanOffer({ plan, price, isCurrent, action }: PlanProps): ReactNode {
  const { t } = useTranslation()
  const name = t(`plans.names.${plan}`)
  const benefits = usePlanWords().benefits(plan)
  return (
    <Card>
      <Stack>
        <Inline wrap justify="space-between">
          <Inline wrap>
            <Text variant="heading">{name}</Text>
            {isCurrent && <Badge label={t('plans.yours')} />}
          </Inline>
          <Text weight="medium">{t('plans.perMonth', { price })}</Text>
        </Inline>
        <Stack gap="xs">
          {benefits.map((benefit) => (
            <Inline key={benefit}>
              <Icon icon={Check} size={16} tone="accent" />
              <Text variant="caption">{benefit}</Text>
            </Inline>
          ))}
        </Stack>
        {!isCurrent && <Button label={t('plans.choose', { plan: name })} {...action} />}
      </Stack>
    </Card>
  )
}

export function PackOffer({ allowance, price, needsPlan, action }: PackProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const amount = usePlanWords().pack(allowance)
  return (
    <Inline wrap style={styles.pack}>
      <Stack gap="none" style={styles.amount}>
        <Text>{amount}</Text>
        {needsPlan && (
          <Text variant="caption" tone="muted">
            {t('plans.subscribersOnly')}
          </Text>
        )}
      </Stack>
      <Button
        kind="soft"
        label={price}
        aria-label={t('plans.buy', { amount, price })}
        {...action}
      />
    </Inline>
  )
}

const useStyles = makeStyles(({ colors, scale }) => ({
  pack: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * scale },
}))
