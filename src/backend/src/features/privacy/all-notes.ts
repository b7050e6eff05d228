import type { SyncPage } from '@hearleaf/contracts'
import type { NotesService } from '@/features/notes/notes.service'

/** Reads every page of an account's changes. A note that changes meanwhile is still given once. */
export async function allNotesOf(
  service: NotesService,
  userId: string
): Promise<Pick<SyncPage, 'notes' | 'deletedIds'>> {
  const pages: SyncPage[] = []
  while (pages.at(-1)?.more !== false) {
    pages.push(await service.changesSince(userId, Number(pages.at(-1)?.cursor ?? 0)))
  }
  const byId = new Map(pages.flatMap(({ notes }) => notes).map((note) => [note.id, note]))
  return { notes: [...byId.values()], deletedIds: pages.flatMap(({ deletedIds }) => deletedIds) }
}
