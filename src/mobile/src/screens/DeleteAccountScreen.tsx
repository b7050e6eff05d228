import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { useManageSubscription } from '@/features/plans/hooks/useManageSubscription'
import { DeleteButtons } from '@/features/settings/components/DeleteButtons'
import { ExportRow } from '@/features/settings/components/ExportRow'

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation()
  const manageSubscription = useManageSubscription()
  return (
    <Screen title={t('settings.delete.title')} footer={<DeleteButtons />}>
      <Text>{t('settings.delete.explanation')}</Text>
      <Banner message={t('settings.delete.subscription')} action={manageSubscription} />
      <Text tone="muted">{t('settings.delete.exportFirst')}</Text>
      <ExportRow />
    </Screen>
  )
}
