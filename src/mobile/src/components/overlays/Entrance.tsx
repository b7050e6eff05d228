import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { css, useReducedMotion } from 'react-native-reanimated'

/** Rises into place, unless the system asks for less motion. */
export function Entrance({ style, ...props }: ViewProps): ReactNode {
  const still = useReducedMotion()
  return <Animated.View {...props} style={[style, !still && styles.rise]} />
}

const styles = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 24 }] } }),
    animationDuration: 160,
    animationTimingFunction: 'ease-out',
  },
})
