import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useExport } from '@/features/export/hooks/useExport'
import { SPACE } from '@/theme/metrics'

/** Copies the minutes in the language of the tab that it is on. */
export function CopyMinutesButton(): ReactNode {
  const { t } = useTranslation()
  const { copy } = useExport()
  return (
    <Button
      kind="soft"
      icon={Copy}
      label={t('meeting.copy')}
      onPress={copy}
      style={{ marginVertical: SPACE.sm }}
    />
  )
}
