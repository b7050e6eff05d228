import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/overlays/useToast'
import { useServices } from '@/services/context'
import { useEntitlement } from '../api/entitlement'

/** The way to the store's own page, where this phone's store bills the plan. */
export function useManageSubscription(): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation()
  const { billing } = useServices()
  const toast = useToast()
  const { plan = 'free', subscription } = useEntitlement() ?? {}
  if (plan === 'free' || subscription?.store !== billing.store) return undefined
  return {
    label: t('plans.manage'),
    onPress: () => billing.openSubscription(`plan.${plan}`).catch(toast.error),
  }
}
