import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { type ButtonKind, useButtonLook } from './button-kinds'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string
  kind?: ButtonKind
  icon?: LucideIcon
  filledIcon?: boolean
  directionalIcon?: boolean
  /** Shows a spinner, and takes no second press. */
  busy?: boolean
  /** Shares a row's width with its neighbours. */
  grow?: boolean
  badge?: ReactNode
}

export function Button({
  label,
  kind = 'primary',
  icon,
  filledIcon,
  directionalIcon,
  busy,
  grow,
  badge,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { surface, ink } = useButtonLook(kind)
  const { isCramped } = useTheme()
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, surface, grow && styles.grow, style]}
    >
      {busy && <Spinner tone={ink} />}
      {!busy && !isCramped && icon && (
        <Icon icon={icon} size={20} tone={ink} filled={filledIcon} directional={directionalIcon} />
      )}
      <Text weight="bold" tone={ink} centered>
        {label}
      </Text>
      {badge}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
})
