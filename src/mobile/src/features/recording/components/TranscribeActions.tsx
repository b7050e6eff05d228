import { useIsFocused, useNavigation } from '@react-navigation/native'
import Eraser from 'lucide-react-native/icons/eraser'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Sheet } from '@/components/overlays/Sheet'
import { useNoteActions } from '@/features/notes/hooks/useNoteActions'
import type { LocalNote } from '@/features/notes/store/local-note'
import { LaptopButton } from '@/features/sharing/components/LaptopButton'
import { useTheme } from '@/theme/theme'
import { NoteSetupControls } from './SetupControls'

/** The header's buttons. Clear and Delete wait for a note to act on. */
export function TranscribeActions({ note }: { note: LocalNote | undefined }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const actions = useNoteActions()
  const { isCramped } = useTheme()

  async function deleteAndLeave(): Promise<void> {
    if (note && (await actions.delete(note))) navigation.goBack()
  }

  return (
    <>
      {note && isCramped && <SetupButton note={note} />}
      <LaptopButton noteId={note?.id} />
      <IconButton
        icon={Eraser}
        label={t('common.clear')}
        disabled={!note}
        onPress={() => note && void actions.clear(note)}
      />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        disabled={!note}
        onPress={() => void deleteAndLeave()}
      />
    </>
  )
}

function SetupButton({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  // A sheet would cover the Consent screen that one of its choices opens.
  const isFocused = useIsFocused()
  const title = t('recording.setup')
  return (
    <>
      <IconButton icon={SlidersHorizontal} label={title} onPress={() => setOpen(true)} />
      {isOpen && isFocused && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <NoteSetupControls note={note} />
        </Sheet>
      )}
    </>
  )
}
