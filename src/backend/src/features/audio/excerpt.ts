import { isDeepStrictEqual } from 'node:util'
import {
  SAMPLE_RATE,
  scanAdts,
  timelineSamples,
  wavBlockBytes,
  type WavFormat,
} from '@hearleaf/contracts'
import type { AudioFormat } from '@/media/encoded-audio'

/** Positions in a timeline. `to` is not included. */
export type Span = { from: number; to: number }

type Placement = { start: number; samples: number }

/** Bare samples or whole ADTS frames, with their place in a timeline. */
export type Excerpt = Placement & { format: AudioFormat; bytes: Buffer }

/** Which of some audio's bytes cover a span, and where those lie in the timeline. */
type Cut = Placement & { firstByte: number; endByte: number }

function placementOf(start: number, own: Span, sampleRate: number): Placement {
  const skipped = timelineSamples(own.from, sampleRate)
  return { start: start + skipped, samples: timelineSamples(own.to, sampleRate) - skipped }
}

/** A timeline's span, counted in the samples of audio that begins at `start`. */
function ownSpan(start: number, { from, to }: Span, sampleRate: number): Span {
  const ratio = sampleRate / SAMPLE_RATE
  return { from: Math.floor((from - start) * ratio), to: Math.ceil((to - start) * ratio) }
}

export function cutWav(start: number, format: WavFormat, dataBytes: number, span: Span): Cut {
  const blockBytes = wavBlockBytes(format)
  const wanted = ownSpan(start, span, format.sampleRate)
  const own = { from: Math.max(0, wanted.from), to: Math.min(dataBytes / blockBytes, wanted.to) }
  return {
    ...placementOf(start, own, format.sampleRate),
    firstByte: own.from * blockBytes,
    endByte: own.to * blockBytes,
  }
}

function cutAdts({ start, bytes, format }: Excerpt, span: Span): Cut {
  const wanted = ownSpan(start, span, format.sampleRate)
  const own = { from: 0, to: 0 }
  const range = { firstByte: 0, endByte: 0 }
  for (const frame of scanAdts(bytes).frames) {
    if (own.to >= wanted.to) break
    own.to += frame.samples
    range.endByte = frame.end
    if (own.to <= wanted.from) {
      own.from = own.to
      range.firstByte = frame.end
    }
  }
  return { ...placementOf(start, own, format.sampleRate), ...range }
}

/** The smallest part of an excerpt that covers what it has of a span. They must overlap. */
export function cutExcerpt(excerpt: Excerpt, span: Span): Excerpt {
  const { format, bytes } = excerpt
  const { firstByte, endByte, ...placement } =
    format.encoding === 'aac'
      ? cutAdts(excerpt, span)
      : cutWav(excerpt.start, format, bytes.length, span)
  return { ...placement, format, bytes: bytes.subarray(firstByte, endByte) }
}

/** Splits consecutive excerpts wherever the format changes. */
export function groupByFormat(excerpts: readonly Excerpt[]): Excerpt[][] {
  const groups: Excerpt[][] = []
  for (const excerpt of excerpts) {
    const group = groups.at(-1)
    if (group && isDeepStrictEqual(group[0]!.format, excerpt.format)) group.push(excerpt)
    else groups.push([excerpt])
  }
  return groups
}

export const joinExcerpts = (group: readonly Excerpt[]): Excerpt => ({
  ...group[0]!,
  samples: group.reduce((sum, { samples }) => sum + samples, 0),
  bytes: Buffer.concat(group.map(({ bytes }) => bytes)),
})
