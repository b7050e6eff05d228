import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { GUTTER, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

type Props = ViewProps & {
  gap?: keyof typeof SPACE | 'none'
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the room that its siblings leave. */
  fill?: boolean
  /** Keeps the screen's margin on both sides. */
  gutter?: boolean
}

export function Stack({ gap = 'md', align, justify, fill, gutter, ...props }: Props): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : SPACE[gap],
    alignItems: align,
    justifyContent: justify,
  }
  return (
    <View {...props} style={[layout, fill && styles.fill, gutter && styles.gutter, props.style]} />
  )
}

/** A `tight` wrap leaves no room between its lines, for controls that are taller than they look. */
export function Inline({ wrap, style, ...props }: Props & { wrap?: boolean | 'tight' }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[styles.row, wrap && styles.wrap, wrap === 'tight' && { rowGap: 0 }, style]}
    />
  )
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
})
