import { createStore } from 'zustand/vanilla'
import type { Account } from '@/features/account/account'
import type { NoteSetup } from '@/features/notes/store/local-note'
import type { PickedFile } from '@/services/system'
import { importedFileOf, uploadImport } from '../api/operations'

/** Turns picked files into notes. A file is kept on the phone until the server has it. */
export class Imports {
  /** How much of each note's file has been sent, from 0 to 1. */
  readonly progress = createStore<Readonly<Record<string, number>>>(() => ({}))

  constructor(private readonly account: Account) {}

  /** Gives the new note's id. The copy comes first, so that no note is ever without its file. */
  async add(file: PickedFile, fields: NoteSetup & { title: string }): Promise<string> {
    const { database, editor, outbox, services } = this.account
    const staging = this.account.noteFolder('next-import')
    const copy = `${staging}/file`
    await services.files.remove(staging)
    await services.files.makeFolder(staging)
    try {
      await file.copyTo(copy)
      return await database.write(async (transaction) => {
        const noteId = await editor.create(transaction, { ...fields, state: 'stopped' })
        await services.files.makeFolder(this.account.noteFolder(noteId))
        await services.files.move(copy, importedFileOf(this.account, noteId))
        await outbox.add(transaction, noteId, uploadImport, { noteId })
        return noteId
      })
    } finally {
      await services.files.remove(staging)
    }
  }
}
