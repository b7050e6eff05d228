import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useAudioClaim } from '@/features/recording/hooks/useAudioClaim'
import { systemClock } from '@/services/clock'
import { useServices } from '@/services/context'
import { Talk, type TalkKind } from '../store/talk'

/** A screen's microphone. It closes when the screen goes out of sight. */
export function useTalk(kind: TalkKind): Talk {
  const { t } = useTranslation()
  const services = useServices()
  const claim = useAudioClaim()
  const toast = useToast()
  const dialogs = useDialogs()

  async function offerSettings(): Promise<void> {
    const isWanted = await dialogs.confirm({
      title: t('recording.refusal.denied.title'),
      message: t('talk.denied'),
      confirmLabel: t('recording.refusal.denied.action'),
    })
    if (isWanted) await services.microphone.openSettings()
  }

  const [talk] = useState(
    () =>
      new Talk(kind, {
        services,
        clock: systemClock,
        claim,
        onDenied: () => void offerSettings().catch(toast.error),
        onNotice: (notice) => toast.show(t(`talk.notice.${notice}`)),
      })
  )
  useFocusEffect(useCallback(() => () => void talk.finish(), [talk]))
  return talk
}
