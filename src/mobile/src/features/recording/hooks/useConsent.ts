import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'

export const CONSENT_POINTS = ['ask', 'server', 'draft'] as const

type ConsentForm = { wording: string[]; agree(): void; isSaving: boolean }

/** Stores the wording that was shown and the time, for an existing note or for the next recording. */
export function useConsent(noteId: string | undefined): ConsentForm {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const { editor, recorder } = useAccount()
  const wording = [
    t('notes.medical.draft'),
    t('notes.medical.notARecord'),
    ...CONSENT_POINTS.map((point) => t(`recording.consent.${point}.message`)),
    t('recording.consent.agreed'),
  ]

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const consent = { agreedAt: new Date().toISOString(), text: wording.join('\n') }
      if (noteId) await editor.change(noteId, { docType: 'medical', consent })
      else recorder.choices.setState({ docType: 'medical', consent })
    },
    onSuccess: () => navigation.goBack(),
    onError: toast.error,
  })
  return { wording, agree: () => mutate(), isSaving: isPending }
}
