import type { DocumentEdit } from '@hearleaf/contracts'
import type { Account } from '@/features/account/account'
import type { LocalNote } from '@/features/notes/store/local-note'
import { editDocument, formatNote } from '../api/operations'
import { holdDocument } from './held-document'

/** What a user does to formatted notes. All of it works offline, and reaches the server in order. */
export class DocumentEditor {
  constructor(private readonly account: Account) {}

  format({ id: noteId, revision }: LocalNote): Promise<void> {
    const { database, outbox } = this.account
    return database.write(async (transaction) => {
      await holdDocument(this.account, transaction, { noteId, refusal: null })
      await outbox.add(transaction, noteId, formatNote, { noteId, revision })
    })
  }

  edit({ id: noteId, revision }: LocalNote, edits: DocumentEdit[]): Promise<void> {
    const { database, outbox } = this.account
    return database.write((transaction) =>
      outbox.add(transaction, noteId, editDocument, { noteId, revision, edits })
    )
  }

  dismissRefusal(noteId: string): Promise<void> {
    return this.account.database.write((transaction) =>
      holdDocument(this.account, transaction, { noteId, refusal: null })
    )
  }
}
