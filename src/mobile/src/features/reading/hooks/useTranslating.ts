import { LANGUAGES } from '@hearleaf/contracts'
import { useTranslation } from 'react-i18next'
import { usePickLanguage } from '@/features/languages/hooks/usePickLanguage'
import { type TranslateInto, useTranslateInto } from '@/features/notes/hooks/useTranslateInto'
import { useReading } from './useReading'

export function useTranslating(): TranslateInto & { chooseLanguage(): void } {
  const { t } = useTranslation()
  const pickLanguage = usePickLanguage()
  const { note } = useReading()
  const translating = useTranslateInto(note.id)

  async function chooseLanguage(): Promise<void> {
    const lang = await pickLanguage({
      title: t('languages.to'),
      from: note.sourceLang,
      value: note.targetLang,
      languages: LANGUAGES.filter((other) => other !== note.sourceLang),
    })
    if (lang) translating.translateInto(lang)
  }

  return { ...translating, chooseLanguage: () => void chooseLanguage() }
}
