import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'

/** Icons grow by this share of the text's growth, which leaves the room to the words. */
const GROWTH = 0.35

export type IconProps = {
  icon: LucideIcon
  size?: number
  tone?: Tone
  filled?: boolean
  /** For an icon that points along the line, and so turns round in a right-to-left interface. */
  directional?: boolean
}

export function Icon({
  icon: Glyph,
  size = 22,
  tone = 'body',
  filled,
  directional,
}: IconProps): ReactNode {
  const { colors, scale, direction } = useTheme()
  return (
    <View aria-hidden style={directional && direction === 'rtl' && styles.mirrored}>
      <Glyph
        size={Math.round(size * (1 + (scale - 1) * GROWTH))}
        color={colors[tone]}
        fill={filled ? colors[tone] : 'none'}
      />
    </View>
  )
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } })
