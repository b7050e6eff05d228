import type { VoicePrompt } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { TalkButton } from '@/features/talk/components/TalkButton'
import { useTalk } from '@/features/talk/hooks/useTalk'
import type { MyVoiceSetup } from '../hooks/useMyVoiceSetup'

export function VoiceReading({ prompt }: { prompt: VoicePrompt }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="title">{t('voice.mine.read.title')}</Text>
      <Text tone="muted">{t('voice.mine.read.message')}</Text>
      <Card tint="accent">
        <Text testID="voice-prompt" variant="transcript" tone="strong" lang={prompt.lang}>
          {prompt.text}
        </Text>
      </Card>
    </>
  )
}

export function VoiceRecorder({ setup }: { setup: MyVoiceSetup }): ReactNode {
  const { t } = useTranslation()
  const talk = useTalk('turn')
  if (setup.isBusy) return <Button busy label={t('voice.mine.checking')} />
  return <TalkButton talk={talk} label={t('talk.hold')} onTake={setup.submit} />
}
