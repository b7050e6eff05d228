import { PASSWORD_LENGTH } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field, type FieldProps } from '@/components/Field'

/** A field that the keyboard leaves exactly as typed. */
export function ExactField(props: FieldProps): ReactNode {
  return <Field autoCapitalize="none" autoCorrect={false} submitBehavior="submit" {...props} />
}

export function EmailField(props: Partial<FieldProps>): ReactNode {
  const { t } = useTranslation()
  return (
    <ExactField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  )
}

type PasswordProps = Partial<FieldProps> & { isNew?: boolean }

export function PasswordField({ isNew, ...props }: PasswordProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ExactField
      secureTextEntry
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { count: PASSWORD_LENGTH.min }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  )
}
