import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'
import { Field, type FieldProps } from '../Field'
import { useForm } from '../useForm'
import { ConfirmDialog, discardQuestion } from './ConfirmDialog'
import { Dialog } from './Dialog'

export type Prompt = {
  title: string
  message?: string
  field: FieldProps
  initialValue?: string
  schema: z.ZodType<string>
  confirmLabel?: string
  destructive?: boolean
  /** Runs before the dialog closes. If it fails, the reason shows and the text stays. */
  onSubmit?(text: string): Promise<unknown>
}

type Props = Prompt & { onAnswer(text: string | null): void }

export function PromptDialog({
  field,
  initialValue = '',
  schema,
  confirmLabel,
  destructive,
  onSubmit,
  onAnswer,
  ...words
}: Props): ReactNode {
  const { t } = useTranslation()
  const [leaving, setLeaving] = useState(false)
  const form = useForm({
    schema: z.object({ text: schema }),
    initialValues: { text: initialValue },
    onSubmit: async ({ text }) => {
      await onSubmit?.(text)
      onAnswer(text)
    },
  })
  const input = form.field('text')
  return (
    <>
      <Dialog
        {...words}
        onClose={() => (form.dirty ? setLeaving(true) : onAnswer(null))}
        actions={[
          { label: t('common.cancel'), kind: 'neutral', onPress: () => onAnswer(null) },
          {
            label: confirmLabel ?? t('common.save'),
            kind: destructive ? 'danger' : 'primary',
            busy: form.busy,
            onPress: form.submit,
          },
        ]}
      >
        <Field autoFocus {...field} {...input} error={input.error ?? form.failure} />
      </Dialog>
      {leaving && (
        <ConfirmDialog
          {...discardQuestion(t)}
          onAnswer={(discard) => (discard ? onAnswer(null) : setLeaving(false))}
        />
      )}
    </>
  )
}
