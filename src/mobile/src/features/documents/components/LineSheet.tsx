import { type Lang, lineTextSchema, mainFieldOf } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { z } from 'zod'
import { Field } from '@/components/Field'
import { Sheet } from '@/components/overlays/Sheet'
import { useDialogs } from '@/components/overlays/useDialogs'
import { SubmitButton } from '@/components/SubmitButton'
import { useForm } from '@/components/useForm'

export type LineFields = Record<string, unknown>

const oneLine = z.string().overwrite((text) => text.replace(/\s*[\r\n]\s*/g, ' '))
const required = oneLine.pipe(lineTextSchema.min(1))
const optional = oneLine.pipe(lineTextSchema).transform((text) => text || null)

const RULES = {
  text: required,
  task: required,
  heading: required,
  title: required,
  term: required,
  item: required,
  qty: optional,
  group: optional,
}
type FieldName = keyof typeof RULES

const FORMS = new Map<string, FieldName[]>([
  ['title', ['title']],
  ['terms', ['term', 'text']],
  ['ingredients', ['qty', 'item', 'group']],
])

type Props = {
  title: string
  list: string
  lang: Lang
  initial: LineFields
  onSave(fields: LineFields): Promise<void>
  onClose(): void
}

export function LineSheet({ title, list, lang, initial, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const names = FORMS.get(list) ?? [mainFieldOf(list) as FieldName]
  const form = useForm({
    schema: z.object(Object.fromEntries(names.map((name) => [name, RULES[name]]))),
    initialValues: Object.fromEntries(names.map((name) => [name, initial[name] ?? ''])),
    async onSubmit(fields) {
      if (form.dirty) await onSave(fields)
      onClose()
    },
  })

  async function leave(): Promise<void> {
    if (!form.dirty || (await dialogs.confirmDiscard())) onClose()
  }

  return (
    <Sheet
      title={title}
      onClose={() => void leave()}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {names.map((name, place) => {
        const sense = list === 'facts' ? 'value' : name
        const isSentence = sense === 'text' || sense === 'task'
        const hasHint = sense === 'value' || sense === 'group'
        return (
          <Field
            key={name}
            {...form.field(name)}
            label={t(`documents.fields.${sense}`)}
            hint={hasHint ? t(`documents.fields.${sense}Hint`) : undefined}
            lang={lang}
            autoFocus={place === 0}
            multiline={isSentence}
            submitBehavior="submit"
            style={isSentence && styles.sentence}
          />
        )
      })}
    </Sheet>
  )
}

const styles = StyleSheet.create({ sentence: { minHeight: 112 } })
