import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '@/features/notes/store/local-note'
import { type NoteResult, searchNotes } from '../store/search-notes'
import { type Term, termsOf } from '../utils/terms'

const REFRESH_MS = 1000

export type Found = { query: string; terms: Term[]; results: NoteResult[] }

export type NoteSearch = {
  /** The last answer, which stays while the next is being found. Undefined without a word to find. */
  found: Found | undefined
  error: unknown
  retry(): void
  showMore(): void
}

export function useNoteSearch(query: string): NoteSearch {
  const account = useAccount()
  const queryClient = useQueryClient()
  const terms = useMemo(() => termsOf(query, 'wordStart'), [query])
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: ['search', ...terms.map(({ word }) => word)],
    queryFn: async ({ pageParam }) => {
      const unread = terms.length > 0 ? pageParam : []
      return { query, terms, ...(await searchNotes(account, terms, unread)) }
    },
    initialPageParam: null as LocalNote[] | null,
    getNextPageParam: ({ rest }) => (rest.length > 0 ? rest : undefined),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  })
  // A note that was opened from here may have changed since, and others may still be arriving.
  useFocusEffect(
    useCallback(() => {
      let searched: readonly LocalNote[] | undefined
      function refresh(): void {
        const notes = account.notes.store.getState()
        if (notes === searched || queryClient.isFetching({ queryKey: ['search'] })) return
        searched = notes
        void refetch()
      }
      refresh()
      const timer = setInterval(refresh, REFRESH_MS)
      return () => clearInterval(timer)
    }, [account, queryClient, refetch])
  )

  const found = useMemo(() => {
    const [first] = data?.pages ?? []
    if (!data || !first?.terms.length) return undefined
    return { ...first, results: data.pages.flatMap((page) => page.results) }
  }, [data])

  return {
    found,
    error,
    retry: () => void refetch(),
    showMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  }
}
