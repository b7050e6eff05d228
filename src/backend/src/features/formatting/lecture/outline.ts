import { bestOf } from '../text/ranking'
import { choosePoints, fillSilences, inSpokenOrder, type Point, within } from './points'
import { findSections } from './sections'
import type { Span, Talk } from './talk'

export type Part = Span & { points: Point[] }

const OPENING_WORDS = 5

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

function leansOn(point: Point, next: Point | undefined, { cues }: Talk): boolean {
  if (!next || point.sentences.at(-1)?.position !== next.sentences[0].position - 1) return false
  return next.words.slice(0, OPENING_WORDS).some(({ text }) => cues.has('pronoun', text, 'whole'))
}

/** A point stays if the next calls it "it". A part that is left with none chooses again. */
export function withoutPoints<Headed extends Part>(
  isUnwanted: (point: Point) => boolean,
  parts: Headed[],
  candidates: Point[],
  talk: Talk
): Headed[] {
  const isWanted = (point: Point): boolean => !isUnwanted(point)
  return parts.flatMap((part) => {
    const others = part.points.filter(
      (point, place, all) => isWanted(point) || leansOn(point, all[place + 1], talk)
    )
    if (others.length > 0) return { ...part, points: others }
    const points = choosePoints(part, within(candidates, part).filter(isWanted), talk)
    if (points.length > 0) return { ...part, points }
    // Its heading is still worth having, unless it is the only one.
    return parts.length > 1 ? part : []
  })
}
