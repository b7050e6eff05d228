import { type DocumentEdit, findEntry } from '@hearleaf/contracts'
import { useOverlays } from '@/components/overlays/overlays'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useReading } from '@/features/reading/hooks/useReading'
import { type LineFields, LineSheet } from '../components/LineSheet'

type Edits = {
  apply(...edits: DocumentEdit[]): void
  change(id: string, fields: LineFields): void
  /** Open the form for a line. It holds the stored words, never a translation or a scaled amount. */
  editLine(id: string, title: string): void
  addLine(list: string, title: string, given?: LineFields): void
}

/** The body's title is edited like a list with one line of that name. */
const TITLE = 'title'

export function useEdits(): Edits {
  const account = useAccount()
  const overlays = useOverlays()
  const toast = useToast()
  const { note, document } = useReading()
  const save = (edits: DocumentEdit[]): Promise<void> =>
    account.documents.edit(note, document, edits)
  const apply: Edits['apply'] = (...edits) => void save(edits).catch(toast.error)

  function openForm(
    form: { title: string; list: string; initial: LineFields },
    toEdit: (fields: LineFields) => DocumentEdit
  ): void {
    void overlays.ask<void>(undefined, (close) => (
      <LineSheet
        {...form}
        lang={note.sourceLang}
        onSave={(fields) =>
          save([form.list === TITLE ? { kind: 'change', fields } : toEdit(fields)])
        }
        onClose={close}
      />
    ))
  }

  return {
    apply,
    change: (id, fields) => apply({ kind: 'change', id, fields }),

    editLine(id, title) {
      const body = document?.body
      const found = body && (id === TITLE ? { list: TITLE, entry: body } : findEntry(body, id))
      if (!found) return
      const form = { title, list: found.list, initial: found.entry }
      openForm(form, (fields) => ({ kind: 'change', id, fields }))
    },

    addLine(list, title, given = {}) {
      const id = account.newId()
      openForm({ title, list, initial: given }, (typed) => ({
        kind: 'add',
        id,
        list,
        fields: { ...given, ...typed },
      }))
    },
  }
}
