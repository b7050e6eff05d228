export type NotesParams = {
  NoteDetail: { noteId: string; atMs?: number }
  Search: undefined
}

export const notesRoutes = <></>
