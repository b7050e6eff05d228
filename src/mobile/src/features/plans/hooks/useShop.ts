import { entitlementSchema, type ProductId, PRODUCTS } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'

export type Errand = ProductId | 'restore'

/** The store does one errand at a time. */
export type Shop = { underWay: Errand | undefined; run(errand: Errand): void }

export function useShop(): Shop {
  const { t } = useTranslation()
  const { api, purchases } = useAccount()
  const dialogs = useDialogs()
  const toast = useToast()

  async function confirmationOf(id: ProductId): Promise<string> {
    const product = PRODUCTS[id]
    if (product.kind === 'pack') return t('plans.packAdded')
    const { plan } = await api.get('/me/entitlement', entitlementSchema)
    const name = t(`plans.names.${product.plan}`)
    return t(plan === product.plan ? 'plans.started' : 'plans.startsLater', { plan: name })
  }

  async function buy(id: ProductId): Promise<void> {
    const outcome = await purchases.buy(id)
    if (outcome === 'counted') toast.show(await confirmationOf(id))
    else if (outcome !== 'cancelled') {
      const isWaiting = outcome === 'pending' || outcome === 'undelivered'
      void dialogs.alert({
        title: t(isWaiting ? 'plans.waitingTitle' : 'plans.failedTitle'),
        message: t(`plans.outcomes.${outcome}`),
      })
    }
  }

  async function restore(): Promise<void> {
    toast.show(t(`plans.outcomes.${await purchases.restore()}`))
  }

  const { isPending, variables, mutate } = useMutation({
    mutationFn: (errand: Errand) => (errand === 'restore' ? restore() : buy(errand)),
    onError: toast.error,
  })
  return { underWay: isPending ? variables : undefined, run: mutate }
}
