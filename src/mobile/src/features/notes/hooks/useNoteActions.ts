import {
  type DocType,
  docTypeSchema,
  type Lang,
  noteInputSchema,
  transcribeCostSchema,
  type TranscribeRequest,
} from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { failedWith } from '@/api/api-error'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '../store/local-note'
import { DOC_TYPE_ICONS } from '../utils/doc-types'

/** Each asks what it has to, says so if it fails, and gives whether it was done. */
type NoteActions = {
  rename(note: LocalNote): Promise<boolean>
  changeType(note: LocalNote): Promise<boolean>
  clear(note: LocalNote): Promise<boolean>
  delete(note: LocalNote): Promise<boolean>
  transcribe(note: LocalNote, scope: TranscribeRequest['scope'], lang?: Lang): Promise<boolean>
}

export function useDocTypeMenu(): (value: DocType) => Promise<DocType | null> {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const choices = docTypeSchema.options.map((value) => ({
    value,
    label: t(`notes.type.${value}`),
    detail: t(`notes.typeHint.${value}`),
    icon: DOC_TYPE_ICONS[value],
  }))
  return (value) => dialogs.choose({ title: t('notes.typeTitle'), choices, value })
}

export function useNoteActions(): NoteActions {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dialogs = useDialogs()
  const toast = useToast()
  const chooseType = useDocTypeMenu()
  const { api, editor } = useAccount()

  function explain(error: unknown): false {
    if (failedWith(error, 'out_of_minutes')) navigation.navigate('Plans')
    toast.error(error)
    return false
  }
  const attempt = (work: Promise<unknown>): Promise<boolean> => work.then(() => true, explain)

  const confirm = (action: 'clear' | 'delete'): Promise<boolean> =>
    dialogs.confirm({
      title: t(`notes.${action}.title`),
      message: t(`notes.${action}.message`),
      confirmLabel: t(`common.${action}`),
      destructive: true,
    })

  return {
    async rename(note) {
      const title = await dialogs.prompt({
        title: t('notes.rename'),
        field: { label: t('documents.fields.title') },
        initialValue: note.title,
        schema: noteInputSchema.shape.title,
        onSubmit: (typed) => editor.change(note.id, { title: typed }),
      })
      return title !== null
    },
    async changeType(note) {
      const docType = await chooseType(note.docType)
      if (docType === null || docType === note.docType) return false
      if (docType !== 'medical' || note.consent) return attempt(editor.change(note.id, { docType }))
      navigation.navigate('Consent', { noteId: note.id })
      return false
    },
    clear: async (note) => (await confirm('clear')) && attempt(editor.clear(note.id)),
    delete: async (note) => (await confirm('delete')) && attempt(editor.delete(note.id)),
    async transcribe(note, scope, sourceLang) {
      const path = `/notes/${note.id}/transcribe/cost`
      const cost = await api.get(path, transcribeCostSchema).catch(explain)
      if (!cost) return false
      const isConfirmed = await dialogs.confirm({
        title: t(`notes.transcribe.${scope}.title`),
        message: t(`notes.transcribe.${scope}.cost`, { count: cost[scope] }),
        confirmLabel: t('notes.transcribe.confirm'),
      })
      return isConfirmed && attempt(editor.transcribe(note.id, { scope, sourceLang }))
    },
  }
}
