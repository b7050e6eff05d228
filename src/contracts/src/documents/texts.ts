import type { DocumentBody } from './document'

/** Fields that hold prose. Owners, amounts and calendar dates are in none of them. */
const TEXT_FIELDS = ['title', 'heading', 'group', 'term', 'text', 'task', 'item', 'note', 'due']

export type DocumentText = {
  /** The line or section that it belongs to. The body's own fields have none. */
  id?: string
  field: string
  text: string
  /** Indexes of the segments that it leads to. */
  sources: number[]
}

type Node = { id?: string; sources?: number[]; startIndex?: number }

function mapNode(node: unknown, change: (text: DocumentText) => string): unknown {
  if (Array.isArray(node)) return node.map((child) => mapNode(child, change))
  if (typeof node !== 'object' || node === null) return node
  const { id, startIndex, sources = startIndex === undefined ? [] : [startIndex] } = node as Node
  const fields = Object.entries(node).map(([field, value]: [string, unknown]) => {
    const isText = typeof value === 'string' && value !== '' && TEXT_FIELDS.includes(field)
    return [field, isText ? change({ id, field, text: value, sources }) : mapNode(value, change)]
  })
  return Object.fromEntries(fields)
}

/** Gives the body with each of its texts replaced, as a translation needs. */
export const mapTexts = <Body extends DocumentBody>(
  body: Body,
  change: (text: DocumentText) => string
): Body => mapNode(body, change) as Body

/** Every text of a parsed body, in reading order. */
export function listTexts(body: DocumentBody): DocumentText[] {
  const texts: DocumentText[] = []
  mapTexts(body, (found) => {
    texts.push(found)
    return found.text
  })
  return texts
}
