import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useAccount, useAccounts } from './useAccount'

/** Asks first where audio would stay behind on this phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const accounts = useAccounts()
  const account = useAccount()
  const { recorder } = account

  const confirm = (): Promise<boolean> =>
    dialogs.confirm({
      title: t(recorder.current ? 'account.signOut.recording' : 'account.signOut.unsent'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
      destructive: true,
    })

  return async () => {
    if (!account.hasUnsentAudio() || (await confirm())) await accounts.signOut(account)
  }
}
