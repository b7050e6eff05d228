import { rankOf, storeListSchema } from '@hearleaf/contracts'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useCore } from '@/core/context'
import type { Offer } from '@/services/billing'

/** Nothing is on offer where the server could not check this store's receipts. */
export function useOffers(): UseQueryResult<Offer[]> {
  const { publicApi, services } = useCore()
  return useQuery({
    queryKey: ['offers'],
    queryFn: async () => {
      const { stores } = await publicApi.get('/stores', storeListSchema)
      if (!stores.includes(services.billing.store)) return []
      const offers = await services.billing.getProducts()
      return offers.sort((a, b) => rankOf(a.id) - rankOf(b.id))
    },
  })
}
