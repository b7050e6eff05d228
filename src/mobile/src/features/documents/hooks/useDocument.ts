import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '@/features/notes/store/local-note'
import { documentQueryKey, readDocument } from '../store/held-document'
import { type LocalDocument, toLocalDocument } from '../store/local-document'

/** Undefined for the moment that it takes to read it from the database. */
export function useDocument(
  { id, revision, isClearing }: LocalNote,
  enabled = true
): LocalDocument | undefined {
  const { database, outbox } = useAccount()
  const entries = useStore(outbox.store, (lanes) => lanes[id])
  const { data: held } = useQuery({
    queryKey: [...documentQueryKey(id), revision, isClearing],
    queryFn: () => database.read((sql) => readDocument(sql, id)),
    staleTime: Infinity,
    enabled,
  })
  return useMemo(
    () => held && toLocalDocument({ revision, isClearing }, held, entries),
    [held, entries, revision, isClearing]
  )
}
