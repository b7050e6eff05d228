import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Stack } from '@/components/Layout'
import { Tabs } from '@/components/Tabs'
import { useSignInOptions } from '../api/sign-in-options'
import type { EntryForm } from '../hooks/useEntryForm'
import { EmailField, ExactField, PasswordField } from './CredentialFields'

const MODES = ['signIn', 'signUp'] as const

export function EntryFields({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const canReset = useSignInOptions()?.passwordReset
  const isNew = form.values.mode === 'signUp'
  return (
    <Stack gap="lg">
      <Tabs
        tabs={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
        value={form.values.mode}
        onChange={(mode) => form.reset({ ...form.values, mode })}
      />
      <EmailField {...form.field('email')} />
      {isNew && (
        <ExactField
          label={t('auth.username')}
          hint={t('auth.usernameHint')}
          autoComplete="off"
          {...form.field('username')}
        />
      )}
      <Stack gap="xs">
        <PasswordField isNew={isNew} {...form.field('password')} />
        {canReset && !isNew && (
          <Button
            kind="plain"
            label={t('auth.reset.link')}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          />
        )}
      </Stack>
    </Stack>
  )
}
