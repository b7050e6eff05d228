import type { Note } from '@hearleaf/contracts'
import { eq } from 'drizzle-orm'
import { createStore } from 'zustand/vanilla'
import type { Database, Transaction } from '@/db/database'
import { type LocalNote, toLocalNote } from './local-note'
import type { NotePart, Pulled } from './note-part'
import { deletedNotes, type NoteRow, notes } from './notes.table'

type Patch = Partial<Omit<NoteRow, 'id'>>

const newestFirst = (a: LocalNote, b: LocalNote): number =>
  Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt)

/** The account's notes in the database, with a copy in memory for screens to read at once. */
export class NoteStore {
  /** Newest first. A note that did not change keeps its identity. */
  readonly store = createStore<readonly LocalNote[]>(() => [])
  private readonly byId = new Map<string, LocalNote>()
  private readonly touched = new WeakMap<Transaction, Map<string, NoteRow | null>>()

  constructor(
    private readonly database: Database,
    private readonly parts: readonly NotePart[]
  ) {}

  async load(): Promise<void> {
    const rows = await this.database.read((sql) => sql.select().from(notes))
    this.publish(new Map(rows.map((row) => [row.id, row])))
  }

  get(noteId: string): LocalNote | undefined {
    return this.byId.get(noteId)
  }

  async insert(transaction: Transaction, row: typeof notes.$inferInsert): Promise<void> {
    const [inserted] = await transaction.sql.insert(notes).values(row).returning()
    this.touch(transaction, row.id, inserted!)
  }

  /** Gives false, and does nothing, where the note has been deleted. */
  async update(
    transaction: Transaction,
    noteId: string,
    change: (row: NoteRow) => Patch
  ): Promise<boolean> {
    const row = await this.find(transaction, noteId)
    if (row) await this.patch(transaction, row, change(row))
    return row !== undefined
  }

  /** Takes in the server's copy of a note. Answers can cross, so an older one is ignored. */
  async accept(transaction: Transaction, base: Note): Promise<void> {
    const { id } = base
    const row = await this.find(transaction, id)
    if (!row) {
      const isDeleted = (await transaction.sql.$count(deletedNotes, eq(deletedNotes.id, id))) > 0
      if (!isDeleted) await this.insert(transaction, { id, base, isOnServer: true })
    } else if (!row.isOnServer || base.version >= row.base.version) {
      await this.patch(transaction, row, { base, isOnServer: true })
      if (base.revision !== row.base.revision) await this.forgetParts(transaction, id)
    }
  }

  /** Gives false where the text has become void since it was asked for. */
  acceptPart(noteId: string, part: NotePart, pulled: Pulled): Promise<boolean> {
    return this.database.write(async (transaction) => {
      const row = await this.find(transaction, noteId)
      if (!row || row.pendingClear || row.base.revision !== pulled.revision) return false
      await pulled.store(transaction)
      await this.patch(transaction, row, { held: { ...row.held, [part.name]: pulled.version } })
      return true
    })
  }

  async forgetParts(transaction: Transaction, noteId: string): Promise<void> {
    for (const part of this.parts) await part.forget(transaction, noteId)
    await this.update(transaction, noteId, () => ({ held: {} }))
  }

  async remove(transaction: Transaction, noteId: string): Promise<void> {
    await this.forgetParts(transaction, noteId)
    await transaction.sql.delete(notes).where(eq(notes.id, noteId))
    this.touch(transaction, noteId, null)
  }

  private async find({ sql }: Transaction, noteId: string): Promise<NoteRow | undefined> {
    const [row] = await sql.select().from(notes).where(eq(notes.id, noteId))
    return row
  }

  private async patch(transaction: Transaction, row: NoteRow, patch: Patch): Promise<void> {
    await transaction.sql.update(notes).set(patch).where(eq(notes.id, row.id))
    this.touch(transaction, row.id, { ...row, ...patch })
  }

  /** Screens hear of a transaction once, however many notes it changed. */
  private touch(transaction: Transaction, noteId: string, row: NoteRow | null): void {
    const rows = this.touched.get(transaction) ?? new Map<string, NoteRow | null>()
    if (rows.size === 0) transaction.afterCommit(() => this.publish(rows))
    this.touched.set(transaction, rows.set(noteId, row))
  }

  private publish(rows: Map<string, NoteRow | null>): void {
    for (const [noteId, row] of rows) {
      if (row) this.byId.set(noteId, toLocalNote(row))
      else this.byId.delete(noteId)
    }
    this.store.setState([...this.byId.values()].sort(newestFirst), true)
  }
}
