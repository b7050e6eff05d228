import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { LiveNote } from '@/features/recording/components/LiveNote'
import { NextRecording } from '@/features/recording/components/NextRecording'
import { RecordingControls } from '@/features/recording/components/RecordingControls'
import { TranscribeActions } from '@/features/recording/components/TranscribeActions'
import { useRecordedNote } from '@/features/recording/hooks/useRecording'
import { useStart } from '@/features/recording/hooks/useStart'
import { useTranscribeVisit } from '@/features/recording/hooks/useTranscribeVisit'
import type { ScreenProps } from '@/navigation/stack'
import { useTheme } from '@/theme/theme'

export function TranscribeScreen({ navigation }: ScreenProps<'Transcribe'>): ReactNode {
  const { t } = useTranslation()
  const note = useRecordedNote()
  const { isCramped } = useTheme()
  const { start, isStarting, refusal } = useStart()
  useTranscribeVisit((noteId) => navigation.replace('NoteDetail', { noteId }))

  const recordButton = (
    <Button
      kind="danger"
      icon={Mic}
      label={t('recording.record')}
      busy={isStarting}
      disabled={refusal === 'consent_required'}
      onPress={start}
    />
  )
  return (
    <Screen
      title={note && isCramped ? undefined : t('home.modes.transcribe')}
      scroll={false}
      actions={<TranscribeActions note={note} />}
      footer={note ? <RecordingControls note={note} /> : recordButton}
    >
      {note ? <LiveNote note={note} /> : <NextRecording refusal={refusal} />}
    </Screen>
  )
}
