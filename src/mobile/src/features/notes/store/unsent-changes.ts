import type { Mark, Note } from '@hearleaf/contracts'
import type { NoteChanges } from './notes.table'

/** What changed again while `sent` was on its way. */
export function stillUnsent(changes: NoteChanges, sent: NoteChanges): NoteChanges {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(sent[field as keyof NoteChanges])
  return Object.fromEntries(Object.entries(changes).filter(differs))
}

const without = (marks: Mark[], others: Mark[]): Mark[] =>
  marks.filter((mark) => !others.some(({ kind, atMs }) => kind === mark.kind && atMs === mark.atMs))

/** Marks are sent as one list, so an unsent list takes in what other phones have done to it. */
export function rebased(changes: NoteChanges, before: Note, now: Note): NoteChanges {
  if (!changes.marks) return changes
  const kept = without(changes.marks, without(before.marks, now.marks))
  const added = without(now.marks, [...before.marks, ...kept])
  return { ...changes, marks: [...kept, ...added] }
}
