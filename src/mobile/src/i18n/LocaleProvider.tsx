import type { Lang } from '@hearleaf/contracts'
import type { i18n as I18n } from 'i18next'
import { type ReactNode, useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { useServices } from '@/services/context'
import { createFormat, localeFor } from './format'
import { FormatContext } from './useFormat'

type Props = { i18n: I18n; lang: Lang; children: ReactNode }

export function LocaleProvider({ i18n, lang, children }: Props): ReactNode {
  const { system } = useServices()
  const format = useMemo(
    () => createFormat(localeFor(lang, system.languages()), i18n.getFixedT(lang), () => new Date()),
    [i18n, lang, system]
  )
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  )
}
