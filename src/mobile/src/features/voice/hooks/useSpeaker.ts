import { ownNameOf } from '@hearleaf/contracts'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/overlays/useToast'
import { useAudioClaim } from '@/features/recording/hooks/useAudioClaim'
import { useServices } from '@/services/context'
import { Speaker } from '../store/speaker'

/** A screen's voice. It falls silent when the screen goes, and needs no account. */
export function useSpeaker(): Speaker {
  const { t } = useTranslation()
  const { voice } = useServices()
  const claim = useAudioClaim()
  const toast = useToast()
  const [speaker] = useState(
    () =>
      new Speaker({
        voice,
        claim,
        onNoVoice: (lang) => toast.show(t('voice.none', { language: ownNameOf(lang) })),
        onError: toast.error,
      })
  )
  useEffect(() => () => void speaker.stop(), [speaker])
  return speaker
}
