import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Calendar } from '@/components/Calendar'
import { Sheet } from '@/components/overlays/Sheet'

type Props = {
  value: string | undefined
  canRemove: boolean
  onChoose(day: string | null): void
  onClose(): void
}

export function DueDateSheet({ value, canRemove, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation()

  function choose(day: string | null): void {
    onClose()
    if (day !== value) onChoose(day)
  }

  return (
    <Sheet
      title={t('meeting.date.title')}
      onClose={onClose}
      footer={
        canRemove && (
          <Button kind="neutral" label={t('meeting.date.none')} onPress={() => choose(null)} />
        )
      }
    >
      <Calendar value={value} onChoose={choose} />
    </Sheet>
  )
}
