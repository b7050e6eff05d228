import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { Composer } from '@/features/talk/components/Composer'
import { NoTranslationsBanner } from '@/features/talk/components/NoTranslationsBanner'
import { useDiscardGuard } from '@/navigation/useDiscardGuard'

export function MessageComposer({ friendId }: { friendId: string }): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const { messages } = useAccount()
  const [{ nativeLang: lang }] = usePreferences()
  const [draft, setDraft] = useState('')
  useDiscardGuard(draft.trim() !== '')

  function send(text: string): void {
    messages.send(friendId, { lang, text }).catch((error) => {
      setDraft(text)
      toast.error(error)
    })
  }

  return (
    <>
      <NoTranslationsBanner />
      <Composer
        label={t('messages.composer')}
        lang={lang}
        value={draft}
        onChangeText={setDraft}
        onSend={send}
      />
    </>
  )
}
