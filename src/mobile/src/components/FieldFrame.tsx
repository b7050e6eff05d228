import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Text } from './Text'

type Props = {
  /** Only seen: the control inside carries it for screen readers. */
  label?: string
  remark?: string
  remarkId?: string
  focused?: boolean
  invalid?: boolean
  children: ReactNode
}

/** The label, the box and the hint or error that every part of a form has. */
export function FieldFrame({
  label,
  remark,
  remarkId,
  focused,
  invalid,
  children,
}: Props): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.frame}>
      {label ? (
        <Text variant="caption" weight="medium" aria-hidden>
          {label}
        </Text>
      ) : null}
      <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        {children}
      </View>
      {remark ? (
        <Text id={remarkId} variant="caption" tone={invalid ? 'danger' : 'muted'}>
          {remark}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    outlineColor: colors.accent,
  },
  focused: { borderColor: colors.accent, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}))
