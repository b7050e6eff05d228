import {
  countSchema,
  type DocumentEdits,
  documentEditsSchema,
  type ErrorCode,
  type FormattedDoc,
  formattedDocSchema,
  idSchema,
} from '@hearleaf/contracts'
import * as z from 'zod'
import { failedWith } from '@/api/api-error'
import type { Account } from '@/features/account/account'
import type { LocalNote } from '@/features/notes/store/local-note'
import { defineOperation, type Settle } from '@/features/sync/operation'
import { acceptDocument, holdDocument } from '../store/held-document'

/** What the user was looking at: the transcript's revision, and the document's edition or 0. */
const aboutText = z.object({ noteId: idSchema, revision: countSchema, edition: countSchema })
export type AboutText = z.infer<typeof aboutText>

/** False once the text that a request was about has been cleared, transcribed again or deleted. */
export const stillStands = (
  note: Pick<LocalNote, 'revision' | 'isClearing'> | undefined,
  { revision }: AboutText
): boolean => note?.revision === revision && !note.isClearing

async function exchange(
  account: Account,
  about: AboutText,
  request: () => Promise<FormattedDoc>
): Promise<Settle | void> {
  const isWanted = (): boolean => stillStands(account.notes.get(about.noteId), about)
  if (!isWanted()) return
  const document = await request()
  return async (transaction) => isWanted() && acceptDocument(account, transaction, document)
}

function showRefusal(account: Account, about: AboutText, refusal: ErrorCode): Settle {
  const { noteId } = about
  return async (transaction) =>
    stillStands(account.notes.get(noteId), about) &&
    holdDocument(account, transaction, { noteId, refusal })
}

export const formatNote = defineOperation({
  kind: 'document.format',
  payload: aboutText,
  send: (account, about, signal) =>
    exchange(account, about, () =>
      account.api.post(
        `/notes/${about.noteId}/format`,
        { edition: about.edition },
        formattedDocSchema,
        { signal }
      )
    ).catch((error) => {
      // Tried for ever, a transcript that the server cannot format would hold up the note's audio.
      if (!failedWith(error, 'internal', 'format_failed')) throw error
      return showRefusal(account, about, 'format_failed')
    }),
  undo: showRefusal,
})

export const editDocument = defineOperation<AboutText & DocumentEdits>({
  kind: 'document.edit',
  payload: documentEditsSchema.extend(aboutText.shape),
  send(account, { edits, ...about }, signal) {
    const path = `/notes/${about.noteId}/formatted/edits`
    return exchange(account, about, () =>
      account.api.post(path, { edits, edition: about.edition }, formattedDocSchema, { signal })
    )
  },
  undo: showRefusal,
})

export const DOCUMENT_OPERATIONS = [formatNote, editDocument]
