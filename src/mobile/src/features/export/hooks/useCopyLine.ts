import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/overlays/useToast'
import { useServices } from '@/services/context'
import { useMedicalNotices } from './useMedicalNotices'

export function useCopyLine(): (text: string) => Promise<void> {
  const { t } = useTranslation()
  const { exchange } = useServices()
  const toast = useToast()
  const notices = useMedicalNotices().map((notice) => notice.text)
  return async (text) => {
    await exchange.copyText([...notices, text].join('\n'))
    toast.show(t('common.copied'))
  }
}
