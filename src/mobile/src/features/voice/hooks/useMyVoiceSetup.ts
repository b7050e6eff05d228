import { myVoiceSchema, type VoicePrompt, voicePromptSchema } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { noContent } from '@/api/api-client'
import { failedWith } from '@/api/api-error'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useCore } from '@/core/context'
import { useApi } from '@/features/auth/hooks/useSession'
import { putClip } from '@/features/talk/api/put-clip'
import type { Take } from '@/features/talk/store/take'
import { MY_VOICE_KEY } from './useMyVoice'

export const VOICE_CONSENT_POINTS = ['kept', 'own', 'remove'] as const

export type MyVoiceSetup = {
  terms: string[]
  /** What to read aloud, once consent has been given. */
  prompt: VoicePrompt | null
  isBusy: boolean
  error: unknown
  agree(): void
  submit(reading: Take): void
  remove(): void
}

export function useMyVoiceSetup(): MyVoiceSetup {
  const { t } = useTranslation()
  const { queryClient, preferences } = useCore()
  const api = useApi()
  const dialogs = useDialogs()
  const [prompt, setPrompt] = useState<VoicePrompt | null>(null)
  const { mutate, isPending, error } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onError: (failure) => failedWith(failure, 'voice_prompt_expired') && setPrompt(null),
  })

  const terms = [
    ...VOICE_CONSENT_POINTS.map((point) => t(`voice.mine.${point}.message`)),
    t('voice.mine.agreed'),
  ]

  async function agree(): Promise<void> {
    const consent = { agreedAt: new Date().toISOString(), text: terms.join('\n') }
    setPrompt(await api.post('/me/voice/prompt', consent, voicePromptSchema))
  }

  async function submit(reading: Take): Promise<void> {
    const clip = await reading.wholeClip().finally(() => reading.discard())
    queryClient.setQueryData(MY_VOICE_KEY, await putClip(api, '/me/voice', clip, myVoiceSchema))
    preferences.change({ voicePref: 'myvoice' })
    setPrompt(null)
  }

  async function remove(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('voice.mine.delete.title'),
      message: t('voice.mine.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    })
    if (!isConfirmed) return
    await api.delete('/me/voice', undefined, noContent)
    queryClient.setQueryData(MY_VOICE_KEY, { recordedAt: null })
  }

  return {
    terms,
    prompt,
    isBusy: isPending,
    error,
    agree: () => mutate(agree),
    submit: (reading) => void reading.closed.then(() => mutate(() => submit(reading))),
    remove: () => mutate(remove),
  }
}
