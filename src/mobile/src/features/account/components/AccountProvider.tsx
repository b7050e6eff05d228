import type { ReactNode } from 'react'
import { useRecordingAnnouncements } from '@/features/recording/hooks/useRecordingAnnouncements'
import type { Accounts } from '../accounts'
import { AccountsContext } from '../hooks/useAccount'

type Props = { accounts: Accounts; children: ReactNode }

export function AccountProvider({ accounts, children }: Props): ReactNode {
  useRecordingAnnouncements(accounts)
  return <AccountsContext value={accounts}>{children}</AccountsContext>
}
