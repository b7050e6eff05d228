import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Core } from './core'

export const CoreContext = createContext<Core | null>(null)

export function useCore(): Core {
  const core = use(CoreContext)
  if (!core) throw new Error('useCore is used outside App')
  return core
}

export function useOnline(): boolean {
  return useStore(useCore().connection.store).online
}
