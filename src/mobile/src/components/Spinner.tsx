import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import type { Tone } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'

/** Only a picture: the text or the control beside it says what is under way. */
export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[tone]} />
}
