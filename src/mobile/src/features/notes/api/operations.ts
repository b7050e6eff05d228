import { clearSchema, idSchema, noteInputSchema, noteSchema } from '@hearleaf/contracts'
import * as z from 'zod'
import { noContent } from '@/api/api-client'
import { failedWith } from '@/api/api-error'
import { defineOperation } from '@/features/sync/operation'
import { stillUnsent } from '../store/unsent-changes'

const aboutNote = z.object({ noteId: idSchema })

/** Sends whatever is unsent when its turn comes, so the first of many does the work of all. */
export const saveNote = defineOperation({
  kind: 'note.save',
  payload: aboutNote,
  async send({ api, database, notes }, { noteId }, signal) {
    const path = `/notes/${noteId}`
    const known = notes.get(noteId)
    if (known?.isOnServer && known.markEdits.length > 0) {
      // Another phone's marks must be in the list before it replaces the server's.
      const latest = await api.get(path, noteSchema, { signal })
      await database.write((transaction) => notes.accept(transaction, latest))
    }

    const note = notes.get(noteId)
    if (!note) return
    const { changes, markEdits, marks, isOnServer } = note
    const unsent = markEdits.length > 0 ? { ...changes, marks } : changes
    if (isOnServer && Object.keys(unsent).length === 0) return
    const whole = { ...note, consent: note.consent ?? undefined }
    const saved = isOnServer
      ? await api.patch(path, unsent, noteSchema, { signal })
      : await api.put(path, noteInputSchema.parse(whole), noteSchema, { signal })
    return async (transaction) => {
      await notes.accept(transaction, saved)
      await notes.update(transaction, noteId, (row) => ({
        changes: stillUnsent(row.changes, changes),
        markEdits: row.markEdits.slice(markEdits.length),
      }))
    }
  },
})

export const clearNote = defineOperation({
  kind: 'note.clear',
  payload: aboutNote.extend(clearSchema.shape),
  async send({ api, notes }, { noteId, ...request }, signal) {
    const cleared = await api.post(`/notes/${noteId}/clear`, request, noteSchema, { signal })
    return async (transaction) => {
      await notes.accept(transaction, cleared)
      await notes.update(transaction, noteId, ({ pendingClear }) => ({
        pendingClear: pendingClear === request.id ? null : pendingClear,
      }))
    }
  },
})

export const deleteNote = defineOperation({
  kind: 'note.delete',
  payload: aboutNote,
  async send({ api }, { noteId }, signal) {
    await api.delete(`/notes/${noteId}`, undefined, noContent, { signal }).catch((error) => {
      if (!failedWith(error, 'not_found')) throw error
    })
  },
})

/** Needs no server. It goes through the outbox so that a crash cannot leave deleted audio behind. */
export const eraseNoteFiles = defineOperation({
  kind: 'note.erase-files',
  payload: aboutNote,
  async send(account, { noteId }) {
    await account.recorder.recordingOf(noteId)?.stop()
    await account.services.files.remove(account.noteFolder(noteId))
  },
})

export const NOTE_OPERATIONS = [saveNote, clearNote, deleteNote, eraseNoteFiles]
