import { isDeepStrictEqual } from 'node:util'
import {
  applyEdits,
  type DocumentBody,
  type DocumentEdit,
  type DocumentEdits,
  type FormattedDoc,
  listsOf,
  MOST_DOCUMENT_LINES,
  type Note,
} from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { NoteHooks } from '@/features/notes/note-hooks'
import { NotesService } from '@/features/notes/notes.service'
import { Refusal } from '@/http/refusal'
import { DocumentsRepository } from './documents.repository'
import type { StoredDocument } from './documents.table'

type ChangeHook = (note: Note, document: FormattedDoc) => Promise<void>

function toFormattedDoc(stored: StoredDocument): FormattedDoc {
  const { run, ...shown } = stored
  return { ...shown, isDraft: stored.docType === 'medical' }
}

const countLines = (body: DocumentBody): number => [...listsOf(body).values()].flat().length

function edited(body: DocumentBody, edits: DocumentEdit[]): DocumentBody {
  try {
    const result = applyEdits(body, edits)
    const mostLines = Math.max(MOST_DOCUMENT_LINES, countLines(body))
    if (countLines(result) > mostLines) throw new Refusal('document_too_long')
    return result
  } catch (error) {
    throw error instanceof z.ZodError
      ? new Refusal('invalid_request', z.prettifyError(error))
      : error
  }
}

/** Keeps each note's formatted document. */
@Injectable()
export class DocumentsService implements OnModuleInit {
  private readonly changeHooks: ChangeHook[] = []

  constructor(
    private readonly documents: DocumentsRepository,
    private readonly notes: NotesService,
    private readonly noteHooks: NoteHooks
  ) {}

  onModuleInit(): void {
    this.noteHooks.on('reset', async (note) => {
      if (await this.documents.remove(note.id)) await this.notes.raise(note.id, 'documentVersion')
    })
  }

  /** The hook runs in the transaction that stores a new body or status, with the note locked. */
  onChange(hook: ChangeHook): void {
    this.changeHooks.push(hook)
  }

  async find(noteId: string): Promise<FormattedDoc | undefined> {
    const stored = await this.documents.find(noteId)
    return stored && toFormattedDoc(stored)
  }

  async get(userId: string, noteId: string): Promise<FormattedDoc> {
    await this.notes.get(userId, noteId)
    const document = await this.find(noteId)
    if (!document) throw new Refusal('document_not_found')
    return document
  }

  async edit(
    userId: string,
    noteId: string,
    { edits, edition }: DocumentEdits
  ): Promise<FormattedDoc> {
    await this.notes.get(userId, noteId)
    await this.notes.withLock(noteId, async (note) => {
      const stored = await this.documents.find(noteId)
      if (!stored?.body) throw new Refusal('document_not_found')
      if (edition !== undefined && edition !== stored.edition)
        throw new Refusal('document_replaced')
      const body = edited(stored.body, edits)
      if (isDeepStrictEqual(body, stored.body)) return
      await this.save(note, { ...stored, body, edited: true })
    })
    return this.get(userId, noteId)
  }

  /** Call it with the note locked. */
  async save(note: Note, changed: Omit<StoredDocument, 'version'>): Promise<void> {
    const stored = { ...changed, version: await this.notes.raise(note.id, 'documentVersion') }
    await this.documents.save(stored)
    for (const hook of this.changeHooks) await hook(note, toFormattedDoc(stored))
  }
}
