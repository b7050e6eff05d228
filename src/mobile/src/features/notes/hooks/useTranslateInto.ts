import { type Lang, noteTranslationCostSchema, ownNameOf } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { failedWith } from '@/api/api-error'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'

export type TranslateInto = { isBusy: boolean; translateInto(lang: Lang): void }

/** Starts, retries or moves a note's translation. Whatever costs something is asked first. */
export function useTranslateInto(noteId: string): TranslateInto {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const { api, editor } = useAccount()

  async function acceptsCost(lang: Lang): Promise<boolean> {
    const path = `/notes/${noteId}/translation/cost`
    const { translations } = await api.get(path, noteTranslationCostSchema, { params: { lang } })
    if (translations === 0) return true
    return dialogs.confirm({
      title: t('detail.translation.cost.title', { language: ownNameOf(lang) }),
      message: t('detail.translation.cost.message', { count: translations }),
      confirmLabel: t('translate.action'),
    })
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(lang: Lang) {
      if (await acceptsCost(lang)) await editor.translate(noteId, lang)
    },
    onError(error) {
      if (failedWith(error, 'out_of_translations')) navigation.navigate('Plans')
      toast.error(error)
    },
  })
  return { isBusy: isPending, translateInto: mutate }
}
