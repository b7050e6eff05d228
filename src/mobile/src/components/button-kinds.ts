import type { ViewStyle } from 'react-native'
import type { Palette, Tone } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'

export type ButtonKind =
  'primary' | 'soft' | 'neutral' | 'outlined' | 'plain' | 'quiet' | 'danger' | 'softDanger'

const KINDS: Record<ButtonKind, { ink: Tone; fill?: keyof Palette; edge?: keyof Palette }> = {
  primary: { ink: 'inverse', fill: 'accent' },
  soft: { ink: 'accent', fill: 'softAccent', edge: 'edge' },
  neutral: { ink: 'body', fill: 'neutral', edge: 'edge' },
  outlined: { ink: 'accent', edge: 'outline' },
  plain: { ink: 'accent' },
  quiet: { ink: 'body' },
  danger: { ink: 'inverse', fill: 'danger' },
  softDanger: { ink: 'dangerInk', fill: 'softDanger', edge: 'edge' },
}

export function useButtonLook(kind: ButtonKind): { surface: ViewStyle; ink: Tone } {
  const { colors } = useTheme()
  const { ink, fill, edge } = KINDS[kind]
  const borderColor = edge ? colors[edge] : 'transparent'
  return { ink, surface: { backgroundColor: fill && colors[fill], borderWidth: 1, borderColor } }
}
