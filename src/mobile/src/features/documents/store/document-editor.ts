import { applyEdits, type DocumentEdit } from '@hearleaf/contracts'
import type { Account } from '@/features/account/account'
import type { LocalNote } from '@/features/notes/store/local-note'
import { type AboutText, editDocument, formatNote } from '../api/operations'
import { holdDocument } from './held-document'
import type { LocalDocument } from './local-document'

const about = (note: LocalNote, shown: LocalDocument | undefined): AboutText => ({
  noteId: note.id,
  revision: note.revision,
  edition: shown?.confirmed?.edition ?? 0,
})

/** What a user does to formatted notes. All of it works offline, and reaches the server in order. */
export class DocumentEditor {
  constructor(private readonly account: Account) {}

  format(note: LocalNote, shown: LocalDocument | undefined): Promise<void> {
    const { database, outbox } = this.account
    return database.write(async (transaction) => {
      await holdDocument(this.account, transaction, { noteId: note.id, refusal: null })
      await outbox.add(transaction, note.id, formatNote, about(note, shown))
    })
  }

  async edit(
    note: LocalNote,
    shown: LocalDocument | undefined,
    edits: DocumentEdit[]
  ): Promise<void> {
    const { database, outbox } = this.account
    // Throws for a value that the body refuses. Stored, it would do so whenever the note is drawn.
    if (shown?.body) applyEdits(shown.body, edits)
    await database.write((transaction) =>
      outbox.add(transaction, note.id, editDocument, { ...about(note, shown), edits })
    )
  }

  dismissRefusal(noteId: string): Promise<void> {
    return this.account.database.write((transaction) =>
      holdDocument(this.account, transaction, { noteId, refusal: null })
    )
  }
}
