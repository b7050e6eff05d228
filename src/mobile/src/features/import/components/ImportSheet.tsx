import { docTypeSchema, LIMITS, noteInputSchema } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '@/components/Field'
import { Sheet } from '@/components/overlays/Sheet'
import { useDialogs } from '@/components/overlays/useDialogs'
import { Select } from '@/components/Select'
import { SubmitButton } from '@/components/SubmitButton'
import { Text } from '@/components/Text'
import { useForm } from '@/components/useForm'
import { useAccount } from '@/features/account/hooks/useAccount'
import { LanguageField } from '@/features/languages/components/LanguageField'
import { DOC_TYPE_ICONS } from '@/features/notes/utils/doc-types'
import { useEntitlement } from '@/features/plans/api/entitlement'
import { useNextSetup } from '@/features/recording/hooks/useSetup'
import type { PickedFile } from '@/services/system'

const importSchema = noteInputSchema.pick({ title: true, docType: true, sourceLang: true })

/** An imported note becomes a medical one through "Change type", which asks for consent. */
const TYPES = docTypeSchema.exclude(['medical']).options

const titleOf = ({ name }: PickedFile): string =>
  [...name.replace(/\.\w{1,5}$/, '')].slice(0, LIMITS.titleCodePoints).join('')

export function ImportSheet({ file, onClose }: { file: PickedFile; onClose(): void }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dialogs = useDialogs()
  const { imports } = useAccount()
  const setup = useNextSetup()
  const minutesLeft = useEntitlement()?.listenMinutesLeft
  const form = useForm({
    schema: importSchema,
    initialValues: {
      title: titleOf(file),
      docType: setup.docType === 'medical' ? 'general' : setup.docType,
      sourceLang: setup.sourceLang,
    },
    async onSubmit(chosen) {
      const noteId = await imports.add(file, { ...setup, ...chosen, consent: null })
      onClose()
      navigation.navigate('NoteDetail', { noteId })
    },
  })

  async function chooseType(): Promise<void> {
    const docType = await dialogs.choose({
      title: t('notes.typeTitle'),
      value: form.values.docType,
      choices: TYPES.map((value) => ({
        value,
        label: t(`notes.type.${value}`),
        icon: DOC_TYPE_ICONS[value],
      })),
    })
    if (docType) form.set('docType', docType)
  }

  async function leave(): Promise<void> {
    const hasTyped = form.values.title !== titleOf(file)
    if (!form.busy && (!hasTyped || (await dialogs.confirmDiscard()))) onClose()
  }

  return (
    <Sheet
      title={t('detail.import.title')}
      onClose={() => void leave()}
      footer={<SubmitButton form={form} label={t('detail.import.confirm')} />}
    >
      <Field
        label={t('documents.fields.title')}
        {...form.field('title')}
        enterKeyHint="done"
        onSubmitEditing={undefined}
      />
      <Select
        label={t('notes.typeTitle')}
        text={t(`notes.type.${form.values.docType}`)}
        onPress={() => void chooseType()}
      />
      <LanguageField
        heard
        label={t('languages.spoken')}
        value={form.values.sourceLang}
        onChange={(lang) => form.set('sourceLang', lang)}
      />
      {minutesLeft !== undefined && (
        <Text variant="caption" tone="muted">
          {t('detail.import.cost', { count: minutesLeft })}
        </Text>
      )}
    </Sheet>
  )
}
