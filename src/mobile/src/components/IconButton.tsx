import type { ReactNode } from 'react'
import { RADIUS } from '@/theme/metrics'
import { type ButtonKind, useButtonLook } from './button-kinds'
import { Icon, type IconProps } from './Icon'
import { Spinner } from './Spinner'
import { Touchable, type TouchableProps } from './Touchable'

type Props = Omit<TouchableProps, 'children'> &
  IconProps & { label: string; kind?: ButtonKind; round?: boolean; busy?: boolean }

export function IconButton({
  label,
  kind = 'quiet',
  round,
  busy,
  icon,
  size,
  tone,
  filled,
  directional,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { surface, ink } = useButtonLook(kind)
  const borderRadius = round ? RADIUS.pill : RADIUS.md
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[surface, { alignItems: 'center', borderRadius }, style]}
    >
      {busy ? (
        <Spinner tone={ink} />
      ) : (
        <Icon
          icon={icon}
          size={size}
          tone={tone ?? ink}
          filled={filled}
          directional={directional}
        />
      )}
    </Touchable>
  )
}
