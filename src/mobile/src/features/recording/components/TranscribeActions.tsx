import { useNavigation } from '@react-navigation/native'
import Eraser from 'lucide-react-native/icons/eraser'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useNoteActions } from '@/features/notes/hooks/useNoteActions'
import type { LocalNote } from '@/features/notes/store/local-note'
import { LaptopButton } from '@/features/sharing/components/LaptopButton'

/** The header's buttons. Clear and Delete wait for a note to act on. */
export function TranscribeActions({ note }: { note: LocalNote | undefined }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const actions = useNoteActions()

  async function deleteAndLeave(): Promise<void> {
    if (note && (await actions.delete(note))) navigation.goBack()
  }

  return (
    <>
      <LaptopButton noteId={note?.id} />
      <IconButton
        icon={Eraser}
        label={t('notes.clear.action')}
        disabled={!note}
        onPress={() => note && void actions.clear(note)}
      />
      <IconButton
        icon={Trash}
        label={t('notes.delete.action')}
        disabled={!note}
        onPress={() => void deleteAndLeave()}
      />
    </>
  )
}
