import type { ErrorCode } from '@hearleaf/contracts'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useOnline } from '@/core/context'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { StatusLine } from '@/features/notes/hooks/useNoteStatus'
import { useFormat } from '@/i18n/useFormat'
import { uploadImport } from '../api/operations'

export type ImportStatus = StatusLine &
  (
    | { kind: 'refused'; code: ErrorCode }
    | { kind: 'offline' }
    | { kind: 'sending'; fraction: number }
  )

/** Null unless the note's file is still on its way to the server. */
export function useImportStatus(noteId: string): ImportStatus | null {
  const { t } = useTranslation()
  const format = useFormat()
  const isOnline = useOnline()
  const { imports, outbox } = useAccount()
  const fraction = useStore(imports.progress, (sent) => sent[noteId] ?? 0)
  const entry = useStore(outbox.store, (lanes) =>
    lanes[noteId]?.find(({ kind }) => kind === uploadImport.kind)
  )

  if (!entry) return null
  if (entry.refusal) {
    return { kind: 'refused', code: entry.refusal, text: t('detail.import.failed'), tint: 'danger' }
  }
  if (!isOnline) return { kind: 'offline', text: t('common.waitingForConnection'), tint: 'waiting' }
  const text =
    fraction < 1
      ? t('notes.status.uploading.title', { percent: format.percent(fraction) })
      : t('detail.import.reading')
  return { kind: 'sending', fraction, text, tint: 'neutral' }
}
