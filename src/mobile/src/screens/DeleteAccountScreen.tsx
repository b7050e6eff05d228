import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { useManageSubscription } from '@/features/plans/hooks/useManageSubscription'
import { DeleteButtons } from '@/features/settings/components/DeleteButtons'
import { ExportRow } from '@/features/settings/components/ExportRow'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation()
  const manageSubscription = useManageSubscription()
  const explanation = t('settings.delete.explanation')
  const warning = t('settings.delete.subscription')
  const advice = t('settings.delete.exportFirst')
  return (
    <Screen
      title={t('settings.delete.title')}
      actions={<ReadScreenButton lines={() => [explanation, warning, advice]} />}
      footer={<DeleteButtons />}
    >
      <Text>{explanation}</Text>
      <Banner message={warning} action={manageSubscription} />
      <Text tone="muted">{advice}</Text>
      <ExportRow />
    </Screen>
  )
}
