import { useTranslation } from 'react-i18next'
import { usePickLanguage } from '@/features/languages/hooks/usePickLanguage'
import { useNoteActions } from '@/features/notes/hooks/useNoteActions'
import { useReading } from './useReading'

/** Asks which language was spoken, since a wrong one is the usual reason, and then shows the cost. */
export function useTranscribeAgain(): () => Promise<void> {
  const { t } = useTranslation()
  const { note } = useReading()
  const actions = useNoteActions()
  const pickLanguage = usePickLanguage()
  return async () => {
    const title = t('languages.spoken')
    const lang = await pickLanguage({ title, heard: true, value: note.sourceLang })
    if (lang) await actions.transcribe(note, 'again', lang)
  }
}
