import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { AddFriendButton } from '@/features/messages/components/AddFriendButton'
import { ContactList, ReadContactsButton } from '@/features/messages/components/ContactList'

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('messages.contacts')}
      actions={<ReadContactsButton />}
      footer={<AddFriendButton />}
    >
      <ContactList />
    </Screen>
  )
}
