import { directionOf, type Lang } from '@hearleaf/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactNode, type Ref, useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, type TextInputProps, View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { SPACE, TARGET, TYPE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { languageProps } from '@/theme/typography'
import { FieldFrame } from './FieldFrame'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

export type FieldProps = TextInputProps & {
  ref?: Ref<TextInput>
  label: string
  /** Shows the label as the placeholder, for a search box or a composer. */
  compact?: boolean
  hint?: string
  error?: string
  icon?: LucideIcon
  /** The language of what is typed. */
  lang?: Lang
  trailing?: ReactNode
}

export function Field({
  label,
  compact,
  hint,
  error,
  icon,
  lang,
  trailing,
  secureTextEntry,
  ...input
}: FieldProps): ReactNode {
  const { t } = useTranslation()
  const theme = useTheme()
  const styles = useStyles()
  const remarkId = useId()
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)
  const remark = error ?? hint
  const validity = { 'aria-invalid': Boolean(error), 'aria-describedby': remark && remarkId }
  const textAlign = directionOf(lang ?? theme.lang) === 'rtl' ? 'right' : 'left'

  return (
    <FieldFrame
      label={compact ? undefined : label}
      remark={remark}
      remarkId={remarkId}
      focused={focused}
      invalid={Boolean(error)}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={20} tone="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={remark}
        placeholder={compact ? label : undefined}
        placeholderTextColor={theme.colors.muted}
        cursorColor={theme.colors.accent}
        allowFontScaling={false}
        secureTextEntry={secureTextEntry && !revealed}
        {...validity}
        {...(lang && languageProps(lang))}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          input.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          input.onBlur?.(event)
        }}
        style={[styles.input, input.multiline && styles.multiline, { textAlign }, input.style]}
      />
      {secureTextEntry && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          size={20}
          tone="muted"
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  )
}

const useStyles = makeStyles(({ colors, scale }) => ({
  icon: { paddingStart: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: SPACE.md,
    fontSize: TYPE.body.size * scale,
    color: colors.strong,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 200, verticalAlign: 'top' },
}))
