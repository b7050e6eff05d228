import { createContext, use, useState } from 'react'
import { useStore } from 'zustand'
import { useSession } from '@/features/auth/hooks/useSession'
import type { Account } from '../account'
import type { Accounts } from '../accounts'

export const AccountsContext = createContext<Accounts | null>(null)

export function useAccounts(): Accounts {
  const accounts = use(AccountsContext)
  if (!accounts) throw new Error('useAccounts is used outside App')
  return accounts
}

/** Null while nobody's account is open. After a 401 it stays open. */
export function useOpenAccount(): Account | null {
  return useStore(useAccounts().store).account
}

/** Whether the signed-in user's notes can be read. A database that will not open is an error. */
export function useAccountReady(): boolean {
  const session = useSession()
  const { account, failure } = useStore(useAccounts().store)
  if (failure) throw failure
  return session.kind === 'signedIn' && account?.userId === session.user.id
}

/** For signed-in screens. One that is on its way out keeps the account that it had. */
export function useAccount(): Account {
  const current = useOpenAccount()
  const [first] = useState(current)
  const account = current ?? first
  if (!account) throw new Error('useAccount is used while no account is open')
  return account
}
