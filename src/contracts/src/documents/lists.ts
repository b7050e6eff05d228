import type { DocumentBody } from './document'

/** A line or a section, seen without the schema of its list. */
export type Entry = { id: string; [field: string]: unknown }

const isEntry = (value: unknown): value is Entry =>
  typeof value === 'object' && value !== null && 'id' in value

/** A body's own arrays, by field name. The points of a lecture's section go by the section's id. */
export function listsOf(body: DocumentBody): Map<string, Entry[]> {
  const lists = new Map<string, Entry[]>()
  for (const [name, value] of Object.entries<unknown>(body)) {
    if (Array.isArray(value) && value.every(isEntry)) lists.set(name, value)
  }
  if (body.kind === 'lecture') {
    for (const section of body.sections) lists.set(section.id, section.points)
  }
  return lists
}

export function findEntry(
  body: DocumentBody,
  id: string
): { list: string; entry: Entry } | undefined {
  for (const [list, entries] of listsOf(body)) {
    const entry = entries.find((candidate) => candidate.id === id)
    if (entry) return { list, entry }
  }
  return undefined
}

/** Gives a body with one list changed. All else keeps its identity, so that other rows do not redraw. */
export function withList<Body extends DocumentBody>(
  body: Body,
  list: string,
  change: (entries: Entry[]) => Entry[]
): Body {
  const entries = listsOf(body).get(list)
  if (!entries) return body
  if (body.kind !== 'lecture' || !body.sections.some((section) => section.id === list)) {
    return { ...body, [list]: change(entries) }
  }
  const sections = body.sections.map((section) =>
    section.id === list ? { ...section, points: change(entries) } : section
  )
  return { ...body, sections }
}

const MAIN_FIELDS = new Map([
  ['actions', 'task'],
  ['ingredients', 'item'],
  ['sections', 'heading'],
])

/** The field that holds the words of a list's entries. */
export const mainFieldOf = (list: string): string => MAIN_FIELDS.get(list) ?? 'text'
