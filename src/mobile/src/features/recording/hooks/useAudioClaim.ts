import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useAccounts } from '@/features/account/hooks/useAccount'

/**
 * Gives the function that hands the audio back, or null where a recording keeps it. `stop` is called
 * when something else takes over. What nobody tapped for, such as auto-read, passes `ask: false`.
 */
export type ClaimAudio = (
  stop: () => unknown,
  options?: { ask: boolean }
) => Promise<(() => void) | null>

/** Call what it gives before using the microphone or the speaker. It works signed out too. */
export function useAudioClaim(): ClaimAudio {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const accounts = useAccounts()

  return useCallback(
    async (stop, { ask } = { ask: true }) => {
      const recorder = accounts.store.getState().account?.recorder
      if (recorder?.current && recorder.store.getState()?.phase !== 'paused') {
        const question = {
          title: t('recording.pauseFirst.title'),
          message: t('recording.pauseFirst.message'),
          confirmLabel: t('recording.pause'),
          cancelLabel: t('recording.pauseFirst.cancel'),
        }
        if (!ask || !(await dialogs.confirm(question))) return null
        await recorder.current?.pause()
      }
      return accounts.arbiter.take(stop)
    },
    [accounts, dialogs, t]
  )
}
