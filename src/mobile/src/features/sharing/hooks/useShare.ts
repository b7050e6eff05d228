import type { ShareSession } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useOnline } from '@/core/context'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '@/features/notes/store/local-note'

export function useShare(noteId: string | undefined): ShareSession | undefined {
  return useStore(useAccount().shares.store, (shares) => (noteId ? shares[noteId] : undefined))
}

/** Opens the note's link as soon as the server can be asked. */
export function useOpenShare(note: LocalNote): { error: Error | null; retry(): void } {
  const { shares } = useAccount()
  const canAsk = useOnline() && note.isOnServer
  const { mutate, error } = useMutation({ mutationFn: () => shares.open(note.id) })
  useEffect(() => {
    if (canAsk) mutate()
  }, [canAsk, mutate])
  return { error, retry: () => mutate() }
}
