import FilePen from 'lucide-react-native/icons/file-pen'
import Server from 'lucide-react-native/icons/server'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Checkbox } from '@/components/Checkbox'
import { IconTile } from '@/components/IconTile'
import { Stack } from '@/components/Layout'
import { Row } from '@/components/Row'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { MedicalBanner } from '@/features/notes/components/MedicalBanner'
import { CONSENT_POINTS, useConsent } from '@/features/recording/hooks/useConsent'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import type { ScreenProps } from '@/navigation/stack'

const ICONS = { ask: Users, server: Server, draft: FilePen }

export function ConsentScreen({ route }: ScreenProps<'Consent'>): ReactNode {
  const { t } = useTranslation()
  const [isTicked, setTicked] = useState(false)
  const { wording, agree, isSaving } = useConsent(route.params?.noteId)
  return (
    <Screen
      title={t('recording.consent.title')}
      actions={<ReadScreenButton lines={() => wording} />}
      footer={
        <Button label={t('common.continue')} disabled={!isTicked} busy={isSaving} onPress={agree} />
      }
    >
      <Text variant="title">{t('recording.consent.heading')}</Text>
      <MedicalBanner />
      <Stack gap="none">
        {CONSENT_POINTS.map((point) => (
          <Row
            key={point}
            bold
            leading={<IconTile icon={ICONS[point]} />}
            title={t(`recording.consent.${point}.title`)}
            detail={t(`recording.consent.${point}.message`)}
          />
        ))}
      </Stack>
      <Checkbox label={t('recording.consent.agreed')} checked={isTicked} onChange={setTicked} />
    </Screen>
  )
}
