import { ownNameOf } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useUser } from '@/features/auth/hooks/useSession'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import { useFormat } from '@/i18n/useFormat'

export function ReadSettingsButton(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { username } = useUser()
  const [preferences] = usePreferences()

  const line = (label: string, value: string): string => t('common.labelled', { label, value })
  const stateOf = (isOn: boolean): string => t(isOn ? 'settings.on' : 'settings.off')
  const lines = (): string[] => [
    line(t('settings.textSize'), format.percent(preferences.textScale)),
    line(t('settings.highContrast'), stateOf(preferences.highContrast)),
    line(t('languages.native'), ownNameOf(preferences.nativeLang)),
    line(t('languages.interface'), ownNameOf(preferences.uiLang)),
    line(t('settings.voice.title'), t(`settings.voice.names.${preferences.voicePref}`)),
    line(t('settings.autoRead'), stateOf(preferences.autoRead)),
    line(t('settings.account'), username),
  ]
  return <ReadScreenButton lines={lines} />
}
