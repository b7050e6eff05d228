import { useSyncExternalStore } from 'react'
import { useServices } from '@/services/context'

export function useKeyboardOpen(): boolean {
  const { system } = useServices()
  return useSyncExternalStore(system.onAttentionChange, () => system.attention().keyboard)
}
