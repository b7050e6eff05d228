import type { Mark } from '@hearleaf/contracts'
import type { MarkEdit, NoteChanges } from './notes.table'

/** What changed again while `sent` was on its way. */
export function stillUnsent(changes: NoteChanges, sent: NoteChanges): NoteChanges {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(sent[field as keyof NoteChanges])
  return Object.fromEntries(Object.entries(changes).filter(differs))
}

const without = (marks: Mark[], others: Mark[]): Mark[] =>
  marks.filter((mark) => !others.some(({ kind, atMs }) => kind === mark.kind && atMs === mark.atMs))

export const markEditBetween = (before: Mark[], after: Mark[]): MarkEdit => ({
  added: without(after, before),
  removed: without(before, after),
})

/** An edit that the list already shows, because only its answer was lost, changes nothing. */
export const withMarkEdit = (marks: Mark[], { added, removed }: MarkEdit): Mark[] => [
  ...without(marks, removed),
  ...without(added, marks),
]
