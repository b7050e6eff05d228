import { useSyncExternalStore } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '@/services/context'
import { SPACE } from '@/theme/metrics'

/** The room to leave at the foot of the window. An open keyboard covers the home bar. */
export function useBottomInset(): number {
  const { system } = useServices()
  const { bottom } = useSafeAreaInsets()
  const keyboard = useSyncExternalStore(system.onAttentionChange, () => system.attention().keyboard)
  return Math.max(keyboard ? 0 : bottom, SPACE.md)
}
