import type { QueryClient, UseQueryOptions } from '@tanstack/react-query'
import type * as z from 'zod'
import { StoredValue } from '@/core/stored-value'
import type { KeyValueStore } from '@/services/storage'
import type { ApiClient } from './api-client'

type Source<Data> = {
  queryKey: string[]
  api: ApiClient
  path: string
  schema: z.ZodType<Data>
  settings: KeyValueStore
}

export type KeptQuery<Data> = {
  options: UseQueryOptions<Data>
  /** Puts the last answer into the cache as stale, for the time before the server answers. */
  restore(queryClient: QueryClient): Promise<void>
  forget(): Promise<void>
}

/** A query whose last answer is kept on the phone. */
export function keptQuery<Data>(source: Source<Data>): KeptQuery<Data> {
  const { queryKey, api, path, schema, settings } = source
  const kept = new StoredValue(settings, queryKey.join(':'), schema)
  return {
    options: {
      queryKey,
      gcTime: Infinity,
      queryFn: async () => {
        const data = await api.get(path, schema)
        await kept.write(data)
        return data
      },
    },
    restore: async (queryClient) => {
      queryClient.setQueryDefaults(queryKey, { gcTime: Infinity })
      queryClient.setQueryData(queryKey, await kept.read(), { updatedAt: 0 })
    },
    forget: () => kept.write(undefined),
  }
}
