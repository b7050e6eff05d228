import type { Transaction } from '@/db/database'
import type { Account } from '@/features/account/account'
import type { LocalNote } from './local-note'

export type Pulled = {
  /** The revision that the answer belongs to. It is dropped if the note is at another by now. */
  revision: number
  version: number
  store(transaction: Transaction): Promise<unknown>
}

/** Something made from a note's speech that the phone keeps a copy of, such as its segments. */
export type NotePart = {
  /** Its key in `note.held`. */
  name: string
  /** The version that the phone should hold. 0 means that there is nothing to fetch. */
  latest(note: LocalNote): number
  /** Fetches some or all of what follows `heldVersion`. It is called until `latest` is reached. */
  pull(account: Account, note: LocalNote, heldVersion: number): Promise<Pulled>
  /** Removes the copy, at Clear, "Transcribe again" and Delete. */
  forget(transaction: Transaction, noteId: string): Promise<unknown>
}

export const heldVersionOf = (note: LocalNote, part: NotePart): number => note.held[part.name] ?? 0

export const isBehind = (note: LocalNote, part: NotePart): boolean =>
  !note.isClearing && heldVersionOf(note, part) < part.latest(note)
