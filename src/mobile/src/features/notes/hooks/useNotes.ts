import type { Lang } from '@hearleaf/contracts'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useFormat } from '@/i18n/useFormat'
import { useTheme } from '@/theme/theme'
import type { LocalNote } from '../store/local-note'

/** Newest first. */
export function useNoteList(): readonly LocalNote[] {
  return useStore(useAccount().notes.store)
}

export function useIsFirstSyncPending(): boolean {
  return useStore(useAccount().sync.store, ({ hasAsked }) => !hasAsked)
}

/** Undefined once the note has been deleted. */
export function useNote(noteId: string | undefined): LocalNote | undefined {
  const { notes } = useAccount()
  return useStore(notes.store, () => (noteId ? notes.get(noteId) : undefined))
}

/** A note without a name goes by its type and the time at which it began. */
export function useTitleOf(): (note: LocalNote) => { text: string; lang: Lang } {
  const { t } = useTranslation()
  const format = useFormat()
  const { lang } = useTheme()
  return ({ title, sourceLang, docType, createdAt }) => {
    if (title) return { text: title, lang: sourceLang }
    const type = t(`notes.type.${docType}`)
    return { text: t('notes.untitled', { type, time: format.time(createdAt) }), lang }
  }
}

export function useNoteTitle(note: LocalNote): string {
  return useTitleOf()(note).text
}
