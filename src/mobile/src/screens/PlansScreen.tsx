import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadingState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useOnline } from '@/core/context'
import { useEntitlement } from '@/features/plans/api/entitlement'
import { CurrentPlan } from '@/features/plans/components/CurrentPlan'
import { Offers } from '@/features/plans/components/Offers'
import { ReadPlansButton } from '@/features/plans/components/ReadPlansButton'
import { LegalLinks } from '@/features/settings/components/LegalLinks'

export function PlansScreen(): ReactNode {
  const { t } = useTranslation()
  const entitlement = useEntitlement()
  const online = useOnline()
  return (
    <Screen
      title={t('plans.title')}
      actions={entitlement && <ReadPlansButton entitlement={entitlement} />}
    >
      {entitlement ? (
        <>
          <CurrentPlan entitlement={entitlement} />
          <Offers entitlement={entitlement} />
        </>
      ) : (
        <LoadingState message={online ? undefined : t('common.waitingForConnection')} />
      )}
      <LegalLinks />
    </Screen>
  )
}
