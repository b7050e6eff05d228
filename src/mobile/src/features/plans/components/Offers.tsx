import { type Entitlement, PRODUCTS } from '@hearleaf/contracts'
import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState'
import { Stack } from '@/components/Layout'
import { Section } from '@/components/Section'
import { useServices } from '@/services/context'
import { useOffers } from '../api/offers'
import { type Errand, useShop } from '../hooks/useShop'
import { type OfferAction, PackOffer, PlanOffer } from './OfferParts'

export function Offers({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation()
  const { billing } = useServices()
  const { data: offers, error, refetch } = useOffers()
  const shop = useShop()
  if (!offers) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />
  if (offers.length === 0) {
    return <EmptyState icon={Store} title={t('plans.noOffers')} message={t('plans.noOffersHint')} />
  }

  // One store cannot replace the other's subscription, so a second plan would be billed twice.
  const billedBy = entitlement.subscription?.store ?? billing.store
  const isBilledElsewhere = billedBy !== billing.store
  const actionOf = (errand: Errand, isBarred = false): OfferAction => ({
    busy: shop.underWay === errand,
    disabled: isBarred || shop.underWay !== undefined,
    onPress: () => shop.run(errand),
  })
  const products = offers.map((offer) => ({ ...offer, ...PRODUCTS[offer.id] }))
  const plans = products.filter((product) => product.kind === 'plan')
  const packs = products.filter((product) => product.kind === 'pack')

  return (
    <>
      <Section title={t('plans.monthly')} hint={t('plans.monthlyHint')}>
        {isBilledElsewhere && <Banner message={t(`plans.billedBy.${billedBy}`)} />}
        {plans.map(({ id, plan, price }) => (
          <PlanOffer
            key={id}
            plan={plan}
            price={price}
            isCurrent={plan === entitlement.plan}
            action={actionOf(id, isBilledElsewhere)}
          />
        ))}
      </Section>
      <Section title={t('plans.packs')} hint={t('plans.packsHint')}>
        <Stack gap="none">
          {packs.map(({ id, allowance, price }) => {
            const needsPlan = allowance === 'formatRuns' && entitlement.plan === 'free'
            return (
              <PackOffer
                key={id}
                allowance={allowance}
                price={price}
                needsPlan={needsPlan}
                action={actionOf(id, needsPlan)}
              />
            )
          })}
        </Stack>
      </Section>
      <Button kind="plain" label={t('plans.restore')} {...actionOf('restore')} />
    </>
  )
}
