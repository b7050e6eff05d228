import Server from 'lucide-react-native/icons/server'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PlanBadge } from '@/components/Badge'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Checkbox } from '@/components/Checkbox'
import { IconTile } from '@/components/IconTile'
import { Stack } from '@/components/Layout'
import { Row } from '@/components/Row'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { usePaidFeature } from '@/features/plans/hooks/usePaidFeature'
import { errorMessage } from '@/i18n/messages'
import { type MyVoiceSetup, VOICE_CONSENT_POINTS } from '../hooks/useMyVoiceSetup'
import { ReadScreenButton } from './ReadScreenButton'

const ICONS = { kept: Server, own: UserRound, remove: Trash }

export function VoiceConsentPage({ setup }: { setup: MyVoiceSetup }): ReactNode {
  const { t } = useTranslation()
  const { needsPlan, attempt } = usePaidFeature('myVoice')
  const [isTicked, setTicked] = useState(false)
  return (
    <Screen
      title={t('settings.voice.names.myvoice')}
      actions={<ReadScreenButton lines={() => setup.terms} />}
      footer={
        <>
          {setup.error ? <Banner tint="danger" message={errorMessage(t, setup.error)} /> : null}
          <Button
            label={t('common.continue')}
            badge={needsPlan && <PlanBadge />}
            disabled={!isTicked}
            busy={setup.isBusy}
            onPress={() => attempt(setup.agree)}
          />
        </>
      }
    >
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
      <Checkbox label={t('voice.mine.agreed')} checked={isTicked} onChange={setTicked} />
    </Screen>
  )
}
