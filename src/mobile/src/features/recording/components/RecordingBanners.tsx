import { LOW_LISTEN_MINUTES } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Languages from 'lucide-react-native/icons/languages'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { GAP_ICONS } from '@/features/notes/components/GapMarker'
import { MedicalBanner } from '@/features/notes/components/MedicalBanner'
import { NoteStatusBanner } from '@/features/notes/components/NoteStatusBanner'
import { useTranslateInto } from '@/features/notes/hooks/useTranslateInto'
import type { LocalNote } from '@/features/notes/store/local-note'
import { useEntitlement } from '@/features/plans/api/entitlement'
import { useLiveTranslation } from '../hooks/useLiveTranslation'
import { useRecording } from '../hooks/useRecording'

/** All that can be amiss with the recording in progress, the most pressing first. */
export function RecordingBanners({ note }: { note: LocalNote }): ReactNode {
  return (
    <>
      <CaptureBanner />
      <NoteStatusBanner note={note} />
      {note.transcription !== 'out_of_minutes' && <MinutesBanner />}
      <TranslationBanner note={note} />
      {note.docType === 'medical' && <MedicalBanner />}
    </>
  )
}

export function MinutesBanner(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useEntitlement()?.listenMinutesLeft
  if (count === undefined || count > LOW_LISTEN_MINUTES) return null
  return (
    <Banner
      icon={Hourglass}
      title={count > 0 ? t('recording.minutes.left', { count }) : t('recording.minutes.none')}
      message={t('recording.minutes.message')}
      action={{ label: t('common.seePlans'), onPress: () => navigation.navigate('Plans') }}
    />
  )
}

function CaptureBanner(): ReactNode {
  const { t } = useTranslation()
  const isSaveFailing = useRecording('isSaveFailing')
  const interruption = useRecording('interruption')
  const hearsOnlySilence = useRecording('hearsOnlySilence')
  if (interruption && !isSaveFailing) {
    return (
      <Banner
        icon={GAP_ICONS[interruption]}
        title={t(`recording.interruption.${interruption}`)}
        message={t('recording.interruption.message')}
      />
    )
  }
  if (!isSaveFailing && !hearsOnlySilence) return null
  const fault = isSaveFailing ? 'saveFailing' : 'silence'
  return (
    <Banner
      tint="danger"
      icon={isSaveFailing ? HardDrive : MicOff}
      title={t(`recording.${fault}.title`)}
      message={t(`recording.${fault}.message`)}
    />
  )
}

function TranslationBanner({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const { translateInto } = useTranslateInto(note.id)
  if (useLiveTranslation(note) !== 'failed') return null
  return (
    <Banner
      icon={Languages}
      message={t('errors.translation_failed')}
      action={{ label: t('common.retry'), onPress: () => translateInto(note.targetLang) }}
    />
  )
}
