import Ellipsis from 'lucide-react-native/icons/ellipsis'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { MessageComposer } from '@/features/messages/components/MessageComposer'
import { MessageList } from '@/features/messages/components/MessageList'
import { useContactMenu } from '@/features/messages/hooks/useContactMenu'
import { useContacts } from '@/features/messages/hooks/useContacts'
import type { ScreenProps } from '@/navigation/stack'

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation()
  const { friendId } = route.params
  const friend = useContacts().contacts?.find((contact) => contact.friendId === friendId)
  const showMenu = useContactMenu(() => navigation.goBack())

  if (friend?.status !== 'accepted') {
    return (
      <Screen title={t('home.modes.messages')}>
        <EmptyState
          icon={UserMinus}
          title={t('messages.closed')}
          message={t('errors.not_friends')}
        />
      </Screen>
    )
  }
  return (
    <Screen
      title={friend.username}
      scroll={false}
      actions={
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => showMenu(friend)} />
      }
      footer={<MessageComposer friendId={friendId} />}
    >
      <MessageList friend={friend} />
    </Screen>
  )
}
