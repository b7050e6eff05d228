import type { Mark, Segment } from '@hearleaf/contracts'
import type { Excerpt } from '@/features/playback/store/note-player'

/** Segments closer than this are played in one go, with what was said between them. */
const BRIDGED_MS = 5000
/** Keeps a last syllable from being cut off. */
const TAIL_MS = 200

/** The last of the sorted segments whose value is at most `limit`. */
function lastUpTo(
  segments: readonly Segment[],
  field: 'index' | 'startMs',
  limit: number
): Segment | undefined {
  let [low, high] = [0, segments.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (segments[middle]![field] <= limit) low = middle + 1
    else high = middle
  }
  return segments[low - 1]
}

/** The segment being spoken at a moment, or the one before a pause. */
export const segmentAt = (segments: readonly Segment[], atMs: number): Segment | undefined =>
  lastUpTo(segments, 'startMs', atMs)

export function segmentsOf(segments: readonly Segment[], indexes: readonly number[]): Segment[] {
  return indexes.flatMap((index) => {
    const segment = lastUpTo(segments, 'index', index)
    return segment?.index === index ? [segment] : []
  })
}

export function toExcerpts(segments: readonly Segment[]): Excerpt[] {
  const excerpts: Excerpt[] = []
  for (const { startMs, endMs } of segments) {
    const last = excerpts.at(-1)
    if (last && startMs - last.endMs < BRIDGED_MS) last.endMs = endMs + TAIL_MS
    else excerpts.push({ startMs, endMs: endMs + TAIL_MS })
  }
  return excerpts
}

export type PlacedMark = Mark & { segment: Segment | undefined }

export const placeMarks = (marks: readonly Mark[], segments: readonly Segment[]): PlacedMark[] =>
  marks
    .map((mark) => ({ ...mark, segment: segmentAt(segments, mark.atMs) ?? segments[0] }))
    .sort((a, b) => a.atMs - b.atMs)

export const marksOn = (marks: readonly PlacedMark[], sources: readonly number[]): PlacedMark[] =>
  marks.filter(({ segment }) => segment && sources.includes(segment.index))
