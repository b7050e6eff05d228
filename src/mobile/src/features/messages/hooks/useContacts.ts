import type { Contact } from '@hearleaf/contracts'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useAccount } from '@/features/account/hooks/useAccount'

type ContactsView = { contacts: Contact[] | undefined; error: unknown; retry(): void }

export function useContacts(): ContactsView {
  const { contacts } = useAccount()
  const { error, refetch } = useQuery({
    queryKey: ['contacts'],
    queryFn: ({ signal }) => contacts.refresh(signal).then(() => null),
    // Without data, a first fetch that is under way would not start again at the server's word.
    initialData: null,
    initialDataUpdatedAt: 0,
  })
  return { contacts: useStore(contacts.store), error, retry: () => void refetch() }
}
