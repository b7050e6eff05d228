import { idSchema, noteSchema } from '@hearleaf/contracts'
import { z } from 'zod'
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
    const note = await account.api.upload(`/notes/${noteId}/import`, file, noteSchema)
    return async (transaction) => {
      await account.notes.accept(transaction, note)
      // The server's copy is what plays: it is smaller, and in a format that every phone knows.
      transaction.afterCommit(() => {
        account.services.files.remove(path).catch((error) => account.report(error))
      })
    }
  },
})
