import { directionOf, type Lang, ownNameOf } from '@hearleaf/contracts'
import { useTranslation } from 'react-i18next'
import { useTheme } from '@/theme/theme'

/** Gives "English → Español". */
export function usePairName(): (from: Lang, to: Lang) => string {
  const { t } = useTranslation()
  const { direction } = useTheme()
  // Without isolates, two names of the other direction would change places around the arrow.
  const nameOf = (lang: Lang): string =>
    directionOf(lang) === direction ? ownNameOf(lang) : `\u2068${ownNameOf(lang)}\u2069`
  return (from, to) => t('languages.pair', { from: nameOf(from), to: nameOf(to) })
}
