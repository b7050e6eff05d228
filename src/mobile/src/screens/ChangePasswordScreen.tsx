import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { SubmitButton } from '@/components/SubmitButton'
import { Text } from '@/components/Text'
import { PasswordField } from '@/features/auth/components/CredentialFields'
import { usePasswordChangeForm } from '@/features/auth/hooks/usePasswordForms'
import { useDiscardGuard } from '@/navigation/useDiscardGuard'

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation()
  const form = usePasswordChangeForm()
  useDiscardGuard(form.dirty && !form.busy)
  return (
    <Screen
      title={t('settings.password.title')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Text tone="muted">{t('settings.password.explanation')}</Text>
      <PasswordField label={t('settings.password.current')} {...form.field('password')} />
      <PasswordField isNew label={t('auth.newPassword')} {...form.field('newPassword')} />
    </Screen>
  )
}
