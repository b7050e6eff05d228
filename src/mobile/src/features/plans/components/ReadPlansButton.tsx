import { ALLOWANCES, type Entitlement, PRODUCTS } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import type { Offer } from '@/services/billing'
import { useOffers } from '../api/offers'
import { usePlanWords } from '../hooks/usePlanWords'
import { usageOf } from '../utils/allowances'

export function ReadPlansButton({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation()
  const words = usePlanWords()
  const offers = useOffers().data ?? []

  function describe({ id, price }: Offer): string[] {
    const product = PRODUCTS[id]
    if (product.kind === 'pack') return [words.pack(product.allowance), price]
    const { plan } = product
    return [words.title(plan), t('plans.perMonth', { price }), ...words.benefits(plan)]
  }

  const usage = ALLOWANCES.flatMap((allowance) => [
    t(`plans.allowances.${allowance}`),
    words.left(usageOf(entitlement, allowance)),
  ])
  const current = [words.title(entitlement.plan), words.renewal(entitlement), ...usage]
  return <ReadScreenButton lines={() => [...current, ...offers.flatMap(describe)]} />
}
