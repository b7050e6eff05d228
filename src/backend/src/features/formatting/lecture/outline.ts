import { bestOf } from '../text/ranking'
import { choosePoints, fillSilences, inSpokenOrder, type Point, within } from './points'
import { findSections } from './sections'
import type { Span, Talk } from './talk'

export type Part = Span & { points: Point[] }

/** The talk's sections with their points. One without any joins its neighbour. */
export function findOutline(talk: Talk, candidates: Point[]): Part[] {
  const spans = findSections(talk)
  const chosen = spans.flatMap((span) => choosePoints(span, candidates, talk))
  const distinct = [...new Map(chosen.toReversed().map((point) => [point.text, point])).values()]
  const best = bestOf(candidates, (candidate) => candidate.worth)
  const sure = distinct.length > 0 || !best ? inSpokenOrder(distinct) : [best]
  const all = inSpokenOrder([...sure, ...fillSilences(sure, candidates, talk)])

  const parts: Part[] = []
  for (const { start, end } of spans) {
    const points = within(all, { start, end })
    const previous = parts.at(-1)
    if (points.length > 0) parts.push({ start: previous ? start : 0, end, points })
    else if (previous) previous.end = end
  }
  return parts
}
