import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'

/** Holds a screen's main action under the thumb. `Screen` draws it around its `footer`. */
export function FloatingCard({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles()
  return <View {...props} style={[styles.card, style]} />
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.raised,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}))
