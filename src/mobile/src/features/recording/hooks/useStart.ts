import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { readFact, writeFact } from '@/db/facts'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { StartRefusal } from '../store/recorder'
import { useNextSetup } from './useSetup'

const NOTICE_SEEN = 'recording.notice-seen'

export type Start = {
  start(): void
  isStarting: boolean
  /** Why recording cannot start, or did not at the last tap. */
  refusal: StartRefusal | null
}

export function useStart(): Start {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { database, recorder } = useAccount()
  const setup = useNextSetup()

  async function passFirstNotice(): Promise<boolean> {
    if (await database.read((sql) => readFact(sql, NOTICE_SEEN))) return true
    const hasAgreed = await dialogs.confirm({
      title: t('recording.firstNotice.title'),
      message: t('recording.firstNotice.message'),
      confirmLabel: t('recording.firstNotice.confirm'),
    })
    const seenAt = new Date().toISOString()
    if (hasAgreed) await database.write(({ sql }) => writeFact(sql, NOTICE_SEEN, seenAt))
    return hasAgreed
  }

  const { mutate, isPending, data } = useMutation({
    mutationFn: async () => ((await passFirstNotice()) ? recorder.start(setup) : null),
    onError: toast.error,
  })
  const lacksConsent = setup.docType === 'medical' && !setup.consent
  return {
    start: () => mutate(),
    isStarting: isPending,
    refusal: lacksConsent ? 'consent_required' : (data ?? null),
  }
}
