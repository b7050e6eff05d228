import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePaidFeature } from '@/features/plans/hooks/usePaidFeature'
import { useReading } from '@/features/reading/hooks/useReading'

/** "Format with AI" for the open note. Without a plan it opens Plans, and sends nothing. */
export function useFormatting(): { needsPlan: boolean; format(): void } {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { documents } = useAccount()
  const { note, document, choose } = useReading()
  const { needsPlan, attempt } = usePaidFeature('format')

  async function format(): Promise<void> {
    const isEdited = document?.confirmed?.edited || document?.hasUnsentEdits
    const question = {
      title: t('documents.format.replaceEdits.title'),
      message: t('documents.format.replaceEdits.message'),
      confirmLabel: t('documents.format.replaceEdits.confirm'),
      destructive: true,
    }
    if (isEdited && !(await dialogs.confirm(question))) return
    choose({ tab: 'formatted' })
    await documents.format(note, document)
  }

  return { needsPlan, format: () => attempt(() => void format().catch(toast.error)) }
}
