import { PASSWORD_LENGTH } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '@/components/Field'
import { Stack } from '@/components/Layout'
import { Tabs } from '@/components/Tabs'
import type { EntryForm } from '../hooks/useEntryForm'

const MODES = ['signIn', 'signUp'] as const
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, submitBehavior: 'submit' } as const

export function EntryFields({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation()
  const isNew = form.values.mode === 'signUp'
  return (
    <Stack gap="lg">
      <Tabs
        tabs={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
        value={form.values.mode}
        onChange={(mode) => form.reset({ ...form.values, mode })}
      />
      <Field
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        {...AS_TYPED}
        {...form.field('email')}
      />
      {isNew && (
        <Field
          label={t('auth.username')}
          hint={t('auth.usernameHint')}
          autoComplete="off"
          {...AS_TYPED}
          {...form.field('username')}
        />
      )}
      <Field
        secureTextEntry
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint', { count: PASSWORD_LENGTH.min }) : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        {...AS_TYPED}
        {...form.field('password')}
      />
    </Stack>
  )
}
