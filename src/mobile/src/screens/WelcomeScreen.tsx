import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Intro } from '@/components/Intro'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { useCore } from '@/core/context'
import { OwnLanguageFields } from '@/features/languages/components/OwnLanguageFields'

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation()
  const { session } = useCore()
  return (
    <Screen
      masthead={<Logo />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => session.updateProfile({ isNew: false })}
        />
      }
    >
      <Intro title={t('auth.welcome.title')} message={t('auth.welcome.message')} />
      <OwnLanguageFields />
    </Screen>
  )
}
