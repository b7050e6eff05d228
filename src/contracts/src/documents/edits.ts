import * as z from 'zod'
import { countSchema } from '../fields'
import { type DocumentBody, documentBodySchema } from './document'
import { lineIdSchema } from './line'
import { type Entry, findEntry, listsOf, mainFieldOf, withList } from './lists'

/** New values by field name. `null` empties a field. */
const fieldsSchema = z.record(z.string(), z.unknown())

const place = {
  /** A field of the body, such as `decisions`, or the id of a lecture's section. */
  list: lineIdSchema,
  /** The line that it goes in front of. Without one it goes last. */
  before: lineIdSchema.optional(),
}

export const documentEditSchema = z.discriminatedUnion('kind', [
  /** Without an `id` it changes the body's own fields, such as its title. */
  z.object({ kind: z.literal('change'), id: lineIdSchema.optional(), fields: fieldsSchema }),
  z.object({ kind: z.literal('add'), id: lineIdSchema, fields: fieldsSchema, ...place }),
  z.object({ kind: z.literal('remove'), id: lineIdSchema }),
  z.object({ kind: z.literal('move'), id: lineIdSchema, ...place }),
  /** Moves a suggestion to the list that it names, in the order of speech. */
  z.object({ kind: z.literal('keep'), id: lineIdSchema }),
])
export type DocumentEdit = z.infer<typeof documentEditSchema>

/** `POST /notes/:id/formatted/edits` */
export const documentEditsSchema = z.object({
  edits: z.array(documentEditSchema).min(1).max(200),
  /** The edition that they were made to. Any other refuses them. */
  edition: countSchema.optional(),
})
export type DocumentEdits = z.infer<typeof documentEditsSchema>

type Fields = z.infer<typeof fieldsSchema>
type Place = { list: string; before?: string }

function withFields<Target extends object>(
  target: Target,
  fields: Fields,
  fixed: string[]
): Target {
  const changes = Object.entries(fields).filter(([name]) => !fixed.includes(name))
  const merged = Object.entries({ ...target, ...Object.fromEntries(changes) })
  return Object.fromEntries(merged.filter(([, value]) => value !== null)) as Target
}

/** Parses the body's own fields alone, since parsing every line for each edit could take seconds. */
function withOwnFields(body: DocumentBody, fields: Fields): DocumentBody {
  const lists = [...listsOf(body)].filter(([name]) => name in body)
  const emptied = Object.fromEntries(lists.map(([name]) => [name, []]))
  const parsed = documentBodySchema.parse({ ...withFields(body, fields, ['kind']), ...emptied })
  return { ...parsed, ...Object.fromEntries(lists) }
}

/** Parses an entry with the schema of its list, which also drops the fields of any other list. */
function fitted(body: DocumentBody, list: string, entry: Entry): Entry {
  const others = [...listsOf(body).keys()].filter((name) => name in body && name !== 'sections')
  const emptied = others.reduce((rest, name) => withList(rest, name, () => []), body)
  const oneSection = withList(emptied, 'sections', (all) => all.filter(({ id }) => id === list))
  const parsed = documentBodySchema.parse(withList(oneSection, list, () => [entry]))
  return listsOf(parsed).get(list)?.[0] ?? entry
}

function insert(body: DocumentBody, entry: Entry, { list, before }: Place): DocumentBody {
  return withList(body, list, (entries) => {
    const next = entries.findIndex(({ id }) => id === before)
    const at = next < 0 ? entries.length : next
    const added = fitted(body, list, { ...entry, edited: true })
    return [...entries.slice(0, at), added, ...entries.slice(at)]
  })
}

const remove = (body: DocumentBody, list: string, entry: Entry): DocumentBody =>
  withList(body, list, (entries) => entries.filter((other) => other !== entry))

function move(body: DocumentBody, from: string, entry: Entry, to: Place): DocumentBody {
  const mixesLevels = (from === 'sections') !== (to.list === 'sections')
  if (mixesLevels || to.before === entry.id || !listsOf(body).has(to.list)) return body
  const moved = { ...entry, [mainFieldOf(to.list)]: entry[mainFieldOf(from)] }
  return insert(remove(body, from, entry), moved, to)
}

const firstSource = ({ sources }: Entry): number =>
  Array.isArray(sources) ? Number(sources[0]) : NaN

function applyEdit(body: DocumentBody, edit: DocumentEdit): DocumentBody {
  if (edit.kind === 'change' && edit.id === undefined) return withOwnFields(body, edit.fields)
  const found = findEntry(body, edit.id ?? '')
  if (edit.kind === 'add') {
    if (found || edit.id in body) return body
    const blank = { id: edit.id, sources: [], startIndex: 0, points: [] }
    return insert(body, withFields(blank, edit.fields, ['id', 'points']), edit)
  }
  if (!found) return body

  const { list, entry } = found
  switch (edit.kind) {
    case 'change': {
      const changed = withFields(entry, { ...edit.fields, edited: true }, ['id', 'points'])
      return withList(body, list, (entries) =>
        entries.map((other) => (other === entry ? fitted(body, list, changed) : other))
      )
    }
    case 'remove':
      return remove(body, list, entry)
    case 'move':
      return move(body, list, entry, edit)
    case 'keep': {
      if (typeof entry.list !== 'string') return body
      const joined = listsOf(body).get(entry.list)
      const later = joined?.find((other) => firstSource(other) > firstSource(entry))
      return move(body, list, entry, { list: entry.list, before: later?.id })
    }
  }
}

/**
 * Applies a user's edits, on the phone and on the server alike. Applying them again changes
 * nothing, and one whose line or list is gone is passed over. Throws a `ZodError` for a value that
 * the body's schema refuses.
 */
export const applyEdits = <Body extends DocumentBody>(
  body: Body,
  edits: readonly DocumentEdit[]
): Body => edits.reduce<DocumentBody>(applyEdit, body) as Body
