import { useTheme } from '@/theme/theme'

const LARGE_SCALE = 1.3

/** With large text, the controls of a recording shrink to icons, and leave the room to its words. */
export function useIsCramped(): boolean {
  return useTheme().scale > LARGE_SCALE
}
