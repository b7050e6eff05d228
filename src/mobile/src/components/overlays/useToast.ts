import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ApiError } from '@/api/api-error'
import { errorMessage } from '@/i18n/messages'
import { useServices } from '@/services/context'
import { useAnnounce } from '../useAnnounce'
import { useOverlays } from './overlays'

type Toaster = {
  show(message: string): void
  /** Says why something failed: `save().catch(toast.error)`. What no server said is a bug. */
  error(error: unknown): void
}

export function useToast(): Toaster {
  const { t } = useTranslation()
  const { crashes } = useServices()
  const overlays = useOverlays()
  const announce = useAnnounce()
  return useMemo(() => {
    function show(message: string): void {
      overlays.toast(message)
      announce(message)
    }
    return {
      show,
      error(error) {
        if (!(error instanceof ApiError)) crashes.report(error)
        show(errorMessage(t, error))
      },
    }
  }, [announce, crashes, overlays, t])
}
