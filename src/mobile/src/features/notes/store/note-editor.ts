import {
  type Lang,
  noteInputSchema,
  type NoteState,
  noteSchema,
  type TranscribeRequest,
} from '@hearleaf/contracts'
import * as z from 'zod'
import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import { clearNote, deleteNote, eraseNoteFiles, saveNote } from '../api/operations'
import { blankNote, type LocalNote, type NoteSetup, toLocalNote } from './local-note'
import { deletedNotes } from './notes.table'
import { markEditBetween } from './unsent-changes'

const wantedSchema = noteInputSchema.partial()
type Wanted = z.infer<typeof wantedSchema>

/** What a user does to notes. Each change shows at once, and reaches the server when it can. */
export class NoteEditor {
  constructor(private readonly account: Account) {}

  /** Gives the new note's id. */
  async create(
    transaction: Transaction,
    fields: NoteSetup & { title: string; state: NoteState }
  ): Promise<string> {
    const { notes, outbox, services, clock, userId } = this.account
    const id = this.account.newId()
    const createdAt = new Date(clock.now()).toISOString()
    const timeZone = services.system.timeZone()
    const base = blankNote({ ...fields, id, userId, createdAt, timeZone })
    await notes.insert(transaction, { id, base, isOnServer: false, ownState: fields.state })
    await outbox.add(transaction, id, saveNote, { noteId: id })
    return id
  }

  /** A function gets the note as it is once all earlier changes are in. */
  change(noteId: string, change: Wanted | ((note: LocalNote) => Wanted)): Promise<void> {
    const { database, notes, outbox } = this.account
    return database.write(async (transaction) => {
      const exists = await notes.update(transaction, noteId, (row) => {
        const note = toLocalNote(row)
        const wanted = typeof change === 'function' ? change(note) : change
        // One change that the server refuses would hold up all later ones.
        const { marks, ...fields } = wantedSchema.parse(wanted)
        return {
          changes: { ...row.changes, ...fields },
          markEdits: marks ? [...row.markEdits, markEditBetween(note.marks, marks)] : row.markEdits,
          ownState: fields.state ?? row.ownState,
        }
      })
      if (exists) await outbox.add(transaction, noteId, saveNote, { noteId })
    })
  }

  /** Removes all text. The audio up to this moment stays, and yields none. */
  clear(noteId: string): Promise<void> {
    const { database, notes, outbox } = this.account
    const id = this.account.newId()
    return database.write(async (transaction) => {
      const atMs = this.endOfAudio(noteId)
      if (!(await notes.update(transaction, noteId, () => ({ pendingClear: id })))) return
      await notes.forgetParts(transaction, noteId)
      await outbox.add(transaction, noteId, clearNote, { noteId, id, atMs })
    })
  }

  /** Spends minutes, so it is never queued: it happens now, at the cost just shown, or fails. */
  async transcribe(noteId: string, request: Omit<TranscribeRequest, 'id'>): Promise<void> {
    const { api, database, notes } = this.account
    const body = { ...request, id: this.account.newId() }
    const note = await api.post(`/notes/${noteId}/transcribe`, body, noteSchema)
    await database.write((transaction) => notes.accept(transaction, note))
  }

  /** Turns a note's translation on, moves it to another language, or retries what failed. */
  async translate(noteId: string, lang: Lang): Promise<void> {
    await this.account.api.post(`/notes/${noteId}/translation`, { lang }, z.unknown())
    this.account.sync.request()
  }

  delete(noteId: string): Promise<void> {
    return this.account.database.write(async (transaction) => {
      await this.removeFromPhone(transaction, noteId)
      await transaction.sql.insert(deletedNotes).values({ id: noteId }).onConflictDoNothing()
      await this.account.outbox.add(transaction, noteId, deleteNote, { noteId })
    })
  }

  async removeFromPhone(transaction: Transaction, noteId: string): Promise<void> {
    const { notes, outbox } = this.account
    await notes.remove(transaction, noteId)
    await outbox.empty(transaction, noteId)
    await outbox.add(transaction, `files:${noteId}`, eraseNoteFiles, { noteId })
  }

  async dismissEarlyEnd(noteId: string): Promise<void> {
    const { database, notes } = this.account
    await database.write((transaction) =>
      notes.update(transaction, noteId, () => ({ earlyEnd: null }))
    )
  }

  /** Undefined leaves it to the server, which knows best how far another phone has got by now. */
  private endOfAudio(noteId: string): number | undefined {
    const { core, notes, recorder } = this.account
    const note = notes.get(noteId)
    const ownMs = recorder.recordingOf(noteId)?.positionMs ?? note?.savedMs
    if (ownMs) return ownMs
    // A Clear that has to wait must not take with it what that phone records meanwhile.
    return core.connection.store.getState().online ? undefined : note?.durationMs
  }
}
