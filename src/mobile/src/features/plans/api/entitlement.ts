import { type Entitlement, entitlementSchema } from '@hearleaf/contracts'
import { useQuery } from '@tanstack/react-query'
import { type KeptQuery, keptQuery } from '@/api/kept-query'
import { useCore } from '@/core/context'
import type { Core } from '@/core/core'
import { useUser } from '@/features/auth/hooks/useSession'

export const entitlementQuery = (core: Core, userId: string): KeptQuery<Entitlement> =>
  keptQuery({
    queryKey: ['entitlement', userId],
    api: core.session.apiFor(userId),
    path: '/me/entitlement',
    schema: entitlementSchema,
    settings: core.services.settings,
  })

/** The plan and what is left of it. Undefined only until the first answer after signing in. */
export function useEntitlement(): Entitlement | undefined {
  return useQuery(entitlementQuery(useCore(), useUser().id).options).data
}
