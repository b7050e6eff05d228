import type { Note } from '@hearleaf/contracts'

/** A run holds one of the job runner's places. Stopped notes must leave some for recordings. */
const MOST_RUNS = {
  stopped: { ofOneUser: 6, inAll: 14 },
  recording: { ofOneUser: 20, inAll: 28 },
}

type Applicant = Pick<Note, 'id' | 'userId' | 'state'>

/** Limits the notes that one process works on at once, so that no user's pile shuts others out. */
export class Admissions {
  private readonly running = new Map<string, Applicant>()
  private readonly turnedAway = new Map<string, Applicant>()

  enter(note: Applicant): boolean {
    const hasPlace = this.hasPlaceFor(note)
    if (hasPlace) this.turnedAway.delete(note.id)
    const list = hasPlace ? this.running : this.turnedAway
    list.set(note.id, note)
    return hasPlace
  }

  /** Gives the id of a note that was turned away, and could now have a place. */
  leave(noteId: string): string | undefined {
    this.running.delete(noteId)
    this.turnedAway.delete(noteId)
    const next = [...this.turnedAway.values()].find((note) => this.hasPlaceFor(note))
    if (next) this.turnedAway.delete(next.id)
    return next?.id
  }

  private hasPlaceFor({ userId, state }: Applicant): boolean {
    const most = state === 'stopped' ? MOST_RUNS.stopped : MOST_RUNS.recording
    const own = [...this.running.values()].filter((note) => note.userId === userId)
    return own.length < most.ofOneUser && this.running.size < most.inAll
  }
}
