import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/theme/metrics'
import { useKeyboardOpen } from './useKeyboardOpen'

/** The room to leave at the foot of the window. An open keyboard covers the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  return Math.max(useKeyboardOpen() ? 0 : bottom, SPACE.md)
}
