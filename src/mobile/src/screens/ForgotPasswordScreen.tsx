import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { SubmitButton } from '@/components/SubmitButton'
import { Text } from '@/components/Text'
import { EmailField } from '@/features/auth/components/CredentialFields'
import { useResetRequestForm } from '@/features/auth/hooks/usePasswordForms'
import type { ScreenProps } from '@/navigation/stack'

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation()
  const form = useResetRequestForm(route.params.email)
  return (
    <Screen
      title={t('auth.reset.title')}
      footer={<SubmitButton form={form} label={t('auth.reset.send')} />}
    >
      <Text tone="muted">{t('auth.reset.explanation')}</Text>
      <EmailField {...form.field('email')} />
    </Screen>
  )
}
