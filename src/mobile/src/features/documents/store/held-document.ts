import { type FormattedDoc, formattedDocSchema } from '@hearleaf/contracts'
import { eq } from 'drizzle-orm'
import { failedWith } from '@/api/api-error'
import type { Sql, Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import type { NotePart } from '@/features/notes/store/note-part'
import { documents, type HeldDocument } from './documents.table'

export const documentQueryKey = (noteId: string): string[] => ['note-document', noteId]

export async function readDocument(sql: Sql, noteId: string): Promise<HeldDocument> {
  const [held] = await sql.select().from(documents).where(eq(documents.noteId, noteId))
  return held ?? { noteId, document: null, refusal: null }
}

/** Screens get the new copy as the transaction commits, so a confirmed edit never blinks out. */
export async function holdDocument(
  { core }: Account,
  { sql, afterCommit }: Transaction,
  changes: typeof documents.$inferInsert
): Promise<void> {
  const [held] = await sql
    .insert(documents)
    .values(changes)
    .onConflictDoUpdate({ target: documents.noteId, set: changes })
    .returning()
  const queryKey = documentQueryKey(changes.noteId)
  afterCommit(() => core.queryClient.setQueriesData({ queryKey }, held))
}

/** Takes in the server's copy. Answers can cross, so an older one is ignored. */
export async function acceptDocument(
  account: Account,
  transaction: Transaction,
  document: FormattedDoc
): Promise<void> {
  const { noteId } = document
  const held = await readDocument(transaction.sql, noteId)
  if (held.document && held.document.version >= document.version) return
  await holdDocument(account, transaction, { noteId, document })
}

export const documentPart: NotePart = {
  name: 'document',
  latest: (note) => note.documentVersion,

  async pull(account, note) {
    const document = await account.api
      .get(`/notes/${note.id}/formatted`, formattedDocSchema)
      .catch((error) => {
        if (!failedWith(error, 'document_not_found')) throw error
      })
    return {
      revision: note.revision,
      version: document?.version ?? note.documentVersion,
      store: (transaction) =>
        document
          ? acceptDocument(account, transaction, document)
          : holdDocument(account, transaction, { noteId: note.id, document: null }),
    }
  },

  forget: ({ sql }, noteId) => sql.delete(documents).where(eq(documents.noteId, noteId)),
}
