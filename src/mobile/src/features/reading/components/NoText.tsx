import AudioLines from 'lucide-react-native/icons/audio-lines'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Eraser from 'lucide-react-native/icons/eraser'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { useOnline } from '@/core/context'
import { isBehind } from '@/features/notes/store/note-part'
import { segmentsPart } from '@/features/notes/store/segments-part'
import { useReading } from '../hooks/useReading'
import { useTranscribeAgain } from '../hooks/useTranscribeAgain'

/** Says why a page is empty, and what can be done about it. */
export function NoText(): ReactNode {
  const { t } = useTranslation()
  const { note, source } = useReading()
  const isOnline = useOnline()
  const transcribeAgain = useTranscribeAgain()

  if (source.body) return null
  if (isBehind(note, segmentsPart)) {
    if (isOnline) return <LoadingState />
    return (
      <EmptyState
        icon={CloudOff}
        tint="waiting"
        title={t('common.waitingForConnection')}
        message={t('detail.empty.notHere')}
      />
    )
  }

  const isOver = note.transcription === 'done'
  const finishedState = note.rawCleared ? 'cleared' : 'silent'
  const state = isOver || note.isClearing ? finishedState : 'waiting'
  const action = {
    label: t('notes.transcribe.again.action'),
    onPress: () => void transcribeAgain(),
  }
  return (
    <EmptyState
      icon={state === 'cleared' ? Eraser : AudioLines}
      title={t(`detail.empty.${state}.title`)}
      message={t(`detail.empty.${state}.message`)}
      action={isOver && note.audioMs > 0 ? action : undefined}
    />
  )
}
