import { useDocument } from '@/features/documents/hooks/useDocument'
import type { LocalNote } from '@/features/notes/store/local-note'

/** How many actions of a meeting are not ticked off. */
export function useOpenActions(note: LocalNote): number {
  const isWanted = note.docType === 'meeting' && note.documentVersion > 0
  const body = useDocument(note, isWanted)?.body
  return isWanted && body?.kind === 'meeting' ? body.actions.filter(({ done }) => !done).length : 0
}
