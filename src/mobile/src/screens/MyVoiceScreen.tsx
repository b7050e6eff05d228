import AudioLines from 'lucide-react-native/icons/audio-lines'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { VoiceReading, VoiceRecorder } from '@/features/voice/components/MyVoiceSteps'
import { VoiceConsentPage } from '@/features/voice/components/VoiceConsentPage'
import { useMyVoice } from '@/features/voice/hooks/useMyVoice'
import { useMyVoiceSetup } from '@/features/voice/hooks/useMyVoiceSetup'
import { errorMessage } from '@/i18n/messages'
import { useFormat } from '@/i18n/useFormat'

export function MyVoiceScreen(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { isAvailable, recordedAt, error, retry } = useMyVoice()
  const setup = useMyVoiceSetup()

  const page = (body: ReactNode, footer?: ReactNode): ReactNode => (
    <Screen title={t('settings.voice.names.myvoice')} footer={footer}>
      {setup.error ? <Banner tint="danger" message={errorMessage(t, setup.error)} /> : null}
      {body}
    </Screen>
  )

  if (recordedAt === undefined) {
    return page(error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />)
  }
  if (recordedAt) {
    return page(
      <EmptyState
        icon={AudioLines}
        title={t('voice.mine.recorded', { date: format.fullDate(recordedAt) })}
        message={t(isAvailable ? 'voice.mine.own.message' : 'voice.mine.unavailable')}
      />,
      <Button kind="softDanger" label={t('voice.mine.delete.action')} onPress={setup.remove} />
    )
  }
  if (!isAvailable)
    return page(<EmptyState icon={AudioLines} title={t('voice.mine.unavailable')} />)
  if (setup.prompt)
    return page(<VoiceReading prompt={setup.prompt} />, <VoiceRecorder setup={setup} />)
  return <VoiceConsentPage setup={setup} />
}
