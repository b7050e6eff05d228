import { ownNameOf } from '@hearleaf/contracts'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/overlays/useToast'
import { useCore } from '@/core/context'
import { useSession } from '@/features/auth/hooks/useSession'
import { useAudioClaim } from '@/features/recording/hooks/useAudioClaim'
import { serverVoicesOf } from '../api/server-voices'
import { Speaker } from '../store/speaker'

/**
 * A screen's voice. It falls silent when the screen goes, and needs no account. `chosen` is the
 * voice from Settings, which can draw on the character allowance.
 */
export function useSpeaker(voice: 'device' | 'chosen' = 'device'): Speaker {
  const { t } = useTranslation()
  const core = useCore()
  const session = useSession()
  const claim = useAudioClaim()
  const toast = useToast()
  const usesServer = voice === 'chosen' && session.kind === 'signedIn'
  const [speaker] = useState(
    () =>
      new Speaker({
        voice: core.services.voice,
        serverVoices: usesServer ? serverVoicesOf(core, session.user.id) : undefined,
        claim,
        onNoVoice: (lang) => toast.show(t('voice.none', { language: ownNameOf(lang) })),
        onError: toast.error,
      })
  )
  useEffect(() => () => void speaker.stop(), [speaker])
  return speaker
}
