import type { User } from '@hearleaf/contracts'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'
import type { ApiClient } from '@/api/api-client'
import { useCore } from '@/core/context'
import type { SessionState } from '../store/session'

export function useSession(): SessionState {
  return useStore(useCore().session.store)
}

/** For signed-in screens. One that is on its way out keeps the user that it had. */
export function useUser(): User {
  const state = useSession()
  const current = state.kind === 'signedIn' ? state.user : undefined
  const [first] = useState(current)
  const user = current ?? first
  if (!user) throw new Error('useUser is used while signed out')
  return user
}

/** The signed-in account's API client. */
export function useApi(): ApiClient {
  const { session } = useCore()
  const { id } = useUser()
  return useMemo(() => session.apiFor(id), [session, id])
}
