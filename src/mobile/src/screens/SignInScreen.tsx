import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Intro } from '@/components/Intro'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { SubmitButton } from '@/components/SubmitButton'
import { EntryFields } from '@/features/auth/components/EntryFields'
import { ProviderButtons } from '@/features/auth/components/ProviderButtons'
import { useEntryForm, useProviderEntry } from '@/features/auth/hooks/useEntryForm'
import { useSession } from '@/features/auth/hooks/useSession'
import { JoinRoomButton } from '@/features/home/components/JoinRoomButton'
import { LegalLinks } from '@/features/settings/components/LegalLinks'
import { useTheme } from '@/theme/theme'

export function SignInScreen(): ReactNode {
  const { t } = useTranslation()
  const session = useSession()
  // In large text, the opening words would push the form out of view.
  const hasRoom = !useTheme().isCramped
  const form = useEntryForm()
  const enterWithGrant = useProviderEntry()
  return (
    <Screen
      masthead={<Logo />}
      footer={<SubmitButton form={form} label={t(`auth.${form.values.mode}`)} />}
    >
      {session.kind === 'expired' ? (
        <Banner message={t('auth.expired')} />
      ) : (
        hasRoom && <Intro title={t('auth.headline')} message={t('auth.pitch')} />
      )}
      <EntryFields form={form} />
      <ProviderButtons purpose="signIn" onGrant={enterWithGrant} />
      {form.values.mode === 'signIn' && <JoinRoomButton />}
      <LegalLinks />
    </Screen>
  )
}
