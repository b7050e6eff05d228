import type { ShareSession } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Inline } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'

export function ShareActions({ share }: { share: ShareSession }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const { shares, services } = useAccount()
  const stopping = useMutation({
    mutationFn: () => shares.close(share.noteId),
    onSuccess() {
      navigation.goBack()
      toast.show(t('sharing.stopped'))
    },
    onError: toast.error,
  })
  const send = (): void =>
    void services.exchange.shareText(share.url, t('sharing.link.subject')).catch(toast.error)

  return (
    <Inline wrap>
      <Button
        grow
        kind="softDanger"
        label={t('sharing.stop')}
        busy={stopping.isPending}
        onPress={() => stopping.mutate()}
      />
      <Button grow icon={Share} label={t('sharing.link.share')} onPress={send} />
    </Inline>
  )
}
