import Leaf from 'lucide-react-native/icons/leaf'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useTheme } from '@/theme/theme'
import { Icon } from './Icon'

export function Logo({ size = 32 }: { size?: number }): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={{ padding: size * 0.2, borderRadius: size / 4, backgroundColor: colors.accent }}>
      <Icon icon={Leaf} size={size * 0.6} tone="inverse" />
    </View>
  )
}
