import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { Row, type RowProps } from './Row'

const THUMB = 22
const TRAVEL = 18
const RIM = 3
const OUTLINE = 2

type Props = Pick<RowProps, 'detail' | 'detailTone' | 'disabled' | 'divided'> & {
  label: string
  value: boolean
  onChange(value: boolean): void
}

/** A whole row that switches, with its label. */
export function Switch({ label, value, onChange, ...row }: Props): ReactNode {
  const styles = useStyles()
  const forward = useTheme().direction === 'rtl' ? -TRAVEL : TRAVEL
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View
            style={{
              width: THUMB,
              transform: [{ translateX: value ? forward : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 120,
            }}
          >
            <View style={[styles.thumb, !value && styles.restingThumb]} />
          </Animated.View>
        </View>
      }
    />
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM - OUTLINE,
    borderWidth: OUTLINE,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { height: THUMB, borderRadius: RADIUS.pill, backgroundColor: colors.inverse },
  restingThumb: { backgroundColor: colors.border, transform: [{ scale: 0.75 }] },
}))
