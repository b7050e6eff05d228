import { idSchema, noteSchema } from '@hearleaf/contracts'
import * as z from 'zod'
import type { Account } from '@/features/account/account'
import { defineOperation } from '@/features/sync/operation'

export const importedFileOf = (account: Account, noteId: string): string =>
  `${account.noteFolder(noteId)}/imported`

export const uploadImport = defineOperation({
  kind: 'note.import',
  payload: z.object({ noteId: idSchema }),
  isUpload: true,
  async send(account, { noteId }, signal) {
    const path = importedFileOf(account, noteId)
    const file = {
      path,
      signal,
      headers: { 'Content-Type': 'application/octet-stream' },
      onProgress: (fraction: number) => account.imports.progress.setState({ [noteId]: fraction }),
    }
    // Where only the answer was lost, a sync says so, and the file need not travel again.
    const hasArrived = Boolean(account.notes.get(noteId)?.audioMs)
    const note = hasArrived
      ? null
      : await account.api.upload(`/notes/${noteId}/import`, file, noteSchema)
    return async (transaction) => {
      if (note) await account.notes.accept(transaction, note)
      // The server's copy is what plays: it is smaller, and in a format that every phone knows.
      transaction.afterCommit(() => {
        account.services.files.remove(path).catch((error) => account.report(error))
      })
    }
  },
})
