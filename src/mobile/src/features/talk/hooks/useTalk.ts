import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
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
  const [talk] = useState(
    () =>
      new Talk(kind, {
        services,
        clock: systemClock,
        claim,
        onNotice: (notice) => toast.show(t(`talk.notice.${notice}`)),
      })
  )
  useFocusEffect(useCallback(() => () => void talk.finish(), [talk]))
  return talk
}
