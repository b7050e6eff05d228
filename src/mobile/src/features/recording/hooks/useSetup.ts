import { useNavigation } from '@react-navigation/native'
import { useStore } from 'zustand'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useDocTypeMenu, useNoteActions } from '@/features/notes/hooks/useNoteActions'
import { useTranslateInto } from '@/features/notes/hooks/useTranslateInto'
import type { LocalNote, NoteSetup } from '@/features/notes/store/local-note'

export type SetupForm = {
  setup: NoteSetup
  changeType(): Promise<unknown>
  changeLanguages(
    changes: Partial<Pick<NoteSetup, 'sourceLang' | 'targetLang' | 'translate'>>
  ): void
}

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

export function useNextSetupForm(): SetupForm {
  const navigation = useNavigation()
  const chooseType = useDocTypeMenu()
  const { choices } = useAccount().recorder
  const setup = useNextSetup()
  return {
    setup,
    async changeType() {
      const docType = await chooseType(setup.docType)
      if (docType) choices.setState({ docType, consent: null })
      if (docType === 'medical') navigation.navigate('Consent')
    },
    changeLanguages: (changes) => choices.setState(changes),
  }
}

export function useNoteSetupForm(note: LocalNote): SetupForm {
  const toast = useToast()
  const actions = useNoteActions()
  const { editor } = useAccount()
  const { translateInto } = useTranslateInto(note.id)
  return {
    setup: note,
    changeType: () => actions.changeType(note),
    changeLanguages({ targetLang = note.targetLang, ...others }) {
      // A second language has a cost, which the user sees first.
      const isSecond = targetLang !== note.targetLang && note.translationQuality !== null
      editor.change(note.id, isSecond ? others : { ...others, targetLang }).catch(toast.error)
      if (isSecond) translateInto(targetLang)
    },
  }
}
