import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '../store/local-note'
import { heldVersionOf } from '../store/note-part'
import { readTranslation, translationPart } from '../store/translation-part'
import type { HeldTranslation } from '../store/translations.table'

/** What the phone holds of the translation into the note's target language, if anything. */
export function useNoteTranslation(note: LocalNote): HeldTranslation | null {
  const { database } = useAccount()
  const { data } = useQuery({
    queryKey: ['note-translation', note.id, note.revision, heldVersionOf(note, translationPart)],
    queryFn: () => database.read((sql) => readTranslation(sql, note.id)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  return data?.lang === note.targetLang ? data : null
}
