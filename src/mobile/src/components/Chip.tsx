import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import type { Tone } from '@/theme/palettes'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

type Props = Omit<TouchableProps, 'children'> & {
  label: string
  icon?: LucideIcon
  /** A `tag` is the small one that sits under a line of text. */
  kind?: 'outlined' | 'soft' | 'tag'
  tone?: Tone
  /** Shows that it opens a list of choices. */
  opens?: boolean
}

export function Chip({ label, icon, kind = 'outlined', tone, opens, ...props }: Props): ReactNode {
  const styles = useStyles()
  const ink = tone ?? (kind === 'soft' ? 'accent' : 'body')
  const face = (
    <View style={[styles.face, styles[kind]]}>
      {icon && <Icon icon={icon} size={16} tone={ink} />}
      <Text variant="caption" weight="medium" tone={ink}>
        {label}
      </Text>
      {opens && <Icon icon={ChevronDown} size={16} tone={ink} />}
    </View>
  )
  if (!props.onPress) return face
  return (
    <Touchable {...props} style={[styles.target, props.style]}>
      {face}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: SPACE.xl,
  },
  outlined: { borderColor: colors.outline },
  soft: { backgroundColor: colors.softAccent },
  tag: {
    minHeight: 28,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
  },
}))
