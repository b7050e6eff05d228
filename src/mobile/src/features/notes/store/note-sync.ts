import { type SyncPage, syncPageSchema } from '@hearleaf/contracts'
import { inArray } from 'drizzle-orm'
import { createStore } from 'zustand/vanilla'
import { readFact, writeFact } from '@/db/facts'
import type { Account } from '@/features/account/account'
import { isCutOff } from '@/features/sync/retry'
import { RetryingTask } from '@/features/sync/retrying-task'
import type { LocalNote } from './local-note'
import { heldVersionOf, isBehind, type NotePart } from './note-part'
import { deletedNotes } from './notes.table'

const CURSOR = 'notes.cursor'

/** Brings the server's changes to the phone: first the notes, then each part that is behind. */
export class NoteSync {
  /** Until the server has been asked once, an empty list may only be a new phone. */
  readonly store = createStore(() => ({ hasAsked: false }))
  private readonly notesTask: RetryingTask
  private readonly partsTask: RetryingTask

  constructor(
    private readonly account: Account,
    private readonly parts: readonly NotePart[]
  ) {
    this.notesTask = new RetryingTask(account, () =>
      this.pullNotes().finally(() => this.store.setState({ hasAsked: true }))
    )
    this.partsTask = new RetryingTask(account, () => this.pullParts())
    account.notes.store.subscribe(() => this.partsTask.request())
  }

  request(): void {
    this.notesTask.request()
  }

  hurry(): void {
    this.notesTask.hurry()
    this.partsTask.hurry()
  }

  stop(): void {
    this.notesTask.stop()
    this.partsTask.stop()
  }

  private async pullNotes(): Promise<void> {
    const { api, database } = this.account
    const since = await database.read((sql) => readFact(sql, CURSOR))
    const page = await api.get('/sync', syncPageSchema, { params: { since } })
    if (page.notes.length > 0 || page.deletedIds.length > 0) await this.accept(page)
    if (page.more) this.request()
  }

  private accept(page: SyncPage): Promise<void> {
    const { database, notes, editor } = this.account
    return database.write(async (transaction) => {
      for (const note of page.notes) await notes.accept(transaction, note)
      for (const noteId of page.deletedIds) {
        if (notes.get(noteId)) await editor.removeFromPhone(transaction, noteId)
      }
      await transaction.sql.delete(deletedNotes).where(inArray(deletedNotes.id, page.deletedIds))
      await writeFact(transaction.sql, CURSOR, page.cursor)
    })
  }

  /** Looks afresh after each request, so that a new note never waits for a thousand old ones. */
  private async pullParts(): Promise<void> {
    const passedOver = new Set<string>()
    const failures: unknown[] = []
    for (let due = this.firstDue(passedOver); due; due = this.firstDue(passedOver)) {
      try {
        if (!(await this.pull(due.note, due.part))) passedOver.add(due.key)
      } catch (error) {
        if (isCutOff(error)) throw error
        passedOver.add(due.key)
        failures.push(error)
      }
    }
    if (failures.length > 0) throw failures[0]
  }

  private firstDue(
    passedOver: ReadonlySet<string>
  ): { key: string; note: LocalNote; part: NotePart } | undefined {
    for (const note of this.account.notes.store.getState()) {
      for (const part of this.parts) {
        if (!isBehind(note, part)) continue
        const key = `${note.id}/${part.name}`
        if (!passedOver.has(key)) return { key, note, part }
      }
    }
  }

  /** Gives whether the phone now holds more than it did. */
  private async pull(note: LocalNote, part: NotePart): Promise<boolean> {
    const heldVersion = heldVersionOf(note, part)
    const pulled = await part.pull(this.account, note, heldVersion)
    return pulled.version > heldVersion && this.account.notes.acceptPart(note.id, part, pulled)
  }
}
