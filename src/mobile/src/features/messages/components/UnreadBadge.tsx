import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { useContacts } from '../hooks/useContacts'

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation()
  return count > 0 && <Badge label={t('messages.unread', { count })} />
}

export function AllUnreadBadge(): ReactNode {
  const { contacts = [] } = useContacts()
  return <UnreadBadge count={contacts.reduce((sum, { unread }) => sum + unread, 0)} />
}
