import type { VoicePrompt } from '@hearleaf/contracts'
import Server from 'lucide-react-native/icons/server'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PlanBadge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Checkbox } from '@/components/Checkbox'
import { IconTile } from '@/components/IconTile'
import { Stack } from '@/components/Layout'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { usePaidFeature } from '@/features/plans/hooks/usePaidFeature'
import { TalkButton } from '@/features/talk/components/TalkButton'
import { useTalk } from '@/features/talk/hooks/useTalk'
import { type MyVoiceSetup, VOICE_CONSENT_POINTS } from '../hooks/useMyVoiceSetup'

const ICONS = { kept: Server, own: UserRound, remove: Trash }

export function VoiceTerms(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="title">{t('voice.mine.heading')}</Text>
      <Stack gap="none">
        {VOICE_CONSENT_POINTS.map((point) => (
          <Row
            key={point}
            bold
            leading={<IconTile icon={ICONS[point]} />}
            title={t(`voice.mine.${point}.title`)}
            detail={t(`voice.mine.${point}.message`)}
          />
        ))}
      </Stack>
    </>
  )
}

export function VoiceAgreement({ setup }: { setup: MyVoiceSetup }): ReactNode {
  const { t } = useTranslation()
  const { needsPlan, attempt } = usePaidFeature('myVoice')
  const [isTicked, setTicked] = useState(false)
  return (
    <>
      <Checkbox label={t('voice.mine.agreed')} checked={isTicked} onChange={setTicked} />
      <Button
        label={t('common.continue')}
        badge={needsPlan && <PlanBadge />}
        disabled={!isTicked}
        busy={setup.isBusy}
        onPress={() => attempt(setup.agree)}
      />
    </>
  )
}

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
