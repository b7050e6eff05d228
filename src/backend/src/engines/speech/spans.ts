import type { Span } from './speech-engine'

/** A stretch of audio, and where in it someone speaks. */
export type Stretch = Span & { speech: Span[] }

export const lengthOf = (span: Span): number => span.endMs - span.startMs

export const totalLengthOf = (spans: Span[]): number =>
  spans.reduce((sum, span) => sum + lengthOf(span), 0)

export function shift<T extends Span>(span: T, byMs: number): T {
  return { ...span, startMs: span.startMs + byMs, endMs: span.endMs + byMs }
}

/** What lies between each span and the next, or `untilMs` after the last. */
export function gapsAfter(spans: Span[], untilMs: number): Span[] {
  return spans.map(({ endMs }, i) => ({ startMs: endMs, endMs: spans[i + 1]?.startMs ?? untilMs }))
}

export function partOf({ speech }: Stretch, startMs: number, endMs: number): Stretch {
  const clipped = speech.map((span) => ({
    startMs: Math.max(span.startMs, startMs),
    endMs: Math.min(span.endMs, endMs),
  }))
  return { startMs, endMs, speech: clipped.filter((span) => lengthOf(span) > 0) }
}
