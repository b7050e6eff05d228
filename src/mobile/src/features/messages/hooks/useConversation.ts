import type { Contact, Message } from '@hearleaf/contracts'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { ApiError } from '@/api/api-error'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import type { Unsent } from '@/features/talk/store/send-queue'
import { arrivalOf } from '@/features/talk/utils/line'
import { useAutoRead } from '@/features/voice/hooks/useAutoRead'
import { useSpeaker } from '@/features/voice/hooks/useSpeaker'
import type { Speaker } from '@/features/voice/store/speaker'
import { laneOf, sendMessage } from '../api/operations'

type Conversation = { messages: readonly Message[] | undefined; unsent: Unsent[]; speaker: Speaker }

function useUnsent(friendId: string): Unsent[] {
  const entries = useStore(useAccount().outbox.store, (lanes) => lanes[laneOf(friendId)])
  return useMemo(
    () =>
      (entries ?? [])
        .filter(({ kind }) => kind === sendMessage.kind)
        .map(({ payload, refusal }) => ({
          ...sendMessage.payload.parse(payload),
          failure: refusal && new ApiError(refusal),
        })),
    [entries]
  )
}

/** While it is open, the friend's messages count as read, and auto-read speaks the new ones. */
export function useConversation({ friendId }: Contact): Conversation {
  const account = useAccount()
  const toast = useToast()
  const [{ autoRead }] = usePreferences()
  const speaker = useSpeaker('chosen')
  const messages = useStore(account.messages.store, (held) => held[friendId])
  const received = useMemo(
    () => messages?.filter(({ senderId }) => senderId === friendId),
    [messages, friendId]
  )
  const arrivals = useMemo(() => received?.map((message) => arrivalOf(message)), [received])
  const lastIndex = received?.at(-1)?.index

  useEffect(
    () => void account.messages.open(friendId).catch(toast.error),
    [account, friendId, toast]
  )
  useEffect(() => {
    if (lastIndex === undefined) return
    account.contacts.markRead(friendId, lastIndex).catch((error) => account.report(error))
  }, [account, friendId, lastIndex])
  useAutoRead(arrivals, { speaker, isOn: autoRead })

  return { messages, unsent: useUnsent(friendId), speaker }
}
