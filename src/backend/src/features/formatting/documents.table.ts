import type {
  DocType,
  DocumentBody,
  FormatFailure,
  FormatProgress,
  FormattedDoc,
  Lang,
  Note,
} from '@hearleaf/contracts'
import { boolean, integer, json, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { noteReference } from '../notes/notes.table'

/** All of a note that a document depends on. The same basis always finds the same document. */
export type Basis = Pick<
  Note,
  'docType' | 'sourceLang' | 'revision' | 'lastIndex' | 'marks' | 'createdAt' | 'timeZone'
>

/** The latest request to format a note. */
export type Run = {
  id: string
  /** Missing while the run waits for the transcript. */
  basis?: Basis
  /** Where only the model can fill the body, it grows here, and the earlier one shows meanwhile. */
  unpublished?: { body: DocumentBody; worded: boolean }
}

export const documents = pgTable('documents', {
  noteId: noteReference().primaryKey(),
  docType: text().$type<DocType>().notNull(),
  lang: text().$type<Lang>().notNull(),
  /** Not `jsonb`, which would sort the fields out of their reading order. */
  body: json().$type<DocumentBody>(),
  status: text().$type<FormattedDoc['status']>().notNull(),
  progress: jsonb().$type<FormatProgress>().notNull(),
  failure: text().$type<FormatFailure>(),
  worded: boolean().notNull(),
  edited: boolean().notNull(),
  edition: integer().notNull(),
  version: integer().notNull(),
  run: jsonb().$type<Run>().notNull(),
})

export type StoredDocument = typeof documents.$inferSelect
