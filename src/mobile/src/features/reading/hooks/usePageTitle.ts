import { useNoteTitle } from '@/features/notes/hooks/useNotes'
import { useReading } from './useReading'

/** The name of the page on show. A recipe goes by its dish, and a title that has a translation by that. */
export function usePageTitle(): string {
  const { note, source } = useReading()
  const { view, body, translation } = source
  const noteTitle = useNoteTitle(note)
  const title = (view.text === 'notes' && body?.kind === 'recipe' && body.title) || noteTitle
  if (!view.isTranslated) return title
  return translation?.document.find(({ original }) => original === title)?.text ?? title
}
