import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { Section } from '@/components/Section'
import { OwnLanguageFields } from '@/features/languages/components/OwnLanguageFields'
import { AccountRows } from '@/features/settings/components/AccountRows'
import { DisplayRows } from '@/features/settings/components/DisplayRows'
import { LegalLinks } from '@/features/settings/components/LegalLinks'
import { ProfileCard } from '@/features/settings/components/ProfileCard'
import { ReadSettingsButton } from '@/features/settings/components/ReadSettingsButton'
import { VoiceRows } from '@/features/settings/components/VoiceRows'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.title')} actions={<ReadSettingsButton />}>
      <Section title={t('settings.display')}>
        <DisplayRows />
      </Section>
      <Section title={t('languages.title')}>
        <OwnLanguageFields />
      </Section>
      <Section title={t('settings.voice.title')}>
        <VoiceRows />
      </Section>
      <Section title={t('settings.account')}>
        <ProfileCard />
        <AccountRows />
      </Section>
      <LegalLinks />
    </Screen>
  )
}
