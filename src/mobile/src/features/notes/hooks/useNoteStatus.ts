import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useOnline } from '@/core/context'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useFormat } from '@/i18n/useFormat'
import type { Tint } from '@/theme/palettes'
import type { LocalNote } from '../store/local-note'
import { type NoteStatus, statusOf } from '../utils/note-status'

export type StatusLine = { text: string; tint: Tint }

export function useNoteStatus(note: LocalNote): NoteStatus {
  const { outbox } = useAccount()
  const entries = useStore(outbox.store, (lanes) => lanes[note.id]) ?? []
  return statusOf(note, {
    isOnline: useOnline(),
    hasUploads: entries.some((entry) => outbox.isUpload(entry)),
    refusal: entries.find((entry) => entry.refusal)?.refusal ?? null,
  })
}

/** A status in a few words, or null where there is nothing to say. */
export function useStatusLine(status: NoteStatus): StatusLine | null {
  const { t } = useTranslation()
  const format = useFormat()
  switch (status.kind) {
    case 'live':
    case 'done':
      return null
    case 'offline':
      return { text: t('common.waitingForConnection'), tint: 'waiting' }
    case 'uploading':
    case 'transcribing': {
      const percent = format.percent(status.fraction)
      return { text: t(`notes.status.${status.kind}.title`, { percent }), tint: 'neutral' }
    }
    case 'refused':
    case 'failed':
      return { text: t(`notes.status.${status.kind}.title`), tint: 'danger' }
    default:
      return { text: t(`notes.status.${status.kind}.title`), tint: 'waiting' }
  }
}

/** What a list says of a note that is not simply finished. */
export function useNoteStatusLine(note: LocalNote): StatusLine | null {
  const { t } = useTranslation()
  const line = useStatusLine(useNoteStatus(note))
  const phase = useStore(useAccount().recorder.store, (view) =>
    view?.noteId === note.id ? view.phase : null
  )
  if (phase) {
    return {
      text: t(`recording.phase.${phase}`),
      tint: phase === 'recording' ? 'danger' : 'waiting',
    }
  }
  if (line || note.state === 'stopped' || note.isRecordedHere) return line
  return { text: t('notes.status.openElsewhere'), tint: 'waiting' }
}
