import type { ProviderGrant } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { failedWith } from '@/api/api-error'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useCore } from '@/core/context'
import { errorMessage } from '@/i18n/messages'
import { useSignInOptions } from '../api/sign-in-options'
import { visitProvider } from '../api/visit-provider'

type Props = { purpose: 'signIn' | 'delete'; onGrant(grant: ProviderGrant): Promise<void> }

/** One button for each provider that the server has. */
export function ProviderButtons({ purpose, onGrant }: Props): ReactNode {
  const { t } = useTranslation()
  const core = useCore()
  const providers = useSignInOptions()?.providers ?? []
  const { error, isPending, variables, mutate } = useMutation({
    mutationFn: async (provider: string) => {
      const grant = await visitProvider(core, { provider, isProof: purpose === 'delete' })
      if (grant) await onGrant(grant)
    },
  })
  const isEmailTaken = failedWith(error, 'email_taken')
  return (
    <>
      {error && (
        <Banner
          tint="danger"
          message={isEmailTaken ? t('auth.provider.emailTaken') : errorMessage(t, error)}
        />
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          kind={purpose === 'delete' ? 'softDanger' : 'outlined'}
          label={t(`auth.provider.${purpose}`, { provider })}
          busy={isPending && variables === provider}
          disabled={isPending}
          onPress={() => mutate(provider)}
        />
      ))}
    </>
  )
}
