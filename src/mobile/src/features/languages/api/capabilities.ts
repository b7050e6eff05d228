import { type Capabilities, capabilitiesSchema } from '@hearleaf/contracts'
import { useQuery } from '@tanstack/react-query'
import { type KeptQuery, keptQuery } from '@/api/kept-query'
import { useCore } from '@/core/context'
import type { Core } from '@/core/core'

export const capabilitiesQuery = ({ publicApi, services }: Core): KeptQuery<Capabilities> =>
  keptQuery({
    queryKey: ['capabilities'],
    api: publicApi,
    path: '/capabilities',
    schema: capabilitiesSchema,
    settings: services.settings,
  })

/** What this server can hear and translate. Undefined until the phone has reached it once. */
export function useCapabilities(): Capabilities | undefined {
  return useQuery(capabilitiesQuery(useCore()).options).data
}
