import type { NoteEvent, ResumePoint } from '@hearleaf/contracts'
import type { NoteRecord } from '@/features/notes/note-record'
import type { Peer } from '@/realtime/peer'

export const subscriptionKey = (noteId: string): string => `note:${noteId}`

/** One socket's place in one note, and what it was last told. */
export class Reader {
  isNew = true
  /** An earlier round's text is still on its way. */
  isReceiving = false
  private readonly told = new Map<string, string>()

  constructor(
    readonly peer: Peer,
    public point: ResumePoint,
    /** Given for a viewer, whose time runs out. */
    private readonly isShared?: (record: NoteRecord) => boolean
  ) {}

  get isOwner(): boolean {
    return !this.isShared
  }

  mayRead(record: NoteRecord): boolean {
    return this.isShared?.(record) ?? true
  }

  tellIfChanged(subject: string, event: NoteEvent): void {
    const text = JSON.stringify(event)
    if (this.told.get(subject) !== text) this.peer.send(event)
    this.told.set(subject, text)
  }

  dismiss(noteId: string, cause: 'unshared' | 'deleted'): void {
    this.peer.send({ kind: 'ended', noteId, cause })
    this.peer.release(subscriptionKey(noteId))
  }
}
