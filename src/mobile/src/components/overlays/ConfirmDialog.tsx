import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from './Dialog'

export type Confirmation = {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

type Props = Confirmation & { onAnswer(confirmed: boolean): void }

export const discardQuestion = (t: TFunction): Confirmation => ({
  title: t('common.discard.title'),
  confirmLabel: t('common.discard.confirm'),
  cancelLabel: t('common.discard.cancel'),
  destructive: true,
})

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
  ...words
}: Props): ReactNode {
  const { t } = useTranslation()
  const decline = (): void => onAnswer(false)
  const accept = (): void => onAnswer(true)
  return (
    <Dialog
      {...words}
      onClose={decline}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), kind: 'neutral', onPress: decline },
        { label: confirmLabel, kind: destructive ? 'danger' : 'primary', onPress: accept },
      ]}
    />
  )
}
