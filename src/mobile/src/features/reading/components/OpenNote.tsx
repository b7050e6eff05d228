import Trash from 'lucide-react-native/icons/trash'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useNote } from '@/features/notes/hooks/useNotes'
import { ReadingProvider } from './ReadingProvider'

type Props = Omit<ComponentProps<typeof ReadingProvider>, 'note'> & { noteId: string }

/** Opens a note for the screen inside it, or says that the note is gone. */
export function OpenNote({ noteId, ...props }: Props): ReactNode {
  const { t } = useTranslation()
  const note = useNote(noteId)
  if (note) return <ReadingProvider key={noteId} note={note} {...props} />
  return (
    <Screen>
      <EmptyState icon={Trash} title={t('errors.note_deleted')} />
    </Screen>
  )
}
