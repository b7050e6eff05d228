import {
  applyEdits,
  type DocumentBody,
  type ErrorCode,
  type FormattedDoc,
} from '@hearleaf/contracts'
import type { LocalNote } from '@/features/notes/store/local-note'
import type { Operation } from '@/features/sync/operation'
import type { OutboxEntry } from '@/features/sync/outbox.table'
import { type AboutText, editDocument, formatNote, stillStands } from '../api/operations'
import type { HeldDocument } from './documents.table'

/** A note's formatted document as this phone knows it. */
export type LocalDocument = {
  /** The server's copy, for its status. */
  confirmed: FormattedDoc | null
  /** What to show: the server's body with all that was edited here since. */
  body: DocumentBody | null
  hasUnsentEdits: boolean
  /** A request to format has yet to reach the server. */
  isRequested: boolean
  refusal: ErrorCode | null
}

export function toLocalDocument(
  note: Pick<LocalNote, 'revision' | 'isClearing'>,
  { document, refusal }: HeldDocument,
  entries: readonly OutboxEntry[] = []
): LocalDocument {
  const unsent = <Payload extends AboutText>(operation: Operation<Payload>): Payload[] =>
    entries
      .filter(({ kind }) => kind === operation.kind)
      .map(({ payload }) => operation.payload.parse(payload))
      .filter((payload) => stillStands(note, payload))

  const edits = unsent(editDocument)
    .filter(({ edition }) => edition === document?.edition)
    .flatMap((payload) => payload.edits)
  return {
    confirmed: document,
    body: document?.body ? applyEdits(document.body, edits) : null,
    hasUnsentEdits: edits.length > 0,
    isRequested: unsent(formatNote).length > 0,
    refusal,
  }
}
