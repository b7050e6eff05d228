import { type Lang, UI_LANGUAGES } from '@hearleaf/contracts'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createFormat, localeFor } from '@/i18n/format'
import { useFormat } from '@/i18n/useFormat'
import { useServices } from '@/services/context'
import { useTheme } from '@/theme/theme'
import type { Wording } from '../utils/passage'

/** The app's words in a text's own language, where it has them, and otherwise in the interface's. */
export function useWording(textLang?: Lang): Wording {
  const { t, i18n } = useTranslation()
  const { system } = useServices()
  const format = useFormat()
  const uiLang = useTheme().lang
  const lang = UI_LANGUAGES.find((known) => known === textLang) ?? uiLang

  return useMemo(() => {
    if (lang === uiLang) return { t, lang, format }
    const inLang = i18n.getFixedT(lang)
    const locale = localeFor(lang, system.languages())
    return { t: inLang, lang, format: createFormat(locale, inLang, () => new Date()) }
  }, [format, i18n, lang, system, t, uiLang])
}
