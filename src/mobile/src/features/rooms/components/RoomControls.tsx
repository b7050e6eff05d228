import { ownNameOf } from '@hearleaf/contracts'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useToast } from '@/components/overlays/useToast'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import { Composer } from '@/features/talk/components/Composer'
import { MicrophoneBanner } from '@/features/talk/components/MicrophoneBanner'
import { TalkButton } from '@/features/talk/components/TalkButton'
import type { Take } from '@/features/talk/store/take'
import type { LiveRoom } from '../hooks/useLiveRoom'

export function RoomControls({ live: { visit, talk } }: { live: LiveRoom }): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const isTyping = useKeyboardOpen()
  const isListening = useStore(talk.store, (state) => state.isListening)
  const [draft, setDraft] = useState('')
  const { listenLang } = visit.admission

  function send(take: Take): void {
    visit.sendSpoken(take).catch((error) => {
      if (take.isOpen) void talk.finish()
      toast.error(error)
    })
  }

  return (
    <>
      <MicrophoneBanner talk={talk} />
      <Composer
        label={t('talk.typeIn', { language: ownNameOf(listenLang) })}
        lang={listenLang}
        value={draft}
        onChangeText={setDraft}
        onSend={(words) => visit.sendTyped(words)}
      />
      {(isListening || !isTyping) && (
        <TalkButton talk={talk} label={t('talk.hold')} onTake={send} />
      )}
    </>
  )
}
