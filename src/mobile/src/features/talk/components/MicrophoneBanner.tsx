import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Banner } from '@/components/Banner'
import { useToast } from '@/components/overlays/useToast'
import { useServices } from '@/services/context'
import type { Talk } from '../store/talk'

export function MicrophoneBanner({ talk }: { talk: Talk }): ReactNode {
  const { t } = useTranslation()
  const { microphone } = useServices()
  const toast = useToast()
  const isDenied = useStore(talk.store, (state) => state.isDenied)
  if (!isDenied) return null
  return (
    <Banner
      icon={MicOff}
      message={t('talk.denied')}
      action={{
        label: t('recording.refusal.denied.action'),
        onPress: () => void microphone.openSettings().catch(toast.error),
      }}
      onDismiss={() => talk.dismissDenial()}
    />
  )
}
