import { type IdentityProof, passwordSchema } from '@hearleaf/contracts'
import { useIsMutating } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useOnline } from '@/core/context'
import { useAccount, useAccounts } from '@/features/account/hooks/useAccount'
import { ProviderButtons } from '@/features/auth/components/ProviderButtons'
import { useUser } from '@/features/auth/hooks/useSession'
import { deleteAccount, EXPORT_KEY } from '../api/own-data'

/** Asks who the user is, by password or at a provider, and then deletes. */
export function DeleteButtons(): ReactNode {
  const { t } = useTranslation()
  const accounts = useAccounts()
  const account = useAccount()
  const { hasPassword } = useUser()
  const dialogs = useDialogs()
  const toast = useToast()
  const online = useOnline()
  const isExporting = useIsMutating({ mutationKey: EXPORT_KEY }) > 0
  const question = {
    title: t('settings.delete.question'),
    message: t('settings.delete.final'),
    confirmLabel: t('common.delete'),
    destructive: true,
  }

  async function deleteWith(proof: IdentityProof): Promise<void> {
    await deleteAccount(accounts, account, proof)
    toast.show(t('settings.delete.done'))
  }

  async function confirmAndDeleteWith(proof: IdentityProof): Promise<void> {
    if (await dialogs.confirm(question)) await deleteWith(proof)
  }

  const askForPassword = (): Promise<unknown> =>
    dialogs.prompt({
      ...question,
      field: {
        label: t('auth.password'),
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoComplete: 'current-password',
      },
      schema: passwordSchema,
      onSubmit: (password) => deleteWith({ password }),
    })

  if (isExporting) return <Banner message={t('settings.delete.afterExport')} />
  if (!online) return <Banner message={t('common.waitingForConnection')} />
  if (!hasPassword) return <ProviderButtons purpose="delete" onGrant={confirmAndDeleteWith} />
  return <Button kind="danger" label={t('settings.delete.action')} onPress={askForPassword} />
}
