import { ownNameOf } from '@hearleaf/contracts'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useToast } from '@/components/overlays/useToast'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import { Composer } from '@/features/talk/components/Composer'
import { TalkButton } from '@/features/talk/components/TalkButton'
import type { Take } from '@/features/talk/store/take'
import { useTheme } from '@/theme/theme'
import type { LiveRoom } from '../hooks/useLiveRoom'

export function RoomControls({ live: { visit, talk } }: { live: LiveRoom }): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const isTyping = useKeyboardOpen()
  const { isCramped } = useTheme()
  const isListening = useStore(talk.store, (state) => state.isListening)
  const [draft, setDraft] = useState('')
  const { listenLang } = visit.admission

  function send(take: Take): void {
    visit.sendSpoken(take).catch((error) => {
      if (take.isOpen) void talk.finish()
      toast.error(error)
    })
  }

  const talkButton = (
    <TalkButton compact={isCramped} talk={talk} label={t('talk.hold')} onTake={send} />
  )
  return (
    <>
      <Composer
        label={t('talk.typeIn', { language: ownNameOf(listenLang) })}
        lang={listenLang}
        value={draft}
        readOnly={isCramped && isListening}
        isListening={isCramped && isListening}
        talkButton={isCramped && talkButton}
        onChangeText={setDraft}
        onSend={(words) => visit.sendTyped(words)}
      />
      {!isCramped && (isListening || !isTyping) && talkButton}
    </>
  )
}
