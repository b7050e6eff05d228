import { createHash } from 'node:crypto'
import { countCodePoints, type DocumentBody, listTexts, type Segment } from '@hearleaf/contracts'

/** One text of a note. Pieces with the same key share a translation. */
export type Piece = { key: string; text: string } & (
  { kind: 'segment'; segment: Segment } | { kind: 'line' | 'amount' }
)

const keyOf = (place: 'transcript' | 'document', text: string): string =>
  createHash('sha256').update(`${place}\n${text}`).digest('base64url')

export const keysOf = (pieces: Piece[]): string[] => pieces.map(({ key }) => key)

export const distinct = (pieces: Piece[]): Piece[] => [
  ...new Map(pieces.map((piece) => [piece.key, piece])).values(),
]

export function piecesOfTranscript(segments: Segment[]): Piece[] {
  return segments
    .filter(({ text }) => text !== '')
    .map((segment) => {
      const { text } = segment
      return { kind: 'segment', key: keyOf('transcript', text), text, segment }
    })
}

export function piecesOfDocument(body: DocumentBody | null | undefined): Piece[] {
  if (!body) return []
  const piece = (kind: 'line' | 'amount', text: string): Piece => ({
    kind,
    key: keyOf('document', text),
    text,
  })
  const ingredients = body.kind === 'recipe' ? body.ingredients : []
  return distinct([
    ...ingredients.flatMap(({ qty }) => (qty ? piece('amount', qty) : [])),
    ...listTexts(body).map(({ text }) => piece('line', text)),
  ])
}

/** The last word of each owner, so that "Frau Koch" may become "Ms Koch" but not "Ms Cook". */
export function namesIn(body: DocumentBody | null | undefined): string[] {
  const lines = body?.kind === 'meeting' ? [...body.actions, ...body.suggestions] : []
  const names = lines.flatMap(
    ({ owner }) => owner?.match(/\p{Lu}\p{L}+(?!\p{L}|\.? \p{Lu})/gu) ?? []
  )
  return [...new Set(names)]
}

/** Only the transcript is charged for. A document says the same again. */
export const chargedCharacters = (pieces: Piece[]): number =>
  distinct(pieces)
    .filter(({ kind }) => kind === 'segment')
    .reduce((sum, { text }) => sum + countCodePoints(text), 0)
