import type { Contact } from '@hearleaf/contracts'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState'
import { Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useOnline } from '@/core/context'
import { useUser } from '@/features/auth/hooks/useSession'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import { useContacts } from '../hooks/useContacts'
import { ContactRow } from './ContactRow'

const SECTIONS: Contact['status'][] = ['incoming', 'accepted', 'pending', 'blocked']

export function ReadContactsButton(): ReactNode {
  const { t } = useTranslation()
  const { contacts = [] } = useContacts()

  function linesOf(section: Contact['status']): string[] {
    const people = contacts
      .filter(({ status }) => status === section)
      .flatMap(({ username, unread }) =>
        unread > 0 ? [username, t('messages.unread', { count: unread })] : [username]
      )
    return people.length > 0 ? [t(`messages.sections.${section}`), ...people] : []
  }

  return (
    <ReadScreenButton disabled={contacts.length === 0} lines={() => SECTIONS.flatMap(linesOf)} />
  )
}

export function ContactList(): ReactNode {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const { username } = useUser()
  const { contacts, error, retry } = useContacts()
  if (!contacts) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />

  const sections = SECTIONS.filter((section) => contacts.some(({ status }) => status === section))
  return (
    <>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          title={t('common.waitingForConnection')}
          message={t('messages.offline')}
        />
      )}
      {sections.length === 0 && (
        <EmptyState
          icon={Users}
          title={t('messages.noFriends.title')}
          message={t('messages.noFriends.message', { name: username })}
        />
      )}
      {sections.map((section) => (
        <Stack key={section} gap="none">
          <Text variant="heading">{t(`messages.sections.${section}`)}</Text>
          {contacts
            .filter(({ status }) => status === section)
            .map((contact) => (
              <ContactRow key={contact.friendId} contact={contact} />
            ))}
        </Stack>
      ))}
    </>
  )
}
