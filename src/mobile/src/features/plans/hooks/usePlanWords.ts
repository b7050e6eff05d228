import {
  type Allowance,
  ALLOWANCES,
  type Entitlement,
  PACK_SIZES,
  type Plan,
  PLANS,
} from '@hearleaf/contracts'
import { useTranslation } from 'react-i18next'
import { useCapabilities } from '@/features/languages/api/capabilities'
import { useFormat } from '@/i18n/useFormat'
import type { Usage } from '../utils/allowances'

type PlanWords = {
  title(plan: Plan): string
  renewal(entitlement: Entitlement): string
  left(usage: Usage): string
  benefits(plan: Plan): string[]
  pack(allowance: Allowance): string
}

/** What the Plans screen says, whether it is shown or read aloud. */
export function usePlanWords(): PlanWords {
  const { t } = useTranslation()
  const format = useFormat()
  const hasMyVoiceEngine = Boolean(useCapabilities()?.voices.myvoice.length)
  const amount = (allowance: Allowance, count: number): string =>
    t(`plans.amounts.${allowance}`, { count })

  return {
    title: (plan) => t('plans.current', { plan: t(`plans.names.${plan}`) }),
    renewal({ plan, periodEnd, subscription }) {
      const renewal = subscription?.renewal ?? (plan === 'free' ? 'resets' : 'ends')
      return t(`plans.renewal.${renewal}`, { date: format.fullDate(periodEnd) })
    },
    left: ({ left, total }) =>
      total > 0 ? t('plans.left', { left, total }) : t('plans.notIncluded'),
    benefits(plan) {
      const { monthly, hostsRooms, myVoice } = PLANS[plan]
      const benefits = ALLOWANCES.map((allowance) => amount(allowance, monthly[allowance]))
      if (hostsRooms) benefits.push(t('plans.hostsRooms'))
      if (myVoice && hasMyVoiceEngine) benefits.push(t('plans.myVoice'))
      return benefits
    },
    pack: (allowance) => amount(allowance, PACK_SIZES[allowance]),
  }
}
