import { useIsMutating, useMutation } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { Row } from '@/components/Row'
import { Spinner } from '@/components/Spinner'
import { useAccount } from '@/features/account/hooks/useAccount'
import { EXPORT_KEY, exportAccount } from '../api/own-data'

export function ExportRow(): ReactNode {
  const { t } = useTranslation()
  const account = useAccount()
  const dialogs = useDialogs()
  const toast = useToast()
  const isBusy = useIsMutating({ mutationKey: EXPORT_KEY }) > 0
  const { mutate } = useMutation({
    mutationKey: EXPORT_KEY,
    mutationFn: () => exportAccount(account),
    onError: toast.error,
  })

  const acceptsMissingAudio = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('settings.export.unsentTitle'),
      message: t('settings.export.unsent'),
      confirmLabel: t('settings.export.anyway'),
    })

  async function start(): Promise<void> {
    if (!account.hasUnsentAudio() || (await acceptsMissingAudio())) mutate()
  }

  return (
    <Row
      leading={isBusy ? <Spinner /> : <Icon icon={Download} />}
      title={t('settings.export.title')}
      detail={t(isBusy ? 'settings.export.busy' : 'settings.export.hint')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={start}
    />
  )
}
