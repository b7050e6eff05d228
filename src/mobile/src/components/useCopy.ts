import { useTranslation } from 'react-i18next'
import { useServices } from '@/services/context'
import { useToast } from './overlays/useToast'

/** Puts a text on the clipboard, and says so. */
export function useCopy(): (text: string) => void {
  const { t } = useTranslation()
  const { exchange } = useServices()
  const toast = useToast()
  return (text) =>
    void exchange.copyText(text).then(() => toast.show(t('common.copied')), toast.error)
}
