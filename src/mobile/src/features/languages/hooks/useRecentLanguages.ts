import { type Lang, langSchema } from '@hearleaf/contracts'
import { useQuery } from '@tanstack/react-query'
import * as z from 'zod'
import { useCore } from '@/core/context'
import { StoredValue } from '@/core/stored-value'

const KEY = 'recent-languages'
const KEPT = 4
const recentSchema = z.array(langSchema)

/** The languages last picked on this phone, newest first. Undefined while they are being read. */
export function useRecentLanguages(): [Lang[] | undefined, (lang: Lang) => void] {
  const { services, queryClient } = useCore()
  const stored = new StoredValue(services.settings, KEY, recentSchema)
  const { data } = useQuery({ queryKey: [KEY], queryFn: async () => (await stored.read()) ?? [] })

  function remember(lang: Lang): void {
    const recent = [...new Set([lang, ...(data ?? [])])].slice(0, KEPT)
    queryClient.setQueryData([KEY], recent)
    void stored.write(recent)
  }
  return [data, remember]
}
