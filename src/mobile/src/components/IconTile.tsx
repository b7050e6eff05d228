import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Tint, TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { Icon } from './Icon'

type Props = { icon: LucideIcon; tint?: Tint; size?: number }

export function IconTile({ icon, tint = 'neutral', size = 40 }: Props): ReactNode {
  const { colors } = useTheme()
  const { surface, ink } = TINTS[tint]
  return (
    <View style={{ padding: size / 4, borderRadius: size / 4, backgroundColor: colors[surface] }}>
      <Icon icon={icon} size={size / 2} tone={tint === 'neutral' ? 'accent' : ink} />
    </View>
  )
}
