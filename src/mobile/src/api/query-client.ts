import { QueryClient } from '@tanstack/react-query'
import type { Services } from '@/services/types'
import { failedWith } from './api-error'
import type { Connection } from './connection'

const FRESH_MS = 30_000
const RETRY_MS = 10_000

/** Queries always try the server, and try again when it is back or the app returns to the front. */
export function createQueryClient(
  { network, system }: Pick<Services, 'network' | 'system'>,
  connection: Connection
): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: FRESH_MS,
        retry: false,
        refetchInterval: ({ state }) =>
          failedWith(state.error, 'offline', 'internal', 'unavailable') && RETRY_MS,
      },
      mutations: { networkMode: 'always' },
    },
  })
  const refetchFailed = (online: boolean): void => {
    if (!online) return
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => failedWith(state.error, 'offline') },
      { cancelRefetch: false }
    )
  }
  connection.store.subscribe(({ online }) => refetchFailed(online))
  network.subscribe(refetchFailed)

  let wasInFront = true
  system.onAttentionChange(({ foreground }) => {
    if (foreground && !wasInFront) void queryClient.refetchQueries({ type: 'active', stale: true })
    wasInFront = foreground
  })
  return queryClient
}
