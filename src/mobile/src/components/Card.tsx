import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS, SPACE } from '@/theme/metrics'
import { type Tint, TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { Touchable } from './Touchable'

type Props = ViewProps & { tint?: Tint; onPress?(): void }

export function Card({ tint = 'neutral', onPress, ...props }: Props): ReactNode {
  const { colors } = useTheme()
  const surface = { backgroundColor: colors[TINTS[tint].surface], borderColor: colors.edge }
  const style = [styles.card, surface, props.style]
  if (onPress) return <Touchable {...props} onPress={onPress} style={style} />
  return <View {...props} style={style} />
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md - 1, borderWidth: 1, borderRadius: RADIUS.md },
})
