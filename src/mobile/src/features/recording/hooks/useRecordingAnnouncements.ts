import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAnnounce } from '@/components/useAnnounce'
import type { Accounts } from '@/features/account/accounts'

/** Lets someone who is not looking know that recording started, broke off, resumed or stopped. */
export function useRecordingAnnouncements(accounts: Accounts): void {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const { account } = useStore(accounts.store)

  useEffect(
    () =>
      account?.recorder.store.subscribe((view, before) => {
        const phase = view?.phase
        if (phase === before?.phase || phase === 'waiting' || phase === 'saving') return
        const vibration = phase === 'interrupted' ? 'warning' : 'tap'
        if (phase) announce(t(`recording.phase.${phase}`), vibration)
        else if (before?.positionMs) announce(t('recording.stopped'), 'success')
      }),
    [account, announce, t]
  )
}
