import { type ReactNode, useRef, useState } from 'react'
import { type GestureResponderEvent, View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, TARGET } from '@/theme/metrics'
import { UsageBar } from './UsageBar'

const THUMB = 14

type Props = {
  label: string
  value: number
  max: number
  /** How far a screen reader's swipe moves it. */
  step: number
  /** The value as a screen reader says it. */
  valueText: string
  /** Called when the finger lifts. */
  onChange(value: number): void
  /** Follows the finger, and gets null when it lifts. */
  onSlide?(value: number | null): void
}

/** A position from 0 to `max`. Like every timeline, it runs from left to right in any language. */
export function Slider({
  label,
  value,
  max,
  step,
  valueText,
  onChange,
  onSlide,
}: Props): ReactNode {
  const styles = useStyles()
  const track = useRef({ left: 0, width: 1 })
  const [held, setHeld] = useState<number | null>(null)

  const clamp = (position: number): number => Math.round(Math.min(max, Math.max(0, position)))
  const valueAt = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp((max * (nativeEvent.pageX - track.current.left)) / track.current.width)
  const hold = (position: number | null): void => {
    setHeld(position)
    onSlide?.(position)
  }
  const fraction = max > 0 ? clamp(held ?? value) / max : 0

  return (
    <View
      accessible
      // iOS offers its swipe to `adjustable` alone, and not to role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={clamp(max)}
      aria-valuenow={clamp(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step)))
      }
      onLayout={({ nativeEvent }) => {
        track.current.width = nativeEvent.layout.width
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX
        hold(valueAt(event))
      }}
      onResponderMove={(event) => hold(valueAt(event))}
      onResponderRelease={(event) => {
        onChange(valueAt(event))
        hold(null)
      }}
      onResponderTerminate={() => hold(null)}
      style={styles.slider}
    >
      <View style={[styles.picture, { direction: 'ltr' }]}>
        <UsageBar fraction={fraction} />
        <View
          style={[styles.thumb, held !== null && styles.held, { left: `${fraction * 100}%` }]}
        />
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  slider: { minHeight: TARGET, justifyContent: 'center', cursor: 'pointer' },
  picture: { justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  held: { transform: [{ scale: 1.4 }] },
}))
