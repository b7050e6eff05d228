import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { Database } from '@/database/database'
import { documents, type StoredDocument } from './documents.table'

@Injectable()
export class DocumentsRepository {
  constructor(private readonly database: Database) {}

  async find(noteId: string): Promise<StoredDocument | undefined> {
    const [stored] = await this.database.orm
      .select()
      .from(documents)
      .where(eq(documents.noteId, noteId))
    return stored
  }

  async save(stored: StoredDocument): Promise<void> {
    await this.database.orm
      .insert(documents)
      .values(stored)
      .onConflictDoUpdate({ target: documents.noteId, set: stored })
  }

  /** Gives whether there was one. */
  async remove(noteId: string): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .delete(documents)
      .where(eq(documents.noteId, noteId))
    return rowCount === 1
  }
}
