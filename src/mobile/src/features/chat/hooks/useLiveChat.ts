import type { ChatSide, ChatTurn, Lang } from '@hearleaf/contracts'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useDefaultPair } from '@/features/talk/hooks/useDefaultPair'
import { useTalk } from '@/features/talk/hooks/useTalk'
import type { Talk } from '@/features/talk/store/talk'
import { arrivalOf, type Line } from '@/features/talk/utils/line'
import { useAutoRead } from '@/features/voice/hooks/useAutoRead'
import { useSpeaker } from '@/features/voice/hooks/useSpeaker'
import type { Speaker } from '@/features/voice/store/speaker'

export type ChatView = {
  languages: Record<ChatSide, Lang>
  speaksReplies: boolean
  speaker: Speaker
  talk: Talk
  canClear: boolean
  setSpeaksReplies(isOn: boolean): void
  clear(): void
}

export const lineOfTurn = (turn: ChatTurn): Line => ({ ...turn, text: turn.original })

export function useLiveChat(): ChatView {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { chat } = useAccount()
  const state = useStore(chat.store)
  const [{ autoRead }] = usePreferences()
  const { sourceLang, targetLang } = useDefaultPair()
  const speaker = useSpeaker('chosen')
  const talk = useTalk('turn')
  const speaksReplies = state.speaksReplies ?? autoRead

  const arrivals = useMemo(
    () => state.turns.map((turn) => arrivalOf(lineOfTurn(turn), turn.side === 'a')),
    [state.turns]
  )
  useAutoRead(arrivals, { speaker, talk, isOn: speaksReplies })

  async function clear(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('chat.clear.title'),
      message: t('chat.clear.message'),
      confirmLabel: t('common.clear'),
      destructive: true,
    })
    if (isConfirmed) await Promise.all([chat.clear(), speaker.stop()])
  }

  return {
    languages: state.languages ?? { a: sourceLang, b: targetLang },
    speaksReplies,
    speaker,
    talk,
    canClear: state.turns.length > 0,
    setSpeaksReplies: (isOn) => chat.store.setState({ speaksReplies: isOn }),
    clear: () => void clear().catch(toast.error),
  }
}
