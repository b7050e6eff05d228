import { UI_LANGUAGES } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { LanguageField } from './LanguageField'

export function OwnLanguageFields(): ReactNode {
  const { t } = useTranslation()
  const [preferences, change] = usePreferences()
  return (
    <>
      <LanguageField
        label={t('languages.native')}
        hint={t('languages.nativeHint')}
        read
        value={preferences.nativeLang}
        onChange={(nativeLang) => change({ nativeLang })}
      />
      <LanguageField
        label={t('languages.interface')}
        hint={t('languages.interfaceHint')}
        languages={UI_LANGUAGES}
        value={preferences.uiLang}
        onChange={(uiLang) => change({ uiLang })}
      />
    </>
  )
}
