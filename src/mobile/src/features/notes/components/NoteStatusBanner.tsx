import { clockTime } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Hourglass from 'lucide-react-native/icons/hourglass'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useEntitlement } from '@/features/plans/api/entitlement'
import { useFormat } from '@/i18n/useFormat'
import { useNoteActions } from '../hooks/useNoteActions'
import { useNoteStatus, useStatusLine } from '../hooks/useNoteStatus'
import type { LocalNote } from '../store/local-note'
import type { NoteStatus } from '../utils/note-status'

type Advice = Pick<ComponentProps<typeof Banner>, 'message' | 'action'>

const ICONS: Partial<Record<NoteStatus['kind'], LucideIcon>> = {
  offline: CloudOff,
  uploading: CloudUpload,
  refused: TriangleAlert,
  failed: TriangleAlert,
}

function useAdvice(note: LocalNote, status: NoteStatus): Advice {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const toast = useToast()
  const actions = useNoteActions()
  const { outbox } = useAccount()
  const hasMinutes = Boolean(useEntitlement()?.listenMinutesLeft)
  const transcribeRest = (): void => void actions.transcribe(note, 'rest')

  switch (status.kind) {
    case 'refused':
      return {
        message: t(`errors.${status.code}`),
        action: {
          label: t('common.retry'),
          onPress: () => outbox.retry(note.id).catch(toast.error),
        },
      }
    case 'failed':
      return {
        message: t('notes.status.failed.message'),
        action: { label: t('common.retry'), onPress: transcribeRest },
      }
    case 'out_of_minutes':
      return {
        message: t('notes.status.out_of_minutes.message', { time: clockTime(note.transcribedMs) }),
        action: hasMinutes
          ? { label: t('notes.transcribe.rest.action'), onPress: transcribeRest }
          : { label: t('common.seePlans'), onPress: () => navigation.navigate('Plans') },
      }
    case 'offline':
      return { message: t(note.isRecordedHere ? 'notes.status.savedHere' : 'notes.status.follows') }
    case 'no_engine':
    case 'late':
    case 'audio_elsewhere':
      return { message: t(`notes.status.${status.kind}.message`) }
    default: {
      const uploadedMs = Math.max(note.uploadedMs, note.savedMs > 0 ? 0 : note.audioMs)
      return {
        message: format.facts(
          note.savedMs > 0 && t('notes.progress.saved', { time: clockTime(note.savedMs) }),
          t('notes.progress.uploaded', { time: clockTime(uploadedMs) }),
          t('notes.progress.transcribed', { time: clockTime(note.transcribedMs) })
        ),
      }
    }
  }
}

/** Says how far a note's text has got and why it waits. Nothing, where all is well. */
export function NoteStatusBanner({ note }: { note: LocalNote }): ReactNode {
  const status = useNoteStatus(note)
  const line = useStatusLine(status)
  const advice = useAdvice(note, status)
  if (!line) return null
  return (
    <Banner {...advice} title={line.text} tint={line.tint} icon={ICONS[status.kind] ?? Hourglass} />
  )
}
