import type { NoteEvent, ResumePoint } from '@hearleaf/contracts'
import type { NoteRecord } from '@/features/notes/note-record'
import type { Peer } from '@/realtime/peer'

export const subscriptionKey = (noteId: string): string => `note:${noteId}`

/** One socket's place in one note, and what it was last told. */
export class Reader {
  isNew = true
  private readonly told = new Map<string, string>()

  constructor(
    readonly peer: Peer,
    public point: ResumePoint,
    /** Asked before anything is sent, since a viewer's time runs out. */
    readonly mayRead: (record: NoteRecord) => boolean = () => true
  ) {}

  /** Sends each event that differs from the last one on its subject. */
  tellChanges(events: Record<string, NoteEvent>): void {
    for (const [subject, event] of Object.entries(events)) {
      const text = JSON.stringify(event)
      if (this.told.get(subject) !== text) this.peer.send(event)
      this.told.set(subject, text)
    }
  }

  dismiss(noteId: string, cause: 'unshared' | 'deleted'): void {
    this.peer.send({ kind: 'ended', noteId, cause })
    this.peer.release(subscriptionKey(noteId))
  }
}
