import { isDeepStrictEqual } from 'node:util'
import type { NoteInput } from '@hearleaf/contracts'
import type { NoteRecord } from './note-record'

/** A phone may name a zone that this server does not know. Spoken dates then stay as words. */
function knownTimeZone(timeZone: string): string | null {
  try {
    Intl.DateTimeFormat('en', { timeZone })
    return timeZone
  } catch {
    return null
  }
}

/** The columns that a request really changes. */
export function settingChanges(
  input: Partial<NoteInput>,
  record?: NoteRecord
): Partial<NoteRecord> {
  const isStopped = record?.state === 'stopped'
  const wanted: Partial<NoteRecord> = {
    ...input,
    state: isStopped || input.state === 'stopped' ? undefined : input.state,
    // Finished text keeps its language. "Transcribe again" changes both together.
    sourceLang: isStopped && record.nextIndex > 0 ? undefined : input.sourceLang,
    createdAt: input.createdAt ? new Date(Math.max(0, Date.parse(input.createdAt))) : undefined,
    timeZone: input.timeZone === undefined ? undefined : knownTimeZone(input.timeZone),
  }
  const changed = Object.entries(wanted).filter(
    ([column, value]) =>
      value !== undefined && !isDeepStrictEqual(value, record?.[column as keyof NoteRecord])
  )
  return Object.fromEntries(changed)
}
