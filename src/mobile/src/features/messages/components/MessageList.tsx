import type { Contact, Message } from '@hearleaf/contracts'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { useToast } from '@/components/overlays/useToast'
import { useOnline } from '@/core/context'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useUser } from '@/features/auth/hooks/useSession'
import { Bubble } from '@/features/talk/components/Bubble'
import { BubbleList } from '@/features/talk/components/BubbleList'
import { UnsentBubble } from '@/features/talk/components/UnsentBubble'
import type { Speaker } from '@/features/voice/store/speaker'
import { useFormat } from '@/i18n/useFormat'
import { laneOf } from '../api/operations'
import { useConversation } from '../hooks/useConversation'

export function MessageList({ friend }: { friend: Contact }): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const account = useAccount()
  const { messages, unsent, speaker } = useConversation(friend)
  if (!messages) return <LoadingState />

  const { friendId, username: name } = friend
  const queue = {
    retry: () => account.outbox.retry(laneOf(friendId)),
    remove: (id: string) => void account.messages.discard(friendId, id).catch(toast.error),
  }
  return (
    <BubbleList
      lines={messages}
      unsent={unsent}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t('messages.empty.title')}
          message={t('messages.empty.message', { name })}
        />
      }
      renderLine={(message) => (
        <MessageBubble friendId={friendId} message={message} speaker={speaker} />
      )}
      renderUnsent={(line) => <UnsentBubble unsent={line} queue={queue} />}
    />
  )
}

type BubbleProps = { friendId: string; message: Message; speaker: Speaker }

/** After a change of language, each earlier message is translated anew as it comes into view. */
function MessageBubble({ friendId, message, speaker }: BubbleProps): ReactNode {
  const format = useFormat()
  const account = useAccount()
  const isOnline = useOnline()
  const { nativeLang } = useUser()
  const { id, senderId, targetLang, createdAt } = message
  const isOwn = senderId !== friendId
  const isOutdated = !isOwn && targetLang !== nativeLang

  useEffect(() => {
    if (!isOutdated || !isOnline) return
    account.messages.retranslate(friendId, id).catch((error) => account.report(error))
  }, [account, friendId, id, isOutdated, isOnline])

  return (
    <Bubble
      line={message}
      isOwn={isOwn}
      caption={format.dayAndTime(createdAt)}
      speaker={speaker}
      onRetry={() => account.messages.retranslate(friendId, id)}
    />
  )
}
