import { useNavigation } from '@react-navigation/native'
import { useStore } from 'zustand'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useDocTypeMenu, useNoteActions } from '@/features/notes/hooks/useNoteActions'
import type { NoteSetup } from '@/features/notes/store/local-note'
import { useRecordedNote } from './useRecording'

export type LanguageChanges = Partial<Pick<NoteSetup, 'sourceLang' | 'targetLang' | 'translate'>>

type SetupChanges = { changeType(): Promise<void>; changeLanguages(changes: LanguageChanges): void }

/** What the next recording or import starts with: the last note's choices, unless others were made. */
export function useNextSetup(): NoteSetup {
  const { notes, recorder } = useAccount()
  const [{ nativeLang }] = usePreferences()
  const last = useStore(notes.store, ([newest]) => newest)
  return {
    docType: last && last.docType !== 'medical' ? last.docType : 'lecture',
    sourceLang: last?.sourceLang ?? nativeLang,
    targetLang: last?.translate ? last.targetLang : nativeLang,
    translate: last?.translate ?? false,
    consent: null,
    ...useStore(recorder.choices),
  }
}

/** The choices of the recording in progress, or else of the next one. */
export function useSetup(): NoteSetup {
  const next = useNextSetup()
  return useRecordedNote() ?? next
}

export function useSetupChanges(): SetupChanges {
  const navigation = useNavigation()
  const toast = useToast()
  const actions = useNoteActions()
  const chooseType = useDocTypeMenu()
  const { editor, recorder } = useAccount()
  const note = useRecordedNote()
  const next = useNextSetup()

  if (note) {
    return {
      changeType: async () => void (await actions.changeType(note)),
      changeLanguages: (changes) => void editor.change(note.id, changes).catch(toast.error),
    }
  }
  return {
    async changeType() {
      const docType = await chooseType(next.docType)
      if (docType) recorder.choices.setState({ docType, consent: null })
      if (docType === 'medical') navigation.navigate('Consent')
    },
    changeLanguages: (changes) => recorder.choices.setState(changes),
  }
}
