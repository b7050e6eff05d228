import type { Preferences } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PlanBadge } from '@/components/Badge'
import { type Choice, ChoiceList } from '@/components/ChoiceList'
import { Divider, Stack } from '@/components/Layout'
import { Row } from '@/components/Row'
import { Switch } from '@/components/Switch'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useCapabilities } from '@/features/languages/api/capabilities'
import { usePaidFeature } from '@/features/plans/hooks/usePaidFeature'
import { useMyVoice } from '@/features/voice/hooks/useMyVoice'

type Voice = Preferences['voicePref']

export function VoiceRows(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [{ voicePref, autoRead }, change] = usePreferences()
  const hasPremiumEngine = useCapabilities()?.voices.premium.length !== 0
  const myVoice = useMyVoice()
  const needsPlan = {
    standard: false,
    premium: usePaidFeature('premiumVoice').needsPlan,
    myvoice: usePaidFeature('myVoice').needsPlan,
  }

  const choiceOf = (value: Voice, isAvailable: boolean): Choice<Voice> => ({
    value,
    label: t(`settings.voice.names.${value}`),
    detail: t(isAvailable ? `settings.voice.details.${value}` : 'settings.voice.unavailable'),
    disabled: !isAvailable,
    badge: isAvailable && needsPlan[value] && <PlanBadge />,
  })

  function choose(voice: Voice): void {
    if (needsPlan[voice]) navigation.navigate('Plans')
    else if (voice === 'myvoice' && !myVoice.recordedAt) navigation.navigate('MyVoice')
    else change({ voicePref: voice })
  }

  return (
    <Stack gap="none">
      <ChoiceList
        label={t('settings.voice.title')}
        choices={[
          choiceOf('standard', true),
          choiceOf('premium', hasPremiumEngine),
          choiceOf('myvoice', myVoice.isAvailable),
        ]}
        value={voicePref}
        onChoose={choose}
      />
      <Divider />
      {myVoice.recordedAt ? (
        <Row
          opens
          title={t('settings.voice.manage')}
          onPress={() => navigation.navigate('MyVoice')}
        />
      ) : null}
      <Switch
        label={t('settings.autoRead')}
        detail={t('settings.autoReadHint')}
        value={autoRead}
        onChange={(autoRead) => change({ autoRead })}
        divided={false}
      />
    </Stack>
  )
}
