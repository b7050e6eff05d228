import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { SubmitButton } from '@/components/SubmitButton'
import { Text } from '@/components/Text'
import { ExactField, PasswordField } from '@/features/auth/components/CredentialFields'
import { useResetForm } from '@/features/auth/hooks/usePasswordForms'
import type { ScreenProps } from '@/navigation/stack'
import { useDiscardGuard } from '@/navigation/useDiscardGuard'

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation()
  const { email } = route.params
  const form = useResetForm(email)
  useDiscardGuard(form.dirty && !form.busy)
  return (
    <Screen
      title={t('auth.reset.sentTitle')}
      footer={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      <Text tone="muted">{t('auth.reset.sent', { email })}</Text>
      <ExactField
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        {...form.field('code')}
      />
      <PasswordField isNew label={t('auth.newPassword')} {...form.field('newPassword')} />
    </Screen>
  )
}
