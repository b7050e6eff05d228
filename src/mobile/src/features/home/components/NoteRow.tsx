import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconTile } from '@/components/IconTile'
import { Row } from '@/components/Row'
import { useImportStatus } from '@/features/import/hooks/useImportStatus'
import { usePairName } from '@/features/languages/hooks/usePairName'
import { useOpenActions } from '@/features/minutes/hooks/useOpenActions'
import { useNoteTitle } from '@/features/notes/hooks/useNotes'
import { useNoteStatus, useNoteStatusLine } from '@/features/notes/hooks/useNoteStatus'
import type { LocalNote } from '@/features/notes/store/local-note'
import { DOC_TYPE_ICONS } from '@/features/notes/utils/doc-types'
import { isTranslated } from '@/features/recording/hooks/useLiveTranslation'
import { useRecording } from '@/features/recording/hooks/useRecording'
import { useFormat } from '@/i18n/useFormat'
import { TINTS } from '@/theme/palettes'

export function NoteRow({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const format = useFormat()
  const pairName = usePairName()
  const title = useNoteTitle(note)
  const ownStatus = useNoteStatusLine(note)
  const status = useImportStatus(note.id) ?? ownStatus
  const openActions = useOpenActions(note)
  const isBeingRecorded = useRecording('noteId') === note.id
  const isWaiting = useNoteStatus(note).kind === 'offline' && !isBeingRecorded

  const tint = status?.tint ?? 'neutral'
  const length = !isBeingRecorded && note.durationMs > 0 && format.duration(note.durationMs)
  const facts = status
    ? [status.text]
    : [
        format.day(note.createdAt),
        openActions > 0 && t('meeting.openActions', { count: openActions }),
        isTranslated(note) && pairName(note.sourceLang, note.targetLang),
      ]

  return (
    <Row
      bold
      title={title}
      titleLang={note.title ? note.sourceLang : undefined}
      titleLines={2}
      detail={format.facts(length, ...facts)}
      detailTone={tint === 'neutral' ? 'muted' : TINTS[tint].ink}
      leading={<IconTile icon={isWaiting ? CloudOff : DOC_TYPE_ICONS[note.docType]} tint={tint} />}
      onPress={() =>
        isBeingRecorded ? navigate('Transcribe') : navigate('NoteDetail', { noteId: note.id })
      }
    />
  )
}
